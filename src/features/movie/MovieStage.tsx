import { Image } from 'expo-image';
import { memo, useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { useStore } from 'zustand';

import type { MediaNote } from '../../lib/model/mediaNote';
import { listMountedIndexes } from '../../lib/movie/movieState';
import type { MovieSession } from '../../store/playback/movieSession';
import { MEDIA_BACKGROUND } from '../../theme/palettes';
import { NoteCard, type CardClearance } from '../media/NoteCard';
import { PhotoDisplay } from '../media/PhotoDisplay';
import { useFileUri } from '../media/useFileUri';
import { VideoDisplay } from '../media/VideoDisplay';
import { VoiceMemoDisplay } from '../media/VoiceMemoDisplay';
import { MovieTextCard } from './MovieTextCard';

export const CROSS_FADE_MS = 400;

interface MovieStageProps {
  session: MovieSession;
  clearance: CardClearance;
}

/** The current layer fades in on top. The one before stays opaque beneath it, so black never shows through. */
function FadingLayer({ isCurrent, children }: { isCurrent: boolean; children: ReactNode }): ReactElement {
  const opacity = useSharedValue(isCurrent ? 1 : 0);
  useEffect(() => {
    opacity.value = isCurrent
      ? withTiming(1, { duration: CROSS_FADE_MS })
      : withDelay(CROSS_FADE_MS, withTiming(0, { duration: 0 }), ReduceMotion.Never);
  }, [opacity, isCurrent]);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.value }));

  return (
    <Animated.View
      aria-hidden={!isCurrent}
      testID={isCurrent ? 'movie.currentItem' : 'movie.standbyItem'}
      style={[styles.layer, isCurrent && styles.currentLayer, fadeStyle]}
    >
      {children}
    </Animated.View>
  );
}

/** Tints the bars beside an uncropped picture with its own colors. */
function BlurredBackdrop({ note }: { note: MediaNote }): ReactElement | null {
  const uri = useFileUri(note.thumbnailPath);
  if (uri === null) return null;
  return (
    <Image source={{ uri }} contentFit="cover" blurRadius={24} cachePolicy="memory" style={styles.backdrop} />
  );
}

const ItemContent = memo(function ItemContent({
  session,
  clearance,
  itemIndex,
}: MovieStageProps & { itemIndex: number }): ReactElement | null {
  const player = useStore(session.state, ({ playersByIndex }) => playersByIndex.get(itemIndex));
  const item = session.items[itemIndex];
  if (!item) return null;
  const { note, card } = item;

  if (card || note.kind === 'audio') {
    return (
      <NoteCard clearance={clearance}>
        {card && <MovieTextCard card={card} />}
        {player && <VoiceMemoDisplay note={note} player={player} />}
      </NoteCard>
    );
  }
  return (
    <>
      <BlurredBackdrop note={note} />
      {player && <VideoDisplay note={note} player={player} />}
      {note.kind === 'photo' && (
        <PhotoDisplay
          note={note}
          onLoad={() => session.dispatch({ type: 'itemLoaded', itemIndex })}
          onError={() => session.dispatch({ type: 'itemFailed', itemIndex })}
        />
      )}
    </>
  );
});

/** Fills its parent with the current item, over its hidden neighbours. */
export function MovieStage({ session, clearance }: MovieStageProps): ReactElement[] {
  const movie = useStore(session.state);
  return listMountedIndexes(session.items, movie).map((itemIndex) => (
    <FadingLayer key={itemIndex} isCurrent={itemIndex === movie.itemIndex}>
      <ItemContent session={session} clearance={clearance} itemIndex={itemIndex} />
    </FadingLayer>
  ));
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none', backgroundColor: MEDIA_BACKGROUND },
  currentLayer: { zIndex: 1 },
  backdrop: { position: 'absolute', inset: 0, opacity: 0.45, transform: [{ scale: 1.2 }] },
});
