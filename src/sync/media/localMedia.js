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

const requireValidSize = (kind, bytes) => {
  if (!bytes) {
    throw new AppError('file_empty', `${kind} has bytes=${bytes}`);
  }
  if (bytes > MAX_MEDIA_BYTES[kind]) {
    throw new AppError(
      `${kind}_too_large`,
      `bytes=${bytes} exceeds maxBytes=${MAX_MEDIA_BYTES[kind]}`,
    );
  }
};

/**
 * Moves the temporary files `uri` and `thumbnailUri` (an optional JPEG) into the user's media
 * directory. Resolves to `{ mediaId, bytes, contentType }`, the start of an answer's item.
 * Rejects with `<kind>_too_large`, `file_empty` or `storage_write_failed`.
 */
export const storeMedia = createUserThunk(
  async (
    scope,
    { submissionId, kind, uri, thumbnailUri, contentType, fileName },
  ) => {
    const { files } = scope.storage;
    const item = { mediaId: generateUuid(), contentType, fileName };
    const directory = getMediaDirectory(scope.userId);
    const getPath = variant =>
      `${directory}/${getMediaFileName({ item, kind, variant })}`;
    const paths = {
      localPath: getPath('content'),
      thumbnailPath: thumbnailUri ? getPath('thumbnail') : null,
    };

    try {
      await files.moveFile(uri, paths.localPath);
      if (thumbnailUri) {
        await files.moveFile(thumbnailUri, paths.thumbnailPath);
      }
      const bytes = await files.getSize(paths.localPath);
      requireValidSize(kind, bytes);

      const media = {
        id: item.mediaId,
        submissionId,
        kind,
        contentType,
        bytes,
        sha256: await files.hashFile(paths.localPath),
        ...paths,
        receivedBytes: 0,
        maxReceivedBytes: 0,
        uploaded: false,
      };
      await scope.runExclusive(() => storeMediaEntries(scope, [media]));
      return { mediaId: media.id, bytes, contentType };
    } catch (error) {
      await captureErrorCode(removeMediaFiles(scope, [paths]));
      throw error;
    }
  },
);
