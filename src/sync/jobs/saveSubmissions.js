import {
  classifyResponseError,
  createUnexpectedResponseError,
} from '../../api/errors';
import { saveSubmissionBatch } from '../../api/submissions';
import { selectUser } from '../../store/sessionSlice';
import { addCachedSubmissions } from './submissionCache';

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

const buildSyncedSubmission = (record, user) => ({
  ...getSharedAttributes(record),
  status: 'synced',
  title: record.title,
  templateName: record.templateName,
  authorId: user.id,
  authorName: user.displayName,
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
  const user = selectUser(scope.getState());
  await addCachedSubmissions(
    scope,
    records
      .filter(
        record => findResult(record)?.currentRevisionId === record.revisionId,
      )
      .map(record => buildSyncedSubmission(record, user)),
  );

  return records.map(record => ({
    record,
    error: getResultError(record, findResult(record)),
  }));
};

export const planSaveJobs = records =>
  splitIntoBatches(records).map(batch => ({
    records: batch,
    sendRecords: sendBatch,
  }));
