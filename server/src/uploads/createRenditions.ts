import sharp from 'sharp';
import { throwCorruptJpegError } from './inspectJpeg';

export interface Renditions {
  photo: Buffer;
  preview: Buffer;
  /** Dimensions of photo, in pixels. */
  width: number;
  height: number;
}

export const PREVIEW_WIDTH = 1200;
export const PREVIEW_HEIGHT = 630;

const MAX_PHOTO_EDGE = 1600;
const PHOTO_QUALITY = 80;
/** WhatsApp documents 600 KB, but is reported to drop previews over 300 KB. */
const MAX_PREVIEW_BYTES = 300_000;
const PREVIEW_QUALITIES = [80, 55, 30, 10];
const PREVIEW_PADDING_COLOR = '#172033';

// No input is processed twice, so the operation cache would only hold memory.
sharp.cache(false);
// One thread per image, so that ImageQueue bounds the cores in use.
sharp.concurrency(1);

/** Both images are upright sRGB. sharp writes no metadata unless asked to. */
export async function createRenditions(jpeg: Buffer): Promise<Renditions> {
  const { data: photo, info } = await sharp(jpeg)
    .autoOrient()
    .resize(MAX_PHOTO_EDGE, MAX_PHOTO_EDGE, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .toColourspace('srgb')
    // A progressive JPEG shows the whole door early on a weak connection.
    .jpeg({ quality: PHOTO_QUALITY, progressive: true })
    .toBuffer({ resolveWithObject: true })
    .catch(throwCorruptJpegError);
  const preview = await createPreview(photo);
  return { photo, preview, width: info.width, height: info.height };
}

async function createPreview(photo: Buffer): Promise<Buffer> {
  const paddedImage = sharp(photo).resize(PREVIEW_WIDTH, PREVIEW_HEIGHT, {
    fit: 'contain',
    background: PREVIEW_PADDING_COLOR,
  });
  for (const quality of PREVIEW_QUALITIES) {
    const preview = await paddedImage.jpeg({ quality }).toBuffer();
    if (preview.length < MAX_PREVIEW_BYTES) {
      return preview;
    }
  }
  throw new Error(
    `No quality gives a preview under ${MAX_PREVIEW_BYTES} bytes.`,
  );
}
