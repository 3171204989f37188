import { existsSync, readFileSync } from 'node:fs';
import { homedir } from 'node:os';
import path from 'node:path';
import pg from 'pg';
import { InputError } from '../errors.js';

// node-postgres gives `sslmode` other meanings than libpq, and even in its compatible mode never
// falls back as `prefer` must. So the TLS settings are taken out of the address and read here.

const ATTEMPTS = {
  disable: ['plain'],
  allow: ['plain', 'tls'],
  prefer: ['tls', 'plain'],
  require: ['tls'],
  'verify-ca': ['tls'],
  'verify-full': ['tls'],
};
const USUAL_FILES = {
  sslrootcert: 'root.crt',
  sslcert: 'postgresql.crt',
  sslkey: 'postgresql.key',
};
const PARAMETERS = ['ssl', 'sslmode', 'sslpassword', 'uselibpqcompat', ...Object.keys(USUAL_FILES)];

const NO_TLS = 'The server does not support SSL connections';
// pg_hba.conf and PgBouncer turn a connection down with these.
const WRONG_KIND = ['28000', '08P01'];

function fileFor(settings, name) {
  const file = settings[name] ?? path.join(homedir(), '.postgresql', USUAL_FILES[name]);
  if (existsSync(file)) return readFileSync(file);
  if (settings[name]) throw new InputError(`DATABASE_URL's ${name} names no file: ${file}`);
  return undefined;
}

function tlsOptions(settings, mode, host) {
  const trustsSystem = settings.sslrootcert === 'system';
  const ca = trustsSystem ? undefined : fileFor(settings, 'sslrootcert');
  if (mode !== 'verify-full' && (trustsSystem || (mode === 'verify-ca' && !ca))) {
    throw new InputError(
      `With sslmode=${mode}, any public certificate would pass. Give your own authority's as sslrootcert, or use sslmode=verify-full.`,
    );
  }
  return {
    ...{ host, ca, cert: fileFor(settings, 'sslcert'), key: fileFor(settings, 'sslkey') },
    passphrase: settings.sslpassword,
    rejectUnauthorized: mode === 'verify-full' || Boolean(ca),
    ...(mode !== 'verify-full' && { checkServerIdentity: () => undefined }),
  };
}

/** The client's options for each way in which `sslmode` lets it connect, in the order to try. */
function waysToConnect({ databaseUrl, databaseTls }) {
  const url = new URL(databaseUrl);
  const settings = { ...databaseTls, ...Object.fromEntries(url.searchParams) };
  const asksForProof = settings.sslrootcert === 'system' || ['true', '1'].includes(settings.ssl);
  const mode = settings.sslmode ?? (asksForProof ? 'verify-full' : 'prefer');
  if (!Object.hasOwn(ATTEMPTS, mode))
    throw new InputError(`sslmode must be one of ${Object.keys(ATTEMPTS).join(', ')}.`);
  for (const name of PARAMETERS) url.searchParams.delete(name);
  const connectionString = url.href;
  const { host } = new pg.Client({ connectionString });
  const attempts = host.startsWith('/') ? ['plain'] : ATTEMPTS[mode];
  return attempts.map((kind) => ({
    connectionString,
    connectionTimeoutMillis: 10_000,
    ssl: kind === 'tls' && tlsOptions(settings, mode, host),
  }));
}

async function failureOf(options) {
  const client = new pg.Client(options).on('error', () => {});
  return client.connect().then(
    () => client.end().then(() => null),
    (error) => error,
  );
}

/** The options for every connection. Where `sslmode` allows two ways, the server is asked once. */
export async function connectionOptions(config) {
  const [first, second] = waysToConnect(config);
  const refusal = second && (await failureOf(first));
  if (!refusal) return first;
  if (refusal.message === NO_TLS) return second;
  if (WRONG_KIND.includes(refusal.code) && !(await failureOf(second))) return second;
  throw refusal;
}
