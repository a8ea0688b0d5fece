import { Semaphore } from 'async-mutex';
import { ApiError } from '../../api/errors';
import { selectIsOnline } from '../../store/connectivitySlice';
import { selectSessionStatus } from '../../store/sessionSlice';
import { applyQueueEvents } from '../records';

/**
 * One request's worth of queued records.
 *
 * @typedef {object} QueueJob
 * @property {import('../../domain/queue').LocalRecord[]} records
 * @property {Function} [prepareRecords] `(scope, records)`. The records stay editable during it.
 * @property {Function} sendRecords `(scope, records)`. Updates the caches for acknowledged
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
  return canSendRequests(scope)
    ? { type: 'attemptFailed', error, now: Date.now() }
    : null;
};

const attemptJob = async (scope, job) => {
  await job.prepareRecords?.(scope, job.records);

  return scope.getInstance(createWriteSemaphore).runExclusive(async () => {
    if (!canSendRequests(scope)) {
      return [];
    }
    const records = await applyQueueEvents(
      scope,
      job.records.map(record => ({
        record,
        event: { type: 'attemptStarted' },
      })),
    );
    return records.length > 0 ? job.sendRecords(scope, records) : [];
  });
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
  await applyQueueEvents(scope, outcomes);
};
