import { Semaphore } from 'async-mutex';
import { ApiError } from '../../api/errors';
import { uploadMediaPart, uploadVideoPoster } from '../../api/media';
import { selectLocalMedia, uploadProgressed } from '../../store/mediaSlice';
import { selectRecord, sendingStarted } from '../../store/queueSlice';
import { selectIsAwaitingWifi } from '../../store/selectors/media';
import { canSendRequests } from '../jobs/runJob';
import { applyQueueEvents, isStillQueued } from '../records';

/**
 * @typedef {object} Upload
 * @property {import('../../domain/queue').LocalRecord} record
 * @property {import('../../domain/media').LocalMedia} media
 * @property {number} priority The waiting part with the highest priority is sent next.
 */

const MAX_CONCURRENT_PARTS = 3;
const MAX_PART_BYTES = 512 * 1024;
const MIN_PART_BYTES = 32 * 1024;
const FAST_PART_DURATION_MS = 3000;

// partBytes describes the connection, so all uploads share it.
const createTransport = () => ({
  semaphore: new Semaphore(MAX_CONCURRENT_PARTS),
  partBytes: MAX_PART_BYTES,
});

const canContinue = (scope, { record, media }) =>
  canSendRequests(scope) &&
  isStillQueued(scope, record) &&
  !selectIsAwaitingWifi(scope.getState(), media);

const requireIntactFile = async (scope, { localPath, bytes }) => {
  const storedBytes = await scope.storage.files.getSize(localPath);
  if (storedBytes !== bytes) {
    throw new ApiError('rejected', {
      code:
        storedBytes === null ? 'media_file_missing' : 'media_checksum_mismatch',
      message: `localPath=${localPath} has bytes=${storedBytes}, expected ${bytes}`,
    });
  }
};

const reportProgress = async (scope, { record, media }, receivedBytes) => {
  const state = scope.getState();
  const isNewMaximum =
    receivedBytes > selectLocalMedia(state, media.id)?.maxReceivedBytes;
  scope.dispatch(uploadProgressed({ id: media.id, receivedBytes }));

  if (isNewMaximum && selectRecord(state, record.id)?.failureCount > 0) {
    await applyQueueEvents(scope, [{ record, event: { type: 'progressed' } }]);
  }
};

/** Resolves to the server's receivedBytes. A timeout halves the part size; a fast part doubles it. */
const sendPart = async (scope, media, offset) => {
  const transport = scope.getInstance(createTransport);
  const { partBytes } = transport;
  const length = Math.min(partBytes, media.bytes - offset);
  const part = await scope.storage.files.readRange(media.localPath, {
    offset,
    length,
  });

  const startTime = Date.now();
  try {
    const { receivedBytes } = await uploadMediaPart(scope.api, {
      id: media.id,
      offset,
      part,
    });
    if (
      length === partBytes &&
      Date.now() - startTime < FAST_PART_DURATION_MS
    ) {
      transport.partBytes = Math.min(partBytes * 2, MAX_PART_BYTES);
    }
    return receivedBytes;
  } catch (error) {
    if (error.code === 'timeout') {
      transport.partBytes = Math.max(partBytes / 2, MIN_PART_BYTES);
    }
    // The server deleted the unclaimed media after its declaration. The next job declares it again.
    if (error.code === 'not_found') {
      throw new ApiError('transient', {
        code: 'media_missing',
        message: error.message,
      });
    }
    throw error;
  }
};

/** Waits for a free request slot. Resolves to null, without a request, if the upload has to pause. */
const runRequest = (scope, upload, sendRequest) =>
  scope.getInstance(createTransport).semaphore.runExclusive(
    () => {
      if (!canContinue(scope, upload)) {
        return null;
      }
      scope.dispatch(sendingStarted([upload.record.id]));
      return sendRequest();
    },
    { priority: upload.priority },
  );

const sendContent = async (scope, upload, startOffset) => {
  const { media } = upload;
  let offset = startOffset;
  await reportProgress(scope, upload, offset);
  if (offset < media.bytes) {
    await requireIntactFile(scope, media);
  }

  while (offset < media.bytes) {
    const receivedBytes = await runRequest(scope, upload, () =>
      sendPart(scope, media, offset),
    );
    if (receivedBytes === null) {
      return false;
    }
    await reportProgress(scope, upload, receivedBytes);
    if (receivedBytes <= offset) {
      throw new ApiError('transient', {
        code: 'media_missing',
        message: `receivedBytes=${receivedBytes} did not advance from offset=${offset}`,
      });
    }
    offset = receivedBytes;
  }
  return true;
};

/** A poster is optional, so one that is missing or refused does not fail its record. */
const sendPoster = async (scope, { id, thumbnailPath }) => {
  const { files } = scope.storage;
  const length = await files.getSize(thumbnailPath);
  if (!length) {
    return;
  }

  const image = await files.readRange(thumbnailPath, { offset: 0, length });
  try {
    await uploadVideoPoster(scope.api, { id, image });
  } catch (error) {
    if (error.kind !== 'rejected') {
      throw error;
    }
  }
};

/**
 * Sends a declared file from `receivedBytes` on, and once more after a checksum mismatch.
 * Resolves to true when the server has all of it, or to false when the upload paused.
 *
 * @param {Upload} upload
 */
export const uploadFile = async (scope, upload, receivedBytes) => {
  const isComplete = await sendContent(scope, upload, receivedBytes).catch(
    error => {
      if (error.code !== 'media_checksum_mismatch') {
        throw error;
      }
      return sendContent(scope, upload, 0);
    },
  );

  const { media } = upload;
  if (!isComplete || media.kind !== 'video' || !media.thumbnailPath) {
    return isComplete;
  }
  return (
    (await runRequest(scope, upload, () => sendPoster(scope, media))) !== null
  );
};
