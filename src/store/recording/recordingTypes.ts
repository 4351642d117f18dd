import type { StoreApi } from 'zustand/vanilla';

import type { Unsubscribe } from '../../lib/async/emitter';
import type { RawFix } from '../../lib/model/sensorReadings';
import type { TimedPosition } from '../../lib/track/fixHistory';
import type { LiveRoute } from '../../lib/track/liveRoute';
import type { TrackStatistics } from '../../lib/track/trackStatistics';

/** `interrupted`: an earlier launch left the trip open, and the user has yet to choose Resume or Save. */
export type RecordingStatus = 'idle' | 'recording' | 'paused' | 'interrupted';

export interface RecordingState {
  status: RecordingStatus;
  /** Null while idle. */
  tripId: string | null;
  /** As of the last fix or change of status. With `route`, it stays after Save while the screen closes. */
  statistics: TrackStatistics;
  route: LiveRoute;
  /** `retried`: the last flush succeeded at its second attempt. `failing`: points are waiting in memory. */
  writeStatus: 'ok' | 'retried' | 'failing';
}

export interface TripPosition extends TimedPosition {
  speedMps: number;
  /** Distance travelled since the start of the trip. */
  distanceM: number;
}

/** A refused operation rejects with a RecordingError, and a failed write with the storage error. */
export interface RecordingModule {
  state: StoreApi<RecordingState>;
  hydrate(): Promise<void>;
  /** Asks for location access if it has not been asked for. Resolves to the new trip's id. */
  startTrip(): Promise<string>;
  /** Does nothing unless the trip is recording. A failed write shows in `state.writeStatus`. */
  pauseTrip(): Promise<void>;
  /** Continues a paused or interrupted trip with a new segment. */
  resumeTrip(): Promise<void>;
  /** The nearest place and the date, or the date alone. */
  suggestTripName(): Promise<string>;
  /** Stops and saves the trip, and resolves to its id. After a rejection the trip is still open. */
  saveTrip(name: string): Promise<string>;
  /** Stops the trip and deletes it with its waypoints and files. Does nothing while idle. */
  discardTrip(): Promise<void>;
  /** Writes the buffered points now. The outcome shows in `state.writeStatus`. */
  flushPoints(): Promise<void>;
  /** Unpaused time up to this moment. */
  getElapsedS(): number;
  /** Null while idle, and without a fix from the last 5 s. Works while paused. */
  getCurrentPosition(): TripPosition | null;
  /** Keeps a trip from starting or resuming until the returned function is called. Throws while recording. */
  acquireRecorderLock(): Unsubscribe;
  /** Resolves once the writes that `fixes` caused have settled. */
  receiveTaskFixes(fixes: RawFix[]): Promise<void>;
}
