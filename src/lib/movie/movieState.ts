import { clampValue } from '../math/clamp';
import { isTimedNote } from '../waypoints/noteKinds';
import type { MovieItem } from './movieItems';

/** Further into a video or a memo than this, `previous` restarts it. */
const RESTART_THRESHOLD_MS = 3000;

export interface MovieState {
  /** The item count stands for the end card. */
  itemIndex: number;
  isPaused: boolean;
  /** Increases whenever an item starts from its beginning. */
  startCount: number;
  /** Time for which the item ran before `runningSinceMs`. */
  elapsedMs: number;
  /** Null while paused, while the item loads, and on the end card. */
  runningSinceMs: number | null;
  /** The mounted items whose file is open. */
  loadedIndexes: readonly number[];
  brokenIndexes: ReadonlySet<number>;
  /** Broken items that were passed over on the way to this item. */
  skippedCount: number;
}

export type MovieEvent =
  | { type: 'play' | 'pause' | 'next' | 'previous' | 'replay' }
  | { type: 'itemLoaded' | 'itemFailed' | 'itemEnded'; itemIndex: number };

type Items = readonly MovieItem[];

export const INITIAL_MOVIE_STATE: MovieState = {
  itemIndex: 0,
  isPaused: true,
  startCount: 0,
  elapsedMs: 0,
  runningSinceMs: null,
  loadedIndexes: [],
  brokenIndexes: new Set(),
  skippedCount: 0,
};

/** Returns the nearest index beyond `startIndex` that is not broken. It may lie outside the items. */
function findPlayableIndex({ brokenIndexes }: MovieState, startIndex: number, step: 1 | -1): number {
  let index = startIndex + step;
  while (brokenIndexes.has(index)) index += step;
  return index;
}

/**
 * The items to keep on stage, ascending: the current one, the next one, which preloads, and the previous
 * one, which the current one fades in over. The end card preloads the first item for Replay.
 */
export function listMountedIndexes(items: Items, state: MovieState): number[] {
  const { itemIndex } = state;
  const previousIndex = findPlayableIndex(state, itemIndex, -1);
  const indexes =
    itemIndex === items.length
      ? [findPlayableIndex(state, -1, 1), previousIndex]
      : [previousIndex, itemIndex, findPlayableIndex(state, itemIndex, 1)];
  return [...new Set(indexes)].filter((index) => index >= 0 && index < items.length);
}

/** How long the current item has run, within its duration even if the device's clock was changed. */
export function getElapsedMs(items: Items, state: MovieState, timeMs: number): number {
  const runningMs = state.runningSinceMs === null ? 0 : Math.max(0, timeMs - state.runningSinceMs);
  return clampValue(state.elapsedMs + runningMs, 0, items[state.itemIndex]?.durationMs ?? 0);
}

function startItem(state: MovieState, itemIndex: number, skippedCount = 0): MovieState {
  return {
    ...state,
    itemIndex,
    skippedCount,
    startCount: state.startCount + 1,
    elapsedMs: 0,
    runningSinceMs: null,
  };
}

function startNextItem(items: Items, state: MovieState, alreadySkippedCount = 0): MovieState {
  if (state.itemIndex === items.length) return state;
  const nextIndex = findPlayableIndex(state, state.itemIndex, 1);
  return startItem(state, nextIndex, alreadySkippedCount + nextIndex - state.itemIndex - 1);
}

function startPreviousItem(items: Items, state: MovieState, timeMs: number): MovieState {
  const item = items[state.itemIndex];
  const previousIndex = findPlayableIndex(state, state.itemIndex, -1);
  const shouldRestart =
    item !== undefined && isTimedNote(item.note) && getElapsedMs(items, state, timeMs) > RESTART_THRESHOLD_MS;
  return startItem(state, shouldRestart || previousIndex < 0 ? state.itemIndex : previousIndex);
}

function markItemBroken(items: Items, state: MovieState, itemIndex: number): MovieState {
  const markedState = { ...state, brokenIndexes: new Set(state.brokenIndexes).add(itemIndex) };
  return itemIndex === state.itemIndex
    ? startNextItem(items, markedState, state.skippedCount + 1)
    : markedState;
}

function applyEvent(items: Items, state: MovieState, event: MovieEvent, timeMs: number): MovieState {
  switch (event.type) {
    case 'play':
      return { ...state, isPaused: false };
    case 'pause':
      return { ...state, isPaused: true };
    case 'next':
      return startNextItem(items, state);
    case 'previous':
      return startPreviousItem(items, state, timeMs);
    case 'replay':
      // Broken items get another try, since a load can fail through a timeout or a lack of decoders.
      return startItem({ ...state, isPaused: false, brokenIndexes: new Set() }, 0);
    case 'itemLoaded':
      return { ...state, loadedIndexes: [...state.loadedIndexes, event.itemIndex] };
    case 'itemFailed':
      return markItemBroken(items, state, event.itemIndex);
    case 'itemEnded':
      return event.itemIndex === state.itemIndex ? startNextItem(items, state) : state;
  }
}

/** An item's time runs only while the movie plays and the item is loaded. A text card needs no loading. */
function updateRunningTime(items: Items, state: MovieState, timeMs: number): MovieState {
  const item = items[state.itemIndex];
  const isLoaded =
    item !== undefined && (item.card !== null || state.loadedIndexes.includes(state.itemIndex));
  const shouldRun = isLoaded && !state.isPaused;
  if (shouldRun === (state.runningSinceMs !== null)) return state;
  return {
    ...state,
    elapsedMs: getElapsedMs(items, state, timeMs),
    runningSinceMs: shouldRun ? timeMs : null,
  };
}

/** The movie's sequencing. It reads no clock and touches no player. */
export function reduceMovie(items: Items, state: MovieState, event: MovieEvent, timeMs: number): MovieState {
  const nextState = applyEvent(items, state, event, timeMs);
  const loadedIndexes = listMountedIndexes(items, nextState).filter((index) =>
    nextState.loadedIndexes.includes(index),
  );
  return updateRunningTime(items, { ...nextState, loadedIndexes }, timeMs);
}
