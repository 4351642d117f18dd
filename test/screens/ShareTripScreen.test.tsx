import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';

import { findMemoryShare } from '../../dev/standIns/sharing/memoryShareServer';
import { normalizeCodeInput } from '../../src/lib/share/shareCode';
import { ShareError } from '../../src/lib/share/shareError';
import { launchNativeApp, pressButton, renderApp } from '../support/renderApp';
import { addTripWithNote, failNextCall, holdNextTransfer, shareTrip } from '../support/sharingApps';

async function launchSender() {
  const app = await launchNativeApp();
  const tripId = await addTripWithNote(app);
  return { ...app, tripId, openScreen: () => renderApp(app, 'ShareTrip', { tripId }) };
}

async function openSharedTrip() {
  const sender = await launchSender();
  const code = await shareTrip(sender, sender.tripId);
  await sender.openScreen();
  return { ...sender, code };
}

async function startSharing() {
  await screen.findByText(/to upload/);
  await pressButton('Get Share Code');
}

const confirmSheet = async () => userEvent.press(await screen.findByTestId('confirmation.confirm'));

beforeEach(() => void jest.spyOn(console, 'warn').mockImplementation(() => {}));

test('before sharing, it shows what the recipient gets and its size', async () => {
  const sender = await launchSender();
  jest.spyOn(sender.runtime.packages, 'estimateTripPackageSize').mockResolvedValue(48e6);
  await sender.openScreen();
  expect(await screen.findByText('About 48 MB to upload')).toBeOnTheScreen();
  expect(screen.getByText('1 text note')).toBeOnTheScreen();
});

test('sharing ends with the code and its expiry', async () => {
  const { openScreen, runtime, tripId } = await launchSender();
  await openScreen();
  await startSharing();
  await screen.findByText(/It works until Sat,? 16 Jan, 2:05\spm\./);
  const spokenCode = [...runtime.trips.findTrip(tripId)!.sharedCode!].join(' ');
  expect(screen.getByLabelText(`Share code ${spokenCode}`)).toBeOnTheScreen();
});

describe('the system share sheet', () => {
  test('opens once with a new code', async () => {
    const { openScreen, runtime, services, tripId } = await launchSender();
    await openScreen();
    await startSharing();
    await screen.findByText('Ready to share');
    await act(() => runtime.trips.renameTrip(tripId, 'Renamed'));
    expect(services.systemLog.sharedTexts).toEqual([
      expect.stringContaining(runtime.trips.findTrip(tripId)!.sharedCode!),
    ]);
  });

  test('stays closed for an earlier code', async () => {
    const { services } = await openSharedTrip();
    await screen.findByText('Ready to share');
    expect(services.systemLog.sharedTexts).toEqual([]);
  });

  test('waits until the app is active again', async () => {
    const sender = await launchSender();
    const { lifecycle, systemLog } = sender.services;
    await sender.openScreen();
    await act(async () => lifecycle.setVisibility('background'));
    await act(() => shareTrip(sender, sender.tripId));
    const backgroundCount = systemLog.sharedTexts.length;
    await act(async () => lifecycle.setVisibility('active'));
    expect([backgroundCount, systemLog.sharedTexts.length]).toEqual([0, 1]);
  });
});

test('offline, it says so and sharing is disabled', async () => {
  const { openScreen, services } = await launchSender();
  services.networkConditions.setState({ network: 'offline' });
  await openScreen();
  await screen.findByText(/to upload/);
  expect(screen.getByText('Needs a connection.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Get Share Code' })).toBeDisabled();
});

