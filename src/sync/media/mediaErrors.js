import { ApiError } from '../../api/errors';
import { selectMediaReferences } from '../../store/selectors/media';

const FILE_ERROR_CODES = [
  'media_checksum_mismatch',
  'media_file_missing',
  'media_too_large',
  'media_type_invalid',
];

/** True if the file itself is at fault, so that only replacing it helps. */
export const isFileError = error => FILE_ERROR_CODES.includes(error.code);

/** Converts codes by media id into a rejection that names `record`'s fields, or null if none is its own. */
export const buildMediaRejection = (state, record, codesByMediaId) => {
  const references = selectMediaReferences(state, record).filter(
    ({ item }) => item.mediaId in codesByMediaId,
  );
  if (references.length === 0) {
    return null;
  }

  const mediaIds = references.map(({ item }) => item.mediaId);
  return new ApiError('rejected', {
    code: codesByMediaId[mediaIds[0]],
    message: `cannot upload mediaIds=${mediaIds.join(', ')}`,
    fieldErrors: Object.fromEntries(
      references.map(({ item, path }) => [path, codesByMediaId[item.mediaId]]),
    ),
  });
};
