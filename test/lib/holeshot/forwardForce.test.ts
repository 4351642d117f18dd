import { computeForwardForce, findForwardAxis, propagateDown } from '../../../src/lib/holeshot/forwardForce';
import { findSteadySamples, splitSteadySamples } from '../../../src/lib/holeshot/steadySamples';
import { buildInertialSamples } from '../../support/launches';

const expectVector = (x: number, y: number, z: number) => ({
  x: expect.closeTo(x, 3),
  y: expect.closeTo(y, 3),
  z: expect.closeTo(z, 3),
});

test('the gyroscope tilts the down vector aft as the bow rises', () => {
  const samples = propagateDown(buildInertialSamples(1, () => ({ rotationRate: { x: 0.2, y: 0, z: 0 } })));
  expect(samples.at(-1)!.down).toEqual(expectVector(0, -Math.sin(0.2), -Math.cos(0.2)));
});

test('gravity readings after the first do not move the down vector', () => {
  const samples = propagateDown(
    buildInertialSamples(1, (tS) => ({ gravity: { x: 0, y: -3 * tS, z: -9.81 } })),
  );
  expect(samples.at(-1)!.down).toEqual(expectVector(0, 0, -1));
});

test('forward is the direction of the horizontal force around the launch', () => {
  const samples = buildInertialSamples(8, (tS) => ({
    specificForce: tS < 5 ? { x: 3, y: 4, z: 9.81 } : { x: -9, y: 0, z: 9.81 },
  }));
  expect(findForwardAxis(propagateDown(samples), 2)).toEqual(expectVector(0.6, 0.8, 0));
});

test('bow rise adds no forward force', () => {
  const down = { x: 0, y: -Math.sin(0.2), z: -Math.cos(0.2) };
  const specificForce = { x: 0, y: -9.81 * down.y, z: -9.81 * down.z };
  expect(computeForwardForce([{ tS: 0, down, specificForce }], { x: 0, y: 1, z: 0 }).values[0]).toBeCloseTo(
    0,
    9,
  );
});

describe('steady samples', () => {
  const turnPhone = (tS: number) => (tS > 2 && tS < 2.5 ? { rotationRate: { x: 0, y: 0, z: 3 } } : {});

  test('a silent second splits them', () => {
    const samples = buildInertialSamples(4).filter(({ tS }) => tS <= 1 || tS >= 2);
    expect(splitSteadySamples(samples).map((segment) => segment[0]!.tS)).toEqual([0, 2]);
  });

  test('the shock of one sample does not split them', () => {
    const samples = buildInertialSamples(4, (tS) => (tS === 2 ? { rotationRate: { x: 5, y: 0, z: 0 } } : {}));
    expect(splitSteadySamples(samples)).toHaveLength(1);
  });

  test('none cover an interval in which the phone was turned', () => {
    expect(findSteadySamples(buildInertialSamples(6, turnPhone), 1, 5)).toBeNull();
  });

  test('they begin after the phone was put down', () => {
    expect(findSteadySamples(buildInertialSamples(6, turnPhone), 3, 5)![0]!.tS).toBeCloseTo(2.6, 1);
  });
});
