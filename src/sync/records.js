import { transitionRecord } from '../domain/queue';
import {
  recordsRemoved,
  recordsStored,
  selectRecord,
  selectRecords,
} from '../store/queueSlice';
import { removeSubmissionMedia } from './media/localMedia';

// Storage is written before Redux, so the screen never shows an unsaved record as saved.
// storeRecords and removeRecords are called inside scope.runExclusive.

export const storeRecords = async (scope, records) => {
  if (records.length > 0) {
    const recordsById = Object.fromEntries(
      records.map(record => [record.id, record]),
    );
    await scope.storage.records.writeMany(recordsById);
    scope.dispatch(recordsStored(recordsById));
  }
};

export const removeRecords = async (scope, ids) => {
  if (ids.length > 0) {
    await scope.storage.records.removeMany(ids);
    scope.dispatch(recordsRemoved(ids));
    await removeSubmissionMedia(scope, ids);
  }
};

/** False once the user has edited or discarded the write that `record` describes. */
export const isStillQueued = (scope, record) => {
  const current = selectRecord(scope.getState(), record.id);
  return (
    current?.status === 'queued' && current.revisionId === record.revisionId
  );
};

/**
 * Applies each `{ record, event }` whose write is still queued.
 * Resolves to the affected records that remain stored.
 */
export const applyQueueEvents = (scope, outcomes) =>
  scope.runExclusive(async () => {
    const transitions = outcomes
      .filter(({ record }) => isStillQueued(scope, record))
      .map(({ record: { id }, event }) => ({
        id,
        next: transitionRecord(selectRecord(scope.getState(), id), event),
      }));
    const remainingRecords = transitions
      .map(({ next }) => next)
      .filter(Boolean);

    await storeRecords(scope, remainingRecords);
    await removeRecords(
      scope,
      transitions.filter(({ next }) => !next).map(({ id }) => id),
    );
    return remainingRecords;
  });

export const requeueRecords = (scope, shouldRequeue) =>
  scope.runExclusive(() =>
    storeRecords(
      scope,
      selectRecords(scope.getState())
        .filter(shouldRequeue)
        .map(record => transitionRecord(record, { type: 'requeued' })),
    ),
  );
