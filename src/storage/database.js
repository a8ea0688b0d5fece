import { Mutex } from 'async-mutex';
import AppError from '../domain/AppError';
import { splitList } from '../domain/lists';

// Android cannot read a value over 2 MB. A UTF-16 code unit takes at most 3 bytes.
const MAX_PART_LENGTH = 500000;
const PART_SEPARATOR = '#';
const PART_COUNT_PREFIX = 'parts:';
// SQLite before 3.32 allows 999 parameters in a statement.
const MAX_KEYS_PER_CALL = 500;

const getPartKey = (key, index) => `${key}${PART_SEPARATOR}${index}`;
const isPartKey = key => key.includes(PART_SEPARATOR);

const encodeEntry = ([key, value]) => {
  const json = JSON.stringify(value);
  if (json.length <= MAX_PART_LENGTH) {
    return [[key, json]];
  }

  // Splitting by code point keeps surrogate pairs whole.
  const parts = splitList(Array.from(json), MAX_PART_LENGTH / 2);
  return [
    [key, PART_COUNT_PREFIX + parts.length],
    ...parts.map((part, index) => [getPartKey(key, index), part.join('')]),
  ];
};

/** JSON values on one AsyncStorage database. Calls run in order, which AsyncStorage does not ensure. */
export const openDatabase = (device, name) => {
  const storage = device.createStorage(name);
  const mutex = new Mutex();
  // Listing reads every key of the database, so the result is kept and updated on each write.
  let storedKeys = null;

  const runInOrder = async (errorCode, operation) => {
    try {
      return await mutex.runExclusive(operation);
    } catch (cause) {
      throw new AppError(errorCode, `database=${name}: ${cause.message}`, {
        cause,
      });
    }
  };

  const decodeValue = async (key, text) => {
    if (!text?.startsWith(PART_COUNT_PREFIX)) {
      return JSON.parse(text);
    }
    const partCount = Number(text.slice(PART_COUNT_PREFIX.length));
    const keys = Array.from({ length: partCount }, (_, index) =>
      getPartKey(key, index),
    );
    const parts = await Promise.all(
      keys.map(partKey => storage.getItem(partKey)),
    );
    return JSON.parse(parts.join(''));
  };

  const listAllKeys = async () => {
    storedKeys ??= new Set(await storage.getAllKeys());
    return [...storedKeys];
  };

  const listPartKeys = async ownerKeys =>
    (await listAllKeys()).filter(
      key => isPartKey(key) && ownerKeys.includes(key.split(PART_SEPARATOR)[0]),
    );

  const removeKeys = async keys => {
    for (const batch of splitList(keys, MAX_KEYS_PER_CALL)) {
      await storage.removeMany(batch);
      batch.forEach(key => storedKeys.delete(key));
    }
  };

  const writeEntries = async valuesByKey => {
    const previousPartKeys = await listPartKeys(Object.keys(valuesByKey));
    const texts = Object.fromEntries(
      Object.entries(valuesByKey).flatMap(encodeEntry),
    );

    await storage.setMany(texts);

    Object.keys(texts).forEach(key => storedKeys.add(key));
    await removeKeys(previousPartKeys.filter(key => !(key in texts)));
  };

  const listKeys = async prefix =>
    (await listAllKeys()).filter(
      key => key.startsWith(prefix) && !isPartKey(key),
    );

  const readEntries = async prefix => {
    const values = {};
    const unreadableKeys = [];

    for (const keys of splitList(await listKeys(prefix), MAX_KEYS_PER_CALL)) {
      // One unreadable row fails getMany as a whole; getItem then isolates it.
      const texts = await storage.getMany(keys).catch(() => ({}));
      for (const key of keys) {
        try {
          const text = texts[key] ?? (await storage.getItem(key));
          values[key.slice(prefix.length)] = await decodeValue(key, text);
        } catch {
          unreadableKeys.push(key);
        }
      }
    }
    return { values, unreadableKeys };
  };

  return {
    /** Resolves to null for an unknown key. */
    readValue: key =>
      runInOrder('storage_read_failed', async () =>
        decodeValue(key, await storage.getItem(key)),
      ),
    /** Resolves to `{ values, unreadableKeys }`. `values` is keyed without the prefix. */
    readValues: prefix =>
      runInOrder('storage_read_failed', () => readEntries(prefix)),
    listKeys: prefix =>
      runInOrder('storage_read_failed', () => listKeys(prefix)),
    /** Writes all of the values or none. */
    writeValues: valuesByKey =>
      runInOrder('storage_write_failed', () => writeEntries(valuesByKey)),
    removeValues: keys =>
      runInOrder('storage_write_failed', async () =>
        removeKeys([...keys, ...(await listPartKeys(keys))]),
      ),
  };
};
