import { getUserCacheDirectory, SHARING_DIRECTORY } from '../domain/filePaths';
import { captureErrorCode } from './expectedErrors';
import { removeOrphanedMedia } from './media/orphanedMedia';
import {
  listPublishedVersions,
  removeUnusedVersions,
} from './templateVersions';

/** Reads a user's storage into the payload of `userDataLoaded`. */
export const readUserData = async storage => {
  const [records, caches] = await Promise.all([
    storage.records.readAll(),
    storage.caches.readAll(),
  ]);

  // The version and media of an unreadable record are unknown, so all of both are kept for it.
  if (records.unreadableKeys.length === 0) {
    const { templates, submissions } = caches.values;
    await captureErrorCode(
      removeUnusedVersions(storage, [
        ...Object.values(records.values),
        ...listPublishedVersions(templates?.data.items ?? []),
        ...(submissions?.data.items ?? []),
      ]),
    );
    await captureErrorCode(removeOrphanedMedia(storage, records.values));
  }

  return {
    records: records.values,
    unreadableCount: records.unreadableKeys.length,
    caches: caches.values,
    media: (await storage.media.readAll()).values,
    templateVersions: (await storage.templateVersions.readAll()).values,
  };
};

/** Removes the caches. Local records, with their template versions and media, stay for the user's return. */
export const removeCachedUserData = async storage => {
  await storage.caches.removeMany(await storage.caches.listIds());
  await storage.files.removePath(getUserCacheDirectory(storage.userId));
  await storage.files.removePath(SHARING_DIRECTORY);

  const records = await storage.records.readAll();
  if (records.unreadableKeys.length === 0) {
    await removeUnusedVersions(storage, Object.values(records.values));
    await removeOrphanedMedia(storage, records.values);
  }
};
