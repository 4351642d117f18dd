import type { RoutePoint } from './routePoint';
import { simplifyRoute } from './simplifyRoute';
import { findSpeedExtremeIndexes } from './speedExtremes';

/** The map draws a point at most twice, so this keeps a route under 5,000 vertices. */
export const MAX_ROUTE_POINT_COUNT = 2500;
const MIN_BLOCK_POINT_COUNT = 16_000;
const MAX_THUMBNAIL_POINT_COUNT = 160;
const CHART_BUCKET_COUNT = 150;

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

/** Simplifies a long track in blocks, so that neither the memory nor a single step grows with it as fast. */
export function createRouteBuilder(): RouteBuilder {
  const simplifiedBlocks: RoutePoint[][] = [];
  let block: readonly RoutePoint[] = [];
  return {
    addPoints(points) {
      block = block.concat(points);
      if (block.length < MIN_BLOCK_POINT_COUNT) return;
      simplifiedBlocks.push(simplifyRoute(block, MAX_ROUTE_POINT_COUNT));
      block = [];
    },
    buildRoute: () => simplifyRoute([...simplifiedBlocks, block].flat(), MAX_ROUTE_POINT_COUNT),
  };
}

export function selectThumbnailPoints(route: readonly RoutePoint[]): RoutePoint[] {
  return simplifyRoute(route, MAX_THUMBNAIL_POINT_COUNT);
}

export function selectChartPoints(route: readonly RoutePoint[]): RoutePoint[] {
  return findSpeedExtremeIndexes(route, CHART_BUCKET_COUNT).flatMap((index) => route[index] ?? []);
}
