import { useIsFocused } from '@react-navigation/native';
import { useStore } from 'zustand';

import { useRuntime } from '../../hooks/useRuntime';
import type { Attitude } from '../../lib/motion/attitude';

/**
 * Returns whole degrees, so that the caller renders only when its figure changes. Returns null without a
 * reading, and on a hidden screen, where a recording would otherwise keep the caller rendering.
 */
export function useAttitudeAngle(axis: keyof Attitude): number | null {
  const isFocused = useIsFocused();
  return useStore(useRuntime().motion.state, ({ attitude }) => {
    if (!isFocused || !attitude) return null;
    // Adding 0 turns -0 into 0, which React treats as a different value.
    return Math.round(attitude[axis]) + 0;
  });
}
