import { Canvas, useThree } from '@react-three/fiber';
import type { ReactElement } from 'react';

import { RADIANS_PER_DEGREE } from '../../../lib/motion/attitude';
import { useTheme } from '../../../theme/theme';
import { Runabout } from './Runabout';
import { WATER_RADIUS, WaterPlane } from './WaterPlane';

/** From above the starboard quarter, where both roll and pitch show and starboard is to the right. */
const CAMERA = { position: [0, 7, 17], fov: 20, near: 5, far: 40 } as const;
const YAW_RAD = -48 * RADIANS_PER_DEGREE;
/** The extent of the scene in metres, with room for the bow to rise. */
const SCENE_SIZE = { width: 2.08 * WATER_RADIUS, height: 4.9 };
const SCENE_CENTER_Y = 0.55;

function BoatScene(): ReactElement {
  const { colors } = useTheme();
  const scale = useThree(({ viewport }) =>
    Math.min(viewport.width / SCENE_SIZE.width, viewport.height / SCENE_SIZE.height),
  );
  return (
    <>
      <color attach="background" args={[colors.surface]} />
      <hemisphereLight args={['#FFFFFF', '#7E9BB8', 1.7]} />
      <directionalLight position={[6, 9, 5]} intensity={1.55} />
      <group scale={scale} position-y={-SCENE_CENTER_Y * scale} rotation-y={YAW_RAD}>
        <Runabout />
        <WaterPlane />
      </group>
    </>
  );
}

export function BoatCanvas(): ReactElement {
  return (
    <Canvas flat frameloop="demand" camera={CAMERA} gl={{ powerPreference: 'low-power' }}>
      <BoatScene />
    </Canvas>
  );
}
