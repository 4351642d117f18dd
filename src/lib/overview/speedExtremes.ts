import type { RoutePoint } from './routePoint';

/**
 * Returns, in ascending order, the indexes of both ends of each segment and of the slowest and the fastest
 * point in each of `bucketCount` equal time spans.
 */
export function findSpeedExtremeIndexes(points: readonly RoutePoint[], bucketCount: number): number[] {
  const startMs = points[0]?.timestampMs ?? 0;
  const bucketDurationMs = ((points.at(-1)?.timestampMs ?? 0) - startMs + 1) / bucketCount;
  const indexes = new Set<number>();
  let bucket = { endMs: -Infinity, minIndex: 0, minMps: 0, maxIndex: 0, maxMps: 0 };
  let currentSegmentIndex = points[0]?.segmentIndex;

  points.forEach(({ timestampMs, segmentIndex, speedMps }, index) => {
    if (segmentIndex !== currentSegmentIndex) {
      indexes.add(index - 1).add(index);
      currentSegmentIndex = segmentIndex;
    }
    if (timestampMs >= bucket.endMs) {
      indexes.add(bucket.minIndex).add(bucket.maxIndex);
      const bucketIndex = Math.floor((timestampMs - startMs) / bucketDurationMs);
      const endMs = bucketIndex + 1 < bucketCount ? startMs + (bucketIndex + 1) * bucketDurationMs : Infinity;
      bucket = { endMs, minIndex: index, minMps: speedMps, maxIndex: index, maxMps: speedMps };
    } else if (speedMps < bucket.minMps) {
      bucket.minIndex = index;
      bucket.minMps = speedMps;
    } else if (speedMps > bucket.maxMps) {
      bucket.maxIndex = index;
      bucket.maxMps = speedMps;
    }
  });

  if (points.length > 0)
    indexes
      .add(bucket.minIndex)
      .add(bucket.maxIndex)
      .add(points.length - 1);
  return [...indexes].sort((a, b) => a - b);
}
