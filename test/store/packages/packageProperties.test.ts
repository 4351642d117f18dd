import fc from 'fast-check';

import { launchHeadlessApp, relaunchHeadlessApp } from '../../../dev/standIns/headlessApp';
import { getTripMediaDirectory } from '../../../src/lib/model/filePath';
import type { MediaNote } from '../../../src/lib/model/mediaNote';
import { PackageError } from '../../../src/lib/package/packageError';
import { buildHoleshot } from '../../support/holeshotRecords';
import {
  buildPackageBytes,
  editManifestText,
  exportSeed,
  importBytes,
  listStoredItems,
  readManifestText,
  readTripContent,
  type Bytes,
  type TripSeed,
} from '../../support/packages';
import { buildNote, buildTrip, buildWaypoint } from '../../support/records';

const SEED = 20270109;

const createNumberArbitrary = (min: number, max: number) => fc.double({ min, max, noNaN: true });

const textArbitrary = fc.oneof(
  fc.string({ unit: 'grapheme', minLength: 1, maxLength: 30 }),
  fc.constantFrom('"points": [', '}]', '\\"points\\":[{', '<&>\n\u0000', '\uFEFF7/4 10:30 "Bay" 50% 🎣'),
);

const stepArbitrary = fc.record({
  intervalMs: fc.integer({ min: 1, max: 600_000 }),
  startsSegment: fc.boolean(),
  lat: createNumberArbitrary(-90, 90),
  lon: createNumberArbitrary(-180, 180),
  speedMps: createNumberArbitrary(0, 100),
  courseDeg: fc.option(createNumberArbitrary(0, 360)),
  accuracyM: createNumberArbitrary(0, 50),
  accelG: createNumberArbitrary(-3, 3),
  rollDeg: fc.option(createNumberArbitrary(-60, 60)),
  pitchDeg: fc.option(createNumberArbitrary(-60, 60)),
});

const pointsArbitrary = fc.array(stepArbitrary, { maxLength: 700, size: 'max' }).map((steps) => {
  let timestampMs = Date.UTC(2027, 0, 9);
  let segmentIndex = 0;
  return steps.map(({ intervalMs, startsSegment, ...readings }) => ({
    ...readings,
    timestampMs: (timestampMs += intervalMs),
    segmentIndex: (segmentIndex += Number(startsSegment)),
  }));
});

const notesArbitrary = fc.uniqueArray(
  fc.record({
    kind: fc.constantFrom('photo', 'video', 'audio', 'text'),
    text: textArbitrary,
    order: fc.integer(),
  }),
  { maxLength: 4, selector: ({ order }) => order },
);

const tripSeedArbitrary = fc
  .record({
    name: textArbitrary,
    origin: fc.constantFrom('own', 'received'),
    utcOffsetMinutes: fc.integer({ min: -720, max: 840 }),
    points: pointsArbitrary,
    waypoints: fc.uniqueArray(
      fc.record({ title: textArbitrary, order: fc.integer(), notes: notesArbitrary }),
      {
        maxLength: 4,
        selector: ({ order }) => order,
      },
    ),
  })
  .map(({ points, waypoints, ...fields }): TripSeed => {
    const trip = buildTrip({ ...fields, pointCount: points.length });
    const seed: TripSeed = { trip, points, waypoints: [], notes: [] };
    for (const { notes, ...waypointFields } of waypoints) {
      const waypoint = buildWaypoint(trip.id, waypointFields);
      seed.waypoints.push(waypoint);
      for (const noteFields of notes)
        seed.notes.push(addMediaFile(trip.id, buildNote(waypoint.id, noteFields)));
    }
    return seed;
  });

function addMediaFile(tripId: string, note: MediaNote): MediaNote {
  if (note.kind === 'text') return note;
  const extension = { photo: 'jpg', video: 'mp4', audio: 'm4a' }[note.kind];
  return { ...note, text: null, filePath: `${getTripMediaDirectory(tripId)}/${note.id}.${extension}` };
}

