import { millisecondsInDay } from 'date-fns/constants';

import { generateOwnerToken, generateShareCode } from '../../../functions/src/credentials';
import { createEmitter } from '../../../src/lib/async/emitter';
import { throwIfCancelled } from '../../../src/lib/async/task';
import { toIsoDateTime } from '../../../src/lib/model/fields';
import {
  COMPLETION_PERIOD_MS,
  checkShareSize,
  parseShareRequest,
  SHARE_LIFETIME_DAYS,
  type PackageTarget,
  type ShareFunctionName,
  type SharePreview,
  type ShareRequests,
  type ShareResponses,
} from '../../../src/lib/share/shareContract';
import { createStoreStatusError, ShareError } from '../../../src/lib/share/shareError';
import type { Clock } from '../../../src/services/clock';
import type { PackageStore } from '../../../src/services/packageStore';
import type { ShareApi, ShareSnapshot } from '../../../src/services/shareApi';
import type { MemoryFileStore } from '../memoryFileStore';

export interface MemoryShare extends ShareSnapshot {
  ownerToken: string;
  preview: SharePreview;
  packageBytes: Uint8Array<ArrayBuffer> | null;
}

/** One server for the whole process, so that shares outlive a relaunch and reach a second phone. */
const sharesByCode = new Map<string, MemoryShare>();
const changedCodes = createEmitter<string>();

const createTarget = (code: string): PackageTarget => ({ url: `https://store.invalid/${code}`, headers: {} });

export function findMemoryShare(code: string): MemoryShare | undefined {
  return sharesByCode.get(code);
}

function getTargetShare({ url }: PackageTarget): MemoryShare {
  const share = sharesByCode.get(url.slice(url.lastIndexOf('/') + 1));
  if (!share) throw createStoreStatusError(403);
  return share;
}

function getOwnedShare({ code, ownerToken }: ShareRequests['revokeShare']): MemoryShare {
  const share = sharesByCode.get(code);
  if (share?.ownerToken !== ownerToken) throw new ShareError('notOwner', 'no share has this ownerToken');
  return share;
}

function updateShare(code: string, share: MemoryShare, changes: Partial<MemoryShare>): void {
  Object.assign(share, changes);
  changedCodes.emit(code);
}

const hasStatus = (share: MemoryShare, status: ShareSnapshot['status'], nowMs: number): boolean =>
  share.status === status && Date.parse(share.expiresAt) > nowMs;

const HANDLERS: {
  [Name in ShareFunctionName]: (request: ShareRequests[Name], nowMs: number) => ShareResponses[Name];
} = {
  createShare({ deviceId, tripId, ...preview }, nowMs) {
    checkShareSize(preview.sizeBytes);
    const code = generateShareCode();
    const ownerToken = generateOwnerToken();
    const expiresAt = toIsoDateTime(nowMs + COMPLETION_PERIOD_MS);
    sharesByCode.set(code, { status: 'uploading', expiresAt, ownerToken, preview, packageBytes: null });
    return { code, ownerToken, uploadTarget: createTarget(code) };
  },
  completeShare(request, nowMs) {
    const share = getOwnedShare(request);
    if (hasStatus(share, 'uploading', nowMs)) {
      if (!share.packageBytes) throw new ShareError('notUploaded', 'the package is missing');
      const expiresAt = toIsoDateTime(nowMs + SHARE_LIFETIME_DAYS * millisecondsInDay);
      updateShare(request.code, share, { status: 'ready', expiresAt });
    }
    if (!hasStatus(share, 'ready', nowMs)) throw new ShareError('refused', 'the share cannot be completed');
    return { expiresAt: share.expiresAt };
  },
  reportShareFailure(request) {
    const share = getOwnedShare(request);
    if (share.status === 'uploading') updateShare(request.code, share, { status: 'failed' });
    return { status: share.status };
  },
  revokeShare(request) {
    updateShare(request.code, getOwnedShare(request), { status: 'expired', packageBytes: null });
    return { deleteTarget: null };
  },
  resolveShare({ code }, nowMs) {
    const share = sharesByCode.get(code);
    if (!share || !hasStatus(share, 'ready', nowMs))
      throw new ShareError('notFound', 'no live share has this code');
    return { preview: share.preview, downloadTarget: createTarget(code) };
  },
};

/** The functions without their rate limits. The server's time is `clock`, the caller's. */
export function createMemoryShareApi(clock: Clock): ShareApi {
  return {
    call: async (name, request) => HANDLERS[name](parseShareRequest(name, request), clock.getTimeMs()),
    watchShare(code, listener) {
      function reportShare(changedCode: string): void {
        const share = sharesByCode.get(code);
        if (share && changedCode === code) listener({ status: share.status, expiresAt: share.expiresAt });
      }
      reportShare(code);
      return changedCodes.subscribe(reportShare);
    },
  };
}

export function createMemoryPackageStore(files: MemoryFileStore): PackageStore {
  return {
    async put(target, source, { onProgress, signal }) {
      const share = getTargetShare(target);
      const bytes = await files.readBytes(source);
      throwIfCancelled(signal);
      if (bytes.length !== share.preview.sizeBytes) throw createStoreStatusError(403);
      if (share.packageBytes) throw createStoreStatusError(412);
      share.packageBytes = bytes;
      onProgress?.(1);
    },
    async get(target, destination, { onProgress, signal }) {
      const { packageBytes } = getTargetShare(target);
      throwIfCancelled(signal);
      if (!packageBytes) throw createStoreStatusError(404);
      await files.writeBytes(destination, packageBytes);
      onProgress?.(1);
    },
    async delete(target) {
      getTargetShare(target).packageBytes = null;
    },
  };
}
