import { range } from 'd3-array';
import { randomUUID } from 'node:crypto';

import type { Holeshot, HoleshotWithSamples } from '../../src/lib/model/holeshot';

const METERS_PER_LATITUDE_DEGREE = 111_195;

/** A run due north at constant acceleration: 0–50 km/h in 6 s, unless `overrides` say otherwise. */
export function buildHoleshot(overrides: Partial<Holeshot> = {}): HoleshotWithSamples {
  const { targetSpeedMps = 50 / 3.6, maxSpeedMps = targetSpeedMps, durationS = 6 } = overrides;
  const sampleCount = Math.round(durationS * 10) + 1;
  const accelG = maxSpeedMps / durationS / 9.81;
  const samples = range(sampleCount).map((index) => {
    const fraction = index / (sampleCount - 1);
    const distanceM = (maxSpeedMps * durationS * fraction ** 2) / 2;
    return {
      tS: durationS * fraction,
      speedMps: maxSpeedMps * fraction,
      accelG,
      distanceM,
      lat: -33.86 + distanceM / METERS_PER_LATITUDE_DEGREE,
      lon: 151.26,
    };
  });
  return {
    samples,
    holeshot: {
      id: randomUUID(),
      name: '21-pitch four-blade',
      startedAt: '2027-01-09T03:05:00.000Z',
      utcOffsetMinutes: 660,
      targetSpeedMps,
      endReason: 'target',
      durationS,
      distanceM: (maxSpeedMps * durationS) / 2,
      maxSpeedMps,
      peakAccelG: accelG,
      notes: '',
      milestones: maxSpeedMps < targetSpeedMps ? [] : [{ speedMps: targetSpeedMps, tS: durationS }],
      method: 'fused',
      isApproximate: false,
      ...overrides,
    },
  };
}
