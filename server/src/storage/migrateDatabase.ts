import path from 'node:path';
import { runner } from 'node-pg-migrate';
import { CONNECTION_TIMEOUT_MS } from './Database';
import { createDatabaseSetupError } from './databaseSetupError';

const MIGRATIONS_DIRECTORY = path.join(__dirname, '../../migrations');

/** Replicas that start together wait for each other on an advisory lock. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  try {
    await runner({
      databaseUrl: {
        connectionString: databaseUrl,
        connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      },
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      advisoryLockMode: 'wait',
      log: () => {},
    });
  } catch (cause) {
    throw createDatabaseSetupError(databaseUrl, cause);
  }
}
