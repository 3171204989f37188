import path from 'node:path';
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

/** Reads and checks the settings. Nothing else reads the environment. */
export function readConfig(env = process.env) {
  const web = ['https:', 'http:'];
  const filesUrl = address(env, 'FILES_URL', ['s3:'], 's3://bucket');
  const config = {
    dataDir: path.resolve(env.DATA_DIR || envPaths('packaging-tracker', { suffix: '' }).data),
    databaseUrl: address(
      env,
      'DATABASE_URL',
      ['postgres:', 'postgresql:'],
      'postgres://user:password@host/database',
    ),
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
    mailFrom: env.MAIL_FROM?.trim() || null,
    publicUrl:
      address(env, 'PUBLIC_URL', web, 'https://tracker.example.com')?.replace(/\/+$/, '') ?? null,
    websiteUrl: address(env, 'WEBSITE_URL', web, 'https://compliance.example.com'),
    trustProxy: env.TRUST_PROXY?.trim() || false,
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
