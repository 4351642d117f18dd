import type { MediaNote } from '../model/mediaNote';

/** A video or a voice memo, which has its own player and ends by itself. */
export function isTimedNote({ kind }: MediaNote): boolean {
  return kind === 'video' || kind === 'audio';
}

export function hasPicture({ kind }: MediaNote): boolean {
  return kind === 'photo' || kind === 'video';
}
