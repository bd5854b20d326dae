import { prepareDevDatabase } from './database';
import { startDevServers } from './startDevServers';

async function main(): Promise<void> {
  const servers = await startDevServers({
    databaseUrl: await prepareDevDatabase(),
    photoServerPort: Number(process.env.PORT || 3000),
    previewPort: Number(process.env.PREVIEW_PORT || 5173),
    variables: process.env,
  });
  console.log(`Preview:      ${servers.previewUrl}`);
  console.log(`Photo server: ${servers.photoServerUrl}`);
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
