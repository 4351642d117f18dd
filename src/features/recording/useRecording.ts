import { useCallback, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '../../hooks/useRuntime';
import { formatClockDuration } from '../../lib/units/formatValues';
import type { CancelTimer } from '../../services/clock';
import type { RecordingState } from '../../store/recording/recordingTypes';

export function useRecording<Value>(selectValue: (state: RecordingState) => Value): Value {
  return useStore(useRuntime().recording.state, selectValue);
}

/** The unpaused time as "42:18". It ticks with the clock, also while there are no fixes. */
export function useElapsedTime(): string {
  const { recording, services } = useRuntime();
  const status = useRecording((state) => state.status);

  const subscribeToTicks = useCallback(
    (notifyChange: () => void) => {
      let cancelTimer: CancelTimer | undefined;
      function scheduleTick(): void {
        const delayMs = 1000 - (Math.round(recording.getElapsedS() * 1000) % 1000);
        cancelTimer = services.clock.startTimer(() => {
          notifyChange();
          scheduleTick();
        }, delayMs);
      }
      if (status === 'recording') scheduleTick();
      return () => cancelTimer?.();
    },
    [recording, services.clock, status],
  );

  return useSyncExternalStore(subscribeToTicks, () => formatClockDuration(recording.getElapsedS()));
}
