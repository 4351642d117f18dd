import { logError } from '../../lib/async/logError';
import type { MediaNote } from '../../lib/model/mediaNote';
import { attachmentSchema, type Attachment } from '../../lib/waypoints/attachment';
import { sortByOrder } from '../../lib/waypoints/ordering';
import { textDraftSchema, type TextDraft } from '../../lib/waypoints/textDraft';
import { buildEntries, type WaypointEntry } from '../../lib/waypoints/waypointEntry';
import { createCollection, type Collection } from '../../storage/collection';
import type { Database } from '../../storage/database';
import { getNoteCollection, getTripKeyPrefix, getWaypointCollection } from '../../storage/tripRecords';

export type AttachmentFailure = 'storageFull' | 'writeFailed' | 'unreadable' | 'tooLong' | 'lost';

export interface PendingAttachment extends Attachment {
  /** Null while it is being saved. */
  failure: AttachmentFailure | null;
}

interface DeletedNote extends MediaNote {
  /** Removes the note's files, unless its record has been written again. */
  settleDeletion: () => Promise<void>;
}

export interface TripContent {
  waypoints: readonly WaypointEntry[];
  drafts: readonly TextDraft[];
  attachments: readonly PendingAttachment[];
  /** Notes whose deletion can still be undone. */
  deletedNotes: readonly DeletedNote[];
  /** Waypoint and note records that are damaged or from a later format. */
  unreadableCount: number;
}

export function getDraftCollection(database: Database, tripId: string): Collection<TextDraft> {
  return createCollection(database, `${getTripKeyPrefix(tripId)}drafts`, textDraftSchema);
}

export function getAttachmentCollection(database: Database, tripId: string): Collection<Attachment> {
  return createCollection(database, `${getTripKeyPrefix(tripId)}attachments`, attachmentSchema);
}

/** Writes a new record, and removes it if the write rejects, since a rejected write can still take effect. */
export async function insertRecord<Value extends { id: string }>(
  collection: Collection<Value>,
  value: Value,
): Promise<void> {
  try {
    await collection.write(value.id, value);
  } catch (error) {
    await collection.remove(value.id).catch(logError);
    throw error;
  }
}

export async function readTripContent(database: Database, tripId: string): Promise<TripContent> {
  const [waypoints, notes, drafts, attachments] = await Promise.all([
    getWaypointCollection(database, tripId).readMany(),
    getNoteCollection(database, tripId).readMany(),
    getDraftCollection(database, tripId).readMany(),
    getAttachmentCollection(database, tripId).readMany(),
  ]);
  // A kill between writing a note and removing its draft leaves a draft that equals the note.
  const isSaved = (draft: TextDraft): boolean =>
    notes.values.some(({ id, text }) => id === draft.id && text === draft.text.trim());
  const hasWaypoint = ({ waypointId }: Attachment): boolean =>
    waypoints.values.some(({ id }) => id === waypointId);

  return {
    waypoints: buildEntries(waypoints.values, notes.values),
    drafts: drafts.values.filter((draft) => !isSaved(draft)),
    attachments: sortByOrder(attachments.values.filter(hasWaypoint)).map((attachment) => ({
      ...attachment,
      failure: null,
    })),
    deletedNotes: [],
    unreadableCount: waypoints.unreadableIds.length + notes.unreadableIds.length,
  };
}
