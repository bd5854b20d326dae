import { Pool, type QueryConfig, type QueryResultRow } from 'pg';
import { HttpError } from '../HttpError';

export const CONNECTION_TIMEOUT_MS = 3_000;
const QUERY_TIMEOUT_MS = 5_000;
const MAX_CONNECTION_COUNT = 10;

/** A connection pool whose failed queries reject with status 503. */
export class Database {
  private readonly pool: Pool;

  constructor(url: string) {
    this.pool = new Pool({
      connectionString: url,
      max: MAX_CONNECTION_COUNT,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      query_timeout: QUERY_TIMEOUT_MS,
    });
    // The pool discards an idle connection that breaks, and the next query
    // reports the outage. Without a listener, the event would end the process.
    this.pool.on('error', () => {});
  }

  async query<Row extends QueryResultRow>(query: QueryConfig): Promise<Row[]> {
    try {
      return (await this.pool.query<Row>(query)).rows;
    } catch (cause) {
      throw new HttpError(503, 'The database is unavailable.', { cause });
    }
  }

  close(): Promise<void> {
    return this.pool.end();
  }
}
