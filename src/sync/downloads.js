import { Semaphore } from 'async-mutex';
import AppError from '../domain/AppError';
import { getDownloadDirectory } from '../domain/filePaths';
import { selectIsOnline } from '../store/connectivitySlice';
import { createUserThunk } from './userScope';

const MAX_CONCURRENT_DOWNLOADS = 4;
const ERROR_CODES_BY_STATUS = {
  401: 'unauthorized',
  403: 'missing_right',
  404: 'not_found',
};

const createDownloader = () => ({
  semaphore: new Semaphore(MAX_CONCURRENT_DOWNLOADS),
  promisesByPath: new Map(),
});

/** Drops the origin of an absolute `url`, so the token goes only to the app's own server. */
const getApiPath = url => url.replace(/^(https?:\/\/[^/]*)?\/?/, '/');

const requestFile = async (scope, { url, path }) => {
  if (!selectIsOnline(scope.getState())) {
    throw new AppError('offline', `cannot download url=${url} while offline`);
  }

  const { status, contentType } = await scope.device.files
    .downloadFile({
      url: scope.apiBaseUrl + getApiPath(url),
      headers: { Authorization: `Bearer ${scope.token}` },
      path,
    })
    .catch(cause => {
      throw new AppError('network_error', cause.message, { cause });
    });

  // The API never serves HTML, but a Wi-Fi sign-in page does.
  if (status !== 200 || contentType?.startsWith('text/html')) {
    throw new AppError(
      ERROR_CODES_BY_STATUS[status] ?? 'unexpected_response',
      `url=${url} returned status=${status}, contentType=${contentType}`,
    );
  }
};

const findOrDownloadFile = async (scope, { url, path }) => {
  const { files } = scope.storage;
  const cachedUri = await files.getUri(path);
  if (cachedUri) {
    return cachedUri;
  }

  const partialPath = `${path}.partial`;
  try {
    await scope
      .getInstance(createDownloader)
      .semaphore.runExclusive(() =>
        requestFile(scope, { url, path: partialPath }),
      );
    // runExclusive rejects after sign-out, so a late download leaves no file.
    await scope.runExclusive(() => files.renameFile(partialPath, path));
  } finally {
    await files.removePath(partialPath);
  }
  return files.getUri(path);
};

/** Resolves to the URI of `path`, downloading `url` first if needed. Concurrent calls share a request. */
export const downloadToPath = (scope, { url, path }) => {
  const { promisesByPath } = scope.getInstance(createDownloader);
  if (!promisesByPath.has(path)) {
    promisesByPath.set(
      path,
      findOrDownloadFile(scope, { url, path }).finally(() =>
        promisesByPath.delete(path),
      ),
    );
  }
  return promisesByPath.get(path);
};

/**
 * Resolves to the local URI of the API's file at `url`, or rejects with an AppError.
 * The user's cache is keyed by `url`, so content that changes needs a version in its URL.
 */
export const downloadFile = createUserThunk(
  (scope, { url, extension = 'bin' }) => {
    const name = getApiPath(url).replace(/[^\w-]/g, '_');
    return downloadToPath(scope, {
      url,
      path: `${getDownloadDirectory(scope.userId)}/${name}.${extension}`,
    });
  },
);
