import type { StoreApi } from 'zustand/vanilla';

import type { Unsubscribe } from '../../../lib/async/emitter';
import type { Attitude } from '../../../lib/motion/attitude';
import type { MotionState } from '../../../store/motion/createMotionModule';
import { interpolate } from './surfaces';

const LEVEL_ATTITUDE: Attitude = { rollDeg: 0, pitchDeg: 0 };
const FRAME_INTERVAL_MS = 1000 / 30;

/** `easing` is the share of the remaining angle that one frame covers. A smaller difference than `thresholdDeg` is not drawn. */
const SMOOTH_MOTION = { easing: 0.25, thresholdDeg: 0.1 };
const REDUCED_MOTION = { easing: 1, thresholdDeg: 3 };

/**
 * Calls `drawAttitude` at once, then at most 30 times a second as it eases toward the store's attitude.
 * No timer runs while the boat is still.
 */
export function followAttitude(
  state: StoreApi<MotionState>,
  isMotionReduced: boolean,
  drawAttitude: (attitude: Attitude) => void,
): Unsubscribe {
  const { easing, thresholdDeg } = isMotionReduced ? REDUCED_MOTION : SMOOTH_MOTION;
  const getTarget = (): Attitude => state.getState().attitude ?? LEVEL_ATTITUDE;
  let drawn = getTarget();
  let timerId: ReturnType<typeof setTimeout> | undefined;

  function drawNextFrame(): void {
    const { rollDeg, pitchDeg } = getTarget();
    timerId = undefined;
    if (Math.hypot(rollDeg - drawn.rollDeg, pitchDeg - drawn.pitchDeg) < thresholdDeg) return;
    drawn = {
      rollDeg: interpolate(drawn.rollDeg, rollDeg, easing),
      pitchDeg: interpolate(drawn.pitchDeg, pitchDeg, easing),
    };
    drawAttitude(drawn);
    timerId = setTimeout(drawNextFrame, FRAME_INTERVAL_MS);
  }

  drawAttitude(drawn);
  const unsubscribe = state.subscribe(() => {
    if (timerId === undefined) drawNextFrame();
  });
  return () => {
    unsubscribe();
    clearTimeout(timerId);
  };
}
