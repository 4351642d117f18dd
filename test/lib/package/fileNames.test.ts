import fc from 'fast-check';

import { createExportFileName, getExportFormat } from '../../../src/lib/package/fileNames';

const createName = (name: string, existingNames: string[] = []) =>
  createExportFileName(
    { name, startedAt: '2027-01-08T20:00:00.000Z', utcOffsetMinutes: 660 },
    'zip',
    existingNames,
  );

test('the name starts with the local date', () => {
  expect(createName('Rose Bay · 9 Jan')).toBe('2027-01-09 Rose Bay · 9 Jan.zip');
});

test('a taken name gets the next number, whatever its case and accents', () => {
  const existingNames = ['2027-01-09 ÎLE.ZIP'.normalize('NFD'), '2027-01-09 Île (2).zip'];
  expect(createName('Île', existingNames)).toBe('2027-01-09 Île (3).zip');
});

test('a long name is cut between emoji', () => {
  expect(createName('👩‍👩‍👧'.repeat(80))).toBe(`2027-01-09 ${'👩‍👩‍👧'.repeat(9)}.zip`);
});

test('any name gives a file name that Windows, iOS and Android accept', () => {
  const unit = fc.oneof(
    fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
    fc.constantFrom(...'<>:"/\\|?*[]^. \n\0語', '\uD83C', 'CON'),
  );
  fc.assert(
    fc.property(fc.string({ unit, minLength: 1, maxLength: 120, size: 'max' }), (name) => {
      const fileName = createName(name, [createName(name)]);
      expect(fileName).toMatch(/^2027-01-09 [^<>:"/\\|?*[\]^\p{Control}\p{Surrogate}]*\(2\)\.zip$/u);
      expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
    }),
    { seed: 7, numRuns: 500 },
  );
});

test.each([
  ['Trip.ZIP', 'zip'],
  ['Trip.gpx', 'gpx'],
  ['._Trip.zip', null],
  ['Trip.pdf', null],
  ['zip', null],
])('the format of %s is %s', (fileName, expectedFormat) => {
  expect(getExportFormat(fileName)).toBe(expectedFormat);
});
