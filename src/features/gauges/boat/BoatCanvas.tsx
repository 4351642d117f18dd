import { Canvas, useThree } from '@react-three/fiber';
import type { ReactElement } from 'react';

import { RADIANS_PER_DEGREE } from '../../../lib/motion/attitude';
import { useTheme } from '../../../theme/theme';
import { getSeaColors } from './materials';
import { Runabout } from './Runabout';
import { Sea } from './Sea';

const CAMERA = { position: [0, 4.5, 17], fov: 14, near: 5, far: 60 } as const;
/** Shows the starboard quarter, where both roll and pitch can be seen and starboard is to the right. */
const BOAT_YAW_RAD = -57 * RADIANS_PER_DEGREE;
/** The area around the boat that stays in view, in metres, with room for the bow to rise. */
const SCENE_SIZE = { width: 7.6, height: 3.5 };
const SCENE_CENTER_Y = 0.62;

function BoatScene(): ReactElement {
  const { sky } = getSeaColors(useTheme().isDark);
  const scale = useThree(({ viewport }) =>
    Math.min(viewport.width / SCENE_SIZE.width, viewport.height / SCENE_SIZE.height),
  );
  return (
    <>
      <color attach="background" args={[sky]} />
      <hemisphereLight args={['#FFFFFF', '#8FB0CF', 1.9]} />
      <directionalLight position={[3, 9, 7]} intensity={1.45} />
      <group scale={scale} position-y={-SCENE_CENTER_Y * scale}>
        <group rotation-y={BOAT_YAW_RAD}>
          <Runabout />
        </group>
        <Sea boatYawRad={BOAT_YAW_RAD} />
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
