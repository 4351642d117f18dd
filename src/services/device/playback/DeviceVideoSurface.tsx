import { VideoView } from 'expo-video';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { VideoSurfaceProps } from '../../../ui/playbackViewProps';
import { findNativeVideoPlayer } from './createDeviceVideoPlayer';

export function DeviceVideoSurface({ player }: VideoSurfaceProps): ReactElement | null {
  const nativePlayer = findNativeVideoPlayer(player);
  if (!nativePlayer) return null;
  return (
    <VideoView
      player={nativePlayer}
      contentFit="contain"
      nativeControls={false}
      allowsVideoFrameAnalysis={false}
      // Android's default surface ignores opacity and stacking order, so it cannot cross-fade.
      surfaceType="textureView"
      style={styles.surface}
    />
  );
}

const styles = StyleSheet.create({ surface: { position: 'absolute', width: '100%', height: '100%' } });
