import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';

import { useIsAppActive } from '../../hooks/useIsAppActive';
import { logError } from '../../lib/async/logError';
import { describeAttitude } from './attitudeText';
import { BoatCanvas } from './boat/BoatCanvas';
import { BoatDrawing } from './boat/BoatDrawing';
import { useAttitudeAngle } from './useAttitudeAngle';

function LiveBoatDrawing(): ReactElement {
  return (
    <BoatDrawing rollDeg={useAttitudeAngle('rollDeg') ?? 0} pitchDeg={useAttitudeAngle('pitchDeg') ?? 0} />
  );
}

/** Takes the picture as `children`, so that a new summary does not render the canvas. */
function SpokenAttitude({ children }: { children: ReactNode }): ReactElement {
  const summary = describeAttitude(useAttitudeAngle('rollDeg'), useAttitudeAngle('pitchDeg'));
  return (
    <View accessible role="img" aria-label={summary} style={StyleSheet.absoluteFill}>
      <View style={styles.picture}>{children}</View>
    </View>
  );
}

/** Fills its parent. iOS suspends GL in an inactive app and Android destroys the context, so the canvas unmounts. */
export function BoatView(): ReactElement | null {
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  if (!isFocused) return null;
  return (
    <SpokenAttitude>
      <ErrorBoundary FallbackComponent={LiveBoatDrawing} onError={logError}>
        {isAppActive ? <BoatCanvas /> : <LiveBoatDrawing />}
      </ErrorBoundary>
    </SpokenAttitude>
  );
}

const styles = StyleSheet.create({
  // The canvas would capture the touches that scroll the screen.
  picture: { flex: 1, pointerEvents: 'none' },
});
