import { createMemoryKeyValueStore } from '../../dev/standIns/memoryKeyValueStore';
import { splitSegments } from '../../src/lib/overview/routePoint';
import { decodePoints, encodePoints } from '../../src/lib/track/chunkCodec';
import { createDatabase } from '../../src/storage/database';
import { readTrackInBatches, readTrackPoints, writeTrackPoints } from '../../src/storage/trackRepository';
import { buildPoints } from '../support/fixes';

const TRIP_ID = 'trip';

async function storeTrack(pointCount: number) {
  const valuesByKey = new Map<string, string>();
  const database = createDatabase(createMemoryKeyValueStore(valuesByKey));
  const points = decodePoints(encodePoints(buildPoints({ count: pointCount })))!;
  await writeTrackPoints(database, TRIP_ID, points);
  return { valuesByKey, database, points };
}

test('points come back in order across more than ten chunks', async () => {
  const { database, points } = await storeTrack(1500);
  expect(await readTrackPoints(database, TRIP_ID)).toEqual({ points, unreadableChunkCount: 0 });
});

test('a second write appends to the track', async () => {
  const { database, points } = await storeTrack(130);
  await writeTrackPoints(database, TRIP_ID, points.slice(0, 5));
  expect((await readTrackPoints(database, TRIP_ID)).points).toEqual([...points, ...points.slice(0, 5)]);
});

test('a long track is read in batches of 32 chunks', async () => {
  const { database } = await storeTrack(8000);
  const batchLengths: number[] = [];
  await readTrackInBatches(database, TRIP_ID, ({ points }) => void batchLengths.push(points.length));
  expect(batchLengths).toEqual([3840, 3840, 320]);
});

test('each unreadable chunk starts a new segment, also in later batches', async () => {
  const { valuesByKey, database } = await storeTrack(8000);
  valuesByKey.set(`trips/${TRIP_ID}/track/1`, 'damaged');
  valuesByKey.set(`trips/${TRIP_ID}/track/31`, 'damaged');
  const { points } = await readTrackPoints(database, TRIP_ID);
  expect(splitSegments(points).map(({ length }) => length)).toEqual([120, 3480, 4160]);
});

test.each([
  ['is cut off', (text: string) => text.slice(0, 100)],
  ['has a later format version', (text: string) => text.replace('"version":1', '"version":2')],
  ['has a damaged column', (text: string) => text.replace('"lat":"', '"lat":"!')],
])('a chunk that %s costs only its own points', async (_description, damageText) => {
  const { valuesByKey, database, points } = await storeTrack(360);
  const key = `trips/${TRIP_ID}/track/1`;
  valuesByKey.set(key, damageText(valuesByKey.get(key)!));
  expect(await readTrackPoints(database, TRIP_ID)).toEqual({
    points: [...points.slice(0, 120), ...points.slice(240).map((point) => ({ ...point, segmentIndex: 1 }))],
    unreadableChunkCount: 1,
  });
});
