import type { Coordinates } from '../lib/geo/coordinates';
import {
  computeWorldWidthM,
  projectToWorld,
  unprojectFromWorld,
  unwrapLongitude,
  type Bounds,
  type WorldPoint,
} from '../lib/geo/mercator';
import { clampValue } from '../lib/math/clamp';
import type { Size } from '../ui/useLayoutSize';
import type { Viewport } from './mapSurfaceProps';

export const MIN_ZOOM = 1;
export const MAX_ZOOM = 18;
/** A trip at anchor would otherwise fill the map with GPS noise. */
const MAX_FIT_ZOOM = 16;
const WORLD_SIZE_AT_ZOOM_0 = 512;

/** In dp. */
export interface Insets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

/** The map's size, and the edges of it that the camera keeps its subject out of. */
export interface MapFrame {
  size: Size;
  insets: Insets;
}

/** In dp. */
export function computeWorldSize(zoom: number): number {
  return WORLD_SIZE_AT_ZOOM_0 * 2 ** zoom;
}

export function computeMetersPerDp({ center, zoom }: Viewport): number {
  return computeWorldWidthM(center.lat) / computeWorldSize(zoom);
}

function centerOnWorldPoint({ x, y }: WorldPoint, zoom: number, insets: Insets): Viewport {
  const worldSize = computeWorldSize(zoom);
  const center = unprojectFromWorld({
    x: x + (insets.right - insets.left) / 2 / worldSize,
    y: y + (insets.bottom - insets.top) / 2 / worldSize,
  });
  return { center, zoom };
}

/** Puts `position` in the middle of the area inside `insets`. */
export function centerOnPosition(position: Coordinates, zoom: number, insets: Insets): Viewport {
  return centerOnWorldPoint(projectToWorld(position), zoom, insets);
}

export function fitBounds({ west, south, east, north }: Bounds, { size, insets }: MapFrame): Viewport {
  const northWest = projectToWorld({ lat: north, lon: west });
  const southEast = projectToWorld({ lat: south, lon: east });
  const worldSize = Math.min(
    Math.max(1, size.width - insets.left - insets.right) / (southEast.x - northWest.x),
    Math.max(1, size.height - insets.top - insets.bottom) / (southEast.y - northWest.y),
  );
  const zoom = clampValue(Math.log2(worldSize / WORLD_SIZE_AT_ZOOM_0), MIN_ZOOM, MAX_FIT_ZOOM);
  const middle = { x: (northWest.x + southEast.x) / 2, y: (northWest.y + southEast.y) / 2 };
  return centerOnWorldPoint(middle, zoom, insets);
}

/** The distance on screen from the center of `viewport` to `position`, in dp. */
export function measureDistanceFromCenter({ center, zoom }: Viewport, position: Coordinates): number {
  const start = projectToWorld(center);
  const end = projectToWorld({ lat: position.lat, lon: unwrapLongitude(position.lon, center.lon) });
  return Math.hypot(end.x - start.x, end.y - start.y) * computeWorldSize(zoom);
}
