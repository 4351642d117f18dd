import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

/** A shorter touch is a tap, and a touch that moves before it is a scroll. */
const HOLD_DELAY_MS = 180;
const SLIDE_DISTANCE = 64;

export interface HoldHandlers {
  onTap: () => void;
  onHoldStart: () => void;
  onSlideUp: () => void;
  onHoldEnd: () => void;
  /** The system took the touch away, as a permission prompt does. */
  onHoldCancel: () => void;
  /** A screen reader or a switch activated the control. Neither can hold it. */
  onActivate: () => void;
}

interface HoldSurfaceProps {
  label: string;
  hint?: string;
  handlers: HoldHandlers;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
  testID: string;
}

/** A button that tells a tap from a hold. A hold keeps the touch, so the sheet does not scroll under it. */
export function HoldSurface({
  label,
  hint,
  handlers,
  style,
  children,
  testID,
}: HoldSurfaceProps): ReactElement {
  const [isPressed, setIsPressed] = useState(false);
  // In window coordinates, because the sheet changes its height under the finger.
  const startYRef = useRef(0);

  const hold = Gesture.Pan()
    .withTestId(`${testID}.hold`)
    .runOnJS(true)
    .activateAfterLongPress(HOLD_DELAY_MS)
    .onBegin(() => setIsPressed(true))
    .onStart(({ absoluteY }) => {
      startYRef.current = absoluteY;
      handlers.onHoldStart();
    })
    .onUpdate(({ absoluteY }) => {
      if (startYRef.current - absoluteY >= SLIDE_DISTANCE) handlers.onSlideUp();
    })
    .onEnd((_event, isReleased) => (isReleased ? handlers.onHoldEnd() : handlers.onHoldCancel()))
    .onFinalize(() => setIsPressed(false));
  const tap = Gesture.Tap()
    .withTestId(`${testID}.tap`)
    .runOnJS(true)
    .maxDistance(SLIDE_DISTANCE / 4)
    .onStart(() => handlers.onTap());

  return (
    <GestureDetector gesture={Gesture.Race(hold, tap)}>
      <View
        accessible
        role="button"
        aria-label={label}
        accessibilityHint={hint}
        // iOS reports an activation through the first callback, and Android through the action.
        onAccessibilityTap={handlers.onActivate}
        accessibilityActions={[{ name: 'activate', label }]}
        onAccessibilityAction={handlers.onActivate}
        style={[style, isPressed && styles.pressed]}
        testID={testID}
      >
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.85 } });
