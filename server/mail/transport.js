import { mkdir, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { domainToASCII } from 'node:url';
import nodemailer from 'nodemailer';
import addressparser from 'nodemailer/lib/addressparser';
import { isLoopback } from '../platform/config.js';

const TIMEOUTS = { connectionTimeout: 10_000, greetingTimeout: 15_000, socketTimeout: 60_000 };
const TEXT_ONLY = { disableFileAccess: true, disableUrlAccess: true };

export const mailFolder = (config) => path.join(config.dataDir, 'mail');

function compose({ mailFrom, publicUrl }, mail) {
  const from = mailFrom ?? `Packaging Compliance Tracker <no-reply@${new URL(publicUrl).hostname}>`;
  const domain = addressparser(from)[0].address.split('@').at(-1);
  return {
    ...JSON.parse(mail.message),
    ...TEXT_ONLY,
    from,
    // The same on every attempt, so that an inbox can drop a copy sent after a crash.
    messageId: `<${mail.id}@${domainToASCII(domain) || domain}>`,
    headers: { 'Auto-Submitted': 'auto-generated' },
  };
}

async function saveAsFile(config, mail) {
  const writer = nodemailer.createTransport({
    streamTransport: true,
    buffer: true,
    newline: 'windows',
  });
  const { message } = await writer.sendMail(compose(config, mail));
  const file = path.join(mailFolder(config), mail.id);
  await mkdir(mailFolder(config), { recursive: true, mode: 0o700 });
  await writeFile(`${file}.part`, message, { mode: 0o600, flush: true });
  await rename(`${file}.part`, `${file}.eml`);
}

/** A password never crosses a network in the clear. A relay on this machine may sign its own certificate. */
function securityFor(smtpUrl) {
  const { hostname, password } = new URL(smtpUrl);
  return isLoopback(hostname)
    ? { tls: { rejectUnauthorized: false } }
    : { requireTLS: Boolean(password) };
}

/** Hands a stored mail to the mail server, or saves it if there is none. Gives its new status. */
export async function handOver(config, mail) {
  if (!config.smtpUrl) {
    await saveAsFile(config, mail);
    return 'not_configured';
  }
  await nodemailer
    .createTransport({ url: config.smtpUrl, ...TIMEOUTS, ...securityFor(config.smtpUrl) })
    .sendMail(compose(config, mail));
  return 'sent';
}
