import { range } from 'd3-array';
import fc from 'fast-check';

import { createTripManifestFormatter } from '../../../src/lib/package/formatManifest';
import { packagedTripSchema, type TripHeader } from '../../../src/lib/package/manifest';
import { createManifestParser, createPointCounter } from '../../../src/lib/package/manifestParser';
import { shiftToLocalTime } from '../../../src/lib/time/localTime';
import { buildHoleshot } from '../../support/holeshotRecords';
import { buildPoints } from '../../support/packages';
import { buildNote, buildTrip, buildWaypoint } from '../../support/records';

const trip = buildTrip({ name: 'Île "points": [ 🎣' });
const waypoint = buildWaypoint(trip.id);
const note = buildNote(waypoint.id, { text: '}] and more' });
const header: TripHeader = {
  version: 1,
  type: 'trip',
  entity: packagedTripSchema.parse(trip),
  waypoints: [waypoint],
  notes: [note],
};
const points = buildPoints(6);
const formatter = createTripManifestFormatter(header);
const manifestText =
  formatter.startText +
  [points.slice(0, 2), [], points.slice(2)].map((batch) => formatter.formatBatch(batch)).join('') +
  formatter.endText;
const json = JSON.parse(manifestText);
const unrecognised = expect.objectContaining({ code: 'unrecognised' });

function parseInChunks(content: string | Buffer, chunkBytes = 100) {
  const bytes = Buffer.from(content);
  const parser = createManifestParser();
  for (const offset of range(0, bytes.length, chunkBytes))
    parser.pushChunk(bytes.subarray(offset, offset + chunkBytes));
  return parser.getManifest();
}

const parseWithFields = (fields: object) => parseInChunks(JSON.stringify({ ...json, ...fields }));

test('a point is written with the field names of the format', () => {
  expect(json.points[1]).toEqual({
    t: '2027-01-09T03:05:01.000Z',
    segmentIndex: 0,
    lat: -33.84991,
    lon: 151.2600031,
    speedMps: 10.01,
    courseDeg: 1.5,
    accuracyM: 4.2,
    accelG: -0.003,
    rollDeg: -2.5,
    pitchDeg: 3.1,
  });
});

test('the result depends on neither chunk size, indentation nor key order', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 3000 }),
      fc.constantFrom('', '\t', '    '),
      fc.shuffledSubarray(Object.entries(json), { minLength: 6 }),
      (chunkBytes, indentation, entries) => {
        const text = JSON.stringify(Object.fromEntries(entries), null, indentation);
        expect(parseInChunks(text, chunkBytes)).toEqual({ ...header, points });
      },
    ),
    { seed: 5, numRuns: 300 },
  );
});

test.each([
  ['a byte order mark', `\uFEFF${manifestText}`],
  ['CRLF line ends', manifestText.replaceAll('\n', '\r\n')],
  ['an unknown field', manifestText.replace('{', '{"comment": "hello",')],
])('a manifest with %s reads like a clean one', (_description, text) => {
  expect(parseInChunks(text, 2)).toEqual({ ...header, points });
});

test('times with a UTC offset are read as the same instants in UTC', () => {
  const text = manifestText.replace(/\d{4}-[\d-]+T[\d:.]+Z/g, (time) =>
    shiftToLocalTime(time, 630).toISOString().replace('Z', '+10:30'),
  );
  expect(text).toContain('"t":"2027-01-09T13:35:01.000+10:30"');
  expect(parseInChunks(text)).toEqual({ ...header, points });
});

test("a holeshot's start with a UTC offset is converted to UTC", () => {
  const { holeshot, samples } = buildHoleshot();
  const entity = { ...holeshot, startedAt: '2027-01-08T22:05:00-05:00' };
  const manifest = parseInChunks(JSON.stringify({ version: 1, type: 'holeshot', entity, samples }));
  expect(manifest.entity.startedAt).toBe('2027-01-09T03:05:00.000Z');
});

