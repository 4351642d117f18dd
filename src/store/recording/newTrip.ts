import { toIsoDateTime } from '../../lib/model/fields';
import type { Trip } from '../../lib/model/trip';
import { createDefaultTripName } from '../../lib/places/tripName';
import { completeStatistics, EMPTY_TOTALS } from '../../lib/track/trackStatistics';
import type { StoreContext } from '../storeContext';

/** The record of a trip that starts now. Its statistics are filled in when it is saved. */
export function createNewTrip({ services, formatDate }: StoreContext): Trip {
  const timeMs = services.clock.getTimeMs();
  const start = {
    startedAt: toIsoDateTime(timeMs),
    utcOffsetMinutes: services.clock.getUtcOffsetMinutes(timeMs),
    startPlaceName: null,
  };
  return {
    ...start,
    ...completeStatistics(EMPTY_TOTALS),
    id: services.system.createId(),
    name: createDefaultTripName(start, formatDate),
    endedAt: null,
    status: 'recording',
    origin: 'own',
    sharedCode: null,
    shareExpiresAt: null,
  };
}
