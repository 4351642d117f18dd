import { resampleLevels } from '../../../src/lib/waveform/resampleLevels';

test('fewer levels keep the peak of each span', () => {
  expect(resampleLevels([0, 0.9, 0, 0.1, 0.3, 0.2], 2)).toEqual([0.9, 0.3]);
});

test('more levels repeat the nearest one', () => {
  expect(resampleLevels([0.2, 0.8], 4)).toEqual([0.2, 0.2, 0.8, 0.8]);
});

test('a memo without levels is silent', () => {
  expect(resampleLevels([], 3)).toEqual([0, 0, 0]);
});
