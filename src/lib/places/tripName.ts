import { MAX_NAME_LENGTH } from '../model/fields';
import type { Trip } from '../model/trip';
import { truncateCharacters } from '../text/graphemes';
import type { DateFormatter } from '../time/dateFormatter';

/** "Manly, 9 Jan", or the full date alone when no place is near. */
export function createDefaultTripName(
  {
    startPlaceName,
    startedAt,
    utcOffsetMinutes,
  }: Pick<Trip, 'startPlaceName' | 'startedAt' | 'utcOffsetMinutes'>,
  formatDate: DateFormatter,
): string {
  if (startPlaceName === null) return formatDate(startedAt, utcOffsetMinutes, 'fullDate');
  const suffix = `, ${formatDate(startedAt, utcOffsetMinutes, 'dayMonth')}`;
  return truncateCharacters(startPlaceName, MAX_NAME_LENGTH - suffix.length) + suffix;
}
