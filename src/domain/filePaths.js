const MAX_FILE_NAME_LENGTH = 60;

/** Holds the copy of the file that was shared last. */
export const SHARING_DIRECTORY = 'cache/sharing';

/** Holds the only copy of the media of drafts and unsent records. */
export const getMediaDirectory = userId => `documents/users/${userId}/media`;

export const getUserCacheDirectory = userId => `cache/users/${userId}`;

/** Holds copies of media that the server has. */
export const getMediaCacheDirectory = userId =>
  `${getUserCacheDirectory(userId)}/media`;

/** Holds every other download, such as profile photos and reports. */
export const getDownloadDirectory = userId =>
  `${getUserCacheDirectory(userId)}/downloads`;

/** Returns a single path segment. A long name loses its start, so the extension stays. */
export const sanitizeFileName = fileName =>
  Array.from(fileName.replace(/[/\\:*?"<>|#%]|^\.+/g, '_'))
    .slice(-MAX_FILE_NAME_LENGTH)
    .join('');
