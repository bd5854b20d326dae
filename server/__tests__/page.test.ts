import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import http from 'node:http';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import sharp from 'sharp';
import { unfurl } from 'unfurl.js';
import { createJpeg, createNoiseImage } from '../../test/images';
import { PUBLIC_URL, setUpDatabase } from './support/testServer';

const database = setUpDatabase();
let server;
let photo;

beforeEach(async () => {
  server = await database.startServer();
  photo = await server.uploadPhoto();
});

async function getPage(pagePath, language = 'en') {
  const response = await server.request(pagePath, {
    headers: { 'Accept-Language': language },
  });
  return response.text();
}

describe('a link preview', () => {
  test('has a title, a description, the link and one large image', async () => {
    const preview = await unfurl(server.url + photo.path);

    expect(preview.open_graph).toMatchObject({
      title: 'Door photo',
      description: 'This is the door for your delivery.',
      url: photo.shortUrl,
      images: [
        { url: `${photo.shortUrl}/preview.jpg`, width: 1200, height: 630 },
      ],
    });
    expect(preview.twitter_card.card).toBe('summary_large_image');
  });

  test("has an image within WhatsApp's limits", async () => {
    const bytes = await createNoiseImage(1600, 840).jpeg().toBuffer();
    const noisyPhoto = await server.uploadPhoto({ bytes });
    const preview = await unfurl(server.url + noisyPhoto.path);

    const response = await server.request(
      new URL(preview.open_graph.images[0].url).pathname,
      { redirect: 'error' },
    );

    const image = Buffer.from(await response.arrayBuffer());
    const { width, height } = await sharp(image).metadata();
    expect(response.headers.get('content-type')).toBe('image/jpeg');
    expect(response.headers.get('content-length')).toBe(`${image.length}`);
    expect(image.length).toBeLessThan(300_000);
    expect(width).toBeGreaterThanOrEqual(300);
    expect(width / height).toBeLessThanOrEqual(4);
  });

  test('is not blocked by robots.txt', async () => {
    expect(await getPage('/robots.txt')).toBe('User-agent: *\nAllow: /\n');
  });

  test('takes its links from PUBLIC_URL, not from the Host header', async () => {
    const headers = { Host: 'other.test', 'X-Forwarded-Host': 'other.test' };

    const request = http.get(server.url + photo.path, { headers });

    const [response] = await once(request, 'response');
    const page = await text(response);
    expect(page).toContain(PUBLIC_URL);
    expect(page).not.toContain('other.test');
  });
});

describe.each([
  ['the photo page', () => photo.path],
  ['the 404 page', () => '/p/AAAAAAAAAAAA'],
])('%s', (_name, getPath) => {
  test.each(['en', 'ar'])('is under 4 KB in %s', async language => {
    const page = await getPage(getPath(), language);

    expect(Buffer.byteLength(page)).toBeLessThan(4_000);
  });

  test('has no script and may load nothing from another origin', async () => {
    const response = await server.request(getPath());

    expect(await response.text()).not.toMatch(
      /<script|(src|href)="(http|\/\/)/,
    );
    expect(response.headers.get('content-security-policy')).toContain(
      "default-src 'none'; img-src 'self' data:;",
    );
  });

  test('has a dark appearance and allows zooming', async () => {
    const page = await getPage(getPath());

    expect(page).toContain('prefers-color-scheme: dark');
    expect(page).toContain('content="width=device-width, initial-scale=1"');
  });

  test('is right to left in Arabic', async () => {
    expect(await getPage(getPath(), 'ar')).toContain('lang="ar" dir="rtl"');
  });
});

test.each([
  ['ar-AE,ar;q=0.9,en;q=0.8', 'صورة الباب'],
  ['ur-PK,ar;q=0.8,en;q=0.5', 'صورة الباب'],
  ['en;q=0.2,AR', 'صورة الباب'],
  ['en-GB,ar;q=0.9', 'Door photo'],
  ['ar;q=0', 'Door photo'],
  ['hi-IN', 'Door photo'],
  ['*', 'Door photo'],
  ['"><;;q=,', 'Door photo'],
])('Accept-Language %s gives the heading %s', async (language, heading) => {
  expect(await getPage(photo.path, language)).toContain(`<h1>${heading}</h1>`);
});

test('the page shows the photo in its own proportions, linked to full size', async () => {
  const imagePath = `${photo.path}/photo.jpg`;

  expect(await getPage(photo.path)).toContain(
    `<a href="${imagePath}"><img src="${imagePath}" width="400" height="300"`,
  );
});

test('concurrent requests each get their own photo', async () => {
  const other = await server.uploadPhoto({ bytes: await createJpeg(120, 90) });
  const paths = [other.path, '/p/AAAAAAAAAAAA', photo.path, other.path];

  const pages = await Promise.all(paths.map(pagePath => getPage(pagePath)));

  expect(pages.map(page => page.match(/ width="(\d+)"/)?.[1])).toEqual([
    '120',
    undefined,
    '400',
    '120',
  ]);
});

test.each(['', '/', '?utm_source=chat', '/photo.jpg', '/preview.jpg'])(
  'HEAD of the link + "%s" has the length of GET',
  async suffix => {
    const body = await server.getBytes(photo.path + suffix);

    const head = await server.request(photo.path + suffix, { method: 'HEAD' });

    expect(head.status).toBe(200);
    expect(head.headers.get('content-length')).toBe(`${body.length}`);
  },
);

test('a browser that has the image revalidates it without a download', async () => {
  const imagePath = `${photo.path}/photo.jpg`;
  const { headers } = await server.request(imagePath, { method: 'HEAD' });

  const response = await server.request(imagePath, {
    headers: { 'If-None-Match': headers.get('etag') },
  });

  expect(response.status).toBe(304);
});

test.each([
  ['a short code', '/p/Ab3xK'],
  ['a null character', '/p/%00'],
  ['invalid percent-encoding', '/p/%E0%A4%A'],
  ['markup', '/p/%3Cscript%3E'],
  ['a very long code', `/p/${'a'.repeat(2_000)}`],
  ['no code', '/p/'],
])('a link with %s gets the 404 page', async (_kind, pagePath) => {
  const response = await server.request(pagePath);

  expect(response.status).toBe(404);
  expect(await response.text()).toBe(await getPage('/p/AAAAAAAAAAAA'));
});

test('/privacy has every section of PRIVACY_POLICY.md', async () => {
  const policyPath = path.join(__dirname, '../../PRIVACY_POLICY.md');
  const policy = await readFile(policyPath, 'utf8');

  const page = await getPage('/privacy');

  expect(page.match(/(?<=<h2>).+(?=<\/h2>)/g)).toEqual([
    ...policy.match(/(?<=^## ).+/gm),
  ]);
});
