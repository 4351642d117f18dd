import { useWindowDimensions } from 'react-native';

// In dp at the default font size. Larger text leaves less room, so the window's size is divided by the font scale.
const MIN_REGULAR_WIDTH = 360;
const MIN_UNCROWDED_WIDTH = 280;
const MIN_REGULAR_HEIGHT = 640;

function useScaledWindowSize(): { width: number; height: number } {
  const { width, height, fontScale } = useWindowDimensions();
  return { width: width / fontScale, height: height / fontScale };
}

/** True on a small phone, and on any phone with large text. */
export function useIsNarrow(): boolean {
  return useScaledWindowSize().width < MIN_REGULAR_WIDTH;
}

/** True when the text is so large for the window that short labels no longer fit side by side. */
export function useIsTextCrowded(): boolean {
  return useScaledWindowSize().width < MIN_UNCROWDED_WIDTH;
}

/** True on a small phone, in landscape and with large text, where controls and decoration must give way to content. */
export function useIsShortWindow(): boolean {
  return useScaledWindowSize().height < MIN_REGULAR_HEIGHT;
}

export function useIsLandscape(): boolean {
  const { width, height } = useWindowDimensions();
  return width > height;
}
