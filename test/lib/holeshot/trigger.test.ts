import { createFixBuffer } from '../../../src/lib/holeshot/fixBuffer';
import { computeRunProgress, isFalseStart } from '../../../src/lib/holeshot/runProgress';
import { detectMotionLaunch, isGpsTriggered } from '../../../src/lib/holeshot/trigger';
import { buildInertialSamples, buildSpeedFixes } from '../../support/launches';

const FORWARD = { x: 0, y: 1, z: 0 };
const pushForward = (forceMps2: number) => ({ specificForce: { x: 0, y: forceMps2, z: 9.81 } });

test.each([
  ['a gain above 0.1 g', [0.6, 1.6], true],
  ['a gain below 0.1 g', [0.7, 1.6], false],
  ['idle noise', [0.1, 1.3], false],
])('the GPS trigger decides on %s', (_name, speedsMps, expected) => {
  expect(isGpsTriggered(buildSpeedFixes(speedsMps))).toBe(expected);
});

describe('the motion trigger', () => {
  test('dates the launch back to the start of the thrust', () => {
    const samples = buildInertialSamples(6, (tS) => pushForward(tS > 5 ? 3 : 0));
    expect(detectMotionLaunch(samples, FORWARD)).toBeCloseTo(5, 1);
  });

  test('ignores a single jolt', () => {
    expect(
      detectMotionLaunch(
        buildInertialSamples(6, (tS) => pushForward(tS === 6 ? 30 : 0)),
        FORWARD,
      ),
    ).toBeNull();
  });

  test('ignores a phone that leans at rest', () => {
    expect(
      detectMotionLaunch(
        buildInertialSamples(6, () => pushForward(3)),
        FORWARD,
      ),
    ).toBeNull();
  });

  test('ignores a phone that is picked up', () => {
    const samples = buildInertialSamples(6, (tS) =>
      tS > 5 ? { ...pushForward(6), rotationRate: { x: 2, y: 0, z: 0 } } : {},
    );
    expect(detectMotionLaunch(samples, FORWARD)).toBeNull();
  });
});

test.each([
  ['motion, while GPS may still be lagging', 'motion', [0, 0, 0, 0], false],
  ['motion, when GPS never rises', 'motion', [0, 0, 0, 0, 0, 0], true],
  ['GPS, after one moving fix', 'gps', [0, 2, 0], true],
  ['GPS, after two moving fixes', 'gps', [0, 2, 4, 0], false],
  ['Go', 'go', [0, 0, 0, 0, 0, 0], false],
] as const)('isFalseStart decides on a start by %s', (_name, trigger, speedsMps, expected) => {
  expect(isFalseStart({ trigger, startS: 0 }, buildSpeedFixes([...speedsMps]))).toBe(expected);
});

test('after Go, the live timer moves to the launch', () => {
  const progress = computeRunProgress({ trigger: 'go', startS: 0 }, buildSpeedFixes([0, 0, 0, 2, 6]), 14, []);
  expect(progress.timerStartS).toBe(2.5);
});

describe('the fix buffer', () => {
  function bufferFixes(speedsMps: number[], delayS = 0.2) {
    const buffer = createFixBuffer();
    buildSpeedFixes(speedsMps).forEach((fix) => buffer.addFix(fix, fix.tS + delayS));
    return buffer.listFixes();
  }

  test.each([
    ['drops a spike', [3, 15, 7], [3, 7]],
    ['drops a dropout', [7, 0, 11], [7, 11]],
    ['keeps a hard launch', [0, 7, 13], [0, 7, 13]],
  ])('%s', (_name, speedsMps, expected) => {
    expect(bufferFixes(speedsMps).map(({ speedMps }) => speedMps)).toEqual(expected);
  });

  test.each([
    [0.2, 0],
    [3, 3],
    [-2, -2],
  ])('dates a fix that arrives after %d s at %d s', (delayS, expected) => {
    expect(bufferFixes([0], delayS)[0]!.tS).toBe(expected);
  });
});
