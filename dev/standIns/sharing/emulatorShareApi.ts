import { initializeApp } from 'firebase/app';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';

import { createFirebaseShareApi } from '../../../src/services/device/sharing/firebaseShareApi';
import type { ShareApi } from '../../../src/services/shareApi';
import { EMULATORS, LOCAL_PROJECT_ID } from '../../backend/localSettings';

/** The phone's adapter, connected to the local emulators. Call it once per process. */
export function connectToEmulators(): ShareApi {
  const app = initializeApp({ projectId: LOCAL_PROJECT_ID });
  const functions = getFunctions(app);
  const firestore = getFirestore(app);
  connectFunctionsEmulator(functions, EMULATORS.functions.host, EMULATORS.functions.port);
  connectFirestoreEmulator(firestore, EMULATORS.firestore.host, EMULATORS.firestore.port);
  return createFirebaseShareApi(functions, firestore);
}
