import type { RoutePoint } from './routePoint';
import { simplifyRoute } from './simplifyRoute';
import { findSpeedExtremeIndexes } from './speedExtremes';
import { applySpeedMedian } from './speedMedian';

/** The map draws a point at most twice, so this keeps a route under 5,000 vertices. */
const MAX_ROUTE_POINT_COUNT = 2500;
const MAX_INTERIM_POINT_COUNT = 3500;
const BLOCK_POINT_COUNT = 7500;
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

/** Simplifies as points arrive, so that neither the memory nor the longest step grows with the track. */
export function createRouteBuilder(): RouteBuilder {
  let simplifiedPoints: RoutePoint[] = [];
  let newPoints: readonly RoutePoint[] = [];

  return {
    addPoints(points) {
      newPoints = newPoints.concat(points);
      if (newPoints.length >= BLOCK_POINT_COUNT) {
        simplifiedPoints = simplifiedPoints.concat(
          simplifyRoute(applySpeedMedian(newPoints), MAX_ROUTE_POINT_COUNT),
        );
        newPoints = [];
      } else if (simplifiedPoints.length >= BLOCK_POINT_COUNT) {
        simplifiedPoints = simplifyRoute(simplifiedPoints, MAX_INTERIM_POINT_COUNT);
      }
    },
    buildRoute: () =>
      simplifyRoute(simplifiedPoints.concat(applySpeedMedian(newPoints)), MAX_ROUTE_POINT_COUNT),
  };
}

export function selectThumbnailPoints(route: readonly RoutePoint[]): RoutePoint[] {
  return simplifyRoute(route, MAX_THUMBNAIL_POINT_COUNT);
}

export function selectChartPoints(route: readonly RoutePoint[]): RoutePoint[] {
  return findSpeedExtremeIndexes(route, CHART_BUCKET_COUNT).flatMap((index) => route[index] ?? []);
}
