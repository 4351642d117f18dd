import { screen, userEvent } from '@testing-library/react-native';

import { relaunchHeadlessApp } from '../../dev/standIns/headlessApp';
import { buildTrip } from '../support/records';
import { launchNativeApp, pressButton, renderApp } from '../support/renderApp';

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

test('the dark theme is stored', async () => {
  const { runtime } = await openSettings();
  await userEvent.press(screen.getByRole('radio', { name: 'Dark' }));
  expect(runtime.settings.state.getState().theme).toBe('contrast-dark');
});

test('the keep-awake switch turns off', async () => {
  await openSettings();
  await userEvent.press(screen.getByRole('switch', { name: 'Keep screen awake' }));
  expect(screen.getByRole('switch', { name: 'Keep screen awake' })).not.toBeChecked();
});

test('a setting that cannot be stored shows an error', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const { services } = await openSettings();
  services.faults.setPlan(() => 'reject');
  await userEvent.press(screen.getByRole('radio', { name: 'mph' }));
  expect(await screen.findByText(/^The setting could not be saved/)).toBeOnTheScreen();
});

describe('Delete All Data', () => {
  async function openConfirmation() {
    const app = await launchNativeApp();
    await app.runtime.trips.addTrip(buildTrip());
    await renderApp(app, 'Tabs', { screen: 'Settings' });
    await pressButton('Delete All Data');
    return app.runtime.trips.state;
  }

  test('says that exported files stay', async () => {
    await openConfirmation();
    expect(await screen.findByText(/Files that you exported stay/)).toBeOnTheScreen();
  });

  test('deletes nothing on Cancel', async () => {
    const tripState = await openConfirmation();
    await pressButton('Cancel');
    expect(tripState.getState().trips).toHaveLength(1);
  });

  test('deletes the trips once confirmed', async () => {
    const tripState = await openConfirmation();
    await pressButton('Delete Everything');
    await screen.findByText('All data deleted.');
    expect(tripState.getState().trips).toEqual([]);
  });
});
