import { DeviceMotion, type DeviceMotionMeasurement } from 'expo-sensors';
import { Platform } from 'react-native';

import type { MotionSample } from '../../lib/model/sensorReadings';
import { RADIANS_PER_DEGREE } from '../../lib/motion/attitude';
import { createSensorTimeConverter } from '../../lib/motion/sensorClock';
import { scaleVector, subtractVectors } from '../../lib/motion/vector';
import type { MotionSensor } from '../motionSensor';

const IS_IOS = Platform.OS === 'ios';
/** Android emits on the first display frame after the interval, so 20 ms would give 30 Hz on a 60 Hz screen. */
const UPDATE_INTERVAL_MS = IS_IOS ? 20 : 15;

/**
 * Returns a sample whose timestamp is on the sensor's clock, or null for an incomplete measurement. Contrary
 * to the typings, Android omits each vector until its sensor has reported.
 */
function parseMeasurement(measurement: Partial<DeviceMotionMeasurement>): MotionSample | null {
  const { acceleration, accelerationIncludingGravity, rotationRate } = measurement;
  if (!acceleration || !accelerationIncludingGravity || !rotationRate) return null;

  const { alpha, beta, gamma } = rotationRate;
  const rotationRateDegPerS = IS_IOS ? { x: gamma, y: beta, z: alpha } : { x: alpha, y: beta, z: gamma };
  return {
    timestampMs: acceleration.timestamp * 1000,
    // Core Motion reports the opposite of the true acceleration.
    userAcceleration: scaleVector(acceleration, IS_IOS ? -1 : 1),
    gravity: subtractVectors(accelerationIncludingGravity, acceleration),
    rotationRate: scaleVector(rotationRateDegPerS, RADIANS_PER_DEGREE),
  };
}

export function createDeviceMotionSensor(): MotionSensor {
  return {
    isAvailable: () => DeviceMotion.isAvailableAsync(),
    subscribe(listener) {
      const convertToEpochMs = createSensorTimeConverter();
      let previousSensorTimeMs = -Infinity;
      let previousTimestampMs: number | null = null;

      DeviceMotion.setUpdateInterval(UPDATE_INTERVAL_MS);
      const subscription = DeviceMotion.addListener((measurement) => {
        const sample = parseMeasurement(measurement);
        // Android repeats its last values on every frame.
        if (!sample || sample.timestampMs <= previousSensorTimeMs) return;
        previousSensorTimeMs = sample.timestampMs;

        const timestampMs = convertToEpochMs(sample.timestampMs, Date.now());
        // While the offset converges, samples that arrive together get the same time.
        if (timestampMs === previousTimestampMs) return;
        previousTimestampMs = timestampMs;
        listener({ ...sample, timestampMs });
      });
      return () => subscription.remove();
    },
  };
}
