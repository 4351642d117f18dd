import { createStore, type StoreApi } from 'zustand/vanilla';

import { logError } from '../../lib/async/logError';
import { MAX_WAVEFORM_LENGTH } from '../../lib/model/mediaNote';
import { resampleLevels } from '../../lib/waveform/resampleLevels';
import {
  convertDbToLevel,
  MAX_VOICE_MEMO_DURATION_S,
  MIN_VOICE_MEMO_DURATION_S,
} from '../../lib/waypoints/voiceMemo';
import type { VoiceRecording } from '../../services/voiceRecorder';
import type { PlaybackModule } from '../playback/createPlaybackModule';
import type { StoreContext } from '../storeContext';
import type { AccessStore } from './accessStore';
import type { AttachmentOutcome, AttachmentQueue, CapturedFile } from './attachmentQueue';
import { getCaptureRequestCollection } from './captureRequests';
import type { ContentStore } from './contentStore';
import { checkFreeSpace } from './freeSpace';
import type { WaypointRef } from './waypointEditor';
import { WaypointError } from './waypointError';

const POLL_INTERVAL_MS = 100;
const RECENT_LEVEL_COUNT = 48;

/** The recorder's own limit is a backstop for a stalled timer, since reaching it resets the duration. */
const RECORDER_LIMIT_S = MAX_VOICE_MEMO_DURATION_S + 1;

interface VoiceState {
  status: 'idle' | 'starting' | 'recording' | 'stopping';
  durationS: number;
  /** A fixed number of levels in [0, 1], oldest first. */
  recentLevels: readonly number[];
}

const IDLE_STATE: VoiceState = {
  status: 'idle',
  durationS: 0,
  recentLevels: new Array<number>(RECENT_LEVEL_COUNT).fill(0),
};

interface Measurement {
  durationS: number;
  levels: number[];
}

interface VoiceDependencies extends StoreContext {
  playback: PlaybackModule;
  contentStore: ContentStore;
  access: AccessStore;
  attachmentQueue: AttachmentQueue;
}

export interface VoiceCapture {
  voiceState: StoreApi<VoiceState>;
  /**
   * Records until `stopVoiceMemo`, the duration limit, a call or backgrounding, then saves the memo.
   * Resolves with no outcome if the memo is too short to keep, or if another one is being recorded.
   */
  recordVoiceMemo(ref: WaypointRef): Promise<AttachmentOutcome[]>;
  /** Also ends a recording that is still starting. */
  stopVoiceMemo(): void;
}

export function createVoiceCapture(dependencies: VoiceDependencies): VoiceCapture {
  const { services, database, playback, contentStore, access, attachmentQueue } = dependencies;
  const { clock, lifecycle, files, system, voiceRecorder } = services;
  const requests = getCaptureRequestCollection(database);
  const voiceState = createStore<VoiceState>(() => IDLE_STATE);
  const isStopping = (): boolean => voiceState.getState().status === 'stopping';

  function stopVoiceMemo(): void {
    if (voiceState.getState().status !== 'idle') voiceState.setState({ status: 'stopping' });
  }

  /** Resolves after one poll interval, or at once when the status changes to `stopping`. */
  function waitForNextPoll(): Promise<void> {
    return new Promise((resolve) => {
      const cancelTimer = clock.startTimer(endWait, POLL_INTERVAL_MS);
      const unsubscribe = voiceState.subscribe(() => isStopping() && endWait());
      function endWait(): void {
        cancelTimer();
        unsubscribe();
        resolve();
      }
    });
  }

  async function measureUntilStopped(recording: VoiceRecording): Promise<Measurement> {
    const levels: number[] = [];
    let durationS = 0;
    while (!isStopping()) {
      const recentLevels = [...IDLE_STATE.recentLevels, ...levels.slice(-RECENT_LEVEL_COUNT)].slice(
        -RECENT_LEVEL_COUNT,
      );
      voiceState.setState({ status: 'recording', durationS, recentLevels });
      await waitForNextPoll();
      const status = recording.getStatus();
      durationS = Math.min(Math.max(durationS, status.durationS), MAX_VOICE_MEMO_DURATION_S);
      levels.push(convertDbToLevel(status.levelDb));
      if (!status.isRecording || durationS === MAX_VOICE_MEMO_DURATION_S) stopVoiceMemo();
    }
    return { durationS, levels };
  }

  function throwMicrophoneFailure(cause: unknown): never {
    throw new WaypointError('microphoneFailed', 'the voice recorder rejected', { cause });
  }

  async function recordFile(id: string): Promise<CapturedFile | null> {
    playback.pauseAll();
    const recording = await voiceRecorder.startRecording(RECORDER_LIMIT_S).catch(throwMicrophoneFailure);
    const { durationS, levels } = await measureUntilStopped(recording);
    if (durationS < MIN_VOICE_MEMO_DURATION_S) {
      await recording.stop().then(files.remove).catch(logError);
      return null;
    }
    return {
      id,
      kind: 'audio',
      source: 'microphone',
      cachePath: await recording.stop().catch(throwMicrophoneFailure),
      durationS,
      waveform: resampleLevels(levels, Math.min(levels.length, MAX_WAVEFORM_LENGTH)),
    };
  }

  async function recordAttachment(ref: WaypointRef): Promise<string[]> {
    contentStore.checkOwnership(ref.tripId);
    checkFreeSpace(files);
    await access.requireAccess('microphone');
    if (isStopping()) return [];

    // Subscribed after the permission prompt, which Android reports as backgrounding.
    const unsubscribe = lifecycle.subscribe((visibility) => visibility === 'background' && stopVoiceMemo());
    const releaseScreen = system.keepScreenAwake('voiceMemo');
    const id = system.createId();
    // The request only reports a kill, so the recording neither waits for this write nor depends on it.
    const requestWrite = requests
      .write(id, {
        ...ref,
        id,
        source: 'microphone',
        isWaypointProvisional: false,
        openedAtMs: clock.getTimeMs(),
      })
      .catch(logError);
    try {
      const file = await recordFile(id);
      if (!file) return [];
      await attachmentQueue.addAttachments(ref, [file]);
      return [id];
    } finally {
      unsubscribe();
      releaseScreen();
      await requestWrite.then(() => requests.remove(id)).catch(logError);
    }
  }

  return {
    voiceState,
    stopVoiceMemo,
    async recordVoiceMemo(ref) {
      if (voiceState.getState().status !== 'idle') return [];
      voiceState.setState({ status: 'starting' });
      const attachmentIds = await recordAttachment(ref).finally(() => voiceState.setState(IDLE_STATE));
      return attachmentQueue.saveAttachments(ref.tripId, attachmentIds);
    },
  };
}
