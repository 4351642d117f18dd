import type { PermissionResponse } from 'expo';
import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { getCameraPermissionsAsync, requestCameraPermissionsAsync } from 'expo-image-picker';

import type { CaptureAccess, CaptureAccessService } from '../../captureAccess';

/** Android reports a first refusal and an expired one-time grant as denied, yet prompts again. */
function toAccess({ granted, canAskAgain }: PermissionResponse): CaptureAccess {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

export const deviceCaptureAccess: CaptureAccessService = {
  getAccess: async (device) =>
    toAccess(await (device === 'camera' ? getCameraPermissionsAsync() : getRecordingPermissionsAsync())),
  requestAccess: async (device) =>
    toAccess(
      await (device === 'camera' ? requestCameraPermissionsAsync() : requestRecordingPermissionsAsync()),
    ),
};
