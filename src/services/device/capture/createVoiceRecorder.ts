import {
  RecordingPresets,
  setAudioModeAsync,
  type AudioRecorder,
  type RecordingOptions,
  type RecordingStatus,
} from 'expo-audio';

import { logError } from '../../../lib/async/logError';
import { CAPTURE_DIRECTORY } from '../../../lib/waypoints/attachment';
import type { VoiceRecorder, VoiceRecording } from '../../voiceRecorder';
import type { ImportFile } from './encodeJpeg';

/** AAC in an m4a file on both platforms. Five minutes take 2.4 MB. */
const RECORDING_OPTIONS: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
};

/** iOS may send no final status after an interruption. */
const FINAL_STATUS_TIMEOUT_MS = 500;

interface VoiceRecorderOptions {
  createRecorder: (options: RecordingOptions) => AudioRecorder;
  importFile: ImportFile;
}

/** Each call resets the fields that it omits, and iOS records only with `playsInSilentMode`. */
const setRecordingMode = (allowsRecording: boolean): Promise<void> =>
  setAudioModeAsync({ allowsRecording, playsInSilentMode: true });

async function releaseMicrophone(recorder: AudioRecorder | undefined): Promise<void> {
  recorder?.release();
  await setRecordingMode(false).catch(logError);
}

function createRecording(recorder: AudioRecorder, importFile: ImportFile): VoiceRecording {
  let finalStatus: RecordingStatus | undefined;
  const finished = new Promise<void>((resolve) =>
    recorder.addListener('recordingStatusUpdate', (status) => {
      if (!status.isFinished) return;
      finalStatus ??= status;
      resolve();
    }),
  );

  return {
    getStatus() {
      const { isRecording, durationMillis, metering } = recorder.getStatus();
      return {
        isRecording: isRecording && !finalStatus,
        durationS: durationMillis / 1000,
        levelDb: metering ?? null,
      };
    },
    async stop() {
      try {
        if (!finalStatus) await recorder.stop();
        // Android reports a failed stop in the final status only.
        await Promise.race([
          finished,
          new Promise((resolve) => setTimeout(resolve, FINAL_STATUS_TIMEOUT_MS)),
        ]);
        const uri = finalStatus ? finalStatus.url : recorder.uri;
        if (!uri) throw new Error(`the recorder finished without a file: ${finalStatus?.error}`);
        return await importFile(uri, CAPTURE_DIRECTORY);
      } finally {
        await releaseMicrophone(recorder);
      }
    },
  };
}

/** Each memo gets its own recorder: iOS starts an idle prepared one when the app returns to the foreground. */
export function createVoiceRecorder({ createRecorder, importFile }: VoiceRecorderOptions): VoiceRecorder {
  return {
    async startRecording(maxDurationS) {
      let recorder: AudioRecorder | undefined;
      try {
        await setRecordingMode(true);
        recorder = createRecorder(RECORDING_OPTIONS);
        await recorder.prepareToRecordAsync(RECORDING_OPTIONS);
        const recording = createRecording(recorder, importFile);
        recorder.record({ forDuration: maxDurationS });
        return recording;
      } catch (error) {
        await releaseMicrophone(recorder);
        throw error;
      }
    },
  };
}
