import { ascending, range } from 'd3-array';
import { strToU8, unzipSync } from 'fflate';

import { launchHeadlessApp, type HeadlessApp } from '../../../dev/standIns/headlessApp';
import { CancellationError } from '../../../src/lib/async/task';
import { buildHoleshot } from '../../support/holeshotRecords';
import {
  buildPackageBytes,
  buildTripSeed,
  editManifestText,
  exportSeed,
  importBytes,
  listStoredItems,
  readTripContent,
  storeTrip,
  zipEntries,
  type Bytes,
} from '../../support/packages';

let app: HeadlessApp;
let exported: Awaited<ReturnType<typeof exportSeed>>;

beforeEach(async () => {
  app = await launchHeadlessApp();
  exported = await exportSeed();
});

const renameEntries = (bytes: Bytes, renameEntry: (name: string) => string) =>
  Object.fromEntries(Object.entries(unzipSync(bytes)).map(([name, content]) => [renameEntry(name), content]));

const removeEntries = (bytes: Bytes, suffix: string) =>
  zipEntries(Object.fromEntries(Object.entries(unzipSync(bytes)).filter(([name]) => !name.endsWith(suffix))));

const listNotes = async (tripId: string) =>
  (await app.runtime.waypoints.loadWaypoints(tripId)).flatMap(({ notes }) => notes);

const buildHoleshotPackage = ({ holeshot, samples } = buildHoleshot()) =>
  zipEntries({
    'manifest.json': strToU8(JSON.stringify({ version: 1, type: 'holeshot', entity: holeshot, samples })),
  });

describe('ids', () => {
  test('a trip keeps its id on a phone that lacks it', async () => {
    expect(await importBytes(app, exported.bytes)).toEqual({
      type: 'trip',
      id: exported.tripId,
      name: 'Rose Bay',
      isCopy: false,
      missingMediaCount: 0,
    });
  });

  test('a collision gives new ids and new files throughout', async () => {
    const listIdentities = async (tripId: string) => {
      const notes = await listNotes(tripId);
      return [
        tripId,
        ...notes.flatMap((note) =>
          [note.id, note.waypointId, note.filePath ?? [], note.thumbnailPath ?? []].flat(),
        ),
      ];
    };
    const firstIdentities = await listIdentities((await importBytes(app, exported.bytes)).id);
    const secondIdentities = await listIdentities((await importBytes(app, exported.bytes)).id);
    expect(secondIdentities.filter((identity) => firstIdentities.includes(identity))).toEqual([]);
  });

  test.each(['original', 'copy'])('deleting the %s leaves the other whole', async (deletedOne) => {
    const original = await storeTrip(app);
    const expectedContent = await readTripContent(app, original.id);
    const copy = await importBytes(app, await buildPackageBytes(app, original.id));
    const [deletedTrip, keptTrip] = deletedOne === 'copy' ? [copy, original] : [original, copy];
    await app.runtime.trips.removeTrip(deletedTrip.id);
    expect(await readTripContent(app, keptTrip.id)).toEqual(expectedContent);
  });

  test('an unreadable trip of the same id is not overwritten', async () => {
    await app.runtime.database.write([[`trips/${exported.tripId}`, 'from a later version']]);
    await importBytes(app, exported.bytes);
    expect(app.services.disk.valuesByKey.get(`trips/${exported.tripId}`)).toBe('from a later version');
  });

  test('two imports of one file at once give two trips', async () => {
    await Promise.all([importBytes(app, exported.bytes), importBytes(app, exported.bytes)]);
    expect(app.runtime.trips.state.getState().trips.map(({ pointCount }) => pointCount)).toEqual([4, 4]);
  });

  test('a holeshot that is already here is added as a copy', async () => {
    const bytes = buildHoleshotPackage();
    await importBytes(app, bytes);
    await importBytes(app, bytes);
    expect(app.runtime.holeshots.state.getState().records).toHaveLength(2);
  });
});

