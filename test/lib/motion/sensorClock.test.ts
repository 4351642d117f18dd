import { createSensorTimeConverter } from '../../../src/lib/motion/sensorClock';

function convertAll(arrivals: [sensorTimeMs: number, arrivalTimeMs: number][]) {
  const convertToEpochMs = createSensorTimeConverter();
  return arrivals.map(([sensorTimeMs, arrivalTimeMs]) => convertToEpochMs(sensorTimeMs, arrivalTimeMs));
}

test('delivery jitter does not change the spacing of samples', () => {
  expect(
    convertAll([
      [0, 5000],
      [20, 5037],
      [40, 5044],
    ]),
  ).toEqual([5000, 5020, 5040]);
});

test('a faster delivery corrects the offset of a late first sample', () => {
  expect(
    convertAll([
      [0, 5300],
      [400, 5400],
      [420, 5430],
    ]),
  ).toEqual([5300, 5400, 5420]);
});

test('samples that queued behind a busy thread keep their own times', () => {
  expect(
    convertAll([
      [0, 5000],
      [20, 8000],
      [40, 8001],
      [3020, 8020],
    ]),
  ).toEqual([5000, 5020, 5040, 8020]);
});

test('the offset follows a sensor clock that stopped while the phone slept', () => {
  expect(
    convertAll([
      [0, 5000],
      [20, 65_020],
      [1040, 66_040],
      [1060, 66_065],
    ]).slice(2),
  ).toEqual([66_040, 66_060]);
});
