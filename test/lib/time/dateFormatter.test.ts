import { createDateFormatter } from '../../../src/lib/time/dateFormatter';

const INSTANT = '2027-01-09T23:30:00.000Z';

test.each([
  [660, '10 Jan'],
  [-480, '9 Jan'],
])('the date follows the stored UTC offset of %i minutes', (utcOffsetMinutes, expectedText) => {
  const formatDate = createDateFormatter({ languageTag: 'en-GB', uses24HourClock: null });
  expect(formatDate(INSTANT, utcOffsetMinutes, 'dayMonth')).toBe(expectedText);
});

test('the phone’s 24-hour setting overrides the locale', () => {
  const formatDate = createDateFormatter({ languageTag: 'en-US', uses24HourClock: true });
  expect(formatDate(INSTANT, 0, 'time')).toBe('23:30');
});
