import { relaunchHeadlessApp, type HeadlessApp } from '../../../dev/standIns/headlessApp';
import { findMemoryShare } from '../../../dev/standIns/sharing/memoryShareServer';
import { TEMPORARY_DIRECTORY } from '../../../src/lib/model/filePath';
import { ShareError } from '../../../src/lib/share/shareError';
import { STALL_TIMEOUT_MS } from '../../../src/store/sharing/runTransfer';
import {
  failNextCall,
  holdNextTransfer,
  launchSender,
  launchSharedSender,
  shareTrip,
} from '../../support/sharingApps';

type Sender = HeadlessApp & { tripId: string };

const getUpload = ({ runtime, tripId }: Sender) =>
  runtime.sharing.sender.state.getState().uploadsByTripId[tripId];
const getRecords = ({ runtime }: HeadlessApp) => runtime.sharing.state.getState().records;
const getSharedCode = ({ runtime, tripId }: Sender) => runtime.trips.findTrip(tripId)?.sharedCode;
const createFailure = (reason: string) => ({ phase: 'failed', error: { reason } });

async function startHeldUpload() {
  const sender = await launchSender();
  const heldTransfer = holdNextTransfer(sender, 'put');
  const upload = sender.runtime.sharing.sender.shareTrip(sender.tripId);
  const transfer = await heldTransfer;
  return { ...sender, upload, transfer, code: getRecords(sender)[0]!.code };
}

beforeEach(() => void jest.spyOn(console, 'warn').mockImplementation(() => {}));

describe('a successful upload', () => {
  test('gives the trip a code that expires in 7 days', async () => {
    const { runtime, tripId } = await launchSharedSender();
    expect(runtime.trips.findTrip(tripId)).toMatchObject({
      sharedCode: expect.stringMatching(/^\w{6}$/),
      shareExpiresAt: '2027-01-16T14:05:00.000Z',
    });
  });

  test('passes through preparing, uploading and finishing', async () => {
    const sender = await launchSender();
    const phases = new Set<string | undefined>();
    sender.runtime.sharing.sender.state.subscribe(() => phases.add(getUpload(sender)?.phase));
    await shareTrip(sender, sender.tripId);
    expect([...phases]).toEqual(['preparing', 'uploading', 'finishing', undefined]);
  });

  test('leaves no temporary file', async () => {
    const { services } = await launchSharedSender();
    expect(await services.files.listFiles(TEMPORARY_DIRECTORY)).toEqual([]);
  });

  test('is remembered after a relaunch', async () => {
    const sender = await launchSharedSender();
    expect(getRecords(await relaunchHeadlessApp(sender))).toMatchObject([{ code: sender.code }]);
  });

  test('is started once by two taps', async () => {
    const sender = await launchSender();
    const call = jest.spyOn(sender.services.shareApi, 'call');
    await Promise.all([shareTrip(sender, sender.tripId), shareTrip(sender, sender.tripId)]);
    expect(call.mock.calls.map(([name]) => name)).toEqual(['createShare', 'completeShare']);
  });

  test("is learnt from the share's document when the answer to completeShare is lost", async () => {
    const sender = await launchSender();
    failNextCall(sender, 'completeShare', new ShareError('timeout', 'lost'), { isAfterEffect: true });
    expect(findMemoryShare(await shareTrip(sender, sender.tripId))?.status).toBe('ready');
  });
});

describe('a new code', () => {
  test('revokes the earlier one', async () => {
    const sender = await launchSharedSender();
    const newCode = await shareTrip(sender, sender.tripId);
    expect(findMemoryShare(sender.code)?.status).toBe('expired');
    expect(getRecords(sender)).toMatchObject([{ code: newCode }]);
  });

  test('that the rate limit refuses leaves the earlier one working', async () => {
    const sender = await launchSharedSender();
    failNextCall(sender, 'createShare', new ShareError('rateLimited', 'limit', 60));
    await shareTrip(sender, sender.tripId);
    expect(findMemoryShare(sender.code)?.status).toBe('ready');
  });

  test('is not issued while the earlier one cannot be revoked', async () => {
    const sender = await launchSharedSender();
    failNextCall(sender, 'revokeShare', new ShareError('unreachable', 'fault'));
    expect(await shareTrip(sender, sender.tripId)).toBe(sender.code);
    expect(getUpload(sender)).toMatchObject(createFailure('unreachable'));
  });
});

