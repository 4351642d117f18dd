import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { getCameraPermissionsAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { Platform } from 'react-native';

import { deviceCaptureAccess } from '../../../src/services/device/capture/deviceCaptureAccess';

jest.mock('expo-audio', () => ({
  getRecordingPermissionsAsync: jest.fn(),
  requestRecordingPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-picker', () => ({
  getCameraPermissionsAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

const buildResponse = (status: string, canAskAgain: boolean) => ({
  status,
  canAskAgain,
  granted: status === 'granted',
  expires: 'never',
});

describe.each([
  ['camera', getCameraPermissionsAsync as jest.Mock, requestCameraPermissionsAsync as jest.Mock],
  ['microphone', getRecordingPermissionsAsync as jest.Mock, requestRecordingPermissionsAsync as jest.Mock],
] as const)('%s', (device, getPermission, requestPermission) => {
  test.each([
    ['granted', true],
    ['undetermined', true],
    ['denied', false],
  ])('status %s is passed on', async (status, canAskAgain) => {
    getPermission.mockResolvedValue(buildResponse(status, canAskAgain));
    expect(await deviceCaptureAccess.getAccess(device)).toBe(status);
  });

  test('a first refusal is final on iOS only', async () => {
    requestPermission.mockResolvedValue(buildResponse('denied', Platform.OS === 'android'));
    expect(await deviceCaptureAccess.requestAccess(device)).toBe(
      Platform.OS === 'ios' ? 'denied' : 'undetermined',
    );
  });
});
