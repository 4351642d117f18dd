import { clampValue } from '../math/clamp';
import type { RoutePoint } from './routePoint';

/** Drops the lowest and the highest of the first four values, and clamps the fifth between the other two. */
function computeMedianOfFive(a: number, b: number, c: number, d: number, e: number): number {
  const higherMin = Math.max(Math.min(a, b), Math.min(c, d));
  const lowerMax = Math.min(Math.max(a, b), Math.max(c, d));
  return clampValue(e, Math.min(higherMin, lowerMax), Math.max(higherMin, lowerMax));
}

/**
 * Replaces each speed with the median of the five around it, the rule that also gives a trip's max speed.
 * Without it, the extremes that simplification keeps would be GPS noise. Two points at each end stay as they are.
 */
export function applySpeedMedian(points: readonly RoutePoint[]): RoutePoint[] {
  const speeds = points.map(({ speedMps }) => speedMps);
  return points.map((point, index) => {
    const first = speeds[index - 2];
    const last = speeds[index + 2];
    if (first === undefined || last === undefined) return point;
    const speedMps = computeMedianOfFive(
      first,
      speeds[index - 1] ?? 0,
      speeds[index + 1] ?? 0,
      last,
      point.speedMps,
    );
    return speedMps === point.speedMps ? point : { ...point, speedMps };
  });
}
