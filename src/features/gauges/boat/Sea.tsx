import { useMemo, type ReactElement } from 'react';

import { useTheme } from '../../../theme/theme';
import { useLiveReading } from '../useGps';
import { DOUBLE_SIDE, getSeaColors } from './materials';
import { buildSeaLayers, type SeaLayer } from './seaModel';

const FULL_WAKE_SPEED_MPS = 8;
/** Each step costs a frame, so the wake ignores smaller changes of speed. */
const WAKE_STEP_COUNT = 8;

interface LayerMeshProps {
  layer: SeaLayer;
  color: string;
  /** Negative, so that the layer is drawn before the windscreen. */
  renderOrder: number;
  opacity?: number;
}

/** The layers share one plane, so they write no depth and are drawn in a fixed order. */
function LayerMesh({ layer, color, renderOrder, opacity = 1 }: LayerMeshProps): ReactElement {
  return (
    <mesh renderOrder={renderOrder}>
      <bufferGeometry>
        <bufferAttribute attach="attributes-position" args={[layer.positions, 3]} />
        <bufferAttribute attach="attributes-color" args={[layer.colors, 4]} />
        <bufferAttribute attach="index" args={[layer.indices, 1]} />
      </bufferGeometry>
      <meshBasicMaterial
        color={color}
        opacity={opacity}
        side={DOUBLE_SIDE}
        depthWrite={false}
        vertexColors
        transparent
        forceSinglePass
      />
    </mesh>
  );
}

function computeWakeOpacity(speedMps: number): number {
  return Math.round(Math.min(1, speedMps / FULL_WAKE_SPEED_MPS) * WAKE_STEP_COUNT) / WAKE_STEP_COUNT;
}

/** Stays level, as the reference for the boat's tilt. The wake grows stronger with speed. */
export function Sea({ boatYawRad }: { boatYawRad: number }): ReactElement {
  const colors = getSeaColors(useTheme().isDark);
  const layers = useMemo(buildSeaLayers, []);
  const wakeOpacity = useLiveReading(({ speedMps }) => computeWakeOpacity(speedMps)) ?? 0;
  return (
    <>
      <LayerMesh layer={layers.farWater} color={colors.farWater} renderOrder={-5} />
      <LayerMesh layer={layers.nearWater} color={colors.nearWater} renderOrder={-4} />
      <LayerMesh layer={layers.ripples} color={colors.foam} renderOrder={-3} />
      <group rotation-y={boatYawRad}>
        <LayerMesh layer={layers.shadow} color={colors.shadow} renderOrder={-2} opacity={0.8} />
        <LayerMesh layer={layers.wake} color={colors.foam} renderOrder={-1} opacity={wakeOpacity} />
      </group>
    </>
  );
}
