import { launchHeadlessApp, relaunchHeadlessApp } from '../../../dev/standIns/headlessApp';
import { buildFixes, driveBoat, settlePromises, START_TIME_MS } from '../../support/fixes';
import { launchRecordingApp, readStoredPoints, saveAndReadTrip } from '../../support/recording';

describe('starting', () => {
  test('asks for location access that has not been asked for', async () => {
    const { runtime, services } = await launchHeadlessApp();
    services.location.setAccess('undetermined');
    await runtime.gps.hydrate();
    await runtime.recording.startTrip();
    expect(runtime.gps.state.getState().access).toBe('granted');
  });

  test.each(['denied', 'approximate', 'servicesOff'] as const)(
    'is refused with access %s',
    async (access) => {
      const { runtime, services } = await launchHeadlessApp();
      services.location.setAccess(access);
      await expect(runtime.recording.startTrip()).rejects.toMatchObject({ code: 'noLocationAccess' });
    },
  );

  test('twice at once makes one trip', async () => {
    const { runtime } = await launchHeadlessApp();
    await Promise.allSettled([runtime.recording.startTrip(), runtime.recording.startTrip()]);
    expect(runtime.trips.state.getState().trips).toHaveLength(1);
  });

  test('leaves no trip when the system refuses the task', async () => {
    const { runtime, services } = await launchHeadlessApp();
    services.lifecycle.setVisibility('background');
    await expect(runtime.recording.startTrip()).rejects.toMatchObject({ code: 'taskRefused' });
    expect(runtime.trips.state.getState().trips).toEqual([]);
  });

  test('leaves no task when the trip cannot be written', async () => {
    const { runtime, services } = await launchHeadlessApp();
    services.faults.setPlan(() => 'reject');
    await expect(runtime.recording.startTrip()).rejects.toThrow('injected fault');
    expect(services.location.isTaskRunning()).toBe(false);
  });
});

describe('recording', () => {
  test('stores the attitude from the motion sensor with each point', async () => {
    const app = await launchRecordingApp();
    jest.spyOn(app.runtime.motion, 'getAttitude').mockReturnValue({ rollDeg: 5, pitchDeg: -2 });
    await driveBoat(app, { count: 2 });
    expect((await saveAndReadTrip(app)).points[1]).toMatchObject({ rollDeg: 5, pitchDeg: -2 });
  });

  test('stores no attitude while the motion sensor is silent', async () => {
    const app = await launchRecordingApp();
    await driveBoat(app, { count: 2 });
    expect((await saveAndReadTrip(app)).points[1]).toMatchObject({ rollDeg: null, pitchDeg: null });
  });

  test('stores a background batch before the task finishes, without a timer', async () => {
    const app = await launchRecordingApp();
    app.services.lifecycle.setVisibility('background');
    app.services.clock.advanceTime(300_000);
    jest.spyOn(app.services.clock, 'startTimer').mockReturnValue(() => {});
    await app.services.location.emitFixes(buildFixes({ count: 300 }).reverse());
    expect(await readStoredPoints(await relaunchHeadlessApp(app), app.tripId)).toHaveLength(300);
  });

  test('writes the buffer when the app leaves the foreground', async () => {
    const app = await launchRecordingApp();
    await driveBoat(app, { count: 7 });
    app.services.lifecycle.setVisibility('background');
    await settlePromises();
    expect(await readStoredPoints(app, app.tripId)).toHaveLength(7);
  });

  test('counts time without fixes as elapsed', async () => {
    const app = await launchRecordingApp();
    app.services.clock.advanceTime(42_000);
    expect(app.runtime.recording.getElapsedS()).toBe(42);
  });

  test('has no current position 5 s after the last fix', async () => {
    const app = await launchRecordingApp();
    await driveBoat(app, { count: 3 });
    app.services.clock.advanceTime(5000);
    expect(app.runtime.recording.getCurrentPosition()).toBeNull();
  });
});

