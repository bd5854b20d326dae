import Fastify, { type FastifyInstance } from 'fastify';
import type { Config } from './config';
import { sendError, sendNotFound } from './errorResponses';
import { getLoggingOptions, type LogStream } from './logging';
import { registerApiRoutes } from './routes/apiRoutes';
import { registerHealthRoute } from './routes/healthRoute';
import { registerPageRoutes } from './routes/pageRoutes';
import { Database } from './storage/Database';
import { PhotoReader } from './storage/PhotoReader';
import { PhotoWriter } from './storage/PhotoWriter';

export interface AppOptions {
  /** Receives JSON log lines. Without it, nothing is logged. */
  logStream?: LogStream;
  /** Time within which a whole request must arrive. */
  requestTimeoutMs: number;
}

const SOCKET_IDLE_TIMEOUT_MS = 60_000;

const PRIVACY_HEADERS = {
  'cache-control': 'private, no-store',
  'referrer-policy': 'no-referrer',
  'x-content-type-options': 'nosniff',
  'x-robots-tag': 'noindex, nofollow, noimageindex',
};

export function createApp(
  config: Config,
  { logStream, requestTimeoutMs }: AppOptions,
): FastifyInstance {
  const app = Fastify({
    ...getLoggingOptions(logStream),
    trustProxy: config.trustedProxies,
    connectionTimeout: SOCKET_IDLE_TIMEOUT_MS,
    requestTimeout: requestTimeoutMs,
    http: {
      // Node applies the longer of the two timeouts to the request body.
      headersTimeout: requestTimeoutMs,
      connectionsCheckingInterval: Math.ceil(requestTimeoutMs / 10),
    },
    routerOptions: { ignoreTrailingSlash: true },
    // A path that cannot be decoded reaches no route and no hook.
    frameworkErrors: (_error, request, reply) =>
      sendNotFound(request, reply.headers(PRIVACY_HEADERS)),
  });
  const database = new Database(config.databaseUrl);

  app.addHook('onRequest', (_request, reply, done) => {
    reply.headers(PRIVACY_HEADERS);
    done();
  });
  app.addHook('onClose', () => database.close());
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(sendNotFound);

  // The upload reads its own body. Every other body is ignored.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', (_request, _body, done) => done(null));

  app.register(registerApiRoutes, {
    config,
    writer: new PhotoWriter(database),
  });
  app.register(registerPageRoutes, {
    publicUrl: config.publicUrl,
    reader: new PhotoReader(database),
  });
  app.register(registerHealthRoute, { database });
  return app;
}
