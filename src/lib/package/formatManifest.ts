import type { HoleshotWithSamples } from '../model/holeshot';
import { MANIFEST_VERSION, type HoleshotManifest, type TripHeader } from './manifest';
import { formatPoints } from './packagedPoints';
import type { TrackFormatter } from './trackFormatter';

export function formatHoleshotManifest({ holeshot, samples }: HoleshotWithSamples): string {
  const manifest: HoleshotManifest = {
    version: MANIFEST_VERSION,
    type: 'holeshot',
    entity: holeshot,
    samples,
  };
  return `${JSON.stringify(manifest, null, 2)}\n`;
}

export function createTripManifestFormatter(header: TripHeader): TrackFormatter {
  const headerText = JSON.stringify({ ...header, points: [] }, null, 2);
  const insertionIndex = headerText.lastIndexOf(']');
  let separator = '\n';
  return {
    startText: headerText.slice(0, insertionIndex),
    formatBatch(points) {
      if (points.length === 0) return '';
      const text = separator + formatPoints(points);
      separator = ',\n';
      return text;
    },
    endText: `${headerText.slice(insertionIndex)}\n`,
  };
}