describe('offline', () => {
  test('sharing fails, and nothing is sent when the connection returns', async () => {
    const sender = await launchSender();
    const call = jest.spyOn(sender.services.shareApi, 'call');
    sender.services.networkConditions.setState({ network: 'offline' });
    await shareTrip(sender, sender.tripId);
    sender.services.networkConditions.setState({ network: 'online' });
    await sender.runtime.sharing.sender.resumeShare(sender.tripId);
    expect(getUpload(sender)).toMatchObject(createFailure('offline'));
    expect(call).not.toHaveBeenCalled();
  });

  test('a connection lost during the upload is reported as such', async () => {
    const sender = await startHeldUpload();
    sender.services.networkConditions.setState({ network: 'offline' });
    sender.services.clock.advanceTime(STALL_TIMEOUT_MS);
    await sender.upload;
    expect(getUpload(sender)).toMatchObject(createFailure('offline'));
  });
});

describe('over 500 MB', () => {
  test('by the estimate, no package is built', async () => {
    const sender = await launchSender();
    jest.spyOn(sender.runtime.packages, 'estimateTripPackageSize').mockResolvedValue(500_000_001);
    const buildTripPackage = jest.spyOn(sender.runtime.packages, 'buildTripPackage');
    await shareTrip(sender, sender.tripId);
    expect(getUpload(sender)).toMatchObject(createFailure('tooLarge'));
    expect(buildTripPackage).not.toHaveBeenCalled();
  });

  test('once built, the server is not called', async () => {
    const sender = await launchSender();
    const { packages } = sender.runtime;
    const builtPackage = await packages.buildTripPackage(sender.tripId);
    jest.spyOn(packages, 'buildTripPackage').mockResolvedValue({ ...builtPackage, sizeBytes: 500_000_001 });
    const call = jest.spyOn(sender.services.shareApi, 'call');
    await shareTrip(sender, sender.tripId);
    expect(getUpload(sender)).toMatchObject(createFailure('tooLarge'));
    expect(call).not.toHaveBeenCalled();
  });
});

describe('a failed transfer', () => {
  test.each([
    ['refusing', 'refused'],
    ['unreachable', 'unreachable'],
  ] as const)(
    'to a store that is %s sets the status to failed on both sides',
    async (packageStore, reason) => {
      const sender = await launchSender();
      sender.services.networkConditions.setState({ packageStore });
      await shareTrip(sender, sender.tripId);
      expect(getUpload(sender)).toMatchObject(createFailure(reason));
      expect(findMemoryShare(getRecords(sender)[0]!.code)?.status).toBe('failed');
    },
  );

  test('is retried under a new code', async () => {
    const sender = await launchSender();
    sender.services.networkConditions.setState({ packageStore: 'refusing' });
    await shareTrip(sender, sender.tripId);
    const failedCode = getRecords(sender)[0]!.code;
    sender.services.networkConditions.setState({ packageStore: 'normal' });
    const code = await shareTrip(sender, sender.tripId);
    expect(code).not.toBe(failedCode);
    expect(getRecords(sender)).toMatchObject([{ code }]);
  });

  test('is not repeated by Retry when only completeShare failed', async () => {
    const sender = await launchSender();
    const put = jest.spyOn(sender.services.packageStore, 'put');
    failNextCall(sender, 'completeShare', new ShareError('timeout', 'lost'));
    await shareTrip(sender, sender.tripId);
    expect(findMemoryShare(await shareTrip(sender, sender.tripId))?.status).toBe('ready');
    expect(put).toHaveBeenCalledTimes(1);
  });
});

