import type { TrackPoint } from '../../lib/model/trackPoint';
import type { Attitude } from '../../lib/motion/attitude';
import type { FilteredFix } from '../../lib/track/fixFilter';
import {
  accumulatePoint,
  createAccumulator,
  getTotals,
  type TrackTotals,
} from '../../lib/track/trackStatistics';
import type { Database } from '../../storage/database';
import { readTrackPoints, type TrackCheckpoint, type TrackContent } from '../../storage/trackRepository';
import { createChunkWriter } from './chunkWriter';

/** The track of the trip that is being recorded: its segments, running totals and write buffer. */
export interface OpenTrack {
  tripId: string;
  /** Starts a new segment, and counts time from `timeMs`. */
  startSegment(timeMs: number): void;
  /** Stops counting time at `timeMs`, or at the last point if that is later. */
  endSegment(timeMs: number): void;
  isInSegment(): boolean;
  /** Returns null, and stores nothing, outside a segment and for a fix from before its start. */
  appendFix(fix: FilteredFix, attitude: Attitude | null): TrackPoint | null;
  /** `durationS` counts up to `timeMs` while a segment is open. */
  getTotalsAt(timeMs: number): TrackTotals;
  getFirstPoint(): TrackPoint | null;
  /** The end of the last segment, or the last point of the open one. Null before either. */
  getEndTimeMs(): number | null;
  flush(): Promise<void>;
  /** Reads the stored points and adds the buffered ones. Must not overlap a flush. */
  readContent(): Promise<TrackContent>;
}

export function createOpenTrack(database: Database, tripId: string, checkpoint: TrackCheckpoint): OpenTrack {
  const writer = createChunkWriter(database, tripId, checkpoint.nextChunkIndex);
  let { firstPoint, lastPoint } = checkpoint;
  let accumulator = createAccumulator(checkpoint.totals);
  let closedDurationS = checkpoint.totals.durationS;
  let segmentStartMs: number | null = null;
  let endTimeMs = lastPoint?.timestampMs ?? null;
  let isSegmentEmpty = true;

  function getTotalsAt(timeMs: number): TrackTotals {
    const openDurationS = segmentStartMs === null ? 0 : Math.max(0, timeMs - segmentStartMs) / 1000;
    return { ...getTotals(accumulator), durationS: closedDurationS + openDurationS };
  }

  function getSegmentIndex(fix: FilteredFix): number {
    if (!lastPoint) return 0;
    return lastPoint.segmentIndex + (isSegmentEmpty || fix.isNewStart ? 1 : 0);
  }

  return {
    tripId,
    startSegment(timeMs) {
      segmentStartMs = timeMs;
      isSegmentEmpty = true;
    },
    endSegment(timeMs) {
      if (segmentStartMs === null) return;
      endTimeMs = Math.max(timeMs, segmentStartMs, endTimeMs ?? -Infinity);
      const totals = getTotalsAt(endTimeMs);
      closedDurationS = totals.durationS;
      segmentStartMs = null;
      writer.updateTotals(totals);
    },
    isInSegment: () => segmentStartMs !== null,
    appendFix(fix, attitude) {
      const { timestampMs, lat, lon, speedMps, courseDeg, accuracyM, accelG } = fix;
      if (segmentStartMs === null || timestampMs < segmentStartMs) return null;
      if (lastPoint && timestampMs <= lastPoint.timestampMs) return null;

      const point: TrackPoint = {
        timestampMs,
        segmentIndex: getSegmentIndex(fix),
        lat,
        lon,
        speedMps,
        courseDeg,
        accuracyM,
        accelG,
        rollDeg: attitude?.rollDeg ?? null,
        pitchDeg: attitude?.pitchDeg ?? null,
      };
      accumulator = accumulatePoint(accumulator, point, fix.isSpeedMeasured);
      writer.appendPoint(point, getTotalsAt(timestampMs));
      firstPoint ??= point;
      lastPoint = point;
      endTimeMs = timestampMs;
      isSegmentEmpty = false;
      return point;
    },
    getTotalsAt,
    getFirstPoint: () => firstPoint,
    getEndTimeMs: () => endTimeMs,
    flush: writer.flush,
    async readContent() {
      const { points, unreadableChunkCount } = await readTrackPoints(database, tripId);
      const storedEndMs = points.at(-1)?.timestampMs ?? -Infinity;
      const unstoredPoints = writer
        .listBufferedPoints()
        .filter(({ timestampMs }) => timestampMs > storedEndMs);
      return { points: points.concat(unstoredPoints), unreadableChunkCount };
    },
  };
}
