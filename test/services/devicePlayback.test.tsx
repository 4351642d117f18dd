import { render, screen } from '@testing-library/react-native';
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { createVideoPlayer } from 'expo-video';
import { EventEmitter } from 'node:events';
import { Linking, Platform } from 'react-native';

import { createDevicePlaybackServices } from '../../src/services/device/playback/createDevicePlaybackServices';
import { DeviceVideoSurface } from '../../src/services/device/playback/DeviceVideoSurface';
import type { MediaPlayer, PlayerEvent } from '../../src/services/mediaPlayer';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));
jest.mock('expo-video', () => ({ createVideoPlayer: jest.fn(), VideoView: 'VideoView' }));

const { mediaPlayers, casting } = createDevicePlaybackServices();
const flushPromises = () => new Promise((resolve) => setTimeout(resolve));

function createNativePlayer() {
  const emitter = new EventEmitter();
  return {
    emit: (name: string, payload?: object) => emitter.emit(name, payload),
    addListener(name: string, listener: () => void) {
      emitter.on(name, listener);
      return { remove: () => emitter.off(name, listener) };
    },
    play: jest.fn(),
    pause: jest.fn(),
    seekTo: jest.fn(async () => {}),
    remove: jest.fn(),
    release: jest.fn(),
    paused: true,
    status: 'loading',
    currentTime: 0,
    allowsExternalPlayback: true,
    timeUpdateEventInterval: 0,
  };
}

function recordEvents(player: MediaPlayer) {
  const events: PlayerEvent[] = [];
  player.subscribe((event) => events.push(event));
  return events;
}

describe('audio', () => {
  function openMemo(audioModeChange = Promise.resolve()) {
    const nativePlayer = createNativePlayer();
    jest.mocked(createAudioPlayer).mockReturnValue(nativePlayer as never);
    jest.mocked(setAudioModeAsync).mockReturnValue(audioModeChange);
    const player = mediaPlayers.createAudioPlayer('file:///memo.m4a');
    const emitStatus = (status: object) =>
      nativePlayer.emit('playbackStatusUpdate', {
        currentTime: 0,
        playing: false,
        isLoaded: true,
        didJustFinish: false,
        error: null,
        ...status,
      });
    return { player, nativePlayer, emitStatus, events: recordEvents(player) };
  }

  test('a memo plays in silent mode and keeps the audio session for a following video', () => {
    openMemo();
    expect(setAudioModeAsync).toHaveBeenLastCalledWith({ allowsRecording: false, playsInSilentMode: true });
    expect(jest.mocked(createAudioPlayer).mock.lastCall?.[1]).toMatchObject({ keepAudioSessionActive: true });
  });

  test('a memo is loaded once, however many statuses say so', async () => {
    const { emitStatus, events } = openMemo();
    emitStatus({ isLoaded: false });
    emitStatus({});
    emitStatus({});
    await flushPromises();
    expect(events).toEqual([{ type: 'loaded' }]);
  });

  test('a memo is not loaded before the audio mode is set', async () => {
    const { emitStatus, events } = openMemo(new Promise(() => {}));
    emitStatus({});
    await flushPromises();
    expect(events).toEqual([]);
  });

  test('buffering is no stop', () => {
    const { nativePlayer, emitStatus, events } = openMemo();
    emitStatus({ playing: true });
    // iOS keeps its rate while it waits. Android reports the intended state while the player is not playing.
    nativePlayer.paused = Platform.OS === 'android';
    emitStatus({ playing: Platform.OS === 'android', isBuffering: true });
    expect(events.filter(({ type }) => type === 'playingChanged')).toEqual([
      { type: 'playingChanged', isPlaying: true },
    ]);
  });

  test('an interruption is a stop', () => {
    const { emitStatus, events } = openMemo();
    emitStatus({ playing: true });
    emitStatus({ playing: false });
    expect(events.at(-1)).toEqual({ type: 'playingChanged', isPlaying: false });
  });

  test('a resume by the system is reported, although the pause sent no status', () => {
    const { player, emitStatus, events } = openMemo();
    emitStatus({ playing: true });
    player.pause();
    emitStatus({ playing: true, currentTime: 3 });
    expect(events.slice(-2)).toEqual([
      { type: 'progressed', positionS: 3 },
      { type: 'playingChanged', isPlaying: true },
    ]);
  });

  test('the last status ends the memo', () => {
    const { emitStatus, events } = openMemo();
    emitStatus({ didJustFinish: true, currentTime: 18 });
    expect(events).toEqual([{ type: 'ended' }]);
  });

  test('a status with an error fails the memo', () => {
    const { emitStatus, events } = openMemo();
    emitStatus({ isLoaded: false, error: Platform.select({ ios: 'Cannot Open', android: 'Source error' }) });
    expect(events).toEqual([{ type: 'failed' }]);
  });

  test('a seek is exact', () => {
    const { player, nativePlayer } = openMemo();
    player.seekTo(4.5);
    expect(nativePlayer.seekTo).toHaveBeenCalledWith(4.5, 0, 0);
  });

  test('release unregisters the native player before it frees it', () => {
    const { player, nativePlayer } = openMemo();
    player.release();
    expect(nativePlayer.remove.mock.invocationCallOrder[0]).toBeLessThan(
      nativePlayer.release.mock.invocationCallOrder[0]!,
    );
  });
});

