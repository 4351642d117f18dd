import { act, screen, userEvent } from '@testing-library/react-native';

import { emitMotion } from '../../support/motionSamples';
import { launchNativeApp, renderApp } from '../../support/renderApp';
import { listRenderedComponents } from '../../support/renderedComponents';

async function openDashboard() {
  const app = await launchNativeApp();
  await renderApp(app);
  await act(async () => emitMotion(app, { rollDeg: 2, pitchDeg: 3 }));
  return app;
}

test('a change of roll renders only the roll figure and the boat’s spoken summary', async () => {
  const app = await openDashboard();
  expect(listRenderedComponents(() => emitMotion(app, { rollDeg: 9, pitchDeg: 3 }))).toEqual([
    'SpokenAttitude',
    'AngleFigure',
  ]);
});

test('a change of roll does not render the canvas', async () => {
  const app = await openDashboard();
  const previousProps = screen.getByTestId('gauges.boatCanvas').props;
  act(() => emitMotion(app, { rollDeg: 9, pitchDeg: 3 }));
  expect(screen.getByTestId('gauges.boatCanvas').props).toBe(previousProps);
});

test('samples that leave the figures unchanged render nothing', async () => {
  const app = await openDashboard();
  expect(listRenderedComponents(() => emitMotion(app, { rollDeg: 2.3, pitchDeg: 2.8 }))).toEqual([]);
});

test('samples render nothing while the Dashboard is hidden and the sensor is in other use', async () => {
  const app = await openDashboard();
  app.runtime.motion.acquire();
  await userEvent.press(screen.getByRole('tab', { name: 'Settings' }));
  expect(listRenderedComponents(() => emitMotion(app, { rollDeg: 9 }))).toEqual([]);
});
