import * as fc from 'fast-check';
import sharp from 'sharp';
import {
  createJpeg,
  createNoise,
  createNoiseImage,
  createQuadrantImage,
  QUADRANT_COLORS,
} from '../../test/images';
import { createRenditions } from '../src/uploads/createRenditions';

const WHATSAPP_MAX_BYTES = 300_000;

/** Returns the colors just inside the four corners of region. */
async function readCornerColors(jpeg, region) {
  const { data, info } = await sharp(jpeg)
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { left = 0, width, height } = region ?? info;
  const inset = 20;
  return [inset, height - inset].flatMap(y =>
    [left + inset, left + width - inset].map(x => {
      const offset = (y * info.width + x) * info.channels;
      return [...data.subarray(offset, offset + 3)];
    }),
  );
}

function getLargestDifference(colors, expectedColors) {
  const expected = expectedColors.flat();
  return Math.max(
    ...colors.flat().map((value, index) => Math.abs(value - expected[index])),
  );
}

async function expectQuadrantColors(jpeg, { region, tolerance = 4 } = {}) {
  const colors = await readCornerColors(jpeg, region);
  expect(getLargestDifference(colors, QUADRANT_COLORS)).toBeLessThan(tolerance);
}

describe('the photo', () => {
  // The quadrants of the upright image, in the order that each EXIF orientation
  // stores them.
  test.each([
    [1, [0, 1, 2, 3]],
    [2, [1, 0, 3, 2]],
    [3, [3, 2, 1, 0]],
    [4, [2, 3, 0, 1]],
    [5, [0, 2, 1, 3]],
    [6, [1, 3, 0, 2]],
    [7, [3, 1, 2, 0]],
    [8, [2, 0, 3, 1]],
  ])('is upright for orientation %i', async (orientation, storedOrder) => {
    const [width, height] = orientation < 5 ? [400, 300] : [300, 400];
    const colors = storedOrder.map(index => QUADRANT_COLORS[index]);
    const jpeg = await createQuadrantImage(width, height, colors)
      .withMetadata({ orientation })
      .jpeg()
      .toBuffer();

    const renditions = await createRenditions(jpeg);

    expect(renditions).toMatchObject({ width: 400, height: 300 });
    await expectQuadrantColors(renditions.photo);
  });

  test.each([
    ['progressive', image => image.jpeg({ progressive: true }), 4],
    ['Display P3', image => image.withIccProfile('p3').jpeg(), 6],
    // CMYK cannot represent these colors exactly.
    ['CMYK', image => image.toColourspace('cmyk').jpeg(), 25],
    ['profiled CMYK', image => image.withIccProfile('cmyk').jpeg(), 25],
  ])('keeps the colors of a %s JPEG', async (_kind, encode, tolerance) => {
    const jpeg = await encode(createQuadrantImage(400, 300)).toBuffer();

    const { photo } = await createRenditions(jpeg);

    expect((await sharp(photo).metadata()).space).toBe('srgb');
    await expectQuadrantColors(photo, { tolerance });
  });

  test('keeps the tones of a greyscale JPEG', async () => {
    const jpeg = await createQuadrantImage(400, 300)
      .toColourspace('b-w')
      .jpeg()
      .toBuffer();

    const { photo } = await createRenditions(jpeg);

    expect((await sharp(photo).metadata()).space).toBe('srgb');
    expect(
      getLargestDifference(
        await readCornerColors(photo),
        await readCornerColors(jpeg),
      ),
    ).toBeLessThan(4);
  });

  test.each([
    [4000, 3000, 1600, 1200],
    [3000, 4000, 1200, 1600],
    [640, 480, 640, 480],
    [1, 1, 1, 1],
    [20000, 1, 1600, 1],
    [1, 20000, 1, 1600],
  ])(
    'of %ix%i is stored as %ix%i',
    async (inputWidth, inputHeight, width, height) => {
      const { photo } = await createRenditions(
        await createJpeg(inputWidth, inputHeight),
      );

      expect(await sharp(photo).metadata()).toMatchObject({ width, height });
    },
  );
});

test.each(['photo', 'preview'])('the %s has no metadata', async rendition => {
  const jpeg = await createQuadrantImage(400, 300)
    .withExif({ IFD0: { Artist: 'secret' }, IFD3: { GPSLatitudeRef: 'N' } })
    .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/">secret</x:xmpmeta>')
    .withIccProfile('p3')
    .jpeg()
    .toBuffer();
  const upload = Buffer.concat([jpeg, Buffer.from('trailing secret')]);

  const image = (await createRenditions(upload))[rendition];

  const { exif, xmp, icc, iptc } = await sharp(image).metadata();
  expect([exif, xmp, icc, iptc].filter(Boolean)).toEqual([]);
  expect(image.includes('secret')).toBe(false);
});

describe('the preview', () => {
  test('pads a portrait photo instead of cropping it', async () => {
    const { preview } = await createRenditions(await createJpeg(800, 1600));

    const region = { left: 442, width: 315, height: 630 };
    await expectQuadrantColors(preview, { region });
    expect(new Set((await readCornerColors(preview)).map(String)).size).toBe(1);
  });

  test.each([
    ['color noise', value => value, 3],
    ['saturated color noise', value => (value < 128 ? 0 : 255), 3],
    ['black and white noise', value => (value < 128 ? 0 : 255), 1],
  ])('of %s is under 300 KB', async (_kind, mapValue, channels) => {
    const pixels = createNoise(1200 * 630 * channels).map(mapValue);
    const jpeg = await sharp(pixels, {
      raw: { width: 1200, height: 630, channels },
    })
      .jpeg({ quality: 100, chromaSubsampling: '4:4:4' })
      .toBuffer();

    const { preview } = await createRenditions(jpeg);

    expect(preview.length).toBeLessThan(WHATSAPP_MAX_BYTES);
  });

  test('is 1200x630 and under 300 KB for any dimensions', async () => {
    const edge = fc.integer({ min: 1, max: 2000 });

    await fc.assert(
      fc.asyncProperty(edge, edge, async (width, height) => {
        const jpeg = await createNoiseImage(width, height).jpeg().toBuffer();

        const { preview } = await createRenditions(jpeg);

        expect(await sharp(preview).metadata()).toMatchObject({
          width: 1200,
          height: 630,
        });
        expect(preview.length).toBeLessThan(WHATSAPP_MAX_BYTES);
      }),
      { seed: 1, numRuns: 12 },
    );
  });
});
