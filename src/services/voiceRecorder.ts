import type { FilePath } from '../lib/model/filePath';

interface VoiceRecordingStatus {
  /** False once a call, backgrounding or the duration limit has halted the recording. */
  isRecording: boolean;
  /** Drops to 0 when the system ends the recording. */
  durationS: number;
  /** dBFS. */
  levelDb: number | null;
}

export interface VoiceRecording {
  getStatus(): VoiceRecordingStatus;
  /** Releases the microphone and returns the file, in the cache directory. Rejects if none was written. */
  stop(): Promise<FilePath>;
}

export interface VoiceRecorder {
  /** Rejects without microphone access, or while a call holds the microphone. */
  startRecording(maxDurationS: number): Promise<VoiceRecording>;
}
