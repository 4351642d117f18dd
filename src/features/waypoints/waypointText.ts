import { translate } from '../../i18n/translate';
import type { WaypointEntry } from '../../lib/waypoints/waypointEntry';

/** An untitled waypoint goes by its number. */
export function getWaypointTitle({ title, number }: Pick<WaypointEntry, 'title' | 'number'>): string {
  return title || translate('common.waypointNumber', { number });
}
