import { Pool } from 'pg';
import { createTemporaryDatabase } from '../../../test/temporaryDatabase';
import { readConfig } from '../../src/config';
import { startServer } from '../../src/startServer';
import { createClient } from './client';

export const PUBLIC_URL = 'https://doors.example';

/**
 * Gives a test file its own database. Servers started through the result
 * share that database, and are closed after each test.
 */
export function setUpDatabase() {
  let database;
  let pool;
  const servers = [];

  beforeAll(async () => {
    database = await createTemporaryDatabase();
    pool = new Pool({ connectionString: database.url });
    pool.on('error', () => {});
  });

  afterEach(async () => {
    await Promise.all(servers.splice(0).map(server => server.close()));
    await pool.query('DROP TABLE IF EXISTS photos, used_keys, migrations');
  });

  afterAll(async () => {
    await pool.end();
    await database.drop();
  });

  return {
    getUrl: () => database.url,
    connect: () => pool.connect(),
    query: async sql => (await pool.query(sql)).rows,

    async countRows(table = 'photos') {
      return (await pool.query(`SELECT 1 FROM ${table}`)).rowCount;
    },

    async startServer(env = {}, options = {}) {
      const config = readConfig({
        DATABASE_URL: database.url,
        PUBLIC_URL,
        PORT: '0',
        ...env,
      });
      const server = await startServer(config, options);
      servers.push(server);
      return { ...server, ...createClient(server.url) };
    },
  };
}
