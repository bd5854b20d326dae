import { findPreviewedLink, splitAtLinks } from '../../src/domain/linkPreview';
import { composeMessage } from '../../src/domain/message';
import { createAddress, DEFAULT_SETTINGS, MAP_URL } from '../../test/records';

const address = createAddress({
  streetLine: 'Palm Street 4',
  area: 'Al Barsha',
  driverNote: 'Ring twice',
  mapUrl: MAP_URL,
});
const photos = [
  { shortUrl: 'https://s.example/p/1' },
  { shortUrl: 'https://s.example/p/2' },
];
const FIRST = 'Home: Villa 12, Palm Street 4, Al Barsha';
const NOTE = 'Note: Ring twice';
const MAP = `Map: ${MAP_URL}`;
const DOORS = ['Door: https://s.example/p/1', 'Door: https://s.example/p/2'];

test.each([
  [{}, [FIRST, NOTE, MAP, ...DOORS]],
  [{ includeNote: false }, [FIRST, MAP, ...DOORS]],
  [{ includeMapLink: false }, [FIRST, NOTE, ...DOORS]],
  [{ includePhotos: false }, [FIRST, NOTE, MAP]],
  [{ photosBeforeMapLink: true }, [FIRST, NOTE, ...DOORS, MAP]],
])('the options %j give their lines', (options, expectedLines) => {
  expect(
    composeMessage(address, photos, { ...DEFAULT_SETTINGS, ...options }),
  ).toBe(expectedLines.join('\n'));
});

test('empty parts are skipped', () => {
  expect(
    composeMessage(createAddress({ area: 'Mirdif' }), [], DEFAULT_SETTINGS),
  ).toBe('Home: Villa 12, Mirdif');
});

test('a photo without a link has no line', () => {
  expect(
    composeMessage(
      createAddress(),
      [{ shortUrl: null }, photos[1]],
      DEFAULT_SETTINGS,
    ),
  ).toBe(`Home: Villa 12\n${DOORS[1]}`);
});

test.each([
  [`${FIRST}\n${MAP}\n${DOORS[0]}`, MAP_URL],
  [`Note: see tower.ae/gate\n${DOORS[0]}`, 'tower.ae/gate'],
  ['Home: No.12, St. 4\nNote: write to me@mail.com', null],
])('the previewed link of %j is %s', (message, expectedLink) => {
  expect(findPreviewedLink(message)).toBe(expectedLink);
});

test('splitAtLinks marks the link and keeps the text around it', () => {
  expect(splitAtLinks('See https://s.example/p/1 now')).toEqual([
    { text: 'See ', isLink: false },
    { text: 'https://s.example/p/1', isLink: true },
    { text: ' now', isLink: false },
  ]);
});
