import { act, screen, userEvent } from '@testing-library/react-native';

import { ShareError } from '../../src/lib/share/shareError';
import { launchNativeApp, pressButton, renderApp } from '../support/renderApp';
import { failNextCall, holdNextTransfer, launchSharedSender } from '../support/sharingApps';

async function openReceiveScreen() {
  const { code } = await launchSharedSender();
  const app = await launchNativeApp();
  await renderApp(app, 'ReceiveTrip');
  return { ...app, code };
}

const getCodeField = () => screen.getByLabelText('Share code');
const enterCode = (text: string) => userEvent.paste(getCodeField(), text);

test('a typed code in lowercase with a hyphen finds the trip', async () => {
  const { code } = await openReceiveScreen();
  await userEvent.type(getCodeField(), `${code.slice(0, 3)}-${code.slice(3)}`.toLowerCase());
  expect(await screen.findByRole('heading', { name: 'Rose Bay' })).toBeOnTheScreen();
});

test("the preview shows the date in the trip's time zone and the size", async () => {
  await enterCode((await openReceiveScreen()).code);
  expect(await screen.findByText(/Sat,? 9 Jan 2027/)).toBeOnTheScreen();
  expect(screen.getByText('1 kB')).toBeOnTheScreen();
});

test('Paste takes the code from a whole message', async () => {
  const { services, code } = await openReceiveScreen();
  services.readClipboardText = async () => `Have a look at this trip: ${code}`;
  await pressButton('Paste');
  expect(await screen.findByText('Trip found')).toBeOnTheScreen();
});

test('Paste with an empty clipboard says what to do', async () => {
  await openReceiveScreen();
  await pressButton('Paste');
  expect(await screen.findByText('Copy the code first, then tap Paste.')).toBeOnTheScreen();
});

test('an incomplete code is not looked up on Return', async () => {
  const { runtime } = await openReceiveScreen();
  await userEvent.type(getCodeField(), 'K7M', { submitEditing: true });
  expect(runtime.sharing.receiver.state.getState().phase).toBe('entering');
});

test('an unknown code shows its error until the code is changed', async () => {
  await openReceiveScreen();
  await enterCode('222222');
  await screen.findByText('Code not found or expired');
  await enterCode('22222');
  expect(screen.queryByText('Code not found or expired')).toBeNull();
});

test('the rate limit says when to try again', async () => {
  const app = await openReceiveScreen();
  failNextCall(app, 'resolveShare', new ShareError('rateLimited', 'limit', 2400));
  await enterCode(app.code);
  expect(await screen.findByText('Try again in 40 minutes.')).toBeOnTheScreen();
});

test('a code entered offline waits for Find Trip', async () => {
  const { services, code } = await openReceiveScreen();
  act(() => services.networkConditions.setState({ network: 'offline' }));
  await enterCode(code);
  expect(screen.getByText('Needs a connection.')).toBeOnTheScreen();

  act(() => services.networkConditions.setState({ network: 'online' }));
  await pressButton('Find Trip');
  expect(await screen.findByText('Trip found')).toBeOnTheScreen();
});

test('Save opens the trip, tagged Received', async () => {
  await enterCode((await openReceiveScreen()).code);
  await pressButton('Save');
  expect(await screen.findByText('Received')).toBeOnTheScreen();
});

test('a refused download says that nothing was saved, and offers Retry', async () => {
  const { services, code } = await openReceiveScreen();
  act(() => services.networkConditions.setState({ packageStore: 'refusing' }));
  await enterCode(code);
  await pressButton('Save');
  expect(await screen.findByText(/Nothing was saved\./)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled();
});

test.each(['Cancel', 'Back'])('%s aborts the download', async (buttonName) => {
  const app = await openReceiveScreen();
  const heldTransfer = holdNextTransfer(app, 'get');
  await enterCode(app.code);
  await pressButton('Save');
  const { signal } = await heldTransfer;
  await pressButton(buttonName);
  expect(signal.aborted).toBe(true);
});
