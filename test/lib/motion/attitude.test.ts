import fc from 'fast-check';

import {
  computeAttitude,
  computeBoatAxes,
  convertGravityToOffsets,
  convertOffsetsToGravity,
} from '../../../src/lib/motion/attitude';
import {
  computeDotProduct,
  computeMagnitude,
  normalizeVector,
  subtractVectors,
} from '../../../src/lib/motion/vector';
import { buildMotionSample, MOUNTS, type BoatMotion } from '../../support/motionSamples';

const SEED = 7;
const createAngleArbitrary = (limitDeg: number) => fc.double({ min: -limitDeg, max: limitDeg, noNaN: true });

function measureAttitude(motion: BoatMotion) {
  const levelGravity = buildMotionSample({ mount: motion.mount }).gravity;
  return computeAttitude(buildMotionSample(motion).gravity, computeBoatAxes(levelGravity));
}

describe.each(Object.entries(MOUNTS))('%s mount', (_name, mount) => {
  test('any roll and pitch within 60° are recovered', () => {
    fc.assert(
      fc.property(createAngleArbitrary(60), createAngleArbitrary(60), (rollDeg, pitchDeg) => {
        expect(measureAttitude({ mount, rollDeg, pitchDeg })).toEqual({
          rollDeg: expect.closeTo(rollDeg, 6),
          pitchDeg: expect.closeTo(pitchDeg, 6),
        });
      }),
      { seed: SEED },
    );
  });

  test('the forward axis points to the bow', () => {
    const { gravity, userAcceleration } = buildMotionSample({ mount, forwardG: 1 });
    expect(computeDotProduct(userAcceleration, computeBoatAxes(gravity).forward)).toBeCloseTo(9.81, 6);
  });
});

test('lowering the right edge of a flat phone is roll to starboard', () => {
  const axes = computeBoatAxes({ x: 0, y: 0, z: -1 });
  expect(computeAttitude({ x: 1, y: 0, z: -1 }, axes).rollDeg).toBeCloseTo(45, 6);
});

test('raising the top of a flat phone is bow up', () => {
  const axes = computeBoatAxes({ x: 0, y: 0, z: -1 });
  expect(computeAttitude({ x: 0, y: -1, z: -1 }, axes).pitchDeg).toBeCloseTo(45, 6);
});

test('a flat phone on a surface that slopes sideways still points its top at the bow', () => {
  const { forward } = computeBoatAxes(buildMotionSample({ rollDeg: 12 }).gravity);
  expect(forward.y).toBeCloseTo(1, 6);
});

test.each([1, -1])('angles beyond 60° are clamped (sign %d)', (sign) => {
  expect(measureAttitude({ rollDeg: sign * 85, pitchDeg: sign * 70 })).toEqual({
    rollDeg: sign * 60,
    pitchDeg: sign * 60,
  });
});

test('any direction of gravity survives conversion to offsets and back', () => {
  fc.assert(
    fc.property(createAngleArbitrary(180), createAngleArbitrary(180), (elevationDeg, screenRotationDeg) => {
      const { gravity } = buildMotionSample({ mount: { elevationDeg, screenRotationDeg } });
      const restored = convertOffsetsToGravity(convertGravityToOffsets(gravity));
      expect(computeMagnitude(subtractVectors(restored, normalizeVector(gravity)))).toBeLessThan(1e-9);
    }),
    {
      seed: SEED,
      examples: [
        [90, 0],
        [90, 90],
        [180, 0],
      ],
    },
  );
});
