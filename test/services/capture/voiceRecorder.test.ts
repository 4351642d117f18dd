import { AudioModule, setAudioModeAsync, type RecordingStatus } from 'expo-audio';
import { Platform } from 'react-native';

import { createDeviceCaptureServices } from '../../../src/services/device/capture/createDeviceCaptureServices';

jest.mock('expo-audio', () => ({
  AudioModule: { AudioRecorder: jest.fn() },
  setAudioModeAsync: jest.fn(),
  RecordingPresets: {
    HIGH_QUALITY: {
      extension: '.m4a',
      sampleRate: 44100,
      ios: { outputFormat: 'aac ' },
      android: { outputFormat: 'mpeg4', audioEncoder: 'aac' },
    },
  },
}));
jest.mock('expo-video', () => ({}));
jest.mock('expo-image-manipulator', () => ({}));
jest.mock('../../../src/services/device/capture/importNativeFile', () => ({
  importNativeFile: async (uri: string, directory: string) => `${directory}/${uri.split('/').at(-1)}`,
}));

const RECORDING_URI = 'file:///cache/Audio/memo.m4a';
const RECORDING_PATH = 'cache/captured/memo.m4a';
const isIos = Platform.OS === 'ios';
const { voiceRecorder } = createDeviceCaptureServices();

function mockRecorder() {
  const calls: string[] = [];
  let listener: (status: Partial<RecordingStatus>) => void = () => {};
  const recorder = {
    uri: RECORDING_URI,
    prepareToRecordAsync: jest.fn(async (_options?: object) => void calls.push('prepare')),
    record: ({ forDuration }: { forDuration: number }) => calls.push(`record ${forDuration}`),
    stop: jest.fn(async () => void setTimeout(() => finishRecording(RECORDING_URI))),
    getStatus: () => ({ isRecording: true, durationMillis: 1500, metering: -18 }),
    addListener: (_name: string, nextListener: typeof listener) => (listener = nextListener),
    release: () => calls.push('release'),
  };
  function finishRecording(url: string | null) {
    listener({ isFinished: true, hasError: url === null, error: url ? null : 'stop failed', url });
  }
  (AudioModule.AudioRecorder as unknown as jest.Mock).mockImplementation(() => recorder);
  jest.mocked(setAudioModeAsync).mockImplementation(async ({ allowsRecording, playsInSilentMode }) => {
    calls.push(`mode ${allowsRecording} ${playsInSilentMode}`);
  });
  return { recorder, calls, finishRecording };
}

test('the audio mode allows recording only for the length of the memo', async () => {
  const { calls } = mockRecorder();
  await (await voiceRecorder.startRecording(301)).stop();
  expect(calls).toEqual(['mode true true', 'prepare', 'record 301', 'release', 'mode false true']);
});

test('the recorder is built with the AAC options of the platform', async () => {
  mockRecorder();
  await voiceRecorder.startRecording(301);
  expect(AudioModule.AudioRecorder).toHaveBeenLastCalledWith(
    expect.objectContaining({ extension: '.m4a', outputFormat: isIos ? 'aac ' : 'mpeg4' }),
  );
});

test('preparing passes options, which give iOS a new file and switch metering on', async () => {
  const { recorder } = mockRecorder();
  await voiceRecorder.startRecording(301);
  expect(recorder.prepareToRecordAsync.mock.calls[0]![0]).toMatchObject({ isMeteringEnabled: true });
});

test('the status is in seconds and dBFS', async () => {
  mockRecorder();
  const recording = await voiceRecorder.startRecording(301);
  expect(recording.getStatus()).toEqual({ isRecording: true, durationS: 1.5, levelDb: -18 });
});

test('a recording that ended by itself is not stopped again', async () => {
  const { recorder, finishRecording } = mockRecorder();
  const recording = await voiceRecorder.startRecording(301);
  finishRecording(RECORDING_URI);
  expect([await recording.stop(), recorder.stop.mock.calls.length]).toEqual([RECORDING_PATH, 0]);
});

test('a failed preparation frees the microphone', async () => {
  const { recorder, calls } = mockRecorder();
  recorder.prepareToRecordAsync.mockRejectedValue(new Error('Failed to configure audio session'));
  await expect(voiceRecorder.startRecording(301)).rejects.toThrow('audio session');
  expect(calls.slice(-2)).toEqual(['release', 'mode false true']);
});

if (isIos) {
  test('an interrupted recording without a final status keeps its file', async () => {
    mockRecorder().recorder.stop.mockResolvedValue();
    expect(await (await voiceRecorder.startRecording(301)).stop()).toBe(RECORDING_PATH);
  });
} else {
  test('a failed stop, reported only in the final status, rejects', async () => {
    const { recorder, finishRecording } = mockRecorder();
    recorder.stop.mockImplementation(async () => void setTimeout(() => finishRecording(null)));
    await expect((await voiceRecorder.startRecording(301)).stop()).rejects.toThrow('stop failed');
  });

  test('a media server error ends the recording although the native flag stays set', async () => {
    const { finishRecording } = mockRecorder();
    const recording = await voiceRecorder.startRecording(301);
    finishRecording(null);
    expect(recording.getStatus().isRecording).toBe(false);
  });
}
