import type { Holeshot, HoleshotSample, Milestone } from '../model/holeshot';
import type { SpeedUnit } from '../units/speed';
import { createSeries, findCrossingTime, type Series } from './series';
import { listMilestoneSpeeds } from './target';

interface TimedRun {
  holeshot: Pick<Holeshot, 'targetSpeedMps' | 'endReason' | 'durationS'>;
  samples: readonly HoleshotSample[];
}

/** The time from `startS` to each of `speedsMps` that `speed` reaches. */
export function findMilestones(speed: Series, speedsMps: readonly number[], startS: number): Milestone[] {
  return speedsMps.flatMap((speedMps) => {
    const crossingS = findCrossingTime(speed, speedMps, startS);
    return crossingS === null ? [] : [{ speedMps, tS: crossingS - startS }];
  });
}

/** Reads the milestones from the samples, so that they are round in `unit` whichever unit the run used. */
export function computeMilestones({ holeshot, samples }: TimedRun, unit: SpeedUnit): Milestone[] {
  const { targetSpeedMps, endReason, durationS } = holeshot;
  const speed = createSeries(samples, ({ speedMps }) => speedMps);
  const milestones = findMilestones(speed, listMilestoneSpeeds(targetSpeedMps, unit), 0);
  return endReason === 'target' ? [...milestones, { speedMps: targetSpeedMps, tS: durationS }] : milestones;
}
