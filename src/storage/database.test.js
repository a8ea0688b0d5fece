import { createFakeStorage } from '../../dev/testing/fakes/storage';
import { openDatabase } from './database';
import { migrateDatabase } from './migrations';

const LARGE_VALUE = 'a😀€'.repeat(400000);

let storage;
let database;

beforeEach(() => {
  storage = createFakeStorage();
  database = openDatabase(storage, 'test');
});

test('reads back a value of several megabytes', async () => {
  await database.writeValues({ 'record/1': LARGE_VALUE });

  const { values } = await database.readValues('record/');

  expect(values[1] === LARGE_VALUE).toBe(true);
});

test('keeps every stored string under 2 MB', async () => {
  await database.writeValues({ 'record/1': LARGE_VALUE });

  const byteCounts = [...storage.getEntries('test').values()].map(text =>
    Buffer.byteLength(text),
  );

  expect(Math.max(...byteCounts)).toBeLessThan(2000000);
});

test('leaves no parts behind when a large value is replaced', async () => {
  await database.writeValues({ 'record/1': LARGE_VALUE });

  await database.writeValues({ 'record/1': 'small' });

  expect([...storage.getEntries('test').keys()]).toEqual(['record/1']);
});

test('lists the keys as they are after writes and removals', async () => {
  await database.writeValues({ 'record/1': 'first' });
  await database.listKeys('record/');

  await database.writeValues({ 'record/2': 'second' });
  await database.removeValues(['record/1']);

  expect(await database.listKeys('record/')).toEqual(['record/2']);
});

test('runs only the migrations after the stored version', async () => {
  const migrations = [jest.fn(), jest.fn()];
  await database.writeValues({ schemaVersion: 2 });

  await migrateDatabase(database, migrations);

  expect(migrations.map(migration => migration.mock.calls.length)).toEqual([
    0, 1,
  ]);
});

test('refuses data from a newer release', async () => {
  await database.writeValues({ schemaVersion: 2 });

  await expect(migrateDatabase(database, [])).rejects.toMatchObject({
    code: 'storage_too_new',
  });
});
