import { MOVING_SPEED_MPS, type SpeedFix } from './runData';

/** No boat gains this much from one fix to the next and loses it again by the following one. */
const SPIKE_SPEED_MPS = 4;
/** A live fix arrives within this time. A delay outside 0 to this means that the two clocks disagree. */
const MAX_DELIVERY_DELAY_S = 1;

/** The fixes of one run, on the motion sensor's clock and without spikes. */
export interface FixBuffer {
  addFix(fix: SpeedFix, arrivalS: number): void;
  listFixes(): SpeedFix[];
  dropFixesBefore(tS: number): void;
}

/** Whether `fix` is far above `neighbor`, or is moving while `neighbor` is idle. */
export function isSpeedJump(neighbor: SpeedFix, fix: SpeedFix): boolean {
  const hasLeftIdle = neighbor.speedMps < MOVING_SPEED_MPS && fix.speedMps >= MOVING_SPEED_MPS;
  return hasLeftIdle || fix.speedMps - neighbor.speedMps > SPIKE_SPEED_MPS;
}

function isSpeedSpike(before: SpeedFix, fix: SpeedFix, after: SpeedFix): boolean {
  const isDropout = Math.min(before.speedMps, after.speedMps) - fix.speedMps > SPIKE_SPEED_MPS;
  return isDropout || (isSpeedJump(before, fix) && isSpeedJump(after, fix));
}

export function createFixBuffer(): FixBuffer {
  let fixes: SpeedFix[] = [];
  let minDelayS = Infinity;

  const getClockOffsetS = (): number => (minDelayS < 0 || minDelayS > MAX_DELIVERY_DELAY_S ? minDelayS : 0);

  return {
    addFix(fix, arrivalS) {
      minDelayS = Math.min(minDelayS, arrivalS - fix.tS);
      const before = fixes.at(-2);
      const previous = fixes.at(-1);
      if (before && previous && isSpeedSpike(before, previous, fix)) fixes.pop();
      fixes.push(fix);
    },
    listFixes: () => fixes.map((fix) => ({ ...fix, tS: fix.tS + getClockOffsetS() })),
    dropFixesBefore(startS) {
      fixes = fixes.filter(({ tS }) => tS + getClockOffsetS() >= startS);
    },
  };
}
