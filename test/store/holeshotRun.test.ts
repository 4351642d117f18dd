import { range } from 'd3-array';

import { createConstantThrust } from '../../dev/simulator/launchModel';
import { replayLaunchLog, type LaunchLog } from '../../dev/simulator/replayLaunch';
import { relaunchHeadlessApp } from '../../dev/standIns/headlessApp';
import { armRun } from '../support/holeshotRun';
import { buildLaunchLog, LOG_START_MS } from '../support/launches';

const NO_THRUST = () => 0;

const replaceSpeeds = (speedsByIndex: Record<number, number>) => (log: LaunchLog) => ({
  ...log,
  fixes: log.fixes.map((fix, index) => ({ ...fix, speedMps: speedsByIndex[index] ?? fix.speedMps })),
});

const setTarget = (targetKmh: number) => (log: LaunchLog) => ({ ...log, targetSpeedMps: targetKmh / 3.6 });

describe.each([
  ['flat', 'fused'],
  ['noSensor', 'gps'],
] as const)('acceptance check 7 with mount %s', (mount, method) => {
  describe.each([70, 50])('and a top speed of %d km/h', (topSpeedKmh) => {
    test.each(range(0, 1000, 50))('0–50 takes 6.0 s when the fixes come at %d ms', async (phaseMs) => {
      const thrustCurve = createConstantThrust(6, topSpeedKmh);
      const result = await replayLaunchLog(buildLaunchLog({ thrustCurve, mount, fixPhaseS: phaseMs / 1000 }));
      expect(result?.holeshot).toMatchObject({
        endReason: 'target',
        method,
        durationS: expect.closeTo(6, 1),
      });
    });
  });
});

test.each(['flat', 'upright', 'noSensor'] as const)(
  'a minute of idling in chop starts nothing (%s)',
  async (mount) => {
    const run = await armRun({ thrustCurve: NO_THRUST, durationS: 60, waves: 1, speedNoiseMps: 0.4, mount });
    await run.playUntil();
    expect(run.phases).toEqual(['waitingForGps', 'ready']);
  },
);

test('a run goes from armed to finished', async () => {
  const run = await armRun();
  await run.playUntil();
  expect(run.phases).toEqual(['waitingForGps', 'ready', 'running', 'finishing', 'finished']);
});

test('a moving boat is not ready', async () => {
  const run = await armRun({ idleS: -1, thrustCurve: createConstantThrust(2), fixPhaseS: 1 });
  await run.playUntil();
  expect(run.phases).toEqual(['waitingForGps', 'waitingForStop']);
});

test('the way to the starting line is not part of the run', async () => {
  const run = await armRun({ idleS: 9 }, replaceSpeeds({ 0: 15, 1: 11, 2: 7, 3: 3 }));
  await run.playUntil();
  expect(run.getResult()?.durationS).toBeCloseTo(6, 1);
});

test('Ready stays through an idle fix above 3 km/h', async () => {
  const run = await armRun({}, replaceSpeeds({ 3: 1.2 }));
  await run.playUntil(4);
  expect(run.getState().phase).toBe('ready');
});

test('Ready ends when the boat idles away', async () => {
  const run = await armRun({ thrustCurve: createConstantThrust(40, 8), mount: 'noSensor' });
  await run.playUntil();
  expect(run.phases).toEqual(['waitingForGps', 'ready', 'waitingForStop']);
});

test('the motion sensor starts the timer before a lagging receiver shows the launch', async () => {
  const run = await armRun({ lagS: 1.7 });
  await run.playUntil(7.2);
  expect(run.getState()).toMatchObject({
    phase: 'running',
    timerStartMs: expect.closeTo(LOG_START_MS + 6000, -2.5),
  });
});

test('a start that GPS does not confirm goes back to Ready', async () => {
  const { fixes } = buildLaunchLog({ thrustCurve: NO_THRUST });
  const run = await armRun({ thrustCurve: createConstantThrust(6, 10) }, (log) => ({ ...log, fixes }));
  await run.playUntil();
  expect(run.phases).toEqual(['waitingForGps', 'ready', 'running', 'ready']);
});

test('a speed spike does not end the run', async () => {
  const run = await armRun({}, replaceSpeeds({ 8: 16 }));
  await run.playUntil();
  expect(run.getResult()?.durationS).toBeCloseTo(6, 1);
});

test('a speed spike that Stop leaves unconfirmed gives no time', async () => {
  const run = await armRun({ thrustCurve: NO_THRUST }, replaceSpeeds({ 8: 16 }));
  await run.playUntil(8.6);
  run.holeshots.stopRun();
  expect(run.getState()).toEqual({ phase: 'abandoned', reason: 'tooShort' });
});

