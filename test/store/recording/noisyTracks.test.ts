import { range } from 'd3-array';
import { randomLcg, randomNormal } from 'd3-random';

import { deliverFixes } from '../../../dev/simulator/recordTrackLog';
import { relaunchHeadlessApp } from '../../../dev/standIns/headlessApp';
import { computeDestination } from '../../../src/lib/geo/coordinates';
import type { RawFix } from '../../../src/lib/model/sensorReadings';
import { buildFixes, START_POSITION, START_TIME_MS } from '../../support/fixes';
import { launchRecordingApp, recordFixes, saveAndReadTrip } from '../../support/recording';

const createNoise = (deviation: number) => randomNormal.source(randomLcg(0.42))(0, deviation);

/** A receiver's position error changes slowly: this one has a time constant of 30 fixes. */
function addPositionNoise(fixes: RawFix[], deviationM: number): RawFix[] {
  const retention = Math.exp(-1 / 30);
  const getNoiseM = createNoise(deviationM * Math.sqrt(1 - retention ** 2));
  let [northM, eastM] = [0, 0];
  return fixes.map((fix) => {
    northM = retention * northM + getNoiseM();
    eastM = retention * eastM + getNoiseM();
    return { ...fix, ...computeDestination(computeDestination(fix, northM, 0), eastM, 90) };
  });
}

function addSpeedNoise(fixes: RawFix[], deviationMps: number): RawFix[] {
  const getNoiseMps = createNoise(deviationMps);
  return fixes.map((fix) => ({ ...fix, speedMps: Math.hypot(fix.speedMps! + getNoiseMps(), getNoiseMps()) }));
}

const replaceSpeeds = (fixes: RawFix[], marker: 0 | null) =>
  fixes.map((fix) => ({ ...fix, speedMps: marker, courseDeg: marker }));

/** Ten minutes at 10 m/s. */
function buildCircles(radiusM: number, intervalS = 1): RawFix[] {
  return range(0, 601, intervalS).map((timeS) => ({
    ...computeDestination(START_POSITION, radiusM, ((10 * timeS) / radiusM / Math.PI) * 180),
    timestampMs: START_TIME_MS + timeS * 1000,
    speedMps: 10,
    courseDeg: null,
    accuracyM: 5,
  }));
}

async function measureDistanceError(fixes: RawFix[], expectedM: number) {
  return Math.abs((await recordFixes(fixes)).trip.distanceM / expectedM - 1);
}

describe.each([0.3, 0.45, 0.6])('half an hour of drift at %d m/s is within 5%', (speedMps) => {
  const fixes = addPositionNoise(buildFixes({ count: 1801, speedMps }), 2);

  test('with speed noise', async () => {
    expect(await measureDistanceError(addSpeedNoise(fixes, 0.2), 1800 * speedMps)).toBeLessThan(0.05);
  });

  test('without speeds', async () => {
    expect(await measureDistanceError(replaceSpeeds(fixes, null), 1800 * speedMps)).toBeLessThan(0.05);
  });
});

describe('an hour at anchor with a wandering position', () => {
  const fixes = addPositionNoise(buildFixes({ count: 3600, speedMps: 0 }), 3);

  test('is under 20 m when the speed noise often passes 0.5 m/s', async () => {
    expect((await recordFixes(addSpeedNoise(fixes, 0.3))).trip.distanceM).toBeLessThan(20);
  });

  test('has no distance and no max speed without speeds', async () => {
    expect((await recordFixes(replaceSpeeds(fixes, null))).trip).toMatchObject({
      distanceM: 0,
      maxSpeedMps: 0,
    });
  });
});

test.each([null, 0] as const)('circles of 20 m radius with the speed %p are within 5%', async (marker) => {
  expect(await measureDistanceError(replaceSpeeds(buildCircles(20), marker), 6000)).toBeLessThan(0.05);
});

test('circles of 10 m radius with a fix every 5 s lose no fix', async () => {
  expect((await recordFixes(buildCircles(10, 5))).trip).toMatchObject({ pointCount: 121, distanceM: 6000 });
});

test('with a fix every 15 s, a run before a long rest sets the max speed', async () => {
  const run = buildFixes({ count: 5, intervalMs: 15_000 });
  const { lat, lon, timestampMs } = run.at(-1)!;
  const rest = buildFixes({
    count: 20,
    intervalMs: 15_000,
    speedMps: 0,
    start: { lat, lon },
    startTimeMs: timestampMs,
  });
  expect((await recordFixes([...run, ...rest.slice(1)])).trip.maxSpeedMps).toBeCloseTo(10, 3);
});

test('nine hours of drift in the background, with a kill in the middle, are within 1%', async () => {
  const fixes = addSpeedNoise(addPositionNoise(buildFixes({ count: 32_401, speedMps: 0.4 }), 2), 0.15);
  const killed = await launchRecordingApp();
  killed.services.lifecycle.setVisibility('background');
  await deliverFixes(killed, fixes.slice(0, 16_200));
  const app = await relaunchHeadlessApp(killed);
  await app.runtime.recording.resumeTrip();
  await deliverFixes(app, fixes.slice(16_200));
  const { trip } = await saveAndReadTrip(app);
  expect(Math.abs(trip.distanceM / (32_400 * 0.4) - 1)).toBeLessThan(0.01);
}, 60_000);
