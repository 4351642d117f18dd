import pLimit from 'p-limit';

import { logError } from '../../lib/async/logError';
import { toIsoDateTime } from '../../lib/model/fields';
import { getAttachmentPaths, type Attachment } from '../../lib/waypoints/attachment';
import { getNoteCollection } from '../../storage/tripRecords';
import type { StoreContext } from '../storeContext';
import {
  classifyFailure,
  encodeAttachment,
  hasFile,
  installNoteFiles,
  stageAttachment,
} from './attachmentFiles';
import { findNote, getNextNoteOrder, listNoteDependents, omitById, upsertNote } from './contentQueries';
import type { ContentStore } from './contentStore';
import {
  getAttachmentCollection,
  insertRecord,
  type AttachmentFailure,
  type PendingAttachment,
  type TripContent,
} from './tripContent';
import type { WaypointRef } from './waypointEditor';
import { WaypointError } from './waypointError';

const MIME_TYPES = { photo: 'image/jpeg', video: 'video/mp4', audio: 'audio/mp4' };

export type CapturedFile = Omit<Attachment, 'waypointId' | 'order' | 'createdAt'>;

export interface AttachmentOutcome extends WaypointRef {
  /** Null when the note was saved. */
  failure: AttachmentFailure | null;
}

export interface AttachmentActions {
  /** Makes notes of the attachments. An attachment that no longer exists has no outcome. */
  saveAttachments(tripId: string, attachmentIds: readonly string[]): Promise<AttachmentOutcome[]>;
  discardAttachment(tripId: string, attachmentId: string): Promise<void>;
  /** Opens the system share sheet with the captured file of a failed attachment. */
  shareAttachment(tripId: string, attachment: Attachment): Promise<void>;
}

export interface AttachmentQueue extends AttachmentActions {
  /** Lists the files as pending attachments, and makes them durable before any is encoded. */
  addAttachments(ref: WaypointRef, capturedFiles: readonly CapturedFile[]): Promise<void>;
}

/** False when the file is gone, or when it can never be attached and the library still has it. */
export function isFileKept({ source }: Attachment, failure: AttachmentFailure): boolean {
  return failure !== 'lost' && (source !== 'library' || isRetryable(failure));
}

export function isRetryable(failure: AttachmentFailure): boolean {
  return failure === 'storageFull' || failure === 'writeFailed';
}

function setFailure(
  { attachments }: TripContent,
  ids: readonly string[],
  failure: AttachmentFailure | null,
): Partial<TripContent> {
  return { attachments: attachments.map((item) => (ids.includes(item.id) ? { ...item, failure } : item)) };
}

/**
 * An attachment's record outlives a kill and a failed write, and its id becomes the note's id,
 * so a later attempt completes it and never repeats it.
 */
export function createAttachmentQueue(
  context: StoreContext,
  { editContent, loadContent }: ContentStore,
): AttachmentQueue {
  const { services, database, pendingOperations } = context;
  const { files } = services;
  // Encoding has its own queue, so a batch of photos does not delay a new waypoint.
  const enqueue = pLimit(1);

  const findAttachment = ({ attachments }: TripContent, id: string): PendingAttachment | undefined =>
    attachments.find((attachment) => attachment.id === id);

  /** The note is the group's owner, so a deletion that failed cannot remove a note that Retry has saved since. */
  const deleteStoredAttachment = (tripId: string, content: TripContent, id: string): Promise<void> =>
    pendingOperations.deleteGroup({
      ownerKey: getNoteCollection(database, tripId).getKey(id),
      ...listNoteDependents(database, tripId, content, [id]),
    });

  /** If this fails, the record stays and the next launch repeats it. */
  async function removeSavedAttachment(tripId: string, attachment: Attachment): Promise<void> {
    const { originalPath, filePath } = getAttachmentPaths(tripId, attachment);
    if (originalPath !== filePath) await files.remove(originalPath);
    await getAttachmentCollection(database, tripId).remove(attachment.id);
  }

  async function writeNote(tripId: string, attachment: Attachment): Promise<void> {
    const { id } = attachment;

    function checkPending(content: TripContent): void {
      if (!findAttachment(content, id)) throw new WaypointError('deleted', `attachment ${id} was deleted`);
    }

    await editContent(tripId, async (content) => {
      checkPending(content);
      await stageAttachment(context, tripId, attachment);
      return {};
    });
    const encodedFiles = await encodeAttachment(services, tripId, attachment);
    await editContent(tripId, async (content) => {
      checkPending(content);
      const note = await installNoteFiles(files, tripId, attachment, encodedFiles);
      const waypoints = upsertNote(content, note);
      await insertRecord(getNoteCollection(database, tripId), note);
      await removeSavedAttachment(tripId, attachment).catch(logError);
      return { waypoints, attachments: omitById(content.attachments, id) };
    });
  }

  async function saveAttachment(tripId: string, id: string): Promise<AttachmentOutcome[]> {
    const content = await loadContent(tripId);
    const attachment = findAttachment(content, id);
    if (!attachment) return [];
    const { waypointId } = attachment;

    if (findNote(content, waypointId, id)) {
      await editContent(tripId, async ({ attachments }) => {
        await removeSavedAttachment(tripId, attachment).catch(logError);
        return { attachments: omitById(attachments, id) };
      });
      return [];
    }

    try {
      await writeNote(tripId, attachment);
      return [{ tripId, waypointId, failure: null }];
    } catch (error) {
      if (!findAttachment(await loadContent(tripId), id)) return [];
      logError(error);
      const failure = classifyFailure(files, error);
      await editContent(tripId, async (current) => {
        if (!isFileKept(attachment, failure))
          await deleteStoredAttachment(tripId, current, id).catch(logError);
        return setFailure(current, [id], failure);
      });
      return [{ tripId, waypointId, failure }];
    }
  }

  return {
    addAttachments: ({ tripId, waypointId }, capturedFiles) =>
      editContent(tripId, async (content) => {
        const firstOrder = getNextNoteOrder(content, waypointId);
        const createdAt = toIsoDateTime(services.clock.getTimeMs());
        const attachments = capturedFiles.map((file, index) => ({
          ...file,
          waypointId,
          order: firstOrder + index,
          createdAt,
          failure: null,
        }));
        // Saving stages again and reports the failure then.
        for (const attachment of attachments)
          await stageAttachment(context, tripId, attachment).catch(logError);
        return { attachments: [...content.attachments, ...attachments] };
      }),

    async saveAttachments(tripId, attachmentIds) {
      await editContent(tripId, async (content) => setFailure(content, attachmentIds, null));
      const content = await loadContent(tripId);
      const outcomes = await Promise.all(
        attachmentIds.map((id) =>
          // A memo needs no encoding, and its panel stays open until it is saved.
          findAttachment(content, id)?.kind === 'audio'
            ? saveAttachment(tripId, id)
            : enqueue(() => saveAttachment(tripId, id)),
        ),
      );
      return outcomes.flat();
    },

    discardAttachment: (tripId, attachmentId) =>
      editContent(tripId, async (content) => {
        if (!findAttachment(content, attachmentId)?.failure) return {};
        await deleteStoredAttachment(tripId, content, attachmentId);
        return { attachments: omitById(content.attachments, attachmentId) };
      }),

    async shareAttachment(tripId, attachment) {
      const { originalPath } = getAttachmentPaths(tripId, attachment);
      const path = (await hasFile(files, originalPath)) ? originalPath : attachment.cachePath;
      await services.fileSharer.shareFile(path, MIME_TYPES[attachment.kind]);
    },
  };
}
