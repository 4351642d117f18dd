import { logError } from '../../lib/async/logError';
import type { FilePath } from '../../lib/model/filePath';
import type { MediaNote } from '../../lib/model/mediaNote';
import { getAttachmentPaths, isVideoTooLong, type Attachment } from '../../lib/waypoints/attachment';
import type { FileStore } from '../../services/fileStore';
import type { Services } from '../../services/services';
import type { StoreContext } from '../storeContext';
import { isStorageFull } from './freeSpace';
import { getAttachmentCollection, type AttachmentFailure } from './tripContent';

/** The captured file itself is the problem, so another attempt would end the same way. */
class UnusableFileError extends Error {
  constructor(
    readonly failure: AttachmentFailure,
    { id }: Attachment,
    cause?: unknown,
  ) {
    super(`attachment ${id} is ${failure}`, { cause });
  }
}

/** Files in the temporary directory that belong to the note. */
export interface EncodedFiles {
  photoPath?: FilePath;
  thumbnailPath?: FilePath;
}

export function classifyFailure(files: FileStore, error: unknown): AttachmentFailure {
  if (error instanceof UnusableFileError) return error.failure;
  return isStorageFull(files) ? 'storageFull' : 'writeFailed';
}

export async function hasFile(files: FileStore, path: FilePath): Promise<boolean> {
  return (await files.getSizeBytes(path)) !== null;
}

/** Writes the attachment's record, then moves its file out of the cache. Does nothing a second time. */
export async function stageAttachment(
  { services: { files }, database }: StoreContext,
  tripId: string,
  attachment: Attachment,
): Promise<void> {
  const { originalPath } = getAttachmentPaths(tripId, attachment);
  if (await hasFile(files, originalPath)) return;
  if (!(await hasFile(files, attachment.cachePath))) throw new UnusableFileError('lost', attachment);
  await getAttachmentCollection(database, tripId).write(attachment.id, attachment);
  await files.move(attachment.cachePath, originalPath);
}

export async function encodeAttachment(
  { files, mediaEncoder }: Services,
  tripId: string,
  attachment: Attachment,
): Promise<EncodedFiles> {
  const { originalPath } = getAttachmentPaths(tripId, attachment);
  switch (attachment.kind) {
    case 'audio':
      return {};
    case 'photo':
      return mediaEncoder.encodePhoto(originalPath).catch((error: unknown) => {
        throw isStorageFull(files) ? error : new UnusableFileError('unreadable', attachment, error);
      });
    case 'video':
      if (attachment.durationS === null) throw new UnusableFileError('unreadable', attachment);
      if (isVideoTooLong(attachment.durationS)) throw new UnusableFileError('tooLong', attachment);
      await mediaEncoder.eraseVideoMetadata(originalPath);
      try {
        return { thumbnailPath: await mediaEncoder.encodePosterFrame(originalPath) };
      } catch (error) {
        // The clip is worth keeping without its poster frame.
        logError(error);
        return {};
      }
  }
}

/** Moves the encoded files to their final paths, and returns the note that names them. */
export async function installNoteFiles(
  files: FileStore,
  tripId: string,
  attachment: Attachment,
  encodedFiles: EncodedFiles,
): Promise<MediaNote> {
  const { filePath, thumbnailPath } = getAttachmentPaths(tripId, attachment);

  // A file from an earlier attempt stays, because that attempt's record may have been written.
  async function moveIfMissing(source: FilePath | undefined, destination: FilePath): Promise<void> {
    if (!source) return;
    if (await hasFile(files, destination)) await files.remove(source);
    else await files.move(source, destination);
  }

  await moveIfMissing(encodedFiles.photoPath, filePath);
  await moveIfMissing(encodedFiles.thumbnailPath, thumbnailPath);
  const sizeBytes = await files.getSizeBytes(filePath);
  if (sizeBytes === null) throw new UnusableFileError('lost', attachment);

  const { id, waypointId, kind, order, durationS, waveform, createdAt } = attachment;
  return {
    id,
    waypointId,
    kind,
    order,
    filePath,
    thumbnailPath: (await hasFile(files, thumbnailPath)) ? thumbnailPath : null,
    text: null,
    durationS,
    waveform,
    sizeBytes,
    createdAt,
  };
}
