import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { BackHandler } from 'react-native';

import { MAX_COMPARED_RUN_COUNT } from '../../../lib/holeshot/comparison';
import { useSavedHoleshots } from '../useHoleshots';

export interface CompareSelection {
  /** In the order of selection. Null outside compare mode. */
  selectedIds: string[] | null;
  startSelection(): void;
  endSelection(): void;
  toggleRun(holeshotId: string): void;
}

export function useCompareSelection(): CompareSelection {
  const holeshots = useSavedHoleshots();
  const [selectedIds, setSelectedIds] = useState<string[] | null>(null);
  const isSelecting = selectedIds !== null;

  // Saving, importing or deleting a run ends compare mode.
  useEffect(() => setSelectedIds(null), [holeshots.length]);

  useFocusEffect(
    useCallback(() => {
      if (!isSelecting) return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setSelectedIds(null);
        return true;
      });
      return () => subscription.remove();
    }, [isSelecting]),
  );

  return {
    selectedIds,
    // When every run fits, they all start selected.
    startSelection: () =>
      setSelectedIds(holeshots.length <= MAX_COMPARED_RUN_COUNT ? holeshots.map(({ id }) => id) : []),
    endSelection: () => setSelectedIds(null),
    toggleRun: useCallback(
      (holeshotId) =>
        setSelectedIds(
          (ids) =>
            ids && (ids.includes(holeshotId) ? ids.filter((id) => id !== holeshotId) : [...ids, holeshotId]),
        ),
      [],
    ),
  };
}
