import { createSelector } from '@reduxjs/toolkit';
import { selectUser } from '../sessionSlice';
import { selectDirectory } from './directory';

// The signed-in user comes last, because a profile change reaches the session first.
const selectPhotoUrlsByUserId = createSelector(
  [selectDirectory, selectUser],
  (directory, currentUser) =>
    new Map(
      [...directory, currentUser]
        .filter(Boolean)
        .map(user => [user.id, user.photoUrl]),
    ),
);

export const selectPhotoUrl = (state, userId) =>
  selectPhotoUrlsByUserId(state).get(userId) ?? null;
