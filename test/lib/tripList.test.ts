import { buildTripListRows, searchTrips } from '../../src/lib/trips/tripList';
import { buildTrip } from '../support/records';

test.each([
  ['São Sebastião', 'SAO SEBAS'],
  ['Cafe run', 'café'],
  ['Tromsø', 'tromso'],
  ['Großer Müggelsee', 'grosser muggel'],
  ['İzmir', 'izmir'],
  ["Dad's boat", 'dad’s'],
  ['Rose Bay sunrise', ' sunrise  rose '],
  ['50% (Bay) 🎣', '% (bay) 🎣'],
  ['Rose Bay', '  '],
])('the name %j matches the query %j', (name, query) => {
  const trip = buildTrip({ name });
  expect(searchTrips([trip], query)).toEqual([trip]);
});

test('a name must hold every word of the query', () => {
  expect(searchTrips([buildTrip({ name: 'Rose Bay' })], 'rose reef')).toEqual([]);
});

test('a month row precedes the trips of each month', () => {
  const trips = ['2027-01-09', '2027-01-03', '2026-01-28'].map((date) =>
    buildTrip({ startedAt: `${date}T00:00:00.000Z` }),
  );
  expect(buildTripListRows(trips).map(({ type }) => type)).toEqual([
    'month',
    'trip',
    'trip',
    'month',
    'trip',
  ]);
});

test('a trip belongs to the month of its own time zone', () => {
  const trips = ['2027-01-09T00:00:00.000Z', '2026-12-31T20:00:00.000Z'].map((startedAt) =>
    buildTrip({ startedAt, utcOffsetMinutes: 660 }),
  );
  expect(buildTripListRows(trips).map(({ type }) => type)).toEqual(['month', 'trip', 'trip']);
});
