import { readConfig } from '../server/src/config';
import { startServer } from '../server/src/startServer';
import { createViteConfig } from './createViteConfig';

interface DevServerOptions {
  databaseUrl: string;
  photoServerPort: number;
  previewPort: number;
  /** Serves a bundled production build, which loads faster in tests and benchmarks. */
  isProduction?: boolean;
  /** Further server settings, such as HOST and PUBLIC_URL. */
  variables?: Record<string, string | undefined>;
}

/** Starts the real photo server and the browser preview. */
export async function startDevServers({
  databaseUrl,
  photoServerPort,
  previewPort,
  isProduction = false,
  variables,
}: DevServerOptions) {
  const config = readConfig({
    PUBLIC_URL: `http://localhost:${photoServerPort}`,
    ...variables,
    DATABASE_URL: databaseUrl,
    PORT: String(photoServerPort),
  });
  const photoServer = await startServer(config);
  const preview = await startPreview({
    port: previewPort,
    photoServerUrl: photoServer.url,
    isProduction,
  });

  return {
    photoServerUrl: config.publicUrl,
    previewUrl: `http://localhost:${previewPort}`,
    async close(): Promise<void> {
      await preview.close();
      await photoServer.close();
    },
  };
}

async function startPreview(options: Parameters<typeof createViteConfig>[0]) {
  const vite = await import('vite');
  const config = createViteConfig(options);
  if (options.isProduction) {
    await vite.build({ ...config, logLevel: 'error' });
    return vite.preview(config);
  }
  return (await vite.createServer(config)).listen();
}
