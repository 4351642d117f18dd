import { truncateCharacters } from '../text/graphemes';

/** About 16 words, which a viewer reads in the 4 s of a card. Counted in UTF-16 code units. */
export const MAX_CARD_LENGTH = 90;
const MAX_CARD_LINE_COUNT = 3;
const MIN_CARD_LENGTH = 24;

/** Each matches up to its last break in the text: a sentence or line, a clause, a word. */
const BREAK_PATTERNS = [
  /^[^]*(?:[.!?…]["'”’)]?(?= )|[。！？]|(?=\n))/,
  /^[^]*(?:[,;:–—](?= )|[、，])/,
  /^[^]*(?=\s)/,
];

function normalizeWhitespace(text: string): string {
  return text.trim().replace(/\s{2,}|[^\S \n]/g, (run) => (run.includes('\n') ? '\n' : ' '));
}

/** Returns the longest run of whole characters that fits a card, and at least one character. */
function takeWholeCharacters(text: string): string {
  for (let count = MAX_CARD_LENGTH; count > 1; count--) {
    const characters = truncateCharacters(text, count);
    if (characters.length <= MAX_CARD_LENGTH) return characters;
  }
  return truncateCharacters(text, 1);
}

function takeCard(text: string): string {
  const leadingText = text.slice(0, MAX_CARD_LENGTH + 1);
  const lines = leadingText.split('\n');
  if (lines.length > MAX_CARD_LINE_COUNT) return lines.slice(0, MAX_CARD_LINE_COUNT).join('\n');
  if (text.length <= MAX_CARD_LENGTH) return text;

  // Stops early enough to leave more than a word or two for the last card.
  const maxLength = Math.min(MAX_CARD_LENGTH, text.length - MIN_CARD_LENGTH);
  for (const pattern of BREAK_PATTERNS) {
    const card = pattern.exec(leadingText.slice(0, maxLength + 1))?.[0] ?? '';
    if (card.length >= MIN_CARD_LENGTH && card.length <= maxLength) return card;
  }
  const spaceIndex = leadingText.search(/\s\S*$/);
  return spaceIndex > 0 ? leadingText.slice(0, spaceIndex) : takeWholeCharacters(text);
}

/** Splits a text note into cards, at the end of a sentence where it can, and never inside a character. */
export function splitIntoCards(text: string): string[] {
  const cards: string[] = [];
  let remainingText = normalizeWhitespace(text);
  while (remainingText !== '') {
    const card = takeCard(remainingText);
    cards.push(card);
    remainingText = remainingText.slice(card.length).trimStart();
  }
  return cards;
}
