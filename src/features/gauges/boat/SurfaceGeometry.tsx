import type { ReactElement } from 'react';

import type { MeshData } from './surfaces';

export function SurfaceGeometry({ positions, indices }: MeshData): ReactElement {
  return (
    <bufferGeometry ref={(geometry) => geometry?.computeVertexNormals()}>
      <bufferAttribute attach="attributes-position" args={[positions, 3]} />
      <bufferAttribute attach="index" args={[indices, 1]} />
    </bufferGeometry>
  );
}
