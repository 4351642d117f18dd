import { range, tickStep } from 'd3-array';

import type { SpeedUnit } from '../units/speed';

const BASE_FULL_SCALE: Record<SpeedUnit, number> = { kn: 50, mph: 60, kmh: 100 };
const LABEL_COUNT = 5;
const TICKS_PER_LABEL = 5;
/** An extended scale stays until the speed falls to this share of the base scale, so that it does not flicker. */
const RELEASE_RATIO = 0.8;

export interface DialTick {
  /** 0 at the start of the dial and 1 at full scale. */
  fraction: number;
  label: string | null;
}

/** Doubles the scale for a speed beyond it. `speed` and the result are in `unit`. */
export function selectFullScale(speed: number, unit: SpeedUnit, previousFullScale: number): number {
  const base = BASE_FULL_SCALE[unit];
  const limit = previousFullScale === 2 * base ? RELEASE_RATIO * base : base;
  return speed > limit ? 2 * base : base;
}

export function listDialTicks(fullScale: number): DialTick[] {
  const step = tickStep(0, fullScale, LABEL_COUNT) / TICKS_PER_LABEL;
  // The tolerance keeps the last tick of a full scale that was converted between units.
  const tickCount = Math.floor(fullScale / step + 1e-6) + 1;
  return range(tickCount).map((index) => ({
    fraction: (index * step) / fullScale,
    label: index % TICKS_PER_LABEL === 0 ? String(Math.round(index * step)) : null,
  }));
}
