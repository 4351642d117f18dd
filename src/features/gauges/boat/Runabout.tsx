import { useThree } from '@react-three/fiber';
import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import type { Group } from 'three';

import { useRuntime } from '../../../hooks/useRuntime';
import { RADIANS_PER_DEGREE, type Attitude } from '../../../lib/motion/attitude';
import { followAttitude } from './followAttitude';
import { COCKPIT } from './hullShape';
import { BOAT_COLORS, DOUBLE_SIDE } from './materials';
import { buildRunaboutMeshes } from './runaboutModel';

/** The distance of the cockpit's aft and fore ends from the pivot. */
const COCKPIT_REACH = { aft: 1.75, fore: 0.9 };
const MIN_FREEBOARD = 0.04;
/** With more pitch than this, the bow would leave the frame at full size. */
const MAX_FULL_SIZE_PITCH_RAD = 10 * RADIANS_PER_DEGREE;

/** Also raises the boat to keep the water plane out of its cockpit, and shrinks it to stay in the frame. */
function poseBoat(boat: Group, { rollDeg, pitchDeg }: Attitude): void {
  const rollRad = rollDeg * RADIANS_PER_DEGREE;
  const pitchRad = pitchDeg * RADIANS_PER_DEGREE;
  const rolledFloorY = COCKPIT.floorY * Math.cos(rollRad) - COCKPIT.halfWidth * Math.abs(Math.sin(rollRad));
  const lowestEndZ = pitchRad > 0 ? COCKPIT_REACH.aft : -COCKPIT_REACH.fore;
  const lowestFloorY = rolledFloorY * Math.cos(pitchRad) - lowestEndZ * Math.sin(pitchRad);
  const excessPitchRad = Math.max(0, Math.abs(pitchRad) - MAX_FULL_SIZE_PITCH_RAD);
  const scale = 1 / (1 + 1.6 * Math.sin(excessPitchRad));
  boat.rotation.set(pitchRad, 0, -rollRad);
  boat.position.setY(scale * Math.max(0, MIN_FREEBOARD - lowestFloorY));
  boat.scale.setScalar(scale);
}

/** Follows the attitude outside React, and requests a frame only when it has moved. */
export function Runabout(): ReactElement {
  const { motion } = useRuntime();
  const requestFrame = useThree((three) => three.invalidate);
  const isMotionReduced = useReducedMotion();
  const meshes = useMemo(buildRunaboutMeshes, []);
  const boatRef = useRef<Group>(null);

  useEffect(
    () =>
      followAttitude(motion.state, isMotionReduced, (attitude) => {
        if (boatRef.current) poseBoat(boatRef.current, attitude);
        requestFrame();
      }),
    [motion, isMotionReduced, requestFrame],
  );

  return (
    <group ref={boatRef}>
      {meshes.map(({ material, positions, indices }) => (
        <mesh key={material}>
          <bufferGeometry ref={(geometry) => geometry?.computeVertexNormals()}>
            <bufferAttribute attach="attributes-position" args={[positions, 3]} />
            <bufferAttribute attach="index" args={[indices, 1]} />
          </bufferGeometry>
          <meshLambertMaterial
            color={BOAT_COLORS[material]}
            side={DOUBLE_SIDE}
            transparent={material === 'glass'}
            opacity={material === 'glass' ? 0.55 : 1}
            forceSinglePass
          />
        </mesh>
      ))}
    </group>
  );
}
