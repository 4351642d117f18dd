import * as z from 'zod';

export const SHARE_CODE_LENGTH = 6;

/** Omits 0, 1, I, L and O, and the letters B, G, S, U and Z, which resemble 8, 6, 5, V and 2. */
export const SHARE_CODE_ALPHABET = '23456789ACDEFHJKMNPQRTVWXY';

const CODE_PATTERN = `[${SHARE_CODE_ALPHABET}]{${SHARE_CODE_LENGTH}}`;
const CODE_IN_MESSAGE = new RegExp(`\\b${CODE_PATTERN}\\b`, 'g');

export const shareCodeSchema = z.string().regex(new RegExp(`^${CODE_PATTERN}$`));

/**
 * Reduces typed or pasted `text` to at most SHARE_CODE_LENGTH uppercase letters and digits.
 * From a longer text, such as the sender's whole message, it takes the last word that is a valid code.
 */
export function normalizeCodeInput(text: string): string {
  const characters = text.toUpperCase().replace(/[^A-Z0-9]/g, '');
  if (characters.length <= SHARE_CODE_LENGTH) return characters;
  return text.match(CODE_IN_MESSAGE)?.at(-1) ?? characters.slice(0, SHARE_CODE_LENGTH);
}

/** Returns the code after a field that held `previousCode` changed to `text`. A whole code pasted at its end replaces it. */
export function applyCodeEdit(previousCode: string, text: string): string {
  const appendedCode = text.startsWith(previousCode)
    ? normalizeCodeInput(text.slice(previousCode.length))
    : '';
  return appendedCode.length === SHARE_CODE_LENGTH ? appendedCode : normalizeCodeInput(text);
}
