import { captureErrorCode } from './expectedErrors';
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

  // The version that an unreadable record uses is unknown, so all versions are kept for it.
  if (records.unreadableKeys.length === 0) {
    const { templates, submissions } = caches.values;
    await captureErrorCode(
      removeUnusedVersions(storage, [
        ...Object.values(records.values),
        ...listPublishedVersions(templates?.data.items ?? []),
        ...(submissions?.data.items ?? []),
      ]),
    );
  }

  return {
    records: records.values,
    unreadableCount: records.unreadableKeys.length,
    caches: caches.values,
    media: (await storage.media.readAll()).values,
    templateVersions: (await storage.templateVersions.readAll()).values,
  };
};

/** Removes the caches. Local records and their template versions stay for the user's return. */
export const removeCachedUserData = async storage => {
  await storage.caches.removeMany(await storage.caches.listIds());

  const records = await storage.records.readAll();
  if (records.unreadableKeys.length === 0) {
    await removeUnusedVersions(storage, Object.values(records.values));
  }
};
