const LINE_BREAKS = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/g;
// One of these anywhere in a message disables all of its links in Signal.
const DIRECTION_OVERRIDES = /[\u202A-\u202E]/g;
// The keyboard's JSON decoder rejects a whole snapshot that contains one.
const UNPAIRED_SURROGATES = /[\uD800-\uDFFF]/gu;
const INVISIBLE_CHARACTERS =
  /[\u00AD\u061C\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;

export function removeInvisibleCharacters(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, '');
}

/** Returns `text` as one trimmed line, or '' if it has no visible character. */
export function normalizeText(text: string): string {
  if (removeInvisibleCharacters(text).trim() === '') {
    return '';
  }
  return text
    .replace(LINE_BREAKS, ' ')
    .replace(DIRECTION_OVERRIDES, '')
    .replace(UNPAIRED_SURROGATES, '')
    .trim();
}

/** Returns the number of code points that `text` has once it is normalized. */
export function countCharacters(text: string): number {
  return Array.from(normalizeText(text)).length;
}
