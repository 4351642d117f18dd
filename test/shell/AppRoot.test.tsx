import { render, screen } from '@testing-library/react-native';

import { createHeadlessServices } from '../../dev/standIns/createHeadlessServices';
import * as AppIdentityModule from '../../src/features/settings/AppIdentity';
import { AppRoot } from '../../src/shell/AppRoot';
import { createRuntime } from '../../src/store/createRuntime';
import { fakeViews, launchNativeApp, pressButton } from '../support/renderApp';

beforeEach(() => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  jest.spyOn(console, 'error').mockImplementation(() => {});
});

afterEach(() => jest.restoreAllMocks());

test('after a failed read at start-up, Retry opens the app', async () => {
  const services = createHeadlessServices();
  jest.spyOn(services.keyValueStore, 'getAllKeys').mockRejectedValueOnce(new Error('read failed'));
  render(<AppRoot runtime={createRuntime(services)} nativeViews={fakeViews} />);
  await screen.findByText('Wakereel could not open your data');
  await pressButton('Retry');
  expect(await screen.findByRole('tab', { name: 'Dashboard' })).toBeOnTheScreen();
});

test('after a render error, Reload opens the screen again', async () => {
  const identitySpy = jest.spyOn(AppIdentityModule, 'AppIdentity').mockImplementation(() => {
    throw new Error('render failed');
  });
  const { runtime } = await launchNativeApp();
  render(
    <AppRoot
      runtime={runtime}
      nativeViews={fakeViews}
      initialNavigationState={{ routes: [{ name: 'About' }] }}
    />,
  );
  await screen.findByText('Something went wrong');
  identitySpy.mockRestore();
  await pressButton('Reload');
  expect(await screen.findByText('Version 1.0.0')).toBeOnTheScreen();
});
