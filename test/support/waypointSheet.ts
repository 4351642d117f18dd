import { act, screen, userEvent } from '@testing-library/react-native';

import { launchNativeApp, pressButton, renderApp } from './renderApp';
import { addTripWithWaypoint, type WaypointApp } from './waypointApp';

export async function launchNativeWithWaypoint() {
  return addTripWithWaypoint(await launchNativeApp());
}

export function renderEditWaypoints(app: WaypointApp) {
  return renderApp(app, 'EditWaypoints', { tripId: app.ref.tripId });
}

/** Opens the sheet of the only waypoint of a saved trip. `prepareApp` runs before the first render. */
export async function renderWaypointSheet(prepareApp?: (app: WaypointApp) => unknown) {
  const app = await launchNativeWithWaypoint();
  await prepareApp?.(app);
  await renderEditWaypoints(app);
  await pressButton('Edit Waypoint 1');
  await screen.findByTestId('waypoint.sheet');
  await act(async () => {});
  return app;
}

export async function enterText(label: string, text: string) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}
