import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { HttpError } from './HttpError';
import { sendErrorPage } from './pages/sendPage';

const UNAVAILABLE_RETRY_SECONDS = 5;

/** Answers a browser with a page, and the app or a monitor with JSON. */
export function sendError(
  error: FastifyError | HttpError,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  const statusCode = error.statusCode ?? 500;
  if (statusCode >= 500) {
    request.log.error({ err: error.cause ?? error }, 'Request failed');
  }
  if (statusCode === 503) {
    reply.header('retry-after', UNAVAILABLE_RETRY_SECONDS);
  }
  if (statusCode === 401) {
    reply.header('www-authenticate', 'Bearer');
  }
  if (isPageRequest(request)) {
    return sendErrorPage(reply, statusCode);
  }
  const message = statusCode === 500 ? 'Internal server error.' : error.message;
  return reply.code(statusCode).send({ message });
}

export function sendNotFound(
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  return sendError(new HttpError(404, 'No such route.'), request, reply);
}

function isPageRequest({ method, routeOptions }: FastifyRequest): boolean {
  return ['GET', 'HEAD'].includes(method) && routeOptions.url !== '/health';
}
