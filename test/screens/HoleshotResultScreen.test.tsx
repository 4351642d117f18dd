import { act, fireEvent, screen, within } from '@testing-library/react-native';

import type { HeadlessApp } from '../../dev/standIns/headlessApp';
import type { Holeshot } from '../../src/lib/model/holeshot';
import { buildHoleshot } from '../support/holeshotRecords';
import { launchNativeApp, pressButton, renderApp } from '../support/renderApp';

const getNewestRecord = ({ runtime }: HeadlessApp) => runtime.holeshots.state.getState().records[0];

async function launchWithSavedRuns(...runs: Partial<Holeshot>[]) {
  const app = await launchNativeApp();
  await app.runtime.settings.updateSettings({ units: 'kmh' });
  for (const { holeshot, samples } of runs.map(buildHoleshot))
    await app.runtime.holeshots.addHoleshot(holeshot, samples);
  return app;
}

async function openUnsavedResult(overrides: Partial<Holeshot> = {}, ...savedRuns: Partial<Holeshot>[]) {
  const app = await launchWithSavedRuns(...savedRuns);
  app.runtime.holeshots.addUnsavedResult(
    buildHoleshot({ name: 'Run 1', startedAt: '2027-01-09T04:00:00.000Z', ...overrides }),
  );
  await renderApp(app);
  await pressButton('Review Result');
  await screen.findByTestId('holeshots.chart.speed');
  return app;
}

async function openSavedRun() {
  const app = await launchWithSavedRuns({});
  await renderApp(app, 'HoleshotResult', { holeshotId: getNewestRecord(app)!.holeshot.id });
  await screen.findByTestId('holeshots.chart.speed');
  return app;
}

const typeText = (label: string, text: string) =>
  act(async () => fireEvent.changeText(screen.getByLabelText(label), text));

test.each([
  [6.2, 'New best by 0.2 s'],
  [6.04, 'Equals your best'],
  [5.5, '0.5 s behind your best'],
])('6.0 s against a best of %d s reads "%s"', async (durationS, expected) => {
  await openUnsavedResult({}, { durationS });
  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test.each([
  [true, 'Approximate, so not ranked'],
  [false, 'Your only exact time'],
])('a result with isApproximate %s is not ranked against the other kind', async (isApproximate, expected) => {
  await openUnsavedResult({ isApproximate }, { durationS: 6.2, isApproximate: !isApproximate });
  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('a run that missed the target shows the speed that it reached', async () => {
  await openUnsavedResult({ endReason: 'timeout', durationS: 30, maxSpeedMps: 10 });
  expect(screen.getByText('0–50 km/h · target missed')).toBeOnTheScreen();
  expect(screen.getByTestId('holeshots.resultFigure')).toHaveTextContent('36');
});

test('Save stores the name and the notes', async () => {
  const app = await openUnsavedResult();
  await typeText('Name', ' Three-blade ');
  await typeText('Notes', 'Flat water');
  await pressButton('Save');
  expect(getNewestRecord(app)).toMatchObject({
    isSaved: true,
    holeshot: { name: 'Three-blade', notes: 'Flat water' },
  });
});

test('Save needs a name', async () => {
  await openUnsavedResult();
  await typeText('Name', ' ');
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('the name of an earlier run is one tap away', async () => {
  await openUnsavedResult({}, { name: 'Four-blade' });
  await pressButton('Use the name Four-blade');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Four-blade');
});

test('a failed Save says so and keeps the result', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const app = await openUnsavedResult();
  app.services.faults.setPlan(() => 'reject');
  await pressButton('Save');
  expect(await screen.findByText(/could not be saved/)).toBeOnTheScreen();
  expect(getNewestRecord(app)?.isSaved).toBe(false);
});

test('Discard removes the result after confirmation', async () => {
  const app = await openUnsavedResult();
  await pressButton('Discard');
  await pressButton('Discard Result');
  expect(getNewestRecord(app)).toBeUndefined();
});

test('a change of units gives round milestones in the new unit', async () => {
  const { runtime } = await openSavedRun();
  await act(() => runtime.settings.updateSettings({ units: 'mph' }));
  const labels = within(screen.getByTestId('holeshots.milestones')).getAllByText(/^0–/);
  expect(labels.map(({ props }) => props.children)).toEqual(['0–10', '0–20', '0–30', '0–31.1']);
});

test('distance is in feet with mph', async () => {
  const { runtime } = await openSavedRun();
  await act(() => runtime.settings.updateSettings({ units: 'mph' }));
  expect(screen.getByTestId('holeshots.distance')).toHaveTextContent('137');
});

test('the three charts share one cursor', async () => {
  await openSavedRun();
  const stepEvent = { nativeEvent: { actionName: 'increment' } };
  fireEvent(screen.getByTestId('holeshots.chart.distance'), 'accessibilityAction', stepEvent);
  fireEvent(screen.getByTestId('holeshots.chart.speed'), 'accessibilityAction', stepEvent);
  expect(screen.getAllByText('at 0.3 s')).toHaveLength(3);
});

test('a saved run can be renamed', async () => {
  const app = await openSavedRun();
  await pressButton('Rename');
  await typeText('Name', 'Stainless');
  await pressButton('Save');
  expect(getNewestRecord(app)?.holeshot.name).toBe('Stainless');
});

test('closing the notes sheet keeps the typed text', async () => {
  const app = await openSavedRun();
  await pressButton('Edit Notes');
  await act(async () => fireEvent.changeText(screen.getByPlaceholderText(/^Prop, load/), 'Choppy'));
  await pressButton('Close');
  expect(getNewestRecord(app)?.holeshot.notes).toBe('Choppy');
});

test('Delete removes a saved run after confirmation', async () => {
  const app = await openSavedRun();
  await pressButton('Delete');
  await pressButton('Delete Run');
  expect(getNewestRecord(app)).toBeUndefined();
});
