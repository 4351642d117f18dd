import { launchHeadlessApp } from '../../../dev/standIns/headlessApp';
import { driveBoat, settlePromises } from '../../support/fixes';
import {
  addTripWithWaypoint,
  advanceInSteps,
  launchWithWaypoint,
  listNotes,
  pickMedia,
  recordVoiceMemo,
  relaunch,
  silenceErrorLog,
  type WaypointApp,
} from '../../support/waypointApp';

silenceErrorLog();

async function openCamera(
  app: WaypointApp,
  startCapture = () => app.runtime.waypoints.pickMedia(app.ref, 'photo'),
) {
  app.services.mediaPicker.setNextResult(new Promise(() => {}));
  void startCapture();
  await settlePromises();
}

async function killBehindCamera(platform: 'ios' | 'android') {
  const app = await launchWithWaypoint({}, platform);
  await addTripWithWaypoint(app);
  await openCamera(app);
  return relaunch(app);
}

async function killBehindPhotoButton() {
  const launchedApp = await launchHeadlessApp({ platform: 'android' });
  const tripId = await launchedApp.runtime.recording.startTrip();
  await driveBoat(launchedApp, { count: 6 });
  const app = { ...launchedApp, ref: { tripId, waypointId: '' } };
  await openCamera(app, () => app.runtime.waypoints.addPhotoWaypoint(tripId));
  return relaunch(app);
}

test('the result that Android held goes to the waypoint that opened the camera', async () => {
  const app = await killBehindCamera('android');
  app.services.mediaPicker.setPendingResult([{ kind: 'photo' }]);
  expect(await app.runtime.waypoints.recoverCaptures()).toEqual([{ ...app.ref, failure: null }]);
  expect(await listNotes(app)).toMatchObject([{ kind: 'photo', waypointId: app.ref.waypointId }]);
});

test('a result is not attached twice when its request could not be removed', async () => {
  const firstApp = await killBehindCamera('android');
  firstApp.services.mediaPicker.setPendingResult([{ kind: 'photo' }]);
  firstApp.services.faults.setPlan((_index, key) => (key.startsWith('captureRequests') ? 'reject' : null));
  await firstApp.runtime.waypoints.recoverCaptures();
  const app = await relaunch(firstApp);
  app.services.mediaPicker.setPendingResult([{ kind: 'photo' }]);
  expect(await app.runtime.waypoints.recoverCaptures()).toEqual([]);
  expect(await listNotes(app)).toHaveLength(1);
});

test.each(['ios', 'android'] as const)('a missing result is reported once on %s', async (platform) => {
  const app = await killBehindCamera(platform);
  expect(await app.runtime.waypoints.recoverCaptures()).toEqual([{ ...app.ref, failure: 'lost' }]);
  expect(await (await relaunch(app)).runtime.waypoints.recoverCaptures()).toEqual([]);
});

test('a result that cannot be read is reported as lost', async () => {
  const app = await killBehindCamera('android');
  jest.spyOn(app.services.mediaPicker, 'takePendingResult').mockRejectedValue(new Error('unreadable result'));
  expect(await app.runtime.waypoints.recoverCaptures()).toMatchObject([{ failure: 'lost' }]);
});

test('the waypoint of the Photo button stays when its photo is recovered', async () => {
  const app = await killBehindPhotoButton();
  app.services.mediaPicker.setPendingResult([{ kind: 'photo' }]);
  await app.runtime.waypoints.recoverCaptures();
  expect(await app.runtime.waypoints.loadWaypoints(app.ref.tripId)).toMatchObject([
    { notes: [{ kind: 'photo' }] },
  ]);
});

test('the waypoint of the Photo button goes when there is no photo', async () => {
  const app = await killBehindPhotoButton();
  await app.runtime.waypoints.recoverCaptures();
  expect(await app.runtime.waypoints.loadWaypoints(app.ref.tripId)).toEqual([]);
});

test('when Android destroys only the activity, the same runtime recovers and can pick again', async () => {
  const app = await launchWithWaypoint({}, 'android');
  await openCamera(app);
  app.services.mediaPicker.setPendingResult([{ kind: 'photo' }]);
  await app.runtime.waypoints.recoverCaptures();
  await pickMedia(app, 'video', [{ kind: 'video' }]);
  expect((await listNotes(app)).map(({ kind }) => kind)).toEqual(['photo', 'video']);
});

test('a file that the system purged from the cache is reported once', async () => {
  const firstApp = await launchWithWaypoint();
  firstApp.services.faults.setPlan((_index, path) => (path.startsWith('documents/') ? 'kill' : null));
  await pickMedia(firstApp, 'photo', [{ kind: 'photo' }]);
  firstApp.services.disk.partsByPath.clear();
  const app = await relaunch(firstApp);
  expect(await app.runtime.waypoints.recoverCaptures()).toMatchObject([{ failure: 'lost' }]);
  expect(await (await relaunch(app)).runtime.waypoints.recoverCaptures()).toEqual([]);
});

async function killWhileRecording() {
  const app = await launchWithWaypoint({}, 'android');
  void app.runtime.waypoints.recordVoiceMemo(app.ref);
  await advanceInSteps(app, 2000);
  return relaunch(app);
}

test('a memo that a kill interrupted is reported once', async () => {
  const app = await killWhileRecording();
  expect(await app.runtime.waypoints.recoverCaptures()).toEqual([{ ...app.ref, failure: 'lost' }]);
  expect(await (await relaunch(app)).runtime.waypoints.recoverCaptures()).toEqual([]);
});

test('an interrupted memo does not take a pending picker result', async () => {
  const app = await killWhileRecording();
  app.services.mediaPicker.setPendingResult([{ kind: 'photo' }]);
  await app.runtime.waypoints.recoverCaptures();
  expect(await listNotes(app)).toEqual([]);
});

test.each([100, 2000])('a memo that was stopped after %d ms is not reported', async (durationMs) => {
  const app = await launchWithWaypoint();
  await recordVoiceMemo(app, durationMs);
  expect(await (await relaunch(app)).runtime.waypoints.recoverCaptures()).toEqual([]);
});

test('an ordinary launch reads no trip and asks the picker nothing', async () => {
  const firstApp = await launchWithWaypoint({}, 'android');
  await pickMedia(firstApp, 'photo', [{ kind: 'photo' }]);
  const { runtime, services } = await relaunch(firstApp);
  const takePendingResult = jest.spyOn(services.mediaPicker, 'takePendingResult');
  await runtime.waypoints.recoverCaptures();
  expect([runtime.waypoints.state.getState().contentByTripId, takePendingResult.mock.calls]).toEqual([
    {},
    [],
  ]);
});
