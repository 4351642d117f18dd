import { createEmitter } from '../../src/lib/async/emitter';
import type { MotionSample } from '../../src/lib/model/sensorReadings';
import type { MotionSensor } from '../../src/services/motionSensor';
import type { AppLifecycle } from '../../src/services/system';

export interface SimulatedMotionSensor extends MotionSensor {
  setAvailability(isAvailable: boolean): void;
  emitSample(sample: MotionSample): void;
}

export function createSimulatedMotionSensor(lifecycle: AppLifecycle): SimulatedMotionSensor {
  const samples = createEmitter<MotionSample>();
  let isAvailable = true;
  return {
    isAvailable: async () => isAvailable,
    subscribe: samples.subscribe,
    setAvailability(nextIsAvailable) {
      isAvailable = nextIsAvailable;
    },
    emitSample(sample) {
      if (isAvailable && lifecycle.getVisibility() !== 'background') samples.emit(sample);
    },
  };
}
