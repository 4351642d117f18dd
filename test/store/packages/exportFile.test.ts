import { range } from 'd3-array';
import { unzipSync } from 'fflate';

import { launchHeadlessApp, relaunchHeadlessApp, type HeadlessApp } from '../../../dev/standIns/headlessApp';
import { CancellationError } from '../../../src/lib/async/task';
import type { FilePath } from '../../../src/lib/model/filePath';
import { buildHoleshot } from '../../support/holeshotRecords';
import {
  buildPackageBytes,
  buildTripSeed,
  exportSeed,
  listStoredItems,
  readManifestText,
  storeTrip,
} from '../../support/packages';
import { buildWaypoint } from '../../support/records';

const AWKWARD_NAME = '7/4 10:30 "Bay" 50% 🎣';

async function launchWithTrip(seed = buildTripSeed(), platform: 'ios' | 'android' = 'ios') {
  const app = await launchHeadlessApp({ platform });
  const { id } = await storeTrip(app, seed);
  return { app, subject: { type: 'trip', id } as const };
}

const exportTrip = (app: HeadlessApp, id: string) =>
  app.runtime.packages.exportFile({ type: 'trip', id }, 'zip');

test('a package holds the manifest and the media that its notes name', async () => {
  const seed = buildTripSeed();
  const [photo, , video, memo] = seed.notes.map(({ id }) => id);
  const { bytes } = await exportSeed(seed);
  expect(Object.keys(unzipSync(bytes))).toEqual([
    'manifest.json',
    `media/${photo}.jpg`,
    `media/${photo}-thumbnail.jpg`,
    `media/${video}.mov`,
    `media/${memo}.m4a`,
  ]);
});

test('a manifest holds no share code, device id or local path', async () => {
  const { app, subject } = await launchWithTrip(
    buildTripSeed({ sharedCode: 'K7MW4R', shareExpiresAt: '2027-01-16T00:00:00.000Z' }),
  );
  const { deviceId } = app.runtime.settings.state.getState();
  const text = readManifestText(await buildPackageBytes(app, subject.id));
  expect(text).not.toMatch(new RegExp(`K7MW4R|share|documents/|${deviceId}`));
});

test('two trips of one awkward name give two files that are valid on Windows', async () => {
  const { app, subject } = await launchWithTrip(buildTripSeed({ name: AWKWARD_NAME }));
  const secondTrip = await storeTrip(app, buildTripSeed({ name: AWKWARD_NAME }));
  const results = [await exportTrip(app, subject.id), await exportTrip(app, secondTrip.id)];
  expect(results.map(({ file }) => file.name)).toEqual([
    '2027-01-09 7-4 10-30 Bay 50% 🎣.zip',
    '2027-01-09 7-4 10-30 Bay 50% 🎣 (2).zip',
  ]);
});

test('a trip with an awkward name imports from the directory with the exact name', async () => {
  const { app, subject } = await launchWithTrip(buildTripSeed({ name: AWKWARD_NAME }));
  const { file } = await exportTrip(app, subject.id);
  const { id } = await app.runtime.packages.importDirectoryFile(file);
  expect(app.runtime.trips.findTrip(id)?.name).toBe(AWKWARD_NAME);
});

test('an exported holeshot returns with identical samples after its deletion', async () => {
  const { runtime } = await launchHeadlessApp();
  const { holeshot, samples } = buildHoleshot({ isApproximate: true, notes: 'Half a tank' });
  await runtime.holeshots.addHoleshot(holeshot, samples);
  const { file } = await runtime.packages.exportFile({ type: 'holeshot', id: holeshot.id }, 'zip');
  await runtime.holeshots.removeHoleshot(holeshot.id);
  await runtime.packages.importDirectoryFile(file);
  expect(await runtime.holeshots.readHoleshot(holeshot.id)).toEqual({ holeshot, samples });
});

test('a GPX export holds every point', async () => {
  const { app, subject } = await launchWithTrip(buildTripSeed({}, 5000));
  const { file } = await app.runtime.packages.exportFile(subject, 'gpx');
  expect((await app.services.files.readText(file.uri as FilePath)).match(/<trkpt /g)).toHaveLength(5000);
});

test('an export adds its file and nothing else', async () => {
  const { app, subject } = await launchWithTrip();
  const earlierItems = listStoredItems(app);
  const { file } = await exportTrip(app, subject.id);
  expect(listStoredItems(app)).toEqual([...earlierItems, file.uri].sort());
});

test('a note whose file is gone is left out and counted', async () => {
  const seed = buildTripSeed();
  const { app, subject } = await launchWithTrip(seed);
  await app.services.files.remove(seed.notes[2]!.filePath!);
  const { file, missingMediaCount } = await exportTrip(app, subject.id);
  const { notes } = JSON.parse(readManifestText(await app.services.files.readBytes(file.uri as FilePath)));
  expect([missingMediaCount, notes.map(({ kind }) => kind)]).toEqual([1, ['photo', 'text', 'audio']]);
});

test('a damaged chunk of the track is counted', async () => {
  const { app, subject } = await launchWithTrip(buildTripSeed({}, 300));
  app.services.disk.valuesByKey.set(`trips/${subject.id}/track/1`, '{');
  expect((await exportTrip(app, subject.id)).unreadableRecordCount).toBe(1);
});

