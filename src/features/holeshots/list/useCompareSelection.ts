import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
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
  const [chosenIds, setChosenIds] = useState<string[] | null>(null);
  const isSelecting = chosenIds !== null && holeshots.length > 1;

  useFocusEffect(
    useCallback(() => {
      if (!isSelecting) return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setChosenIds(null);
        return true;
      });
      return () => subscription.remove();
    }, [isSelecting]),
  );

  return {
    selectedIds: isSelecting
      ? chosenIds.filter((id) => holeshots.some((holeshot) => holeshot.id === id))
      : null,
    // When every run fits, they all start selected.
    startSelection: () =>
      setChosenIds(holeshots.length <= MAX_COMPARED_RUN_COUNT ? holeshots.map(({ id }) => id) : []),
    endSelection: () => setChosenIds(null),
    toggleRun: useCallback(
      (holeshotId) =>
        setChosenIds(
          (ids) =>
            ids && (ids.includes(holeshotId) ? ids.filter((id) => id !== holeshotId) : [...ids, holeshotId]),
        ),
      [],
    ),
  };
}
