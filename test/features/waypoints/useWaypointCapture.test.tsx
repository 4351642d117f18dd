import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { driveBoat } from '../../support/fixes';
import { launchNativeApp, pressButton, renderApp } from '../../support/renderApp';
import { silenceErrorLog } from '../../support/waypointApp';

silenceErrorLog();

async function renderRecording(fixCount: number) {
  const app = await launchNativeApp();
  const tripId = await app.runtime.recording.startTrip();
  await driveBoat(app, { count: fixCount });
  await renderApp(app, 'TripRecording');
  return { ...app, tripId };
}

test('a double tap on Add Waypoint adds one waypoint and opens its sheet', async () => {
  const { runtime, tripId } = await renderRecording(5);
  const button = screen.getByRole('button', { name: 'Add Waypoint' });
  fireEvent.press(button);
  fireEvent.press(button);
  await screen.findByTestId('waypoint.sheet');
  expect(await runtime.waypoints.loadWaypoints(tripId)).toHaveLength(1);
});

test('Add Waypoint without a fix says so', async () => {
  await renderRecording(0);
  await pressButton('Add Waypoint');
  expect(await screen.findByText(/No GPS position yet/)).toBeOnTheScreen();
});

test('the Photo button confirms the photo without opening the sheet', async () => {
  const { services } = await renderRecording(5);
  services.mediaPicker.setNextResult([{ kind: 'photo' }]);
  await pressButton('Photo');
  await screen.findByText('Photo saved at a new waypoint.');
  expect(screen.queryByTestId('waypoint.sheet')).toBeNull();
});

test('the toast opens the waypoint after the recording screen has closed', async () => {
  const { services } = await renderRecording(5);
  services.mediaPicker.setNextResult([{ kind: 'photo' }]);
  await pressButton('Photo');
  await screen.findByText('Photo saved at a new waypoint.');
  await pressButton('Minimise');
  await pressButton('Open');
  expect(await screen.findByRole('button', { name: 'View Photo' })).toBeOnTheScreen();
});

test('the Photo button opens the sheet when the photo is not saved', async () => {
  const { services } = await renderRecording(5);
  services.mediaPicker.setNextResult([{ kind: 'photo' }]);
  services.faults.setPlan((_index, key) => (key.includes('/notes/') ? 'reject' : null));
  await pressButton('Photo');
  expect(await screen.findByText('Photo not saved')).toBeOnTheScreen();
});

test('the Photo button links to Settings when the camera is denied', async () => {
  const { services } = await renderRecording(5);
  services.captureAccess.setAccess('camera', 'denied');
  await pressButton('Photo');
  await pressButton('Settings');
  expect(services.systemLog.settingsOpenCount).toBe(1);
});

async function openDeletedWaypoint() {
  const { runtime, services, tripId } = await renderRecording(5);
  services.mediaPicker.setNextResult([{ kind: 'photo' }]);
  await pressButton('Photo');
  await screen.findByText('Photo saved at a new waypoint.');
  const [waypoint] = await runtime.waypoints.loadWaypoints(tripId);
  await act(() => runtime.waypoints.deleteWaypoint({ tripId, waypointId: waypoint!.id }));
  await pressButton('Open');
}

test('a toast that asks for a deleted waypoint says so', async () => {
  await openDeletedWaypoint();
  expect(await screen.findByText('That has been deleted.')).toBeOnTheScreen();
});

test('Add Waypoint still works after a toast asked for a deleted waypoint', async () => {
  await openDeletedWaypoint();
  await pressButton('Add Waypoint');
  expect(await screen.findByTestId('waypoint.sheet')).toBeOnTheScreen();
});

test('a waypoint that was added by mistake is deleted from its sheet', async () => {
  const { runtime, tripId } = await renderRecording(5);
  await pressButton('Add Waypoint');
  await pressButton('Delete');
  await pressButton('Delete Waypoint');
  await waitFor(async () => expect(await runtime.waypoints.loadWaypoints(tripId)).toEqual([]));
});
