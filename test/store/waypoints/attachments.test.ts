import type { SimulatedMedia } from '../../../dev/standIns/capture/simulatedMediaPicker';
import { settlePromises } from '../../support/fixes';
import { buildLocatedVideo, LOCATION_TAG } from '../../support/videoBoxes';
import {
  addTextNote,
  launchWithWaypoint,
  listFiles,
  listNotes,
  pickMedia,
  readContent,
  relaunch,
  silenceErrorLog,
  type WaypointApp,
} from '../../support/waypointApp';

silenceErrorLog();

const PHOTO: SimulatedMedia = { kind: 'photo', content: 'marlin' };
const LONG_VIDEO: SimulatedMedia = { kind: 'video', content: 'sunset', durationS: 61 };

const readNoteFiles = async (app: WaypointApp) =>
  Promise.all((await listNotes(app)).map(({ filePath }) => app.services.files.readText(filePath!)));

async function launchWithFailedVideo() {
  const app = await launchWithWaypoint();
  app.services.faults.setPlan((_index, key) => (key.includes('/notes/') ? 'reject' : null));
  const outcomes = await pickMedia(app, 'video', [{ kind: 'video', content: 'jump' }]);
  app.services.faults.setPlan(null);
  return { app, outcomes, attachment: (await readContent(app)).attachments[0]! };
}

/** Starts attaching a photo and returns once its encoding has begun and is held. */
async function holdEncoding(app: WaypointApp) {
  const { encodePhoto } = app.services.mediaEncoder;
  let finishEncoding = () => {};
  jest.spyOn(app.services.mediaEncoder, 'encodePhoto').mockImplementationOnce(async (path) => {
    const encodedPhoto = await encodePhoto(path);
    await new Promise<void>((resolve) => (finishEncoding = resolve));
    return encodedPhoto;
  });
  const outcomes = pickMedia(app, 'photo', [PHOTO]);
  await settlePromises();
  return { outcomes, finishEncoding: () => finishEncoding() };
}

describe('attaching', () => {
  test('a photo is stored re-encoded, with a thumbnail and without its original', async () => {
    const app = await launchWithWaypoint();
    await pickMedia(app, 'photo', [PHOTO]);
    const [note] = await listNotes(app);
    const basePath = `documents/media/${app.ref.tripId}/${note!.id}`;
    expect(note).toMatchObject({ filePath: `${basePath}.jpg`, sizeBytes: 'JPEG of marlin'.length });
    expect(listFiles(app)).toEqual([`${basePath}-thumbnail.jpg`, `${basePath}.jpg`]);
  });

  test('a video keeps its duration and gets a poster frame', async () => {
    const app = await launchWithWaypoint();
    await pickMedia(app, 'video', [{ kind: 'video', content: 'jump', durationS: 42 }]);
    const [note] = await listNotes(app);
    expect([note!.durationS, await app.services.files.readText(note!.thumbnailPath!)]).toEqual([
      42,
      'poster of jump',
    ]);
  });

  test('a video whose poster frame fails is kept without one', async () => {
    const app = await launchWithWaypoint();
    await pickMedia(app, 'video', [{ kind: 'video', content: '' }]);
    expect(await listNotes(app)).toMatchObject([{ kind: 'video', thumbnailPath: null }]);
  });

  test('a library selection keeps its order', async () => {
    const app = await launchWithWaypoint();
    await pickMedia(app, 'library', [
      PHOTO,
      { kind: 'video', content: 'jump' },
      { kind: 'photo', content: 'reef' },
    ]);
    expect(await readNoteFiles(app)).toEqual(['JPEG of marlin', 'jump', 'JPEG of reef']);
  });

  test('an unreadable photo does not stop the rest of a selection', async () => {
    const app = await launchWithWaypoint();
    const outcomes = await pickMedia(app, 'library', [{ kind: 'photo', content: '' }, PHOTO]);
    expect(outcomes.map(({ failure }) => failure)).toEqual(['unreadable', null]);
  });

  test('a note added during encoding neither waits for the photo nor overtakes it', async () => {
    const app = await launchWithWaypoint();
    const { outcomes, finishEncoding } = await holdEncoding(app);
    await addTextNote(app, 'Later');
    finishEncoding();
    await outcomes;
    expect((await listNotes(app)).map(({ kind }) => kind)).toEqual(['photo', 'text']);
  });

  test('a double tap opens one picker', async () => {
    const { runtime, services, ref } = await launchWithWaypoint();
    await Promise.all([runtime.waypoints.pickMedia(ref, 'photo'), runtime.waypoints.pickMedia(ref, 'photo')]);
    expect(services.mediaPicker.getOpenCount()).toBe(1);
  });

  test.each([
    ['waypoint', ({ runtime, ref }: WaypointApp) => runtime.waypoints.deleteWaypoint(ref)],
    ['trip', ({ runtime, ref }: WaypointApp) => runtime.trips.removeTrip(ref.tripId)],
  ])('deleting the %s during encoding leaves nothing of the photo', async (_name, deleteOwner) => {
    const app = await launchWithWaypoint();
    const { outcomes, finishEncoding } = await holdEncoding(app);
    await deleteOwner(app);
    finishEncoding();
    expect(await outcomes).toEqual([]);
    expect(app.runtime.database.listKeys(`trips/${app.ref.tripId}/`)).toEqual([]);
    expect(await app.services.files.listFiles('documents/media')).toEqual([]);
  });
});

