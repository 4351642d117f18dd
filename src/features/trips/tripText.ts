import { translate } from '../../i18n/translate';
import type { Trip } from '../../lib/model/trip';
import type { DateFormatter } from '../../lib/time/dateFormatter';

/** "Sat 9 Jan, 2:05 PM · 7 notes" */
export function describeTripDate(trip: Trip, noteCount: number, formatDate: DateFormatter): string {
  const dateTime = translate('trips.dateTime', {
    date: formatDate(trip.startedAt, trip.utcOffsetMinutes, 'shortDate'),
    time: formatDate(trip.startedAt, trip.utcOffsetMinutes, 'time'),
  });
  return noteCount > 0 ? `${dateTime} · ${translate('common.noteCount', { count: noteCount })}` : dateTime;
}