describe('video', () => {
  function openVideo() {
    const nativePlayer = createNativePlayer();
    jest.mocked(createVideoPlayer).mockReturnValue(nativePlayer as never);
    const player = mediaPlayers.createVideoPlayer('file:///clip.mp4');
    return { player, nativePlayer, events: recordEvents(player) };
  }

  test.each([
    ['statusChange', { status: 'readyToPlay' }, [{ type: 'loaded' }]],
    ['statusChange', { status: 'error', error: { message: 'Cannot Open' } }, [{ type: 'failed' }]],
    ['statusChange', { status: 'idle' }, []],
    ['timeUpdate', { currentTime: 2.5 }, [{ type: 'progressed', positionS: 2.5 }]],
    ['playToEnd', undefined, [{ type: 'ended' }]],
  ])('%s with %j gives %j', (name, payload, expectedEvents) => {
    const { nativePlayer, events } = openVideo();
    nativePlayer.emit(name, payload);
    expect(events).toEqual(expectedEvents);
  });

  test.each([
    ['loading', []],
    ['readyToPlay', [{ type: 'playingChanged', isPlaying: false }]],
  ])('a stop in status %s gives %j', (status, expectedEvents) => {
    const { nativePlayer, events } = openVideo();
    nativePlayer.status = status;
    nativePlayer.emit('playingChange', { isPlaying: false });
    expect(events).toEqual(expectedEvents);
  });

  test('a video takes the AirPlay route only when it plays', () => {
    const { player, nativePlayer } = openVideo();
    const whilePreloading = nativePlayer.allowsExternalPlayback;
    player.play();
    expect([whilePreloading, nativePlayer.allowsExternalPlayback]).toEqual([false, true]);
  });

  test('a paused video sends no time updates', () => {
    const { player, nativePlayer } = openVideo();
    player.play();
    player.pause();
    expect(nativePlayer.timeUpdateEventInterval).toBe(0);
  });

  test('the surface shows the native player uncropped, on a view that can fade', () => {
    const { player, nativePlayer } = openVideo();
    render(<DeviceVideoSurface player={player} />);
    expect(screen.root.props).toMatchObject({
      player: nativePlayer,
      contentFit: 'contain',
      surfaceType: 'textureView',
    });
  });

  test('the surface never mounts a released player', () => {
    const { player } = openVideo();
    player.release();
    expect(render(<DeviceVideoSurface player={player} />).toJSON()).toBeNull();
  });
});

test('casting opens the system cast settings', async () => {
  const sendIntent = jest.spyOn(Linking, 'sendIntent').mockResolvedValue();
  await casting.openCastSettings();
  expect(sendIntent).toHaveBeenCalledWith('android.settings.CAST_SETTINGS');
});
