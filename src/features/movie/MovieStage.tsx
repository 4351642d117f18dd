import { Image } from 'expo-image';
import { memo, useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useStore } from 'zustand';

import type { MediaNote } from '../../lib/model/mediaNote';
import { listMountedIndexes } from '../../lib/movie/movieState';
import { hasPicture } from '../../lib/waypoints/noteKinds';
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

interface FadingLayerProps {
  /** The layer's item index minus the current one. */
  offset: number;
  children: ReactNode;
}

/**
 * Layers stack in item order, and those up to the current one are opaque, so black never shows through a
 * cross-fade. The order is fixed because restacking detaches a video's surface on Android.
 */
function FadingLayer({ offset, children }: FadingLayerProps): ReactElement {
  const targetOpacity = offset <= 0 ? 1 : 0;
  const opacity = useSharedValue(targetOpacity);
  useEffect(() => {
    opacity.value = withTiming(targetOpacity, { duration: CROSS_FADE_MS });
  }, [opacity, targetOpacity]);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.value }));

  return (
    <Animated.View
      aria-hidden={offset !== 0}
      testID={offset === 0 ? 'movie.currentItem' : 'movie.standbyItem'}
      style={[styles.layer, fadeStyle]}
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

  if (!hasPicture(note)) {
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
    <FadingLayer key={itemIndex} offset={itemIndex - movie.itemIndex}>
      <ItemContent session={session} clearance={clearance} itemIndex={itemIndex} />
    </FadingLayer>
  ));
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none', backgroundColor: MEDIA_BACKGROUND },
  backdrop: { position: 'absolute', inset: 0, opacity: 0.45, transform: [{ scale: 1.2 }] },
});
