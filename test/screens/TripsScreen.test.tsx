import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { range } from 'd3-array';

import { relaunchHeadlessApp, type HeadlessApp } from '../../dev/standIns/headlessApp';
import type { Trip } from '../../src/lib/model/trip';
import { launchNativeApp, pressButton, renderApp } from '../support/renderApp';
import { buildRoute, storeTrip } from '../support/routes';

async function launchWithTrips(...overridesList: Partial<Trip>[]) {
  const app = await launchNativeApp();
  const points = buildRoute(5);
  for (const overrides of overridesList) {
    const { id } = await storeTrip(app, overrides, points);
    await app.runtime.overviews.writeOverview(id, points);
  }
  return app;
}

async function openTrips(app: HeadlessApp) {
  await renderApp(app, 'Tabs', { screen: 'Trips' });
  return app;
}

function listRowNames() {
  return screen.queryAllByTestId('trips.row').map((row) => row.props.accessibilityLabel.split(',')[0]);
}

function requestRowDeletion() {
  fireEvent(screen.getByTestId('trips.row'), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
}

test('a fresh install shows the empty message', async () => {
  await openTrips(await launchWithTrips());
  expect(screen.getByText('No trips yet. Start one from the Dashboard.')).toBeOnTheScreen();
});

test('trips are listed newest first', async () => {
  await openTrips(
    await launchWithTrips({ name: 'Older', startedAt: '2026-12-28T00:00:00.000Z' }, { name: 'Newer' }),
  );
  expect(listRowNames()).toEqual(['Newer', 'Older']);
});

test('a row speaks its name, origin, date and figures', async () => {
  await openTrips(await launchWithTrips({ origin: 'received' }));
  const name = /^Rose Bay, Received, Sat,? 9 Jan, 2:05\spm, 18.4 NM, 1:12 h, 41.2 kn max$/;
  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

test('a trip that is being recorded is not listed', async () => {
  await openTrips(await launchWithTrips({ name: 'Saved' }, { name: 'Under way', status: 'recording' }));
  expect(listRowNames()).toEqual(['Saved']);
});

test('search narrows the list', async () => {
  await openTrips(await launchWithTrips({ name: 'Île de Ré' }, { name: 'Rose Bay' }));
  fireEvent.changeText(screen.getByLabelText('Search by name'), 'ILE');
  await waitFor(() => expect(listRowNames()).toEqual(['Île de Ré']));
});

test('a search without a match can be cleared', async () => {
  await openTrips(await launchWithTrips({}));
  fireEvent.changeText(screen.getByLabelText('Search by name'), 'marlin');
  await pressButton('Clear Search');
  await waitFor(() => expect(listRowNames()).toEqual(['Rose Bay']));
});

test('a row opens its trip', async () => {
  await openTrips(await launchWithTrips({}));
  await userEvent.press(screen.getByTestId('trips.row'));
  expect(await screen.findByTestId('trip.distance')).toHaveTextContent('18.4');
});

test('a confirmed deletion removes the row', async () => {
  await openTrips(await launchWithTrips({}));
  requestRowDeletion();
  await pressButton('Delete Trip');
  expect(await screen.findByText('No trips yet. Start one from the Dashboard.')).toBeOnTheScreen();
});

test('a deletion is reported after its row has unmounted', async () => {
  await openTrips(await launchWithTrips({}));
  requestRowDeletion();
  await pressButton('Delete Trip');
  await screen.findByText('No trips yet. Start one from the Dashboard.');
  expect(await screen.findByText('Trip deleted.')).toBeOnTheScreen();
});

test('a cancelled deletion keeps the row', async () => {
  await openTrips(await launchWithTrips({}));
  requestRowDeletion();
  await pressButton('Cancel');
  expect(listRowNames()).toEqual(['Rose Bay']);
});

test('an unreadable trip is reported', async () => {
  const app = await launchWithTrips({});
  app.services.disk.valuesByKey.set('trips/damaged', '{');
  await openTrips(await relaunchHeadlessApp(app));
  expect(screen.getByText('1 trip could not be read')).toBeOnTheScreen();
});

test('a long list reads the thumbnails of its first rows and no track', async () => {
  const app = await launchWithTrips(...range(100).map(() => ({})));
  const getValues = jest.spyOn(app.services.keyValueStore, 'getValues');
  await openTrips(app);
  const recordNames = getValues.mock.calls.flatMap(([keys]) =>
    keys.map((key) => key.split('/').slice(2).join('/')),
  );
  expect(recordNames).toEqual(Array(9).fill('overview/thumbnail'));
});
