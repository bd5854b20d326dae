import sharp, { type Metadata } from 'sharp';
import { HttpError } from '../HttpError';

const MAX_MEGAPIXELS = 50;
/** Keeps the process under 400 MB, and admits 30 megapixels at 4:2:0. */
const MAX_DECODE_MEGABYTES = 90;
const BYTES_PER_COEFFICIENT = 2;
const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);

/** Reads only the header, and refuses a file that must not be decoded. */
export async function inspectJpeg(
  file: Buffer,
): Promise<{ decodeBytes: number }> {
  if (file.length === 0) {
    throw new HttpError(400, 'The photo is empty.');
  }
  // Checked first, so that no other decoder of libvips sees untrusted bytes.
  if (!file.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) {
    throw new HttpError(415, 'The photo is not a JPEG.');
  }
  const metadata = await sharp(file, { limitInputPixels: false })
    .metadata()
    .catch(throwCorruptJpegError);
  const { width, height } = metadata;
  if (width * height > MAX_MEGAPIXELS * 1e6) {
    throw new HttpError(
      413,
      `The photo has ${width}x${height} pixels; the limit is ${MAX_MEGAPIXELS} megapixels.`,
    );
  }
  const decodeBytes = estimateDecodeBytes(metadata);
  if (decodeBytes > MAX_DECODE_MEGABYTES * 1e6) {
    throw new HttpError(
      413,
      `The progressive JPEG needs over ${MAX_DECODE_MEGABYTES} MB to decode; send a smaller or a baseline JPEG.`,
    );
  }
  return { decodeBytes };
}

export function throwCorruptJpegError(cause: unknown): never {
  throw new HttpError(400, 'The JPEG is truncated or corrupt.', { cause });
}

/** A baseline JPEG is streamed. A progressive one is held whole in memory. */
function estimateDecodeBytes(metadata: Metadata): number {
  const { width, height, channels, chromaSubsampling, isProgressive } =
    metadata;
  const samplesPerPixel = chromaSubsampling === '4:2:0' ? 1.5 : channels;
  return isProgressive
    ? width * height * samplesPerPixel * BYTES_PER_COEFFICIENT
    : 0;
}
