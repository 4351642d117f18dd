import fc from 'fast-check';

import { applyCodeEdit, normalizeCodeInput, SHARE_CODE_ALPHABET } from '../../../src/lib/share/shareCode';

const SEED = 20270109;
const codeArbitrary = fc.array(fc.constantFrom(...SHARE_CODE_ALPHABET), { minLength: 6, maxLength: 6 });

test.each([
  ['k7mw4r', 'K7MW4R'],
  [' K7M-W4R\n', 'K7MW4R'],
  ['k7m w4r', 'K7MW4R'],
  ['K7M–W4R', 'K7MW4R'],
  ['k7', 'K7'],
  ['K7MW4RX', 'K7MW4R'],
  ['ABC101', 'ABC101'],
  ['🎣', ''],
  ['I shared my trip “ANTHEM” with you. Enter this code by Sat, 16 Jan: K7MW4R', 'K7MW4R'],
])('%j is read as %j', (text, expectedCode) => {
  expect(normalizeCodeInput(text)).toBe(expectedCode);
});

test.each([
  ['a typed character is added', 'K7', 'K7m', 'K7M'],
  ['a seventh character is ignored', 'K7MW4R', 'K7MW4Rx', 'K7MW4R'],
  ['a deletion shortens it', 'K7MW4R', 'K7MW4', 'K7MW4'],
  ['a pasted half completes it', 'K7M', 'K7Mw4r', 'K7MW4R'],
  ['a whole pasted code replaces it', 'K7MW4R', 'K7MW4Rh3x-d9t', 'H3XD9T'],
])('in a field that holds a code, %s', (_description, previousCode, text, expectedCode) => {
  expect(applyCodeEdit(previousCode, text)).toBe(expectedCode);
});

test('a code survives any case and any separators', () => {
  const separators = fc.array(fc.constantFrom('', ' ', '-', ' - ', '\u00a0'), { minLength: 6, maxLength: 6 });
  fc.assert(
    fc.property(codeArbitrary, separators, fc.boolean(), (characters, gaps, isLowercase) => {
      const text = characters.map((character, index) => character + gaps[index]).join('');
      expect(normalizeCodeInput(isLowercase ? text.toLowerCase() : text)).toBe(characters.join(''));
    }),
    { seed: SEED },
  );
});

test('any text gives at most six letters and digits', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (text) => {
      expect(normalizeCodeInput(text)).toMatch(/^[A-Z0-9]{0,6}$/);
    }),
    { seed: SEED },
  );
});

test.each(['0O', '1I', '1L', '2Z', '5S', '6G', '8B', 'UV', '0D', '0Q'])(
  'the alphabet does not hold both of %s',
  (pair) => {
    expect([...pair].filter((character) => SHARE_CODE_ALPHABET.includes(character)).length).toBeLessThan(2);
  },
);
