import type { ComponentType } from 'react';

import type { MapSurfaceProps } from '../map/mapSurfaceProps';
import { createRequiredContext } from './createRequiredContext';
import type { CastButtonProps, VideoSurfaceProps } from './playbackViewProps';

/** Views that exist only natively. The entry point supplies them, so the runtime loads in plain Node. */
export interface NativeViews {
  MapSurface: ComponentType<MapSurfaceProps>;
  VideoSurface: ComponentType<VideoSurfaceProps>;
  CastButton: ComponentType<CastButtonProps>;
}

export const [NativeViewsProvider, useNativeViews] = createRequiredContext<NativeViews>('NativeViews');
