import * as FileSystem from '@dr.pogodin/react-native-fs';
import { toByteArray } from 'base64-js';

const DOWNLOAD_TIMEOUT_MS = 30000;

const AREA_DIRECTORIES = {
  documents: FileSystem.DocumentDirectoryPath,
  cache: FileSystem.CachesDirectoryPath,
};

const resolvePath = path => {
  const [area, ...segments] = path.split('/');
  return [AREA_DIRECTORIES[area], ...segments].join('/');
};

/** Libraries return either an absolute path or a percent-encoded file URI. */
export const convertUriToPath = uri =>
  uri.startsWith('file:')
    ? decodeURIComponent(uri.replace(/^file:(\/\/)?/, ''))
    : uri;

/** Creates the parent directory and removes a previous file, which iOS does not overwrite. */
const prepareDestination = async path => {
  const destination = resolvePath(path);
  await FileSystem.mkdir(destination.slice(0, destination.lastIndexOf('/')), {
    NSURLIsExcludedFromBackupKey: true,
  });
  await removePath(path);
  return destination;
};

const hasPath = path => FileSystem.exists(resolvePath(path));

const removePath = async path => {
  if (await hasPath(path)) {
    await FileSystem.unlink(resolvePath(path));
  }
};

const readBase64 = uri => FileSystem.readFile(convertUriToPath(uri), 'base64');

const findContentType = headers =>
  Object.entries(headers).find(
    ([name]) => name.toLowerCase() === 'content-type',
  )?.[1];

const downloadToFile = ({ url, headers, toFile }) =>
  new Promise((resolve, reject) => {
    let contentType;
    FileSystem.downloadFile({
      fromUrl: url,
      toFile,
      headers,
      cacheable: false,
      connectionTimeout: DOWNLOAD_TIMEOUT_MS,
      readTimeout: DOWNLOAD_TIMEOUT_MS,
      begin: response => {
        contentType = findContentType(response.headers);
      },
      // When iOS could resume an interrupted download, the library's promise never settles.
      resumable: () =>
        reject(new Error(`download of url=${url} was interrupted`)),
    }).promise.then(
      ({ statusCode }) => resolve({ status: statusCode, contentType }),
      reject,
    );
  });

/**
 * A `path` starts with "documents/" or "cache/". It is relative, because iOS moves the app's
 * container on each update. The system may empty the cache area at any time.
 * A `uri` comes from a picker, the camera or getUri.
 */
export default {
  copyFile: async (uri, path) =>
    FileSystem.copyFile(convertUriToPath(uri), await prepareDestination(path)),

  moveFile: async (uri, path) =>
    FileSystem.moveFile(convertUriToPath(uri), await prepareDestination(path)),

  renameFile: async (sourcePath, path) =>
    FileSystem.moveFile(
      resolvePath(sourcePath),
      await prepareDestination(path),
    ),

  /** Resolves to a URI for <Image>, the video player or sharing, or to null without a file. */
  getUri: async path =>
    (await hasPath(path)) ? `file://${encodeURI(resolvePath(path))}` : null,

  /** Resolves to the size in bytes, or to null without a file. */
  getSize: async path =>
    (await hasPath(path))
      ? (await FileSystem.stat(resolvePath(path))).size
      : null,

  /** Resolves to the SHA-256 in lower-case hexadecimal. */
  hashFile: path => FileSystem.hash(resolvePath(path), 'sha256'),

  /** Resolves to an ArrayBuffer. */
  readRange: async (path, { offset, length }) =>
    toByteArray(
      await FileSystem.read(resolvePath(path), length, offset, 'base64'),
    ).buffer,

  /** Resolves to a whole picked file as an ArrayBuffer, for an upload in one request. */
  readArrayBuffer: async uri => toByteArray(await readBase64(uri)).buffer,

  readBase64,

  /** Resolves to `{ name, path, bytes, modifiedAt }` for each file directly in `directory`. */
  listFiles: async directory => {
    const entries = (await hasPath(directory))
      ? await FileSystem.readDir(resolvePath(directory))
      : [];
    return entries
      .filter(entry => entry.isFile())
      .map(({ name, size, mtime }) => ({
        name,
        path: `${directory}/${name}`,
        bytes: size,
        modifiedAt: mtime?.getTime() ?? 0,
      }));
  },

  /** Removes a file, or a directory with its contents. An unknown path is not an error. */
  removePath,

  getFreeBytes: async () => (await FileSystem.getFSInfo()).freeSpace,

  /** Resolves to `{ status, contentType }`. After a failure, `path` may hold a partial file. */
  downloadFile: async ({ url, headers, path }) =>
    downloadToFile({ url, headers, toFile: await prepareDestination(path) }),
};
