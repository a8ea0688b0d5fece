import AppError from '../domain/AppError';

const SCHEMA_VERSION_KEY = 'schemaVersion';

/**
 * Brings a database to the current format. `migrations[n]` upgrades version n + 1 to
 * n + 2. It runs again if the app is killed during it, so it must be idempotent.
 */
export const migrateDatabase = async (database, migrations) => {
  const currentVersion = migrations.length + 1;
  const storedVersion = await database.readValue(SCHEMA_VERSION_KEY);
  if (storedVersion === null) {
    await database.writeValues({ [SCHEMA_VERSION_KEY]: currentVersion });
    return;
  }
  if (storedVersion > currentVersion) {
    throw new AppError(
      'storage_too_new',
      `stored schemaVersion=${storedVersion} exceeds supported version=${currentVersion}`,
    );
  }

  for (let version = storedVersion; version < currentVersion; version += 1) {
    await migrations[version - 1](database);
    await database.writeValues({ [SCHEMA_VERSION_KEY]: version + 1 });
  }
};
