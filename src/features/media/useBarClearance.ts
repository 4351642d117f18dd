import { useMemo, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { CardClearance } from './NoteCard';

interface BarClearance {
  clearance: CardClearance;
  measureTopBar: (event: LayoutChangeEvent) => void;
  measureBottomBar: (event: LayoutChangeEvent) => void;
}

/** Measures the bars of a media screen, whose heights depend on the safe area and the font size. */
export function useBarClearance(): BarClearance {
  const [top, setTop] = useState(0);
  const [bottom, setBottom] = useState(0);
  return {
    clearance: useMemo(() => ({ top, bottom }), [top, bottom]),
    measureTopBar: ({ nativeEvent }) => setTop(nativeEvent.layout.height),
    measureBottomBar: ({ nativeEvent }) => setBottom(nativeEvent.layout.height),
  };
}
