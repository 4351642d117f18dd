import { useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import {
  StyleSheet,
  View,
  type AccessibilityActionEvent,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import { translate } from '../../i18n/translate';
import { clampValue } from '../../lib/math/clamp';
import { formatClockDuration } from '../../lib/units/formatValues';
import type { NotePlayer } from '../../store/playback/notePlayer';
import { CONTROL_HEIGHT } from '../../theme/metrics';
import { formatMediaDuration } from './describeNote';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const ACCESSIBILITY_STEP_COUNT = 10;
/** A drag must move this far sideways, so that a vertical one still scrolls the list. */
const DRAG_THRESHOLD = 6;

interface SeekSliderProps {
  player: NotePlayer;
  /** Draws the track. */
  children: (playedFraction: number, positionS: number) => ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Seeks on a tap or a drag along its width. Playback pauses during a drag and then resumes. */
export function SeekSlider({ player, children, style }: SeekSliderProps): ReactElement {
  const { durationS } = player;
  const positionS = useStore(player.state, (state) => state.positionS);
  const [width, setWidth] = useState(1);
  const shouldResumeRef = useRef(false);

  const gesture = useMemo(() => {
    const seekToTouch = ({ x }: { x: number }): void => player.seekTo((x / width) * player.durationS);
    const drag = Gesture.Pan()
      .withTestId('seekSlider.drag')
      .runOnJS(true)
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onStart(() => {
        shouldResumeRef.current = player.state.getState().status === 'playing';
        player.pause();
      })
      .onUpdate(seekToTouch)
      .onEnd(({ x }) => {
        if (shouldResumeRef.current && x < width) player.play();
      });
    const tap = Gesture.Tap()
      .withTestId('seekSlider.tap')
      .runOnJS(true)
      .maxDistance(DRAG_THRESHOLD)
      .onStart(seekToTouch);
    return Gesture.Race(drag, tap);
  }, [player, width]);

  function stepPosition({ nativeEvent }: AccessibilityActionEvent): void {
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
    player.seekTo(positionS + (direction * durationS) / ACCESSIBILITY_STEP_COUNT);
  }

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        // iOS derives no adjustable trait from role="slider".
        accessibilityRole="adjustable"
        aria-label={translate('playback.position')}
        aria-valuetext={translate('playback.positionValue', {
          position: formatClockDuration(positionS),
          duration: formatMediaDuration(durationS),
        })}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={stepPosition}
        onLayout={({ nativeEvent }) => setWidth(Math.max(nativeEvent.layout.width, 1))}
        style={[styles.slider, style]}
      >
        {children(durationS > 0 ? clampValue(positionS / durationS, 0, 1) : 0, positionS)}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  slider: { flex: 1, justifyContent: 'center', minHeight: CONTROL_HEIGHT.touchTarget },
});
