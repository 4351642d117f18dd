import { clampValue } from '../math/clamp';

export const MAX_VOICE_MEMO_DURATION_S = 300;

/** Anything shorter is a tap. Android also fails to finish a file without audio frames. */
export const MIN_VOICE_MEMO_DURATION_S = 0.6;

/** Quieter input draws as silence. */
const SILENCE_DB = -50;

/** Maps dBFS onto [0, 1], in steps of 0.01 so that a stored waveform stays short. */
export function convertDbToLevel(levelDb: number | null): number {
  if (levelDb === null || Number.isNaN(levelDb)) return 0;
  return Math.round(clampValue(1 - levelDb / SILENCE_DB, 0, 1) * 100) / 100;
}
