import type { Trip } from '../../src/lib/model/trip';
import { HARBOUR_ROUTE, type BoatRoute } from '../simulator/harbourRoute';
import { SAMPLE_TRIP_IDS } from './sampleIds';

export interface SampleTrip extends Pick<Trip, 'id' | 'name' | 'origin' | 'startPlaceName'> {
  ageDays: number;
  /** Local time. */
  startHour: number;
  route: BoatRoute;
  /** The trip ends after passing this many marks; more than the route has means further laps. */
  markCount: number;
  /** The recording pauses on the leg toward this mark. */
  pausedMarkIndex?: number;
}

export const SAMPLE_TRIPS: readonly SampleTrip[] = [
  {
    id: SAMPLE_TRIP_IDS.harbour,
    name: 'Harbour run to the Heads',
    origin: 'own',
    startPlaceName: 'Rose Bay',
    ageDays: 1,
    startHour: 14.1,
    route: HARBOUR_ROUTE,
    markCount: 19,
  },
  {
    id: SAMPLE_TRIP_IDS.wakeSet,
    name: 'Sunrise wake set',
    origin: 'received',
    startPlaceName: 'Botany',
    ageDays: 7,
    startHour: 6.2,
    route: [
      { lat: -33.992, lon: 151.165, speedMps: 5 },
      { lat: -33.985, lon: 151.178, speedMps: 9.5 },
      { lat: -33.989, lon: 151.197, speedMps: 10.5 },
      { lat: -33.995, lon: 151.193, speedMps: 3 },
      { lat: -33.983, lon: 151.167, speedMps: 11.5 },
      { lat: -33.979, lon: 151.172, speedMps: 4 },
      { lat: -33.995, lon: 151.183, speedMps: 10 },
    ],
    markCount: 8,
  },
  {
    id: SAMPLE_TRIP_IDS.reef,
    name: 'Kingfish at the reef',
    origin: 'own',
    startPlaceName: 'Watsons Bay',
    ageDays: 13,
    startHour: 5.5,
    route: [
      { lat: -33.842, lon: 151.279, speedMps: 8 },
      { lat: -33.832, lon: 151.3, speedMps: 9 },
      { lat: -33.8, lon: 151.335, speedMps: 14.5 },
      { lat: -33.765, lon: 151.345, speedMps: 13 },
      { lat: -33.758, lon: 151.356, speedMps: 1.2 },
      { lat: -33.77, lon: 151.372, speedMps: 3 },
      { lat: -33.79, lon: 151.378, speedMps: 2.5 },
      { lat: -33.83, lon: 151.35, speedMps: 12 },
      { lat: -33.84, lon: 151.305, speedMps: 14 },
    ],
    markCount: 9,
    pausedMarkIndex: 5,
  },
  {
    id: SAMPLE_TRIP_IDS.slalom,
    name: 'Slalom practice',
    origin: 'own',
    startPlaceName: 'Penrith',
    ageDays: 22,
    startHour: 9.25,
    route: [
      { lat: -33.722, lon: 150.668, speedMps: 6 },
      { lat: -33.716, lon: 150.672, speedMps: 12 },
      { lat: -33.724, lon: 150.687, speedMps: 16 },
      { lat: -33.717, lon: 150.69, speedMps: 5 },
      { lat: -33.724, lon: 150.675, speedMps: 15 },
    ],
    markCount: 16,
  },
];
