import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';

import { deviceMediaPicker } from '../../../src/services/device/capture/deviceMediaPicker';

jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
  VideoExportPreset: jest.requireActual('expo-image-picker').VideoExportPreset,
}));
jest.mock('../../../src/services/device/capture/importNativeFile', () => ({
  importNativeFile: async (uri: string, directory: string) => `${directory}/${uri.split('/').at(-1)}`,
}));

const picker = jest.mocked(ImagePicker);
const isIos = Platform.OS === 'ios';
const CACHE_URI = isIos
  ? 'file:///var/mobile/Containers/Data/Application/1F/Library/Caches/ImagePicker'
  : 'file:///data/user/0/app/cache/ImagePicker';
const size = { width: 1920, height: 1080 };
const photo = { ...size, type: 'image', uri: `${CACHE_URI}/a.heic`, duration: null } as const;
const video = { ...size, type: 'video', uri: `${CACHE_URI}/b.mp4`, duration: 42_500 } as const;
const PICKED_PHOTO = { kind: 'photo', cachePath: 'cache/captured/a.heic', durationS: null };

beforeEach(() => jest.resetAllMocks());
afterEach(() => jest.useRealTimers());

test('a selection has relative paths and durations in seconds', async () => {
  picker.launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [photo, video] });
  expect(await deviceMediaPicker.openLibrary()).toEqual([
    PICKED_PHOTO,
    { kind: 'video', cachePath: 'cache/captured/b.mp4', durationS: 42.5 },
  ]);
});

test('the library takes several photos and videos, and exports H.264', async () => {
  picker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  await deviceMediaPicker.openLibrary();
  expect(picker.launchImageLibraryAsync.mock.calls[0]![0]).toMatchObject({
    mediaTypes: ['images', 'videos'],
    allowsMultipleSelection: true,
    videoExportPreset: ImagePicker.VideoExportPreset.H264_1280x720,
  });
});

test('the video camera is limited to 60 s', async () => {
  picker.launchCameraAsync.mockResolvedValue({ canceled: false, assets: [video] });
  await deviceMediaPicker.openCamera('video');
  expect(picker.launchCameraAsync.mock.calls[0]![0]).toMatchObject({
    mediaTypes: ['videos'],
    videoMaxDuration: 60,
  });
});

test('cancelling gives an empty list', async () => {
  picker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await deviceMediaPicker.openCamera('photo')).toEqual([]);
});

test('a video that reports no duration has none', async () => {
  picker.launchCameraAsync.mockResolvedValue({ canceled: false, assets: [{ ...video, duration: 0 }] });
  expect(await deviceMediaPicker.openCamera('video')).toMatchObject([{ durationS: null }]);
});

test('a selection of unknown type rejects instead of looking cancelled', async () => {
  const unknownAsset = { ...size, type: null, uri: 'content://media/picker/7' };
  picker.launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [unknownAsset] });
  await expect(deviceMediaPicker.openLibrary()).rejects.toThrow('media type');
});

if (isIos) {
  test('iOS has no pending result', async () => {
    expect(await deviceMediaPicker.takePendingResult()).toEqual([]);
  });
} else {
  test('a pending result that registers late is still taken', async () => {
    jest.useFakeTimers();
    picker.getPendingResultAsync
      .mockResolvedValueOnce(null)
      .mockResolvedValueOnce({ canceled: false, assets: [photo] });
    const result = deviceMediaPicker.takePendingResult();
    await jest.runAllTimersAsync();
    expect(await result).toEqual([PICKED_PHOTO]);
  });

  test('a pending error rejects', async () => {
    picker.getPendingResultAsync.mockResolvedValue({ code: 'ERR_FAILED_TO_READ_FILE', message: 'Failed' });
    await expect(deviceMediaPicker.takePendingResult()).rejects.toThrow('ERR_FAILED_TO_READ_FILE');
  });
}
