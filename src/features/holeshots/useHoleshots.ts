import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '../../hooks/useRuntime';
import { useSetting } from '../../hooks/useSetting';
import { getTargetSpeedMps } from '../../lib/holeshot/target';
import type { Holeshot } from '../../lib/model/holeshot';
import type { HoleshotRecord } from '../../storage/holeshotRepository';

/** Newest first. */
export function useSavedRecords(): HoleshotRecord[] {
  const records = useStore(useRuntime().holeshots.state, (state) => state.records);
  return useMemo(() => records.filter(({ isSaved }) => isSaved), [records]);
}

/** Newest first. */
export function useSavedHoleshots(): Holeshot[] {
  const records = useSavedRecords();
  return useMemo(() => records.map(({ holeshot }) => holeshot), [records]);
}

/** Without `holeshotId`, returns the unsaved result. */
export function useHoleshotRecord(holeshotId?: string): HoleshotRecord | undefined {
  return useStore(useRuntime().holeshots.state, ({ records }) =>
    records.find(({ holeshot, isSaved }) =>
      holeshotId === undefined ? !isSaved : holeshot.id === holeshotId,
    ),
  );
}

export function useTargetSpeedMps(): number {
  return getTargetSpeedMps(useSetting('defaultTargetKmh'), useSetting('units'));
}
