import sharp from 'sharp';
import { HttpError } from '../HttpError';

export interface JpegHeader {
  pixelCount: number;
  isProgressive: boolean;
}

const MAX_MEGAPIXELS = 50;
const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);

/** Reads only the header, and refuses a file that must not be decoded. */
export async function inspectJpeg(file: Buffer): Promise<JpegHeader> {
  if (file.length === 0) {
    throw new HttpError(400, 'The photo is empty.');
  }
  // Checked first, so that no other decoder of libvips sees untrusted bytes.
  if (!file.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) {
    throw new HttpError(415, 'The photo is not a JPEG.');
  }
  const { width, height, isProgressive } = await sharp(file, {
    limitInputPixels: false,
  })
    .metadata()
    .catch(throwCorruptJpegError);
  const pixelCount = width * height;
  if (pixelCount > MAX_MEGAPIXELS * 1_000_000) {
    throw new HttpError(
      413,
      `The photo has ${width}x${height} pixels; the limit is ${MAX_MEGAPIXELS} megapixels.`,
    );
  }
  return { pixelCount, isProgressive };
}

export function throwCorruptJpegError(cause: unknown): never {
  throw new HttpError(400, 'The JPEG is truncated or corrupt.', { cause });
}
