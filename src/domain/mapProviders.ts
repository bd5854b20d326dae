interface MapProvider {
  hosts: string[];
  /** Matches the path, query and fragment of a link to a location. */
  target: RegExp;
}

// prettier-ignore
const GOOGLE_DOMAINS = [
  'com',
  // Gulf states
  'ae', 'com.bh', 'com.kw', 'com.om', 'com.qa', 'com.sa',
  // Middle East and Africa
  'co.il', 'co.ke', 'co.ma', 'co.za', 'com.eg', 'com.et', 'com.gh', 'com.lb',
  'com.ly', 'com.ng', 'com.tr', 'dz', 'iq', 'jo', 'ps', 'tn',
  // Asia and Oceania
  'co.id', 'co.in', 'co.jp', 'co.kr', 'co.nz', 'co.th', 'com.au', 'com.bd',
  'com.hk', 'com.my', 'com.np', 'com.ph', 'com.pk', 'com.sg', 'com.tw',
  'com.vn', 'kz', 'lk',
  // Europe
  'at', 'be', 'ch', 'co.uk', 'com.ua', 'cz', 'de', 'dk', 'es', 'fi', 'fr', 'gr',
  'hu', 'ie', 'it', 'nl', 'no', 'pl', 'pt', 'ro', 'ru', 'se',
  // Americas
  'ca', 'cl', 'com.ar', 'com.br', 'com.co', 'com.mx', 'com.pe',
];
const YANDEX_DOMAINS = ['com', 'ru', 'ae'];

const ANY_LOCATION = /^\/[^?#]|^\/[?#]./;
const MAPS_PATH = /^\/maps(\/[^?#]|\/?\?.)/;
const ROOT_QUERY_OR_MAPS_PATH = new RegExp(`^/\\?.|${MAPS_PATH.source}`);

/** Hosts are listed without "www.". */
export const MAP_PROVIDERS: MapProvider[] = [
  // Google
  { hosts: ['maps.app.goo.gl'], target: /^\/[\w-]/ },
  { hosts: ['goo.gl'], target: /^\/maps\/[\w-]/ },
  { hosts: GOOGLE_DOMAINS.map(tld => `google.${tld}`), target: MAPS_PATH },
  {
    hosts: GOOGLE_DOMAINS.map(tld => `maps.google.${tld}`),
    target: ROOT_QUERY_OR_MAPS_PATH,
  },
  // Apple
  { hosts: ['maps.apple.com', 'maps.apple'], target: /^\/(p\/.|[\w-]*\/?\?.)/ },
  // Waze
  {
    hosts: ['waze.com', 'ul.waze.com'],
    target: /^\/([a-z]{2}(-\w+)?\/)?(ul|live-?map)(\/[^?#]|\/?\?.)/,
  },
  // HERE
  { hosts: ['share.here.com', 'wego.here.com'], target: ANY_LOCATION },
  // OpenStreetMap
  {
    hosts: ['openstreetmap.org', 'osm.org'],
    target: /^\/((directions|search)?\?|#map=|(go|node|way|relation)\/)./,
  },
  // Yandex
  {
    hosts: YANDEX_DOMAINS.map(tld => `yandex.${tld}`),
    target: /^\/(maps|navi)(\/[^?#]|\/?\?.)/,
  },
  {
    hosts: YANDEX_DOMAINS.map(tld => `maps.yandex.${tld}`),
    target: /^\/(\?|-\/)./,
  },
  // 2GIS and Urbi
  {
    hosts: ['2gis.ae', '2gis.com', 'go.2gis.com', 'maps.urbi.ae', 'go.urbi.ae'],
    target: ANY_LOCATION,
  },
  // Bing
  { hosts: ['bing.com'], target: MAPS_PATH },
  // Petal
  { hosts: ['petalmaps.com'], target: ANY_LOCATION },
  // what3words
  {
    hosts: ['what3words.com', 'w3w.co'],
    target: /^\/+[^/.?#]+\.[^/.?#]+\.[^/.?#]/,
  },
  // Plus Codes
  { hosts: ['plus.codes'], target: /^\/\w+(\+|%2B)/i },
  // Makani
  { hosts: ['makani.ae'], target: /^\/[^?#]*\?./ },
  // Organic Maps and CoMaps
  { hosts: ['omaps.app', 'comaps.at'], target: ANY_LOCATION },
];
