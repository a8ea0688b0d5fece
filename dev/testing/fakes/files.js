import { Buffer } from 'node:buffer';
import { createHash, randomUUID } from 'node:crypto';

const copyToArrayBuffer = content => new Uint8Array(content).buffer;

/** In-memory files. Downloads are requests to the fake `api`. */
export const createFakeFiles = api => {
  const filesByPath = new Map();

  const getContent = path => {
    if (!filesByPath.has(path)) {
      throw new Error(`no file at path=${path}`);
    }
    return filesByPath.get(path).content;
  };

  const buildUri = path => `file://${fake.containerDirectory}/${path}`;
  const parseUri = uri => uri.replace(buildUri(''), '');

  const writeFile = (path, content) => {
    filesByPath.set(path, { content, modifiedAt: Date.now() });
  };

  const fake = {
    /** `{ content, modifiedAt }` by path. */
    filesByPath,
    containerDirectory: '/container',
    capacityBytes: 8 * 1024 ** 3,

    /** Returns the URI of a new temporary file, as a camera or picker does. */
    createTemporaryFile: (content = randomUUID()) => {
      const path = `temporary/${randomUUID()}`;
      writeFile(path, Buffer.from(content));
      return buildUri(path);
    },

    copyFile: async (uri, path) => writeFile(path, getContent(parseUri(uri))),
    moveFile: (uri, path) => fake.renameFile(parseUri(uri), path),
    renameFile: async (sourcePath, path) => {
      writeFile(path, getContent(sourcePath));
      filesByPath.delete(sourcePath);
    },

    getUri: async path => (filesByPath.has(path) ? buildUri(path) : null),
    getSize: async path => filesByPath.get(path)?.content.length ?? null,
    hashFile: async path =>
      createHash('sha256').update(getContent(path)).digest('hex'),
    readRange: async (path, { offset, length }) =>
      copyToArrayBuffer(getContent(path).subarray(offset, offset + length)),
    readArrayBuffer: async uri => copyToArrayBuffer(getContent(parseUri(uri))),
    readBase64: async uri => getContent(parseUri(uri)).toString('base64'),

    listFiles: async directory =>
      [...filesByPath]
        .map(([path, { content, modifiedAt }]) => ({
          name: path.split('/').at(-1),
          path,
          bytes: content.length,
          modifiedAt,
        }))
        .filter(({ name, path }) => path === `${directory}/${name}`),

    removePath: async removedPath =>
      [...filesByPath.keys()]
        .filter(
          path => path === removedPath || path.startsWith(`${removedPath}/`),
        )
        .forEach(path => filesByPath.delete(path)),

    getFreeBytes: async () =>
      [...filesByPath.values()].reduce(
        (freeBytes, { content }) => freeBytes - content.length,
        fake.capacityBytes,
      ),

    downloadFile: async ({ url, headers = {}, path }) => {
      const { pathname, searchParams } = new URL(url);
      const response = await api.adapter({
        method: 'get',
        url: pathname,
        params: Object.fromEntries(searchParams),
        headers,
        validateStatus: () => true,
      });
      if (response.status === 200) {
        writeFile(path, Buffer.from(response.data));
      }
      return {
        status: response.status,
        contentType: response.headers['content-type'],
      };
    },
  };
  return fake;
};
