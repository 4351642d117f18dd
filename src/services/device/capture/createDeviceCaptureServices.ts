import { AudioModule, type AudioRecorder, type RecordingOptions } from 'expo-audio';
import { Platform } from 'react-native';

import type { CaptureServices } from '../../captureServices';
import { createVoiceRecorder } from './createVoiceRecorder';
import { deviceCaptureAccess } from './deviceCaptureAccess';
import { deviceMediaEncoder } from './deviceMediaEncoder';
import { deviceMediaPicker } from './deviceMediaPicker';
import { importNativeFile } from './importNativeFile';

/** The constructor takes the platform's options at the top level, as `useAudioRecorder` passes them. */
function createRecorder({ ios, android, web, ...commonOptions }: RecordingOptions): AudioRecorder {
  return new AudioModule.AudioRecorder({ ...commonOptions, ...(Platform.OS === 'ios' ? ios : android) });
}

export function createDeviceCaptureServices(): CaptureServices {
  return {
    captureAccess: deviceCaptureAccess,
    mediaPicker: deviceMediaPicker,
    mediaEncoder: deviceMediaEncoder,
    voiceRecorder: createVoiceRecorder({ createRecorder, importFile: importNativeFile }),
  };
}
