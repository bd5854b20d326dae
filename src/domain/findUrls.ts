import { URL } from 'whatwg-url-minimum';
import { removeInvisibleCharacters } from './text';

const WORD_SEPARATORS = /[\s<>"“”«»]+/;
const WEB_SCHEME = /https?:\/\//i;
const LEADING_PUNCTUATION = /^[([{'‘*]+/;
const TRAILING_EMOJI = /[\u2600-\u27BF\uFE0F\u{1F000}-\u{1FAFF}]+$/u;
const TRAILING_PUNCTUATION = ".,;:!?'’*…،؛؟]}";

const encodeSpaces = (text: string) => text.replace(/ /g, '%20');

/** Each rewrites text in which a word would end before, or after, its link does. */
const BOUNDARY_REPAIRS: [RegExp, (match: string) => string][] = [
  // Makani's number: "m=00001 00002"
  [/makani\.ae\/\S*=\d{5} \d{5}\b/gi, encodeSpaces],
  // Coordinates: "?q=25.2, 55.2"
  [/[=@/:]-?\d+\.\d+, -?\d+\.\d/g, match => match.replace(' ', '')],
  // A name before a further parameter: "?q=Marina Gate&ll="
  [/[=][^\s/=]*( [^\s/=&]+)+&\w+=/g, encodeSpaces],
  // Seconds of arc: 17.3"N
  [/\d"(?=[NSEW])/g, match => match.replace('"', '%22')],
  // A second link directly after the first, unless it is a path or a parameter of it
  [/[\w-](?=https?:\/\/)/gi, match => `${match} `],
  // Other scripts directly after a short code, which is always ASCII
  [
    /(goo\.gl|maps\.apple|go\.2gis\.com)\/[\w/-]+(?=[^!-~])/gi,
    match => `${match} `,
  ],
];

/** Returns each word of `text` that parses as a URL. A word without a scheme gets https. */
export function findUrls(text: string): URL[] {
  return BOUNDARY_REPAIRS.reduce(
    (result, [pattern, repair]) => result.replace(pattern, repair),
    removeInvisibleCharacters(text),
  )
    .split(WORD_SEPARATORS)
    .filter(word => word.includes('.'))
    .map(word => word.replace(TRAILING_EMOJI, ''))
    .flatMap(word => URL.parse(extractUrlText(word)) ?? []);
}

function extractUrlText(word: string): string {
  const schemeIndex = word.search(WEB_SCHEME);
  return trimTrailingPunctuation(
    schemeIndex >= 0
      ? word.slice(schemeIndex)
      : `https://${word.replace(LEADING_PUNCTUATION, '')}`,
  );
}

/** Keeps a closing parenthesis that has its opening one inside `text`. */
function trimTrailingPunctuation(text: string): string {
  let unmatchedCount = text.split(')').length - text.split('(').length;
  let endIndex = text.length;
  for (; endIndex > 0; endIndex--) {
    const character = text.charAt(endIndex - 1);
    if (character === ')' && unmatchedCount > 0) {
      unmatchedCount--;
    } else if (!TRAILING_PUNCTUATION.includes(character)) {
      break;
    }
  }
  return text.slice(0, endIndex);
}
