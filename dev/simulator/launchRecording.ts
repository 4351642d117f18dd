import type { RunRecording } from '../../src/lib/holeshot/analyzeRun';
import { toInertialSample } from '../../src/lib/holeshot/runData';
import type { LaunchLog } from './replayLaunch';

/**
 * The analysis's input for a whole log, with seconds counted from `originMs`.
 * It ends at the first fix at the target, or by Stop at the last fix.
 */
export function convertLogToRecording(log: LaunchLog, originMs: number): RunRecording {
  const { targetSpeedMps } = log;
  const toSeconds = (timestampMs: number): number => (timestampMs - originMs) / 1000;
  const fixes = log.fixes.map(({ timestampMs, speedMps, lat, lon }) => ({
    tS: toSeconds(timestampMs),
    speedMps: speedMps ?? 0,
    isSpeedMeasured: speedMps !== null,
    lat,
    lon,
  }));
  const targetFix = fixes.find(({ speedMps }) => speedMps >= targetSpeedMps);
  return {
    fixes,
    inertialSamples: log.motionSamples.map((sample) =>
      toInertialSample(sample, toSeconds(sample.timestampMs)),
    ),
    targetSpeedMps,
    startS: 0,
    endS: (targetFix ?? fixes.at(-1))?.tS ?? 0,
    endReason: targetFix ? 'target' : 'manual',
  };
}
