import * as z from 'zod';

import { filePathSchema, getTripMediaDirectory, type FilePath } from '../model/filePath';
import { mediaNoteSchema } from '../model/mediaNote';

export const MAX_VIDEO_DURATION_S = 60;

/** Holds what the picker and the recorder deliver. Unlike the temporary directory, it survives a launch. */
export const CAPTURE_DIRECTORY: FilePath = 'cache/captured';

/** A camera that stops at the limit writes a few frames beyond it. */
const VIDEO_DURATION_TOLERANCE_S = 0.5;

/** A captured file on its way to becoming the note with the same id. */
export const attachmentSchema = mediaNoteSchema
  .pick({ id: true, waypointId: true, order: true, durationS: true, waveform: true, createdAt: true })
  .extend({
    kind: z.enum(['photo', 'video', 'audio']),
    source: z.enum(['camera', 'library', 'microphone']),
    /** Where the picker or the recorder left the file. */
    cachePath: filePathSchema,
  });

export type Attachment = z.infer<typeof attachmentSchema>;

interface AttachmentPaths {
  /** The captured file in the documents directory. Equals `filePath` unless the file is re-encoded. */
  originalPath: FilePath;
  filePath: FilePath;
  thumbnailPath: FilePath;
}

/** A library photo in another format keeps this name too, since decoders go by content. */
export function getOriginalPhotoPath(tripId: string, noteId: string): FilePath {
  return `${getTripMediaDirectory(tripId)}/${noteId}-original.jpg`;
}

export function getAttachmentPaths(tripId: string, { id, kind, cachePath }: Attachment): AttachmentPaths {
  const basePath: FilePath = `${getTripMediaDirectory(tripId)}/${id}`;
  const thumbnailPath: FilePath = `${basePath}-thumbnail.jpg`;
  if (kind === 'photo') {
    return { originalPath: getOriginalPhotoPath(tripId, id), filePath: `${basePath}.jpg`, thumbnailPath };
  }
  const filePath: FilePath = `${basePath}${/\.\w+$/.exec(cachePath)?.[0].toLowerCase() ?? ''}`;
  return { originalPath: filePath, filePath, thumbnailPath };
}

export function isVideoTooLong(durationS: number): boolean {
  return durationS > MAX_VIDEO_DURATION_S + VIDEO_DURATION_TOLERANCE_S;
}
