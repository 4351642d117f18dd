import { millisecondsInHour } from 'date-fns/constants';
import { Timestamp, type Transaction } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';

import {
  COMPLETION_PERIOD_MS,
  checkShareSize,
  type ShareRequests,
  type ShareResponses,
} from '../../src/lib/share/shareContract';
import { generateOwnerToken, hashOwnerToken } from './credentials';
import { checkCharges, getCallerCharges, getUploadCharge, recordCharges } from './rateLimits';
import type { CallContext } from './serverContext';
import { getShareRefs, readShare, type ShareDetailsDocument, type ShareDocument } from './shareDocuments';

const READABLE_WHILE_UPLOADING_MS = millisecondsInHour;
const MAX_CODE_ATTEMPT_COUNT = 10;

async function findUnusedCode(context: CallContext, transaction: Transaction): Promise<string> {
  for (let attemptIndex = 0; attemptIndex < MAX_CODE_ATTEMPT_COUNT; attemptIndex++) {
    const code = context.generateCode();
    if ((await readShare(context, transaction, code)) === null) return code;
  }
  throw new Error(`no unused code after ${MAX_CODE_ATTEMPT_COUNT} attempts`);
}

export async function createShare(
  context: CallContext,
  { deviceId, tripId, ...preview }: ShareRequests['createShare'],
): Promise<ShareResponses['createShare']> {
  const { firestore, bucket, nowMs } = context;
  checkShareSize(preview.sizeBytes);

  const ownerToken = generateOwnerToken();
  const share: ShareDocument = {
    tripId,
    packageKey: `packages/${randomUUID()}.zip`,
    status: 'uploading',
    uploadedAt: null,
    expiresAt: Timestamp.fromMillis(nowMs + COMPLETION_PERIOD_MS),
    readableUntil: Timestamp.fromMillis(nowMs + READABLE_WHILE_UPLOADING_MS),
  };
  const details: ShareDetailsDocument = {
    ownerTokenHash: hashOwnerToken(ownerToken),
    createdAt: Timestamp.fromMillis(nowMs),
    preview,
  };
  const charges = [
    getUploadCharge(context, preview.sizeBytes),
    ...getCallerCharges(context, deviceId, 'shares'),
  ];

  const code = await firestore.runTransaction(async (transaction) => {
    await checkCharges(context, transaction, charges);
    const unusedCode = await findUnusedCode(context, transaction);
    const [shareRef, detailsRef] = getShareRefs(firestore, unusedCode);
    transaction.create(shareRef, share).create(detailsRef, details);
    recordCharges(context, transaction, charges);
    return unusedCode;
  });
  return { code, ownerToken, uploadTarget: await bucket.signUpload(share.packageKey, preview.sizeBytes) };
}
