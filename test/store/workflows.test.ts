import { launchHeadlessApp, relaunchHeadlessApp, type HeadlessApp } from '../../dev/standIns/headlessApp';
import { deleteAllData } from '../../src/store/workflows/deleteAllData';
import { deleteTrip } from '../../src/store/workflows/deleteTrip';
import { driveBoat } from '../support/fixes';
import { buildHoleshot } from '../support/holeshotRecords';

const EXPORTED_FILE = 'documents/Rose Bay.zip';

/** A shared trip with a photo, a holeshot, a changed setting and an exported file. */
async function launchUsedApp() {
  const app = await launchHeadlessApp();
  const { runtime, services } = app;
  const tripId = await runtime.recording.startTrip();
  await driveBoat(app, { count: 10 });
  await services.files.appendText(`documents/media/${tripId}/photo.jpg`, 'image');
  await runtime.recording.saveTrip('Rose Bay');
  await runtime.sharing.sender.shareTrip(tripId);
  const { holeshot, samples } = buildHoleshot();
  await runtime.holeshots.addHoleshot(holeshot, samples);
  await runtime.settings.updateSettings({ units: 'mph' });
  await services.files.appendText(EXPORTED_FILE, 'package');
  return { app, tripId };
}

const listStoredNames = ({ services: { disk } }: HeadlessApp) => [
  ...disk.valuesByKey.keys(),
  ...disk.partsByPath.keys(),
];

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));

describe('deleteAllData', () => {
  test('leaves only new settings and the exported files', async () => {
    const { app } = await launchUsedApp();
    await deleteAllData(app.runtime);
    expect(listStoredNames(app)).toEqual(['settings/current', EXPORTED_FILE]);
  });

  test('empties the stores without a relaunch', async () => {
    const { runtime } = (await launchUsedApp()).app;
    await deleteAllData(runtime);
    expect([runtime.trips.state.getState().trips, runtime.holeshots.state.getState().records]).toEqual([
      [],
      [],
    ]);
  });

  test('replaces the device id', async () => {
    const { runtime } = (await launchUsedApp()).app;
    const { deviceId } = runtime.settings.state.getState();
    await deleteAllData(runtime);
    expect(runtime.settings.state.getState().deviceId).not.toBe(deviceId);
  });

  test('stops a recording', async () => {
    const app = await launchHeadlessApp();
    await app.runtime.recording.startTrip();
    await driveBoat(app, { count: 10 });
    await deleteAllData(app.runtime);
    await driveBoat(app, { count: 10 });
    expect([app.services.location.isTaskRunning(), listStoredNames(app)]).toEqual([
      false,
      ['settings/current'],
    ]);
  });

  test.each([
    ['online', false],
    ['offline', true],
  ])('while %s, reports hasLiveShare %s', async (network, hasLiveShare) => {
    const { app } = await launchUsedApp();
    app.services.networkConditions.setState({ network });
    expect(await deleteAllData(app.runtime)).toEqual({ hasLiveShare });
  });

  test('a kill during the wipe is completed at the next launch', async () => {
    const { app } = await launchUsedApp();
    app.services.faults.setPlan((_writeIndex, target) => (target.includes('/track/') ? 'kill' : null));
    await deleteAllData(app.runtime).catch(() => {});
    expect(listStoredNames(await relaunchHeadlessApp(app))).toEqual(['settings/current', EXPORTED_FILE]);
  });

  test('after a failed wipe, a trip recorded later survives the next launch', async () => {
    const { app } = await launchUsedApp();
    app.services.faults.setPlan((_writeIndex, target) => (target.endsWith('photo.jpg') ? 'reject' : null));
    await expect(deleteAllData(app.runtime)).rejects.toThrow('injected fault');
    await app.runtime.recording.startTrip();
    await driveBoat(app, { count: 10 });
    await app.runtime.recording.saveTrip('Later');
    const { runtime } = await relaunchHeadlessApp(app);
    expect(runtime.trips.state.getState().trips.map(({ name }) => name)).toEqual(['Later']);
  });
});

describe('deleteTrip', () => {
  test('removes every record and file of the trip', async () => {
    const { app, tripId } = await launchUsedApp();
    await deleteTrip(app.runtime, tripId);
    expect(
      listStoredNames(app).filter((name) => name.includes(tripId) || name.startsWith('shares/')),
    ).toEqual([]);
  });

  test('offline, still deletes the trip and reports its live share', async () => {
    const { app, tripId } = await launchUsedApp();
    app.services.networkConditions.setState({ network: 'offline' });
    expect([await deleteTrip(app.runtime, tripId), app.runtime.trips.findTrip(tripId)]).toEqual([
      { hasLiveShare: true },
      undefined,
    ]);
  });
});
