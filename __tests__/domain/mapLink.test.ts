import * as fc from 'fast-check';
import { parseMapLink } from '../../src/domain/mapLink';
import cases from '../../test/fixtures/map-links.json';
import { MAP_URL } from '../../test/records';

// All cases are model-labelled, with invented coordinates.

test.each(cases)('$kind: $input', ({ input, expected }) => {
  expect(parseMapLink(input)).toBe(expected);
});

test.each([
  'https://www.google.com.sa/maps/place/Gate/@25.5,54.4,17z/data=!3m1!4b1!4m6',
  'https://www.google.com.kw/maps?q=25.5,54.4',
  'https://maps.google.com.om/maps?q=25.5,54.4',
  'https://google.com.bh/maps/dir//25.5,54.4',
  'https://www.google.com/maps/place/Gate_(North)',
  `${MAP_URL}?g_st=com.google.maps.preview.copy`,
  'https://maps.apple.com/?ll=25.5,54.4&q=Pin',
  'https://ul.waze.com/ul?ll=25.5%2C54.4&navigate=yes',
  'https://wego.here.com/?map=25.5,54.4,16',
  'https://osm.org/go/zR4tQx9--',
  'https://www.openstreetmap.org/#map=18/25.5/54.4',
  'https://www.openstreetmap.org/node/1234500',
  'https://yandex.ae/maps/?ll=54.4%2C25.5',
  'https://yandex.ru/navi/?whatshere%5Bpoint%5D=54.4',
  'https://2gis.ae/dubai/geo/54.4,25.5',
  'https://what3words.com/testone.testtwo.testthree',
  'https://omaps.app/4TestQx9Zz/Gate',
])('accepts %s unchanged', link => {
  expect(parseMapLink(link)).toBe(link);
});

test.each([
  'HTTPS://MAPS.APP.GOO.GL/Zq7TestCode4Xw2Ab',
  'https://maps.app.goo.gl:443/Zq7TestCode4Xw2Ab',
  `Location:${MAP_URL}`,
  `الموقع:${MAP_URL}،`,
  `<${MAP_URL}>`,
  `${MAP_URL}📍`,
  `${MAP_URL}،شكرا`,
  `${MAP_URL}https://maps.app.goo.gl/Other`,
  `“${MAP_URL}”`,
  `[Gate](${MAP_URL})`,
  `\u00A0${MAP_URL}\u200B`,
  '(maps.app.goo.gl/Zq7TestCode4Xw2Ab)',
])('extracts the link from %j', text => {
  expect(parseMapLink(text)).toBe(MAP_URL);
});

test.each([
  '',
  'https://www.google.com/maps',
  'https://www.google.com/mapsearch?q=1',
  'https://maps.google.com/',
  'https://maps.google.com/url?q=https://other.example/',
  'https://goo.gl/Zq7Test',
  'https://example.com/@maps.google.com/',
  'https://notgoogle.com/maps/@1,2',
  'https://user:secret@maps.google.com/?q=1,2',
  'user@maps.google.com/?q=1,2',
  'https://other.example/?next=https://maps.google.com/?q=1,2',
  'https://other.example/https://maps.google.com/?q=1,2',
  'https://www.openstreetmap.org/copyright',
  'https://what3words.com/about',
  'https://plus.codes/learn',
  'https://www.makani.ae/',
])('rejects %j', text => {
  expect(parseMapLink(text)).toBeNull();
});

test.each([
  [
    'https://maps.google.com/?q=25.5123, 54.4123',
    'https://maps.google.com/?q=25.5123,54.4123',
  ],
  [
    'https://maps.google.com/?q=25.5123,54.4123📍',
    'https://maps.google.com/?q=25.5123,54.4123',
  ],
  [
    'https://maps.apple.com/?q=Test Gate 2&ll=25.5,54.4 thanks',
    'https://maps.apple.com/?q=Test%20Gate%202&ll=25.5,54.4',
  ],
  [
    `https://www.google.com/maps/place/25°30'44.4"N+54°24'44.4"E/@25.5,54.4,17z`,
    "https://www.google.com/maps/place/25%C2%B030'44.4%22N+54%C2%B024'44.4%22E/@25.5,54.4,17z",
  ],
])('keeps the whole location of %s', (text, expected) => {
  expect(parseMapLink(text)).toBe(expected);
});

test('a parsed link parses to itself', () => {
  const text = fc
    .tuple(
      fc.constantFrom(...cases.map(({ input }) => input)),
      fc.string({ unit: 'grapheme-ascii' }),
    )
    .map(parts => parts.join(''));
  fc.assert(
    fc.property(text, input => {
      const link = parseMapLink(input);
      fc.pre(link !== null);
      expect(parseMapLink(link)).toBe(link);
    }),
    { seed: 1, numRuns: 2000 },
  );
});
