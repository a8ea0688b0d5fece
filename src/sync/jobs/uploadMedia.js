import { createUnexpectedResponseError } from '../../api/errors';
import { declareMedia } from '../../api/media';
import AppError from '../../domain/AppError';
import { MEBIBYTE, sumRemainingBytes } from '../../domain/media';
import { selectLocalMedia } from '../../store/mediaSlice';
import { selectUploadableMedia } from '../../store/selectors/media';
import { storeMediaEntries } from '../media/localMedia';
import { buildMediaRejection, isFileError } from '../media/mediaErrors';
import { uploadFile } from '../media/uploadFile';
import { waitWithTimeout } from '../waitWithTimeout';
import { runWriteRequest } from './runJob';

const MAX_BATCH_FILE_COUNT = 50;
// A record with more bytes to send has a batch of its own.
const MAX_BATCHED_RECORD_BYTES = 4 * MEBIBYTE;
// An uploaded record waits this long for the rest of its batch, so that they share one write.
const BATCH_WAIT_TIMEOUT_MS = 1000;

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
    const isLarge = bytes > MAX_BATCHED_RECORD_BYTES;
    if (
      !batch ||
      batch.isLarge ||
      isLarge ||
      batch.uploads.length + mediaList.length > MAX_BATCH_FILE_COUNT
    ) {
      batch = { isLarge, bytes: 0, records: [], uploads: [] };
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

const findUploadError = (scope, record, results) => {
  const failures = results.filter(({ error }) => error);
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

/** Resolves to `items`, unless sending has paused or the server refused the media in `codesByMediaId`. */
const declareUploads = async (scope, uploads) => {
  try {
    const response = await runWriteRequest(scope, () =>
      declareMedia(scope.api, uploads.map(buildDeclaration)),
    );
    return { items: response?.items, codesByMediaId: {} };
  } catch (error) {
    if (uploads.some(({ media }) => error.fieldErrors?.[media.id])) {
      return { codesByMediaId: error.fieldErrors };
    }
    throw error;
  }
};

/** Resolves to the record's error, if any. After a refusal of other media, it just gets a new job. */
const uploadRecord = async (scope, record, uploads, declaration) => {
  const { items, codesByMediaId } = await declaration;
  if (!items) {
    return buildMediaRejection(scope.getState(), record, codesByMediaId);
  }

  const results = await Promise.all(
    uploads
      .filter(upload => upload.record === record)
      .map(upload => settleUpload(scope, upload, items)),
  );
  await storeProgress(scope, results);
  return findUploadError(scope, record, results);
};

/** Files go in queue order, except that a large record yields to smaller ones. */
const startBatch = (scope, batch, batchIndex) => {
  const rank =
    (batch.isLarge ? batch.bytes : 0) + batchIndex * MAX_BATCH_FILE_COUNT;
  const uploads = batch.uploads.map((upload, index) => ({
    ...upload,
    priority: -(rank + index),
  }));
  const declaration = declareUploads(scope, uploads);
  const recordUploads = batch.records.map(record =>
    uploadRecord(scope, record, uploads, declaration),
  );
  return { recordUploads, completion: Promise.allSettled(recordUploads) };
};

/** Each record has its own job. The first job of a batch starts the uploads of all. */
export const planUploadJobs = (records, state) =>
  splitIntoBatches(state, records).flatMap((batch, batchIndex) => {
    let startedBatch = null;

    return batch.records.map((record, index) => ({
      records: [record],
      uploadMedia: async scope => {
        startedBatch ??= startBatch(scope, batch, batchIndex);
        const error = await startedBatch.recordUploads[index];
        if (error) {
          return [{ record, error }];
        }
        await waitWithTimeout(startedBatch.completion, BATCH_WAIT_TIMEOUT_MS);
        return [];
      },
    }));
  });
