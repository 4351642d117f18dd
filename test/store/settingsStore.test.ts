import { launchHeadlessApp, relaunchHeadlessApp } from '../../dev/standIns/headlessApp';

test('a fresh install uses the light high-contrast theme and a 50 km/h target', async () => {
  const { runtime } = await launchHeadlessApp();
  expect(runtime.settings.state.getState()).toMatchObject({ theme: 'contrast-light', defaultTargetKmh: 50 });
});

test('the device id survives a relaunch', async () => {
  const app = await launchHeadlessApp();
  const { runtime } = await relaunchHeadlessApp(app);
  expect(runtime.settings.state.getState().deviceId).toBe(app.runtime.settings.state.getState().deviceId);
});

describe('with an unreadable settings record', () => {
  async function changeUnitsAfterDamage() {
    const firstApp = await launchHeadlessApp();
    firstApp.services.disk.valuesByKey.set('settings/current', 'damaged');
    const secondApp = await relaunchHeadlessApp(firstApp);
    await secondApp.runtime.settings.updateSettings({ units: 'mph' });
    return relaunchHeadlessApp(secondApp);
  }

  test('the record is not overwritten', async () => {
    const { services } = await changeUnitsAfterDamage();
    expect(services.disk.valuesByKey.get('settings/current')).toBe('damaged');
  });

  test('later changes still persist', async () => {
    const { runtime } = await changeUnitsAfterDamage();
    expect(runtime.settings.state.getState().units).toBe('mph');
  });
});