test('over 500 MB, it gives the reason and sharing is disabled', async () => {
  const sender = await launchSender();
  jest.spyOn(sender.runtime.packages, 'estimateTripPackageSize').mockResolvedValue(612e6);
  await sender.openScreen();
  expect(await screen.findByText(/A shared trip can be up to 500 MB/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Get Share Code' })).toBeDisabled();
});

describe('a trip with too many points', () => {
  beforeEach(async () => {
    const { runtime, tripId, openScreen } = await launchSender();
    await runtime.trips.updateTrip(tripId, { pointCount: 400_001 });
    await openScreen();
    await startSharing();
    await screen.findByText('This trip is too long');
  });

  test('is refused with the limit', () => {
    expect(
      screen.getByText('A package holds up to 400,000 track points. Your trip is safe on this phone.'),
    ).toBeOnTheScreen();
  });

  test('offers no Retry', () => {
    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  });
});

test('a trip that cannot be read offers Retry', async () => {
  const sender = await launchSender();
  jest
    .spyOn(sender.runtime.packages, 'estimateTripPackageSize')
    .mockRejectedValueOnce(new Error('read failed'));
  await sender.openScreen();
  await pressButton('Retry');
  expect(await screen.findByText(/to upload/)).toBeOnTheScreen();
});

describe('during the upload', () => {
  async function openHeldUpload() {
    const sender = await launchSender();
    const heldTransfer = holdNextTransfer(sender, 'put');
    await sender.openScreen();
    await startSharing();
    await screen.findByText('Uploading…');
    return { ...sender, transfer: await heldTransfer };
  }

  test('it shows the progress', async () => {
    const { transfer } = await openHeldUpload();
    act(() => transfer.onProgress(0.42));
    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 42 });
  });

  test('the screen stays awake', async () => {
    const { services } = await openHeldUpload();
    expect(services.systemLog.awakeTags).toContain('sharing');
  });

  test('Cancel returns to the offer', async () => {
    await openHeldUpload();
    await pressButton('Cancel');
    expect(await screen.findByText(/to upload/)).toBeOnTheScreen();
  });
});

test.each([
  ['rateLimited', 61, /Try again in 2 minutes\./],
  ['quotaExceeded', 5 * 3600 + 1, /Try again in 6 hours,/],
] as const)('%s says when to try again', async (reason, retryAfterS, expectedText) => {
  const sender = await launchSender();
  failNextCall(sender, 'createShare', new ShareError(reason, 'limit', retryAfterS));
  await sender.openScreen();
  await startSharing();
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

describe('with a live code', () => {
  test('Send Code shares a message from which Receive reads the code', async () => {
    const { services, code } = await openSharedTrip();
    await pressButton('Send Code');
    expect(services.systemLog.sharedTexts.map(normalizeCodeInput)).toEqual([code]);
  });

  test('Copy copies the code alone', async () => {
    const { services, code } = await openSharedTrip();
    await pressButton('Copy');
    expect(services.systemLog.copiedTexts).toEqual([code]);
  });

  test('an unchanged trip is offered no new code', async () => {
    const { runtime, tripId } = await openSharedTrip();
    await act(() => runtime.waypoints.loadWaypoints(tripId));
    expect(screen.queryByText('This trip has changed')).toBeNull();
  });

  test('an edited trip gets a new code on request', async () => {
    const { runtime, tripId } = await openSharedTrip();
    await act(() => runtime.trips.renameTrip(tripId, 'Shark Island'));
    await pressButton('Get New Code');
    await confirmSheet();
    await waitFor(() => {
      expect(findMemoryShare(runtime.trips.findTrip(tripId)?.sharedCode ?? '')?.preview.name).toBe(
        'Shark Island',
      );
    });
  });

  test('Stop Sharing returns to the offer', async () => {
    await openSharedTrip();
    await pressButton('Stop Sharing');
    await confirmSheet();
    expect(await screen.findByText(/to upload/)).toBeOnTheScreen();
  });

  test('offline, Stop Sharing says that the code still works', async () => {
    const { services } = await openSharedTrip();
    services.networkConditions.setState({ network: 'offline' });
    await pressButton('Stop Sharing');
    await confirmSheet();
    expect(await screen.findByText(/Needs a connection\.\sThe code still works\./)).toBeOnTheScreen();
  });
});

test('an expired code is not shown', async () => {
  const sender = await launchSender();
  await shareTrip(sender, sender.tripId);
  sender.services.clock.advanceTime(7 * millisecondsInDay);
  await sender.openScreen();
  expect(await screen.findByText(/to upload/)).toBeOnTheScreen();
});

test('a deleted trip has its own message', async () => {
  const { openScreen, runtime, tripId } = await launchSender();
  await runtime.trips.removeTrip(tripId);
  await openScreen();
  expect(screen.getByText('This trip is no longer here')).toBeOnTheScreen();
});
