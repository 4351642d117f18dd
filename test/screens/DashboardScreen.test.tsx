import { act, screen, userEvent } from '@testing-library/react-native';

import type { HeadlessApp } from '../../dev/standIns/headlessApp';
import type { LocationAccess } from '../../src/services/location';
import { Canvas } from '../support/fiberMock';
import { buildFixes, driveBoat, type RunOptions } from '../support/fixes';
import { emitMotion, MOUNTS } from '../support/motionSamples';
import { launchNativeApp, pressButton, renderApp } from '../support/renderApp';

async function openDashboard(prepareServices?: (services: HeadlessApp['services']) => void) {
  const app = await launchNativeApp();
  prepareServices?.(app.services);
  await app.runtime.hydrateStores();
  await renderApp(app);
  await act(async () => {});
  return app;
}

const openWithAccess = (access: LocationAccess) =>
  openDashboard(({ location }) => location.setAccess(access));

const driveInAct = (app: HeadlessApp, options: RunOptions) => act(() => driveBoat(app, options));

const getGauge = (name: string) => screen.getByTestId(`gauges.${name}`);
const getButton = (name: string) => screen.getByRole('button', { name });

describe('GPS gauges', () => {
  test('before the first fix the dial rests at 0 and the badge says why', async () => {
    await openDashboard();
    expect(getGauge('dialSpeed')).toHaveTextContent('0');
    expect(screen.getByText('Finding GPS')).toBeOnTheScreen();
  });

  test('the dial speaks the speed with its unit', async () => {
    await driveInAct(await openDashboard(), { count: 2, speedMps: 10 });
    expect(screen.getByRole('img', { name: 'Speed 19.4 knots' })).toBeOnTheScreen();
  });

  test('the heading shows degrees and the compass point', async () => {
    await driveInAct(await openDashboard(), { count: 2, courseDeg: 359.6 });
    expect(getGauge('heading')).toHaveTextContent('0° N');
  });

  test('below 2 km/h there is no heading', async () => {
    await driveInAct(await openDashboard(), { count: 2, speedMps: 0.5 });
    expect(getGauge('heading')).toHaveTextContent('—');
  });

  test('a steady gain of speed shows as acceleration', async () => {
    const app = await openDashboard();
    for (const speedMps of [2, 4, 6, 8, 10, 12]) await driveInAct(app, { count: 1, speedMps });
    expect(getGauge('acceleration')).toHaveTextContent('+0.20');
  });

  test('picking the phone up shows no acceleration', async () => {
    const app = await openDashboard();
    await driveInAct(app, { count: 2, speedMps: 0 });
    act(() => emitMotion(app, { forwardG: 0.8, upG: 0.5, pitchDeg: 50 }, 2000));
    await driveInAct(app, { count: 1, speedMps: 0 });
    expect(getGauge('acceleration')).toHaveTextContent('0.00');
  });

  test.each([
    [4, 'GPS good · 4 m'],
    [10.4, 'GPS fair · 11 m'],
    [80, 'GPS poor · 80 m'],
  ])('an accuracy of %d m reads %s', async (accuracyM, expected) => {
    const { services } = await openDashboard();
    await act(() =>
      services.location.emitFixes(buildFixes({ count: 1 }).map((fix) => ({ ...fix, accuracyM }))),
    );
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('after 5 s without a fix no gauge keeps its value', async () => {
    const app = await openDashboard();
    await driveInAct(app, { count: 2 });
    await act(async () => app.services.clock.advanceTime(5000));
    for (const name of ['dialSpeed', 'heading', 'acceleration'])
      expect(getGauge(name)).toHaveTextContent('—');
    expect(screen.getByText('No GPS fix')).toBeOnTheScreen();
  });

  test('leaving the Dashboard stops the receiver', async () => {
    const { services } = await openDashboard();
    expect(services.location.getWatcherCount()).toBe(1);
    await userEvent.press(screen.getByRole('tab', { name: 'Settings' }));
    expect(services.location.getWatcherCount()).toBe(0);
  });
});

describe('boat', () => {
  test('the boat speaks its roll and pitch', async () => {
    const app = await openDashboard();
    act(() => emitMotion(app, { rollDeg: -5, pitchDeg: 6 }));
    expect(screen.getByRole('img', { name: 'Boat: rolled 5° to port, bow up 6°' })).toBeOnTheScreen();
  });

  test('Calibrate Level makes the current attitude zero', async () => {
    const app = await openDashboard();
    act(() => emitMotion(app, { rollDeg: 7 }));
    await pressButton('Calibrate Level');
    act(() => emitMotion(app, { rollDeg: 7 }));
    expect(getGauge('rollDeg')).toHaveTextContent('0°');
  });

  test('an upright phone is marked until it is calibrated', async () => {
    const app = await openDashboard();
    act(() => emitMotion(app, { mount: MOUNTS.upright }));
    expect(screen.getByText('Not calibrated')).toBeOnTheScreen();
    await pressButton('Calibrate Level');
    act(() => emitMotion(app, { mount: MOUNTS.upright }));
    expect(screen.queryByText('Not calibrated')).toBeNull();
  });

  test('a calibration that cannot be stored shows an error', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    const app = await openDashboard();
    act(() => emitMotion(app, { rollDeg: 7 }));
    app.services.faults.setPlan(() => 'reject');
    await pressButton('Calibrate Level');
    expect(await screen.findByText(/could not be saved/)).toBeOnTheScreen();
  });

  test('Calibrate Level is disabled until the sensor reports', async () => {
    await openDashboard();
    expect(getButton('Calibrate Level')).toBeDisabled();
  });

  test('a phone without a motion sensor gets an explanation instead of the figures', async () => {
    await openDashboard(({ motionSensor }) => motionSensor.setAvailability(false));
    expect(screen.getByText('No motion sensor')).toBeOnTheScreen();
    expect(screen.queryByText('Roll')).toBeNull();
  });

  test('the canvas unmounts while the app is inactive', async () => {
    const { services } = await openDashboard();
    await act(async () => services.lifecycle.setVisibility('inactive'));
    expect(screen.queryByTestId('gauges.boatCanvas')).toBeNull();
  });

  test('the canvas unmounts while another tab shows', async () => {
    await openDashboard();
    await userEvent.press(screen.getByRole('tab', { name: 'Settings' }));
    expect(screen.queryByTestId('gauges.boatCanvas', { includeHiddenElements: true })).toBeNull();
  });

  describe('without GL', () => {
    const renderCanvas = Canvas.getMockImplementation();

    beforeEach(() => {
      jest.spyOn(console, 'error').mockImplementation(() => {});
      jest.spyOn(console, 'warn').mockImplementation(() => {});
      Canvas.mockImplementation(() => {
        throw new Error('Error creating WebGL context.');
      });
    });

    afterEach(() => {
      jest.mocked(console.error).mockRestore();
      jest.mocked(console.warn).mockRestore();
      Canvas.mockImplementation(renderCanvas);
    });

    test('a drawing replaces the canvas', async () => {
      await openDashboard();
      expect(getGauge('boatDrawing')).toBeOnTheScreen();
    });
  });
});

describe('location access', () => {
  test.each(['denied', 'approximate', 'servicesOff'] as const)(
    '%s disables both Start buttons',
    async (access) => {
      await openWithAccess(access);
      expect(getButton('Start Trip')).toBeDisabled();
      expect(getButton('Start Holeshot')).toBeDisabled();
    },
  );

  test.each(['denied', 'approximate'] as const)('%s links to Settings', async (access) => {
    const { services } = await openWithAccess(access);
    await pressButton('Open Settings');
    expect(services.systemLog.settingsOpenCount).toBe(1);
  });

  test.each([
    ['undetermined', 'Allow Location'],
    ['servicesOff', 'Turn On Location'],
  ] as const)('%s is resolved by %s', async (access, actionName) => {
    await openWithAccess(access);
    await pressButton(actionName);
    expect(await screen.findByText('Finding GPS')).toBeOnTheScreen();
  });
});

describe('Start Trip', () => {
  test('starts a recording', async () => {
    const { runtime } = await openDashboard();
    await pressButton('Start Trip');
    expect(runtime.recording.state.getState().status).toBe('recording');
  });

  test('becomes Open Trip while a trip is under way, and keeps that trip', async () => {
    const { runtime } = await openDashboard();
    const tripId = await act(() => runtime.recording.startTrip());
    await pressButton('Open Trip');
    expect(screen.queryByRole('heading', { name: 'Dashboard' })).toBeNull();
    expect(runtime.recording.state.getState().tripId).toBe(tripId);
  });
});
