import { range } from 'd3-array';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useStore } from 'zustand';

import { useRuntime } from '../../hooks/useRuntime';
import { translate } from '../../i18n/translate';
import { getElapsedMs } from '../../lib/movie/movieState';
import { computeProgressSegments } from '../../lib/movie/progressSegments';
import type { MovieSession } from '../../store/playback/movieSession';
import { RADIUS } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { SCRIM_COLOR } from '../media/mediaTheme';

interface ActiveFillProps {
  session: MovieSession;
  startFraction: number;
  endFraction: number;
}

/** Grows on the UI thread, so the screen does not render while an item plays. */
function ActiveFill({ session, startFraction, endFraction }: ActiveFillProps): ReactElement {
  const { clock } = useRuntime().services;
  const movie = useStore(session.state);
  const fraction = useSharedValue(startFraction);

  useEffect(() => {
    const durationMs = Math.max(session.items[movie.itemIndex]?.durationMs ?? 0, 1);
    const elapsedMs = getElapsedMs(session.items, movie, clock.getTimeMs());
    fraction.value = startFraction + ((endFraction - startFraction) * elapsedMs) / durationMs;
    if (movie.runningSinceMs === null) return;
    fraction.value = withTiming(endFraction, {
      duration: durationMs - elapsedMs,
      easing: Easing.linear,
      // It shows time, so reduced motion must not make it jump to its end.
      reduceMotion: ReduceMotion.Never,
    });
  }, [clock, session, movie, fraction, startFraction, endFraction]);

  const fillStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: fraction.value }] }));
  return <Animated.View style={[useStyles().fill, fillStyle]} />;
}

export function MovieProgress({ session }: { session: MovieSession }): ReactElement {
  const styles = useStyles();
  const itemCount = session.items.length;
  const itemIndex = useStore(session.state, (movie) => movie.itemIndex);
  const { segmentCount, activeIndex, ...activeSpan } = computeProgressSegments(itemCount, itemIndex);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={translate('playback.movie.progress')}
      aria-valuemin={0}
      aria-valuemax={itemCount}
      aria-valuenow={itemIndex}
      style={styles.row}
    >
      {range(segmentCount).map((index) => (
        <View key={index} style={styles.segment}>
          {index < activeIndex && <View style={styles.fill} />}
          {index === activeIndex && <ActiveFill session={session} {...activeSpan} />}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', gap: 3 },
  segment: {
    flex: 1,
    height: 4,
    overflow: 'hidden',
    borderRadius: RADIUS.pill,
    backgroundColor: `${colors.text}59`,
    // Sets the bar off from a bright sky while no scrim is behind it.
    boxShadow: `0 0 3px ${SCRIM_COLOR}`,
  },
  fill: { flex: 1, transformOrigin: 'left', backgroundColor: colors.text },
}));
