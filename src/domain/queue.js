/**
 * The states of a local record: a draft, or a write that the server has not acknowledged.
 *
 * @typedef {object} LocalRecord
 * @property {string} id The id of the entity that is written.
 * @property {string} operation Selects the job planner in sync/queueWorker.js.
 * @property {'draft' | 'queued' | 'failed'} status
 * @property {string} title
 * @property {string} [revisionId] Identifies this write. Each submit generates a new one.
 * @property {number} [failureCount] Consecutive transient failures.
 * @property {number | null} [nextAttemptAt] Epoch milliseconds.
 * @property {boolean} [isOutcomeUnknown] A request was sent and the server may have applied it.
 * @property {'transient' | 'rejected' | null} [failureKind]
 */

export const RETRY_DELAYS_MS = [5000, 30000, 120000, 600000];

const ACCESS_ERROR_CODES = ['missing_right', 'template_not_allowed'];

const WITHOUT_FAILURE = {
  failureCount: 0,
  nextAttemptAt: null,
  failureKind: null,
  errorCode: null,
  errorMessage: null,
  fieldErrors: {},
};

const applyTransientFailure = (record, { error, now }) => {
  const delay = RETRY_DELAYS_MS[record.failureCount];
  const failure = {
    failureCount: record.failureCount + 1,
    errorCode: error.code,
    errorMessage: error.message,
  };
  return delay === undefined
    ? {
        ...record,
        ...failure,
        status: 'failed',
        failureKind: 'transient',
        nextAttemptAt: null,
      }
    : { ...record, ...failure, nextAttemptAt: now + delay };
};

/** The server has not applied the write. The first retry is immediate, and later ones back off. */
const applyMissingMedia = (record, event) => ({
  ...applyTransientFailure(record, event),
  ...(record.failureCount === 0 && { nextAttemptAt: null }),
  isOutcomeUnknown: false,
});

const applyRejection = (record, { error }) => ({
  ...record,
  status: 'failed',
  failureKind: 'rejected',
  isOutcomeUnknown: false,
  nextAttemptAt: null,
  errorCode: error.code,
  errorMessage: error.message,
  fieldErrors: error.fieldErrors,
});

/** Returns the record's next state, or null when it leaves the phone's queue. */
export const transitionRecord = (record, event) => {
  switch (event.type) {
    case 'submitted':
      return {
        ...record,
        ...WITHOUT_FAILURE,
        status: 'queued',
        revisionId: event.revisionId,
        isOutcomeUnknown: false,
      };
    case 'attemptStarted':
      return { ...record, isOutcomeUnknown: true };
    case 'attemptFailed':
      return applyTransientFailure(record, event);
    case 'mediaMissing':
      return applyMissingMedia(record, event);
    case 'rejected':
      return applyRejection(record, event);
    case 'progressed':
    case 'requeued':
      return { ...record, ...WITHOUT_FAILURE, status: 'queued' };
    case 'reopened':
      return {
        ...record,
        ...WITHOUT_FAILURE,
        status: 'draft',
        fieldErrors: record.fieldErrors,
      };
    case 'acknowledged':
      return null;
    default:
      throw new Error(`unknown event type=${event.type}`);
  }
};

/** A delay above the longest backoff means that the clock was set back, so it counts as elapsed. */
export const getRetryDelay = (record, now) => {
  const delay = (record.nextAttemptAt ?? now) - now;
  return delay > RETRY_DELAYS_MS.at(-1) ? 0 : Math.max(delay, 0);
};

export const hasTransientFailure = record => record.failureKind === 'transient';

export const isAwaitingRetry = record =>
  hasTransientFailure(record) ||
  (record.status === 'queued' && record.failureCount > 0);

export const isRejectedForAccess = record =>
  record.failureKind === 'rejected' &&
  ACCESS_ERROR_CODES.includes(record.errorCode);
