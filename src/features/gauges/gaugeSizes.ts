import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { clampValue } from '../../lib/math/clamp';
import { getMaxFontScale } from '../../theme/textStyles';
import { useIsLandscape } from '../../ui/useIsLandscape';

/** The width of a Dashboard column, with its margins, at which two regular tiles or buttons share a row. */
const MIN_REGULAR_WIDTH = 372;

export function useControlSize(): 'compact' | 'regular' {
  const { width, fontScale } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  const columnWidth = (width - left - right) / (useIsLandscape() ? 2 : 1);
  return columnWidth / fontScale < MIN_REGULAR_WIDTH ? 'compact' : 'regular';
}

/** The factor by which the system's text size enlarges a gauge's figure. */
export function useFigureScale(): number {
  return clampValue(useWindowDimensions().fontScale, 1, getMaxFontScale('figureSm'));
}
