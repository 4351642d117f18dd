import { millisecondsInDay } from 'date-fns/constants';

import { launchHeadlessApp, type HeadlessApp } from '../../../dev/standIns/headlessApp';
import { findMemoryShare } from '../../../dev/standIns/sharing/memoryShareServer';
import { TEMPORARY_DIRECTORY } from '../../../src/lib/model/filePath';
import { STALL_TIMEOUT_MS } from '../../../src/store/sharing/runTransfer';
import { holdNextTransfer, launchSharedSender } from '../../support/sharingApps';

const getTrips = ({ runtime }: HeadlessApp) => runtime.trips.state.getState().trips;

async function launchRecipient() {
  const sender = await launchSharedSender();
  const app = await launchHeadlessApp();
  return { ...app, sender, code: sender.code, receiver: app.runtime.sharing.receiver };
}

async function launchAtPreview() {
  const recipient = await launchRecipient();
  await recipient.receiver.findTrip(recipient.code);
  return recipient;
}

async function startHeldDownload() {
  const recipient = await launchAtPreview();
  const heldTransfer = holdNextTransfer(recipient, 'get');
  const save = recipient.receiver.saveTrip();
  return { ...recipient, save, transfer: await heldTransfer };
}

beforeEach(() => void jest.spyOn(console, 'warn').mockImplementation(() => {}));

describe('finding a trip', () => {
  test('previews its name, date and size, and saves nothing yet', async () => {
    const recipient = await launchAtPreview();
    expect(recipient.receiver.state.getState()).toMatchObject({
      phase: 'previewing',
      preview: {
        name: 'Rose Bay',
        startedAt: '2027-01-09T03:05:00.000Z',
        sizeBytes: findMemoryShare(recipient.code)?.packageBytes?.length,
      },
    });
    expect(getTrips(recipient)).toEqual([]);
  });

  test('fails for an expired code', async () => {
    const { receiver, services, code } = await launchRecipient();
    services.clock.advanceTime(7 * millisecondsInDay);
    await receiver.findTrip(code);
    expect(receiver.state.getState()).toMatchObject({ phase: 'lookupFailed', error: { reason: 'notFound' } });
  });

  test('fails without a call for a code outside the alphabet', async () => {
    const { receiver, services } = await launchRecipient();
    const call = jest.spyOn(services.shareApi, 'call');
    await receiver.findTrip('ABC101');
    expect(receiver.state.getState()).toMatchObject({ error: { reason: 'notFound' } });
    expect(call).not.toHaveBeenCalled();
  });

  test('fails offline', async () => {
    const { receiver, services, code } = await launchRecipient();
    services.networkConditions.setState({ network: 'offline' });
    await receiver.findTrip(code);
    expect(receiver.state.getState()).toMatchObject({ error: { reason: 'offline' } });
  });

  test('ignores the answer for a code that has been changed since', async () => {
    const { receiver, code } = await launchRecipient();
    await Promise.all([receiver.findTrip(code), receiver.reset()]);
    expect(receiver.state.getState()).toEqual({ phase: 'entering' });
  });
});

describe('Save', () => {
  test("adds the sender's own trip as received, without the code", async () => {
    const recipient = await launchAtPreview();
    await recipient.receiver.saveTrip();
    expect(getTrips(recipient)).toMatchObject([{ name: 'Rose Bay', origin: 'received', sharedCode: null }]);
  });

  test('brings the notes', async () => {
    const { receiver, runtime } = await launchAtPreview();
    const savedTrip = await receiver.saveTrip();
    expect(await runtime.waypoints.loadWaypoints(savedTrip!.id)).toMatchObject([
      { notes: [{ text: 'Glassy water' }] },
    ]);
  });

  test('leaves no temporary file', async () => {
    const { receiver, services } = await launchAtPreview();
    await receiver.saveTrip();
    expect(await services.files.listFiles(TEMPORARY_DIRECTORY)).toEqual([]);
  });

  test('tapped twice adds one trip', async () => {
    const recipient = await launchAtPreview();
    await Promise.all([recipient.receiver.saveTrip(), recipient.receiver.saveTrip()]);
    expect(getTrips(recipient)).toHaveLength(1);
  });

  test("on the sender's phone adds a copy and keeps the original", async () => {
    const sender = await launchSharedSender();
    await sender.runtime.sharing.receiver.findTrip(sender.code);
    await sender.runtime.sharing.receiver.saveTrip();
    expect(
      getTrips(sender)
        .map(({ origin }) => origin)
        .sort(),
    ).toEqual(['own', 'received']);
  });

  test('fails for a code that was revoked after the preview', async () => {
    const { receiver, sender } = await launchAtPreview();
    await sender.runtime.sharing.sender.stopSharing(sender.tripId);
    expect(await receiver.saveTrip()).toBeNull();
    expect(receiver.state.getState()).toMatchObject({ phase: 'lookupFailed', error: { reason: 'notFound' } });
  });

  test('succeeds on Retry after a refusal', async () => {
    const { receiver, services } = await launchAtPreview();
    services.networkConditions.setState({ packageStore: 'refusing' });
    expect(await receiver.saveTrip()).toBeNull();
    services.networkConditions.setState({ packageStore: 'normal' });
    expect(await receiver.saveTrip()).toMatchObject({ name: 'Rose Bay' });
  });

  test('downloads nothing to a phone without space', async () => {
    const { receiver, services } = await launchAtPreview();
    const get = jest.spyOn(services.packageStore, 'get');
    services.files.setAvailableBytes(100);
    await receiver.saveTrip();
    expect(receiver.state.getState()).toMatchObject({
      phase: 'saveFailed',
      error: { code: 'insufficientSpace' },
    });
    expect(get).not.toHaveBeenCalled();
  });

  test('treats a short download as a connection fault', async () => {
    const { receiver, code } = await launchAtPreview();
    const share = findMemoryShare(code)!;
    share.packageBytes = share.packageBytes!.slice(0, 100);
    await receiver.saveTrip();
    expect(receiver.state.getState()).toMatchObject({
      phase: 'saveFailed',
      error: { reason: 'unreachable' },
    });
  });

  test('rejects a package that is no zip', async () => {
    const recipient = await launchAtPreview();
    findMemoryShare(recipient.code)!.packageBytes!.fill(0);
    await recipient.receiver.saveTrip();
    expect(recipient.receiver.state.getState()).toMatchObject({ error: { code: 'unrecognised' } });
    expect(getTrips(recipient)).toEqual([]);
  });
});

describe('a download that never settles', () => {
  test('fails as a stall', async () => {
    const { receiver, services, save } = await startHeldDownload();
    services.clock.advanceTime(STALL_TIMEOUT_MS);
    await save;
    expect(receiver.state.getState()).toMatchObject({ phase: 'saveFailed', error: { reason: 'timeout' } });
  });

  test('returns to the preview on Cancel, whatever progress follows', async () => {
    const { receiver, save, transfer } = await startHeldDownload();
    receiver.cancelSave();
    transfer.onProgress(0.9);
    await save;
    expect(receiver.state.getState().phase).toBe('previewing');
  });

  test('leaves no file and no trip after Cancel', async () => {
    const recipient = await startHeldDownload();
    await recipient.transfer.finishSilently();
    recipient.receiver.cancelSave();
    await recipient.save;
    expect(await recipient.services.files.listFiles(TEMPORARY_DIRECTORY)).toEqual([]);
    expect(getTrips(recipient)).toEqual([]);
  });
});
