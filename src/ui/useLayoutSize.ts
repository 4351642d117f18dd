import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';

/** In dp. */
export interface Size {
  width: number;
  height: number;
}

/** Returns a view's size and its `onLayout` handler. Until the first layout, the size is the window's. */
export function useLayoutSize(): [Size, (event: LayoutChangeEvent) => void] {
  const windowSize = useWindowDimensions();
  const [size, setSize] = useState<Size>(windowSize);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A hidden screen reports a size of zero.
    if (layout.width > 0 && layout.height > 0) setSize({ width: layout.width, height: layout.height });
  }

  return [size, handleLayout];
}
