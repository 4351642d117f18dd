import { screen } from '@testing-library/react-native';

import type { HeadlessApp } from '../../dev/standIns/headlessApp';
import type { Holeshot } from '../../src/lib/model/holeshot';
import { buildHoleshot } from '../support/holeshotRecords';
import { launchNativeApp, pressButton, renderApp } from '../support/renderApp';

async function openComparison(runs: Partial<Holeshot>[], prepareApp?: (app: HeadlessApp) => unknown) {
  const app = await launchNativeApp();
  await app.runtime.settings.updateSettings({ units: 'kmh' });
  const records = runs.map(buildHoleshot);
  for (const { holeshot, samples } of records) await app.runtime.holeshots.addHoleshot(holeshot, samples);
  prepareApp?.(app);
  await renderApp(app, 'HoleshotCompare', { holeshotIds: records.map(({ holeshot }) => holeshot.id) });
}

test('runs with different targets are compared at the lowest', async () => {
  await openComparison([{}, { targetSpeedMps: 40 / 3.6 }]);
  expect(await screen.findByText(/compared at the lowest, 40 km\/h/)).toBeOnTheScreen();
});

test.each([
  [6.1, 1],
  [6.5, 0],
])('against 6 s, %p s shows %i warnings of a close finish', async (durationS, expectedCount) => {
  await openComparison([{ durationS: 6 }, { durationS }]);
  await screen.findAllByTestId('holeshots.comparedRun');
  expect(screen.queryAllByText(/^Too close to call/)).toHaveLength(expectedCount);
});

test('Retry shows the runs after a failed read', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  await openComparison([{}, {}], ({ services }) =>
    jest.spyOn(services.keyValueStore, 'getValues').mockRejectedValueOnce(new Error('read failed')),
  );
  await pressButton('Retry');
  expect(await screen.findAllByTestId('holeshots.comparedRun')).toHaveLength(2);
});
