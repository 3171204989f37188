import { EventEmitter, once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/**
 * A real SMTP server on loopback. `mails` are the parsed messages, each with its envelope's
 * `recipients`. Set `refusal` to a function from a recipient to a reply code, to refuse mail, or
 * `replies` to a whole refusal by command: `{ AUTH, MAIL, RCPT, DATA }`. With a `password`, it
 * takes mail only after STARTTLS and signing in, and counts the `logins`.
 */
export async function startMailServer({ port = 0, password, ...options } = {}) {
  const arrivals = new EventEmitter();
  const inbox = { mails: [], refusal: () => null, replies: {}, logins: 0, mostConnections: 0 };
  const refusalOf = (reply) =>
    reply ? Object.assign(new Error(reply.slice(4)), { responseCode: parseInt(reply) }) : null;
  let connections = 0;
  const server = new SMTPServer({
    disabledCommands: password ? [] : ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    ...options,
    onAuth(given, { secure }, done) {
      inbox.logins += 1;
      const isRight = secure && given.password === password;
      const reply = isRight ? inbox.replies.AUTH : '535 5.7.8 Username and Password not accepted';
      done(refusalOf(reply), { user: given.username });
    },
    onMailFrom(sender, session, done) {
      if (!inbox.replies.MAIL) connections += 1;
      inbox.mostConnections = Math.max(inbox.mostConnections, connections);
      done(refusalOf(inbox.replies.MAIL));
    },
    onRcptTo({ address }, session, done) {
      const code = inbox.refusal(address);
      const refusal = refusalOf(code ? `${code} Mailbox unavailable` : inbox.replies.RCPT);
      if (refusal) connections -= 1;
      done(refusal);
    },
    async onData(stream, { envelope }, done) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      const mail = { ...(await simpleParser(stream)), recipients };
      await inbox.beforeReply?.();
      connections -= 1;
      if (!inbox.replies.DATA) inbox.mails.push(mail);
      done(refusalOf(inbox.replies.DATA));
      arrivals.emit('mail');
    },
  });
  // A sender that is killed resets its connection.
  server.on('error', () => {});
  await new Promise((resolve) => server.listen(port, '127.0.0.1', resolve));

  inbox.port = server.server.address().port;
  inbox.url = `smtp://${password ? `app:${encodeURIComponent(password)}@` : ''}127.0.0.1:${inbox.port}`;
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