test('after Go, one stray fix above a 10 km/h target does not end the run', async () => {
  const run = await armRun({ thrustCurve: NO_THRUST }, (log) =>
    replaceSpeeds({ 8: 3.2 })(setTarget(10)(log)),
  );
  await run.playUntil(3);
  run.holeshots.startRun();
  await run.playUntil();
  expect(run.getState().phase).toBe('running');
});

test('Go without a launch times out at rest', async () => {
  const run = await armRun({ thrustCurve: NO_THRUST, durationS: 40 });
  await run.playUntil(3);
  run.holeshots.startRun();
  await run.playUntil();
  expect(run.getResult()).toMatchObject({ endReason: 'timeout', maxSpeedMps: 0, milestones: [] });
});

test.each([
  [10, 1.2],
  [120, 14.4],
])('a %d km/h target is reached in %d s', async (targetKmh, expectedS) => {
  const run = await armRun(
    { thrustCurve: createConstantThrust(6, 130), durationS: 26 },
    setTarget(targetKmh),
  );
  await run.playUntil();
  expect(run.getResult()).toMatchObject({ endReason: 'target', durationS: expect.closeTo(expectedS, 1) });
});

test('a phone clock that is 3 s ahead of GPS time does not change the result', async () => {
  const run = await armRun({ idleS: 9 }, (log) => ({
    ...log,
    fixes: log.fixes.map((fix) => ({ ...fix, timestampMs: fix.timestampMs - 3000 })),
  }));
  await run.playUntil();
  expect(run.getResult()).toMatchObject({ method: 'fused', durationS: expect.closeTo(6, 1) });
});

test('Go starts the timer at once', async () => {
  const run = await armRun();
  await run.playUntil(3);
  run.holeshots.startRun();
  expect(run.getState()).toMatchObject({ phase: 'running', timerStartMs: LOG_START_MS + 3000 });
});

test('after Go, the result is timed from the launch', async () => {
  const run = await armRun();
  await run.playUntil(3);
  run.holeshots.startRun();
  await run.playUntil();
  expect(run.getResult()?.durationS).toBeCloseTo(6, 1);
});

test('Go does nothing before Ready', async () => {
  const run = await armRun();
  run.holeshots.startRun();
  expect(run.getState().phase).toBe('waitingForGps');
});

test('Stop keeps the run as far as it went', async () => {
  const run = await armRun();
  await run.playUntil(9.6);
  run.holeshots.stopRun();
  expect(run.getResult()).toMatchObject({
    endReason: 'manual',
    durationS: expect.closeTo(3.6, 1),
    maxSpeedMps: expect.closeTo(30 / 3.6, 1),
  });
});

test('Stop straight after Go gives no result', async () => {
  const run = await armRun();
  await run.playUntil(3);
  run.holeshots.startRun();
  run.holeshots.stopRun();
  expect(run.getState()).toEqual({ phase: 'abandoned', reason: 'tooShort' });
});

test.each(['flat', 'noSensor'] as const)(
  'a run that misses the target ends after 30 s (%s)',
  async (mount) => {
    const run = await armRun({ thrustCurve: createConstantThrust(6, 40), durationS: 42, mount });
    await run.playUntil();
    expect(run.getResult()).toMatchObject({ endReason: 'timeout', durationS: 30 });
  },
);

test('a 30 mph target is timed to exactly 30 mph', async () => {
  const run = await armRun();
  await run.settings.updateSettings({ units: 'mph', defaultTargetKmh: 48 });
  run.holeshots.armRun('Run 1');
  await run.playUntil();
  expect(run.getResult()?.milestones.at(-1)).toEqual({
    speedMps: expect.closeTo(13.4112, 6),
    tS: expect.closeTo(5.794, 1),
  });
});

test('a result keeps the time of its launch and the UTC offset', async () => {
  const run = await armRun({ mount: 'noSensor' });
  run.clock.setUtcOffsetMinutes(660);
  await run.playUntil();
  expect(run.getResult()).toMatchObject({ startedAt: '2027-01-09T03:05:06.000Z', utcOffsetMinutes: 660 });
});

test('an unsaved result survives a kill', async () => {
  const run = await armRun();
  await run.playUntil();
  const { runtime } = await relaunchHeadlessApp(run.app);
  expect(runtime.holeshots.state.getState().records).toMatchObject([
    { holeshot: run.getResult(), isSaved: false },
  ]);
});
