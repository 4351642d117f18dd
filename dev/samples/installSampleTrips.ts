import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import { toIsoDateTime } from '../../src/lib/model/fields';
import type { TrackPoint } from '../../src/lib/model/trackPoint';
import { computeTrackStatistics } from '../../src/lib/track/trackStatistics';
import { GRAVITY_MPS2 } from '../../src/lib/units/speed';
import { writeTrackPoints } from '../../src/storage/trackRepository';
import type { Runtime } from '../../src/store/runtime';
import { createBoatState, stepBoat } from '../simulator/boatModel';
import { scenarioSchema } from '../simulator/scenario';
import { SAMPLE_TRIPS, type SampleTrip } from './sampleTrips';

const SYDNEY_SUMMER_OFFSET_MINUTES = 660;

function simulateTrack(
  { route, markCount, pausedMarkIndex = Infinity }: SampleTrip,
  startTimeMs: number,
): TrackPoint[] {
  const controls = scenarioSchema.parse({ boat: 'route' });
  const points: TrackPoint[] = [];
  let boat = { ...createBoatState(controls, route), speedMps: 0 };
  for (let elapsedS = 0; boat.markIndex <= markCount; elapsedS++) {
    if (boat.markIndex !== pausedMarkIndex) {
      points.push({
        timestampMs: startTimeMs + elapsedS * 1000,
        segmentIndex: boat.markIndex > pausedMarkIndex ? 1 : 0,
        lat: boat.lat,
        lon: boat.lon,
        // A real throttle and real waves never hold one speed.
        speedMps: boat.speedMps * (1 + 0.025 * Math.sin(elapsedS / 9) + 0.015 * Math.sin(elapsedS / 3.7)),
        courseDeg: boat.courseDeg,
        accuracyM: 4,
        accelG: boat.accelerationMps2 / GRAVITY_MPS2,
        rollDeg: null,
        pitchDeg: null,
      });
    }
    boat = stepBoat(boat, controls, 1, route);
  }
  return points;
}

export async function installSampleTrips({ services, database, overviews, trips }: Runtime): Promise<void> {
  const offsetMs = SYDNEY_SUMMER_OFFSET_MINUTES * millisecondsInMinute;
  const localMidnightMs =
    Math.floor((services.clock.getTimeMs() + offsetMs) / millisecondsInDay) * millisecondsInDay - offsetMs;

  for (const sample of SAMPLE_TRIPS) {
    const { id, name, origin, startPlaceName } = sample;
    const startTimeMs =
      localMidnightMs -
      sample.ageDays * millisecondsInDay +
      Math.round(sample.startHour * millisecondsInHour);
    const points = simulateTrack(sample, startTimeMs);
    await writeTrackPoints(database, id, points);
    await overviews.writeOverview(id, points);
    await trips.addTrip({
      ...computeTrackStatistics(points),
      id,
      name,
      origin,
      startPlaceName,
      startedAt: toIsoDateTime(startTimeMs),
      endedAt: toIsoDateTime(points.at(-1)?.timestampMs ?? startTimeMs),
      utcOffsetMinutes: SYDNEY_SUMMER_OFFSET_MINUTES,
      status: 'saved',
      sharedCode: null,
      shareExpiresAt: null,
    });
  }
}
