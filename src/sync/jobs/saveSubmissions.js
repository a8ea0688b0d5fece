import {
  classifyResponseError,
  createUnexpectedResponseError,
} from '../../api/errors';
import { saveSubmissionBatch } from '../../api/submissions';
import {
  selectMediaReferences,
  selectPendingMedia,
} from '../../store/selectors/media';
import { selectUser } from '../../store/sessionSlice';
import { moveMediaToCache } from '../media/mediaCache';
import { handleMissingMedia } from '../media/missingMedia';
import { addCachedSubmissions } from './submissionCache';
import { planUploadJobs } from './uploadMedia';

// Indexed by failureCount. Shrinking isolates a record that makes its whole batch fail.
const BATCH_SIZES = [50, 10, 1];
const BATCH_ERROR_CODES = ['internal_error', 'timeout', 'unexpected_response'];
const MAX_BATCH_LENGTH = 250000;

const getBatchSize = ({ errorCode, failureCount }) =>
  BATCH_ERROR_CODES.includes(errorCode)
    ? (BATCH_SIZES[failureCount] ?? 1)
    : BATCH_SIZES[0];

const splitIntoBatches = records => {
  const batches = [];
  let batch = null;
  for (const record of records) {
    const length = JSON.stringify(record.values).length;
    const size = getBatchSize(record);
    if (
      batch?.size !== size ||
      batch.records.length === size ||
      batch.length + length > MAX_BATCH_LENGTH
    ) {
      batch = { size, length: 0, records: [] };
      batches.push(batch);
    }
    batch.records.push(record);
    batch.length += length;
  }
  return batches.map(({ records: batchRecords }) => batchRecords);
};

const getSharedAttributes = record => ({
  id: record.id,
  revisionId: record.revisionId,
  templateId: record.templateId,
  templateVersion: record.templateVersion,
  taskId: record.taskId ?? null,
  values: record.values,
  consentedAt: record.consentedAt ?? null,
  createdAt: record.createdAt,
  updatedAt: record.updatedAt,
});

const buildWrite = record => ({
  ...getSharedAttributes(record),
  baseRevisionId: record.baseRevisionId ?? null,
  sentAt: new Date().toISOString(),
});

const buildSyncedSubmission = (state, record) => ({
  ...getSharedAttributes(record),
  status: 'synced',
  title: record.title,
  templateName: record.templateName,
  authorId: selectUser(state).id,
  authorName: selectUser(state).displayName,
  mediaIds: selectMediaReferences(state, record).map(
    ({ item }) => item.mediaId,
  ),
  deletedAt: null,
});

const getResultError = (record, result) => {
  if (result?.status === 'synced') {
    return null;
  }
  return result
    ? classifyResponseError(result.statusCode, result.error)
    : createUnexpectedResponseError(
        `no result for revisionId=${record.revisionId}`,
      );
};

const handleResult = async (scope, record, result) => {
  const error = getResultError(record, result);
  return error?.code === 'media_missing'
    ? { record, error: await handleMissingMedia(scope, record, error) }
    : { record, error };
};

const sendBatch = async (scope, records) => {
  const { items } = await saveSubmissionBatch(
    scope.api,
    records.map(buildWrite),
  );
  const findResult = record =>
    items.find(
      item => item.id === record.id && item.revisionId === record.revisionId,
    );

  // After a conflict another revision is current, and the next refresh downloads it.
  await addCachedSubmissions(
    scope,
    records
      .filter(
        record => findResult(record)?.currentRevisionId === record.revisionId,
      )
      .map(record => buildSyncedSubmission(scope.getState(), record)),
  );

  await moveMediaToCache(
    scope,
    records.filter(record => findResult(record)?.status === 'synced'),
  );

  return Promise.all(
    records.map(record => handleResult(scope, record, findResult(record))),
  );
};

/** A record is written once all its media is uploaded, so `synced` means that everything arrived. */
export const planSaveJobs = (records, scope) => {
  const state = scope.getState();
  const writableRecords = records.filter(
    record => selectPendingMedia(state, record).length === 0,
  );
  return [
    ...splitIntoBatches(writableRecords).map(batch => ({
      records: batch,
      sendRecords: sendBatch,
    })),
    ...planUploadJobs(records, state),
  ];
};
