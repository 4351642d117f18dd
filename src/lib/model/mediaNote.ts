import * as z from 'zod';

import { filePathSchema } from './filePath';
import { createTextSchema, dateTimeSchema, idSchema, nonNegativeSchema } from './fields';

export const MAX_NOTE_TEXT_LENGTH = 2000;
export const MAX_WAVEFORM_LENGTH = 128;

export const mediaNoteSchema = z.object({
  id: idSchema,
  waypointId: idSchema,
  kind: z.enum(['photo', 'video', 'audio', 'text']),
  order: z.int(),
  /** Null for a text note. */
  filePath: filePathSchema.nullable(),
  /** A small JPEG of a photo, or the poster frame of a video. */
  thumbnailPath: filePathSchema.nullable(),
  text: createTextSchema(1, MAX_NOTE_TEXT_LENGTH).nullable(),
  durationS: nonNegativeSchema.nullable(),
  /** Levels of a voice memo at equal intervals, each in [0, 1]. */
  waveform: z.array(z.number().min(0).max(1)).max(MAX_WAVEFORM_LENGTH).nullable(),
  sizeBytes: z.int().nonnegative(),
  createdAt: dateTimeSchema,
});

export type MediaNote = z.infer<typeof mediaNoteSchema>;

/** The fields that only some kinds of note have. */
export const EMPTY_NOTE_CONTENT = {
  filePath: null,
  thumbnailPath: null,
  text: null,
  durationS: null,
  waveform: null,
  sizeBytes: 0,
};
