import { launchHeadlessApp, relaunchHeadlessApp } from '../../dev/standIns/headlessApp';
import { buildTrip } from '../support/records';

test('trips load newest first', async () => {
  const app = await launchHeadlessApp();
  await app.runtime.trips.addTrip(buildTrip({ name: 'Older', startedAt: '2026-12-01T00:00:00.000Z' }));
  await app.runtime.trips.addTrip(buildTrip({ name: 'Newer', startedAt: '2027-01-01T00:00:00.000Z' }));
  const { runtime } = await relaunchHeadlessApp(app);
  expect(runtime.trips.state.getState().trips.map(({ name }) => name)).toEqual(['Newer', 'Older']);
});

async function launchWithTrip() {
  const app = await launchHeadlessApp();
  const trip = buildTrip();
  await app.runtime.trips.addTrip(trip);
  return { app, trips: app.runtime.trips, trip };
}

test('a name of 80 emoji is accepted', async () => {
  const { trips, trip } = await launchWithTrip();
  await trips.renameTrip(trip.id, '🚣‍♀️'.repeat(80));
  expect(trips.findTrip(trip.id).name).toBe('🚣‍♀️'.repeat(80));
});

test.each([
  ['blank', '  '],
  ['81 characters long', 'a'.repeat(81)],
])('a name that is %s is refused', async (_description, name) => {
  const { trips, trip } = await launchWithTrip();
  await expect(trips.renameTrip(trip.id, name)).rejects.toThrow();
  expect(trips.findTrip(trip.id).name).toBe(trip.name);
});

test('an update queued behind a deletion does not restore the trip', async () => {
  const { app, trips, trip } = await launchWithTrip();
  await Promise.allSettled([trips.removeTrip(trip.id), trips.renameTrip(trip.id, 'Late')]);
  const { runtime } = await relaunchHeadlessApp(app);
  expect(runtime.trips.state.getState().trips).toEqual([]);
});

test('an unreadable trip is counted and the others load', async () => {
  const { app, trip } = await launchWithTrip();
  app.services.disk.valuesByKey.set('trips/damaged', '{');
  const { runtime } = await relaunchHeadlessApp(app);
  expect(runtime.trips.state.getState()).toEqual({ trips: [trip], unreadableCount: 1 });
});
