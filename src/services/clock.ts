export type CancelTimer = () => void;

export interface Clock {
  getTimeMs(): number;
  /** Minutes east of UTC in the device's time zone at `timestampMs`. */
  getUtcOffsetMinutes(timestampMs: number): number;
  /** Android suspends timers in the background, so durability must not depend on one. */
  startTimer(callback: () => void, delayMs: number): CancelTimer;
}
