import { screen, userEvent } from '@testing-library/react-native';

import { relaunchHeadlessApp } from '../../dev/standIns/headlessApp';
import { launchNativeApp, renderApp } from '../support/renderApp';

async function openSettings() {
  const app = await launchNativeApp();
  await renderApp(app, 'Tabs', { screen: 'Settings' });
  return app;
}

test('a chosen unit survives a relaunch', async () => {
  const app = await openSettings();
  await userEvent.press(screen.getByRole('radio', { name: 'mph' }));
  const { runtime } = await relaunchHeadlessApp(app);
  expect(runtime.settings.state.getState().units).toBe('mph');
});
