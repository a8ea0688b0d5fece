import { Semaphore } from 'async-mutex';
import { ApiError } from '../../api/errors';
import { selectIsOnline } from '../../store/connectivitySlice';
import { sendingStarted } from '../../store/queueSlice';
import { selectSessionStatus } from '../../store/sessionSlice';
import { applyQueueEvents } from '../records';

/**
 * Queued records that are processed together. A job has either `uploadMedia` or `sendRecords`.
 *
 * @typedef {object} QueueJob
 * @property {import('../../domain/queue').LocalRecord[]} records
 * @property {Function} [uploadMedia] `(scope)`. The records stay editable during it. Resolves to
 *   `{ record, error }` for each failure; the other records stay queued for their next job.
 * @property {Function} [sendRecords] `(scope, records)`. Updates the caches for acknowledged
 *   writes, then resolves to one `{ record, error }` each; `error` is an ApiError or null.
 */

const MAX_CONCURRENT_WRITES = 2;

const createWriteSemaphore = () => new Semaphore(MAX_CONCURRENT_WRITES);

export const canSendRequests = scope =>
  !scope.signal.aborted &&
  selectIsOnline(scope.getState()) &&
  selectSessionStatus(scope.getState()) === 'signedIn';

/** Null means that no attempt is counted: the phone went offline or the session is paused. */
const getOutcomeEvent = (scope, error) => {
  if (!error) {
    return { type: 'acknowledged' };
  }
  if (error.kind === 'rejected') {
    return { type: 'rejected', error };
  }
  const type =
    error.code === 'media_missing' ? 'mediaMissing' : 'attemptFailed';
  return canSendRequests(scope) ? { type, error, now: Date.now() } : null;
};

/** Waits for a free request slot. Resolves to null, without a request, if sending has paused. */
export const runWriteRequest = (scope, sendRequest) =>
  scope
    .getInstance(createWriteSemaphore)
    .runExclusive(() => (canSendRequests(scope) ? sendRequest() : null));

const attemptWrite = async (scope, job) => {
  const records = await applyQueueEvents(
    scope,
    job.records.map(record => ({ record, event: { type: 'attemptStarted' } })),
  );
  return records.length > 0 ? job.sendRecords(scope, records) : [];
};

const attemptJob = async (scope, job) => {
  if (job.uploadMedia) {
    return job.uploadMedia(scope);
  }
  scope.dispatch(sendingStarted(job.records.map(record => record.id)));
  return (await runWriteRequest(scope, () => attemptWrite(scope, job))) ?? [];
};

/** @param {QueueJob} job */
export const runJob = async (scope, job) => {
  const results = await attemptJob(scope, job).catch(error => {
    if (error instanceof ApiError) {
      return job.records.map(record => ({ record, error }));
    }
    throw error;
  });

  const outcomes = results
    .map(({ record, error }) => ({
      record,
      event: getOutcomeEvent(scope, error),
    }))
    .filter(({ event }) => event);
  if (outcomes.length > 0) {
    await applyQueueEvents(scope, outcomes);
  }
};
