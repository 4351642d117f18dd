import * as z from 'zod';

import { truncateCharacters } from '../text/graphemes';

export const MAX_NAME_LENGTH = 80;

/** Bounds the stored size of a text, since a grapheme cluster has no maximum length. */
const MAX_CODE_UNITS_PER_CHARACTER = 32;

/** Lengths count grapheme clusters. */
export function createTextSchema(minLength: 0 | 1, maxLength: number): z.ZodString {
  return z
    .string()
    .min(minLength)
    .max(maxLength * MAX_CODE_UNITS_PER_CHARACTER, { abort: true })
    .refine((text) => truncateCharacters(text, maxLength) === text, `text exceeds ${maxLength} characters`);
}

export const idSchema = z.uuid();
export const dateTimeSchema = z.iso.datetime();
export const nameSchema = createTextSchema(1, MAX_NAME_LENGTH);
export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);
export const nonNegativeSchema = z.number().nonnegative();
/** Minutes east of UTC. */
export const utcOffsetSchema = z
  .int()
  .min(-18 * 60)
  .max(18 * 60);

export function toIsoDateTime(timestampMs: number): string {
  return new Date(timestampMs).toISOString();
}
