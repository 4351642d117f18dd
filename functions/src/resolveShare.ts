import type { ShareRequests, ShareResponses } from '../../src/lib/share/shareContract';
import { ShareError } from '../../src/lib/share/shareError';
import { checkCharges, getCallerCharges, recordCharges } from './rateLimits';
import type { CallContext } from './serverContext';
import { getCurrentStatus, readShare } from './shareDocuments';

export async function resolveShare(
  context: CallContext,
  { deviceId, code }: ShareRequests['resolveShare'],
): Promise<ShareResponses['resolveShare']> {
  const failureCharges = getCallerCharges(context, deviceId, 'failedLookups');

  const share = await context.firestore.runTransaction(async (transaction) => {
    // Checked before the lookup, so a caller at the limit learns nothing from a correct guess.
    await checkCharges(context, transaction, failureCharges);
    const storedShare = await readShare(context, transaction, code);
    if (storedShare && getCurrentStatus(storedShare, context.nowMs) === 'ready') return storedShare;
    recordCharges(context, transaction, failureCharges);
    return null;
  });

  if (!share) throw new ShareError('notFound', 'Code not found or expired');
  return { preview: share.preview, downloadTarget: await context.bucket.signDownload(share.packageKey) };
}
