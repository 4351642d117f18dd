import { convertLength } from '@turf/helpers';

import { computeDistanceM, normalizeSignedDegrees, type Coordinates } from '../geo/coordinates';

const MAX_DISTANCE_M = 30_000;
const SEARCH_RADIUS_DEG = convertLength(MAX_DISTANCE_M, 'meters', 'degrees');

interface PlaceRow extends Coordinates {
  name: string;
  nextOffset: number;
}

function parseRow(placeList: string, offset: number): PlaceRow {
  const lineBreakOffset = placeList.indexOf('\n', offset);
  const endOffset = lineBreakOffset === -1 ? placeList.length : lineBreakOffset;
  const [name = '', lat, lon] = placeList.slice(offset, endOffset).split('\t');
  return { name, lat: Number(lat), lon: Number(lon), nextOffset: endOffset + 1 };
}

/** Binary search in the text itself, which spares parsing 86,000 rows. */
function findFirstRowOffset(placeList: string, minLat: number): number {
  let lowOffset = parseRow(placeList, 0).nextOffset;
  let highOffset = placeList.length;
  while (lowOffset < highOffset) {
    const rowOffset = placeList.lastIndexOf('\n', Math.floor((lowOffset + highOffset) / 2) - 1) + 1;
    const row = parseRow(placeList, rowOffset);
    if (row.lat < minLat) lowOffset = row.nextOffset;
    else highOffset = rowOffset;
  }
  return lowOffset;
}

/**
 * Returns the nearest name within 30 km, or null. `placeList` is a header row, then rows of name, lat and
 * lon separated by tabs, in ascending order of lat.
 */
export function findNearestPlaceName(placeList: string, position: Coordinates): string | null {
  const maxLonDifferenceDeg = (2 * SEARCH_RADIUS_DEG) / Math.cos((position.lat * Math.PI) / 180);
  let nearest: { name: string | null; distanceM: number } = { name: null, distanceM: MAX_DISTANCE_M };
  let offset = findFirstRowOffset(placeList, position.lat - SEARCH_RADIUS_DEG);
  while (offset < placeList.length) {
    const row = parseRow(placeList, offset);
    if (row.lat > position.lat + SEARCH_RADIUS_DEG) break;
    offset = row.nextOffset;
    if (Math.abs(normalizeSignedDegrees(row.lon - position.lon)) > maxLonDifferenceDeg) continue;
    const distanceM = computeDistanceM(position, row);
    if (distanceM <= nearest.distanceM) nearest = { name: row.name, distanceM };
  }
  return nearest.name;
}
