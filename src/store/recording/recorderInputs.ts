import type { Unsubscribe } from '../../lib/async/emitter';
import { logError } from '../../lib/async/logError';
import type { LocationService } from '../../services/location';
import type { GpsModule } from '../gps/createGpsModule';
import type { MotionModule } from '../motion/createMotionModule';
import { RecordingError } from './recordingError';

/** The background task and the sensors of a trip, and the lock that keeps them from a trip during a holeshot. */
export interface RecorderInputs {
  start(): Promise<void>;
  /** Also stops a task that an earlier launch registered. Never rejects. */
  stop(): Promise<void>;
  acquireLock(): Unsubscribe;
}

export function createRecorderInputs(
  location: LocationService,
  gps: GpsModule,
  motion: MotionModule,
): RecorderInputs {
  const lockHolders = new Set<symbol>();
  let releaseSensors: Unsubscribe[] = [];
  let isStarted = false;

  async function startTask(): Promise<void> {
    const access =
      gps.state.getState().access === 'granted' ? await location.getAccess() : await gps.requestAccess();
    if (access !== 'granted') throw new RecordingError('noLocationAccess');
    await location.startTask().catch((cause: unknown) => {
      throw new RecordingError('taskRefused', { cause });
    });
  }

  return {
    async start() {
      if (lockHolders.size > 0) throw new RecordingError('recorderLocked');
      // Set before the first await, so that the lock cannot be taken while the task starts.
      isStarted = true;
      try {
        await startTask();
      } catch (error) {
        isStarted = false;
        throw error;
      }
      releaseSensors = [gps.acquire(), motion.acquire()];
    },
    async stop() {
      isStarted = false;
      releaseSensors.splice(0).forEach((release) => release());
      await location.stopTask().catch(logError);
    },
    acquireLock() {
      if (isStarted) throw new RecordingError('tripOpen');
      const holder = Symbol();
      lockHolders.add(holder);
      return () => void lockHolders.delete(holder);
    },
  };
}
