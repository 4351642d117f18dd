import { range } from 'd3-array';

import {
  convertSettingToTarget,
  convertTargetToSetting,
  findKeyMilestoneSpeed,
  getTargetKey,
  getTargetRange,
  getTargetSpeedMps,
  listMilestoneSpeeds,
  selectDialScaleMps,
} from '../../../src/lib/holeshot/target';
import { convertSpeedFromMps, convertSpeedToMps, SPEED_UNITS } from '../../../src/lib/units/speed';

test('a 30 mph target is exactly 30 mph', () => {
  expect(getTargetSpeedMps(convertTargetToSetting(30, 'mph'), 'mph')).toBeCloseTo(13.4112, 10);
});

test.each(SPEED_UNITS)('every whole target in %s survives the setting', (unit) => {
  const { min, max } = getTargetRange(unit);
  const targets = range(min, max + 1);
  expect(targets.map((target) => convertSettingToTarget(convertTargetToSetting(target, unit), unit))).toEqual(
    targets,
  );
});

test.each([
  ['kmh', 10, 120],
  ['mph', 7, 74],
  ['kn', 6, 64],
] as const)('targets in %s run from %d to %d', (unit, min, max) => {
  expect([convertSettingToTarget(10, unit), convertSettingToTarget(120, unit)]).toEqual([min, max]);
});

test('the default target is the same target in every unit', () => {
  expect(SPEED_UNITS.map((unit) => getTargetKey(getTargetSpeedMps(50, unit)))).toEqual([100, 100, 100]);
});

test('30 mph is not the same target as 48 km/h', () => {
  expect(getTargetKey(getTargetSpeedMps(48, 'mph'))).not.toBe(getTargetKey(getTargetSpeedMps(48, 'kmh')));
});

test.each([
  ['kmh', [10, 20, 30, 40]],
  ['mph', [10, 20, 30]],
  ['kn', [5, 10, 15, 20, 25]],
] as const)('the milestones below 50 km/h in %s are %j', (unit, expected) => {
  const speedsMps = listMilestoneSpeeds(convertSpeedToMps(50, 'kmh'), unit);
  expect(speedsMps).toEqual(expected.map((speed) => convertSpeedToMps(speed, unit)));
});

test.each([
  [50, 'kmh', 30],
  [30, 'mph', 20],
  [27, 'kn', 15],
] as const)('the key milestone of %d %s is %d', (target, unit, expected) => {
  expect(
    convertSpeedFromMps(findKeyMilestoneSpeed(convertSpeedToMps(target, unit), unit)!, unit),
  ).toBeCloseTo(expected);
});

test('the lowest target has no key milestone', () => {
  expect(findKeyMilestoneSpeed(convertSpeedToMps(10, 'kmh'), 'kmh')).toBeNull();
});

test.each([
  [25, 25],
  [27, 50],
])('a target of %d kn gets a dial up to %d kn', (target, expected) => {
  expect(selectDialScaleMps(convertSpeedToMps(target, 'kn'), 'kn')).toBe(convertSpeedToMps(expected, 'kn'));
});
