import { isOpen } from '@packaging-tracker/rules/requests/states';
import { onlyIfSent, sendSoon } from '../mail/outbox.js';
import { notFound, Refusal } from '../platform/errors.js';
import { changePortfolio } from '../core/change.js';
import { doneBy } from '../core/people.js';
import { cancellationLetter } from './letters.js';
import { findLink, mailSupplier } from './links.js';
import { advance, findRequest, recordOnParts, requestsOfLink, saveRequests } from './rows.js';
import { reviseUnsentMail } from './unsent-mail.js';
import { wordingFor } from './wording.js';

/**
 * A request that has not left yet is rewritten for the parts that stand, or taken back. The
 * cancellation goes only to a supplier who may have seen the request.
 */
async function tellSupplier(change, link, { cancelled, othersStand, linkWasUsed }) {
  const progress = await reviseUnsentMail(change, link);
  if (progress === 'unsent' && !linkWasUsed) return;
  const letter = cancellationLetter(wordingFor(link), cancelled, { othersStand });
  await mailSupplier(change.context, link, letter, {
    topic: progress === 'leaving' && !linkWasUsed ? onlyIfSent(link.mailId) : null,
  });
}

/** With `wholeMail`, also cancels the other open requests that went out in the same mail. */
export async function cancelRequest(context, { workspace, user }, id, { wholeMail } = {}) {
  await changePortfolio(context, workspace.id, async (change) => {
    const request = await findRequest(change.trx, id);
    if (request?.workspaceId !== workspace.id) throw notFound();
    if (!isOpen(request.state)) throw new Refusal(409, 'requests:errors.not_open');

    const link = await findLink(change.trx, 'id', request.linkId);
    const open = (await requestsOfLink(change.trx, link.id)).filter(({ state }) => isOpen(state));
    const cancelled = (wholeMail ? open : [request]).map((one) =>
      advance(one, 'cancel', change.now, doneBy(user)),
    );
    await saveRequests(change, link, cancelled);
    recordOnParts(change, link, 'request_cancelled', cancelled);
    await tellSupplier(change, link, {
      cancelled,
      othersStand: cancelled.length < open.length,
      // It was opened, or went out again in a reminder or a second mail.
      linkWasUsed: open.some(({ timeline }) => timeline.length > 1),
    });
  });
  sendSoon(context);
}
