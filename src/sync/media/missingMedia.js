import { ApiError } from '../../api/errors';
import { selectLocalMedia } from '../../store/mediaSlice';
import { storeMediaEntries } from './localMedia';
import { buildMediaRejection } from './mediaErrors';

/**
 * Handles `media_missing`, whose fieldErrors are keyed by media id. Resolves to a transient error
 * after marking that media for upload, or to a rejection if the phone no longer has it.
 */
export const handleMissingMedia = (scope, record, error) =>
  scope.runExclusive(async () => {
    const state = scope.getState();
    const mediaIds = Object.keys(error.fieldErrors);
    await storeMediaEntries(
      scope,
      mediaIds
        .map(id => selectLocalMedia(state, id))
        .filter(Boolean)
        .map(media => ({ ...media, uploaded: false, receivedBytes: 0 })),
    );

    const codesByMediaId = Object.fromEntries(
      mediaIds
        .filter(id => !selectLocalMedia(state, id))
        .map(id => [id, 'media_file_missing']),
    );
    return (
      buildMediaRejection(state, record, codesByMediaId) ??
      new ApiError('transient', error)
    );
  });
