import multipart from '@fastify/multipart';
import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';
import type { Config } from '../config';
import { logResponse } from '../logging';
import { HttpError } from '../HttpError';
import { deriveDeleteToken, generateIdempotencyKey } from '../identifiers';
import { getPagePath } from '../paths';
import type { PhotoWriter } from '../storage/PhotoWriter';
import { ImageQueue } from '../uploads/ImageQueue';
import { MemoryBudget } from '../uploads/MemoryBudget';
import { MAX_FILE_BYTES, readPhotoPart } from '../uploads/readPhotoPart';
import { readBearerToken, readIdempotencyKey } from './requestHeaders';

interface ApiRoutesOptions {
  config: Config;
  writer: PhotoWriter;
}

const UPLOAD_MEMORY_BYTES = 3 * MAX_FILE_BYTES;
const RATE_LIMIT_CLIENT_COUNT = 20_000;

/** The calls that the app makes. */
export async function registerApiRoutes(
  app: FastifyInstance,
  { config, writer }: ApiRoutesOptions,
): Promise<void> {
  app.addHook('onResponse', logResponse);
  await app.register(multipart);
  await app.register(rateLimit, {
    global: false,
    errorResponseBuilder: (_request, { after }) =>
      new HttpError(429, `Rate limit exceeded; retry in ${after}.`),
  });
  const rateLimitOptions = {
    max: config.uploadRateLimit,
    timeWindow: '1 hour',
    cache: RATE_LIMIT_CLIENT_COUNT,
  };
  const limitUploads = app.rateLimit(rateLimitOptions);
  const limitUnusedKeyDeletions = app.rateLimit(rateLimitOptions);
  const memoryBudget = new MemoryBudget(UPLOAD_MEMORY_BYTES);
  const imageQueue = new ImageQueue();

  app.post('/photos', { onRequest: limitUploads }, async (request, reply) => {
    const key =
      'idempotency-key' in request.headers
        ? readIdempotencyKey(request)
        : generateIdempotencyKey();

    await memoryBudget.runTask(async reserveBytes => {
      const file = await readPhotoPart(request, reserveBytes);
      if ((await writer.getKeyStatus(key)).state === 'unused') {
        await writer.insertPhoto(key, await imageQueue.processJpeg(file));
      }
    });

    // Read back: a concurrent upload or deletion may have used the key first.
    const status = await writer.getKeyStatus(key);
    if (status.state !== 'stored') {
      throw new HttpError(410, 'The upload with this key was deleted.');
    }
    return reply.code(201).send({
      id: status.id,
      shortUrl: config.publicUrl + getPagePath(status.code),
      deleteToken: deriveDeleteToken(key),
    });
  });

  app.delete<{ Params: { id: string } }>(
    '/photos/:id',
    async (request, reply) => {
      const token = readBearerToken(request);
      if (
        (await writer.deleteById(request.params.id, token)) === 'wrongToken'
      ) {
        throw new HttpError(403, 'The delete token does not match the photo.');
      }
      return reply.code(204).send();
    },
  );

  app.delete('/uploads', async (request, reply) => {
    const key = readIdempotencyKey(request);
    // Only an unused key adds a row. Deleting a stored photo is never limited.
    if ((await writer.getKeyStatus(key)).state === 'unused') {
      await limitUnusedKeyDeletions.call(app, request, reply);
    }
    await writer.deleteByKey(key);
    return reply.code(204).send();
  });
}
