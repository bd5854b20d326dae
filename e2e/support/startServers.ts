import getPort from 'get-port';
import { startDevServers } from '../../dev/startDevServers';
import { createTemporaryDatabase } from '../../test/temporaryDatabase';

/** Starts the real photo server, on a temporary database, and the preview. Returns their teardown. */
export default async function startServers() {
  const database = await createTemporaryDatabase();
  const servers = await startDevServers({
    databaseUrl: database.url,
    photoServerPort: await getPort(),
    previewPort: await getPort(),
    isProduction: true,
  });
  process.env.PREVIEW_URL = servers.previewUrl;

  return async () => {
    await servers.close();
    await database.drop();
  };
}
