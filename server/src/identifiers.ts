import { createHash, createHmac, randomBytes, randomInt } from 'node:crypto';

const BASE62_ALPHABET =
  '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz';
const CODE_LENGTH = 12;

export const CODE_PATTERN = new RegExp(`^[0-9A-Za-z]{${CODE_LENGTH}}$`);
export const PHOTO_ID_PATTERN = /^p_[0-9a-f]{32}$/;

export function generateCode(): string {
  return Array.from(
    { length: CODE_LENGTH },
    () => BASE62_ALPHABET[randomInt(BASE62_ALPHABET.length)],
  ).join('');
}

export function generatePhotoId(): string {
  return `p_${randomBytes(16).toString('hex')}`;
}

export function generateIdempotencyKey(): string {
  return randomBytes(16).toString('hex');
}

/**
 * The token is derived from the key, so that a replayed upload gets the same
 * token although the database holds only the hash of each.
 */
export function deriveDeleteToken(idempotencyKey: string): string {
  const digest = createHmac('sha256', idempotencyKey)
    .update('doorkey delete token v1')
    .digest('hex');
  return `d_${digest}`;
}

/** Keys and tokens are random, so their hashes need no salt or stretching. */
export function hashSecret(secret: string): Buffer {
  return createHash('sha256').update(secret).digest();
}
