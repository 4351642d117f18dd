import * as z from 'zod';

import { createTextSchema, idSchema } from '../model/fields';
import { MAX_NOTE_TEXT_LENGTH } from '../model/mediaNote';

export const textDraftSchema = z.object({
  /** The id of the note that the draft edits or will become, so saving it twice makes one note. */
  id: idSchema,
  waypointId: idSchema,
  text: createTextSchema(0, MAX_NOTE_TEXT_LENGTH),
});

export type TextDraft = z.infer<typeof textDraftSchema>;
