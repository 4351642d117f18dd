import { useCallback, useEffect, useRef, type RefObject } from 'react';
import type { FlatList } from 'react-native';

import type { WaypointEntry } from '../../lib/waypoints/waypointEntry';
import { SPACE } from '../../theme/metrics';

/** Time for the list to render the rows around a new offset. */
const RETRY_DELAY_MS = 100;

interface TimelineScroll {
  listRef: RefObject<FlatList<WaypointEntry> | null>;
  scrollToRow(index: number): void;
  handleScrollFailure(failure: { index: number }): void;
}

/** Rows differ in height, so the list reaches an unmeasured row by rendering its way towards it. */
export function useTimelineScroll(): TimelineScroll {
  const listRef = useRef<FlatList<WaypointEntry>>(null);
  const retryTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(retryTimerRef.current), []);

  const scrollToRow = useCallback((index: number) => {
    clearTimeout(retryTimerRef.current);
    const list = listRef.current;
    // scrollToIndex throws for an index out of range, and a row can be deleted before a retry.
    if (index < (list?.props.data?.length ?? 0)) list?.scrollToIndex({ index, viewOffset: SPACE.lg });
  }, []);

  function handleScrollFailure({ index }: { index: number }): void {
    listRef.current?.scrollToEnd({ animated: false });
    retryTimerRef.current = setTimeout(() => scrollToRow(index), RETRY_DELAY_MS);
  }

  return { listRef, scrollToRow, handleScrollFailure };
}
