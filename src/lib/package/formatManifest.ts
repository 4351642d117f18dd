import type { HoleshotWithSamples } from '../model/holeshot';
import type { TrackPoint } from '../model/trackPoint';
import { MANIFEST_VERSION, type HoleshotManifest, type TripHeader } from './manifest';
import { formatPoints } from './packagedPoints';

export function formatHoleshotManifest({ holeshot, samples }: HoleshotWithSamples): string {
  const manifest: HoleshotManifest = { version: MANIFEST_VERSION, type: 'holeshot', entity: holeshot, samples };
  return `${JSON.stringify(manifest, null, 2)}\n`;
}

/** Yields the text in pieces, one for each batch of points, so a long track is never in memory at once. */
export async function* formatTripManifest(
  header: TripHeader,
  pointBatches: AsyncIterable<readonly TrackPoint[]>,
): AsyncGenerator<string> {
  const headerText = JSON.stringify({ ...header, points: [] }, null, 2);
  const insertionIndex = headerText.lastIndexOf(']');
  yield headerText.slice(0, insertionIndex);
  let separator = '\n';
  for await (const points of pointBatches) {
    if (points.length === 0) continue;
    yield separator + formatPoints(points);
    separator = ',\n';
  }
  yield `${headerText.slice(insertionIndex)}\n`;
}
