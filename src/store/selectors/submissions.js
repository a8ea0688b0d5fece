import { createSelector } from '@reduxjs/toolkit';
import { selectCachedItems } from '../cachesSlice';
import { selectRecordsById } from '../queueSlice';

export const selectCachedSubmissions = state =>
  selectCachedItems(state, 'submissions');

export const selectCachedSubmission = (state, id) =>
  selectCachedSubmissions(state).find(submission => submission.id === id);

/** Excludes submissions with a pending edit or deletion, which are listed as queued or failed. */
export const selectSyncedSubmissions = createSelector(
  [selectCachedSubmissions, selectRecordsById],
  (submissions, recordsById) =>
    submissions.filter(
      ({ id }) => !recordsById[id] || recordsById[id].status === 'draft',
    ),
);
