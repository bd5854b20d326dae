import { readConfig } from '../src/config';

const requiredVariables = {
  DATABASE_URL: 'postgres://doorkey:secret@localhost/doorkey',
  PUBLIC_URL: 'https://doors.example',
};

test('by default the server listens on loopback and trusts no proxy', () => {
  expect(readConfig(requiredVariables)).toEqual({
    databaseUrl: requiredVariables.DATABASE_URL,
    publicUrl: 'https://doors.example',
    port: 3000,
    host: '127.0.0.1',
    trustedProxies: [],
    uploadRateLimit: 600,
  });
});

test('PUBLIC_URL loses its trailing slash', () => {
  const env = { ...requiredVariables, PUBLIC_URL: 'http://localhost:3000/' };

  expect(readConfig(env).publicUrl).toBe('http://localhost:3000');
});

test('TRUST_PROXY lists addresses, ranges and names', () => {
  const TRUST_PROXY = '10.0.0.1, 2001:db8::/48,loopback';

  const config = readConfig({ ...requiredVariables, TRUST_PROXY });

  expect(config.trustedProxies).toEqual([
    '10.0.0.1',
    '2001:db8::/48',
    'loopback',
  ]);
});

test.each([
  ['DATABASE_URL', undefined],
  ['DATABASE_URL', 'mysql://localhost/doorkey'],
  ['PUBLIC_URL', ''],
  ['PUBLIC_URL', 'doors.example'],
  ['PUBLIC_URL', 'https://doors.example/photos'],
  ['PUBLIC_URL', 'https://doors"example'],
  ['PUBLIC_URL', 'https://doors.example:port'],
  ['PORT', '65536'],
  ['PORT', '80.5'],
  ['HOST', 'http://localhost'],
  ['TRUST_PROXY', 'true'],
  ['TRUST_PROXY', '1'],
  ['TRUST_PROXY', '10.0.0.0/33'],
  ['TRUST_PROXY', '0.0.0.0/0'],
  ['UPLOAD_RATE_LIMIT', '0'],
  ['UPLOAD_RATE_LIMIT', 'many'],
])('%s=%s is refused by name', (name, value) => {
  expect(() => readConfig({ ...requiredVariables, [name]: value })).toThrow(
    new RegExp(`^${name} must be`),
  );
});
