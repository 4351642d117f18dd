import { range } from 'd3-array';
import { vec3 } from 'gl-matrix';

/** Metres: x to starboard, y up from the waterline, z aft. */
export type Point = [x: number, y: number, z: number];

/** A grid of points with rows of equal length. It is shaded smoothly, so a crease needs two surfaces. */
export type Surface = Point[][];

export interface MeshData {
  positions: Float32Array;
  indices: Uint16Array;
}

const TUBE_SIDE_COUNT = 3;
/** A smaller radius covers a few pixels, so one smoothly shaded bevel suffices. */
const MAX_BEVEL_RADIUS = 0.1;

export function interpolate(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction;
}

/** Returns `stepCount + 1` evenly spaced values from `start` to `end`. */
export function divideRange(start: number, end: number, stepCount: number): number[] {
  return range(stepCount + 1).map((index) => interpolate(start, end, index / stepCount));
}

export function sampleSurface(
  rows: number[],
  columns: number[],
  locatePoint: (row: number, column: number) => Point,
): Surface {
  return rows.map((row) => columns.map((column) => locatePoint(row, column)));
}

/** Returns each starboard surface and its mirror image to port. */
export function addPortSide(surfaces: Surface[]): Surface[] {
  return surfaces.flatMap((surface) => [
    surface,
    surface.map((row) => row.map(([x, y, z]): Point => [-x, y, z])),
  ]);
}

/** `path` must never run straight along `referenceAxis`, which orients the cross-sections. */
export function createTube(path: Point[], radius: number, referenceAxis: Point = [0, 1, 0]): Surface {
  return path.map((center, index) => {
    const tangent = vec3.subtract(vec3.create(), path[index + 1] ?? center, path[index - 1] ?? center);
    const normal = vec3.normalize(vec3.create(), vec3.cross(vec3.create(), tangent, referenceAxis));
    const binormal = vec3.normalize(vec3.create(), vec3.cross(vec3.create(), tangent, normal));
    return divideRange(0, 2 * Math.PI, TUBE_SIDE_COUNT).map((angleRad) => {
      const point: Point = [...center];
      vec3.scaleAndAdd(point, point, normal, radius * Math.cos(angleRad));
      vec3.scaleAndAdd(point, point, binormal, radius * Math.sin(angleRad));
      return point;
    });
  });
}

interface RoundedBox {
  center: Point;
  size: Point;
  radius: number;
  /** Metres aft per metre of height. */
  rake?: number;
}

/** A sphere of `radius` whose eight octants are moved out to the corners of the box. */
export function createRoundedBox({ center, size, radius, rake = 0 }: RoundedBox): Surface {
  const cornerStepCount = radius > MAX_BEVEL_RADIUS ? 3 : 1;
  const listQuadrantAngles = (quadrant: number): { angleRad: number; midAngleRad: number }[] =>
    divideRange(quadrant, quadrant + 1, cornerStepCount).map((quarterTurns) => ({
      angleRad: (quarterTurns * Math.PI) / 2,
      midAngleRad: ((quadrant + 0.5) * Math.PI) / 2,
    }));
  const latitudes = [-1, 0].flatMap(listQuadrantAngles);
  const longitudes = [0, 1, 2, 3, 4].flatMap(listQuadrantAngles).slice(0, -cornerStepCount);
  const offsetToCorner = (length: number, direction: number): number =>
    Math.sign(direction) * (length / 2 - radius);

  const rings = latitudes.map((latitude) =>
    longitudes.map(({ angleRad, midAngleRad }): Point => {
      const ringRadius = radius * Math.cos(latitude.angleRad);
      const x = offsetToCorner(size[0], Math.cos(midAngleRad)) + ringRadius * Math.cos(angleRad);
      const y = offsetToCorner(size[1], latitude.midAngleRad) + radius * Math.sin(latitude.angleRad);
      const z = offsetToCorner(size[2], Math.sin(midAngleRad)) + ringRadius * Math.sin(angleRad);
      return [center[0] + x, center[1] + y, center[2] + z + rake * y];
    }),
  );
  const createCap = (y: number): Point[] =>
    longitudes.map(() => [center[0], center[1] + y, center[2] + rake * y]);
  return [createCap(-size[1] / 2), ...rings, createCap(size[1] / 2)];
}

/** Joins the surfaces into one indexed triangle list, so that they cost one draw call. */
export function triangulateSurfaces(surfaces: Surface[]): MeshData {
  const positions: number[] = [];
  const indices: number[] = [];
  for (const surface of surfaces) {
    surface.forEach((row, rowIndex) =>
      row.forEach((point, columnIndex) => {
        const index = positions.length / 3;
        const previousRowIndex = index - row.length;
        positions.push(...point);
        if (rowIndex === 0 || columnIndex === 0) return;
        indices.push(index, index - 1, previousRowIndex, previousRowIndex, index - 1, previousRowIndex - 1);
      }),
    );
  }
  return { positions: new Float32Array(positions), indices: new Uint16Array(indices) };
}
