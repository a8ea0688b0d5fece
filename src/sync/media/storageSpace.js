import AppError from '../../domain/AppError';
import {
  getDownloadDirectory,
  getMediaCacheDirectory,
  getMediaDirectory,
} from '../../domain/filePaths';
import { MAX_MEDIA_BYTES, MEBIBYTE, sumBytes } from '../../domain/media';
import { createUserThunk } from '../userScope';

// Stays free after a capture, so that drafts can still be saved.
const RESERVED_BYTES = 20 * MEBIBYTE;
const MAX_CACHE_BYTES = 300 * MEBIBYTE;

export const isStorageLow = freeBytes =>
  freeBytes < MAX_MEDIA_BYTES.video + RESERVED_BYTES;

/** Oldest first. */
const listCachedFiles = async ({ storage, userId }) =>
  [
    ...(await storage.files.listFiles(getMediaCacheDirectory(userId))),
    ...(await storage.files.listFiles(getDownloadDirectory(userId))),
  ].sort((first, second) => first.modifiedAt - second.modifiedAt);

/** Removes the oldest cached files until `targetBytes` are freed. Unsent media is never cached. */
const evictCachedFiles = async (scope, targetBytes) => {
  let freedBytes = 0;
  for (const file of await listCachedFiles(scope)) {
    if (freedBytes >= targetBytes) {
      return;
    }
    await scope.storage.files.removePath(file.path);
    freedBytes += file.bytes;
  }
};

export const enforceCacheLimit = async scope => {
  const excessBytes = sumBytes(await listCachedFiles(scope)) - MAX_CACHE_BYTES;
  if (excessBytes > 0) {
    await evictCachedFiles(scope, excessBytes);
  }
};

/**
 * Call it before a capture of `kind`. It evicts synced media if space is short,
 * and rejects with `storage_low` if that is not enough.
 */
export const ensureFreeSpace = createUserThunk(async (scope, kind) => {
  const { files } = scope.storage;
  const requiredBytes = MAX_MEDIA_BYTES[kind] + RESERVED_BYTES;
  const missingBytes = requiredBytes - (await files.getFreeBytes());
  if (missingBytes <= 0) {
    return;
  }

  await evictCachedFiles(scope, missingBytes);
  const freeBytes = await files.getFreeBytes();
  if (freeBytes < requiredBytes) {
    throw new AppError(
      'storage_low',
      `freeBytes=${freeBytes} is below requiredBytes=${requiredBytes}`,
    );
  }
});

export const measureStorage = createUserThunk(async scope => {
  const { files } = scope.storage;
  return {
    unsentBytes: sumBytes(
      await files.listFiles(getMediaDirectory(scope.userId)),
    ),
    cachedBytes: sumBytes(await listCachedFiles(scope)),
    freeBytes: await files.getFreeBytes(),
  };
});

export const clearCachedFiles = createUserThunk(scope =>
  evictCachedFiles(scope, Infinity),
);
