import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { clampValue } from '../../lib/math/clamp';
import { useIsLandscape } from '../../ui/useIsLandscape';

const SIDE_DOCK_WIDTH = { fraction: 0.42, min: 296, max: 400 };
/** The least space in which the dock uses its large figures and buttons. */
const MIN_REGULAR_SIZE = { width: 360, height: 660 };

export interface RecordingLayout {
  /** Null when the dock is below the map. */
  sideDockWidth: number | null;
  isCompact: boolean;
}

export function useRecordingLayout(): RecordingLayout {
  const { width, height, fontScale } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const { fraction, min, max } = SIDE_DOCK_WIDTH;
  const sideDockWidth = useIsLandscape() ? clampValue(width * fraction, min, max) : null;
  const isCompact =
    (sideDockWidth ?? width) < MIN_REGULAR_SIZE.width ||
    (height - top - bottom) / fontScale < MIN_REGULAR_SIZE.height;
  return { sideDockWidth, isCompact };
}
