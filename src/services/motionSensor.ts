import type { Unsubscribe } from '../lib/async/emitter';
import type { MotionSample } from '../lib/model/sensorReadings';

export interface MotionSensor {
  isAvailable(): Promise<boolean>;
  /** Delivers about 50 samples a second with increasing timestamps; none in the background on Android. */
  subscribe(listener: (sample: MotionSample) => void): Unsubscribe;
}
