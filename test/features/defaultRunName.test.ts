import { createDefaultRunName } from '../../src/features/holeshots/defaultRunName';

test.each([
  [[], 'Run 1'],
  [['21 pitch', '23 pitch'], 'Run 3'],
  [['Run 7'], 'Run 8'],
])('after %j the default name is %s', (savedNames, expected) => {
  expect(createDefaultRunName(savedNames)).toBe(expected);
});
