import { logError } from '../../lib/async/logError';
import { toIsoDateTime } from '../../lib/model/fields';
import { EMPTY_NOTE_CONTENT, type MediaNote } from '../../lib/model/mediaNote';
import { moveItem, raiseOrders, type MoveDirection } from '../../lib/waypoints/ordering';
import type { TextDraft } from '../../lib/waypoints/textDraft';
import { getNoteCollection } from '../../storage/tripRecords';
import type { StoreContext } from '../storeContext';
import {
  findNote,
  getNextNoteOrder,
  getWaypoint,
  listNoteDependents,
  omitById,
  replaceWaypoint,
  upsertNote,
} from './contentQueries';
import type { ContentStore } from './contentStore';
import { getDraftCollection, insertRecord, type TripContent } from './tripContent';
import type { WaypointRef } from './waypointEditor';
import { WaypointError } from './waypointError';

export interface NoteEditor {
  /** A draft that is blank, or that equals its note, is removed instead. */
  saveDraft(tripId: string, draft: TextDraft): Promise<void>;
  discardDraft(tripId: string, draftId: string): Promise<void>;
  /** Creates or updates the note with the draft's id, and removes the draft. */
  saveTextNote(tripId: string, draft: TextDraft): Promise<void>;
  moveNote(ref: WaypointRef, noteId: string, direction: MoveDirection): Promise<void>;
  /** The note's files stay until `commitDeletions` or the next launch. */
  deleteNote(ref: WaypointRef, noteId: string): Promise<void>;
  restoreNote(tripId: string, noteId: string): Promise<void>;
  commitDeletions(tripId: string): Promise<void>;
}

export function createNoteEditor(
  { services, database, pendingOperations }: StoreContext,
  { editContent, setContent }: ContentStore,
): NoteEditor {
  async function removeDraft(
    tripId: string,
    content: TripContent,
    id: string,
  ): Promise<Partial<TripContent>> {
    await getDraftCollection(database, tripId).remove(id);
    return { drafts: omitById(content.drafts, id) };
  }

  function buildTextNote(content: TripContent, { id, waypointId, text }: TextDraft): MediaNote {
    return {
      id,
      waypointId,
      kind: 'text',
      order: getNextNoteOrder(content, waypointId),
      ...EMPTY_NOTE_CONTENT,
      createdAt: toIsoDateTime(services.clock.getTimeMs()),
      ...findNote(content, waypointId, id),
      text: text.trim(),
    };
  }

  return {
    saveDraft: (tripId, draft) =>
      editContent(tripId, async (content) => {
        const savedText = findNote(content, draft.waypointId, draft.id)?.text;
        const text = draft.text.trim();
        if (text === '' || text === savedText) return removeDraft(tripId, content, draft.id);
        const drafts = [...omitById(content.drafts, draft.id), draft];
        // Kept in memory first, so that the text outlasts its editor even if the write fails.
        setContent(tripId, { ...content, drafts });
        await getDraftCollection(database, tripId).write(draft.id, draft);
        return { drafts };
      }),

    discardDraft: (tripId, draftId) =>
      editContent(tripId, (content) => removeDraft(tripId, content, draftId)),

    saveTextNote: (tripId, draft) =>
      editContent(tripId, async (content) => {
        const note = buildTextNote(content, draft);
        const notes = getNoteCollection(database, tripId);
        if (findNote(content, note.waypointId, note.id)) await notes.write(note.id, note);
        else await insertRecord(notes, note);
        await getDraftCollection(database, tripId).remove(draft.id).catch(logError);
        return { waypoints: upsertNote(content, note), drafts: omitById(content.drafts, draft.id) };
      }),

    moveNote: ({ tripId, waypointId }, noteId, direction) =>
      editContent(tripId, async (content) => {
        const waypoint = getWaypoint(content, waypointId);
        const { items, changedItems } = raiseOrders(moveItem(waypoint.notes, noteId, direction));
        if (changedItems.length === 0) return {};
        await getNoteCollection(database, tripId).writeMany(changedItems.map((note) => [note.id, note]));
        return { waypoints: replaceWaypoint(content, { ...waypoint, notes: items }) };
      }),

    deleteNote: ({ tripId, waypointId }, noteId) =>
      editContent(tripId, async (content) => {
        const waypoint = getWaypoint(content, waypointId);
        const note = findNote(content, waypointId, noteId);
        if (!note) return {};
        const settleDeletion = await pendingOperations.beginDeletion({
          ownerKey: getNoteCollection(database, tripId).getKey(noteId),
          ...listNoteDependents(database, tripId, content, [noteId]),
        });
        return {
          waypoints: replaceWaypoint(content, { ...waypoint, notes: omitById(waypoint.notes, noteId) }),
          deletedNotes: [...content.deletedNotes, { ...note, settleDeletion }],
        };
      }),

    restoreNote: (tripId, noteId) =>
      editContent(tripId, async (content) => {
        const deletedNote = content.deletedNotes.find(({ id }) => id === noteId);
        if (!deletedNote) throw new WaypointError('deleted', `note ${noteId} is not restorable`);
        const { settleDeletion, ...note } = deletedNote;
        const waypoints = upsertNote(content, note);
        await insertRecord(getNoteCollection(database, tripId), note);
        await settleDeletion();
        return { waypoints, deletedNotes: omitById(content.deletedNotes, noteId) };
      }),

    commitDeletions: (tripId) =>
      editContent(tripId, async ({ deletedNotes, drafts }) => {
        for (const { settleDeletion } of deletedNotes) await settleDeletion();
        return {
          deletedNotes: [],
          drafts: drafts.filter((draft) => !deletedNotes.some(({ id }) => id === draft.id)),
        };
      }),
  };
}
