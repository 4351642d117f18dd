import type { RoutePoint } from './routePoint';

/**
 * Drops the lowest and the highest of the first four values, and clamps the fifth between the other two.
 * Without a JIT, comparisons are faster than calls of Math.min and Math.max.
 */
function computeMedianOfFive(a: number, b: number, c: number, d: number, e: number): number {
  const firstMin = a < b ? a : b;
  const firstMax = a < b ? b : a;
  const secondMin = c < d ? c : d;
  const secondMax = c < d ? d : c;
  const higherMin = firstMin > secondMin ? firstMin : secondMin;
  const lowerMax = firstMax < secondMax ? firstMax : secondMax;
  const low = higherMin < lowerMax ? higherMin : lowerMax;
  const high = higherMin < lowerMax ? lowerMax : higherMin;
  if (e < low) return low;
  return e > high ? high : e;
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
    if (speedMps === point.speedMps) return point;
    const { timestampMs, segmentIndex, lat, lon } = point;
    return { timestampMs, segmentIndex, lat, lon, speedMps };
  });
}
