import type { FilePath } from '../../lib/model/filePath';
import type { MediaNote } from '../../lib/model/mediaNote';
import { getAttachmentPaths, getOriginalPhotoPath } from '../../lib/waypoints/attachment';
import { getNextOrder, sortByOrder } from '../../lib/waypoints/ordering';
import type { WaypointEntry } from '../../lib/waypoints/waypointEntry';
import type { Database } from '../../storage/database';
import type { RecordGroup } from '../../storage/pendingOperations';
import { getNoteCollection } from '../../storage/tripRecords';
import { getAttachmentCollection, getDraftCollection, type TripContent } from './tripContent';
import { WaypointError } from './waypointError';

export function getWaypoint({ waypoints }: TripContent, waypointId: string): WaypointEntry {
  const waypoint = waypoints.find(({ id }) => id === waypointId);
  if (!waypoint) throw new WaypointError('deleted', `no waypoint has waypointId ${waypointId}`);
  return waypoint;
}

export function findNote(content: TripContent, waypointId: string, noteId: string): MediaNote | undefined {
  return getWaypoint(content, waypointId).notes.find(({ id }) => id === noteId);
}

export function replaceWaypoint({ waypoints }: TripContent, waypoint: WaypointEntry): WaypointEntry[] {
  return waypoints.map((entry) => (entry.id === waypoint.id ? waypoint : entry));
}

export function omitById<Item extends { id: string }>(items: readonly Item[], id: string): Item[] {
  return items.filter((item) => item.id !== id);
}

/** Returns the waypoints with `note` added, or in place of the note with its id. */
export function upsertNote(content: TripContent, note: MediaNote): WaypointEntry[] {
  const waypoint = getWaypoint(content, note.waypointId);
  const notes = sortByOrder([...omitById(waypoint.notes, note.id), note]);
  return replaceWaypoint(content, { ...waypoint, notes });
}

export function filterByWaypoint<Item extends { waypointId: string }>(
  items: readonly Item[],
  waypointId: string,
): Item[] {
  return items.filter((item) => item.waypointId === waypointId);
}

/** Counts the notes that are still being saved and those that Undo can restore. */
export function getNextNoteOrder(content: TripContent, waypointId: string): number {
  return getNextOrder([
    ...getWaypoint(content, waypointId).notes,
    ...filterByWaypoint([...content.attachments, ...content.deletedNotes], waypointId),
  ]);
}

/** Lists every record and file that the notes, drafts and attachments with `noteIds` can have. */
export function listNoteDependents(
  database: Database,
  tripId: string,
  content: TripContent,
  noteIds: readonly string[],
): Omit<RecordGroup, 'ownerKey'> {
  const collections = [getNoteCollection, getDraftCollection, getAttachmentCollection].map((getCollection) =>
    getCollection(database, tripId),
  );
  const isListed = ({ id }: { id: string }): boolean => noteIds.includes(id);
  const notePaths = content.waypoints
    .flatMap(({ notes }) => notes.filter(isListed))
    .flatMap(({ id, filePath, thumbnailPath }) => [
      filePath,
      thumbnailPath,
      getOriginalPhotoPath(tripId, id),
    ]);
  const attachmentPaths = content.attachments.filter(isListed).flatMap((attachment): FilePath[] => {
    const { originalPath, filePath, thumbnailPath } = getAttachmentPaths(tripId, attachment);
    return [attachment.cachePath, originalPath, filePath, thumbnailPath];
  });

  return {
    keyPrefixes: noteIds.flatMap((id) => collections.map((collection) => collection.getKey(id))),
    filePaths: [...notePaths.filter((path) => path !== null), ...attachmentPaths],
  };
}
