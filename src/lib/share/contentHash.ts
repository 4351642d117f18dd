import type { WaypointEntry } from '../waypoints/waypointEntry';

const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

/** A 32-bit FNV-1a hash of everything in a saved trip that can be edited. It detects changes and protects nothing. */
export function computeContentHash(tripName: string, waypoints: readonly WaypointEntry[]): number {
  const content = JSON.stringify([
    tripName,
    waypoints.map(({ id, title, notes }) => [id, title, notes.map((note) => [note.id, note.text])]),
  ]);
  let hash = FNV_OFFSET_BASIS;
  for (let index = 0; index < content.length; index++) {
    hash = Math.imul(hash ^ content.charCodeAt(index), FNV_PRIME);
  }
  return hash;
}
