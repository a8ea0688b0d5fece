import { fromByteArray } from 'base64-js';
import { createStore, delMany, get, keys, set } from 'idb-keyval';
import { getSimulation } from './simulation';

// Each value is `{ blob, modifiedAt }`, by path.
const store = createStore('waypost-files', 'files');
const objectUrlsByPath = new Map();

// With force-cache, a bundled font is also readable while the browser itself is offline.
const fetchBlob = async uri =>
  (await fetch(uri, { cache: 'force-cache' })).blob();

const findBlob = async path => (await get(path, store))?.blob;

const writeBlob = async (path, blob) => {
  if (getSimulation().isDiskFull) {
    throw new Error('simulated full disk');
  }
  await set(path, { blob, modifiedAt: Date.now() }, store);
  objectUrlsByPath.delete(path);
};

const copyFile = async (uri, path) => writeBlob(path, await fetchBlob(uri));

const listDescendantPaths = async directory =>
  (await keys(store)).filter(path => path.startsWith(`${directory}/`));

const removePath = async path =>
  delMany([path, ...(await listDescendantPaths(path))], store);

const describeFile = async path => {
  const file = await get(path, store);
  return {
    name: path.split('/').at(-1),
    path,
    bytes: file?.blob.size ?? 0,
    modifiedAt: file?.modifiedAt ?? 0,
  };
};

/** Files in IndexedDB. A `uri` is a blob: or data: URL. */
export default {
  copyFile,
  moveFile: copyFile,
  removePath,

  renameFile: async (sourcePath, path) => {
    await writeBlob(path, (await get(sourcePath, store)).blob);
    await removePath(sourcePath);
  },

  getUri: async path => {
    const blob = await findBlob(path);
    if (!blob) {
      return null;
    }
    if (!objectUrlsByPath.has(path)) {
      objectUrlsByPath.set(path, URL.createObjectURL(blob));
    }
    return objectUrlsByPath.get(path);
  },

  getSize: async path => (await findBlob(path))?.size ?? null,

  hashFile: async path => {
    const content = await (await findBlob(path)).arrayBuffer();
    const digest = await crypto.subtle.digest('SHA-256', content);
    return Array.from(new Uint8Array(digest), byte =>
      byte.toString(16).padStart(2, '0'),
    ).join('');
  },

  readRange: async (path, { offset, length }) =>
    (await findBlob(path)).slice(offset, offset + length).arrayBuffer(),

  readArrayBuffer: async uri => (await fetchBlob(uri)).arrayBuffer(),

  readBase64: async uri =>
    fromByteArray(new Uint8Array(await (await fetchBlob(uri)).arrayBuffer())),

  listFiles: async directory =>
    Promise.all(
      (await listDescendantPaths(directory))
        .filter(path => path.lastIndexOf('/') === directory.length)
        .map(describeFile),
    ),

  getFreeBytes: async () => {
    const { quota, usage } = await navigator.storage.estimate();
    return getSimulation().isDiskFull ? 0 : quota - usage;
  },

  downloadFile: async ({ url, headers, path }) => {
    const { isOffline, isServerUnreachable } = getSimulation();
    if (isOffline || isServerUnreachable) {
      throw new Error('simulated network error');
    }

    const response = await fetch(url, { headers });
    if (response.ok) {
      await writeBlob(path, await response.blob());
    }
    return {
      status: response.status,
      contentType: response.headers.get('content-type'),
    };
  },
};
