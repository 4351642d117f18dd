import type { FilePath } from '../../../src/lib/model/filePath';
import { CAPTURE_DIRECTORY } from '../../../src/lib/waypoints/attachment';
import type { VoiceRecorder } from '../../../src/services/voiceRecorder';
import type { HeadlessEnvironment } from '../headlessEnvironment';
import type { SimulatedCaptureAccess } from './simulatedCaptureAccess';

/** Android fails to finish a file that has no audio frame yet. */
const MIN_FILE_DURATION_S = 0.2;

export interface SimulatedVoiceRecorder extends VoiceRecorder {
  setLevelDb(levelDb: number): void;
  /** A call halts the current recording, and refuses a new one until it ends. */
  setCallActive(isActive: boolean): void;
  isMicrophoneInUse(): boolean;
}

export function createSimulatedVoiceRecorder(
  { disk, clock, system }: HeadlessEnvironment,
  access: SimulatedCaptureAccess,
): SimulatedVoiceRecorder {
  let levelDb = -20;
  let callStartTimeMs: number | null = null;
  let isMicrophoneInUse = false;

  return {
    async startRecording(maxDurationS) {
      access.checkAccess('microphone');
      if (isMicrophoneInUse || callStartTimeMs !== null) throw new Error('the microphone is in use');
      isMicrophoneInUse = true;
      const startTimeMs = clock.getTimeMs();
      const getDurationS = (): number => ((callStartTimeMs ?? clock.getTimeMs()) - startTimeMs) / 1000;

      return {
        getStatus() {
          if (getDurationS() >= maxDurationS) return { isRecording: false, durationS: 0, levelDb: null };
          return { isRecording: callStartTimeMs === null, durationS: getDurationS(), levelDb };
        },
        async stop() {
          isMicrophoneInUse = false;
          if (getDurationS() < MIN_FILE_DURATION_S) throw new Error('the recording has no audio frame');
          const path: FilePath = `${CAPTURE_DIRECTORY}/${system.createId()}.m4a`;
          disk.partsByPath.set(path, [new Blob(['audio'])]);
          return path;
        },
      };
    },
    setLevelDb(nextLevelDb) {
      levelDb = nextLevelDb;
    },
    setCallActive(isActive) {
      callStartTimeMs = isActive ? clock.getTimeMs() : null;
    },
    isMicrophoneInUse: () => isMicrophoneInUse,
  };
}
