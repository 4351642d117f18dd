import type { Unsubscribe } from '../lib/async/emitter';
import type { RawFix } from '../lib/model/sensorReadings';

/** `granted` means precise permission with location services switched on. */
export type LocationAccess = 'undetermined' | 'denied' | 'approximate' | 'servicesOff' | 'granted';

export interface LocationService {
  getAccess(): Promise<LocationAccess>;
  /** Shows the system prompt for when-in-use permission. */
  requestAccess(): Promise<LocationAccess>;
  /** Opens the system page or dialog that switches location services on. */
  enableServices(): Promise<void>;
  /** Delivers fixes in the foreground only. They duplicate those of the background task. */
  watchFixes(listener: (fix: RawFix) => void): Promise<Unsubscribe>;
  /** Sets the receiver of task batches. The process stays awake until its promise settles. */
  setTaskListener(listener: (fixes: RawFix[]) => Promise<void>): void;
  /** Rejects on Android unless the app is active. The registration survives process death. */
  startTask(): Promise<void>;
  /** Does nothing when the task is not registered. */
  stopTask(): Promise<void>;
}
