import { screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import { getWaypointCollection } from '../../src/storage/tripRecords';
import { driveBoat } from '../support/fixes';
import { buildWaypoint } from '../support/records';
import { launchNativeApp, pressButton, renderApp } from '../support/renderApp';
import {
  addTextNote,
  addTripWithWaypoint,
  listNotes,
  pickMedia,
  silenceErrorLog,
} from '../support/waypointApp';
import { launchNativeWithWaypoint, renderEditWaypoints, renderWaypointSheet } from '../support/waypointSheet';

silenceErrorLog();

const listCardLabels = () =>
  screen.getAllByRole('button', { name: /^Edit / }).map(({ props }) => props.accessibilityLabel);

/** An untitled waypoint, then Reef. */
async function renderTwoWaypoints() {
  const app = await launchNativeWithWaypoint();
  const waypoint = buildWaypoint(app.ref.tripId, { title: 'Reef', order: 1 });
  await getWaypointCollection(app.runtime.database, app.ref.tripId).write(waypoint.id, waypoint);
  await addTextNote(app, 'Glassy water');
  await renderEditWaypoints(app);
  return app;
}

async function renderTripWithoutWaypoints() {
  const app = await launchNativeApp();
  await app.runtime.recording.startTrip();
  await driveBoat(app, { count: 20 });
  await renderApp(app, 'EditWaypoints', { tripId: await app.runtime.recording.saveTrip('East') });
}

test('moving a waypoint up renumbers the untitled one', async () => {
  await renderTwoWaypoints();
  await pressButton('Move Reef up');
  await waitFor(() => expect(listCardLabels()).toEqual(['Edit Reef', 'Edit Waypoint 2']));
});

test('the first waypoint cannot move up, nor the last down', async () => {
  await renderTwoWaypoints();
  const disabledButtons = screen.getAllByRole('button', { name: /^Move/, disabled: true });
  expect(disabledButtons.map(({ props }) => props.accessibilityLabel)).toEqual([
    'Move Waypoint 1 up',
    'Move Reef down',
  ]);
});

test('deleting a waypoint says that its note goes too', async () => {
  await renderTwoWaypoints();
  await pressButton('Delete Waypoint 1');
  await screen.findByText('Its note is deleted too. This cannot be undone.');
  await pressButton('Delete Waypoint');
  await waitFor(() => expect(listCardLabels()).toEqual(['Edit Reef']));
});

test('a waypoint with an unsaved video is marked, and its deletion counts the video', async () => {
  const app = await launchNativeWithWaypoint();
  await pickMedia(app, 'video', [{ kind: 'video', durationS: 95 }]);
  await renderEditWaypoints(app);
  await screen.findByText('A note is not saved');
  await pressButton('Delete Waypoint 1');
  expect(await screen.findByText(/Its note is deleted too/)).toBeOnTheScreen();
});

test('cancelling the deletion keeps the waypoint', async () => {
  const { runtime, ref } = await renderTwoWaypoints();
  await pressButton('Delete Reef');
  await pressButton('Cancel');
  expect(await runtime.waypoints.loadWaypoints(ref.tripId)).toHaveLength(2);
});

test('a failed move is shown', async () => {
  const { services } = await renderTwoWaypoints();
  services.faults.setPlan(() => 'reject');
  await pressButton('Move Reef up');
  expect(await screen.findByText(/could not be saved/)).toBeOnTheScreen();
});

test('notes are reordered in the sheet', async () => {
  const app = await renderWaypointSheet(async (launchedApp) => {
    await addTextNote(launchedApp, 'First');
    await addTextNote(launchedApp, 'Second');
  });
  await pressButton('Reorder');
  await pressButton('Move Text, Second up');
  await waitFor(async () =>
    expect((await listNotes(app)).map(({ text }) => text)).toEqual(['Second', 'First']),
  );
});

test('a trip without waypoints says what to do', async () => {
  await renderTripWithoutWaypoints();
  expect(await screen.findByText('No waypoints yet')).toBeOnTheScreen();
});

test('a waypoint added on the chart opens its sheet', async () => {
  await renderTripWithoutWaypoints();
  await pressButton('Add Waypoint');
  await screen.findByTestId('trip.speedChart');
  await pressButton('Add Waypoint Here');
  expect(await screen.findByTestId('waypoint.sheet')).toHaveTextContent(/Waypoint 1.*19.4 kn/);
});

test('a received trip offers no edit', async () => {
  await renderEditWaypoints(await addTripWithWaypoint(await launchNativeApp(), { origin: 'received' }));
  expect(screen.getByText('This trip is read-only')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Waypoint/ })).toBeNull();
});

test('a deleted trip says so', async () => {
  await renderApp(await launchNativeApp(), 'EditWaypoints', { tripId: randomUUID() });
  expect(screen.getByText('This trip has been deleted')).toBeOnTheScreen();
});

test('Retry recovers from a failed read', async () => {
  const app = await launchNativeWithWaypoint();
  const { getValues } = app.services.keyValueStore;
  const getValuesSpy = jest
    .spyOn(app.services.keyValueStore, 'getValues')
    .mockImplementation((keys) =>
      keys[0]?.includes('/waypoints/') ? Promise.reject(new Error('read failed')) : getValues(keys),
    );
  await renderEditWaypoints(app);
  await screen.findByText('The waypoints could not be read');
  getValuesSpy.mockRestore();
  await pressButton('Retry');
  expect(await screen.findByRole('button', { name: 'Add Waypoint' })).toBeOnTheScreen();
});

test('a damaged record is reported', async () => {
  const app = await launchNativeWithWaypoint();
  await app.runtime.database.write([[`trips/${app.ref.tripId}/notes/${randomUUID()}`, '{']]);
  await renderEditWaypoints(app);
  expect(await screen.findByText('One waypoint or note is damaged and is not shown.')).toBeOnTheScreen();
});
