import { readConfig } from './config';
import { runCommand } from './runCommand';
import { startServer } from './startServer';

runCommand(async () => {
  const config = readConfig(process.env);
  const stopSignal = new Promise(resolve => {
    process.on('SIGTERM', resolve).on('SIGINT', resolve);
  });
  const server = await startServer(config, { logStream: process.stdout });
  await stopSignal;
  await server.close();
});
