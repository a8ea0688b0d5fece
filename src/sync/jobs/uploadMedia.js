import { createUnexpectedResponseError } from '../../api/errors';
import { declareMedia } from '../../api/media';
import AppError from '../../domain/AppError';
import { MEBIBYTE, sumRemainingBytes } from '../../domain/media';
import { selectLocalMedia } from '../../store/mediaSlice';
import { selectUploadableMedia } from '../../store/selectors/media';
import { storeMediaEntries } from '../media/localMedia';
import { buildMediaRejection, isFileError } from '../media/mediaErrors';
import { uploadFile } from '../media/uploadFile';
import { runWriteRequest } from './runJob';

const MAX_BATCH_FILE_COUNT = 50;
// The records of a batch are written together, so this bounds how long one waits for the others.
const MAX_BATCH_BYTES = 4 * MEBIBYTE;

const splitIntoBatches = (state, records) => {
  const batches = [];
  let batch = null;
  for (const record of records) {
    // A record with more files than one declaration takes gets another job afterwards.
    const mediaList = selectUploadableMedia(state, record).slice(
      0,
      MAX_BATCH_FILE_COUNT,
    );
    if (mediaList.length === 0) {
      continue;
    }

    const bytes = sumRemainingBytes(mediaList);
    if (
      !batch ||
      batch.uploads.length + mediaList.length > MAX_BATCH_FILE_COUNT ||
      batch.bytes + bytes > MAX_BATCH_BYTES
    ) {
      batch = { bytes: 0, records: [], uploads: [] };
      batches.push(batch);
    }
    batch.bytes += bytes;
    batch.records.push(record);
    batch.uploads.push(...mediaList.map(media => ({ record, media })));
  }
  return batches;
};

const buildDeclaration = ({ media }) => {
  const { id, submissionId, kind, contentType, bytes, sha256 } = media;
  return { id, submissionId, kind, contentType, bytes, sha256 };
};

const settleUpload = async (scope, upload, declaredItems) => {
  const { id } = upload.media;
  const declared = declaredItems.find(item => item.id === id);
  if (!declared) {
    const error = createUnexpectedResponseError(`no result for mediaId=${id}`);
    return { ...upload, error };
  }

  try {
    const isComplete = await uploadFile(scope, upload, declared.receivedBytes);
    return { ...upload, isComplete };
  } catch (error) {
    if (error instanceof AppError) {
      return { ...upload, error };
    }
    throw error;
  }
};

/** Skips the media of records that the user discarded during the upload. */
const storeProgress = (scope, results) =>
  scope.runExclusive(() =>
    storeMediaEntries(
      scope,
      results.flatMap(({ media, isComplete = false }) => {
        const current = selectLocalMedia(scope.getState(), media.id);
        return current ? [{ ...current, uploaded: isComplete }] : [];
      }),
    ),
  );

const findRecordError = (scope, record, results) => {
  const failures = results.filter(
    result => result.record === record && result.error,
  );
  const codesByMediaId = Object.fromEntries(
    failures
      .filter(({ error }) => isFileError(error))
      .map(({ media, error }) => [media.id, error.code]),
  );
  return (
    buildMediaRejection(scope.getState(), record, codesByMediaId) ??
    failures[0]?.error
  );
};

const listFailures = (records, findError) =>
  records
    .map(record => ({ record, error: findError(record) }))
    .filter(({ error }) => error);

const uploadBatch = async (scope, { records, uploads }) => {
  let declaration;
  try {
    declaration = await runWriteRequest(scope, () =>
      declareMedia(scope.api, uploads.map(buildDeclaration)),
    );
  } catch (error) {
    // A refusal that names media fails only their records. The others get a new job at once.
    const failures = listFailures(records, record =>
      buildMediaRejection(scope.getState(), record, error.fieldErrors ?? {}),
    );
    if (failures.length === 0) {
      throw error;
    }
    return failures;
  }
  if (!declaration) {
    return [];
  }

  const results = await Promise.all(
    uploads.map(upload => settleUpload(scope, upload, declaration.items)),
  );
  await storeProgress(scope, results);
  return listFailures(records, record =>
    findRecordError(scope, record, results),
  );
};

/** Files go in queue order, except that a record above MAX_BATCH_BYTES yields to smaller ones. */
export const planUploadJobs = (records, state) =>
  splitIntoBatches(state, records).map((batch, batchIndex) => {
    const rank =
      Math.max(batch.bytes, MAX_BATCH_BYTES) +
      batchIndex * MAX_BATCH_FILE_COUNT;
    const uploads = batch.uploads.map((upload, index) => ({
      ...upload,
      priority: -(rank + index),
    }));
    return {
      records: batch.records,
      uploadMedia: scope => uploadBatch(scope, { ...batch, uploads }),
    };
  });
