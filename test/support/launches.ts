import { createConstantThrust, simulateLaunch, type LaunchOptions } from '../../dev/simulator/launchModel';
import { convertLogToRecording } from '../../dev/simulator/launchRecording';
import type { InertialSample, SpeedFix } from '../../src/lib/holeshot/runData';

export const LOG_START_MS = Date.UTC(2027, 0, 9, 3, 5);
export const TARGET_MPS = (50 * 1000) / 3600;

/** Idles for 6 s, then does 0–50 km/h in 6 s, unless `options` say otherwise. */
export function buildLaunchLog(options: Partial<LaunchOptions> = {}) {
  return simulateLaunch({ thrustCurve: createConstantThrust(6), startTimeMs: LOG_START_MS, ...options });
}

export function buildRecording(options: Partial<LaunchOptions> = {}) {
  return convertLogToRecording(buildLaunchLog(options), LOG_START_MS);
}

/** One fix a second from 0 s. A null speed is a missing fix. */
export function buildSpeedFixes(speedsMps: (number | null)[]): SpeedFix[] {
  return speedsMps.flatMap((speedMps, tS) =>
    speedMps === null ? [] : [{ tS, speedMps, isSpeedMeasured: true, lat: 0, lon: 0 }],
  );
}

/** 50 samples a second from a flat phone at rest, changed by `getOverrides`. */
export function buildInertialSamples(
  durationS: number,
  getOverrides: (tS: number) => Partial<InertialSample> = () => ({}),
): InertialSample[] {
  return Array.from({ length: durationS * 50 + 1 }, (_, index) => ({
    tS: index / 50,
    specificForce: { x: 0, y: 0, z: 9.81 },
    gravity: { x: 0, y: 0, z: -9.81 },
    rotationRate: { x: 0, y: 0, z: 0 },
    ...getOverrides(index / 50),
  }));
}
