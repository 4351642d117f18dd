import { downsampleRoute } from './downsampleRoute';
import type { RoutePoint } from './routePoint';
import { simplifyRoute } from './simplifyRoute';
import { findSpeedExtremeIndexes } from './speedExtremes';
import { applySpeedMedian } from './speedMedian';

/** The map draws a point at most twice, so this keeps a route under 5,000 vertices. */
const MAX_ROUTE_POINT_COUNT = 2500;
/** The most that Douglas-Peucker chooses from. It bounds the longest step of a build. */
const MAX_CANDIDATE_COUNT = 4 * MAX_ROUTE_POINT_COUNT;
const MAX_THUMBNAIL_POINT_COUNT = 160;
const CHART_BUCKET_COUNT = 75;

/** What the screens draw of a saved trip, at a size that does not grow with the track. */
export interface TripOverview {
  route: readonly RoutePoint[];
  /** Track chunks that were unreadable when the overview was built. Their points are missing from it. */
  unreadableChunkCount: number;
}

interface RouteBuilder {
  /** Takes the next points of the track, at most a few thousand at a time. */
  addPoints(points: readonly RoutePoint[]): void;
  buildRoute(): RoutePoint[];
}

/** Downsamples as points arrive, so that neither the memory nor the longest step grows with the track. */
export function createRouteBuilder(): RouteBuilder {
  let candidates: readonly RoutePoint[] = [];
  let downsamplingFactor = 1;

  return {
    addPoints(points) {
      candidates = candidates.concat(downsampleRoute(applySpeedMedian(points), downsamplingFactor));
      if (candidates.length > MAX_CANDIDATE_COUNT) {
        candidates = downsampleRoute(candidates, 2);
        downsamplingFactor *= 2;
      }
    },
    buildRoute: () => simplifyRoute(candidates, MAX_ROUTE_POINT_COUNT),
  };
}

export function selectThumbnailPoints(route: readonly RoutePoint[]): RoutePoint[] {
  return simplifyRoute(route, MAX_THUMBNAIL_POINT_COUNT);
}

export function selectChartPoints(route: readonly RoutePoint[]): RoutePoint[] {
  return findSpeedExtremeIndexes(route, CHART_BUCKET_COUNT).flatMap((index) => route[index] ?? []);
}
