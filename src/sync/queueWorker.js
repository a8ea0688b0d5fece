import { getRetryDelay, RETRY_DELAYS_MS } from '../domain/queue';
import {
  jobFinished,
  jobStarted,
  selectHasActiveJob,
  selectQueuedRecords,
} from '../store/queueSlice';
import { captureErrorCode } from './expectedErrors';
import { planDeletionJobs } from './jobs/deleteSubmissions';
import { canSendRequests, runJob } from './jobs/runJob';
import { planSaveJobs } from './jobs/saveSubmissions';
import { planTaskStatusJobs } from './tasks/statusJobs';

/** Per operation, `(records, scope) => QueueJob[]`. A record that no job takes stays queued. */
const JOB_PLANNERS = {
  changeTaskStatus: planTaskStatusJobs,
  deleteSubmission: planDeletionJobs,
  saveSubmission: planSaveJobs,
};

const planJobs = (scope, records) =>
  Object.entries(JOB_PLANNERS).flatMap(([operation, planOperationJobs]) =>
    planOperationJobs(
      records.filter(record => record.operation === operation),
      scope,
    ),
  );

/** Oldest first. */
const getIdleRecords = state =>
  selectQueuedRecords(state)
    .filter(record => !selectHasActiveJob(state, record.id))
    .reverse();

/** Jobs run side by side, so a slow or failing record never delays another. */
const createQueueWorker = scope => {
  const activeJobs = new Set();
  // A record whose outcome could not be stored stays due, so its backoff is kept in memory.
  const storageBackoffsByRevisionId = new Map();
  let retryTimer = null;
  scope.signal.addEventListener('abort', () => clearTimeout(retryTimer));

  const scheduleRetry = delay => {
    clearTimeout(retryTimer);
    if (delay < Infinity && !scope.signal.aborted) {
      retryTimer = setTimeout(startDueJobs, delay);
    }
  };

  const addStorageBackoff = ({ revisionId }) => {
    const { failureCount = 0 } =
      storageBackoffsByRevisionId.get(revisionId) ?? {};
    const delay = RETRY_DELAYS_MS[failureCount] ?? RETRY_DELAYS_MS.at(-1);
    storageBackoffsByRevisionId.set(revisionId, {
      failureCount: failureCount + 1,
      nextAttemptAt: Date.now() + delay,
    });
  };

  const getDelay = (record, now) =>
    Math.max(
      getRetryDelay(record, now),
      getRetryDelay(
        storageBackoffsByRevisionId.get(record.revisionId) ?? {},
        now,
      ),
    );

  const executeJob = async job => {
    // Jobs that end together all release their records before the first of them plans new jobs.
    await captureErrorCode(runJob(scope, job))
      .then(storageErrorCode => {
        if (storageErrorCode) {
          job.records.forEach(addStorageBackoff);
        }
      })
      .finally(() =>
        scope.dispatch(jobFinished(job.records.map(record => record.id))),
      );
    startDueJobs();
  };

  const startDueJobs = () => {
    if (!canSendRequests(scope)) {
      return;
    }

    const now = Date.now();
    const records = getIdleRecords(scope.getState());
    const delays = records.map(record => getDelay(record, now));
    scheduleRetry(Math.min(...delays.filter(delay => delay > 0)));

    const jobs = planJobs(
      scope,
      records.filter((_, index) => delays[index] === 0),
    );
    scope.dispatch(
      jobStarted(jobs.flatMap(job => job.records.map(record => record.id))),
    );
    for (const job of jobs) {
      const execution = executeJob(job).finally(() =>
        activeJobs.delete(execution),
      );
      activeJobs.add(execution);
    }
  };

  return async () => {
    storageBackoffsByRevisionId.clear();
    startDueJobs();
    while (activeJobs.size > 0) {
      await Promise.all(activeJobs);
    }
  };
};

/** Sends every due record, and resolves when no job is active. */
export const processQueue = scope => scope.getInstance(createQueueWorker)();
