import { ImageManipulator } from 'expo-image-manipulator';
import { createVideoPlayer } from 'expo-video';
import { Platform } from 'react-native';

import { deviceMediaEncoder } from '../../../src/services/device/capture/deviceMediaEncoder';
import { buildLocatedVideo, LOCATION_TAG } from '../../support/videoBoxes';

jest.mock('expo-file-system', () => ({ FileMode: { ReadWrite: 'rw' } }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-video', () => ({ createVideoPlayer: jest.fn() }));
jest.mock('../../../src/services/device/deviceFileStore', () => ({
  resolveFile: (path: string) => ({ uri: path, size: mockVideo.length, open: () => mockOpenHandle() }),
}));
jest.mock('../../../src/services/device/capture/importNativeFile', () => ({
  importNativeFile: async (uri: string, directory: string) => `${directory}/${uri}`,
}));

let liveObjectCount = 0;
let mockVideo: Buffer;

/** Each read and write moves `offset` on, as on both platforms. */
function mockOpenHandle() {
  liveObjectCount++;
  const handle = {
    offset: 0,
    readBytes: (byteCount: number) => mockVideo.subarray(handle.offset, (handle.offset += byteCount)),
    writeBytes(bytes: Uint8Array) {
      mockVideo.set(bytes, handle.offset);
      handle.offset += bytes.length;
    },
    close: () => void liveObjectCount--,
  };
  return handle;
}

function createNativeObject<Members>(members: Members) {
  liveObjectCount++;
  return { ...members, release: () => void liveObjectCount-- };
}

/** A file's name holds its size and format, as in `4032x3024.heic`. */
function createContext(source: string | { width: number; height: number }) {
  let [width = NaN, height = NaN] =
    typeof source === 'string'
      ? (/(\d+)x(\d+)/.exec(source)?.slice(1).map(Number) ?? [])
      : [source.width, source.height];
  const context = createNativeObject({
    resize(size: { width?: number; height?: number }): unknown {
      const scale = size.width ? size.width / width : size.height! / height;
      [width, height] = [Math.round(width * scale), Math.round(height * scale)];
      return context;
    },
    async renderAsync() {
      if (Number.isNaN(width)) throw new Error('image loading failed');
      const name = `${width}x${height}`;
      return createNativeObject({
        width,
        height,
        saveAsync: async ({ format }: { format: string }) => ({ uri: `${name}.${format}` }),
      });
    },
  });
  return context;
}

function mockPlayer(finalStatus: 'readyToPlay' | 'error' | 'loading') {
  const player = createNativeObject({
    status: 'loading',
    addListener(_name: string, listener: (event: { status: string }) => void) {
      setTimeout(() => listener({ status: (player.status = finalStatus) }), 50);
      return createNativeObject({ remove: () => void liveObjectCount-- });
    },
    generateThumbnailsAsync: async (): Promise<unknown[]> =>
      Platform.OS === 'ios' && player.status !== 'readyToPlay'
        ? []
        : [createNativeObject({ width: 480, height: 270 })],
  });
  (createVideoPlayer as jest.Mock).mockReturnValue(player);
}

async function encodePosterFrame() {
  const result = deviceMediaEncoder
    .encodePosterFrame('documents/clip.mp4')
    .catch((error: Error) => error.message);
  await jest.runAllTimersAsync();
  return result;
}

beforeEach(() => {
  liveObjectCount = 0;
  mockVideo = buildLocatedVideo();
  jest.useFakeTimers();
  (ImageManipulator.manipulate as jest.Mock).mockImplementation(createContext);
});

test.each([
  ['4032x3024', '2560x1920', '480x360'],
  ['3024x4032', '1920x2560', '360x480'],
  ['800x600', '800x600', '480x360'],
  ['300x200', '300x200', '300x200'],
])('a %s photo becomes a %s JPEG with a %s thumbnail', async (sourceSize, photoSize, thumbnailSize) => {
  expect(await deviceMediaEncoder.encodePhoto(`documents/${sourceSize}.heic`)).toEqual({
    photoPath: `cache/temporary/${photoSize}.jpeg`,
    thumbnailPath: `cache/temporary/${thumbnailSize}.jpeg`,
  });
});

test.each(['4032x3024.heic', 'damaged.jpg'])('encoding %s releases every native image', async (fileName) => {
  await deviceMediaEncoder.encodePhoto(`documents/${fileName}`).catch(() => {});
  expect(liveObjectCount).toBe(0);
});

test.each([
  ['readyToPlay', 'cache/temporary/480x270.jpeg'],
  ['error', 'the video player has status error'],
  ['loading', 'the video player has status loading'],
] as const)('a player that ends in status %s gives "%s" and is released', async (status, expectedResult) => {
  mockPlayer(status);
  expect([await encodePosterFrame(), liveObjectCount]).toEqual([expectedResult, 0]);
});

test('erasing the metadata of a video removes its location and closes the file', async () => {
  await deviceMediaEncoder.eraseVideoMetadata('documents/clip.mp4');
  expect([mockVideo.includes(LOCATION_TAG), mockVideo.includes('free'), liveObjectCount]).toEqual([
    false,
    true,
    0,
  ]);
});
