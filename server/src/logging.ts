import {
  LogController,
  type FastifyError,
  type FastifyReply,
  type FastifyRequest,
  type FastifyServerOptions,
} from 'fastify';

export interface LogStream {
  write(line: string): void;
}

/**
 * Fastify's request lines hold the URL and the client address, and a database
 * error's detail holds row values. Both are left out.
 */
export function getLoggingOptions(
  stream: LogStream | undefined,
): Pick<FastifyServerOptions, 'logger' | 'logController'> {
  return {
    logController: new LogController({ disableRequestLogging: true }),
    logger: stream && { stream, serializers: { err: serializeError } },
  };
}

/** An onResponse hook. It logs the route's pattern, never the request's path. */
export async function logResponse(
  request: FastifyRequest,
  reply: FastifyReply,
): Promise<void> {
  request.log.info(
    {
      method: request.method,
      route: request.routeOptions.url,
      statusCode: reply.statusCode,
      durationMs: Math.round(reply.elapsedTime),
    },
    'Request completed',
  );
}

function serializeError({ name, code, message, stack = '' }: FastifyError) {
  return { type: name, code, message, stack };
}
