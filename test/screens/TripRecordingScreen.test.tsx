import { act, screen, userEvent, waitFor, within } from '@testing-library/react-native';

import { relaunchHeadlessApp, type HeadlessApp } from '../../dev/standIns/headlessApp';
import { driveBoat } from '../support/fixes';
import { launchNativeApp, pressButton, renderApp } from '../support/renderApp';
import { getMapProps, getOverlayFeatures } from '../support/views/FakeMapSurface';

async function startTrip(fixCount: number) {
  const app = await launchNativeApp();
  await app.runtime.settings.updateSettings({ units: 'kmh' });
  await app.runtime.recording.startTrip();
  await driveBoat(app, { count: fixCount });
  return app;
}

async function renderRecording(fixCount = 101) {
  const app = await startTrip(fixCount);
  await renderApp(app, 'TripRecording');
  await screen.findByTestId('map.surface');
  return app;
}

const getStatus = ({ runtime }: HeadlessApp) => runtime.recording.state.getState().status;
const listTrips = ({ runtime }: HeadlessApp) => runtime.trips.state.getState().trips;

afterEach(() => jest.restoreAllMocks());

test('shows the gauges and the totals', async () => {
  await renderRecording();
  const { getByTestId } = within(screen.getByTestId('recording.screen'));
  const testIds = [
    'gauges.speed',
    'gauges.heading',
    'recording.elapsed',
    'recording.distance',
    'recording.maxSpeed',
  ];
  expect(testIds.map((testId) => getByTestId(testId).props.children)).toEqual([
    '36',
    '90° E',
    '1:41',
    '1.00',
    '36',
  ]);
});

test('the elapsed time ticks without fixes', async () => {
  const app = await renderRecording();
  await act(async () => app.services.clock.advanceTime(9000));
  expect(screen.getByTestId('recording.elapsed')).toHaveTextContent('1:50');
});

test('says that it is waiting until the first fix', async () => {
  const app = await renderRecording(0);
  expect(screen.getByText('Waiting for GPS')).toBeOnTheScreen();
  await act(() => driveBoat(app, { count: 1 }));
  expect(screen.queryByText('Waiting for GPS')).toBeNull();
});

test('a fix sends the tail to the map, and not the whole route', async () => {
  const app = await renderRecording();
  const [route, tail] = [getOverlayFeatures('route'), getOverlayFeatures('tail')];
  await act(() => driveBoat(app, { count: 1 }));
  expect([getOverlayFeatures('route') === route, getOverlayFeatures('tail') === tail]).toEqual([true, false]);
});

test('the map follows the boat again after Centre', async () => {
  const app = await renderRecording();
  await act(async () => getMapProps().onGestureStart());
  const { center } = getMapProps().camera;
  await act(() => driveBoat(app, { count: 20 }));
  expect(getMapProps().camera.center).toEqual(center);

  await pressButton('Centre');
  expect(getMapProps().camera.center.lon).toBeGreaterThan(center.lon);
});

test('Pause becomes Resume', async () => {
  const app = await renderRecording();
  await pressButton('Pause');
  expect(screen.getByTestId('recording.status')).toHaveTextContent(/Paused/);
  await pressButton('Resume');
  await waitFor(() => expect(getStatus(app)).toBe('recording'));
});

test('after Minimise, the banner leads back to the trip', async () => {
  await renderRecording();
  await pressButton('Minimise');
  expect(screen.getByTestId('recording.banner')).toHaveTextContent(/1:41 · 1.00 km/);
  await pressButton('Recording. Back to your trip');
  expect(await screen.findByTestId('recording.screen')).toBeOnTheScreen();
});

test.each([true, false])('keeps the screen awake as the setting says: %s', async (keepAwake) => {
  const app = await startTrip(3);
  await app.runtime.settings.updateSettings({ keepAwake });
  const keepScreenAwake = jest.spyOn(app.services.system, 'keepScreenAwake');
  await renderApp(app, 'TripRecording');
  expect(keepScreenAwake).toHaveBeenCalledTimes(keepAwake ? 1 : 0);
});

test('a failing write shows an error until Retry works', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const app = await renderRecording();
  app.services.faults.setPlan(() => 'reject');
  await act(() => driveBoat(app, { count: 4 }));
  expect(screen.getByText('Route not being saved')).toBeOnTheScreen();

  app.services.faults.setPlan(null);
  await pressButton('Retry');
  await waitFor(() => expect(screen.queryByText('Route not being saved')).toBeNull());
});

describe('Stop', () => {
  test('suggests the nearest place and the date', async () => {
    await renderRecording();
    await pressButton('Stop');
    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Manly, 9 Jan');
  });

  test('saves under the typed name and opens Trip Detail', async () => {
    await renderRecording();
    await pressButton('Stop');
    const field = await screen.findByLabelText('Name');
    await userEvent.clear(field);
    await userEvent.paste(field, 'Prop test');
    await pressButton('Save Trip');
    expect(await screen.findByRole('heading', { name: 'Prop test' })).toBeOnTheScreen();
  });

  test('can go back to recording', async () => {
    const app = await renderRecording();
    await pressButton('Stop');
    await pressButton('Keep Recording');
    await waitFor(() => expect(getStatus(app)).toBe('recording'));
  });

  test('leaves a paused trip paused when the prompt is closed', async () => {
    const app = await renderRecording();
    await pressButton('Pause');
    await pressButton('Stop');
    await pressButton('Close');
    expect(getStatus(app)).toBe('paused');
  });

  test('can discard the trip after a confirmation', async () => {
    const app = await renderRecording();
    await pressButton('Stop');
    await pressButton('Discard Trip');
    await pressButton('Discard');
    await waitFor(() => expect(screen.queryByTestId('recording.screen')).toBeNull());
    expect(listTrips(app)).toEqual([]);
  });

  test('before any fix says that there is nothing to save', async () => {
    await renderRecording(0);
    await pressButton('Stop');
    expect(
      await screen.findByText('No GPS position was recorded, so there is no trip to save.'),
    ).toBeOnTheScreen();
  });
});

describe('an interrupted trip', () => {
  async function renderAfterKill(fixCount = 101) {
    const app = await relaunchHeadlessApp(await startTrip(fixCount));
    await renderApp(app);
    return app;
  }

  test('resumes on Trip Recording', async () => {
    await renderAfterKill();
    await pressButton('Resume');
    expect(await screen.findByTestId('recording.status')).toHaveTextContent(/Recording/);
  });

  test('is saved and opens on Trip Detail', async () => {
    await renderAfterKill();
    await pressButton('Save');
    await pressButton('Save Trip');
    expect(await screen.findByRole('heading', { name: 'Manly, 9 Jan' })).toBeOnTheScreen();
  });

  test('without points can be discarded', async () => {
    const app = await renderAfterKill(0);
    await pressButton('Discard Trip');
    await waitFor(() => expect(listTrips(app)).toEqual([]));
  });
});
