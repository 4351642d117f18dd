import type { NativeViews } from '../../ui/nativeViews';
import { DeviceMapSurface } from './map/DeviceMapSurface';
import { DeviceCastButton } from './playback/DeviceCastButton';
import { DeviceVideoSurface } from './playback/DeviceVideoSurface';

export const deviceViews: NativeViews = {
  MapSurface: DeviceMapSurface,
  VideoSurface: DeviceVideoSurface,
  CastButton: DeviceCastButton,
};
