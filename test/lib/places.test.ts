import { least, pairs } from 'd3-array';
import fc from 'fast-check';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { computeDistanceM } from '../../src/lib/geo/coordinates';
import { findNearestPlaceName } from '../../src/lib/places/nearestPlace';
import { createDefaultTripName } from '../../src/lib/places/tripName';
import { createDateFormatter } from '../../src/lib/time/dateFormatter';

const PLACE_LIST = 'name\tlat\tlon\nSouth\t-20\t10\nDateline\t-16.8\t179.95\nMiddle\t0.1\t10\nNorth\t60\t10';

test.each([
  ['the first row', { lat: -20.1, lon: 10 }, 'South'],
  ['the last row', { lat: 60, lon: 10.5 }, 'North'],
  ['a place across 180°', { lat: -16.8, lon: -179.95 }, 'Dateline'],
  ['nothing beyond 30 km', { lat: 0.1, lon: 10.28 }, null],
])('the search finds %s', (_description, position, expectedName) => {
  expect(findNearestPlaceName(PLACE_LIST, position)).toBe(expectedName);
});

describe('the bundled list', () => {
  const placeList = readFileSync(join(__dirname, '../../assets/map/places.tsv'), 'utf8');
  const places = placeList
    .trim()
    .split('\n')
    .slice(1)
    .map((row) => row.split('\t'))
    .map(([name, lat, lon]) => ({ name, lat: Number(lat), lon: Number(lon) }));

  test('is in ascending order of latitude', () => {
    expect(pairs(places).every(([a, b]) => a.lat <= b.lat)).toBe(true);
  });

  test('gives the same place as comparing every row', () => {
    fc.assert(
      fc.property(fc.nat(places.length - 1), (index) => {
        const position = { lat: places[index]!.lat + 0.0713, lon: places[index]!.lon - 0.0321 };
        const expectedName = least(places, (place) => computeDistanceM(position, place))!.name;
        expect(findNearestPlaceName(placeList, position)).toBe(expectedName);
      }),
      { seed: 20270109, numRuns: 8 },
    );
  });
});

describe('the default name', () => {
  const formatDate = createDateFormatter({ languageTag: 'en-GB', uses24HourClock: null });
  const start = { startedAt: '2027-01-08T22:00:00.000Z', utcOffsetMinutes: 660 };

  test('is the place and the local date', () => {
    expect(createDefaultTripName({ ...start, startPlaceName: 'Manly' }, formatDate)).toBe('Manly, 9 Jan');
  });

  test('is the date alone without a place', () => {
    expect(createDefaultTripName({ ...start, startPlaceName: null }, formatDate)).toMatch(
      /^Sat,? 9 Jan 2027$/,
    );
  });

  test('cuts a long place to fit 80 characters', () => {
    expect(createDefaultTripName({ ...start, startPlaceName: 'x'.repeat(90) }, formatDate)).toBe(
      `${'x'.repeat(73)}, 9 Jan`,
    );
  });
});
