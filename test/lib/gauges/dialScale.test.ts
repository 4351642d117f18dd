import { listDialTicks, selectFullScale } from '../../../src/lib/gauges/dialScale';

const listLabels = (fullScale: number) => listDialTicks(fullScale).flatMap(({ label }) => label ?? []);

test.each([
  [10, ['0', '2', '4', '6', '8', '10']],
  [27, ['0', '5', '10', '15', '20', '25']],
  [50 - 1e-12, ['0', '10', '20', '30', '40', '50']],
  [120, ['0', '20', '40', '60', '80', '100', '120']],
])('a full scale of %d has round labels', (fullScale, expected) => {
  expect(listLabels(fullScale)).toEqual(expected);
});

test('the scale doubles for a speed beyond it', () => {
  expect(selectFullScale(50.1, 'kn', 50)).toBe(100);
});

test('the doubled scale stays while the speed is near the base scale', () => {
  expect(selectFullScale(45, 'kn', 100)).toBe(100);
});

test('the base scale returns once the speed is well below it', () => {
  expect(selectFullScale(39, 'kn', 100)).toBe(50);
});
