import type { CaptureAccessService } from './captureAccess';
import type { MediaEncoder } from './mediaEncoder';
import type { MediaPicker } from './mediaPicker';
import type { VoiceRecorder } from './voiceRecorder';

export interface CaptureServices {
  captureAccess: CaptureAccessService;
  mediaPicker: MediaPicker;
  mediaEncoder: MediaEncoder;
  voiceRecorder: VoiceRecorder;
}
