/**
 * A captured file whose record has not synced yet.
 *
 * @typedef {object} LocalMedia
 * @property {string} id
 * @property {string} submissionId
 * @property {'photo' | 'video' | 'signature' | 'file'} kind
 * @property {string} contentType
 * @property {number} bytes
 * @property {string} sha256
 * @property {string} localPath
 * @property {string | null} thumbnailPath
 * @property {number} receivedBytes What the server last reported.
 * @property {number} maxReceivedBytes
 * @property {boolean} uploaded
 */

export const MEBIBYTE = 1024 * 1024;

export const MAX_MEDIA_BYTES = {
  photo: 10 * MEBIBYTE,
  signature: 10 * MEBIBYTE,
  file: 25 * MEBIBYTE,
  video: 100 * MEBIBYTE,
};

const DEFAULT_EXTENSIONS = { photo: 'jpg', signature: 'png', video: 'mp4' };

// The iOS video player selects its decoder by extension.
const getExtension = ({ contentType, fileName }, kind) => {
  if (contentType === 'video/quicktime') {
    return 'mov';
  }
  return (
    DEFAULT_EXTENSIONS[kind] ?? fileName?.match(/\.(\w{1,8})$/)?.[1] ?? 'bin'
  );
};

/** `item` is an element of a media answer, and `variant` is 'content' or 'thumbnail'. */
export const getMediaFileName = ({ item, kind, variant }) =>
  variant === 'thumbnail'
    ? `${item.mediaId}.thumbnail.jpg`
    : `${item.mediaId}.${getExtension(item, kind)}`;

export const parseMediaId = fileName => fileName.split('.')[0];

export const isImageKind = kind => kind === 'photo' || kind === 'signature';

export const sumBytes = files =>
  files.reduce((total, file) => total + file.bytes, 0);

export const sumRemainingBytes = mediaList =>
  mediaList.reduce(
    (total, media) => total + media.bytes - media.receivedBytes,
    0,
  );

/** Describes the first incomplete file as number `position` of the `kindCount` files of its `kind`. */
export const summarizeUpload = mediaList => {
  const current =
    mediaList.find(media => media.receivedBytes < media.bytes) ??
    mediaList.at(-1);
  const sameKind = mediaList.filter(media => media.kind === current.kind);
  const totalBytes = sumBytes(mediaList);
  return {
    kind: current.kind,
    position: sameKind.indexOf(current) + 1,
    kindCount: sameKind.length,
    sentBytes: totalBytes - sumRemainingBytes(mediaList),
    totalBytes,
  };
};
