import { createSelector } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';
import { isTaskStatusChange } from '../domain/tasks/status';
import { selectFailedCount, selectQueuedRecords } from '../store/queueSlice';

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

export const useUnsentCounts = () => {
  const waitingCount = useSelector(state => selectWaitingRecords(state).length);
  const failedCount = useSelector(selectFailedCount);

  return { waitingCount, failedCount, unsentCount: waitingCount + failedCount };
};
