import type { MotionSensor } from '../motionSensor';

export function createDeviceMotionSensor(): MotionSensor {
  throw new Error('createDeviceMotionSensor is not implemented');
}
