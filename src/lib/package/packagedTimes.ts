import { millisecondsInMinute } from 'date-fns/constants';
import * as z from 'zod';

import { dateTimeSchema, toIsoDateTime } from '../model/fields';

/** Ends in `Z` or in a UTC offset. */
export const offsetDateTimeSchema = z.iso.datetime({ offset: true });

/** Converts to UTC, the form that records are stored in. */
export const packagedTimeSchema = offsetDateTimeSchema
  .transform((text) => toIsoDateTime(Date.parse(text)))
  .pipe(dateTimeSchema);

/** Returns a toIsoDateTime for the integer timestamps of a track. It formats each minute only once. */
export function createTimeFormatter(): (timestampMs: number) => string {
  let minuteStartMs = -Infinity;
  let minuteText = '';
  return (timestampMs) => {
    if (timestampMs < minuteStartMs || timestampMs >= minuteStartMs + millisecondsInMinute) {
      minuteStartMs = Math.floor(timestampMs / millisecondsInMinute) * millisecondsInMinute;
      minuteText = toIsoDateTime(minuteStartMs).slice(0, -'00.000Z'.length);
    }
    const digits = `${timestampMs - minuteStartMs}`.padStart(5, '0');
    return `${minuteText}${digits.slice(0, 2)}.${digits.slice(2)}Z`;
  };
}
