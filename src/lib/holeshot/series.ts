import { bisectRight, range } from 'd3-array';

import { clampValue } from '../math/clamp';

/** A piecewise linear function of time. `timesS` is ascending and as long as `values`. */
export interface Series {
  timesS: readonly number[];
  values: readonly number[];
}

export function createSeries<Point extends { tS: number }>(
  points: readonly Point[],
  getValue: (point: Point) => number,
): Series {
  return { timesS: points.map(({ tS }) => tS), values: points.map(getValue) };
}

/** Holds the first and the last value outside the series. */
export function interpolateValue({ timesS, values }: Series, tS: number): number {
  const endIndex = clampValue(bisectRight(timesS, tS), 0, timesS.length - 1);
  const startIndex = Math.max(endIndex - 1, 0);
  const startS = timesS[startIndex] ?? NaN;
  const endS = timesS[endIndex] ?? NaN;
  const startValue = values[startIndex] ?? NaN;
  const endValue = values[endIndex] ?? NaN;
  if (tS >= endS) return endValue;
  if (tS <= startS) return startValue;
  return startValue + ((endValue - startValue) * (tS - startS)) / (endS - startS);
}

/** The mean rate of change from `startS` to `endS`. */
export function computeSlope(series: Series, startS: number, endS: number): number {
  return (interpolateValue(series, endS) - interpolateValue(series, startS)) / (endS - startS);
}

/** Returns the first time from `startS` at which the series is at or above `level`, or null. */
export function findCrossingTime(series: Series, level: number, startS: number): number | null {
  let previousS = startS;
  let previousValue = interpolateValue(series, startS);
  if (previousValue >= level) return startS;
  for (let index = bisectRight(series.timesS, startS); index < series.timesS.length; index++) {
    const tS = series.timesS[index] ?? NaN;
    const value = series.values[index] ?? NaN;
    if (value >= level) return tS - ((tS - previousS) * (value - level)) / (value - previousValue);
    previousS = tS;
    previousValue = value;
  }
  return null;
}

/** The running integral by the trapezoidal rule, from 0 at the first time. */
export function integrateSeries({ timesS, values }: Series): Series {
  let integral = 0;
  return {
    timesS,
    values: values.map((value, index) => {
      if (index === 0) return 0;
      const intervalS = (timesS[index] ?? NaN) - (timesS[index - 1] ?? NaN);
      integral += (intervalS * (value + (values[index - 1] ?? NaN))) / 2;
      return integral;
    }),
  };
}

/** Returns `count` values at equal intervals, from the first time of the series to the last. */
export function resampleValues(series: Series, count: number): number[] {
  const startS = series.timesS[0] ?? 0;
  const durationS = (series.timesS.at(-1) ?? 0) - startS;
  return range(count).map((index) => interpolateValue(series, startS + (durationS * index) / (count - 1)));
}
