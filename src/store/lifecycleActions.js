import { createAction } from '@reduxjs/toolkit';

/** The payload holds everything that was read from the user's storage. */
export const userDataLoaded = createAction('lifecycle/userDataLoaded');

/** Resets every slice that holds a user's data. */
export const userDataCleared = createAction('lifecycle/userDataCleared');
