import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { MediaNote } from '../../lib/model/mediaNote';
import type { NotePlayer } from '../../store/playback/notePlayer';
import { useNativeViews } from '../../ui/nativeViews';
import { describeNote } from './describeNote';
import { useFileUri } from './useFileUri';

/** Fills its parent with a video, uncropped. The poster shows through until the first frame is drawn. */
export function VideoDisplay({ note, player }: { note: MediaNote; player: NotePlayer }): ReactElement {
  const { VideoSurface } = useNativeViews();
  const mediaPlayer = useStore(player.state, (state) => state.mediaPlayer);
  const posterUri = useFileUri(note.thumbnailPath);
  return (
    <View accessible role="img" aria-label={describeNote(note)} style={StyleSheet.absoluteFill}>
      {posterUri !== null && (
        <Image
          source={{ uri: posterUri }}
          contentFit="contain"
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      )}
      {mediaPlayer && <VideoSurface player={mediaPlayer} />}
    </View>
  );
}
