import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { HttpsError, onCall, type CallableRequest, type FunctionsErrorCode } from 'firebase-functions/https';
import { warn } from 'firebase-functions/logger';
import { onSchedule } from 'firebase-functions/scheduler';

import type { ShareFunctionName } from '../../src/lib/share/shareContract';
import { ShareError, type ShareErrorReason } from '../../src/lib/share/shareError';
import { getClientAddress } from './clientAddress';
import { generateShareCode } from './credentials';
import { expireShares as runExpiry } from './expireShares';
import { handleCall } from './handleCall';
import { createPackageBucket } from './packageBucket';
import type { CallContext, ServerContext } from './serverContext';
import { readBucketSettings, readRateLimitSettings, SECRETS, trustedProxyCount } from './settings';

const ERROR_CODES: Record<ShareErrorReason, FunctionsErrorCode> = {
  offline: 'unavailable',
  timeout: 'deadline-exceeded',
  unreachable: 'unavailable',
  refused: 'failed-precondition',
  invalidRequest: 'invalid-argument',
  notFound: 'not-found',
  notOwner: 'permission-denied',
  notUploaded: 'failed-precondition',
  tooLarge: 'out-of-range',
  rateLimited: 'resource-exhausted',
  quotaExceeded: 'resource-exhausted',
};

initializeApp();

function createServerContext(): ServerContext {
  return { firestore: getFirestore(), bucket: createPackageBucket(readBucketSettings()), nowMs: Date.now() };
}

function createCallContext({ rawRequest }: CallableRequest): CallContext {
  return {
    ...createServerContext(),
    limits: readRateLimitSettings(),
    clientAddress: getClientAddress(rawRequest.get('X-Forwarded-For'), trustedProxyCount.value()),
    generateCode: generateShareCode,
  };
}

function defineCallable(name: ShareFunctionName) {
  return onCall<unknown>({ secrets: SECRETS, maxInstances: 10, timeoutSeconds: 30 }, async (request) => {
    try {
      return await handleCall(createCallContext(request), name, request.data);
    } catch (error) {
      // The SDK logs any other error and returns `internal` without its message.
      if (!(error instanceof ShareError)) throw error;
      const { reason, message, retryAfterS } = error;
      warn(`${name} failed: ${message}`, { reason });
      throw new HttpsError(ERROR_CODES[reason], message, { reason, ...(retryAfterS && { retryAfterS }) });
    }
  });
}

export const createShare = defineCallable('createShare');
export const completeShare = defineCallable('completeShare');
export const reportShareFailure = defineCallable('reportShareFailure');
export const revokeShare = defineCallable('revokeShare');
export const resolveShare = defineCallable('resolveShare');

export const expireShares = onSchedule(
  { schedule: 'every 60 minutes', secrets: SECRETS, timeoutSeconds: 540 },
  () => runExpiry(createServerContext()),
);
