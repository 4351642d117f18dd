import fc from 'fast-check';

import { MAX_CARD_LENGTH, splitIntoCards } from '../../../src/lib/movie/textCards';

const FAMILY_EMOJI = '👨‍👩‍👧‍👦';
const SEED = { seed: 3, numRuns: 300 };
const textArbitrary = fc
  .array(
    fc.constantFrom(
      'wake',
      'a',
      'throttle',
      ' ',
      ' ',
      ' ',
      '. ',
      ', ',
      '\n',
      '\r\n',
      '\t',
      '海',
      '。',
      FAMILY_EMOJI,
    ),
    {
      maxLength: 400,
      size: 'max',
    },
  )
  .map((tokens) => tokens.join(''));

test('a short note is one card', () => {
  expect(splitIntoCards('Glassy water. Best run of the day.')).toEqual([
    'Glassy water. Best run of the day.',
  ]);
});

test('a long note breaks at the end of a sentence', () => {
  const first = 'Birds were working the northern edge before the tide.';
  const second = 'The sounder showed bait from 12.5 metres down to the bottom.';
  expect(splitIntoCards(`${first} ${second}`)).toEqual([first, second]);
});

test('a long sentence breaks after a clause', () => {
  const first = 'We ran up the harbour with the tide behind us,';
  const second = 'and then idled all the way home because the fuel was low.';
  expect(splitIntoCards(`${first} ${second}`)).toEqual([first, second]);
});

test('the last card gets more than a word', () => {
  expect(splitIntoCards('wake '.repeat(19)).map((card) => card.split(' ').length)).toEqual([14, 5]);
});

test('a list takes at most three lines a card', () => {
  expect(splitIntoCards('fuel\nice\n\nbait\nlunch')).toEqual(['fuel\nice\nbait', 'lunch']);
});

test('a run of emoji breaks between characters', () => {
  expect(splitIntoCards(FAMILY_EMOJI.repeat(10))).toEqual([FAMILY_EMOJI.repeat(8), FAMILY_EMOJI.repeat(2)]);
});

test('a character longer than a card gets its own card', () => {
  const stackedCharacter = `e${'\u0301'.repeat(200)}`;
  expect(splitIntoCards(`${stackedCharacter}x`)).toEqual([stackedCharacter, 'x']);
});

test('the cards hold all of the text, in order', () => {
  const removeWhitespace = (text: string) => text.replace(/\s/g, '');
  fc.assert(
    fc.property(textArbitrary, (text) => {
      expect(removeWhitespace(splitIntoCards(text).join(''))).toBe(removeWhitespace(text));
    }),
    SEED,
  );
});

test('no card is blank or too long to read', () => {
  fc.assert(
    fc.property(textArbitrary, (text) => {
      const invalidCards = splitIntoCards(text).filter(
        (card) => card.trim() === '' || card.length > MAX_CARD_LENGTH,
      );
      expect(invalidCards).toEqual([]);
    }),
    SEED,
  );
});
