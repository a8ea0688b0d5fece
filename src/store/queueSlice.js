import { createSelector, createSlice } from '@reduxjs/toolkit';
import { userDataLoaded } from './lifecycleActions';

/** Drafts and unacknowledged writes. domain/queue.js describes a record. */
const queueSlice = createSlice({
  name: 'queue',
  initialState: { recordsById: {}, sendingIds: {}, unreadableCount: 0 },
  reducers: {
    recordsStored: (state, { payload: recordsById }) => {
      Object.assign(state.recordsById, recordsById);
    },
    recordsRemoved: (state, { payload: ids }) => {
      ids.forEach(id => delete state.recordsById[id]);
    },
    sendingStarted: (state, { payload: ids }) => {
      ids.forEach(id => (state.sendingIds[id] = true));
    },
    sendingFinished: (state, { payload: ids }) => {
      ids.forEach(id => delete state.sendingIds[id]);
    },
  },
  extraReducers: builder => {
    builder.addCase(userDataLoaded, (_, { payload }) => ({
      recordsById: payload.records,
      sendingIds: {},
      unreadableCount: payload.unreadableCount,
    }));
  },
});

export const {
  recordsStored,
  recordsRemoved,
  sendingStarted,
  sendingFinished,
} = queueSlice.actions;

export const selectRecordsById = state => state.queue.recordsById;
export const selectRecord = (state, id) => state.queue.recordsById[id];
export const selectIsSending = (state, id) => id in state.queue.sendingIds;
export const selectUnreadableCount = state => state.queue.unreadableCount;

/** Most recently changed first. */
export const selectRecords = createSelector([selectRecordsById], recordsById =>
  Object.values(recordsById).sort((first, second) =>
    first.updatedAt < second.updatedAt ? 1 : -1,
  ),
);

const createStatusSelector = status =>
  createSelector([selectRecords], records =>
    records.filter(record => record.status === status),
  );

export const selectDrafts = createStatusSelector('draft');
export const selectQueuedRecords = createStatusSelector('queued');
export const selectFailedRecords = createStatusSelector('failed');
export const selectQueuedCount = state => selectQueuedRecords(state).length;
export const selectFailedCount = state => selectFailedRecords(state).length;
export const selectUnsentCount = state =>
  selectQueuedCount(state) + selectFailedCount(state);

export default queueSlice;
