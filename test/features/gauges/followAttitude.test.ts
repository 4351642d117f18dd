import { createStore } from 'zustand/vanilla';

import { followAttitude } from '../../../src/features/gauges/boat/followAttitude';
import type { MotionState } from '../../../src/store/motion/createMotionModule';

function startFollowing(isMotionReduced = false) {
  const state = createStore<MotionState>(() => ({
    isAvailable: true,
    attitude: null,
    isLevelEstimated: false,
  }));
  const drawnRollsDeg: number[] = [];
  const stopFollowing = followAttitude(state, isMotionReduced, ({ rollDeg }) => drawnRollsDeg.push(rollDeg));
  const setRoll = (rollDeg: number) => state.setState({ attitude: { rollDeg, pitchDeg: 0 } });
  return { drawnRollsDeg, setRoll, stopFollowing };
}

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

test('the boat eases toward a new attitude', () => {
  const { drawnRollsDeg, setRoll } = startFollowing();
  setRoll(16);
  jest.advanceTimersByTime(70);
  expect(drawnRollsDeg).toEqual([0, 4, 7, 9.25]);
});

test('no timer runs once the boat has settled', () => {
  startFollowing().setRoll(16);
  jest.advanceTimersByTime(1000);
  expect(jest.getTimerCount()).toBe(0);
});

test('sensor noise draws no frame', () => {
  const { drawnRollsDeg, setRoll } = startFollowing();
  setRoll(0.05);
  expect(drawnRollsDeg).toEqual([0]);
});

test('readings between two frames draw no extra frame', () => {
  const { drawnRollsDeg, setRoll } = startFollowing();
  [16, 20, 24].forEach(setRoll);
  expect(drawnRollsDeg).toEqual([0, 4]);
});

test('with reduced motion the boat steps to large changes and ignores small ones', () => {
  const { drawnRollsDeg, setRoll } = startFollowing(true);
  for (const rollDeg of [2, 16, 17]) {
    setRoll(rollDeg);
    jest.advanceTimersByTime(100);
  }
  expect(drawnRollsDeg).toEqual([0, 16]);
});

test('nothing is drawn after stopping', () => {
  const { drawnRollsDeg, setRoll, stopFollowing } = startFollowing();
  setRoll(16);
  stopFollowing();
  setRoll(30);
  jest.advanceTimersByTime(1000);
  expect(drawnRollsDeg).toEqual([0, 4]);
});
