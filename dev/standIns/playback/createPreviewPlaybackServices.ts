import { AccessibilityInfo } from 'react-native';

import { createDevicePlaybackServices } from '../../../src/services/device/playback/createDevicePlaybackServices';
import type { PlaybackServices } from '../../../src/services/playbackServices';
import type { PreviewEnvironment } from '../../preview/previewEnvironment';
import { createSimulatedCasting } from './simulatedCasting';

/**
 * The web builds of expo-audio and expo-video drop the promise of `play()`, which rejects when a pause
 * overtakes it or the browser blocks autoplay. A blocked element reports a stop, as an interruption does.
 */
function handlePlayRejections(): void {
  const { play } = HTMLMediaElement.prototype;
  HTMLMediaElement.prototype.play = function playMedia(this: HTMLMediaElement) {
    return play.call(this).catch((error: unknown) => {
      if (!(error instanceof DOMException && error.name === 'NotAllowedError')) return;
      this.dispatchEvent(new Event('play'));
      this.dispatchEvent(new Event('pause'));
    });
  };
}

export function createPreviewPlaybackServices({ system }: PreviewEnvironment): PlaybackServices {
  handlePlayRejections();
  // react-native-web always reports a screen reader, for which the movie's controls never hide.
  AccessibilityInfo.isScreenReaderEnabled = async () => false;
  return { ...createDevicePlaybackServices(), casting: createSimulatedCasting(system.platform) };
}
