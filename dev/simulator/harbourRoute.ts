import type { Coordinates } from '../../src/lib/geo/coordinates';

export interface RouteMark extends Coordinates {
  /** The speed on the leg toward this mark. */
  speedMps: number;
}

/** A closed loop. */
export type BoatRoute = readonly [RouteMark, ...RouteMark[]];

/** Sydney Harbour, from Rose Bay toward Manly and back. */
export const HARBOUR_ROUTE: BoatRoute = [
  { lat: -33.8655, lon: 151.2625, speedMps: 4 },
  { lat: -33.8625, lon: 151.2585, speedMps: 9 },
  { lat: -33.8615, lon: 151.2525, speedMps: 13 },
  { lat: -33.8585, lon: 151.2465, speedMps: 15 },
  { lat: -33.8555, lon: 151.2505, speedMps: 9 },
  { lat: -33.8485, lon: 151.2565, speedMps: 17 },
  { lat: -33.8395, lon: 151.2665, speedMps: 20.5 },
  { lat: -33.8295, lon: 151.2735, speedMps: 19 },
  { lat: -33.8195, lon: 151.2755, speedMps: 12 },
  { lat: -33.8165, lon: 151.2795, speedMps: 3 },
  { lat: -33.8235, lon: 151.2815, speedMps: 10 },
  { lat: -33.8335, lon: 151.2745, speedMps: 16 },
  { lat: -33.8445, lon: 151.2675, speedMps: 18 },
  { lat: -33.8515, lon: 151.2605, speedMps: 13 },
  { lat: -33.8595, lon: 151.2635, speedMps: 8 },
];
