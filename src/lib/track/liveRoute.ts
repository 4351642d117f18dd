import type { RoutePoint } from '../overview/routePoint';
import { simplifyRoute } from '../overview/simplifyRoute';

const MAX_TAIL_POINT_COUNT = 60;
/** What a full tail keeps when it joins the history. */
const FOLDED_TAIL_POINT_COUNT = 20;
const MAX_HISTORY_POINT_COUNT = 2400;
/** Leaves room for many tails, so that the whole history is simplified only rarely. */
const COMPACTED_HISTORY_POINT_COUNT = 1600;

/** A growing route in two parts, because the map receives a changed part whole. */
export interface LiveRoute {
  /** The simplified route from the start. It changes once in about 60 fixes. */
  history: readonly RoutePoint[];
  /** Every point since, beginning with the last point of `history`. */
  tail: readonly RoutePoint[];
}

export const EMPTY_LIVE_ROUTE: LiveRoute = { history: [], tail: [] };

export function createLiveRoute(points: readonly RoutePoint[]): LiveRoute {
  const history = simplifyRoute(points, COMPACTED_HISTORY_POINT_COUNT);
  return { history, tail: history.slice(-1) };
}

export function extendLiveRoute(route: LiveRoute, point: RoutePoint): LiveRoute {
  const tail = [...route.tail, point];
  if (tail.length < MAX_TAIL_POINT_COUNT) return { history: route.history, tail };
  const history = route.history.slice(0, -1).concat(simplifyRoute(tail, FOLDED_TAIL_POINT_COUNT));
  return history.length > MAX_HISTORY_POINT_COUNT ? createLiveRoute(history) : { history, tail: [point] };
}
