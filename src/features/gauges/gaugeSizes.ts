import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { clampValue } from '../../lib/math/clamp';
import { getMaxFontScale } from '../../theme/textStyles';
import { useIsLandscape } from '../../ui/windowSizeHooks';

/** The width of a Dashboard column, with its margins, at which two regular tiles or buttons share a row. */
const MIN_REGULAR_WIDTH = 372;
const MIN_TABLET_SIDE = 600;
/** The window widths at which the Dashboard's title shares a row with the full and the short GPS badge. */
const MIN_HEADER_WIDTH = { full: 340, short: 310 };

export function useGaugeSize(): 'compact' | 'regular' | 'large' {
  const { width, height, fontScale } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  const columnWidth = (width - left - right) / (useIsLandscape() ? 2 : 1);
  if (columnWidth / fontScale < MIN_REGULAR_WIDTH) return 'compact';
  return Math.min(width, height) < MIN_TABLET_SIDE ? 'regular' : 'large';
}

/** The factor by which the system's text size enlarges a gauge's figure or a screen's title. */
export function useFigureScale(): number {
  return clampValue(useWindowDimensions().fontScale, 1, getMaxFontScale('figureSm'));
}

export function useHeaderFitsBadge(badgeLength: keyof typeof MIN_HEADER_WIDTH): boolean {
  return useWindowDimensions().width / useFigureScale() >= MIN_HEADER_WIDTH[badgeLength];
}
