import { act, screen } from '@testing-library/react-native';

import { deliverLaunchLog } from '../../dev/simulator/replayLaunch';
import type { HeadlessApp } from '../../dev/standIns/headlessApp';
import { buildHoleshot } from '../support/holeshotRecords';
import { buildLaunchLog, LOG_START_MS } from '../support/launches';
import { launchNativeApp, pressButton, renderApp } from '../support/renderApp';

const log = buildLaunchLog({ mount: 'noSensor' });

async function openRun(prepareApp?: (app: HeadlessApp) => unknown) {
  const app = await launchNativeApp({ startTimeMs: LOG_START_MS });
  await app.runtime.settings.updateSettings({ units: 'kmh' });
  await prepareApp?.(app);
  await renderApp(app, 'HoleshotRun');
  const playUntil = (tS: number) => act(() => deliverLaunchLog(app, log, LOG_START_MS + tS * 1000));
  return { ...app, playUntil };
}

test('Go is disabled while the run waits for GPS', async () => {
  await openRun();
  expect(screen.getByTestId('holeshots.runStatus')).toHaveTextContent('No GPS yet');
  expect(screen.getByRole('button', { name: 'Go' })).toBeDisabled();
});

test('the screen stays awake', async () => {
  const { services } = await openRun();
  expect([...services.systemLog.awakeTags]).toEqual(['holeshot']);
});

test('the best time to the target is shown', async () => {
  const { holeshot, samples } = buildHoleshot({ durationS: 5.8 });
  await openRun(({ runtime }) => runtime.holeshots.addHoleshot(holeshot, samples));
  expect(screen.getByTestId('holeshots.bestTime')).toHaveTextContent('5.8');
});

test('a milestone shows as it is passed', async () => {
  const { playUntil } = await openRun();
  await playUntil(11);
  expect(screen.getAllByTestId('holeshots.liveMilestone').map(({ props }) => props.children)).toEqual([
    '3.6',
    '—',
  ]);
});

test('the timer stops at the target while the result is worked out', async () => {
  const { playUntil } = await openRun();
  await playUntil(14);
  expect(screen.getByTestId('holeshots.timer')).toHaveTextContent('6.0');
  expect(screen.getByText('Working out your result')).toBeOnTheScreen();
});

test('a finished run opens its result', async () => {
  const { playUntil } = await openRun();
  await playUntil(17);
  expect(await screen.findByTestId('holeshots.resultFigure')).toHaveTextContent('6.0');
});

test('Back during a run stops it and opens the result', async () => {
  const { playUntil } = await openRun();
  await playUntil(11);
  await pressButton('Back');
  expect(await screen.findByText('0–50 km/h · stopped early')).toBeOnTheScreen();
});

test('Back before the start disarms', async () => {
  const { runtime } = await openRun();
  await pressButton('Back');
  expect(runtime.holeshots.runState.getState().phase).toBe('idle');
});

test('backgrounding abandons the run with its reason', async () => {
  const { services, playUntil } = await openRun();
  await playUntil(9);
  await act(async () => services.lifecycle.setVisibility('background'));
  expect(screen.getByText('Wakereel left the screen during the run, so it has no time.')).toBeOnTheScreen();
});

test('a trip that was paused for the run is offered for resumption', async () => {
  await openRun(({ runtime }) => runtime.recording.startTrip());
  await pressButton('Pause Trip');
  await screen.findByTestId('holeshots.runStatus');
  await pressButton('Back');
  expect(await screen.findByRole('button', { name: 'Resume Trip' })).toBeOnTheScreen();
});

test('an unsaved result keeps a new run from being armed', async () => {
  const { runtime } = await openRun((app) => app.runtime.holeshots.addUnsavedResult(buildHoleshot()));
  await pressButton('Later');
  expect(runtime.holeshots.runState.getState().phase).toBe('idle');
});

test('location is asked for on the first visit', async () => {
  await openRun(({ services, runtime }) => {
    services.location.setAccess('undetermined');
    return runtime.gps.hydrate();
  });
  expect(await screen.findByTestId('holeshots.runStatus')).toHaveTextContent('No GPS yet');
});
