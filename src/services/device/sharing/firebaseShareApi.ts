import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { doc, getFirestore, onSnapshot, Timestamp, type Firestore } from 'firebase/firestore';
import { FunctionsError, getFunctions, httpsCallable, type Functions } from 'firebase/functions';
import * as z from 'zod';

import { logError } from '../../../lib/async/logError';
import {
  SHARE_COLLECTION,
  SHARE_RESPONSE_SCHEMAS,
  shareStatusSchema,
} from '../../../lib/share/shareContract';
import { ShareError, shareErrorDetailsSchema } from '../../../lib/share/shareError';
import type { ShareApi } from '../../shareApi';

/** Allows for a cold start. The SDK's default is 70 s. */
const CALL_TIMEOUT_MS = 20_000;

const shareDocumentSchema = z.object({
  status: shareStatusSchema,
  expiresAt: z.instanceof(Timestamp).transform((timestamp) => timestamp.toDate().toISOString()),
});

/** Only `details` carries a reason: a bare `not-found` code means that the function is not deployed. */
function toShareError(error: unknown): ShareError {
  if (!(error instanceof FunctionsError)) return new ShareError('unreachable', String(error));
  const { data: details } = shareErrorDetailsSchema.safeParse(error.details);
  if (details) return new ShareError(details.reason, error.message, details.retryAfterS);
  return new ShareError(
    error.code === 'functions/deadline-exceeded' ? 'timeout' : 'unreachable',
    error.message,
  );
}

export function createFirebaseShareApi(functions: Functions, firestore: Firestore): ShareApi {
  return {
    async call(name, request) {
      try {
        const { data } = await httpsCallable(functions, name, { timeout: CALL_TIMEOUT_MS })(request);
        return SHARE_RESPONSE_SCHEMAS[name].parse(data);
      } catch (error) {
        throw toShareError(error);
      }
    },
    watchShare: (code, listener) =>
      onSnapshot(
        doc(firestore, SHARE_COLLECTION, code),
        (snapshot) => {
          // Offline, the SDK reports the document as missing.
          const { data: share } = shareDocumentSchema.safeParse(snapshot.data());
          if (share) listener(share);
        },
        logError,
      ),
  };
}

export function connectToFirebase(options: FirebaseOptions): ShareApi {
  const app = initializeApp(options);
  return createFirebaseShareApi(getFunctions(app), getFirestore(app));
}
