import { Mutex } from 'async-mutex';
import { hasTransientFailure } from '../domain/queue';
import { selectCacheEntry } from '../store/cachesSlice';
import { selectIsOnline } from '../store/connectivitySlice';
import { refreshFinished } from '../store/refreshSlice';
import { CACHED_RESOURCES, SESSION_RESOURCE } from './cachedResources';
import { storeCacheEntry, updateCache } from './caches';
import { captureErrorCode } from './expectedErrors';
import { markLicenceActive } from './licence';
import { pruneMediaCache, selectListedMediaIds } from './media/mediaCache';
import { processQueue } from './queueWorker';
import { requeueRecords } from './records';

const refreshResource = async (scope, resource) => {
  const getEntry = () => selectCacheEntry(scope.getState(), resource.name);
  const previousEntry = getEntry();
  const entry = await resource.fetchEntry(scope.api, {
    etag: previousEntry?.etag,
    userId: scope.userId,
  });

  await resource.cacheDependencies?.(scope, (entry ?? previousEntry).data);

  const isStored = await scope.runExclusive(async () => {
    // A cache that an acknowledgement changed during the request is newer than the response.
    if (!entry || getEntry() !== previousEntry) {
      return false;
    }
    await storeCacheEntry(scope, resource.name, entry);
    return true;
  });
  if (isStored) {
    await resource.onChanged?.(scope, entry.data);
  }
};

const refreshResources = async scope => {
  await refreshResource(scope, SESSION_RESOURCE);
  await markLicenceActive(scope);

  const previousMediaIds = selectListedMediaIds(scope.getState());
  const results = await Promise.allSettled(
    CACHED_RESOURCES.map(resource => refreshResource(scope, resource)),
  );
  await captureErrorCode(pruneMediaCache(scope, previousMediaIds));

  const failure = results.find(result => result.status === 'rejected');
  if (failure) {
    throw failure.reason;
  }

  await requeueRecords(scope, hasTransientFailure);
  await updateCache(scope, 'lastRefreshedAt', () => new Date().toISOString());
};

/** One refresh runs at a time. Calls made during it share the single refresh that follows. */
const createRefresher = scope => {
  const mutex = new Mutex();
  let nextRefresh = null;

  return () => {
    nextRefresh ??= mutex.runExclusive(async () => {
      nextRefresh = null;
      const errorCode = await captureErrorCode(refreshResources(scope));
      scope.dispatch(refreshFinished({ errorCode }));
      // A refresh can requeue failed records or end a licence pause.
      processQueue(scope);
      return errorCode;
    });
    return nextRefresh;
  };
};

/** Resolves to an error code, or to null on success. */
export const refreshCaches = async scope =>
  selectIsOnline(scope.getState())
    ? scope.getInstance(createRefresher)()
    : 'offline';