describe('a stall', () => {
  test('fails the upload and aborts the transfer', async () => {
    const sender = await startHeldUpload();
    sender.services.clock.advanceTime(STALL_TIMEOUT_MS);
    await sender.upload;
    expect(getUpload(sender)).toMatchObject(createFailure('timeout'));
    expect(sender.transfer.signal.aborted).toBe(true);
  });

  test('is counted from the last progress', async () => {
    const sender = await startHeldUpload();
    sender.services.clock.advanceTime(STALL_TIMEOUT_MS - 1);
    sender.transfer.onProgress(0.5);
    sender.services.clock.advanceTime(STALL_TIMEOUT_MS - 1);
    await new Promise(setImmediate);
    expect(getUpload(sender)).toMatchObject({ phase: 'uploading', fraction: 0.5 });
  });

  test('is not counted in the background', async () => {
    const sender = await startHeldUpload();
    sender.services.lifecycle.setVisibility('background');
    sender.services.clock.advanceTime(10 * STALL_TIMEOUT_MS);
    sender.services.lifecycle.setVisibility('active');
    await new Promise(setImmediate);
    expect(getUpload(sender)?.phase).toBe('uploading');
  });

  test('is not declared when the upload finished while the app slept', async () => {
    const sender = await startHeldUpload();
    sender.services.lifecycle.setVisibility('background');
    await sender.transfer.finishSilently();
    sender.services.lifecycle.setVisibility('active');
    sender.services.clock.advanceTime(STALL_TIMEOUT_MS);
    await sender.upload;
    expect(getSharedCode(sender)).toBe(sender.code);
  });
});

describe('Cancel', () => {
  test('leaves the progress state at once', async () => {
    const sender = await startHeldUpload();
    void sender.runtime.sharing.sender.cancelUpload(sender.tripId);
    expect(getUpload(sender)).toBeUndefined();
  });

  test('revokes the pending share and leaves nothing on the phone', async () => {
    const sender = await startHeldUpload();
    await sender.runtime.sharing.sender.cancelUpload(sender.tripId);
    expect(findMemoryShare(sender.code)?.status).toBe('expired');
    expect(getRecords(sender)).toEqual([]);
    expect(await sender.services.files.listFiles(TEMPORARY_DIRECTORY)).toEqual([]);
  });

  test('while offline is not undone by opening the screen again', async () => {
    const sender = await startHeldUpload();
    await sender.transfer.finishSilently();
    sender.services.networkConditions.setState({ network: 'offline' });
    await sender.runtime.sharing.sender.cancelUpload(sender.tripId);
    sender.services.networkConditions.setState({ network: 'online' });
    await sender.runtime.sharing.sender.resumeShare(sender.tripId);
    expect(getSharedCode(sender)).toBeNull();
  });

  test('followed at once by Share gives one working code', async () => {
    const sender = await startHeldUpload();
    void sender.runtime.sharing.sender.cancelUpload(sender.tripId);
    const code = await shareTrip(sender, sender.tripId);
    expect(findMemoryShare(code)?.status).toBe('ready');
    expect(getRecords(sender)).toMatchObject([{ code }]);
  });
});

describe('after a kill during the upload', () => {
  test('an upload that iOS finished is completed', async () => {
    const { tripId, transfer, code, ...killedApp } = await startHeldUpload();
    await transfer.finishSilently();
    const app = await relaunchHeadlessApp(killedApp);
    await app.runtime.sharing.sender.resumeShare(tripId);
    expect(getSharedCode({ ...app, tripId })).toBe(code);
  });

  test('an unfinished upload is shown as failed', async () => {
    const { tripId, ...killedApp } = await startHeldUpload();
    const app = await relaunchHeadlessApp(killedApp);
    await app.runtime.sharing.sender.resumeShare(tripId);
    expect(getUpload({ ...app, tripId })).toMatchObject(createFailure('notUploaded'));
  });
});

test('nothing is uploaded when the owner token cannot be stored', async () => {
  const sender = await launchSender();
  const put = jest.spyOn(sender.services.packageStore, 'put');
  sender.services.faults.setPlan((_writeIndex, target) => (target.startsWith('shares/') ? 'reject' : null));
  await shareTrip(sender, sender.tripId);
  expect(getUpload(sender)?.phase).toBe('failed');
  expect(put).not.toHaveBeenCalled();
});
