import { bindUnits } from '../../src/features/media/bindUnits';

test('only the space between a number and its word stops breaking', () => {
  expect(bindUnits('0:06 · 3.87 NM into the trip')).toBe('0:06 · 3.87\u00A0NM into the trip');
});
