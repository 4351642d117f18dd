import * as z from 'zod';

import { createMemoryKeyValueStore } from '../../dev/standIns/memoryKeyValueStore';
import { createCollection } from '../../src/storage/collection';
import { createDatabase } from '../../src/storage/database';

async function openCollection(entries: Record<string, string> = {}) {
  const valuesByKey = new Map(Object.entries(entries));
  const keyValueStore = createMemoryKeyValueStore(valuesByKey);
  const database = createDatabase(keyValueStore);
  await database.open();
  return { valuesByKey, keyValueStore, database, collection: createCollection(database, 'counts', z.int()) };
}

test('a record is stored with its format version', async () => {
  const { collection, valuesByKey } = await openCollection();
  await collection.write('a', 7);
  expect(valuesByKey.get('counts/a')).toBe('{"version":1,"data":7}');
});

test.each([
  ['truncated JSON', '{"version":1,"da'],
  ['a later format version', '{"version":2,"data":7}'],
  ['a value of the wrong type', '{"version":1,"data":"7"}'],
])('%s costs only its own record', async (_description, text) => {
  const { collection } = await openCollection({ 'counts/a': text, 'counts/b': '{"version":1,"data":2}' });
  expect(await collection.readMany()).toEqual({ values: [2], unreadableIds: ['a'] });
});

test('a failed read rejects instead of reporting no records', async () => {
  const { collection, keyValueStore } = await openCollection({ 'counts/a': '{"version":1,"data":1}' });
  jest.spyOn(keyValueStore, 'getValues').mockRejectedValue(new Error('read failed'));
  await expect(collection.readMany()).rejects.toThrow('read failed');
});

test('an invalid value is not stored', async () => {
  const { collection, valuesByKey } = await openCollection();
  await expect(collection.write('a', 1.5)).rejects.toThrow(z.ZodError);
  expect(valuesByKey.size).toBe(0);
});

test('listIds leaves out the records of nested collections', async () => {
  const { collection } = await openCollection({ 'counts/a': '', 'counts/a/parts/b': '' });
  expect(collection.listIds()).toEqual(['a']);
});

test.each([
  ['counts/a/', ['counts/a/parts/x', 'counts/a/y']],
  ['counts/b', ['counts/b']],
  ['', ['counts/a', 'counts/a/parts/x', 'counts/a/y', 'counts/b', 'other']],
])('listKeys selects by the prefix "%s"', async (prefix, expectedKeys) => {
  const { database } = await openCollection({
    'counts/a': '',
    'counts/a/parts/x': '',
    'counts/a/y': '',
    'counts/b': '',
    other: '',
  });
  expect(database.listKeys(prefix).sort()).toEqual(expectedKeys);
});

test.each([
  ['a', true],
  ['removed', false],
  ['unknown', false],
])('hasId of %s is %s', async (id, expected) => {
  const { collection } = await openCollection({ 'counts/a': '', 'counts/removed': '' });
  await collection.remove('removed');
  expect(collection.hasId(id)).toBe(expected);
});
