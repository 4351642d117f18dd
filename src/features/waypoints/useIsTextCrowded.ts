import { useWindowDimensions } from 'react-native';

/** In dp at the default font size. */
const MIN_UNCROWDED_WIDTH = 280;

/** True when the font is so large for the window that labels no longer fit side by side. */
export function useIsTextCrowded(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_UNCROWDED_WIDTH;
}
