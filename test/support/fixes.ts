import { deliverFixes } from '../../dev/simulator/recordTrackLog';
import type { HeadlessApp } from '../../dev/standIns/headlessApp';
import { computeDestination, type Coordinates } from '../../src/lib/geo/coordinates';
import type { RawFix } from '../../src/lib/model/sensorReadings';
import type { TrackPoint } from '../../src/lib/model/trackPoint';

export const START_TIME_MS = Date.UTC(2027, 0, 9, 14, 5);
/** In Sydney Harbour, off Manly. */
export const START_POSITION: Coordinates = { lat: -33.805, lon: 151.28 };

export interface RunOptions {
  count: number;
  speedMps?: number;
  courseDeg?: number;
  start?: Coordinates;
  startTimeMs?: number;
  intervalMs?: number;
}

/** Exact fixes of a straight run at a steady speed, by default 10 m/s to the east at 1 Hz. */
export function buildFixes(options: RunOptions): RawFix[] {
  const { count, speedMps = 10, courseDeg = 90, intervalMs = 1000 } = options;
  const { start = START_POSITION, startTimeMs = START_TIME_MS } = options;
  return Array.from({ length: count }, (_, index) => ({
    ...computeDestination(start, (speedMps * index * intervalMs) / 1000, courseDeg),
    timestampMs: startTimeMs + index * intervalMs,
    speedMps,
    courseDeg,
    accuracyM: 5,
  }));
}

export function buildPoints(options: RunOptions, overrides: Partial<TrackPoint> = {}): TrackPoint[] {
  return buildFixes(options).map((fix) => ({
    ...fix,
    speedMps: fix.speedMps!,
    segmentIndex: 0,
    accelG: 0,
    rollDeg: null,
    pitchDeg: null,
    ...overrides,
  }));
}

/** Delivers a straight run that continues from the last position, starting one interval from now. */
export async function driveBoat(app: HeadlessApp, options: RunOptions) {
  const start = app.runtime.gps.state.getState().lastPosition ?? START_POSITION;
  const startTimeMs = app.services.clock.getTimeMs();
  const fixes = buildFixes({ start, startTimeMs, ...options, count: options.count + 1 }).slice(1);
  await deliverFixes(app, fixes);
  return fixes;
}

/** Lets every promise that waits on no timer settle. */
export function settlePromises() {
  return new Promise((resolve) => setImmediate(resolve));
}
