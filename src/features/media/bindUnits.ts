/** Puts a no-break space between each number and the word after it, so that "3 notes" wraps as a whole. */
export function bindUnits(text: string): string {
  return text.replace(/(\d) (?=[a-z])/gi, '$1\u00A0');
}
