import { prepareDevDatabase } from '../../dev/database';
import { createTemporaryDatabase } from '../../test/temporaryDatabase';
import { startDatabaseProxy } from './support/databaseProxy';
import { setUpDatabase } from './support/testServer';

const database = setUpDatabase();

function setDatabaseUrl(DATABASE_URL) {
  jest.replaceProperty(process, 'env', { ...process.env, DATABASE_URL });
}

afterEach(() => jest.restoreAllMocks());

test('the database that DATABASE_URL names is created if it is missing', async () => {
  const missingDatabase = await createTemporaryDatabase();
  await missingDatabase.drop();
  setDatabaseUrl(missingDatabase.url);

  const url = await prepareDevDatabase();

  const rows = await database.query('SELECT datname FROM pg_database');
  await missingDatabase.drop();
  expect(url).toBe(missingDatabase.url);
  expect(rows).toContainEqual({ datname: new URL(url).pathname.slice(1) });
});

test('an existing database keeps its data', async () => {
  await (await database.startServer()).uploadPhoto();
  setDatabaseUrl(database.getUrl());

  await prepareDevDatabase();

  expect(await database.countRows()).toBe(1);
});

test.each([
  ['doorkey_dev', prepareDevDatabase],
  ['postgres', createTemporaryDatabase],
])(
  'a failed connection to %s is explained in two lines',
  async (name, connect) => {
    const proxy = await startDatabaseProxy(database.getUrl());
    const { host } = new URL(proxy.url);
    await proxy.close();
    setDatabaseUrl(`postgres://doorkey:secret@${host}`);

    const error = await connect().catch(reason => reason);

    expect(error.message.split('\n')).toEqual([
      expect.stringContaining(`postgres://doorkey:***@${host}/${name} (`),
      expect.stringContaining('Set DATABASE_URL'),
    ]);
  },
);
