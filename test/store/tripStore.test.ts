import { launchHeadlessApp, relaunchHeadlessApp } from '../../dev/standIns/headlessApp';
import { buildTrip } from '../support/records';

test('trips load newest first', async () => {
  const app = await launchHeadlessApp();
  await app.runtime.trips.addTrip(buildTrip({ name: 'Older', startedAt: '2026-12-01T00:00:00.000Z' }));
  await app.runtime.trips.addTrip(buildTrip({ name: 'Newer', startedAt: '2027-01-01T00:00:00.000Z' }));
  const { runtime } = await relaunchHeadlessApp(app);
  expect(runtime.trips.state.getState().trips.map(({ name }) => name)).toEqual(['Newer', 'Older']);
});
