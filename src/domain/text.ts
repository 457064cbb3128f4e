/** Counts Unicode code points, as SQLite's length() does in the schema's constraints. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** Trims `text` and removes NUL, at which SQLite truncates a string. */
export function sanitizeText(text: string): string {
  return text.replaceAll('\0', '').trim();
}

/** Like sanitizeText, and replaces each run of whitespace with one space. */
export function sanitizeLine(text: string): string {
  return sanitizeText(text).replace(/\s+/g, ' ');
}

/** Returns the message for `text` that is longer than `maxLength` characters, or null. */
export function getLengthError(text: string, maxLength: number): string | null {
  const excessCount = countCharacters(text) - maxLength;
  if (excessCount <= 0) return null;
  return `That’s ${excessCount} ${excessCount === 1 ? 'character' : 'characters'} too long.`;
}

/** Removes the differences of case, Unicode form and apostrophe style. SQLite folds ASCII only. */
export function foldText(text: string): string {
  // Uppercasing first makes "ß" equal "ss", and the first replacement unifies the Greek sigmas.
  return text
    .normalize('NFKD')
    .toUpperCase()
    .toLowerCase()
    .replaceAll('ς', 'σ')
    .replaceAll('’', "'");
}

/** Like foldText, and removes accents. */
export function normalizeSearchText(text: string): string {
  return foldText(text).replace(/[\u0300-\u036f]/g, '');
}