test('any trip returns identical, as itself and as a copy', () =>
  fc.assert(
    fc.asyncProperty(tripSeedArbitrary, async (seed) => {
      const { bytes, content } = await exportSeed(seed);
      const app = await launchHeadlessApp();
      const results = [await importBytes(app, bytes), await importBytes(app, bytes)];
      const relaunchedApp = await relaunchHeadlessApp(app);
      for (const { id } of results) expect(await readTripContent(relaunchedApp, id)).toEqual(content);
    }),
    { seed: SEED, numRuns: 40 },
  ));

test('any holeshot returns identical', () =>
  fc.assert(
    fc.asyncProperty(
      fc.record({
        name: textArbitrary,
        notes: textArbitrary,
        isApproximate: fc.boolean(),
        durationS: createNumberArbitrary(1, 30),
        targetSpeedMps: createNumberArbitrary(3, 33),
      }),
      async (fields) => {
        const { runtime } = await launchHeadlessApp();
        const { holeshot, samples } = buildHoleshot(fields);
        await runtime.holeshots.addHoleshot(holeshot, samples);
        const { file } = await runtime.packages.exportFile({ type: 'holeshot', id: holeshot.id }, 'zip');
        const { id } = await runtime.packages.importDirectoryFile(file);
        expect(await runtime.holeshots.readHoleshot(id)).toEqual({ holeshot: { ...holeshot, id }, samples });
      },
    ),
    { seed: SEED, numRuns: 40 },
  ));

describe('a damaged manifest is refused without a trace, or gives a trip that can be read and exported', () => {
  let bytes: Bytes;
  beforeAll(async () => ({ bytes } = await exportSeed()));

  async function checkDamagedManifest(text: string): Promise<void> {
    const app = await launchHeadlessApp();
    const earlierItems = listStoredItems(app);
    const [outcome] = await Promise.allSettled([
      importBytes(
        app,
        editManifestText(bytes, () => text),
      ),
    ]);
    if (outcome.status === 'rejected') {
      expect(outcome.reason).toBeInstanceOf(PackageError);
      expect(listStoredItems(app)).toEqual(earlierItems);
      return;
    }
    const relaunchedApp = await relaunchHeadlessApp(app);
    const content = await readTripContent(relaunchedApp, outcome.value.id);
    expect(content.points).toHaveLength(JSON.parse(text).points.length);
    const copy = await importBytes(relaunchedApp, await buildPackageBytes(relaunchedApp, outcome.value.id));
    expect((await readTripContent(relaunchedApp, copy.id)).points).toEqual(content.points);
  }

  /** Lists every value of `json` as its container and key. */
  function listFields(json: unknown): [Record<string, unknown>, string][] {
    if (typeof json !== 'object' || json === null) return [];
    const container = json as Record<string, unknown>;
    return Object.keys(container).flatMap((key) => [[container, key], ...listFields(container[key])]);
  }

  const valueArbitrary = fc.oneof(
    fc.jsonValue({ maxDepth: 1 }),
    fc.constantFrom(
      undefined,
      null,
      -1,
      0,
      0.5,
      1e300,
      '',
      '../../x',
      'media/..',
      '0000-01-01T00:00:00Z',
      '9999-12-31T23:59:59Z',
    ),
  );

  test('with any value replaced or removed', () =>
    fc.assert(
      fc.asyncProperty(fc.noBias(fc.nat()), valueArbitrary, (fieldIndex, value) => {
        const manifest: unknown = JSON.parse(readManifestText(bytes));
        const fields = listFields(manifest);
        const [container, key] = fields[fieldIndex % fields.length]!;
        container[key] = value;
        return checkDamagedManifest(JSON.stringify(manifest));
      }),
      { seed: SEED, numRuns: 600 },
    ));

  test('with any stretch of text replaced', () =>
    fc.assert(
      fc.asyncProperty(
        fc.noBias(fc.nat()),
        fc.nat(200),
        fc.string({ unit: fc.constantFrom(...'{}[],:"0-e '), maxLength: 3 }),
        (position, removedLength, insertedText) => {
          const text = readManifestText(bytes);
          const index = position % text.length;
          return checkDamagedManifest(
            text.slice(0, index) + insertedText + text.slice(index + removedLength),
          );
        },
      ),
      { seed: SEED, numRuns: 400 },
    ));
});
