import { cacheUpdated, selectCachedData } from '../store/cachesSlice';

/** Called inside scope.runExclusive. */
export const storeCacheEntry = async (scope, name, entry) => {
  await scope.storage.caches.writeMany({ [name]: entry });
  scope.dispatch(cacheUpdated({ name, entry }));
};

/**
 * Changes a cache locally. The ETag is dropped, so the next refresh downloads the
 * server's copy, and a refresh that is in flight discards its older response.
 */
export const updateCache = (scope, name, updateData) =>
  scope.runExclusive(() =>
    storeCacheEntry(scope, name, {
      etag: null,
      data: updateData(selectCachedData(scope.getState(), name)),
    }),
  );
