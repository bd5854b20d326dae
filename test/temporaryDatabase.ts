import { randomBytes } from 'node:crypto';
import { getDatabaseUrl, runMaintenanceStatement } from '../dev/database';

export interface TemporaryDatabase {
  url: string;
  drop(): Promise<void>;
}

/** Creates an empty database on the server at DATABASE_URL. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const name = `doorkey_test_${randomBytes(8).toString('hex')}`;
  await runMaintenanceStatement(`CREATE DATABASE ${name}`);
  return {
    url: getDatabaseUrl(name),
    drop: () =>
      runMaintenanceStatement(`DROP DATABASE IF EXISTS ${name} WITH (FORCE)`),
  };
}
