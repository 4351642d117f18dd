import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Unsubscribe } from '../../lib/async/emitter';
import { analyzeRun, type RunRecording } from '../../lib/holeshot/analyzeRun';
import { getTargetSpeedMps } from '../../lib/holeshot/target';
import { toIsoDateTime } from '../../lib/model/fields';
import type { RecordingModule } from '../recording/createRecordingModule';
import type { SettingsStore } from '../settingsStore';
import { createHoleshotLibrary, type HoleshotLibrary } from './holeshotLibrary';
import { startRunSession, type RunSession, type SensorDependencies } from './runSession';
import type { RunState } from './runState';

interface HoleshotDependencies extends SensorDependencies {
  settings: SettingsStore;
  recording: RecordingModule;
}

export interface HoleshotModule extends HoleshotLibrary {
  runState: StoreApi<RunState>;
  /**
   * Arms a run to the target in the settings. Its result is stored unsaved, named `resultName`.
   * Throws a RecordingError while a trip is recording.
   */
  armRun(resultName: string): void;
  /** Go. Does nothing unless the phase is `ready`. */
  startRun(): void;
  /** Stop. Analyzes the run as far as it went. */
  stopRun(): void;
  /** Disarms, and drops a run that is under way. */
  cancelRun(): void;
  /** Pauses the trip that is recording, and remembers to offer its resumption. */
  pauseTripForRun(): Promise<void>;
  /** True once after `pauseTripForRun`, if that trip is still paused. */
  takeResumeOffer(): boolean;
}

export function createHoleshotModule(dependencies: HoleshotDependencies): HoleshotModule {
  const { services, settings, recording } = dependencies;
  const library = createHoleshotLibrary(dependencies);
  const runState = createStore<RunState>(() => ({ phase: 'idle' }));
  let armedRun: { session: RunSession; releaseRecorderLock: Unsubscribe } | null = null;
  let pausedTripId: string | null = null;

  const setRunState = (state: RunState): void => runState.setState(state, true);

  function endRun(finalState: RunState): void {
    armedRun?.session.dispose();
    armedRun?.releaseRecorderLock();
    armedRun = null;
    setRunState(finalState);
  }

  const cancelRun = (): void => endRun({ phase: 'idle' });

  function finishRun(runRecording: RunRecording, originMs: number, name: string): void {
    const analysis = analyzeRun(runRecording, settings.state.getState().units);
    if (!analysis) return endRun({ phase: 'abandoned', reason: 'tooShort' });

    const launchTimeMs = Math.round(originMs + analysis.launchS * 1000);
    const holeshot = {
      id: services.system.createId(),
      name,
      notes: '',
      startedAt: toIsoDateTime(launchTimeMs),
      utcOffsetMinutes: services.clock.getUtcOffsetMinutes(launchTimeMs),
      ...analysis.figures,
    };
    library.addUnsavedResult({ holeshot, samples: analysis.samples });
    const { endReason, durationS, milestones } = holeshot;
    endRun({ phase: 'finished', holeshotId: holeshot.id, endReason, durationS, milestones });
  }

  return {
    ...library,
    runState,
    hydrate() {
      cancelRun();
      pausedTripId = null;
      return library.hydrate();
    },
    armRun(resultName) {
      cancelRun();
      const releaseRecorderLock = recording.acquireRecorderLock();
      const { defaultTargetKmh, units } = settings.state.getState();
      const session = startRunSession(dependencies, {
        targetSpeedMps: getTargetSpeedMps(defaultTargetKmh, units),
        unit: units,
        onStateChange: setRunState,
        onFinish: (runRecording, originMs) => finishRun(runRecording, originMs, resultName),
        onAbandon: (reason) => endRun({ phase: 'abandoned', reason }),
      });
      armedRun = { session, releaseRecorderLock };
    },
    startRun: () => armedRun?.session.startManually(),
    stopRun: () => armedRun?.session.finish(),
    cancelRun,
    async pauseTripForRun() {
      pausedTripId = recording.state.getState().tripId;
      await recording.pauseTrip();
    },
    takeResumeOffer() {
      const { status, tripId } = recording.state.getState();
      const isOffered = status === 'paused' && tripId === pausedTripId;
      pausedTripId = null;
      return isOffered;
    },
  };
}
