import type { URL } from 'whatwg-url-minimum';
import { findUrls } from './findUrls';
import { MAP_PROVIDERS } from './mapProviders';

/** Returns the first map link in `text` as an https URL, or null if it has none. */
export function parseMapLink(text: string): string | null {
  const url = findUrls(text).find(isMapUrl);
  return url ? url.href.replace(/^http:/, 'https:') : null;
}

/** A share.google link can lead to any page, so it is not accepted as a map link. */
export function hasGoogleShareLink(text: string): boolean {
  return findUrls(text).some(url => url.hostname === 'share.google');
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
