import { getMediaCacheDirectory } from '../../domain/filePaths';
import { parseMediaId } from '../../domain/media';
import { selectRecordMedia } from '../../store/selectors/media';
import { selectCachedSubmissions } from '../../store/selectors/submissions';
import { captureErrorCode } from '../expectedErrors';
import { listMediaPaths } from './localMedia';
import { enforceCacheLimit } from './storageSpace';

// No refresh reports that another author's media was erased, so its copy is kept only briefly.
const UNLISTED_MEDIA_LIFETIME_MS = 10 * 60 * 1000;

/** Keeps the media of acknowledged `records` viewable offline. The server has it, so a failure is harmless. */
export const moveMediaToCache = (scope, records) =>
  scope.runExclusive(() => {
    const directory = getMediaCacheDirectory(scope.userId);
    const paths = records
      .flatMap(record => selectRecordMedia(scope.getState(), record))
      .flatMap(listMediaPaths);

    return Promise.all(
      paths.map(path =>
        captureErrorCode(
          scope.storage.files.renameFile(
            path,
            `${directory}/${path.split('/').at(-1)}`,
          ),
        ),
      ),
    );
  });

export const selectListedMediaIds = state =>
  new Set(selectCachedSubmissions(state).flatMap(({ mediaIds }) => mediaIds));

/** Runs after a refresh. `previousMediaIds` is what selectListedMediaIds returned before it. */
export const pruneMediaCache = async (scope, previousMediaIds) => {
  const { files } = scope.storage;
  const cachedFiles = await files.listFiles(
    getMediaCacheDirectory(scope.userId),
  );
  const listedMediaIds = selectListedMediaIds(scope.getState());

  const isObsolete = ({ name, modifiedAt }) => {
    const mediaId = parseMediaId(name);
    return (
      !listedMediaIds.has(mediaId) &&
      (previousMediaIds.has(mediaId) ||
        Math.abs(Date.now() - modifiedAt) > UNLISTED_MEDIA_LIFETIME_MS)
    );
  };
  await Promise.all(
    cachedFiles.filter(isObsolete).map(({ path }) => files.removePath(path)),
  );
  await enforceCacheLimit(scope);
};
