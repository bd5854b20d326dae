import { isIP } from 'node:net';
import * as v from 'valibot';

export interface Config {
  databaseUrl: string;
  /** Origin of every link, without a trailing slash. */
  publicUrl: string;
  port: number;
  host: string;
  /** Addresses and CIDR ranges whose X-Forwarded-For header is trusted. */
  trustedProxies: string[];
  /** Uploads per hour and client address. */
  uploadRateLimit: number;
}

type Environment = Record<string, string | undefined>;

interface Variable<Value> {
  name: string;
  schema: v.GenericSchema<string, Value>;
  expected: string;
  defaultValue?: string;
}

const ORIGIN_PATTERN = /^https?:\/\/[\w.:[\]-]+\/?$/;
const NAMED_ADDRESS_RANGES = ['loopback', 'linklocal', 'uniquelocal'];

/** Throws an error that names the first missing or invalid variable. */
export function readConfig(env: Environment): Config {
  return {
    databaseUrl: readDatabaseUrl(env),
    publicUrl: readVariable(env, {
      name: 'PUBLIC_URL',
      schema: v.pipe(
        v.string(),
        v.regex(ORIGIN_PATTERN),
        v.url(),
        v.transform(url => new URL(url).origin),
      ),
      expected: 'an origin without a path, such as https://photos.example.com',
    }),
    port: readVariable(env, {
      name: 'PORT',
      schema: createIntegerSchema(0, 65535),
      expected: 'an integer from 0 to 65535',
      defaultValue: '3000',
    }),
    host: readVariable(env, {
      name: 'HOST',
      schema: v.pipe(v.string(), v.regex(/^[\w.:-]+$/)),
      expected: 'an IP address or a host name',
      defaultValue: '127.0.0.1',
    }),
    trustedProxies: readVariable(env, {
      name: 'TRUST_PROXY',
      schema: v.pipe(
        v.string(),
        v.transform((list): string[] => list.match(/[^\s,]+/g) ?? []),
        v.everyItem(isAddressRange),
      ),
      expected: `a comma-separated list of IP addresses, CIDR ranges or the names ${NAMED_ADDRESS_RANGES.join(
        ', ',
      )}`,
      defaultValue: '',
    }),
    uploadRateLimit: readVariable(env, {
      name: 'UPLOAD_RATE_LIMIT',
      schema: createIntegerSchema(1, Number.MAX_SAFE_INTEGER),
      expected: 'a positive integer',
      defaultValue: '600',
    }),
  };
}

export function readDatabaseUrl(env: Environment): string {
  return readVariable(env, {
    name: 'DATABASE_URL',
    schema: v.pipe(v.string(), v.regex(/^postgres(ql)?:\/\//), v.url()),
    expected: 'a URL such as postgres://user:password@localhost:5432/doorkey',
  });
}

// The message omits the value, which may contain a password.
function readVariable<Value>(env: Environment, variable: Variable<Value>) {
  const text = env[variable.name] || variable.defaultValue;
  const result = v.safeParse(variable.schema, text);
  if (!result.success) {
    throw new Error(`${variable.name} must be set to ${variable.expected}.`);
  }
  return result.output;
}

function createIntegerSchema(minimum: number, maximum: number) {
  return v.pipe(
    v.string(),
    v.digits(),
    v.transform(Number),
    v.minValue(minimum),
    v.maxValue(maximum),
  );
}

function isAddressRange(text: string): boolean {
  if (NAMED_ADDRESS_RANGES.includes(text)) {
    return true;
  }
  const [, address = '', prefixLength = '1'] =
    text.match(/^([^/]+)(?:\/([1-9]\d*))?$/) ?? [];
  const addressBits = isIP(address) === 4 ? 32 : 128;
  return isIP(address) !== 0 && Number(prefixLength) <= addressBits;
}
