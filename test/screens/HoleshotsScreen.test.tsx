import { screen, userEvent } from '@testing-library/react-native';

import type { Holeshot } from '../../src/lib/model/holeshot';
import { buildHoleshot } from '../support/holeshotRecords';
import { launchNativeApp, pressButton, renderApp } from '../support/renderApp';

async function openList(...runs: Partial<Holeshot>[]) {
  const app = await launchNativeApp();
  await app.runtime.settings.updateSettings({ units: 'kmh' });
  for (const { holeshot, samples } of runs.map(buildHoleshot))
    await app.runtime.holeshots.addHoleshot(holeshot, samples);
  await renderApp(app, 'Tabs', { screen: 'Holeshots' });
}

const selectRun = (name: string) =>
  userEvent.press(screen.getByRole('checkbox', { name: new RegExp(`^${name},`) }));

test('without runs, the list says how to get one', async () => {
  await openList();
  expect(screen.getByText(/^Time your boat from a standstill to 50 km\/h/)).toBeOnTheScreen();
});

test('the best run to each target is marked', async () => {
  await openList({ name: 'A', durationS: 5 }, { name: 'B', durationS: 6 }, { name: 'C', targetSpeedMps: 20 });
  const labels = screen
    .getAllByRole('button', { name: /, Best,/ })
    .map(({ props }) => props.accessibilityLabel[0]);
  expect(labels.sort()).toEqual(['A', 'C']);
});

test('a fourth run cannot be chosen', async () => {
  await openList({ name: 'A' }, { name: 'B' }, { name: 'C' }, { name: 'D' });
  await pressButton('Compare');
  for (const name of ['A', 'B', 'C']) await selectRun(name);
  expect(screen.getByRole('checkbox', { name: /^D,/ })).toBeDisabled();
});

test('one run is not enough to compare', async () => {
  await openList({ name: 'A' }, { name: 'B' });
  await pressButton('Compare');
  await selectRun('A');
  expect(screen.getByRole('button', { name: 'Choose 2 or 3 Runs' })).toBeDisabled();
});

test('the comparison lists the fastest run first, and the gap of the next', async () => {
  await openList({ name: 'A', durationS: 5.6 }, { name: 'B', durationS: 6.3 });
  await pressButton('Compare');
  await pressButton('Compare 2 Runs');
  const [first, second] = await screen.findAllByTestId('holeshots.comparedRun');
  expect(first).toHaveTextContent(/^AFastest/);
  expect(second).toHaveTextContent(/^B\+0\.7 s/);
});
