import {
  createConstantThrust,
  createPlaningThrust,
  type LaunchOptions,
} from '../../../dev/simulator/launchModel';
import { computeDistanceM } from '../../../src/lib/geo/coordinates';
import { analyzeRun, findFusedTargetTime, type RunRecording } from '../../../src/lib/holeshot/analyzeRun';
import { holeshotSamplesSchema } from '../../../src/lib/model/holeshot';
import { buildRecording, buildSpeedFixes, TARGET_MPS } from '../../support/launches';

function analyzeLaunch(options?: Partial<LaunchOptions>, changes?: Partial<RunRecording>) {
  return analyzeRun({ ...buildRecording(options), ...changes }, 'kmh')!;
}

test('a constant launch gives its exact figures', () => {
  expect(analyzeLaunch().figures).toMatchObject({
    endReason: 'target',
    method: 'fused',
    isApproximate: false,
    durationS: expect.closeTo(6, 1),
    peakAccelG: expect.closeTo(TARGET_MPS / 6 / 9.81, 2),
    distanceM: expect.closeTo(TARGET_MPS * 3, 0),
  });
});

test('a boat that holds exactly 30 km/h until the timeout has that top speed', () => {
  const options = { thrustCurve: createConstantThrust(6, 30), durationS: 39, waves: 0.4 };
  expect(analyzeLaunch(options).figures).toMatchObject({
    method: 'fused',
    maxSpeedMps: expect.closeTo(30 / 3.6, 1),
  });
});

test('milestones ascend to the target', () => {
  expect(analyzeLaunch().figures.milestones).toEqual(
    [10, 20, 30, 40, 50].map((speedKmh) => ({
      speedMps: expect.closeTo(speedKmh / 3.6),
      tS: expect.closeTo(speedKmh * 0.12, 1),
    })),
  );
});

test.each(['flat', 'tilted', 'upright', 'landscape'] as const)(
  'a %s mount in chop gives the same time',
  (mount) => {
    expect(analyzeLaunch({ mount, waves: 1 }).figures).toMatchObject({
      method: 'fused',
      durationS: expect.closeTo(6, 1),
    });
  },
);

test('a lagging receiver does not move the launch', () => {
  expect(analyzeLaunch({ lagS: 1.6 }).launchS).toBeCloseTo(6, 1);
});

test('positions are corrected for the lag', () => {
  const { samples } = analyzeLaunch({ lagS: 1.6 });
  expect(computeDistanceM(samples[0]!, samples.at(-1)!)).toBeCloseTo(TARGET_MPS * 3, 0);
});

test('positions cross the antimeridian the short way', () => {
  const fixes = buildSpeedFixes([0, 0, 5, 10, 15, 16]).map((fix) => ({
    ...fix,
    lon: fix.tS < 3 ? 179.9999 : -179.9999,
  }));
  const { samples } = analyzeLaunch({}, { fixes, inertialSamples: [] });
  expect(samples.filter(({ lon }) => Math.abs(lon) < 179.9998)).toEqual([]);
});

test('noisy fixes make the result approximate', () => {
  expect(analyzeLaunch({ speedNoiseMps: 0.6 }).figures).toMatchObject({
    method: 'fused',
    isApproximate: true,
  });
});

test('by GPS alone, a target that is reached within two fixes is approximate', () => {
  const changes = { fixes: buildSpeedFixes([0, 0, 0, 1.7, 3.3, 3.3]), targetSpeedMps: 10 / 3.6, endS: 4 };
  expect(analyzeLaunch({ mount: 'noSensor' }, changes).figures.isApproximate).toBe(true);
});

test('a launch from a steady speed above 3 km/h is approximate', () => {
  function computeThrust(_speedMps: number, tS: number) {
    if (tS < 2) return 0.6;
    return tS < 8 ? 0 : TARGET_MPS / 6;
  }
  const { figures } = analyzeLaunch({ thrustCurve: computeThrust, durationS: 24 });
  expect(figures).toMatchObject({ method: 'fused', isApproximate: true });
});

test('a target that the boat barely reaches is approximate', () => {
  const { figures } = analyzeLaunch({ thrustCurve: createPlaningThrust(0.4, 0, 14), durationS: 24 });
  expect(figures).toMatchObject({ endReason: 'target', method: 'fused', isApproximate: true });
});

