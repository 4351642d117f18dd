import type { Coordinates } from '../../src/lib/geo/coordinates';

interface RouteMark extends Coordinates {
  /** The speed on the leg toward this mark. */
  speedMps: number;
}

/** A closed loop. */
export type BoatRoute = readonly [RouteMark, ...RouteMark[]];

/** Sydney Harbour, from Rose Bay toward Manly and back. */
export const HARBOUR_ROUTE: BoatRoute = [
  { lat: -33.8695, lon: 151.269, speedMps: 4 },
  { lat: -33.8635, lon: 151.2695, speedMps: 10 },
  { lat: -33.862, lon: 151.261, speedMps: 13 },
  { lat: -33.863, lon: 151.252, speedMps: 15 },
  { lat: -33.861, lon: 151.243, speedMps: 12 },
  { lat: -33.856, lon: 151.242, speedMps: 7 },
  { lat: -33.855, lon: 151.249, speedMps: 10 },
  { lat: -33.856, lon: 151.257, speedMps: 14 },
  { lat: -33.849, lon: 151.262, speedMps: 17 },
  { lat: -33.842, lon: 151.27, speedMps: 20.5 },
  { lat: -33.834, lon: 151.274, speedMps: 21 },
  { lat: -33.828, lon: 151.282, speedMps: 18 },
  { lat: -33.8205, lon: 151.2795, speedMps: 13 },
  { lat: -33.8205, lon: 151.27, speedMps: 8 },
  { lat: -33.817, lon: 151.2755, speedMps: 3 },
  { lat: -33.815, lon: 151.285, speedMps: 9 },
  { lat: -33.822, lon: 151.2895, speedMps: 14 },
  { lat: -33.832, lon: 151.285, speedMps: 17 },
  { lat: -33.843, lon: 151.276, speedMps: 18 },
  { lat: -33.85, lon: 151.268, speedMps: 13 },
  { lat: -33.859, lon: 151.271, speedMps: 10 },
  { lat: -33.866, lon: 151.2745, speedMps: 7 },
];
