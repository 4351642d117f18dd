import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';

/** Counts characters as a reader does: an emoji sequence or a letter with accents is one. */
export function countCharacters(text: string): number {
  return countGraphemes(text);
}

/** Returns the first `maxCount` characters of `text`, never splitting a grapheme cluster. */
export function truncateCharacters(text: string, maxCount: number): string {
  if (text.length <= maxCount) return text;
  let endIndex = 0;
  let characterCount = 0;
  for (const character of splitGraphemes(text)) {
    if (characterCount === maxCount) break;
    endIndex += character.length;
    characterCount++;
  }
  return text.slice(0, endIndex);
}
