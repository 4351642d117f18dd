import { render, screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';

import type { HeadlessOptions } from '../../dev/standIns/createHeadlessServices';
import { launchHeadlessApp, type HeadlessApp } from '../../dev/standIns/headlessApp';
import type { StackRoutes } from '../../src/navigation/routes';
import { AppRoot } from '../../src/shell/AppRoot';
import { FakeCastButton } from './views/FakeCastButton';
import { FakeMapSurface } from './views/FakeMapSurface';
import { FakeVideoSurface } from './views/FakeVideoSurface';

export const fakeViews = {
  MapSurface: FakeMapSurface,
  VideoSurface: FakeVideoSurface,
  CastButton: FakeCastButton,
};

/** Launches on the platform of the current Jest preset. */
export function launchNativeApp(options?: HeadlessOptions) {
  return launchHeadlessApp({ platform: Platform.OS as 'ios' | 'android', ...options });
}

/** Renders the whole app, on the Dashboard or with the route `name` on top. */
export async function renderApp<Name extends keyof StackRoutes>(
  { runtime }: HeadlessApp,
  name?: Name,
  params?: StackRoutes[Name],
) {
  const routes =
    name === 'Tabs' ? [{ name, params }] : [{ name: 'Tabs' }, ...(name ? [{ name, params }] : [])];
  render(<AppRoot runtime={runtime} nativeViews={fakeViews} initialNavigationState={{ routes }} />);
  await screen.findAllByLabelText('Holeshots', { includeHiddenElements: true });
}

export async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name }));
}
