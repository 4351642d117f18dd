import { createEmitter } from '../../../src/lib/async/emitter';
import type { FilePath } from '../../../src/lib/model/filePath';
import type { CancelTimer } from '../../../src/services/clock';
import {
  PROGRESS_INTERVAL_MS,
  type MediaPlayer,
  type MediaPlayerFactory,
  type PlayerEvent,
} from '../../../src/services/mediaPlayer';
import type { HeadlessEnvironment } from '../headlessEnvironment';

export const SIMULATED_LOAD_TIME_MS = 200;
const DEFAULT_DURATION_S = 10;

interface SimulatedPlayer extends MediaPlayer {
  uri: string;
  isPlaying(): boolean;
  getPositionS(): number;
  /** Starts or stops the player as the system does around a call or backgrounding. */
  setPlayingFromSystem(isPlaying: boolean): void;
}

/** Players that run on the manual clock. */
export interface SimulatedMediaPlayers extends MediaPlayerFactory {
  /** A file that exists and is not described plays for 10 s. */
  describeFile(path: FilePath, content: { durationS: number } | 'corrupt'): void;
  /** The players that are not released, oldest first. */
  listPlayers(): SimulatedPlayer[];
  /** While true, `play` throws, as on iOS during a call. */
  setAudioSessionBusy(isBusy: boolean): void;
}

export function createSimulatedMediaPlayers({
  clock,
  files,
  disk,
}: HeadlessEnvironment): SimulatedMediaPlayers {
  const players = new Set<SimulatedPlayer>();
  const contentsByUri = new Map<string, { durationS: number } | 'corrupt'>();
  let isAudioSessionBusy = false;

  function findDurationMs(uri: string): number | null {
    const content = contentsByUri.get(uri) ?? { durationS: DEFAULT_DURATION_S };
    const hasFile = [...disk.partsByPath.keys()].some((path) => files.getUri(path) === uri);
    return hasFile && content !== 'corrupt' ? content.durationS * 1000 : null;
  }

  function createPlayer(uri: string): MediaPlayer {
    const events = createEmitter<PlayerEvent>();
    let durationMs: number | null = null;
    let positionMs = 0;
    let cancelTick: CancelTimer | null = null;

    const cancelLoad = clock.startTimer(() => {
      durationMs = findDurationMs(uri);
      events.emit({ type: durationMs === null ? 'failed' : 'loaded' });
    }, SIMULATED_LOAD_TIME_MS);

    function requireDurationMs(): number {
      if (durationMs === null || !players.has(player)) throw new Error(`player of ${uri} is not loaded`);
      return durationMs;
    }

    function advancePosition(): void {
      positionMs = Math.min(positionMs + PROGRESS_INTERVAL_MS, requireDurationMs());
      cancelTick = clock.startTimer(advancePosition, PROGRESS_INTERVAL_MS);
      events.emit({ type: 'progressed', positionS: positionMs / 1000 });
      if (positionMs !== durationMs) return;
      // The native players report the stop before the end.
      setPlaying(false);
      events.emit({ type: 'ended' });
    }

    function setPlaying(isPlaying: boolean): void {
      requireDurationMs();
      if (isPlaying === player.isPlaying()) return;
      cancelTick?.();
      cancelTick = isPlaying ? clock.startTimer(advancePosition, PROGRESS_INTERVAL_MS) : null;
      events.emit({ type: 'playingChanged', isPlaying });
    }

    const player: SimulatedPlayer = {
      uri,
      play() {
        if (isAudioSessionBusy) throw new Error('audio session is busy');
        setPlaying(true);
      },
      pause: () => setPlaying(false),
      seekTo(positionS) {
        positionMs = Math.min(positionS * 1000, requireDurationMs());
      },
      subscribe: events.subscribe,
      release() {
        cancelLoad();
        cancelTick?.();
        players.delete(player);
      },
      isPlaying: () => cancelTick !== null,
      getPositionS: () => positionMs / 1000,
      setPlayingFromSystem: setPlaying,
    };
    players.add(player);
    return player;
  }

  return {
    createAudioPlayer: createPlayer,
    createVideoPlayer: createPlayer,
    describeFile: (path, content) => void contentsByUri.set(files.getUri(path), content),
    listPlayers: () => [...players],
    setAudioSessionBusy(isBusy) {
      isAudioSessionBusy = isBusy;
    },
  };
}
