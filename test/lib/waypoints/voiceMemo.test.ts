import { convertDbToLevel } from '../../../src/lib/waypoints/voiceMemo';

test.each([
  [0, 1],
  [3, 1],
  [-25, 0.5],
  [-12.34, 0.75],
  [-160, 0],
  [-Infinity, 0],
  [NaN, 0],
  [null, 0],
])('%p dBFS is level %p', (levelDb, expectedLevel) => {
  expect(convertDbToLevel(levelDb)).toBe(expectedLevel);
});
