/** Two lines: the address that failed, with its password masked, and the fix. */
export function createDatabaseSetupError(url: string, cause: unknown): Error {
  // A refused connection to a dual-stack host has a code and an empty message.
  const { message, code } = cause as NodeJS.ErrnoException;
  return new Error(
    `Could not use PostgreSQL at ${maskPassword(url)} (${message || code}).\n` +
      'Set DATABASE_URL to the address of a running server: postgres://user:password@host:5432/database',
  );
}

function maskPassword(databaseUrl: string): string {
  const url = new URL(databaseUrl);
  if (url.password) {
    url.password = '***';
  }
  // The query string may hold a password too.
  url.search = '';
  return url.href;
}
