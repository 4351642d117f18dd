import type { TrackPoint } from '../model/trackPoint';

/** Formats one document in pieces, so that a long track is never in memory at once. */
export interface TrackFormatter {
  startText: string;
  /** Takes the batches in track order. */
  formatBatch(points: readonly TrackPoint[]): string;
  endText: string;
}
