import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsLandscape } from '../../ui/useIsLandscape';

/** The width of a Dashboard column, with its margins, at which two regular tiles or buttons share a row. */
const MIN_REGULAR_WIDTH = 370;

export function useControlSize(): 'compact' | 'regular' {
  const { width, fontScale } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  const columnWidth = (width - left - right) / (useIsLandscape() ? 2 : 1);
  return columnWidth / fontScale < MIN_REGULAR_WIDTH ? 'compact' : 'regular';
}
