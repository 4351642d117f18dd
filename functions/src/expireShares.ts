import { Timestamp } from 'firebase-admin/firestore';

import { COMPLETION_PERIOD_MS, SHARE_COLLECTION } from '../../src/lib/share/shareContract';
import { deleteEndedCounters } from './rateLimits';
import type { ServerContext } from './serverContext';
import { getShareRefs, readShare, writeStatus } from './shareDocuments';

const CONCURRENT_SHARE_COUNT = 25;

async function expireShare(context: ServerContext, code: string): Promise<void> {
  const { firestore, bucket, nowMs } = context;
  const share = await firestore.runTransaction(async (transaction) => {
    const storedShare = await readShare(context, transaction, code);
    // completeShare can have moved expiresAt since the query.
    if (!storedShare || storedShare.expiresAt.toMillis() > nowMs) return null;
    if (storedShare.status === 'failed' || storedShare.status === 'expired') return storedShare;
    return writeStatus(context, transaction, storedShare, {
      status: 'expired',
      expiresAt: storedShare.expiresAt,
    });
  });
  if (!share) return;

  await bucket.delete(share.packageKey);
  // A running upload can recreate the package, so the documents stay, and each run deletes it again.
  if (nowMs < share.createdAt.toMillis() + COMPLETION_PERIOD_MS) return;
  const [shareRef, detailsRef] = getShareRefs(firestore, code);
  await firestore.batch().delete(shareRef).delete(detailsRef).commit();
}

/** Deletes the packages of expired, abandoned, failed and revoked shares. One failure stops no other deletion. */
export async function expireShares(context: ServerContext): Promise<void> {
  const { docs } = await context.firestore
    .collection(SHARE_COLLECTION)
    .where('expiresAt', '<=', Timestamp.fromMillis(context.nowMs))
    .select()
    .get();

  const errors: unknown[] = [];
  for (let startIndex = 0; startIndex < docs.length; startIndex += CONCURRENT_SHARE_COUNT) {
    await Promise.all(
      docs
        .slice(startIndex, startIndex + CONCURRENT_SHARE_COUNT)
        .map(({ id }) => expireShare(context, id).catch((error: unknown) => errors.push(error))),
    );
  }
  await deleteEndedCounters(context);
  if (errors.length > 0) {
    throw new AggregateError(errors, `${errors.length} of ${docs.length} shares were not cleaned up`);
  }
}
