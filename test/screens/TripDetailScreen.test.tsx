import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { range } from 'd3-array';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { toIsoDateTime } from '../../src/lib/model/fields';
import type { Trip } from '../../src/lib/model/trip';
import { getWaypointCollection } from '../../src/storage/tripRecords';
import { PLOT_MARGIN } from '../../src/ui/charts/chartGeometry';
import { buildTrip, buildWaypoint } from '../support/records';
import { launchNativeApp, pressButton, renderApp } from '../support/renderApp';
import { ROUTE_START_MS, storeTrip } from '../support/routes';
import { getMapProps, getOverlayFeatures } from '../support/views/FakeMapSurface';

/** The first waypoint is at the start of the track, at the top of the chart. */
async function launchWithTrip(overrides: Partial<Trip> = {}, waypointCount = 2) {
  const app = await launchNativeApp();
  const trip = await storeTrip(app, overrides);
  const waypoints = range(waypointCount).map((order) =>
    buildWaypoint(trip.id, {
      order,
      title: `Stop ${order + 1}`,
      speedMps: 10,
      t: toIsoDateTime(ROUTE_START_MS + order * 60_000),
    }),
  );
  await getWaypointCollection(app.runtime.database, trip.id).writeMany(
    waypoints.map((entry) => [entry.id, entry]),
  );
  return { app, trip, showTrip: () => renderApp(app, 'TripDetail', { tripId: trip.id }) };
}

async function openTrip(overrides?: Partial<Trip>, waypointCount?: number) {
  const context = await launchWithTrip(overrides, waypointCount);
  await context.showTrip();
  await screen.findByTestId('map.surface');
  return context;
}

function fireChartGesture(name: 'scrub' | 'tap', x: number) {
  const event = { state: State.ACTIVE, x, y: PLOT_MARGIN.top };
  act(() => fireGestureHandler(getByGestureTestId(`trip.speedChart.${name}`), [event]));
}

function expectSelectedWaypoint(number: number, time: RegExp) {
  const labels = screen
    .getAllByRole('button', { selected: true })
    .map(({ props }) => props.accessibilityLabel);
  expect(labels).toEqual([`Pin ${number}: Stop ${number}`, expect.stringContaining(`Stop ${number}`)]);
  expect(screen.getByTestId('trip.speedChart')).toHaveAccessibilityValue({ text: time });
}

async function confirmDeletion() {
  await pressButton('Delete');
  await pressButton('Delete Trip');
}

afterEach(() => jest.restoreAllMocks());

test('the six statistics are shown', async () => {
  await openTrip();
  const names = ['distance', 'duration', 'maxSpeed', 'avgSpeed', 'movingTime', 'maxAccel'];
  const values = names.map((name) => screen.getByTestId(`trip.${name}`).props.children);
  expect(values).toEqual(['18.4', '1:12', '41.2', '15.3', '51', '0.38']);
});

test('scrubbing the chart moves the cursor on the map', async () => {
  await openTrip();
  fireChartGesture('scrub', 10_000);
  expect(getOverlayFeatures('cursor')).toMatchObject([{ geometry: { coordinates: [151.26, -33.82309] } }]);
});

test('a pin selects its row and its chart mark', async () => {
  await openTrip();
  await pressButton('Pin 2: Stop 2');
  expectSelectedWaypoint(2, /2:06/);
});

test('a row selects its pin and its chart mark', async () => {
  await openTrip();
  await pressButton(/Stop 2, /);
  expectSelectedWaypoint(2, /2:06/);
});

test('a chart mark selects its pin and its row', async () => {
  await openTrip();
  fireChartGesture('tap', PLOT_MARGIN.left);
  expectSelectedWaypoint(1, /2:05/);
});

test('scrubbing clears the selected waypoint', async () => {
  await openTrip();
  await pressButton('Pin 2: Stop 2');
  fireChartGesture('scrub', 300);
  expect(screen.queryAllByRole('button', { selected: true })).toEqual([]);
});

test('a moved map can be fitted to the route again', async () => {
  await openTrip();
  const fittedCamera = getMapProps().camera;
  act(() => getMapProps().onGestureStart());
  await pressButton('Show whole route');
  expect(getMapProps().camera).not.toBe(fittedCamera);
  expect(getMapProps().camera).toEqual(fittedCamera);
});

test('a timeline of 100 waypoints renders only its first rows', async () => {
  await openTrip({}, 100);
  expect(screen.getAllByTestId('timeline.item')).toHaveLength(4);
});

test.each([
  ['own', ['Rename', 'Edit Waypoints', 'Share', 'Export', 'Delete']],
  ['received', ['Rename', 'Export', 'Delete']],
] as const)('a trip of origin %s offers %j', async (origin, expectedActions) => {
  await openTrip({ origin });
  const actions = ['Rename', 'Edit Waypoints', 'Share', 'Export', 'Delete'];
  expect(actions.filter((name) => screen.queryByRole('button', { name }))).toEqual(expectedActions);
});

test('a received trip is tagged', async () => {
  await openTrip({ origin: 'received' });
  expect(screen.getByText('Received')).toBeOnTheScreen();
});

test('renaming changes the heading', async () => {
  await openTrip();
  await pressButton('Rename');
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Glassy morning');
  await pressButton('Save');
  expect(await screen.findByRole('heading', { name: 'Glassy morning' })).toBeOnTheScreen();
});

test('deleting removes every record and leaves the screen', async () => {
  const { app, trip } = await openTrip();
  await confirmDeletion();
  await screen.findByText('Trip deleted.');
  expect([...app.services.disk.valuesByKey.keys()].filter((key) => key.includes(trip.id))).toEqual([]);
  expect(screen.getByRole('tab', { name: 'Trips' })).toBeOnTheScreen();
});

test('deleting says so when the share code could not be revoked', async () => {
  const { app } = await openTrip();
  jest.spyOn(app.runtime.sharing, 'revokeTripShare').mockResolvedValue(false);
  await confirmDeletion();
  expect(await screen.findByText(/its share code could not be stopped/)).toBeOnTheScreen();
});

test('a failed deletion is reported and keeps the trip', async () => {
  const { app } = await openTrip();
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  app.services.faults.setPlan(() => 'reject');
  await confirmDeletion();
  await screen.findByText(/The trip could not be deleted/);
  expect(screen.getByRole('heading', { name: 'Rose Bay' })).toBeOnTheScreen();
});

test('an unreadable chunk is reported', async () => {
  const { app, trip, showTrip } = await launchWithTrip();
  app.services.disk.valuesByKey.set(`trips/${trip.id}/track/1`, 'damaged');
  await showTrip();
  expect(await screen.findByText('Part of the route could not be read')).toBeOnTheScreen();
});

test('a route that failed to load can be retried', async () => {
  const { app, showTrip } = await launchWithTrip();
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  jest.spyOn(app.runtime.overviews, 'loadOverview').mockRejectedValueOnce(new Error('read failed'));
  await showTrip();
  await userEvent.press(await screen.findByRole('button', { name: 'Retry' }));
  expect(await screen.findByTestId('trip.speedChart')).toBeOnTheScreen();
});

test('a trip that does not exist is explained', async () => {
  await renderApp(await launchNativeApp(), 'TripDetail', { tripId: buildTrip().id });
  expect(screen.getByText('This trip is no longer here')).toBeOnTheScreen();
});
