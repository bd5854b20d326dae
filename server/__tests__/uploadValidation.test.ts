import * as fc from 'fast-check';
import { createNoiseImage, createQuadrantImage } from '../../test/images';
import { createForm } from './support/client';
import { MULTIPART_HEADERS, PART_HEADER } from './support/multipart';
import { startStreamedUpload } from './support/streamedUpload';
import { setUpDatabase } from './support/testServer';

const TEN_MEGABYTES = 10 * 1024 * 1024;
const BASELINE_MARKER = Buffer.from([0xff, 0xc0]);
const PROGRESSIVE_MARKER = Buffer.from([0xff, 0xc2]);

const database = setUpDatabase();
let server;
let jpeg;

beforeEach(async () => {
  server = await database.startServer();
  jpeg = await createNoiseImage(200, 150).jpeg().toBuffer();
});

async function expectRefusal(response, status, message) {
  expect(response.status).toBe(status);
  expect(await response.json()).toEqual({
    message: expect.stringContaining(message),
  });
  expect(await database.countRows('used_keys')).toBe(0);
}

function declareDimensions(source, frameMarker, width, height) {
  const bytes = Buffer.from(source);
  const frameOffset = bytes.indexOf(frameMarker);
  bytes.writeUInt16BE(height, frameOffset + 5);
  bytes.writeUInt16BE(width, frameOffset + 7);
  return bytes;
}

function padJpeg(byteCount) {
  return Buffer.concat([jpeg], byteCount);
}

describe('the file', () => {
  test.each(['png', 'webp', 'avif', 'gif'])(
    'is refused if it is %s, whatever its declared type',
    async format => {
      const bytes = await createQuadrantImage(16, 16)
        .toFormat(format)
        .toBuffer();

      await expectRefusal(await server.postPhoto({ bytes }), 415, 'not a JPEG');
    },
  );

  test('is refused if it is truncated at any offset', async () => {
    const length = fc.integer({ min: 3, max: jpeg.length - 1 });

    await fc.assert(
      fc.asyncProperty(length, async byteCount => {
        const bytes = jpeg.subarray(0, byteCount);

        await expectRefusal(
          await server.postPhoto({ bytes }),
          400,
          'truncated',
        );
      }),
      { seed: 1, numRuns: 30 },
    );
  });

  test('is refused if it is progressive and lacks its last scans', async () => {
    const whole = await createNoiseImage(200, 150)
      .jpeg({ progressive: true })
      .toBuffer();
    const bytes = whole.subarray(0, whole.length / 2);

    await expectRefusal(await server.postPhoto({ bytes }), 400, 'truncated');
  });

  test('never causes a 5xx when a header byte is corrupt', async () => {
    await fc.assert(
      fc.asyncProperty(fc.nat(400), fc.nat(255), async (offset, value) => {
        const bytes = Buffer.from(jpeg).fill(value, offset, offset + 1);

        expect((await server.postPhoto({ bytes })).status).toBeLessThan(500);
      }),
      { seed: 1, numRuns: 30 },
    );
  });

  test('is accepted at exactly 10 MB', async () => {
    const response = await server.postPhoto({ bytes: padJpeg(TEN_MEGABYTES) });

    expect(response.status).toBe(201);
  });

  test.each([TEN_MEGABYTES + 1, 3 * TEN_MEGABYTES])(
    'is refused at %i bytes',
    async byteCount => {
      const response = await server.postPhoto({ bytes: padJpeg(byteCount) });

      await expectRefusal(response, 413, 'over 10 MB');
    },
  );

  test('is refused by its Content-Length before it arrives', async () => {
    const upload = await startStreamedUpload(server.url, {
      'Content-Length': 2 * TEN_MEGABYTES,
    });

    expect((await upload.response).status).toBe(413);
    upload.abort();
  });

  test('is refused as soon as a chunked body passes 10 MB', async () => {
    const upload = await startStreamedUpload(server.url);

    upload.write(padJpeg(TEN_MEGABYTES + 1024));

    expect((await upload.response).status).toBe(413);
    upload.abort();
  });

  test.each([
    ['baseline', 10_000, 5_000],
    ['progressive', 6_000, 5_000],
  ])('is accepted as a %s JPEG of %ix%i', async (kind, width, height) => {
    const bytes = await createQuadrantImage(width, height)
      .jpeg({ progressive: kind === 'progressive' })
      .toBuffer();

    expect((await server.postPhoto({ bytes })).status).toBe(201);
  });

  test.each([
    [10_000, 5_001],
    [65_000, 65_000],
  ])('is refused if its header declares %ix%i', async (width, height) => {
    const bytes = declareDimensions(jpeg, BASELINE_MARKER, width, height);

    const response = await server.postPhoto({ bytes });

    await expectRefusal(response, 413, '50 megapixels');
  });

  test('is refused if its progressive decoding would take over 90 MB', async () => {
    const fullChroma = await createQuadrantImage(16, 16)
      .jpeg({ progressive: true, chromaSubsampling: '4:4:4' })
      .toBuffer();
    const bytes = declareDimensions(fullChroma, PROGRESSIVE_MARKER, 4000, 4000);

    await expectRefusal(await server.postPhoto({ bytes }), 413, 'progressive');
  });
});

describe('the form', () => {
  test.each([
    ['a second photo', ['photo', 'photo']],
    ['another file first', ['other', 'photo']],
    ['many files', ['photo', 'a', 'b', 'c', 'd']],
    ['a file in the wrong field', ['image']],
  ])('is refused with %s', async (_kind, fieldNames) => {
    const form = new FormData();
    for (const name of fieldNames) {
      form.append(name, new Blob([jpeg]), 'photo.jpg');
    }

    await expectRefusal(await server.postBody(form), 400, 'only one file');
  });

  test('is refused if its photo field is text', async () => {
    const form = new FormData();
    form.append('photo', 'text');

    await expectRefusal(await server.postBody(form), 400, 'only one file');
  });

  test('is refused with a field that the parser rejects', async () => {
    const form = createForm(jpeg);
    form.append('__proto__', 'text');

    await expectRefusal(await server.postBody(form), 400, 'malformed');
  });

  test.each([
    ['no closing boundary', MULTIPART_HEADERS],
    ['no boundary parameter', { 'Content-Type': 'multipart/form-data' }],
  ])('is refused with %s', async (_kind, headers) => {
    const body = Buffer.concat([Buffer.from(PART_HEADER), jpeg]);

    await expectRefusal(await server.postBody(body, headers), 400, 'malformed');
  });

  test('is required', async () => {
    await expectRefusal(await server.postBody(undefined), 415, 'multipart');
  });
});

test('a deletion may declare a JSON body without sending one', async () => {
  const { id, deleteToken } = await server.uploadPhoto();

  const response = await server.request(`/photos/${id}`, {
    method: 'DELETE',
    headers: {
      Authorization: `Bearer ${deleteToken}`,
      'Content-Type': 'application/json',
    },
  });

  expect(response.status).toBe(204);
});
