import { getMediaCacheDirectory } from '../../domain/filePaths';
import { getMediaFileName, isImageKind } from '../../domain/media';
import { selectLocalMedia } from '../../store/mediaSlice';
import { downloadToPath } from '../downloads';
import { createUserThunk } from '../userScope';

const getCachePath = (scope, request) =>
  `${getMediaCacheDirectory(scope.userId)}/${getMediaFileName(request)}`;

const listCandidatePaths = (scope, request) => {
  const { item, kind, variant } = request;
  const media = selectLocalMedia(scope.getState(), item.mediaId);
  const contentPaths = [
    media?.localPath,
    getCachePath(scope, { ...request, variant: 'content' }),
  ];
  if (variant === 'content') {
    return contentPaths;
  }
  return [
    media?.thumbnailPath,
    getCachePath(scope, request),
    ...(isImageKind(kind) ? contentPaths : []),
  ];
};

/** Resolves `{ item, kind, variant }` to the URI of a file on the phone, downloading it if needed. */
export const loadMediaUri = createUserThunk(async (scope, request) => {
  for (const path of listCandidatePaths(scope, request).filter(Boolean)) {
    const uri = await scope.storage.files.getUri(path);
    if (uri) {
      return uri;
    }
  }
  return downloadToPath(scope, {
    url: `/media/${request.item.mediaId}/${request.variant}`,
    path: getCachePath(scope, request),
  });
});
