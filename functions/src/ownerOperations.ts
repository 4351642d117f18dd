import { millisecondsInDay } from 'date-fns/constants';
import { Timestamp, type Transaction } from 'firebase-admin/firestore';
import { warn } from 'firebase-functions/logger';

import {
  SHARE_LIFETIME_DAYS,
  type ShareRequests,
  type ShareResponses,
} from '../../src/lib/share/shareContract';
import { ShareError } from '../../src/lib/share/shareError';
import { isOwnerToken } from './credentials';
import type { ServerContext } from './serverContext';
import { getCurrentStatus, readShare, writeStatus, type StoredShare } from './shareDocuments';

type OwnerRequest = ShareRequests['completeShare'];

/** Runs `update` in a transaction, after checking the request's owner token. */
function updateOwnedShare(
  context: ServerContext,
  { code, ownerToken }: OwnerRequest,
  update: (transaction: Transaction, share: StoredShare) => StoredShare,
): Promise<StoredShare> {
  return context.firestore.runTransaction(async (transaction) => {
    const share = await readShare(context, transaction, code);
    if (!share || !isOwnerToken(ownerToken, share.ownerTokenHash)) {
      throw new ShareError('notOwner', 'no share has this code and ownerToken');
    }
    return update(transaction, share);
  });
}

function readOwnedShare(context: ServerContext, request: OwnerRequest): Promise<StoredShare> {
  return updateOwnedShare(context, request, (_transaction, share) => share);
}

/** Resolves to false when the package store fails. expireShares then deletes the package. */
function tryDeletePackage({ bucket }: ServerContext, packageKey: string): Promise<boolean> {
  return bucket.delete(packageKey).then(
    () => true,
    (error: unknown) => {
      warn(`package ${packageKey} was not deleted`, error);
      return false;
    },
  );
}

async function checkStoredSize(
  { bucket }: ServerContext,
  { packageKey, preview }: StoredShare,
): Promise<void> {
  const storedSizeBytes = await bucket.getSizeBytes(packageKey);
  if (storedSizeBytes !== preview.sizeBytes) {
    throw new ShareError('notUploaded', `stored size is ${storedSizeBytes}; expected ${preview.sizeBytes}`);
  }
}

/** Idempotent: a repeated call returns the first call's expiry. */
export async function completeShare(
  context: ServerContext,
  request: OwnerRequest,
): Promise<ShareResponses['completeShare']> {
  const { nowMs } = context;
  const isUploading = (share: StoredShare): boolean => getCurrentStatus(share, nowMs) === 'uploading';

  // The package store is asked between two transactions, so that a slow answer holds no lock.
  let share = await readOwnedShare(context, request);
  if (isUploading(share)) {
    await checkStoredSize(context, share);
    share = await updateOwnedShare(context, request, (transaction, currentShare) =>
      isUploading(currentShare)
        ? writeStatus(context, transaction, currentShare, {
            status: 'ready',
            uploadedAt: Timestamp.fromMillis(nowMs),
            expiresAt: Timestamp.fromMillis(nowMs + SHARE_LIFETIME_DAYS * millisecondsInDay),
          })
        : currentShare,
    );
  }

  const status = getCurrentStatus(share, nowMs);
  if (status !== 'ready')
    throw new ShareError('refused', `a share with status ${status} cannot be completed`);
  return { expiresAt: share.expiresAt.toDate().toISOString() };
}

export async function reportShareFailure(
  context: ServerContext,
  request: OwnerRequest,
): Promise<ShareResponses['reportShareFailure']> {
  const expiresAt = Timestamp.fromMillis(context.nowMs);
  const share = await updateOwnedShare(context, request, (transaction, currentShare) =>
    currentShare.status === 'uploading'
      ? writeStatus(context, transaction, currentShare, { status: 'failed', expiresAt })
      : currentShare,
  );
  return { status: getCurrentStatus(share, context.nowMs) };
}

export async function revokeShare(
  context: ServerContext,
  request: OwnerRequest,
): Promise<ShareResponses['revokeShare']> {
  const expiresAt = Timestamp.fromMillis(context.nowMs);
  const { packageKey } = await updateOwnedShare(context, request, (transaction, share) =>
    share.status === 'expired'
      ? share
      : writeStatus(context, transaction, share, { status: 'expired', expiresAt }),
  );
  const isDeleted = await tryDeletePackage(context, packageKey);
  return { deleteTarget: isDeleted ? null : await context.bucket.signDelete(packageKey) };
}
