import type { FastifyInstance } from 'fastify';
import type { Config } from './config';
import { createApp, type AppOptions } from './createApp';
import { migrateDatabase } from './storage/migrateDatabase';

export interface RunningServer {
  /** The address that the server listens on, which may differ from PUBLIC_URL. */
  url: string;
  /** Stops accepting connections and waits for the requests in flight. */
  close(): Promise<void>;
}

/** Longer than the app's own timeout of 20 s. */
const REQUEST_TIMEOUT_MS = 25_000;
const IDLE_CHECK_INTERVAL_MS = 50;

export async function startServer(
  config: Config,
  {
    logStream,
    requestTimeoutMs = REQUEST_TIMEOUT_MS,
  }: Partial<AppOptions> = {},
): Promise<RunningServer> {
  await migrateDatabase(config.databaseUrl);
  const app = createApp(config, { logStream, requestTimeoutMs });
  await app.ready();
  const { host, port } = config;
  const url = await app.listen({ host, port }).catch((cause: Error) => {
    throw new Error(
      `Could not listen on HOST ${host} and PORT ${port} (${cause.message}).`,
    );
  });
  return { url, close: () => closeGracefully(app, requestTimeoutMs) };
}

// A closing Node server stops enforcing requestTimeout, and keeps a connection
// alive after its last response. Either would delay the exit.
async function closeGracefully(app: FastifyInstance, timeoutMs: number) {
  const idleTimer = setInterval(
    () => app.server.closeIdleConnections(),
    IDLE_CHECK_INTERVAL_MS,
  );
  const deadlineTimer = setTimeout(
    () => app.server.closeAllConnections(),
    timeoutMs,
  );
  try {
    await app.close();
  } finally {
    clearInterval(idleTimer);
    clearTimeout(deadlineTimer);
  }
}
