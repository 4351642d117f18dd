import { describeDistance, describeDuration, describeSpeed, type Measurement } from '../../i18n/measurements';
import { translate } from '../../i18n/translate';
import type { Trip } from '../../lib/model/trip';
import type { DateFormatter } from '../../lib/time/dateFormatter';
import type { SpeedUnit } from '../../lib/units/speed';

/** A line that wraps at a large text size must not part "5:30" from "am". */
function formatUnbrokenTime(instant: string, utcOffsetMinutes: number, formatDate: DateFormatter): string {
  return formatDate(instant, utcOffsetMinutes, 'time').replaceAll(' ', '\u00A0');
}

/** "Sat 9 Jan, 2:05 PM · 7 notes" */
export function describeTripDate(trip: Trip, noteCount: number, formatDate: DateFormatter): string {
  const dateTime = translate('trips.dateTime', {
    date: formatDate(trip.startedAt, trip.utcOffsetMinutes, 'shortDate'),
    time: formatUnbrokenTime(trip.startedAt, trip.utcOffsetMinutes, formatDate),
  });
  return noteCount > 0 ? `${dateTime} · ${translate('common.noteCount', { count: noteCount })}` : dateTime;
}

/** "Sat 9 Jan 2027, 2:05 PM – 3:17 PM". The end has a date of its own when it falls on another day. */
export function describeTripPeriod(
  { startedAt, endedAt, utcOffsetMinutes }: Trip,
  formatDate: DateFormatter,
): string {
  const startDate = formatDate(startedAt, utcOffsetMinutes, 'fullDate');
  const start = translate('trips.dateTime', {
    date: startDate,
    time: formatUnbrokenTime(startedAt, utcOffsetMinutes, formatDate),
  });
  if (endedAt === null) return start;

  const time = formatUnbrokenTime(endedAt, utcOffsetMinutes, formatDate);
  const isSameDay = formatDate(endedAt, utcOffsetMinutes, 'fullDate') === startDate;
  const end = isSameDay
    ? time
    : translate('trips.dateTime', { date: formatDate(endedAt, utcOffsetMinutes, 'shortDate'), time });
  return translate('trips.period', { start, end });
}

export type TripTotals = Pick<Trip, 'distanceM' | 'durationS' | 'maxSpeedMps'>;

/** Distance, duration and max speed. */
export function describeTripFigures(trip: TripTotals, unit: SpeedUnit): Measurement[] {
  const maxSpeed = describeSpeed(trip.maxSpeedMps, unit);
  return [
    describeDistance(trip.distanceM, unit),
    describeDuration(trip.durationS),
    { value: maxSpeed.value, unit: translate('trips.maxSpeedUnit', { unit: maxSpeed.unit }) },
  ];
}
