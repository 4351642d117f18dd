import { relaunchHeadlessApp } from '../../../dev/standIns/headlessApp';
import { splitSegments } from '../../../src/lib/overview/routePoint';
import { driveBoat, settlePromises } from '../../support/fixes';
import {
  launchRecordingApp,
  readStoredPoints,
  relaunchInBackground,
  saveAndReadTrip,
} from '../../support/recording';

async function recordFixCount(count: number) {
  const app = await launchRecordingApp();
  await driveBoat(app, { count });
  return app;
}

describe('after a kill', () => {
  test.each(['recording', 'paused'])('a trip that was %s is offered with its figures', async (status) => {
    const app = await recordFixCount(101);
    if (status === 'paused') await app.runtime.recording.pauseTrip();
    expect((await relaunchHeadlessApp(app)).runtime.recording.state.getState()).toMatchObject({
      status: 'interrupted',
      tripId: app.tripId,
      statistics: { distanceM: 1000, durationS: 101, maxSpeedMps: 10 },
    });
  });

  test('Resume counts neither the time nor the distance in between', async () => {
    const app = await relaunchHeadlessApp(await recordFixCount(101));
    app.services.clock.advanceTime(3_600_000);
    await app.runtime.recording.resumeTrip();
    await driveBoat(app, { count: 101, start: { lat: -33.9, lon: 151.4 } });
    expect((await saveAndReadTrip(app)).trip).toMatchObject({
      distanceM: 2000,
      durationS: 202,
      startPlaceName: 'Manly',
    });
  });

  test('Resume draws the earlier route', async () => {
    const killed = await recordFixCount(101);
    const app = await relaunchHeadlessApp(killed);
    await app.runtime.recording.resumeTrip();
    const { history } = app.runtime.recording.state.getState().route;
    const points = await readStoredPoints(app, killed.tripId);
    expect([history[0], history.at(-1)]).toEqual([points[0], points.at(-1)]);
  });

  test('Save ends the trip at its last point', async () => {
    const app = await relaunchHeadlessApp(await recordFixCount(101));
    app.services.clock.advanceTime(86_400_000);
    expect((await saveAndReadTrip(app)).trip.endedAt).toBe('2027-01-09T14:06:41.000Z');
  });

  test('fixes are not recorded while the offer is showing', async () => {
    const app = await relaunchHeadlessApp(await recordFixCount(101));
    app.runtime.gps.acquire();
    await settlePromises();
    await driveBoat(app, { count: 10 });
    expect((await saveAndReadTrip(app)).points).toHaveLength(101);
  });

  test('an unreadable last chunk is left untouched, and costs only its own points', async () => {
    const killed = await recordFixCount(201);
    const key = `trips/${killed.tripId}/track/1`;
    killed.services.disk.valuesByKey.set(key, 'damaged');
    const app = await relaunchHeadlessApp(killed);
    await app.runtime.recording.resumeTrip();
    await driveBoat(app, { count: 10 });
    expect((await saveAndReadTrip(app)).points).toHaveLength(130);
    expect(app.services.disk.valuesByKey.get(key)).toBe('damaged');
  });

  test('the resumed route has a gap at an unreadable chunk and one at the kill', async () => {
    const killed = await recordFixCount(301);
    killed.services.disk.valuesByKey.set(`trips/${killed.tripId}/track/1`, 'damaged');
    const app = await relaunchHeadlessApp(killed);
    await app.runtime.recording.resumeTrip();
    await driveBoat(app, { count: 10 });
    const { history, tail } = app.runtime.recording.state.getState().route;
    expect(splitSegments([...history, ...tail])).toHaveLength(3);
  });
});

describe('after a relaunch by the task', () => {
  test('every fix is stored at once, in a new segment', async () => {
    const killed = await recordFixCount(101);
    const app = await relaunchInBackground(killed);
    await driveBoat(app, { count: 3 });
    const points = await readStoredPoints(await relaunchHeadlessApp(app), killed.tripId);
    expect(points.slice(100).map(({ segmentIndex }) => segmentIndex)).toEqual([0, 1, 1, 1]);
  });

  test('opening the app ends the segment at its last fix and offers the trip', async () => {
    const app = await relaunchInBackground(await recordFixCount(101));
    await driveBoat(app, { count: 11 });
    app.services.clock.advanceTime(3_600_000);
    app.services.lifecycle.setVisibility('active');
    await settlePromises();
    expect(app.runtime.recording.state.getState()).toMatchObject({
      status: 'interrupted',
      statistics: { distanceM: 1100, durationS: 111 },
    });
  });

  test.each(['paused', 'saved'])('a task that outlived a %s trip is stopped', async (status) => {
    const killed = await recordFixCount(10);
    await (status === 'paused' ? killed.runtime.recording.pauseTrip() : saveAndReadTrip(killed));
    const app = await relaunchInBackground(killed);
    await driveBoat(app, { count: 1 });
    expect(app.services.location.isTaskRunning()).toBe(false);
  });
});

describe('a failed write', () => {
  beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));
  afterEach(() => jest.restoreAllMocks());

  test('is reported and retried at once', async () => {
    const app = await recordFixCount(5);
    app.services.faults.setPlan((writeIndex) => (writeIndex === 0 ? 'reject' : null));
    await driveBoat(app, { count: 4 });
    expect(app.runtime.recording.state.getState().writeStatus).toBe('retried');
    expect(await readStoredPoints(app, app.tripId)).toHaveLength(9);
  });

  test('stays an error when the retry fails too', async () => {
    const app = await recordFixCount(5);
    app.services.faults.setPlan(() => 'reject');
    await driveBoat(app, { count: 4 });
    expect(app.runtime.recording.state.getState().writeStatus).toBe('failing');
    expect(app.services.faults.getWriteCount()).toBe(2);
  });

  test('loses nothing once storage works again, even chunks later', async () => {
    const app = await recordFixCount(5);
    app.services.faults.setPlan(() => 'reject');
    await driveBoat(app, { count: 400 });
    app.services.faults.setPlan(null);
    await driveBoat(app, { count: 4 });
    expect(app.runtime.recording.state.getState().writeStatus).toBe('ok');
    expect(await readStoredPoints(app, app.tripId)).toHaveLength(409);
  });

  test('at Save leaves the trip open for another try', async () => {
    const app = await recordFixCount(7);
    app.services.faults.setPlan(() => 'reject');
    await expect(saveAndReadTrip(app)).rejects.toThrow('injected fault');
    app.services.faults.setPlan(null);
    expect((await saveAndReadTrip(app)).points).toHaveLength(7);
  });
});
