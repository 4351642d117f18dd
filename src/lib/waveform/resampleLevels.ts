import { max, range } from 'd3-array';

/** Returns `count` levels. Each is the peak of its span of `levels`, so a short sound survives. */
export function resampleLevels(levels: readonly number[], count: number): number[] {
  return range(count).map((index) => {
    const startIndex = Math.floor((index * levels.length) / count);
    const endIndex = Math.floor(((index + 1) * levels.length) / count);
    return max(levels.slice(startIndex, Math.max(endIndex, startIndex + 1))) ?? 0;
  });
}
