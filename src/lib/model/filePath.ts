import * as z from 'zod';

/**
 * A path relative to the app's container, whose address changes with iOS updates.
 * `documents/` is durable; the system may purge `cache/`.
 */
export type FilePath = `documents/${string}` | `cache/${string}`;

export const filePathSchema: z.ZodType<FilePath> = z.templateLiteral([
  z.enum(['documents/', 'cache/']),
  z.string(),
]);

export const MEDIA_DIRECTORY: FilePath = 'documents/media';

/** Emptied at each launch. */
export const TEMPORARY_DIRECTORY: FilePath = 'cache/temporary';

export function getTripMediaDirectory(tripId: string): FilePath {
  return `${MEDIA_DIRECTORY}/${tripId}`;
}
