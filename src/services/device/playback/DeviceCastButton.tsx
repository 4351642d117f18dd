import { VideoAirPlayButton } from 'expo-video';
import type { ReactElement } from 'react';

import type { CastButtonProps } from '../../../ui/playbackViewProps';

export function DeviceCastButton({ label, color, activeColor, size }: CastButtonProps): ReactElement {
  return (
    <VideoAirPlayButton
      aria-label={label}
      tint={color}
      activeTint={activeColor}
      style={{ width: size, height: size }}
    />
  );
}
