import { screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { settlePromises } from '../../support/fixes';
import { pressButton, renderApp } from '../../support/renderApp';
import { pickMedia, relaunch, silenceErrorLog } from '../../support/waypointApp';
import { launchNativeWithWaypoint } from '../../support/waypointSheet';

silenceErrorLog();

async function openRecoveredPhoto() {
  const app = await launchNativeWithWaypoint();
  app.services.faults.setPlan((_index, key) => (key.includes('/notes/') ? 'kill' : null));
  await pickMedia(app, 'photo', [{ kind: 'photo' }]);
  await renderApp(await relaunch(app));
  await screen.findByText('Recovered the note that you were adding when the app closed.');
  await pressButton('Open');
}

test('a photo that a kill interrupted is announced, and opens', async () => {
  await openRecoveredPhoto();
  expect(await screen.findByRole('button', { name: 'View Photo' })).toBeOnTheScreen();
});

test('the sheet of a recovered photo returns after the viewer', async () => {
  await openRecoveredPhoto();
  await pressButton('View Photo');
  await waitFor(() => expect(screen.queryByTestId('waypoint.sheet')).toBeNull());
  await pressButton('Close');
  expect(await screen.findByTestId('waypoint.sheet')).toBeOnTheScreen();
});

test('a kill behind the camera is recovered on Android and reported on iOS', async () => {
  const killedApp = await launchNativeWithWaypoint();
  killedApp.services.mediaPicker.setNextResult(new Promise(() => {}));
  void killedApp.runtime.waypoints.pickMedia(killedApp.ref, 'photo');
  await settlePromises();
  const app = await relaunch(killedApp);
  app.services.mediaPicker.setPendingResult([{ kind: 'photo' }]);
  await renderApp(app);
  const expectedText = Platform.OS === 'android' ? /^Recovered the note/ : /could not be recovered/;
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('a video that is still unsaved leads to its actions', async () => {
  const app = await launchNativeWithWaypoint();
  await pickMedia(app, 'video', [{ kind: 'video', durationS: 95 }]);
  await renderApp(await relaunch(app));
  await screen.findByText('A note could not be saved.');
  await pressButton('Open');
  expect(await screen.findByRole('button', { name: 'Save a Copy' })).toBeOnTheScreen();
});
