import { openDatabase } from './database';
import { openFiles } from './files';
import { migrateDatabase } from './migrations';

const USER_MIGRATIONS = [];
const DEVICE_MIGRATIONS = [];

/** The values of one kind, each under its own key. */
const createRepository = (database, kind) => {
  const prefix = `${kind}/`;
  return {
    readAll: () => database.readValues(prefix),
    listIds: async () =>
      (await database.listKeys(prefix)).map(key => key.slice(prefix.length)),
    writeMany: valuesById =>
      database.writeValues(
        Object.fromEntries(
          Object.entries(valuesById).map(([id, value]) => [prefix + id, value]),
        ),
      ),
    removeMany: ids => database.removeValues(ids.map(id => prefix + id)),
  };
};

/** Each user has a separate database, so users who share a phone never share data. */
export const openUserStorage = async (device, userId) => {
  const database = openDatabase(device, `waypost-user-${userId}`);
  await migrateDatabase(database, USER_MIGRATIONS);
  return {
    userId,
    caches: createRepository(database, 'cache'),
    files: openFiles(device),
    media: createRepository(database, 'media'),
    records: createRepository(database, 'record'),
    templateDrafts: createRepository(database, 'templateDraft'),
    templateVersions: createRepository(database, 'templateVersion'),
  };
};

/** Holds what the app needs before anyone signs in. */
export const openDeviceStorage = async device => {
  const database = openDatabase(device, 'waypost-device');
  await migrateDatabase(database, DEVICE_MIGRATIONS);
  return { preferences: createRepository(database, 'preference') };
};
