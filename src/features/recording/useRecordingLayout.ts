import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { clampValue } from '../../lib/math/clamp';
import { getMaxFontScale } from '../../theme/textStyles';
import { useIsLandscape } from '../../ui/windowSizeHooks';

const SIDE_DOCK_WIDTH = { fraction: 0.44, min: 296, max: 400 };
/** The least dock width and screen height, at the normal font size, for the large figures and buttons. */
const MIN_REGULAR_SIZE = { width: 375, height: 660 };
/** The same for the large speed figure alone, which needs less height beside the map than below it. */
const MIN_LARGE_SPEED_SIZE = { width: 356, heightBelowMap: 600, heightBesideMap: 350 };
/** That figure does not grow with the text size, so its row grows by only this share of the enlargement. */
const SPEED_ROW_GROWTH = 0.22;

export interface RecordingLayout {
  /** Null when the dock is below the map. */
  sideDockWidth: number | null;
  isCompact: boolean;
  hasLargeSpeed: boolean;
  /** Beside the map on a tablet, the dock is tall enough for the Dashboard's dial. */
  hasDial: boolean;
}

export function useRecordingLayout(): RecordingLayout {
  const { width, height, fontScale } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const isLandscape = useIsLandscape();
  const { fraction, min, max } = SIDE_DOCK_WIDTH;
  const sideDockWidth = isLandscape ? clampValue(width * fraction, min, max) : null;
  const textScale = Math.max(1, fontScale);
  const speedRowScale = 1 + SPEED_ROW_GROWTH * (Math.min(textScale, getMaxFontScale('figureXs')) - 1);
  const hasRoom = (minWidth: number, minHeight: number, scale: number): boolean =>
    (sideDockWidth ?? width) >= minWidth * scale && height - top - bottom >= minHeight * scale;

  const { heightBelowMap, heightBesideMap } = MIN_LARGE_SPEED_SIZE;
  const isCompact = !hasRoom(MIN_REGULAR_SIZE.width, MIN_REGULAR_SIZE.height, textScale);
  return {
    sideDockWidth,
    isCompact,
    hasDial: isLandscape && hasRoom(MIN_REGULAR_SIZE.width, MIN_REGULAR_SIZE.height, 1),
    hasLargeSpeed: hasRoom(
      MIN_LARGE_SPEED_SIZE.width,
      isLandscape ? heightBesideMap : heightBelowMap,
      speedRowScale,
    ),
  };
}
