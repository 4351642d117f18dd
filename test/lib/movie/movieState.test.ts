import fc from 'fast-check';

import { buildMovieItems } from '../../../src/lib/movie/movieItems';
import {
  getElapsedMs,
  INITIAL_MOVIE_STATE,
  listMountedIndexes,
  reduceMovie,
  type MovieEvent,
} from '../../../src/lib/movie/movieState';
import {
  buildMemoFields,
  buildPhotoFields,
  buildVideoFields,
  buildWaypointEntries,
} from '../../support/noteRecords';

const items = buildMovieItems(
  buildWaypointEntries([
    { notes: [buildPhotoFields(), buildVideoFields(20), { text: 'Calm' }, buildMemoFields()] },
  ]),
);
const END_INDEX = 4;
const NEXT: MovieEvent = { type: 'next' };
const PREVIOUS: MovieEvent = { type: 'previous' };
const PAUSE: MovieEvent = { type: 'pause' };
const loadItem = (itemIndex: number): MovieEvent => ({ type: 'itemLoaded', itemIndex });
const failItem = (itemIndex: number): MovieEvent => ({ type: 'itemFailed', itemIndex });
const endItem = (itemIndex: number): MovieEvent => ({ type: 'itemEnded', itemIndex });

/** Starts the movie at time 0 and applies the steps. A number sets the time, in milliseconds. */
function runMovie(...steps: (MovieEvent | number)[]) {
  let timeMs = 0;
  let state = reduceMovie(items, INITIAL_MOVIE_STATE, { type: 'play' }, timeMs);
  for (const step of steps) {
    if (typeof step === 'number') timeMs = step;
    else state = reduceMovie(items, state, step, timeMs);
  }
  return {
    ...state,
    elapsedMs: getElapsedMs(items, state, timeMs),
    mountedIndexes: listMountedIndexes(items, state),
  };
}

describe('timing', () => {
  test('the time of a photo starts when it has loaded', () => {
    expect(runMovie(700, loadItem(0), 1000).elapsedMs).toBe(300);
  });

  test('a preloaded item starts at once', () => {
    expect(runMovie(loadItem(1), 4000, NEXT).runningSinceMs).toBe(4000);
  });

  test('a text card needs no loading', () => {
    expect(runMovie(NEXT, 500, NEXT).runningSinceMs).toBe(500);
  });

  test('paused time does not count', () => {
    expect(runMovie(loadItem(0), 1000, PAUSE, 60_000, { type: 'play' }, 60_500).elapsedMs).toBe(1500);
  });

  test('a clock that is set back gives no negative time', () => {
    expect(runMovie(5000, loadItem(0), 1000).elapsedMs).toBe(0);
  });

  test('an item that was unmounted must load again', () => {
    expect(runMovie(loadItem(0), NEXT, NEXT, PREVIOUS, PREVIOUS)).toMatchObject({
      itemIndex: 0,
      runningSinceMs: null,
    });
  });
});

describe('sequence', () => {
  test('the end of an item starts the next', () => {
    expect(runMovie(loadItem(0), endItem(0)).itemIndex).toBe(1);
  });

  test('a late end of an earlier item skips nothing', () => {
    expect(runMovie(NEXT, endItem(0)).itemIndex).toBe(1);
  });

  test('next stays paused', () => {
    expect(runMovie(PAUSE, NEXT)).toMatchObject({ itemIndex: 1, isPaused: true });
  });

  test('nothing follows the end card', () => {
    expect(runMovie(NEXT, NEXT, NEXT, NEXT, NEXT).itemIndex).toBe(END_INDEX);
  });

  test('previous restarts the first item', () => {
    expect(runMovie(loadItem(0), 2000, PREVIOUS)).toMatchObject({ itemIndex: 0, elapsedMs: 0 });
  });

  test('previous goes back from the start of a video', () => {
    expect(runMovie(loadItem(1), NEXT, 2900, PREVIOUS).itemIndex).toBe(0);
  });

  test('previous restarts a video that is under way', () => {
    expect(runMovie(loadItem(1), NEXT, 3100, PREVIOUS)).toMatchObject({ itemIndex: 1, elapsedMs: 0 });
  });

  test('previous goes back from late in a text card', () => {
    expect(runMovie(NEXT, NEXT, 3900, PREVIOUS).itemIndex).toBe(1);
  });

  test('replay plays from the start, even after a pause', () => {
    expect(runMovie(PAUSE, NEXT, NEXT, NEXT, NEXT, { type: 'replay' })).toMatchObject({
      itemIndex: 0,
      isPaused: false,
    });
  });
});

describe('broken items', () => {
  test('a failure of the current item skips it', () => {
    expect(runMovie(failItem(0))).toMatchObject({ itemIndex: 1, skippedCount: 1 });
  });

  test('a failure while preloading leaves the current item running', () => {
    expect(runMovie(loadItem(0), 1000, failItem(1), 2000)).toMatchObject({
      itemIndex: 0,
      elapsedMs: 2000,
      skippedCount: 0,
    });
  });

  test('an item that failed to preload is passed over and counted', () => {
    expect(runMovie(failItem(1), NEXT)).toMatchObject({ itemIndex: 2, skippedCount: 1 });
  });

  test('consecutive failures add up', () => {
    expect(runMovie(failItem(0), failItem(1))).toMatchObject({ itemIndex: 2, skippedCount: 2 });
  });

  test('the count clears at the following item', () => {
    expect(runMovie(failItem(0), NEXT).skippedCount).toBe(0);
  });

  test('previous passes over a broken item', () => {
    expect(runMovie(failItem(1), NEXT, PREVIOUS).itemIndex).toBe(0);
  });

  test('replay tries broken items again', () => {
    expect(runMovie(failItem(0), { type: 'replay' }).itemIndex).toBe(0);
  });
});

describe('mounted items', () => {
  test('the neighbours of the current item are mounted', () => {
    expect(runMovie(NEXT).mountedIndexes).toEqual([0, 1, 2]);
  });

  test('the item after a broken one preloads in its stead', () => {
    expect(runMovie(failItem(1)).mountedIndexes).toEqual([0, 2]);
  });

  test('the end card preloads the first item', () => {
    expect(runMovie(NEXT, NEXT, NEXT, NEXT).mountedIndexes).toEqual([0, 3]);
  });
});

test('after any events, the movie is on a mounted, unbroken item or on the end card', () => {
  const eventArbitrary = fc.oneof(
    fc.record({ type: fc.constantFrom('play', 'pause', 'next', 'previous', 'replay') }),
    fc.record({
      type: fc.constantFrom('itemLoaded', 'itemFailed', 'itemEnded'),
      itemIndex: fc.nat(END_INDEX - 1),
    }),
    fc.nat(60_000),
  );
  fc.assert(
    fc.property(fc.array(eventArbitrary, { maxLength: 40, size: 'max' }), (steps) => {
      const { itemIndex, mountedIndexes, brokenIndexes } = runMovie(...steps);
      expect([...mountedIndexes.filter((index) => !brokenIndexes.has(index)), END_INDEX]).toContain(
        itemIndex,
      );
    }),
    { seed: 3, numRuns: 500 },
  );
});
