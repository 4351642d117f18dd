import { randomUUID } from 'node:crypto';

import type { MediaNote } from '../../src/lib/model/mediaNote';
import type { Trip } from '../../src/lib/model/trip';
import type { Waypoint } from '../../src/lib/model/waypoint';

export function buildTrip(overrides: Partial<Trip> = {}): Trip {
  return {
    id: randomUUID(),
    name: 'Rose Bay',
    startedAt: '2027-01-09T03:05:00.000Z',
    endedAt: '2027-01-09T04:17:00.000Z',
    utcOffsetMinutes: 660,
    status: 'saved',
    distanceM: 34_077,
    durationS: 4320,
    movingTimeS: 3060,
    maxSpeedMps: 21.2,
    avgSpeedMps: 7.89,
    maxAccelG: 0.38,
    pointCount: 0,
    startPlaceName: 'Rose Bay',
    origin: 'own',
    sharedCode: null,
    shareExpiresAt: null,
    ...overrides,
  };
}

export function buildWaypoint(tripId: string, overrides: Partial<Waypoint> = {}): Waypoint {
  return {
    id: randomUUID(),
    tripId,
    t: '2027-01-09T03:41:00.000Z',
    lat: -33.85,
    lon: 151.26,
    speedMps: 18.52,
    distanceM: 12_000,
    title: '',
    order: 0,
    ...overrides,
  };
}

/** A text note, unless `overrides` say otherwise. */
export function buildNote(waypointId: string, overrides: Partial<MediaNote> = {}): MediaNote {
  return {
    id: randomUUID(),
    waypointId,
    kind: 'text',
    order: 0,
    filePath: null,
    thumbnailPath: null,
    text: 'Glassy water',
    durationS: null,
    waveform: null,
    sizeBytes: 0,
    createdAt: '2027-01-09T03:41:30.000Z',
    ...overrides,
  };
}
