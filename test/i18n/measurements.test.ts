import { describeDuration, formatFileSize, joinMeasurement } from '../../src/i18n/measurements';
import { translate } from '../../src/i18n/translate';

test.each([
  [45, '45 s'],
  [59.7, '1 min'],
  [3480, '58 min'],
  [3590, '1:00 h'],
  [4320, '1:12 h'],
])('%d s reads %s', (durationS, expectedText) => {
  expect(joinMeasurement(describeDuration(durationS))).toBe(expectedText);
});

test.each([
  [12, '1 kB'],
  [999_600, '1.0 MB'],
  [26_000_000, '26 MB'],
  [1_250_000_000, '1.3 GB'],
])('%d bytes read %s', (sizeBytes, expectedText) => {
  expect(formatFileSize(sizeBytes)).toBe(expectedText);
});

test.each(['$& and $1', '%{maxCount}', '{{maxCount}}', '_#$#_'])(
  'the value %s is inserted as plain text',
  (text) => {
    expect(translate('common.characterCount', { characterCount: text, maxCount: 5 })).toBe(`${text} / 5`);
  },
);
