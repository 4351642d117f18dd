import { range } from 'd3-array';
import { useMemo, type ReactElement } from 'react';

import { RADIANS_PER_DEGREE } from '../../../lib/motion/attitude';
import { useTheme } from '../../../theme/theme';
import { useLiveReading } from '../useGps';
import { SurfaceGeometry } from './SurfaceGeometry';
import {
  addPortSide,
  divideRange,
  interpolate,
  sampleSurface,
  triangulateSurfaces,
  type Surface,
} from './surfaces';

export const WATER_RADIUS = 3.75;

/** THREE.DoubleSide. A runtime import from three would bundle a second copy of it. */
export const DOUBLE_SIDE = 2;

const FOAM_COLOR = '#FFFFFF';
const FULL_WAKE_SPEED_MPS = 8;
const WAKE_STEP_COUNT = 8;

function createSector(innerRadius: number, outerRadius: number, anglesDeg: number[]): Surface {
  return sampleSurface([innerRadius, outerRadius], anglesDeg, (radius, angleDeg) => [
    radius * Math.sin(angleDeg * RADIANS_PER_DEGREE),
    0,
    radius * Math.cos(angleDeg * RADIANS_PER_DEGREE),
  ]);
}

/** A streak of foam that starts at the hull, widens and ends in a point at the water's edge. */
function createStreak(startX: number, startZ: number, endAngleDeg: number, width: number): Surface {
  const endX = 0.93 * WATER_RADIUS * Math.sin(endAngleDeg * RADIANS_PER_DEGREE);
  const endZ = 0.93 * WATER_RADIUS * Math.cos(endAngleDeg * RADIANS_PER_DEGREE);
  return sampleSurface(divideRange(0, 1, 10), [-0.5, 0.5], (fraction, side) => [
    interpolate(startX, endX, fraction ** 0.8) + side * width * Math.sin(Math.PI * fraction),
    0,
    interpolate(startZ, endZ, fraction),
  ]);
}

function buildWaterMeshes() {
  const circle = divideRange(0, 360, 72);
  const ticks = range(0, 360, 15).map((angleDeg) =>
    createSector(WATER_RADIUS - (angleDeg % 90 === 0 ? 0.42 : 0.18), WATER_RADIUS, [
      angleDeg - 0.3,
      angleDeg + 0.3,
    ]),
  );
  const streaks = [
    createStreak(0.5, -1.9, 50, 0.34),
    createStreak(0.7, -0.9, 35, 0.42),
    createStreak(0.85, 0.9, 22, 0.34),
    createStreak(0.25, 2.2, 8, 0.3),
  ];
  return {
    water: triangulateSurfaces([createSector(0, WATER_RADIUS, circle)]),
    markings: triangulateSurfaces([createSector(WATER_RADIUS - 0.04, WATER_RADIUS, circle), ...ticks]),
    wake: triangulateSurfaces(addPortSide(streaks)),
  };
}

/** Stays level, as the reference for the boat's tilt. The wake grows stronger with speed. */
export function WaterPlane(): ReactElement {
  const { colors, isDark } = useTheme();
  const meshes = useMemo(buildWaterMeshes, []);
  const wakeStrength = useLiveReading(
    ({ speedMps }) =>
      Math.round(Math.min(1, speedMps / FULL_WAKE_SPEED_MPS) * WAKE_STEP_COUNT) / WAKE_STEP_COUNT,
  );
  const layers = [
    { mesh: meshes.water, color: isDark ? colors.tint : colors.mapWater, opacity: 0.88 },
    { mesh: meshes.wake, color: FOAM_COLOR, opacity: (wakeStrength ?? 0) * (isDark ? 0.3 : 0.95) },
    { mesh: meshes.markings, color: colors.mapShoreline, opacity: 0.8 },
  ];

  // The layers share one plane, so they are drawn in order, before the glass, and write no depth.
  return (
    <>
      {layers.map(({ mesh, color, opacity }, index) => (
        <mesh key={index} renderOrder={index - layers.length}>
          <SurfaceGeometry {...mesh} />
          <meshBasicMaterial
            color={color}
            opacity={opacity}
            side={DOUBLE_SIDE}
            transparent
            forceSinglePass
            depthWrite={false}
          />
        </mesh>
      ))}
    </>
  );
}
