import { v4 as generateUuid } from 'uuid';
import AppError from '../../domain/AppError';
import { getMediaDirectory } from '../../domain/filePaths';
import { getMediaFileName, MAX_MEDIA_BYTES } from '../../domain/media';
import {
  mediaRemoved,
  mediaStored,
  selectLocalMediaById,
} from '../../store/mediaSlice';
import { selectRecord } from '../../store/queueSlice';
import { captureErrorCode } from '../expectedErrors';
import { createUserThunk } from '../userScope';

// storeMediaEntries, removeLocalMedia and removeSubmissionMedia are called inside scope.runExclusive.

export const listMediaPaths = media =>
  [media.localPath, media.thumbnailPath].filter(Boolean);

const removeMediaFiles = (scope, mediaList) =>
  Promise.all(
    mediaList
      .flatMap(listMediaPaths)
      .map(path => scope.storage.files.removePath(path)),
  );

export const storeMediaEntries = async (scope, mediaList) => {
  if (mediaList.length > 0) {
    const mediaById = Object.fromEntries(
      mediaList.map(media => [media.id, media]),
    );
    await scope.storage.media.writeMany(mediaById);
    scope.dispatch(mediaStored(mediaById));
  }
};

const removeLocalMedia = async (scope, mediaList) => {
  if (mediaList.length > 0) {
    const ids = mediaList.map(media => media.id);
    await scope.storage.media.removeMany(ids);
    await removeMediaFiles(scope, mediaList);
    scope.dispatch(mediaRemoved(ids));
  }
};

/** For submissions without a local record. The next app start repeats a removal that fails. */
export const removeSubmissionMedia = (scope, submissionIds) =>
  captureErrorCode(
    removeLocalMedia(
      scope,
      Object.values(selectLocalMediaById(scope.getState())).filter(media =>
        submissionIds.includes(media.submissionId),
      ),
    ),
  );

/** Removes what a form preview captured. It does nothing if `submissionId` has a local record. */
export const discardUnsavedMedia = createUserThunk((scope, submissionId) =>
  captureErrorCode(
    scope.runExclusive(async () => {
      if (!selectRecord(scope.getState(), submissionId)) {
        await removeSubmissionMedia(scope, [submissionId]);
      }
    }),
  ),
);

const findSizeError = (kind, bytes) => {
  if (!bytes) {
    return new AppError('file_empty', `${kind} has bytes=${bytes}`);
  }
  if (bytes > MAX_MEDIA_BYTES[kind]) {
    return new AppError(
      `${kind}_too_large`,
      `bytes=${bytes} exceeds maxBytes=${MAX_MEDIA_BYTES[kind]}`,
    );
  }
  return null;
};

/** Resolves to the new media's `id`, `localPath` and `thumbnailPath`. */
const moveToMediaDirectory = async (scope, file) => {
  const { kind, uri, thumbnailUri, contentType, fileName } = file;
  const item = { mediaId: generateUuid(), contentType, fileName };
  const directory = getMediaDirectory(scope.userId);
  const moveFile = async (sourceUri, variant) => {
    const path = `${directory}/${getMediaFileName({ item, kind, variant })}`;
    await scope.storage.files.moveFile(sourceUri, path);
    return path;
  };

  // The content moves last, so that a failure leaves it at `uri`.
  const thumbnailPath = thumbnailUri
    ? await moveFile(thumbnailUri, 'thumbnail')
    : null;
  const localPath = await moveFile(uri, 'content');
  return { id: item.mediaId, localPath, thumbnailPath };
};

// Holds, by source URI, the files that were moved but have no entry yet.
const createMovedFileMap = () => new Map();

/**
 * Moves the temporary files `uri` and `thumbnailUri` (an optional JPEG) into the user's media
 * directory. Resolves to `{ mediaId, bytes, contentType }`, the start of an answer's item.
 * Rejects with `<kind>_too_large` or `file_empty`, or with a storage error, after which
 * the same `uri` can be stored again.
 */
export const storeMedia = createUserThunk(async (scope, file) => {
  const { submissionId, kind, uri, contentType } = file;
  const { files } = scope.storage;
  const movedFilesByUri = scope.getInstance(createMovedFileMap);
  if (!movedFilesByUri.has(uri)) {
    movedFilesByUri.set(uri, await moveToMediaDirectory(scope, file));
  }
  const movedFile = movedFilesByUri.get(uri);

  const bytes = await files.getSize(movedFile.localPath);
  const sizeError = findSizeError(kind, bytes);
  if (sizeError) {
    movedFilesByUri.delete(uri);
    await captureErrorCode(removeMediaFiles(scope, [movedFile]));
    throw sizeError;
  }

  const media = {
    ...movedFile,
    submissionId,
    kind,
    contentType,
    bytes,
    sha256: await files.hashFile(movedFile.localPath),
    receivedBytes: 0,
    maxReceivedBytes: 0,
    uploaded: false,
  };
  await scope.runExclusive(() => storeMediaEntries(scope, [media]));
  movedFilesByUri.delete(uri);
  return { mediaId: media.id, bytes, contentType };
});
