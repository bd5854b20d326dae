import { URL } from 'whatwg-url-minimum';
import { MAP_PROVIDERS } from './mapProviders';
import { removeInvisibleCharacters } from './text';

const WORD_SEPARATORS = /[\s<>"“”«»]+/;
const WEB_SCHEME = /https?:\/\//i;
const LEADING_PUNCTUATION = /^[([{'‘*]+/;
const TRAILING_PUNCTUATION = ".,;:!?'’*…،؛؟]}";
// Makani shares its ten-digit number with a literal space in the middle.
const MAKANI_NUMBER = /(makani\.ae\/\S*=\d{5}) (\d{5})\b/i;

/** Returns the first map link in `text` as an https URL, or null if it has none. */
export function parseMapLink(text: string): string | null {
  const url = findUrls(text).find(isMapUrl);
  return url ? url.href.replace(WEB_SCHEME, 'https://') : null;
}

/** A share.google link can lead to any page, so it is not accepted as a map link. */
export function hasGoogleShareLink(text: string): boolean {
  return findUrls(text).some(url => url.hostname === 'share.google');
}

function findUrls(text: string): URL[] {
  return removeInvisibleCharacters(text)
    .replace(MAKANI_NUMBER, '$1%20$2')
    .split(WORD_SEPARATORS)
    .filter(word => word.includes('.'))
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

function isMapUrl(url: URL): boolean {
  if (url.username || url.password || url.port) {
    return false;
  }
  const host = url.hostname.replace(/^www\./, '');
  const target = url.pathname + url.search + url.hash;
  return MAP_PROVIDERS.some(
    provider => provider.hosts.includes(host) && provider.target.test(target),
  );
}
