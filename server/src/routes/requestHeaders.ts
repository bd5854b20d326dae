import type { FastifyRequest } from 'fastify';
import { HttpError } from '../HttpError';

/** A key authorizes deletion, so one too short to be a secret is refused. */
const IDEMPOTENCY_KEY_PATTERN = /^[\w-]{16,128}$/;

export function readIdempotencyKey(request: FastifyRequest): string {
  const key = request.headers['idempotency-key'];
  if (typeof key !== 'string' || !IDEMPOTENCY_KEY_PATTERN.test(key)) {
    throw new HttpError(
      400,
      'Idempotency-Key must be 16 to 128 random letters, digits, "-" or "_".',
    );
  }
  return key;
}

export function readBearerToken(request: FastifyRequest): string {
  const token = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
  if (!token) {
    throw new HttpError(401, 'Authorization must be "Bearer {deleteToken}".');
  }
  return token;
}
