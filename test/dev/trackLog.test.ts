import { parseTrackLog } from '../../dev/simulator/trackLog';

const HEADER = 'timestampMs,lat,lon,speedMps,courseDeg,accuracyM';

test('empty cells mean no speed, no course and an accuracy of 5 m', () => {
  expect([...parseTrackLog(`${HEADER}\n1000,-33.8,151.2,,,\n`)]).toEqual([
    { timestampMs: 1000, lat: -33.8, lon: 151.2, speedMps: null, courseDeg: null, accuracyM: 5 },
  ]);
});

test('a byte order mark and CRLF line ends read like a clean file', () => {
  expect(parseTrackLog(`\uFEFF${HEADER}\r\n1000,1,2,3,4,5\r\n\r\n`)).toEqual(
    parseTrackLog(`${HEADER}\n1000,1,2,3,4,5`),
  );
});

test('an invalid cell is named with its row', () => {
  expect(() => parseTrackLog(`${HEADER}\n1000,north,2,,,`)).toThrow(
    'row 2: lat must be a number, got "north"',
  );
});
