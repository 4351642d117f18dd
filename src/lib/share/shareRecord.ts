import * as z from 'zod';

import { dateTimeSchema, idSchema } from '../model/fields';
import { shareCodeSchema } from './shareCode';
import { ownerTokenSchema } from './shareContract';

/** What the sender's phone keeps of a share. */
export const shareRecordSchema = z.object({
  code: shareCodeSchema,
  ownerToken: ownerTokenSchema,
  tripId: idSchema,
  /** Null while the share is pending: created, but not known to be ready. A pending code is never shown. */
  expiresAt: dateTimeSchema.nullable(),
  sizeBytes: z.int().positive(),
  /** computeContentHash of the trip when its package was built. */
  contentHash: z.int(),
  /** Media files and records that were missing or unreadable, and so are not in the package. */
  omittedItemCount: z.int().nonnegative(),
});

export type ShareRecord = z.infer<typeof shareRecordSchema>;
export type LiveShare = ShareRecord & { expiresAt: string };

export function isPendingShare({ expiresAt }: ShareRecord): boolean {
  return expiresAt === null;
}

export function isLiveShare(record: ShareRecord, nowMs: number): record is LiveShare {
  return record.expiresAt !== null && Date.parse(record.expiresAt) > nowMs;
}
