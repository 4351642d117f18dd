import { degreesToRadians } from '@turf/helpers';
import { range } from 'd3-array';
import type { Feature, FeatureCollection, MultiLineString, Position } from 'geojson';

import { MAX_MERCATOR_LATITUDE } from '../lib/geo/mercator';
import type { Size } from '../ui/useLayoutSize';
import { computeWorldSize } from './camera';
import type { Viewport } from './mapSurfaceProps';

/** Arcseconds between major lines: the round values of a nautical chart. Each divides 180°. */
const MAJOR_STEPS = [1, 2, 5, 10, 15, 30]
  .flatMap((step) => [step, step * 60, step * 3600])
  .sort((a, b) => a - b);
const MIN_MAJOR_SPACING = 96;
const MINOR_CELLS_PER_MAJOR = 5;
/** The grid reaches this many map sizes from the center, so that a pan does not outrun it. */
const REACH = 1.25;

/** One axis, in major steps from the equator or from the prime meridian. */
interface GridAxis {
  stepDeg: number;
  firstIndex: number;
  lastIndex: number;
}

export interface GridExtent {
  lat: GridAxis;
  lon: GridAxis;
}

function selectAxis(centerDeg: number, degreesPerDp: number, length: number, limitDeg: number): GridAxis {
  const minStep = MIN_MAJOR_SPACING * degreesPerDp * 3600;
  const stepDeg = (MAJOR_STEPS.find((step) => step >= minStep) ?? 30 * 3600) / 3600;
  const centerIndex = Math.round(centerDeg / stepDeg);
  const stepCount = Math.ceil(Math.min(length * REACH * degreesPerDp, limitDeg) / stepDeg);
  return { stepDeg, firstIndex: centerIndex - stepCount, lastIndex: centerIndex + stepCount };
}

/** Snaps to the major lines, so the result changes only when the center crosses a cell or the zoom changes. */
export function selectGridExtent({ center, zoom }: Viewport, size: Size): GridExtent {
  const lonDegreesPerDp = 360 / computeWorldSize(zoom);
  const latDegreesPerDp = lonDegreesPerDp * Math.cos(degreesToRadians(center.lat));
  return {
    lat: selectAxis(center.lat, latDegreesPerDp, size.height, 180),
    lon: selectAxis(center.lon, lonDegreesPerDp, size.width, 180),
  };
}

function listLineDegrees({ stepDeg, firstIndex, lastIndex }: GridAxis, isMajor: boolean): number[] {
  return range(firstIndex * MINOR_CELLS_PER_MAJOR, lastIndex * MINOR_CELLS_PER_MAJOR)
    .filter((index) => (index % MINOR_CELLS_PER_MAJOR === 0) === isMajor)
    .map((index) => Number(((index * stepDeg) / MINOR_CELLS_PER_MAJOR).toFixed(7)));
}

export function buildGridFeatures({ lat, lon }: GridExtent): FeatureCollection<MultiLineString> {
  const south = Math.max(lat.firstIndex * lat.stepDeg, -MAX_MERCATOR_LATITUDE);
  const north = Math.min(lat.lastIndex * lat.stepDeg, MAX_MERCATOR_LATITUDE);
  const west = lon.firstIndex * lon.stepDeg;
  const east = lon.lastIndex * lon.stepDeg;

  function buildFeature(isMajor: boolean): Feature<MultiLineString> {
    const meridians = listLineDegrees(lon, isMajor).map((degrees): Position[] => [
      [degrees, south],
      [degrees, north],
    ]);
    const parallels = listLineDegrees(lat, isMajor)
      .filter((degrees) => Math.abs(degrees) <= MAX_MERCATOR_LATITUDE)
      .map((degrees): Position[] => [
        [west, degrees],
        [east, degrees],
      ]);
    return {
      type: 'Feature',
      properties: { isMajor },
      geometry: { type: 'MultiLineString', coordinates: [...meridians, ...parallels] },
    };
  }

  return { type: 'FeatureCollection', features: [buildFeature(false), buildFeature(true)] };
}
