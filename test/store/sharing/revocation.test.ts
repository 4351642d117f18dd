import { millisecondsInDay } from 'date-fns/constants';

import { relaunchHeadlessApp } from '../../../dev/standIns/headlessApp';
import { findMemoryShare } from '../../../dev/standIns/sharing/memoryShareServer';
import { ShareError } from '../../../src/lib/share/shareError';
import { deleteTrip } from '../../../src/store/workflows/deleteTrip';
import {
  addTripWithNote,
  failNextCall,
  holdNextTransfer,
  launchSender,
  launchSharedSender,
  shareTrip,
} from '../../support/sharingApps';

beforeEach(() => void jest.spyOn(console, 'warn').mockImplementation(() => {}));

test('Stop Sharing revokes the code and deletes the package', async () => {
  const { runtime, tripId, code } = await launchSharedSender();
  await runtime.sharing.sender.stopSharing(tripId);
  expect(findMemoryShare(code)).toMatchObject({ status: 'expired', packageBytes: null });
});

test("Stop Sharing clears the trip's code", async () => {
  const { runtime, tripId } = await launchSharedSender();
  await runtime.sharing.sender.stopSharing(tripId);
  expect(runtime.trips.findTrip(tripId)).toMatchObject({ sharedCode: null, shareExpiresAt: null });
});

test('offline, Stop Sharing rejects and keeps the code', async () => {
  const { runtime, services, tripId, code } = await launchSharedSender();
  services.networkConditions.setState({ network: 'offline' });
  await expect(runtime.sharing.sender.stopSharing(tripId)).rejects.toMatchObject({ reason: 'offline' });
  expect(runtime.trips.findTrip(tripId)?.sharedCode).toBe(code);
});

test('the phone deletes a package that the server could not', async () => {
  const { runtime, services, tripId } = await launchSharedSender();
  const deleteTarget = { url: 'https://store.invalid/package', headers: {} };
  jest.spyOn(services.shareApi, 'call').mockResolvedValue({ deleteTarget });
  const deletePackage = jest.spyOn(services.packageStore, 'delete').mockResolvedValue();
  await runtime.sharing.sender.stopSharing(tripId);
  expect(deletePackage).toHaveBeenCalledWith(deleteTarget);
});

test('a share that the server no longer has counts as revoked', async () => {
  const sender = await launchSharedSender();
  failNextCall(sender, 'revokeShare', new ShareError('notOwner', 'removed'));
  expect(await sender.runtime.sharing.revokeTripShare(sender.tripId)).toBe(true);
});

test('an expired code is forgotten at the next launch', async () => {
  const sender = await launchSharedSender();
  sender.services.clock.advanceTime(7 * millisecondsInDay);
  const { runtime } = await relaunchHeadlessApp(sender);
  expect(runtime.database.listIds('shares')).toEqual([]);
  expect(runtime.trips.findTrip(sender.tripId)?.sharedCode).toBeNull();
});

describe('deleting a trip', () => {
  test('revokes its code', async () => {
    const { runtime, tripId, code } = await launchSharedSender();
    expect(await deleteTrip(runtime, tripId)).toEqual({ hasLiveShare: false });
    expect(findMemoryShare(code)?.status).toBe('expired');
  });

  test('offline reports the code that still works', async () => {
    const { runtime, services, tripId } = await launchSharedSender();
    services.networkConditions.setState({ network: 'offline' });
    expect(await deleteTrip(runtime, tripId)).toEqual({ hasLiveShare: true });
  });

  test('offline reports nothing for a code that has expired', async () => {
    const { runtime, services, tripId } = await launchSharedSender();
    services.clock.advanceTime(7 * millisecondsInDay);
    services.networkConditions.setState({ network: 'offline' });
    expect(await deleteTrip(runtime, tripId)).toEqual({ hasLiveShare: false });
  });

  test('that was never shared calls no server', async () => {
    const { runtime, services, tripId } = await launchSender();
    const call = jest.spyOn(services.shareApi, 'call');
    await deleteTrip(runtime, tripId);
    expect(call).not.toHaveBeenCalled();
  });

  test('aborts its upload', async () => {
    const sender = await launchSender();
    const heldTransfer = holdNextTransfer(sender, 'put');
    void sender.runtime.sharing.sender.shareTrip(sender.tripId);
    const { signal } = await heldTransfer;
    await deleteTrip(sender.runtime, sender.tripId);
    expect(signal.aborted).toBe(true);
  });
});

describe('revokeAllShares', () => {
  test('revokes the code of a trip that was deleted offline', async () => {
    const { tripId, code, ...app } = await launchSharedSender();
    app.services.networkConditions.setState({ network: 'offline' });
    await deleteTrip(app.runtime, tripId);
    const { runtime } = await relaunchHeadlessApp(app);
    expect(await runtime.sharing.revokeAllShares()).toBe(true);
    expect(findMemoryShare(code)?.status).toBe('expired');
  });

  test('reports one failure and still revokes the other code', async () => {
    const sender = await launchSharedSender();
    const codes = [sender.code, await shareTrip(sender, await addTripWithNote(sender))];
    failNextCall(sender, 'revokeShare', new ShareError('unreachable', 'fault'));
    expect(await sender.runtime.sharing.revokeAllShares()).toBe(false);
    expect(codes.map((code) => findMemoryShare(code)?.status).sort()).toEqual(['expired', 'ready']);
  });

  test('aborts a download', async () => {
    const app = await launchSharedSender();
    const heldTransfer = holdNextTransfer(app, 'get');
    await app.runtime.sharing.receiver.findTrip(app.code);
    void app.runtime.sharing.receiver.saveTrip();
    const { signal } = await heldTransfer;
    await app.runtime.sharing.revokeAllShares();
    expect(signal.aborted).toBe(true);
  });
});