describe('origin', () => {
  test('a received trip stays received', async () => {
    const { id } = await importBytes(app, (await exportSeed(buildTripSeed({ origin: 'received' }))).bytes);
    expect(app.runtime.trips.findTrip(id)?.origin).toBe('received');
  });

  test('forceReceived overrides the manifest', async () => {
    const { id } = await importBytes(app, exported.bytes, { forceReceived: true });
    expect(app.runtime.trips.findTrip(id)?.origin).toBe('received');
  });

  test('forceReceived refuses a holeshot', async () => {
    await expect(importBytes(app, buildHoleshotPackage(), { forceReceived: true })).rejects.toMatchObject({
      code: 'unrecognised',
    });
  });

  test('a share code in a manifest is ignored', async () => {
    const bytes = editManifestText(exported.bytes, (text) =>
      text.replace('"origin"', '"sharedCode": "K7MW4R", "origin"'),
    );
    expect(app.runtime.trips.findTrip((await importBytes(app, bytes)).id)?.sharedCode).toBeNull();
  });
});

describe('a package that was zipped again', () => {
  const macMetadata = { '__MACOSX/Trip/._manifest.json': strToU8('x'), 'Trip/.DS_Store': strToU8('x') };

  test.each<[string, (name: string) => string, Record<string, Uint8Array>]>([
    ['in an enclosing directory with spaces and accents', (name) => `Île de Ré (2)/${name}`, {}],
    ['by macOS', (name) => `Trip/${name}`, macMetadata],
    ['with backslashes', (name) => `Trip/${name}`.replaceAll('/', '\\'), {}],
    ['with leading dots', (name) => `./${name}`, {}],
    [
      'beside other files',
      (name) => name,
      { 'notes.txt': strToU8('x'), 'backup/manifest.json': strToU8('{}') },
    ],
  ])('%s imports the same', async (_description, renameEntry, extraEntries) => {
    const { id } = await importBytes(
      app,
      zipEntries({ ...renameEntries(exported.bytes, renameEntry), ...extraEntries }),
    );
    expect(await readTripContent(app, id)).toEqual(exported.content);
  });

  test('without a media file imports the rest and counts it', async () => {
    const { id, missingMediaCount } = await importBytes(app, removeEntries(exported.bytes, '.mov'));
    expect([missingMediaCount, (await listNotes(id)).map(({ kind }) => kind)]).toEqual([
      1,
      ['photo', 'text', 'audio'],
    ]);
  });

  test('without a thumbnail keeps the photo', async () => {
    const { id } = await importBytes(app, removeEntries(exported.bytes, '-thumbnail.jpg'));
    expect((await listNotes(id))[0]).toMatchObject({ kind: 'photo', thumbnailPath: null });
  });

  test('with a renamed media file gives it a generated name', async () => {
    const renameVideo = (text: string) => text.replace(/media\/[\w-]+\.mov/, 'media/my clip.exe');
    const bytes = editManifestText(zipEntries(renameEntries(exported.bytes, renameVideo)), renameVideo);
    const { id } = await importBytes(app, bytes);
    expect((await listNotes(id))[2]?.filePath).toMatch(
      new RegExp(`^documents/media/${id}/[0-9a-f-]{36}\\.mp4$`),
    );
  });
});

