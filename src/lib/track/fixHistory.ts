import { computeDistanceM, type Coordinates } from '../geo/coordinates';

export interface TimedPosition extends Coordinates {
  timestampMs: number;
}

/** Two fixes further apart than this have a gap between them: their speeds do not describe the path. */
export const MAX_CONTINUOUS_INTERVAL_S = 10;

const HISTORY_DURATION_MS = 5000;

export function computeIntervalS(start: TimedPosition, end: TimedPosition): number {
  return (end.timestampMs - start.timestampMs) / 1000;
}

/** Returns `history` with `fix` appended, cut to the fewest fixes that span 5 s. A gap cuts it to `fix`. */
export function appendToHistory<Fix extends TimedPosition>(history: readonly Fix[], fix: Fix): Fix[] {
  const previous = history.at(-1);
  if (!previous || computeIntervalS(previous, fix) > MAX_CONTINUOUS_INTERVAL_S) return [fix];
  const firstRecentIndex = history.findIndex(
    ({ timestampMs }) => fix.timestampMs - timestampMs < HISTORY_DURATION_MS,
  );
  return firstRecentIndex === -1
    ? [previous, fix]
    : [...history.slice(Math.max(0, firstRecentIndex - 1)), fix];
}

export interface PathShape {
  /** From the first position to the last. */
  displacementM: number;
  durationS: number;
  stepsM: number[];
}

export function measurePath(positions: readonly TimedPosition[]): PathShape {
  const [first] = positions;
  const last = positions.at(-1);
  if (!first || !last) return { displacementM: 0, durationS: 0, stepsM: [] };
  return {
    displacementM: computeDistanceM(first, last),
    durationS: computeIntervalS(first, last),
    stepsM: positions
      .slice(1)
      .map((position, index) => computeDistanceM(positions[index] ?? first, position)),
  };
}