describe('on an engine that refuses to generate code', () => {
  const generateFunction = jest.fn(() => {
    throw new EvalError('code generation is disabled');
  });
  let createParser: typeof createManifestParser;

  function parseWithoutCodeGeneration(text: string) {
    const parser = createParser();
    parser.pushChunk(Buffer.from(text));
    return parser.getManifest();
  }

  beforeEach(() => {
    jest.spyOn(globalThis, 'Function').mockImplementation(generateFunction);
    // zod probes the engine once, so it is loaded again.
    jest.isolateModules(() => {
      createParser = jest.requireActual('../../../src/lib/package/manifestParser').createManifestParser;
    });
  });
  afterEach(() => void jest.restoreAllMocks());

  test('a valid manifest is read', () => {
    expect(parseWithoutCodeGeneration(manifestText)).toEqual({ ...header, points });
    expect(generateFunction).toHaveBeenCalled();
  });

  test('an invalid point is refused', () => {
    const text = manifestText.replace('"lat":-33.84991', '"lat":91');
    expect(() => parseWithoutCodeGeneration(text)).toThrow(unrecognised);
  });
});

test('a manifest in another encoding is refused instead of misread', () => {
  expect(() => parseInChunks(Buffer.from(manifestText.replace('🎣', ''), 'latin1'))).toThrow(unrecognised);
});

test('a manifest that is cut anywhere is refused', () => {
  for (const length of range(0, manifestText.trimEnd().length, 7)) {
    expect(() => parseInChunks(manifestText.slice(0, length))).toThrow(unrecognised);
  }
});

test.each([
  ['a missing comma', manifestText.replace('},{', '}{')],
  ['a doubled comma', manifestText.replace('},{', '},,{')],
  ['a trailing comma', manifestText.replace(/\}\]/g, '},]')],
])('points with %s are refused at any chunk size', (_description, text) => {
  for (const chunkBytes of [1, 50, 1e6]) expect(() => parseInChunks(text, chunkBytes)).toThrow(unrecognised);
});

test.each([
  ['an unknown type', { type: 'route' }],
  ['an unsaved trip', { entity: { ...json.entity, status: 'recording' } }],
  ['no points field', { points: undefined }],
  ['a position off the globe', { points: [{ ...json.points[0], lat: 91 }] }],
  ['a time without a zone', { points: [{ ...json.points[0], t: '2027-01-09T03:05:00' }] }],
  ['time running backwards in a segment', { points: [json.points[1], json.points[0]] }],
  ['a repeated id', { notes: [note, note] }],
  ['a note without its waypoint', { waypoints: [] }],
  ['a photo without a file', { notes: [{ ...note, kind: 'photo' }] }],
  [
    'one file used twice',
    { notes: [{ ...note, kind: 'photo', filePath: 'media/a.jpg', thumbnailPath: 'media/A.JPG' }] },
  ],
])('a manifest with %s is refused', (_description, fields) => {
  expect(() => parseWithFields(fields)).toThrow(unrecognised);
});

test('more than 5,000 waypoints are refused by their count', () => {
  expect(() => parseWithFields({ waypoints: Array(5001).fill(0) })).toThrow(
    expect.objectContaining({ code: 'tooManyEntries' }),
  );
});

test('the counter accepts 400,000 points and refuses the next, whatever braces the header holds', () => {
  const pushChunk = createPointCounter();
  pushChunk(Buffer.from(`${formatter.startText}{}${',{}'.repeat(399_999)}`));
  expect(() => pushChunk(Buffer.from(',{}'))).toThrow(expect.objectContaining({ code: 'tooManyPoints' }));
});

test('point 400,001 is refused as it arrives', () => {
  const pointText = JSON.stringify(json.points[0]);
  const thousandPoints = Buffer.from(`,${pointText}`.repeat(1000));
  const parser = createManifestParser();
  parser.pushChunk(Buffer.from(`{"points": [${pointText}${`,${pointText}`.repeat(999)}`));
  range(399).forEach(() => parser.pushChunk(thousandPoints));
  expect(() => parser.pushChunk(Buffer.from(`,${pointText}`))).toThrow(
    expect.objectContaining({ code: 'tooManyPoints' }),
  );
});
