import { millisecondsInMinute } from 'date-fns/constants';
import {
  Timestamp,
  type DocumentReference,
  type Firestore,
  type Transaction,
} from 'firebase-admin/firestore';

import { SHARE_COLLECTION, type SharePreview, type ShareStatus } from '../../src/lib/share/shareContract';
import type { ServerContext } from './serverContext';

const READABLE_AFTER_UPLOAD_MS = 2 * millisecondsInMinute;

/** `shares/{code}`. A client can get it until `readableUntil`. */
export interface ShareDocument {
  tripId: string;
  packageKey: string;
  status: ShareStatus;
  uploadedAt: Timestamp | null;
  /** While uploading, the deadline for completeShare. After a failure or revocation, the time of that event. */
  expiresAt: Timestamp;
  readableUntil: Timestamp;
}

/** `shareDetails/{code}`. No client can read it. */
export interface ShareDetailsDocument {
  ownerTokenHash: string;
  createdAt: Timestamp;
  preview: SharePreview;
}

export type StoredShare = ShareDocument & ShareDetailsDocument & { code: string };

export function getShareRefs(
  firestore: Firestore,
  code: string,
): [share: DocumentReference, details: DocumentReference] {
  return [firestore.collection(SHARE_COLLECTION).doc(code), firestore.collection('shareDetails').doc(code)];
}

export async function readShare(
  { firestore }: ServerContext,
  transaction: Transaction,
  code: string,
): Promise<StoredShare | null> {
  const [share, details] = await transaction.getAll(...getShareRefs(firestore, code));
  if (!share?.exists || !details?.exists) return null;
  return { code, ...(share.data() as ShareDocument), ...(details.data() as ShareDetailsDocument) };
}

/** Returns the status at `nowMs`, whether or not expireShares has run. */
export function getCurrentStatus({ status, expiresAt }: ShareDocument, nowMs: number): ShareStatus {
  return status !== 'failed' && expiresAt.toMillis() <= nowMs ? 'expired' : status;
}

/** Every status change ends the upload, so the same write shortens `readableUntil`. */
export function writeStatus(
  { firestore, nowMs }: ServerContext,
  transaction: Transaction,
  share: StoredShare,
  changes: Pick<ShareDocument, 'status' | 'expiresAt'> & Partial<Pick<ShareDocument, 'uploadedAt'>>,
): StoredShare {
  const [shareRef] = getShareRefs(firestore, share.code);
  const readableUntil = Timestamp.fromMillis(
    Math.min(share.readableUntil.toMillis(), nowMs + READABLE_AFTER_UPLOAD_MS),
  );
  transaction.update(shareRef, { ...changes, readableUntil });
  return { ...share, ...changes, readableUntil };
}
