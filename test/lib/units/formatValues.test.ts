import {
  formatClockDuration,
  formatDistanceValue,
  formatSpeedValue,
} from '../../../src/lib/units/formatValues';

test.each([
  [0, 'kn', '0'],
  [0.02, 'mph', '0'],
  [10, 'kn', '19.4'],
  [10, 'mph', '22.4'],
  [10, 'kmh', '36'],
])('%d m/s in %s reads %s', (speedMps, unit, expectedText) => {
  expect(formatSpeedValue(speedMps, unit)).toBe(expectedText);
});

test.each([
  [1852, 'kn', '1.00'],
  [9996, 'kmh', '10.0'],
  [34_077, 'kn', '18.4'],
  [160_934, 'mph', '100'],
])('%d m with %s reads %s', (distanceM, unit, expectedText) => {
  expect(formatDistanceValue(distanceM, unit)).toBe(expectedText);
});

test.each([
  [7.9, '0:07'],
  [2538, '42:18'],
  [3723, '1:02:03'],
])('%d s reads %s', (durationS, expectedText) => {
  expect(formatClockDuration(durationS)).toBe(expectedText);
});