test('a phone that is picked up during the run falls back to GPS', () => {
  const inertialSamples = buildRecording().inertialSamples.map((sample) =>
    sample.tS > 8 && sample.tS < 8.5 ? { ...sample, rotationRate: { x: 0, y: 0, z: 3 } } : sample,
  );
  expect(analyzeLaunch({}, { inertialSamples }).figures).toMatchObject({
    method: 'gps',
    durationS: expect.closeTo(6, 1),
  });
});

test('a phone that slowly tips over falls back to GPS', () => {
  const inertialSamples = buildRecording().inertialSamples.map((sample) =>
    sample.tS > 8 && sample.tS < 10 ? { ...sample, rotationRate: { x: 0, y: 0.5, z: 0 } } : sample,
  );
  expect(analyzeLaunch({}, { inertialSamples }).figures.method).toBe('gps');
});

test('motion samples that contradict the fixes are set aside', () => {
  const { inertialSamples } = buildRecording({ thrustCurve: createConstantThrust(1, 30) });
  expect(analyzeLaunch({ durationS: 24 }, { inertialSamples }).figures.method).toBe('gps');
});

test('5 motion samples a second still give a fused result', () => {
  expect(analyzeLaunch({ motionRateHz: 5 }).figures).toMatchObject({
    method: 'fused',
    durationS: expect.closeTo(6, 0),
  });
});

describe('a launch straight after hard braking', () => {
  // Brakes from 12 m/s to rest at 6 s, and launches at 6.6 s.
  function computeThrust(_speedMps: number, tS: number) {
    if (tS < 6) return tS < 3 ? 4 : -4;
    return tS < 6.6 ? 0 : TARGET_MPS / 6;
  }

  function analyzeFromReady(readyS: number) {
    const options = { thrustCurve: computeThrust, idleS: 0, durationS: 16, fixPhaseS: readyS % 1 };
    const fixes = buildRecording(options).fixes.filter(({ tS }) => tS > readyS - 0.5);
    return analyzeLaunch(options, { fixes }).figures;
  }

  test('is not timed from the braking', () => {
    expect(analyzeFromReady(6.05)).toMatchObject({ method: 'fused', durationS: expect.closeTo(6, 0) });
  });

  test('is approximate when it came right upon Ready', () => {
    expect(analyzeFromReady(6.45).isApproximate).toBe(true);
  });
});

test('a blip of throttle 4 s before the launch is not the launch', () => {
  function computeThrust(_speedMps: number, tS: number) {
    if (tS < 2) return tS < 1 ? 1.3 : -1.3;
    return tS < 4 ? 0 : TARGET_MPS / 6;
  }
  expect(analyzeLaunch({ thrustCurve: computeThrust }).launchS).toBeCloseTo(10, 1);
});

test('without a launch, the run is timed from Go', () => {
  const { figures } = analyzeLaunch({ thrustCurve: createConstantThrust(20), durationS: 30 }, { startS: 5 });
  expect(figures.durationS).toBeCloseTo(21, 1);
});

test('a run that stays below the target ends 30 s after its launch', () => {
  const { figures } = analyzeLaunch(
    { thrustCurve: createPlaningThrust(0.3, 0.3, 10), durationS: 40 },
    { endReason: 'timeout' },
  );
  expect(figures).toMatchObject({ endReason: 'timeout', durationS: 30, maxSpeedMps: expect.closeTo(10, 1) });
});

test('a run with no fix after its start has no result', () => {
  const changes = { fixes: buildSpeedFixes([0]), startS: 0.2, endS: 0.7, endReason: 'manual' as const };
  expect(analyzeLaunch({}, changes)).toBeNull();
});

test('the samples satisfy the stored schema', () => {
  const { samples } = analyzeLaunch({ speedNoiseMps: 0.6, waves: 1 });
  expect(holeshotSamplesSchema.parse(samples)).toEqual(samples);
});

test('a speed that levels off a hair below the target still gives the crossing', () => {
  const speed = { timesS: [0, 4.99, 9], values: [0, 9.98, 10.01] };
  expect(findFusedTargetTime(speed, 10, 0)).toBeCloseTo(5, 6);
});

test('the crossing is not extrapolated beyond the data', () => {
  const speed = { timesS: [0, 5, 9], values: [0, 9.8, 9.92] };
  expect(findFusedTargetTime(speed, 10, 0)).toBeNull();
});
