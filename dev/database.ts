import { Client, escapeIdentifier } from 'pg';
import { readDatabaseUrl } from '../server/src/config';
import { CONNECTION_TIMEOUT_MS } from '../server/src/storage/Database';
import { createDatabaseSetupError } from '../server/src/storage/databaseSetupError';

const DEFAULT_SERVER_URL = 'postgres://postgres:postgres@localhost:5432';
const DEV_DATABASE_NAME = 'doorkey_dev';
const MAINTENANCE_DATABASE_NAME = 'postgres';
const UNDEFINED_DATABASE_ERROR_CODE = '3D000';

/** Returns the URL of the dev database, which it creates if it is missing. */
export async function prepareDevDatabase(): Promise<string> {
  const name =
    decodeURIComponent(getServerUrl().pathname.slice(1)) || DEV_DATABASE_NAME;
  const url = getDatabaseUrl(name);
  try {
    await runStatement(url, 'SELECT 1');
  } catch (error) {
    if ((error as { code?: string }).code !== UNDEFINED_DATABASE_ERROR_CODE) {
      throw createDatabaseSetupError(url, error);
    }
    await runMaintenanceStatement(`CREATE DATABASE ${escapeIdentifier(name)}`);
  }
  return url;
}

/** Returns the URL of the database name on the server at DATABASE_URL. */
export function getDatabaseUrl(name: string): string {
  const url = getServerUrl();
  url.pathname = `/${encodeURIComponent(name)}`;
  return url.href;
}

/** Runs a statement that needs no database of its own, such as CREATE DATABASE. */
export async function runMaintenanceStatement(sql: string): Promise<void> {
  const url = getDatabaseUrl(MAINTENANCE_DATABASE_NAME);
  try {
    await runStatement(url, sql);
  } catch (error) {
    throw createDatabaseSetupError(url, error);
  }
}

function getServerUrl(): URL {
  const DATABASE_URL = process.env.DATABASE_URL || DEFAULT_SERVER_URL;
  return new URL(readDatabaseUrl({ DATABASE_URL }));
}

async function runStatement(url: string, sql: string): Promise<void> {
  const client = new Client({
    connectionString: url,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    await client.query(sql);
  } finally {
    await client.end();
  }
}
