/** A position as the receiver reports it, before any filter. */
export interface RawFix {
  timestampMs: number;
  lat: number;
  lon: number;
  /** Null when the receiver gives none. Android reports a missing value as 0. */
  speedMps: number | null;
  /** Null when the receiver gives none. Android reports a missing value as 0. */
  courseDeg: number | null;
  accuracyM: number;
}

/** Device axes: x to the right, y to the top, z out of the screen. */
export interface DeviceVector {
  x: number;
  y: number;
  z: number;
}

/** One reading of the motion sensor, with the same signs and axes on both platforms. */
export interface MotionSample {
  /** Epoch time. */
  timestampMs: number;
  /** m/s², in the direction of the true acceleration, without gravity. */
  userAcceleration: DeviceVector;
  /** m/s², pointing down. */
  gravity: DeviceVector;
  /** rad/s, right-handed. */
  rotationRate: DeviceVector;
}
