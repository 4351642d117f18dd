export interface TrackPoint {
  timestampMs: number;
  /** Increases after each pause or recovery. No line, distance or time connects two segments. */
  segmentIndex: number;
  lat: number;
  lon: number;
  speedMps: number;
  courseDeg: number | null;
  accuracyM: number;
  accelG: number;
  /** Positive to starboard. Null while the motion sensor is silent. */
  rollDeg: number | null;
  /** Positive with the bow up. Null while the motion sensor is silent. */
  pitchDeg: number | null;
}

export function offsetSegmentIndexes(points: TrackPoint[], offset: number): TrackPoint[] {
  if (offset === 0) return points;
  return points.map((point) => ({ ...point, segmentIndex: point.segmentIndex + offset }));
}
