import { buildSpeedSeries, createTimeAxis } from '../../src/features/trips/speedChartData';
import { describeTripPeriod } from '../../src/features/trips/tripText';
import { createDateFormatter } from '../../src/lib/time/dateFormatter';
import { buildTrip } from '../support/records';
import { buildRoute } from '../support/routes';

const formatDate = createDateFormatter({ languageTag: 'en-GB', uses24HourClock: true });

function listTickLabels(start: string, end: string, minStepMinutes: number) {
  const axis = createTimeAxis(330, formatDate);
  const [startMs, endMs] = [start, end].map((time) => Date.parse(`2027-01-${time}+05:30`));
  return axis.selectTicks!(startMs!, endMs!, minStepMinutes * 60_000).map(axis.formatTick);
}

test('each segment is a line of its own', () => {
  const route = buildRoute(4, (index) => ({ segmentIndex: index < 2 ? 0 : 1 }));
  expect(buildSpeedSeries(route, 10, 'kmh')[0]?.lines.map((line) => line.length)).toEqual([2, 2]);
});

test('a GPS spike does not rise above the max speed of the trip', () => {
  const route = buildRoute(3, (index) => ({ speedMps: index === 1 ? 77 : 10 }));
  expect(buildSpeedSeries(route, 10, 'kmh')[0]?.lines[0]?.map(({ y }) => y)).toEqual([36, 36, 36]);
});

test('ticks fall on whole hours of a half-hour time zone', () => {
  expect(listTickLabels('09T13:10', '09T16:20', 45)).toEqual(['14:00', '15:00', '16:00']);
});

test('a tick at midnight shows the date', () => {
  expect(listTickLabels('09T17:00', '10T07:00', 200)).toEqual(['18:00', '10 Jan', '6:00']);
});

test('a trip within one minute has a tick at its start', () => {
  expect(listTickLabels('09T13:10:05', '09T13:10:45', 0.2)).toEqual(['13:10']);
});

test('the period of an overnight trip names both days', () => {
  const trip = buildTrip({ endedAt: '2027-01-09T20:00:00.000Z' });
  expect(describeTripPeriod(trip, formatDate)).toMatch(/^Sat,? 9 Jan 2027, 14:05 – Sun,? 10 Jan, 7:00$/);
});
