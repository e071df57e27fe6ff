import { countGraphemes } from 'unicode-segmenter/grapheme';

const ZERO_WIDTH_SPACES = /[\u200B\u2060]/g;

/** Trims a typed or pasted name and collapses its whitespace. */
export const normalizeName = text =>
  text
    .normalize('NFC')
    .replace(ZERO_WIDTH_SPACES, '')
    .replace(/\s+/g, ' ')
    .trim();

/** Returns 'empty', 'tooLong' or null. `maxLength` counts grapheme clusters. */
export function getNameError(text, maxLength) {
  const characterCount = countGraphemes(normalizeName(text));
  if (characterCount === 0) {
    return 'empty';
  }
  return characterCount > maxLength ? 'tooLong' : null;
}
