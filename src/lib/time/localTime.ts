import { addMinutes } from 'date-fns/addMinutes';

/** Returns a date whose UTC fields are the wall-clock time of `instant` at `utcOffsetMinutes`. */
export function shiftToLocalTime(instant: string | number, utcOffsetMinutes: number): Date {
  return addMinutes(instant, utcOffsetMinutes);
}