test('a damaged chunk of the track ends its segment', async () => {
  const { app, subject } = await launchWithTrip(buildTripSeed({}, 300));
  app.services.disk.valuesByKey.set(`trips/${subject.id}/track/1`, '{');
  const { file } = await exportTrip(app, subject.id);
  const { points } = JSON.parse(readManifestText(await app.services.files.readBytes(file.uri as FilePath)));
  expect(points[120].segmentIndex).toBeGreaterThan(points[119].segmentIndex);
});

test('a damaged note is counted', async () => {
  const seed = buildTripSeed();
  const { app, subject } = await launchWithTrip(seed);
  app.services.disk.valuesByKey.set(`trips/${subject.id}/notes/${seed.notes[1]!.id}`, '{');
  expect((await exportTrip(app, subject.id)).unreadableRecordCount).toBe(1);
});

test('a file that has gone leaves the list when its import fails', async () => {
  const { app, subject } = await launchWithTrip();
  const { file } = await exportTrip(app, subject.id);
  await app.services.files.remove(file.uri as FilePath);
  await expect(app.runtime.packages.importDirectoryFile(file)).rejects.toThrow();
  expect(app.runtime.packages.state.getState()).toMatchObject({ files: [] });
});

test('the estimate of a package counts its media', async () => {
  const seed = buildTripSeed();
  const { app, subject } = await launchWithTrip(seed);
  await app.services.files.writeBytes(seed.notes[2]!.filePath!, new Uint8Array(3e6));
  expect((await app.runtime.packages.estimateTripPackageSize(subject.id)) / 1e6).toBeCloseTo(3, 1);
});

test.each([
  ['tooManyPoints', buildTripSeed({ pointCount: 400_001 })],
  [
    'tooManyEntries',
    { ...buildTripSeed(), waypoints: range(5001).map(() => buildWaypoint(crypto.randomUUID())) },
  ],
])('a trip over a limit is refused with %s before anything is written', async (code, seed) => {
  const { app, subject } = await launchWithTrip(seed);
  app.services.faults.setPlan(null);
  await expect(exportTrip(app, subject.id)).rejects.toMatchObject({ code });
  expect(app.services.faults.getWriteCount()).toBe(0);
});

test('too little free space has its own refusal', async () => {
  const { app, subject } = await launchWithTrip();
  app.services.files.setAvailableBytes(1e6);
  await expect(exportTrip(app, subject.id)).rejects.toMatchObject({ code: 'insufficientSpace' });
});

test('a trip that is still recording is refused', async () => {
  const { app, subject } = await launchWithTrip(buildTripSeed({ status: 'recording', endedAt: null }));
  await expect(exportTrip(app, subject.id)).rejects.toThrow('no saved trip');
});

test.each([0.01, 0.95, 1])(
  'an export that is cancelled at progress %d leaves nothing',
  async (cancelFraction) => {
    const { app, subject } = await launchWithTrip(buildTripSeed({}, 9000));
    const earlierItems = listStoredItems(app);
    const controller = new AbortController();
    const onProgress = (fraction: number) => fraction >= cancelFraction && controller.abort();
    await expect(
      app.runtime.packages.exportFile(subject, 'zip', { signal: controller.signal, onProgress }),
    ).rejects.toThrow(CancellationError);
    expect(listStoredItems(app)).toEqual(earlierItems);
  },
);

test('a package build that is cancelled at its end leaves no file', async () => {
  const { app, subject } = await launchWithTrip();
  const earlierItems = listStoredItems(app);
  const controller = new AbortController();
  const onProgress = (fraction: number) => fraction === 1 && controller.abort();
  await expect(
    app.runtime.packages.buildTripPackage(subject.id, { signal: controller.signal, onProgress }),
  ).rejects.toThrow(CancellationError);
  expect(listStoredItems(app)).toEqual(earlierItems);
});

test('sharing keeps only the latest copy, under the name of its file', async () => {
  const { app, subject } = await launchWithTrip();
  await app.runtime.packages.shareFile((await exportTrip(app, subject.id)).file);
  await app.runtime.packages.shareFile((await exportTrip(app, subject.id)).file);
  expect(await app.services.files.listFiles('cache/temporary')).toEqual([
    'cache/temporary/outbox/2027-01-09 Rose Bay (2).zip',
  ]);
});

describe('on Android', () => {
  test('an export is refused until a directory is chosen', async () => {
    const { app, subject } = await launchWithTrip(buildTripSeed(), 'android');
    await expect(exportTrip(app, subject.id)).rejects.toMatchObject({ code: 'directoryUnavailable' });
  });

  test('the chosen directory survives a relaunch', async () => {
    const app = await launchHeadlessApp({ platform: 'android' });
    await app.runtime.packages.chooseDirectory();
    const { runtime } = await relaunchHeadlessApp(app);
    expect(await runtime.packages.refreshDirectory()).toMatchObject({
      status: 'ready',
      displayPath: 'Documents/Boat',
    });
  });

  test('cancelling the picker keeps the earlier directory', async () => {
    const { runtime, services } = await launchHeadlessApp({ platform: 'android' });
    await runtime.packages.chooseDirectory();
    services.packagePickerChoices.directory = null;
    await runtime.packages.chooseDirectory();
    expect(await runtime.packages.refreshDirectory()).toMatchObject({ displayPath: 'Documents/Boat' });
  });

  test('a deleted directory is reported as unavailable', async () => {
    const { runtime, services } = await launchHeadlessApp({ platform: 'android' });
    await runtime.packages.chooseDirectory();
    services.exportDirectory.revokeAccess();
    expect(await runtime.packages.refreshDirectory()).toEqual({ status: 'unavailable' });
  });
});
