import type { FilePath } from '../model/filePath';
import type { MediaNote } from '../model/mediaNote';

/** Bounds the cost of a timeline row. */
const MAX_TILE_COUNT = 8;

/** The notes that get a tile. When some are left out, one tile stays free to stand for them. */
export function selectTiledNotes(notes: readonly MediaNote[]): readonly MediaNote[] {
  return notes.length > MAX_TILE_COUNT ? notes.slice(0, MAX_TILE_COUNT - 1) : notes;
}

/** The pictures that a tile tries, in order. A photo whose thumbnail is lost falls back to itself. */
export function listTilePicturePaths({ kind, thumbnailPath, filePath }: MediaNote): FilePath[] {
  return [thumbnailPath, kind === 'photo' ? filePath : null].filter((path) => path !== null);
}
