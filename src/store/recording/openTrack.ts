import { logError } from '../../lib/async/logError';
import { offsetSegmentIndexes, type TrackPoint } from '../../lib/model/trackPoint';
import type { Attitude } from '../../lib/motion/attitude';
import { findNearestPlaceName } from '../../lib/places/nearestPlace';
import { CLOCK_TOLERANCE_MS } from '../../lib/track/fixClock';
import type { FilteredFix } from '../../lib/track/fixFilter';
import {
  accumulatePoint,
  createAccumulator,
  getTotals,
  type TrackTotals,
} from '../../lib/track/trackStatistics';
import { readTrackPoints, type TrackCheckpoint, type TrackContent } from '../../storage/trackRepository';
import type { StoreContext } from '../storeContext';
import { createChunkWriter } from './chunkWriter';

/** The track of the trip that is being recorded: its segments, running totals and write buffer. */
export interface OpenTrack {
  tripId: string;
  /** Starts a new segment at `clockTimeMs`. */
  startSegment(clockTimeMs: number): void;
  /** Stops counting time. Does nothing outside a segment. */
  endSegment(end: 'now' | 'lastPoint'): void;
  isInSegment(): boolean;
  /** Returns null, and stores nothing, outside a segment and for a fix from before its start. */
  appendFix(fix: FilteredFix, attitude: Attitude | null): TrackPoint | null;
  getCurrentTotals(): TrackTotals;
  getFirstPoint(): TrackPoint | null;
  /** Returns null before the first point, far from any place, and when the place list cannot be read. */
  findStartPlaceName(): Promise<string | null>;
  /** The latest of the last point and the last segment boundary. */
  getEndTimeMs(): number;
  /** Equal to `clockTimeMs` unless the clock was set back during the trip, whose times only increase. */
  toTripTimeMs(clockTimeMs: number): number;
  flush(): Promise<void>;
  /** Reads the stored points and adds the buffered ones. Must not overlap a flush. */
  readContent(): Promise<TrackContent>;
}

export function createOpenTrack(
  { database, services: { clock, mapAssets } }: StoreContext,
  tripId: string,
  checkpoint: TrackCheckpoint,
): OpenTrack {
  const writer = createChunkWriter(database, tripId, checkpoint.nextChunkIndex);
  let { firstPoint, lastPoint } = checkpoint;
  let accumulator = createAccumulator(checkpoint.totals);
  let closedDurationS = checkpoint.totals.durationS;
  let segmentStartMs: number | null = null;
  let endTimeMs = lastPoint?.timestampMs ?? -Infinity;
  let clockCorrectionMs = 0;
  let isSegmentEmpty = true;
  /** Undefined until the place list has been searched. */
  let startPlaceName: string | null | undefined;

  function toTripTimeMs(clockTimeMs: number): number {
    const rewindMs = endTimeMs - (clock.getTimeMs() + clockCorrectionMs);
    if (rewindMs > 2 * CLOCK_TOLERANCE_MS) clockCorrectionMs += rewindMs;
    return clockTimeMs + clockCorrectionMs;
  }

  function getTotalsAt(tripTimeMs: number): TrackTotals {
    const openDurationS = segmentStartMs === null ? 0 : Math.max(0, tripTimeMs - segmentStartMs) / 1000;
    return { ...getTotals(accumulator), durationS: closedDurationS + openDurationS };
  }

  function getSegmentIndex(fix: FilteredFix): number {
    if (!lastPoint) return 0;
    return lastPoint.segmentIndex + (isSegmentEmpty || fix.isNewStart ? 1 : 0);
  }

  return {
    tripId,
    startSegment(clockTimeMs) {
      segmentStartMs = Math.max(toTripTimeMs(clockTimeMs), endTimeMs);
      endTimeMs = segmentStartMs;
      isSegmentEmpty = true;
    },
    endSegment(end) {
      if (segmentStartMs === null) return;
      if (end === 'now') endTimeMs = Math.max(toTripTimeMs(clock.getTimeMs()), endTimeMs);
      const totals = getTotalsAt(endTimeMs);
      closedDurationS = totals.durationS;
      segmentStartMs = null;
      writer.updateTotals(totals);
    },
    isInSegment: () => segmentStartMs !== null,
    appendFix(fix, attitude) {
      const { lat, lon, speedMps, courseDeg, accuracyM, accelG } = fix;
      const timestampMs = toTripTimeMs(fix.timestampMs);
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
    getCurrentTotals: () => getTotalsAt(toTripTimeMs(clock.getTimeMs())),
    getFirstPoint: () => firstPoint,
    async findStartPlaceName() {
      if (firstPoint && startPlaceName === undefined) {
        const placeList = await mapAssets.readPlaceList().catch(logError);
        if (placeList) startPlaceName = findNearestPlaceName(placeList, firstPoint);
      }
      return startPlaceName ?? null;
    },
    getEndTimeMs: () => endTimeMs,
    toTripTimeMs,
    flush: writer.flush,
    async readContent() {
      const { points, unreadableChunkCount } = await readTrackPoints(database, tripId);
      const storedEndMs = points.at(-1)?.timestampMs ?? -Infinity;
      const unstoredPoints = writer
        .listBufferedPoints()
        .filter(({ timestampMs }) => timestampMs > storedEndMs);
      // Restores the stored segmentIndex after the last gap, which the points to come continue from.
      const storedPoints = offsetSegmentIndexes(points, -unreadableChunkCount);
      return { points: storedPoints.concat(unstoredPoints), unreadableChunkCount };
    },
  };
}
