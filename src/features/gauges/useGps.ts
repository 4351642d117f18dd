import { useStore } from 'zustand';

import { useRuntime } from '../../hooks/useRuntime';
import type { LiveReading } from '../../lib/track/liveReading';
import type { LocationAccess } from '../../services/location';

/** Returns null without a current fix. The caller renders only when the selected value changes. */
export function useLiveReading<Value>(selectValue: (reading: LiveReading) => Value): Value | null {
  return useStore(useRuntime().gps.state, ({ reading }) => reading && selectValue(reading));
}

export function useHasHadFix(): boolean {
  return useStore(useRuntime().gps.state, ({ hasHadFix }) => hasHadFix);
}

export function useLocationAccess(): LocationAccess {
  return useStore(useRuntime().gps.state, ({ access }) => access);
}