describe('pausing', () => {
  test('stops the task and the watcher', async () => {
    const { runtime, services } = await launchRecordingApp();
    await runtime.recording.pauseTrip();
    await settlePromises();
    expect([services.location.isTaskRunning(), services.location.getWatcherCount()]).toEqual([false, 0]);
  });

  test('keeps a current position, at the distance so far, while a screen uses GPS', async () => {
    const app = await launchRecordingApp();
    app.runtime.gps.acquire();
    await driveBoat(app, { count: 11 });
    await app.runtime.recording.pauseTrip();
    const [fix] = await driveBoat(app, { count: 1 });
    expect(app.runtime.recording.getCurrentPosition()).toMatchObject({ lon: fix!.lon, distanceM: 100 });
  });
});

describe('the recorder lock', () => {
  test('is refused while a trip is recording', async () => {
    const { runtime } = await launchRecordingApp();
    expect(runtime.recording.acquireRecorderLock).toThrow('tripOpen');
  });

  test('keeps a paused trip from resuming until it is released', async () => {
    const { recording } = (await launchRecordingApp()).runtime;
    await recording.pauseTrip();
    const releaseLock = recording.acquireRecorderLock();
    await expect(recording.resumeTrip()).rejects.toMatchObject({ code: 'recorderLocked' });
    releaseLock();
    await recording.resumeTrip();
    expect(recording.state.getState().status).toBe('recording');
  });
});

describe('saving', () => {
  test('completes the record of the trip', async () => {
    const app = await launchHeadlessApp({ startTimeMs: START_TIME_MS });
    app.services.clock.setUtcOffsetMinutes(660);
    await app.runtime.recording.startTrip();
    await driveBoat(app, { count: 100 });
    await app.runtime.recording.pauseTrip();
    app.services.clock.advanceTime(30_000);
    app.services.clock.setUtcOffsetMinutes(0);

    expect((await saveAndReadTrip(app)).trip).toEqual({
      id: expect.any(String),
      name: 'Test trip',
      startedAt: '2027-01-09T14:05:00.000Z',
      endedAt: '2027-01-09T14:06:40.000Z',
      utcOffsetMinutes: 660,
      status: 'saved',
      distanceM: 990,
      durationS: 100,
      movingTimeS: 99,
      maxSpeedMps: 10,
      avgSpeedMps: 9.9,
      maxAccelG: 0,
      pointCount: 100,
      startPlaceName: 'Manly',
      origin: 'own',
      sharedCode: null,
      shareExpiresAt: null,
    });
  });

  test('is refused before any fix', async () => {
    const { runtime } = await launchRecordingApp();
    await expect(runtime.recording.saveTrip('Empty')).rejects.toMatchObject({ code: 'noFix' });
  });

  test('is refused without a trip', async () => {
    const { runtime } = await launchHeadlessApp();
    await expect(runtime.recording.saveTrip('None')).rejects.toMatchObject({ code: 'noTrip' });
  });

  test('reads the place list once for the suggested name and the record', async () => {
    const app = await launchRecordingApp();
    const readPlaceList = jest.spyOn(app.services.mapAssets, 'readPlaceList');
    await driveBoat(app, { count: 2 });
    await app.runtime.recording.saveTrip(await app.runtime.recording.suggestTripName());
    expect(readPlaceList).toHaveBeenCalledTimes(1);
  });

  test('suggests the date alone when the place list cannot be read', async () => {
    const app = await launchRecordingApp();
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    jest.spyOn(app.services.mapAssets, 'readPlaceList').mockRejectedValue(new Error('no space'));
    await driveBoat(app, { count: 2 });
    expect(await app.runtime.recording.suggestTripName()).toMatch(/^Sat,? 9 Jan 2027$/);
  });
});

test('a flush that is under way does not undo Discard', async () => {
  const app = await launchRecordingApp();
  app.services.clock.advanceTime(20_000);
  await Promise.all([
    app.runtime.recording.discardTrip(),
    app.services.location.emitFixes(buildFixes({ count: 20 })),
  ]);
  expect([...app.services.disk.valuesByKey.keys()].filter((key) => key.includes(app.tripId))).toEqual([]);
});
