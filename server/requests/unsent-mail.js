import { isOpen } from '@packaging-tracker/rules/requests/states';
import { reviseMail, reviseMailOn } from '../mail/outbox.js';
import { stillNeeded } from './gaps.js';
import { reminderLetter, requestLetter } from './letters.js';
import { invitationOf, reminderTopic } from './links.js';
import { requestsOfLink } from './rows.js';
import { wordingFor } from './wording.js';

/**
 * Once some of a link's requests have closed, rewrites its request and its reminder for the rest,
 * or takes them back, if they have not left. Says how far the request had got, as `reviseMail` does.
 */
export async function reviseUnsentMail({ trx, context }, link) {
  const write = (letter, requests) =>
    requests.length > 0 ? letter(wordingFor(link), requests, invitationOf(context, link)) : null;
  const open = async () =>
    (await requestsOfLink(trx, link.id)).filter(({ state }) => isOpen(state));
  await reviseMailOn(context, reminderTopic(link), async () =>
    write(reminderLetter, await stillNeeded(trx, await open())),
  );
  return reviseMail(context, link.mailId, async () => write(requestLetter, await open()));
}
