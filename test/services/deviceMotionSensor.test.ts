import { DeviceMotion, type DeviceMotionMeasurement } from 'expo-sensors';
import { Platform } from 'react-native';

import type { MotionSample } from '../../src/lib/model/sensorReadings';
import { createDeviceMotionSensor } from '../../src/services/device/createDeviceMotionSensor';

jest.mock('expo-sensors', () => ({
  DeviceMotion: { isAvailableAsync: jest.fn(), setUpdateInterval: jest.fn(), addListener: jest.fn() },
}));

const START_TIME_MS = Date.UTC(2027, 0, 9);
const IS_IOS = Platform.OS === 'ios';

/** A flat phone that accelerates toward its top at 2 m/s², and turns about x, y and z at 180, 90 and 45 °/s. */
function buildMeasurement(timestamp: number): Partial<DeviceMotionMeasurement> {
  return IS_IOS
    ? {
        acceleration: { x: 0, y: -2, z: 0, timestamp },
        accelerationIncludingGravity: { x: 0, y: -2, z: -9.81, timestamp },
        rotationRate: { alpha: 45, beta: 90, gamma: 180, timestamp },
      }
    : {
        acceleration: { x: 0, y: 2, z: 0, timestamp },
        accelerationIncludingGravity: { x: 0, y: 2, z: -9.81, timestamp },
        rotationRate: { alpha: 180, beta: 90, gamma: 45, timestamp },
      };
}

function subscribeToSensor() {
  const samples: MotionSample[] = [];
  const removeSubscription = jest.fn();
  jest.mocked(DeviceMotion.addListener).mockReset().mockReturnValue({ remove: removeSubscription });
  const unsubscribe = createDeviceMotionSensor().subscribe((sample) => samples.push(sample));
  const [nativeListener] = jest.mocked(DeviceMotion.addListener).mock.calls[0]!;

  function emitMeasurement(measurement: Partial<DeviceMotionMeasurement>, arrivalDelayMs = 0) {
    jest.setSystemTime(START_TIME_MS + arrivalDelayMs);
    nativeListener(measurement as DeviceMotionMeasurement);
  }

  return { samples, emitMeasurement, unsubscribe, removeSubscription };
}

function readOneSample() {
  const { samples, emitMeasurement } = subscribeToSensor();
  emitMeasurement(buildMeasurement(500));
  return samples[0]!;
}

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

test('acceleration points the way the phone accelerates', () => {
  expect(readOneSample().userAcceleration.y).toBe(2);
});

test('gravity points down and excludes the acceleration', () => {
  expect(readOneSample().gravity).toEqual({ x: 0, y: 0, z: -9.81 });
});

test('the rotation rate is in rad/s about x, y and z', () => {
  expect(readOneSample().rotationRate).toEqual({ x: Math.PI, y: Math.PI / 2, z: Math.PI / 4 });
});

test('seconds since boot become epoch times with the sensor’s spacing', () => {
  const { samples, emitMeasurement } = subscribeToSensor();
  emitMeasurement(buildMeasurement(500));
  emitMeasurement(buildMeasurement(500.25), 290);
  expect(samples.map(({ timestampMs }) => timestampMs)).toEqual([START_TIME_MS, START_TIME_MS + 250]);
});

test('a repeated measurement is dropped', () => {
  const { samples, emitMeasurement } = subscribeToSensor();
  emitMeasurement(buildMeasurement(500));
  emitMeasurement(buildMeasurement(500), 17);
  expect(samples).toHaveLength(1);
});

test('first measurements that arrive together do not share a timestamp', () => {
  const { samples, emitMeasurement } = subscribeToSensor();
  emitMeasurement(buildMeasurement(500));
  emitMeasurement(buildMeasurement(500.25));
  expect(samples).toHaveLength(1);
});

test.each(['acceleration', 'accelerationIncludingGravity', 'rotationRate'])(
  'a measurement without %s is dropped',
  (field) => {
    const { samples, emitMeasurement } = subscribeToSensor();
    emitMeasurement({ ...buildMeasurement(500), [field]: undefined });
    expect(samples).toEqual([]);
  },
);

test('the update interval gives at least 50 samples a second', () => {
  subscribeToSensor();
  expect(DeviceMotion.setUpdateInterval).toHaveBeenLastCalledWith(IS_IOS ? 20 : 15);
});

test('unsubscribing removes the native subscription', () => {
  const { unsubscribe, removeSubscription } = subscribeToSensor();
  unsubscribe();
  expect(removeSubscription).toHaveBeenCalledTimes(1);
});

test('a phone without the sensors is unavailable', async () => {
  jest.mocked(DeviceMotion.isAvailableAsync).mockResolvedValue(false);
  await expect(createDeviceMotionSensor().isAvailable()).resolves.toBe(false);
});
