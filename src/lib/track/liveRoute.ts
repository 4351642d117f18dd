import type { RoutePoint } from '../overview/routePoint';
import { simplifyRoute } from '../overview/simplifyRoute';

const MAX_TAIL_POINT_COUNT = 60;
/** What a full tail keeps when it joins the recent part. */
const FOLDED_TAIL_POINT_COUNT = 20;
const MAX_RECENT_POINT_COUNT = 240;
const MAX_HISTORY_POINT_COUNT = 2400;
/** Leaves room for several recent parts, so that the whole history is simplified only rarely. */
const COMPACTED_HISTORY_POINT_COUNT = 1600;

/**
 * A growing route in three parts, because the map receives a changed part whole. The longer a part, the more
 * rarely it changes. Each begins with the last point of the one before.
 */
export interface LiveRoute {
  /** The simplified route from the start. It changes when `recent` is full. */
  history: readonly RoutePoint[];
  /** Simplified too. It changes when `tail` is full. */
  recent: readonly RoutePoint[];
  /** Every point since. */
  tail: readonly RoutePoint[];
}

export const EMPTY_LIVE_ROUTE: LiveRoute = { history: [], recent: [], tail: [] };

function joinParts(earlier: readonly RoutePoint[], later: readonly RoutePoint[]): RoutePoint[] {
  return earlier.slice(0, -1).concat(later);
}

function startAfterHistory(history: readonly RoutePoint[]): LiveRoute {
  return { history, recent: history.slice(-1), tail: history.slice(-1) };
}

export function createLiveRoute(points: readonly RoutePoint[]): LiveRoute {
  return startAfterHistory(simplifyRoute(points, COMPACTED_HISTORY_POINT_COUNT));
}

export function extendLiveRoute(route: LiveRoute, point: RoutePoint): LiveRoute {
  const tail = [...route.tail, point];
  if (tail.length < MAX_TAIL_POINT_COUNT) return { ...route, tail };
  const recent = joinParts(route.recent, simplifyRoute(tail, FOLDED_TAIL_POINT_COUNT));
  if (recent.length < MAX_RECENT_POINT_COUNT) return { ...route, recent, tail: [point] };
  const history = joinParts(route.history, recent);
  return history.length > MAX_HISTORY_POINT_COUNT ? createLiveRoute(history) : startAfterHistory(history);
}
