import { sum } from 'd3-array';

import type { MediaNote } from '../model/mediaNote';
import { isTimedNote } from '../waypoints/noteKinds';
import type { WaypointEntry } from '../waypoints/waypointEntry';
import { splitIntoCards } from './textCards';

/** How long a photo or a text card shows. */
const STILL_DURATION_MS = 4000;

export interface TextCard {
  text: string;
  /** Counts from 1 within the note. */
  number: number;
  total: number;
}

/** One step of the movie: a photo, a video, a voice memo, or one card of a text note. */
export interface MovieItem {
  waypoint: WaypointEntry;
  note: MediaNote;
  durationMs: number;
  /** Null unless the note is text. */
  card: TextCard | null;
}

function buildNoteItems(waypoint: WaypointEntry, note: MediaNote): MovieItem[] {
  if (note.kind !== 'text') {
    const durationMs = isTimedNote(note) ? (note.durationS ?? 0) * 1000 : STILL_DURATION_MS;
    return [{ waypoint, note, durationMs, card: null }];
  }
  return splitIntoCards(note.text ?? '').map((text, index, { length }) => ({
    waypoint,
    note,
    durationMs: STILL_DURATION_MS,
    card: { text, number: index + 1, total: length },
  }));
}

export function buildMovieItems(waypoints: readonly WaypointEntry[]): MovieItem[] {
  return waypoints.flatMap((waypoint) => waypoint.notes.flatMap((note) => buildNoteItems(waypoint, note)));
}

export function computeMovieDurationS(items: readonly MovieItem[]): number {
  return sum(items, ({ durationMs }) => durationMs) / 1000;
}
