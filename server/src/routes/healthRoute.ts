import type { FastifyInstance } from 'fastify';
import type { Database } from '../storage/Database';

export async function registerHealthRoute(
  app: FastifyInstance,
  { database }: { database: Database },
): Promise<void> {
  app.get('/health', async () => {
    await database.query({ text: 'SELECT 1' });
    return { status: 'ok' };
  });
}
