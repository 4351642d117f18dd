import { range } from 'd3-array';

import { clampValue } from '../../../lib/math/clamp';
import { locateSide, TRANSOM_Z } from './hullShape';
import {
  addPortSide,
  divideRange,
  interpolate,
  sampleSurface,
  triangulateSurfaces,
  type MeshData,
  type Point,
  type Surface,
} from './surfaces';

const HORIZON_Z = -9;
const SEA_EXTENT = 40;
const WAKE_END_Z = 8.5;
const RIPPLE_COUNT = 34;
/** Multiples of these irrational numbers spread points evenly over a square, without a visible pattern. */
const RIPPLE_STRIDE = { x: 0.754878, z: 0.56984 };

export interface SeaLayer extends MeshData {
  /** RGBA per vertex. Each is white, so only its alpha changes the material's colour. */
  colors: Float32Array;
}

function createLayer(surfaces: Surface[], computeOpacity: (point: Point) => number): SeaLayer {
  const colors = surfaces.flat(2).flatMap((point) => [1, 1, 1, clampValue(computeOpacity(point), 0, 1)]);
  return { ...triangulateSurfaces(surfaces), colors: new Float32Array(colors) };
}

/** A sliver on the water that is pointed at both ends. `width` is measured at right angles to its path. */
function createSliver(
  locateCenter: (fraction: number) => [x: number, z: number],
  width: number,
  stepCount = 10,
): Surface {
  const [startX, startZ] = locateCenter(0);
  const [endX, endZ] = locateCenter(1);
  const directionRad = Math.atan2(endZ - startZ, endX - startX);
  return sampleSurface(divideRange(0, 1, stepCount), [-0.5, 0.5], (fraction, side) => {
    const [x, z] = locateCenter(fraction);
    const offset = side * width * Math.sin(Math.PI * fraction);
    return [x - offset * Math.sin(directionRad), 0, z + offset * Math.cos(directionRad)];
  });
}

function createRipple(index: number): Surface {
  const x = interpolate(-9, 9, (index * RIPPLE_STRIDE.x) % 1);
  const z = interpolate(HORIZON_Z + 0.6, 4.5, (index * RIPPLE_STRIDE.z) % 1);
  const length = 0.7 + 0.35 * (index % 3);
  return createSliver((fraction) => [x + length * fraction, z], 0.1, 3);
}

/** Foam that leaves the chine at `station` and ends at `endX`, `endZ`. */
function createFoamStreak(station: number, endX: number, endZ: number, width: number): Surface {
  const [startX, , startZ] = locateSide(station, 0);
  return createSliver(
    (fraction) => [interpolate(0.9 * startX, endX, fraction ** 0.75), interpolate(startZ, endZ, fraction)],
    width,
  );
}

function createWake(): SeaLayer {
  const propellerWash = createSliver(
    (fraction) => [0.3 * fraction, interpolate(TRANSOM_Z - 0.6, WAKE_END_Z, fraction)],
    0.75,
  );
  const streaks = [
    createFoamStreak(0.84, 2.1, 1.4, 0.26),
    createFoamStreak(0.66, 3, 6, 0.4),
    createFoamStreak(0.36, 2.2, WAKE_END_Z, 0.44),
    createFoamStreak(0.04, 1.2, 7, 0.3),
    propellerWash,
  ];
  return createLayer(addPortSide(streaks), ([, , z]) => (WAKE_END_Z - z) / (WAKE_END_Z - 1));
}

function createShadow(): SeaLayer {
  const [halfWidth, halfLength] = [1.75, 3.7];
  const ellipse = sampleSurface([0, 0.6, 1], divideRange(0, 2 * Math.PI, 20), (radius, angleRad) => [
    radius * halfWidth * Math.cos(angleRad),
    0,
    radius * halfLength * Math.sin(angleRad),
  ]);
  return createLayer([ellipse], ([x, , z]) => 1 - Math.hypot(x / halfWidth, z / halfLength));
}

/** `shadow` and `wake` are in the boat's axes. The other layers face the camera, so the horizon is level. */
export function buildSeaLayers(): Record<'farWater' | 'nearWater' | 'ripples' | 'shadow' | 'wake', SeaLayer> {
  const plane = sampleSurface([HORIZON_Z, 4, SEA_EXTENT], [-SEA_EXTENT, SEA_EXTENT], (z, x) => [x, 0, z]);
  return {
    farWater: createLayer([plane], ([, , z]) => (z === HORIZON_Z ? 1 : 0.9)),
    nearWater: createLayer([plane], ([, , z]) => (z === HORIZON_Z ? 0 : 0.9)),
    ripples: createLayer(range(RIPPLE_COUNT).map(createRipple), () => 0.3),
    shadow: createShadow(),
    wake: createWake(),
  };
}