describe('permission and space', () => {
  test('a denied camera leaves the library usable', async () => {
    const app = await launchWithWaypoint();
    app.services.captureAccess.setAccess('camera', 'denied');
    await expect(pickMedia(app, 'photo', [PHOTO])).rejects.toMatchObject({ code: 'cameraDenied' });
    expect(await pickMedia(app, 'library', [PHOTO])).toMatchObject([{ failure: null }]);
  });

  test('the first use of the camera asks for access', async () => {
    const app = await launchWithWaypoint();
    app.services.captureAccess.setAccess('camera', 'undetermined');
    expect(await pickMedia(app, 'photo', [PHOTO])).toMatchObject([{ failure: null }]);
  });

  test('a picker that rejects reports its source', async () => {
    const { runtime, services, ref } = await launchWithWaypoint();
    jest.spyOn(services.mediaPicker, 'openLibrary').mockRejectedValue(new Error('download failed'));
    await expect(runtime.waypoints.pickMedia(ref, 'library')).rejects.toMatchObject({
      code: 'libraryFailed',
    });
  });

  test('a full phone does not open the camera', async () => {
    const app = await launchWithWaypoint();
    app.services.files.setAvailableBytes(0);
    await expect(pickMedia(app, 'photo', [PHOTO])).rejects.toMatchObject({ code: 'storageFull' });
    expect(app.services.mediaPicker.getOpenCount()).toBe(0);
  });

  test('a phone that fills up behind the camera keeps the photo for Retry', async () => {
    const app = await launchWithWaypoint();
    const { runtime, services, ref } = app;
    services.mediaPicker.setNextResult(
      settlePromises().then(() => (services.files.setAvailableBytes(0), [PHOTO])),
    );
    expect(await runtime.waypoints.pickMedia(ref, 'photo')).toMatchObject([{ failure: 'storageFull' }]);
    services.files.setAvailableBytes(null);
    await runtime.waypoints.saveAttachments(ref.tripId, [(await readContent(app)).attachments[0]!.id]);
    expect(await readNoteFiles(app)).toEqual(['JPEG of marlin']);
  });
});

describe('a failed write', () => {
  test('is reported and shows no note', async () => {
    const { app, outcomes } = await launchWithFailedVideo();
    expect([outcomes[0]!.failure, await listNotes(app)]).toEqual(['writeFailed', []]);
  });

  test('is completed at the next launch', async () => {
    const app = await relaunch((await launchWithFailedVideo()).app);
    expect(await app.runtime.waypoints.recoverCaptures()).toEqual([{ ...app.ref, failure: null }]);
    expect(await readNoteFiles(app)).toEqual(['jump']);
  });

  test('can be discarded with its files', async () => {
    const { app, attachment } = await launchWithFailedVideo();
    await app.runtime.waypoints.discardAttachment(app.ref.tripId, attachment.id);
    expect([listFiles(app), (await readContent(await relaunch(app))).attachments]).toEqual([[], []]);
  });

  test('of Discard does not delete the note that Retry then saves', async () => {
    const { app, attachment } = await launchWithFailedVideo();
    app.services.faults.setPlan((writeIndex) => (writeIndex === 1 ? 'reject' : null));
    await expect(app.runtime.waypoints.discardAttachment(app.ref.tripId, attachment.id)).rejects.toThrow(
      'injected',
    );
    await app.runtime.waypoints.saveAttachments(app.ref.tripId, [attachment.id]);
    expect(await readNoteFiles(await relaunch(app))).toEqual(['jump']);
  });
});

test('a video loses its location', async () => {
  const app = await launchWithWaypoint();
  await pickMedia(app, 'library', [{ kind: 'video', content: Uint8Array.from(buildLocatedVideo()) }]);
  const [content] = await readNoteFiles(app);
  expect([content!.includes('frames'), content!.includes(LOCATION_TAG)]).toEqual([true, false]);
});

describe('the video limit', () => {
  test('allows the frames that a camera writes past 60 s', async () => {
    const app = await launchWithWaypoint();
    expect(await pickMedia(app, 'video', [{ kind: 'video', durationS: 60.07 }])).toMatchObject([
      { failure: null },
    ]);
  });

  test('refuses a longer library video and removes the copy', async () => {
    const app = await launchWithWaypoint();
    expect(await pickMedia(app, 'library', [LONG_VIDEO])).toMatchObject([{ failure: 'tooLong' }]);
    expect(listFiles(app)).toEqual([]);
  });

  test('keeps a longer video that was just filmed, to be shared even after a kill', async () => {
    const firstApp = await launchWithWaypoint();
    await pickMedia(firstApp, 'video', [LONG_VIDEO]);
    const app = await relaunch(firstApp);
    expect(await app.runtime.waypoints.recoverCaptures()).toMatchObject([{ failure: 'tooLong' }]);
    await app.runtime.waypoints.shareAttachment(app.ref.tripId, (await readContent(app)).attachments[0]!);
    expect(await app.services.files.readText(app.services.systemLog.sharedFiles[0]!)).toBe('sunset');
  });

  test('refuses a video of unknown duration', async () => {
    const app = await launchWithWaypoint();
    expect(await pickMedia(app, 'library', [{ kind: 'video', durationS: null }])).toMatchObject([
      { failure: 'unreadable' },
    ]);
  });
});

test('attaching a photo reads no record', async () => {
  const app = await launchWithWaypoint();
  await listNotes(app);
  const getValues = jest.spyOn(app.services.keyValueStore, 'getValues');
  await pickMedia(app, 'photo', [{ kind: 'photo' }]);
  expect(getValues.mock.calls).toEqual([]);
});
