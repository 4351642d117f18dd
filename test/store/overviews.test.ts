import { launchHeadlessApp, type HeadlessApp } from '../../dev/standIns/headlessApp';
import { splitSegments } from '../../src/lib/overview/routePoint';
import { buildRoute, storeTrip } from '../support/routes';

const POINTS = buildRoute(360);

function spyOnReadKeys({ services }: HeadlessApp) {
  const getValues = jest.spyOn(services.keyValueStore, 'getValues');
  return () => getValues.mock.calls.flatMap(([keys]) => keys);
}

async function launchWithTrip() {
  const app = await launchHeadlessApp();
  const { id } = await storeTrip(app, {}, POINTS);
  return { app, tripId: id, overviews: app.runtime.overviews, valuesByKey: app.services.disk.valuesByKey };
}

test('a stored overview loads from one record', async () => {
  const { app, tripId, overviews } = await launchWithTrip();
  await overviews.writeOverview(tripId, POINTS);
  const listReadKeys = spyOnReadKeys(app);
  await overviews.loadOverview(tripId);
  expect(listReadKeys()).toEqual([`trips/${tripId}/overview/route`]);
});

test('a rebuilt overview equals one that was written on saving', async () => {
  const { tripId, overviews } = await launchWithTrip();
  const rebuiltOverview = await overviews.loadOverview(tripId);
  await overviews.writeOverview(tripId, POINTS);
  expect(rebuiltOverview).toEqual(await overviews.loadOverview(tripId));
});

test('a rebuild also stores the thumbnail', async () => {
  const { app, tripId, overviews } = await launchWithTrip();
  await overviews.loadOverview(tripId);
  const listReadKeys = spyOnReadKeys(app);
  await overviews.loadThumbnail(tripId);
  expect(listReadKeys()).toEqual([`trips/${tripId}/overview/thumbnail`]);
});

test('concurrent loads read the track once', async () => {
  const { app, tripId, overviews } = await launchWithTrip();
  const listReadKeys = spyOnReadKeys(app);
  await Promise.all([overviews.loadThumbnail(tripId), overviews.loadOverview(tripId)]);
  expect(listReadKeys().filter((key) => key.endsWith('/track/0'))).toHaveLength(1);
});

test('a rebuild succeeds when its result cannot be stored', async () => {
  const { app, tripId, overviews } = await launchWithTrip();
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  app.services.faults.setPlan(() => 'reject');
  const { route } = await overviews.loadOverview(tripId);
  expect(route.at(-1)?.timestampMs).toBe(POINTS[359]?.timestampMs);
});

test('an unreadable overview is rebuilt and not overwritten', async () => {
  const { tripId, overviews, valuesByKey } = await launchWithTrip();
  await overviews.writeOverview(tripId, POINTS);
  const expectedOverview = await overviews.loadOverview(tripId);
  valuesByKey.set(`trips/${tripId}/overview/route`, 'damaged');
  expect(await overviews.loadOverview(tripId)).toEqual(expectedOverview);
  expect(valuesByKey.get(`trips/${tripId}/overview/route`)).toBe('damaged');
});

test('an unreadable chunk is counted and the rest of the track is kept', async () => {
  const { tripId, overviews, valuesByKey } = await launchWithTrip();
  valuesByKey.set(`trips/${tripId}/track/0`, 'damaged');
  const { route, unreadableChunkCount } = await overviews.loadOverview(tripId);
  expect([unreadableChunkCount, route[0]?.timestampMs]).toEqual([1, POINTS[120]?.timestampMs]);
});

test('no line crosses an unreadable chunk', async () => {
  const { tripId, overviews, valuesByKey } = await launchWithTrip();
  valuesByKey.set(`trips/${tripId}/track/1`, 'damaged');
  const { route } = await overviews.loadOverview(tripId);
  const endTimesMs = splitSegments(route).flatMap((segment) => [
    segment[0]?.timestampMs,
    segment.at(-1)?.timestampMs,
  ]);
  expect(endTimesMs).toEqual([0, 119, 240, 359].map((index) => POINTS[index]?.timestampMs));
});

test('a rebuild stores nothing for a trip that is still being recorded', async () => {
  const { app, tripId, overviews } = await launchWithTrip();
  await app.runtime.trips.updateTrip(tripId, { status: 'recording' });
  await overviews.loadOverview(tripId);
  expect(app.runtime.database.listKeys(`trips/${tripId}/overview/`)).toEqual([]);
});

test('a rebuild that overlaps a deletion leaves no record', async () => {
  const { app, tripId, overviews, valuesByKey } = await launchWithTrip();
  await Promise.all([overviews.loadOverview(tripId), app.runtime.trips.removeTrip(tripId)]);
  expect([...valuesByKey.keys()].filter((key) => key.includes(tripId))).toEqual([]);
});

test('a failed read rejects', async () => {
  const { app, tripId, overviews } = await launchWithTrip();
  jest.spyOn(app.services.keyValueStore, 'getValues').mockRejectedValue(new Error('read failed'));
  await expect(overviews.loadOverview(tripId)).rejects.toThrow('read failed');
});
