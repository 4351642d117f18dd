import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { pressButton } from '../../support/renderApp';
import { advanceInSteps, listNotes, silenceErrorLog, type WaypointApp } from '../../support/waypointApp';
import { renderWaypointSheet } from '../../support/waypointSheet';

silenceErrorLog();

const START_Y = 600;

/** `fireGestureHandler` always completes a gesture, so a hold is sent one native event at a time. */
function sendHoldEvent(eventName: string, event: object) {
  const { handlerTag } = getByGestureTestId('voiceMemo.tile.hold');
  return act(async () => DeviceEventEmitter.emit(eventName, { handlerTag, absoluteY: START_Y, ...event }));
}

const changeHoldState = (oldState: State, state: State) =>
  sendHoldEvent('onGestureHandlerStateChange', { oldState, state });
const releaseHold = () => changeHoldState(State.ACTIVE, State.END);
const slideUp = (distance: number) =>
  sendHoldEvent('onGestureHandlerEvent', { state: State.ACTIVE, absoluteY: START_Y - distance });
const tapControl = (testId: string) =>
  act(async () => fireGestureHandler(getByGestureTestId(`${testId}.tap`)));
const advanceTime = (app: WaypointApp, durationMs: number) => act(() => advanceInSteps(app, durationMs));

async function holdTile(durationMs: number) {
  const app = await renderWaypointSheet();
  await changeHoldState(State.BEGAN, State.ACTIVE);
  await advanceTime(app, durationMs);
  return app;
}

async function activateWithScreenReader(name: string) {
  const control = await screen.findByRole('button', { name });
  await act(async () => {
    if (Platform.OS === 'ios') fireEvent(control, 'accessibilityTap');
    else fireEvent(control, 'accessibilityAction', { nativeEvent: { actionName: 'activate' } });
  });
}

test('holding shows the timer and the release hint', async () => {
  await holdTile(18_000);
  expect(screen.getByTestId('voiceMemo.elapsed')).toHaveTextContent('0:18');
  expect(screen.getByText('Let go to save · slide up to keep recording')).toBeOnTheScreen();
});

test('releasing saves the memo', async () => {
  await holdTile(3000);
  await slideUp(20);
  await releaseHold();
  expect(await screen.findByText('Voice memo · 0:03')).toBeOnTheScreen();
});

test('sliding up records on after the release, until a tap', async () => {
  const app = await holdTile(1000);
  await slideUp(80);
  await releaseHold();
  await advanceTime(app, 4000);
  await tapControl('voiceMemo.button');
  expect(await screen.findByText('Voice memo · 0:05')).toBeOnTheScreen();
});

test('a touch that the system takes away locks the recording', async () => {
  await holdTile(1000);
  await changeHoldState(State.ACTIVE, State.CANCELLED);
  expect(screen.getByText('Recording hands-free')).toBeOnTheScreen();
});

test('a permission prompt that takes the touch starts no recording', async () => {
  let allowAccess = () => {};
  const { services } = await renderWaypointSheet(({ services: { captureAccess } }) => {
    captureAccess.setAccess('microphone', 'undetermined');
    jest
      .spyOn(captureAccess, 'requestAccess')
      .mockReturnValue(new Promise((resolve) => (allowAccess = () => resolve('granted'))));
  });
  await changeHoldState(State.BEGAN, State.ACTIVE);
  await changeHoldState(State.ACTIVE, State.CANCELLED);
  await act(async () => allowAccess());
  await screen.findByText('Keep holding the button while you speak');
  expect(services.voiceRecorder.isMicrophoneInUse()).toBe(false);
});

test('a tap shows how to record', async () => {
  await renderWaypointSheet();
  await tapControl('voiceMemo.tile');
  expect(screen.getByText('Hold to record · let go to save')).toBeOnTheScreen();
});

test('a hold too short to record shows a hint', async () => {
  await holdTile(300);
  await releaseHold();
  expect(await screen.findByText('Keep holding the button while you speak')).toBeOnTheScreen();
});

test('the last seconds count down', async () => {
  await holdTile(290_000);
  expect(screen.getByText('Saves itself in 10 s')).toBeOnTheScreen();
});

test('a screen reader starts and stops it by activation', async () => {
  const app = await renderWaypointSheet();
  await activateWithScreenReader('Voice Memo');
  await advanceTime(app, 2000);
  await activateWithScreenReader('Stop and save');
  expect(await screen.findByText('Voice memo · 0:02')).toBeOnTheScreen();
});

test('closing the sheet saves a hands-free recording', async () => {
  const app = await renderWaypointSheet();
  await tapControl('voiceMemo.tile');
  await pressButton('Hands-free');
  await advanceTime(app, 2000);
  await pressButton('Close');
  await waitFor(async () => expect(await listNotes(app)).toMatchObject([{ kind: 'audio', durationS: 2 }]));
});

test('a microphone that a call holds is explained', async () => {
  await renderWaypointSheet(({ services }) => services.voiceRecorder.setCallActive(true));
  await changeHoldState(State.BEGAN, State.ACTIVE);
  expect(await screen.findByText(/A call or another app may be using the microphone/)).toBeOnTheScreen();
});
