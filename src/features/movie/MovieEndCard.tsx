import { sum } from 'd3-array';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRuntime } from '../../hooks/useRuntime';
import { useSetting } from '../../hooks/useSetting';
import { describeDistance, describeDuration, describeSpeed } from '../../i18n/measurements';
import { translate } from '../../i18n/translate';
import { MAX_CONTENT_WIDTH, RADIUS, SPACE } from '../../theme/metrics';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { Figure } from '../../ui/Figure';
import { useIsLandscape } from '../../ui/windowSizeHooks';
import { bindUnits } from '../media/bindUnits';
import { CardBackdrop } from '../media/CardBackdrop';
import { MEDIA_THEME } from '../media/mediaTheme';
import type { TripMedia } from '../media/TripMediaLoader';
import { useCloseScreen } from '../media/useCloseScreen';
import { RouteThumbnail } from '../trips/RouteThumbnail';
import { CROSS_FADE_MS } from './MovieStage';

/** A longer name is set smaller, which keeps Replay in view. */
const MAX_LARGE_NAME_LENGTH = 32;

interface MovieEndCardProps extends TripMedia {
  topBarHeight: number;
  notice: ReactNode;
  onReplay: () => void;
}

function EndFigures({ trip }: Pick<TripMedia, 'trip'>): ReactElement {
  const units = useSetting('units');
  return (
    <View style={styles.figures}>
      <Figure
        variant="figureMd"
        label={translate('playback.movie.distance')}
        {...describeDistance(trip.distanceM, units)}
      />
      <Figure
        variant="figureMd"
        label={translate('playback.movie.duration')}
        {...describeDuration(trip.durationS)}
      />
      <Figure
        variant="figureMd"
        label={translate('playback.movie.maxSpeed')}
        {...describeSpeed(trip.maxSpeedMps, units)}
      />
    </View>
  );
}

export function MovieEndCard({
  trip,
  waypoints,
  topBarHeight,
  notice,
  onReplay,
}: MovieEndCardProps): ReactElement {
  const closeScreen = useCloseScreen();
  const { formatDate } = useRuntime();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const isLandscape = useIsLandscape();
  const routeSize = isLandscape
    ? Math.min(height * 0.58, width * 0.28)
    : Math.min(height * 0.6 - 190, width * 0.8);
  const summary = [
    formatDate(trip.startedAt, trip.utcOffsetMinutes, 'fullDate'),
    translate('playback.movie.waypointCount', { count: waypoints.length }),
    translate('common.noteCount', { count: sum(waypoints, ({ notes }) => notes.length) }),
  ].join(' · ');
  const padding = {
    paddingLeft: insets.left + SPACE.xl,
    paddingRight: insets.right + SPACE.xl,
    paddingBottom: insets.bottom + SPACE.lg,
  };

  return (
    <Animated.View entering={FadeIn.duration(CROSS_FADE_MS)} style={styles.card} testID="movie.endCard">
      <CardBackdrop />
      <ScrollView style={{ marginTop: topBarHeight }} contentContainerStyle={[styles.scrollContent, padding]}>
        <View style={[styles.content, isLandscape && styles.landscapeContent]}>
          <View style={[styles.routePanel, !isLandscape && styles.uprightRoutePanel]}>
            <RouteThumbnail tripId={trip.id} size={routeSize} />
          </View>
          <View style={[styles.details, isLandscape && styles.landscapeDetails]}>
            {notice}
            <View style={styles.titles}>
              <AppText variant="label" color="primary">
                {translate('playback.movie.end')}
              </AppText>
              <AppText
                variant={trip.name.length > MAX_LARGE_NAME_LENGTH ? 'heading' : 'title'}
                role="heading"
                numberOfLines={3}
              >
                {trip.name}
              </AppText>
              <AppText variant="caption" color="mutedText">
                {bindUnits(summary)}
              </AppText>
            </View>
            <EndFigures trip={trip} />
            <ButtonRow>
              <Button
                label={translate('playback.movie.replay')}
                icon="replay"
                variant="primary"
                onPress={onReplay}
              />
              <Button label={translate('common.done')} onPress={closeScreen} />
            </ButtonRow>
          </View>
        </View>
      </ScrollView>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: { position: 'absolute', inset: 0, zIndex: 2 },
  scrollContent: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  content: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignItems: 'center', gap: SPACE.xl },
  landscapeContent: { flexDirection: 'row', gap: SPACE.xxl },
  details: { alignSelf: 'stretch', justifyContent: 'center', gap: SPACE.lg },
  landscapeDetails: { flex: 1, gap: SPACE.md },
  routePanel: {
    alignItems: 'center',
    borderRadius: RADIUS.sheet,
    overflow: 'hidden',
    backgroundColor: MEDIA_THEME.colors.tint,
  },
  uprightRoutePanel: { alignSelf: 'stretch' },
  titles: { gap: 2 },
  figures: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: SPACE.md },
});
