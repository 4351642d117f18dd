import { screen } from '@testing-library/react-native';

import type { Settings } from '../../src/lib/model/settings';
import { launchNativeApp, pressButton, renderApp } from '../support/renderApp';

async function openSettings(changes: Partial<Settings>) {
  const app = await launchNativeApp();
  await app.runtime.settings.updateSettings(changes);
  await renderApp(app, 'Tabs', { screen: 'Settings' });
}

test('the target steps in the chosen unit', async () => {
  await openSettings({ units: 'mph' });
  await pressButton('Lower the target');
  expect(screen.getByTestId('holeshots.target')).toHaveTextContent('30');
});

test('the target stops at 120 km/h', async () => {
  await openSettings({ units: 'kmh', defaultTargetKmh: 120 });
  expect(screen.getByRole('button', { name: 'Raise the target' })).toBeDisabled();
});