describe('refusals', () => {
  test.each<[string, (bytes: Bytes) => Bytes]>([
    ['an empty file', () => new Uint8Array()],
    ['a GPX file', () => new Uint8Array(strToU8('<?xml version="1.0"?><gpx version="1.1"></gpx>'))],
    ['a truncated zip', (bytes) => bytes.slice(0, -40)],
    ['a zip without a manifest', (bytes) => removeEntries(bytes, 'manifest.json')],
    [
      'a later version',
      (bytes) => editManifestText(bytes, (text) => text.replace('"version": 1', '"version": 2')),
    ],
    [
      'a media path outside the package',
      (bytes) => editManifestText(bytes, (text) => text.replace('media/', 'media/../')),
    ],
  ])('%s is not recognised and leaves nothing', async (_description, damagePackage) => {
    const earlierItems = listStoredItems(app);
    await expect(importBytes(app, damagePackage(exported.bytes))).rejects.toMatchObject({
      code: 'unrecognised',
    });
    expect(listStoredItems(app)).toEqual(earlierItems);
  });

  test('a media file that is larger than it declares is not recognised', async () => {
    const { listEntries } = app.services.archiver;
    app.services.archiver.listEntries = async (archive) =>
      (await listEntries(archive)).map((entry) =>
        entry.name.endsWith('.mov') ? { ...entry, sizeBytes: 1 } : entry,
      );
    await expect(importBytes(app, exported.bytes)).rejects.toMatchObject({ code: 'unrecognised' });
  });

  test('a file that the manifest does not name is never extracted', async () => {
    const extractEntries = jest.spyOn(app.services.archiver, 'extractEntries');
    await importBytes(app, zipEntries({ ...unzipSync(exported.bytes), 'media/extra.bin': strToU8('x') }));
    const entryNames = extractEntries.mock.calls.flatMap(([, extractions]) =>
      extractions.map(({ entryName }) => entryName),
    );
    expect(entryNames).toEqual(Object.keys(unzipSync(exported.bytes)));
  });

  test('too many entries are refused before anything is extracted', async () => {
    const extraEntries = Object.fromEntries(
      range(5000).map((index) => [`media/${index}.jpg`, new Uint8Array()]),
    );
    app.services.faults.setPlan(null);
    await expect(
      importBytes(app, zipEntries({ ...unzipSync(exported.bytes), ...extraEntries })),
    ).rejects.toMatchObject({
      code: 'tooManyEntries',
    });
    expect(app.services.faults.getWriteCount()).toBe(0);
  });

  test('too many points are refused before any of them is validated', async () => {
    const invalidPoint = '{"lat":91}'.padEnd(140);
    const bytes = editManifestText(exported.bytes, (text) =>
      text.replace('"points": [', `"points": [${`${invalidPoint},`.repeat(400_001)}`),
    );
    await expect(importBytes(app, bytes)).rejects.toMatchObject({ code: 'tooManyPoints' });
  });

  test('too little free space has its own refusal', async () => {
    app.services.files.setAvailableBytes(1e6);
    await expect(importBytes(app, exported.bytes)).rejects.toMatchObject({ code: 'insufficientSpace' });
  });
});

describe('a long import', () => {
  let bytes: Bytes;
  beforeAll(async () => ({ bytes } = await exportSeed(buildTripSeed({}, 9000))));

  test('reports each percent at most once, in rising order', async () => {
    const fractions: number[] = [];
    await importBytes(app, bytes, { onProgress: (fraction) => fractions.push(Math.round(fraction * 100)) });
    expect(fractions.length).toBeGreaterThan(20);
    expect(fractions).toEqual([...new Set(fractions)].sort(ascending));
  });

  test.each([0.1, 0.7, 0.9])('that is cancelled at progress %d leaves nothing', async (cancelFraction) => {
    const earlierItems = listStoredItems(app);
    const controller = new AbortController();
    const onProgress = (fraction: number) => fraction >= cancelFraction && controller.abort();
    await expect(importBytes(app, bytes, { signal: controller.signal, onProgress })).rejects.toThrow(
      CancellationError,
    );
    expect(listStoredItems(app)).toEqual(earlierItems);
  });
});

describe('the document picker', () => {
  test('its copy is removed after the import', async () => {
    app.services.packagePickerChoices.document = { name: 'TRIP.ZIP', bytes: exported.bytes };
    await app.runtime.packages.importPickedFile({});
    expect(await app.services.files.listFiles('cache/temporary')).toEqual([]);
  });

  test('cancelling it imports nothing', async () => {
    expect(await app.runtime.packages.importPickedFile({})).toBeNull();
  });
});
