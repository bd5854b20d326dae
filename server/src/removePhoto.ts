import { readDatabaseUrl } from './config';
import { CODE_PATTERN } from './identifiers';
import { runCommand } from './runCommand';
import { Database } from './storage/Database';
import { createDatabaseSetupError } from './storage/databaseSetupError';
import { PhotoWriter } from './storage/PhotoWriter';

/** The operator's command: removes a reported photo by its code or link. */
runCommand(async () => {
  const [argument = '', ...extraArguments] = process.argv.slice(2);
  const code = argument.match(/\/p\/([^/?#]+)/)?.[1] ?? argument;
  if (!CODE_PATTERN.test(code) || extraArguments.length > 0) {
    throw new Error('Usage: npm run remove-photo -- <code or link>');
  }

  const databaseUrl = readDatabaseUrl(process.env);
  const database = new Database(databaseUrl);
  const result = await new PhotoWriter(database)
    .deleteByCode(code)
    .catch((error: Error) => {
      throw createDatabaseSetupError(databaseUrl, error.cause);
    })
    .finally(() => database.close());
  if (result === 'notFound') {
    throw new Error('No photo has that code.');
  }
  console.log('Removed the photo.');
});
