import { isAwaitingRetry } from '../domain/queue';
import { selectQueuedCount } from '../store/queueSlice';
import { captureErrorCode } from './expectedErrors';
import { processQueue } from './queueWorker';
import { requeueRecords } from './records';
import { refreshCaches } from './refresh';
import { createUserThunk } from './userScope';

/** Also waits for the records that the refresh requeued. */
const refreshAndResume = async scope => {
  const errorCode = await refreshCaches(scope);
  await processQueue(scope);
  return errorCode;
};

/** Acknowledgements invalidate a concurrent refresh, so sending is followed by another. */
const sendAndRefresh = async scope => {
  const queuedCount = selectQueuedCount(scope.getState());
  await processQueue(scope);
  if (selectQueuedCount(scope.getState()) < queuedCount) {
    await refreshCaches(scope);
  }
};

/** Sends what is due and refreshes. Resolves to the refresh's error code, or to null. */
export const synchronizeDueWork = async scope => {
  const [errorCode] = await Promise.all([
    refreshAndResume(scope),
    sendAndRefresh(scope),
  ]);
  return errorCode;
};

/** Also clears retry delays and requeues transient failures. */
export const synchronizeAll = async scope => {
  await captureErrorCode(requeueRecords(scope, isAwaitingRetry));
  return synchronizeDueWork(scope);
};

export const syncNow = createUserThunk(synchronizeAll);

export const sendDueRecords = createUserThunk(processQueue);

/** For screens that changed cached data on the server. It does not wait for uploads. */
export const refreshNow = createUserThunk(refreshCaches);

export const retryRecord = createUserThunk(async (scope, id) => {
  await requeueRecords(
    scope,
    record => record.id === id && record.status !== 'draft',
  );
  processQueue(scope);
});
