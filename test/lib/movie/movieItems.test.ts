import { buildMovieItems, computeMovieDurationS } from '../../../src/lib/movie/movieItems';
import {
  buildMemoFields,
  buildPhotoFields,
  buildVideoFields,
  buildWaypointEntries,
} from '../../support/noteRecords';

const SENTENCE = 'The sounder showed bait from twelve metres down to the bottom.';

test('notes play in waypoint order, then in note order', () => {
  const waypoints = buildWaypointEntries([
    { order: 1, notes: [{ text: 'third' }] },
    {
      order: 0,
      notes: [
        { text: 'second', order: 1 },
        { text: 'first', order: 0 },
      ],
    },
  ]);
  expect(buildMovieItems(waypoints).map(({ card }) => card?.text)).toEqual(['first', 'second', 'third']);
});

test('stills last 4 s, and videos and memos their full length', () => {
  const notes = [buildPhotoFields(), { text: 'Calm' }, buildVideoFields(42.5), buildMemoFields(300)];
  const items = buildMovieItems(buildWaypointEntries([{ notes }]));
  expect(items.map(({ durationMs }) => durationMs)).toEqual([4000, 4000, 42_500, 300_000]);
});

test('long text becomes numbered cards', () => {
  const items = buildMovieItems(buildWaypointEntries([{ notes: [{ text: `${SENTENCE} ${SENTENCE}` }] }]));
  expect(items.map(({ card }) => card)).toEqual([
    { text: SENTENCE, number: 1, total: 2 },
    { text: SENTENCE, number: 2, total: 2 },
  ]);
});

test('the length of the movie counts every card', () => {
  const notes = [{ text: `${SENTENCE} ${SENTENCE}` }, buildVideoFields(6.5)];
  expect(computeMovieDurationS(buildMovieItems(buildWaypointEntries([{ notes }])))).toBe(14.5);
});
