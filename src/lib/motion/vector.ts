import type { DeviceVector } from '../model/sensorReadings';

export const ZERO_VECTOR: DeviceVector = { x: 0, y: 0, z: 0 };

export function addVectors(a: DeviceVector, b: DeviceVector): DeviceVector {
  return { x: a.x + b.x, y: a.y + b.y, z: a.z + b.z };
}

export function subtractVectors(a: DeviceVector, b: DeviceVector): DeviceVector {
  return { x: a.x - b.x, y: a.y - b.y, z: a.z - b.z };
}

export function scaleVector({ x, y, z }: DeviceVector, factor: number): DeviceVector {
  return { x: x * factor, y: y * factor, z: z * factor };
}

export function computeDotProduct(a: DeviceVector, b: DeviceVector): number {
  return a.x * b.x + a.y * b.y + a.z * b.z;
}

export function computeCrossProduct(a: DeviceVector, b: DeviceVector): DeviceVector {
  return { x: a.y * b.z - a.z * b.y, y: a.z * b.x - a.x * b.z, z: a.x * b.y - a.y * b.x };
}

export function computeMagnitude(vector: DeviceVector): number {
  return Math.sqrt(computeDotProduct(vector, vector));
}

/** The zero vector is returned unchanged. */
export function normalizeVector(vector: DeviceVector): DeviceVector {
  return scaleVector(vector, 1 / (computeMagnitude(vector) || 1));
}

/** Returns the component of `vector` that is perpendicular to `normal`, which may have any length. */
export function projectOntoPlane(vector: DeviceVector, normal: DeviceVector): DeviceVector {
  const unitNormal = normalizeVector(normal);
  return subtractVectors(vector, scaleVector(unitNormal, computeDotProduct(vector, unitNormal)));
}

/** `vectors` must not be empty. */
export function computeMeanVector(vectors: readonly DeviceVector[]): DeviceVector {
  const sum = { ...ZERO_VECTOR };
  for (const { x, y, z } of vectors) {
    sum.x += x;
    sum.y += y;
    sum.z += z;
  }
  return scaleVector(sum, 1 / vectors.length);
}
