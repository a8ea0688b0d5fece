import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { selectLocalMedia } from '../store/mediaSlice';
import { loadMediaUri } from '../sync/media/mediaUris';
import useFileUri from './useFileUri';

/**
 * Returns `{ uri, isLoading, errorCode, retry }` for `item`, an element of a media answer or null.
 * `kind` is its field's type, and `variant` is 'content' or 'thumbnail'.
 */
const useMediaUri = (item, { kind, variant = 'content' }) => {
  const { mediaId, contentType, fileName } = item ?? {};
  // A file moves to the cache when its record syncs, which changes its URI.
  const isUnsent = useSelector(state =>
    Boolean(selectLocalMedia(state, mediaId)),
  );
  const loadUri = useMemo(
    () =>
      loadMediaUri({ item: { mediaId, contentType, fileName }, kind, variant }),
    [mediaId, contentType, fileName, kind, variant],
  );

  return useFileUri(mediaId && `${mediaId}/${variant}/${isUnsent}`, loadUri);
};

export default useMediaUri;
