import fc from 'fast-check';

import { countCharacters, truncateCharacters } from '../../../src/lib/text/graphemes';

const CHARACTERS = ['a', ' ', 'é', 'e\u0301', '🎣', '🚣🏽‍♀️', '🇦🇺', '👨‍👩‍👧', '한'];
const characterList = fc.array(fc.constantFrom(...CHARACTERS));

test('each emoji sequence or accented letter counts as one character', () => {
  fc.assert(
    fc.property(characterList, (characters) => {
      expect(countCharacters(characters.join(''))).toBe(characters.length);
    }),
    { seed: 1 },
  );
});

test('truncation keeps whole characters', () => {
  fc.assert(
    fc.property(characterList, fc.nat(12), (characters, maxCount) => {
      expect(truncateCharacters(characters.join(''), maxCount)).toBe(characters.slice(0, maxCount).join(''));
    }),
    { seed: 1 },
  );
});
