import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useRuntime } from '../../hooks/useRuntime';
import { useScreenAwake } from '../../hooks/useScreenAwake';
import { translate } from '../../i18n/translate';
import { hasPicture } from '../../lib/waypoints/noteKinds';
import { SPACE } from '../../theme/metrics';
import { IconButton } from '../../ui/IconButton';
import { useIsLandscape } from '../../ui/windowSizeHooks';
import { MediaEdge } from '../media/MediaEdge';
import { MediaScreen } from '../media/MediaScreen';
import { MediaTitleBar } from '../media/MediaTitleBar';
import type { TripMedia } from '../media/TripMediaLoader';
import { useBarClearance } from '../media/useBarClearance';
import { WaypointCaption } from '../media/WaypointCaption';
import { RouteThumbnail } from '../trips/RouteThumbnail';
import { CastSheet } from './CastSheet';
import { MovieEndCard } from './MovieEndCard';
import { MovieProgress } from './MovieProgress';
import { MovieStage } from './MovieStage';
import { MovieTransport, type TransportCommand } from './MovieTransport';
import { FloatingSkipNotice, SkipNotice } from './SkipNotice';
import { useAutoHide } from './useAutoHide';
import { useMovieSession } from './useMovieSession';

const ROUTE_INSET_SIZE = 92;
const UPRIGHT_CLEARANCE = { top: SPACE.sm, bottom: SPACE.sm };

/** Upright, the picture lies between the bars. In landscape it fills the screen, and the controls hide. */
export function MoviePlayer({ trip, waypoints }: TripMedia): ReactElement {
  const { casting, system } = useRuntime().services;
  const session = useMovieSession(waypoints);
  const { itemIndex, isPaused, skippedCount, startCount } = useStore(session.state);
  const isTvLayout = useIsLandscape();
  const hasEnded = itemIndex === session.items.length;
  const isPlaying = !isPaused && !hasEnded;
  const { isHidden, showControls, hideControls } = useAutoHide(isTvLayout && isPlaying);
  const { clearance, measureTopBar, measureBottomBar } = useBarClearance();
  const [isCastSheetOpen, setIsCastSheetOpen] = useState(false);
  // The last caption stays in place while the end card fades in over it.
  const item = session.items[itemIndex] ?? session.items.at(-1);
  const hasScrim = isTvLayout && !hasEnded && item !== undefined && hasPicture(item.note);
  useScreenAwake('movie', isPlaying);

  function runCommand(type: TransportCommand): void {
    session.dispatch({ type });
    showControls();
  }

  function startCasting(): void {
    session.dispatch({ type: 'pause' });
    if (system.platform === 'ios') setIsCastSheetOpen(true);
    else casting.openCastSettings().catch(() => setIsCastSheetOpen(true));
  }

  const transport = !isHidden && <MovieTransport isPaused={isPaused} onCommand={runCommand} />;

  return (
    <>
      <MediaScreen>
        <MediaEdge edge="top" hasScrim={hasScrim && !isHidden} onLayout={measureTopBar} style={styles.topBar}>
          <MovieProgress session={session} />
          {/* It keeps its room while hidden, so that a text card does not move. */}
          <View aria-hidden={isHidden} style={isHidden && styles.hidden}>
            <MediaTitleBar
              title={hasEnded ? '' : trip.name}
              action={
                <IconButton
                  label={translate('playback.cast.title')}
                  icon="cast"
                  variant="plain"
                  onPress={startCasting}
                />
              }
            />
          </View>
        </MediaEdge>
        <Pressable
          accessible={false}
          onPress={isHidden ? showControls : hideControls}
          style={[styles.stage, isTvLayout ? StyleSheet.absoluteFill : styles.uprightStage]}
          testID="movie.stage"
        >
          <MovieStage session={session} clearance={isTvLayout ? clearance : UPRIGHT_CLEARANCE} />
        </Pressable>
        {item && (
          <MediaEdge edge="bottom" hasScrim={hasScrim} onLayout={measureBottomBar} aria-hidden={hasEnded}>
            <View style={[styles.captionRow, isTvLayout && styles.tvCaptionRow]}>
              <WaypointCaption trip={trip} waypoint={item.waypoint} waypointCount={waypoints.length} />
              {isTvLayout && transport}
              <View style={isTvLayout && !isHidden && styles.tvInset}>
                <RouteThumbnail tripId={trip.id} size={ROUTE_INSET_SIZE} marker={item.waypoint} />
              </View>
            </View>
            {!isTvLayout && transport}
          </MediaEdge>
        )}
        {skippedCount > 0 && !hasEnded && (
          <FloatingSkipNotice
            key={startCount}
            skippedCount={skippedCount}
            isPaused={isPaused}
            top={clearance.top}
          />
        )}
        {hasEnded && (
          <MovieEndCard
            trip={trip}
            waypoints={waypoints}
            topBarHeight={clearance.top}
            notice={skippedCount > 0 && <SkipNotice skippedCount={skippedCount} />}
            onReplay={() => session.dispatch({ type: 'replay' })}
          />
        )}
      </MediaScreen>
      <CastSheet isOpen={isCastSheetOpen} onClose={() => setIsCastSheetOpen(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  topBar: { zIndex: 3 },
  hidden: { opacity: 0, pointerEvents: 'none' },
  stage: { zIndex: 0, overflow: 'hidden' },
  uprightStage: { flex: 1 },
  captionRow: { flexDirection: 'row', alignItems: 'center', gap: SPACE.lg, pointerEvents: 'box-none' },
  // As wide as the caption, which centres the controls between them.
  tvInset: { flex: 1, alignItems: 'flex-end', pointerEvents: 'none' },
  tvCaptionRow: { alignItems: 'flex-end' },
});
