import type { Trip } from '../model/trip';
import { toSearchKey } from '../text/searchKey';
import { shiftToLocalTime } from '../time/localTime';

/** A month row carries the newest trip of its month. */
export interface TripListRow {
  type: 'month' | 'trip';
  trip: Trip;
}

/** Trips are immutable, so what is derived from one stays valid for the life of the object. */
function memoizeByTrip<Value>(deriveValue: (trip: Trip) => Value): (trip: Trip) => Value {
  const valuesByTrip = new WeakMap<Trip, Value>();
  return (trip) => {
    let value = valuesByTrip.get(trip);
    if (value === undefined) valuesByTrip.set(trip, (value = deriveValue(trip)));
    return value;
  };
}

const getNameKey = memoizeByTrip(({ name }) => toSearchKey(name));

/** Months since year 0, in the time zone of the trip. */
const getMonthIndex = memoizeByTrip(({ startedAt, utcOffsetMinutes }) => {
  const localDate = shiftToLocalTime(startedAt, utcOffsetMinutes);
  return localDate.getUTCFullYear() * 12 + localDate.getUTCMonth();
});

export function selectSavedTrips(trips: readonly Trip[]): Trip[] {
  return trips.filter(({ status }) => status === 'saved');
}

/** Keeps the trips whose name holds every word of `query`, in any order, ignoring case and accents. */
export function searchTrips(trips: readonly Trip[], query: string): readonly Trip[] {
  const words = toSearchKey(query).match(/\S+/g) ?? [];
  return words.reduce((matches, word) => matches.filter((trip) => getNameKey(trip).includes(word)), trips);
}

/** Inserts a month row wherever the month changes. */
export function buildTripListRows(trips: readonly Trip[]): TripListRow[] {
  const rows: TripListRow[] = [];
  let previousMonthIndex: number | null = null;
  for (const trip of trips) {
    const monthIndex = getMonthIndex(trip);
    if (monthIndex !== previousMonthIndex) rows.push({ type: 'month', trip });
    rows.push({ type: 'trip', trip });
    previousMonthIndex = monthIndex;
  }
  return rows;
}
