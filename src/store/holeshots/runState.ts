import type { TrackerStatus } from '../../lib/holeshot/runTracker';
import type { Holeshot, Milestone } from '../../lib/model/holeshot';

/** `tooShort`: the run was stopped before the fixes showed anything to time. */
export type AbandonReason = 'gpsLost' | 'backgrounded' | 'tooShort';

type RunTimes = Pick<Holeshot, 'endReason' | 'durationS' | 'milestones'>;

export type RunState =
  | { phase: 'idle' | 'waitingForGps' | 'waitingForStop' | 'ready' }
  | { phase: 'running'; timerStartMs: number; milestones: Milestone[] }
  /** The timer has stopped, and the analysis waits for the last fixes. */
  | ({ phase: 'finishing' } & RunTimes)
  | ({ phase: 'finished'; holeshotId: string } & RunTimes)
  | { phase: 'abandoned'; reason: AbandonReason };

/** `originMs` is the epoch time from which the tracker's seconds count. */
export function toRunState(status: TrackerStatus, originMs: number): RunState {
  if (status.phase !== 'running') return status;
  const { timerStartS, milestones, end } = status.progress;
  return end
    ? { phase: 'finishing', endReason: end.endReason, durationS: end.durationS, milestones }
    : { phase: 'running', timerStartMs: originMs + timerStartS * 1000, milestones };
}
