import { EventEmitter, once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/**
 * A real SMTP server on loopback. `mails` are the parsed messages, each with its envelope's
 * `recipients`. Set `refusal` to a function from an address to a reply code, to refuse mail.
 */
export async function startMailServer({ port = 0, ...options } = {}) {
  const arrivals = new EventEmitter();
  const inbox = { mails: [], refusal: () => null };
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    ...options,
    onRcptTo({ address }, session, done) {
      const responseCode = inbox.refusal(address);
      done(responseCode ? Object.assign(new Error('Mailbox unavailable'), { responseCode }) : null);
    },
    async onData(stream, { envelope }, done) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      inbox.mails.push({ ...(await simpleParser(stream)), recipients });
      done();
      arrivals.emit('mail');
    },
  });
  // A sender that is killed resets its connection.
  server.on('error', () => {});
  await new Promise((resolve) => server.listen(port, '127.0.0.1', resolve));

  inbox.port = server.server.address().port;
  inbox.url = `smtp://127.0.0.1:${inbox.port}`;
  inbox.to = (address) => inbox.mails.filter(({ recipients }) => recipients.includes(address));
  /** Waits for the `count`th mail to an address. */
  inbox.mailTo = async (address, count = 1) => {
    const signal = AbortSignal.timeout(45_000);
    while (inbox.to(address).length < count) await once(arrivals, 'mail', { signal });
    return inbox.to(address)[count - 1];
  };
  inbox.close = () => new Promise((resolve) => server.close(resolve));
  return inbox;
}

export const linkIn = (mail) => /https?:\/\/\S+\/answer\/\w+/.exec(mail.text)[0];
