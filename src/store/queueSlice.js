import { createSelector, createSlice } from '@reduxjs/toolkit';
import { isTaskStatusChange } from '../domain/tasks/status';
import { userDataLoaded } from './lifecycleActions';

/** Drafts and unacknowledged writes. domain/queue.js describes a record. */
const queueSlice = createSlice({
  name: 'queue',
  initialState: {
    recordsById: {},
    // 'waiting' or 'sending', for each record that a job has taken.
    jobStatusesById: {},
    unreadableCount: 0,
  },
  reducers: {
    recordsStored: (state, { payload: recordsById }) => {
      Object.assign(state.recordsById, recordsById);
    },
    recordsRemoved: (state, { payload: ids }) => {
      ids.forEach(id => delete state.recordsById[id]);
    },
    jobStarted: (state, { payload: ids }) => {
      ids.forEach(id => (state.jobStatusesById[id] = 'waiting'));
    },
    sendingStarted: (state, { payload: ids }) => {
      ids.forEach(id => (state.jobStatusesById[id] = 'sending'));
    },
    jobFinished: (state, { payload: ids }) => {
      ids.forEach(id => delete state.jobStatusesById[id]);
    },
  },
  extraReducers: builder => {
    builder.addCase(userDataLoaded, (_, { payload }) => ({
      recordsById: payload.records,
      jobStatusesById: {},
      unreadableCount: payload.unreadableCount,
    }));
  },
});

export const {
  recordsStored,
  recordsRemoved,
  jobStarted,
  sendingStarted,
  jobFinished,
} = queueSlice.actions;

export const selectRecordsById = state => state.queue.recordsById;
export const selectRecord = (state, id) => state.queue.recordsById[id];
export const selectHasActiveJob = (state, id) =>
  id in state.queue.jobStatusesById;
export const selectIsSending = (state, id) =>
  state.queue.jobStatusesById[id] === 'sending';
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

/** The queued records as users count them: a task's start is part of that task's queued submission. */
export const selectWaitingRecords = createSelector(
  [selectQueuedRecords],
  records => {
    const submittedTaskIds = new Set(
      records
        .filter(record => !isTaskStatusChange(record))
        .map(record => record.taskId),
    );
    return records.filter(
      record =>
        !(isTaskStatusChange(record) && submittedTaskIds.has(record.taskId)),
    );
  },
);
export const selectWaitingCount = state => selectWaitingRecords(state).length;
export const selectUnsentCount = state =>
  selectWaitingCount(state) + selectFailedCount(state);

export default queueSlice;
