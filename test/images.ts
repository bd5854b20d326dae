import { createCipheriv } from 'node:crypto';
import sharp, { type Sharp } from 'sharp';

/** Top left, top right, bottom left and bottom right, as RGB. */
export const QUADRANT_COLORS = [
  [200, 60, 60],
  [70, 160, 90],
  [60, 90, 160],
  [230, 210, 80],
];

/** An image with a color per quadrant, in which a rotation or a flip shows. */
export function createQuadrantImage(
  width: number,
  height: number,
  colors = QUADRANT_COLORS,
): Sharp {
  return sharp(Buffer.from(colors.flat()), {
    raw: { width: 2, height: 2, channels: 3 },
  }).resize(width, height, { fit: 'fill', kernel: 'nearest' });
}

export function createJpeg(width = 400, height = 300): Promise<Buffer> {
  return createQuadrantImage(width, height).jpeg().toBuffer();
}

/** The same pseudorandom bytes on every call. */
export function createNoise(byteCount: number): Buffer {
  const seed = Buffer.alloc(16);
  return createCipheriv('aes-128-ctr', seed, seed).update(
    Buffer.alloc(byteCount),
  );
}

export function createNoiseImage(width: number, height: number): Sharp {
  return sharp(createNoise(width * height * 3), {
    raw: { width, height, channels: 3 },
  });
}
