import * as z from 'zod';

import { filePathSchema, getTripMediaDirectory, type FilePath } from '../model/filePath';
import { mediaNoteSchema } from '../model/mediaNote';

export const MAX_VIDEO_DURATION_S = 60;

/** A camera that stops at the limit writes a few frames beyond it. */
const VIDEO_DURATION_TOLERANCE_S = 0.5;

export const mediaSourceSchema = z.enum(['camera', 'library', 'microphone']);

/** A captured file on its way to becoming the note with the same id. */
export const attachmentSchema = mediaNoteSchema
  .pick({ id: true, waypointId: true, order: true, durationS: true, waveform: true, createdAt: true })
  .extend({
    kind: z.enum(['photo', 'video', 'audio']),
    source: mediaSourceSchema,
    /** Where the picker or the recorder left the file. */
    cachePath: filePathSchema,
  });

export type Attachment = z.infer<typeof attachmentSchema>;

export interface AttachmentPaths {
  /** The captured file in the documents directory. Equals `filePath` unless the file is re-encoded. */
  originalPath: FilePath;
  filePath: FilePath;
  thumbnailPath: FilePath;
}

export function getAttachmentPaths(tripId: string, { id, kind, cachePath }: Attachment): AttachmentPaths {
  const basePath: FilePath = `${getTripMediaDirectory(tripId)}/${id}`;
  const extension = /\.\w+$/.exec(cachePath)?.[0].toLowerCase() ?? '';
  return {
    originalPath: kind === 'photo' ? `${basePath}-original${extension}` : `${basePath}${extension}`,
    filePath: kind === 'photo' ? `${basePath}.jpg` : `${basePath}${extension}`,
    thumbnailPath: `${basePath}-thumbnail.jpg`,
  };
}

export function isVideoTooLong(durationS: number): boolean {
  return durationS > MAX_VIDEO_DURATION_S + VIDEO_DURATION_TOLERANCE_S;
}
