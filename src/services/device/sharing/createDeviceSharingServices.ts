import { getStringAsync } from 'expo-clipboard';

import type { ShareApi } from '../../shareApi';
import type { SharingServices } from '../../sharingServices';
import { createDeviceConnectivity } from './createDeviceConnectivity';
import { createLazyShareApi } from './createLazyShareApi';
import { devicePackageStore } from './devicePackageStore';

/** The dynamic import keeps the evaluation of the Firebase SDK out of start-up. */
async function loadFirebaseShareApi(): Promise<ShareApi> {
  const { connectToFirebase } = await import('./firebaseShareApi');
  return connectToFirebase({
    projectId: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    apiKey: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    appId: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
  });
}

export function createDeviceSharingServices(): SharingServices {
  return {
    shareApi: createLazyShareApi(loadFirebaseShareApi),
    packageStore: devicePackageStore,
    connectivity: createDeviceConnectivity(),
    readClipboardText: () => getStringAsync(),
  };
}
