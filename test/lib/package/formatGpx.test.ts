import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { TrackPoint } from '../../../src/lib/model/trackPoint';
import { createGpxFormatter } from '../../../src/lib/package/formatGpx';
import { buildEntries } from '../../../src/lib/waypoints/waypointEntry';
import { buildPoints, buildTripSeed } from '../../support/packages';

function formatDocument(
  { trip, waypoints, notes, points } = buildTripSeed(),
  batches: TrackPoint[][] = [points],
) {
  const formatter = createGpxFormatter(trip, buildEntries(waypoints, notes));
  return (
    formatter.startText + batches.map((batch) => formatter.formatBatch(batch)).join('') + formatter.endText
  );
}

const formatPoint = (fields: Partial<TrackPoint>) =>
  formatDocument(buildTripSeed(), [[{ ...buildPoints(1)[0]!, ...fields }]]);

test('a trip gives metadata, waypoints and a track, in the order of the schema', () => {
  const expectedText = readFileSync(join(__dirname, '../../fixtures/trip.gpx'), 'utf8');
  expect(formatDocument(buildTripSeed({}, 2))).toBe(expectedText);
});

test('a segment continues across batches and ends at a pause', () => {
  const points = buildPoints(6);
  const text = formatDocument(buildTripSeed(), [points.slice(0, 2), points.slice(2)]);
  const segments = text.match(/<trkseg>.*?<\/trkseg>/gs) ?? [];
  expect(segments.map((segment) => segment.match(/<trkpt /g)?.length)).toEqual([3, 3]);
});

test('markup in a name is escaped and control characters are dropped', () => {
  expect(formatDocument(buildTripSeed({ name: 'R&D <b>\u0007 🎣' }))).toContain(
    '<name>R&amp;D &lt;b&gt; 🎣</name>',
  );
});

test('a coordinate near zero has no exponent', () => {
  expect(formatPoint({ lat: 1e-7 })).toContain('<trkpt lat="0.0000001"');
});

test('longitude 180 is written as -180', () => {
  expect(formatPoint({ lon: 180 })).toContain('lon="-180.0000000"');
});
