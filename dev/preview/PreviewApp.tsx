import { use, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext, type EdgeInsets } from 'react-native-safe-area-context';

import { DeviceVideoSurface } from '../../src/services/device/playback/DeviceVideoSurface';
import { AppRoot } from '../../src/shell/AppRoot';
import type { NativeViews } from '../../src/ui/nativeViews';
import { PreviewCaptureOverlay } from '../standIns/capture/PreviewCaptureOverlay';
import { PreviewMapSurface } from '../standIns/map/PreviewMapSurface';
import { PreviewCastButton } from '../standIns/playback/PreviewCastButton';
import type { PreviewLaunch } from './launchPreview';

const previewViews: NativeViews = {
  MapSurface: PreviewMapSurface,
  VideoSurface: DeviceVideoSurface,
  CastButton: PreviewCastButton,
};

const INSETS = {
  notchedPortrait: { top: 47, right: 0, bottom: 34, left: 0 },
  notchedLandscape: { top: 0, right: 47, bottom: 21, left: 47 },
  statusBarOnly: { top: 20, right: 0, bottom: 0, left: 0 },
};

function selectInsets(width: number, height: number): EdgeInsets {
  if (Math.min(width, height) < 360) return INSETS.statusBarOnly;
  return width > height ? INSETS.notchedLandscape : INSETS.notchedPortrait;
}

/** The app with the safe-area insets of a phone of the window's size. */
export function PreviewApp({ launch }: { launch: Promise<PreviewLaunch> }): ReactElement {
  const { width, height } = useWindowDimensions();
  return (
    <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
      <SafeAreaInsetsContext value={selectInsets(width, height)}>
        <AppRoot {...use(launch)} nativeViews={previewViews} />
        <PreviewCaptureOverlay />
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}
