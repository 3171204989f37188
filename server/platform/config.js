import path from 'node:path';
import proxyAddr from '@fastify/proxy-addr';
import envPaths from 'env-paths';
import { InputError } from './errors.js';

const LOG_DETAILS = ['silent', 'error', 'warn', 'info', 'debug'];

export const isLoopback = (host) => /^(localhost|(::ffff:)?127(\.\d+){3}|\[?::1\]?)$/i.test(host);

function address(env, name, protocols, example) {
  const value = env[name]?.trim();
  if (!value) return null;
  // The value may hold a password, so it is not repeated.
  if (!URL.canParse(value) || !protocols.includes(new URL(value).protocol)) {
    throw new InputError(`${name} is not an address of the right kind. Write it like ${example}`);
  }
  return value;
}

function proxies(env) {
  const listed = env.TRUST_PROXY?.split(/[\s,]+/).filter(Boolean) ?? [];
  try {
    // "1" is meant as "yes", but would be read as the address 0.0.0.1.
    if (!listed.some((entry) => /^\d+$/.test(entry)))
      return listed.length > 0 && proxyAddr.compile(listed);
  } catch {
    // Refused below.
  }
  throw new InputError(
    "TRUST_PROXY must list your proxies' addresses. Write it like 127.0.0.1,10.0.0.0/8",
  );
}

function sender(env) {
  const value = env.MAIL_FROM?.trim() || null;
  if (value && !/^(.*<[^\s<>@]+@[^\s<>@]+>|[^\s<>@]+@[^\s<>@]+)$/.test(value)) {
    throw new InputError(
      'MAIL_FROM is not a mail address. Write it like Compliance <compliance@example.com>',
    );
  }
  return value;
}

function mailRate(env) {
  const value = env.MAIL_PER_MINUTE?.trim() || '30';
  if (!/^[1-9]\d*$/.test(value))
    throw new InputError('MAIL_PER_MINUTE must be a whole number above zero, such as 30.');
  return Number(value);
}

/** Reads and checks the settings. Nothing else reads the environment. */
export function readConfig(env = process.env) {
  const web = ['https:', 'http:'];
  const filesUrl = address(env, 'FILES_URL', ['s3:'], 's3://bucket');
  if (filesUrl && !new URL(filesUrl).hostname)
    throw new InputError('FILES_URL names no bucket. Write it like s3://bucket');
  const config = {
    dataDir: path.resolve(env.DATA_DIR || envPaths('packaging-tracker', { suffix: '' }).data),
    databaseUrl: address(
      env,
      'DATABASE_URL',
      ['postgres:', 'postgresql:'],
      'postgres://user:password@host/database',
    ),
    // As in libpq, the address's own parameters come first.
    databaseTls: {
      sslmode: env.PGSSLMODE || undefined,
      sslrootcert: env.PGSSLROOTCERT || undefined,
      sslcert: env.PGSSLCERT || undefined,
      sslkey: env.PGSSLKEY || undefined,
    },
    s3: filesUrl && {
      url: filesUrl,
      region: env.AWS_REGION || env.AWS_DEFAULT_REGION || 'us-east-1',
      selfHosted: Boolean(env.AWS_ENDPOINT_URL_S3 || env.AWS_ENDPOINT_URL),
    },
    smtpUrl: address(
      env,
      'SMTP_URL',
      ['smtp:', 'smtps:'],
      'smtps://user:password@mail.example.com',
    ),
    mailFrom: sender(env),
    mailPerMinute: mailRate(env),
    publicUrl:
      address(env, 'PUBLIC_URL', web, 'https://tracker.example.com')?.replace(/\/+$/, '') ?? null,
    websiteUrl: address(env, 'WEBSITE_URL', web, 'https://compliance.example.com'),
    trustProxy: proxies(env),
    logLevel: env.LOG_LEVEL || 'info',
    sandbox: false,
    lockWaitMs: 10_000,
  };
  if (!LOG_DETAILS.includes(config.logLevel)) {
    throw new InputError(`LOG_LEVEL must be one of ${LOG_DETAILS.join(', ')}.`);
  }
  if (config.smtpUrl && !config.publicUrl && !isLoopback(new URL(config.smtpUrl).hostname)) {
    throw new InputError(
      'Set PUBLIC_URL to the address at which suppliers reach this server: the links in their mail need it.',
    );
  }
  return config;
}
