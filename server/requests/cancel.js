import { isOpen } from '@packaging-tracker/rules/requests/states';
import { onlyIfSent, reviseMail, sendSoon } from '../mail/outbox.js';
import { notFound, Refusal } from '../platform/errors.js';
import { changePortfolio } from '../core/change.js';
import { cancellationLetter, requestLetter } from './letters.js';
import { findLink, invitationOf, mailSupplier } from './links.js';
import { advance, findRequest, recordOnParts, requestsOfLink, saveRequests } from './rows.js';
import { wordingFor } from './wording.js';

/**
 * A request that has not left yet is rewritten for the parts that stand, or taken back. The
 * cancellation goes only to a supplier who may have seen the request.
 */
async function tellSupplier(context, link, { cancelled, standing, linkWasUsed }) {
  const wording = wordingFor(link);
  const invitation = invitationOf(context, link);
  const othersStand = standing.length > 0;
  const progress = await reviseMail(context, link.mailId, () =>
    othersStand ? requestLetter(wording, standing, invitation) : null,
  );
  if (progress === 'unsent' && !linkWasUsed) return;
  await mailSupplier(context, link, cancellationLetter(wording, cancelled, { othersStand }), {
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
      advance(one, 'cancel', change.now, { by: user.displayName }),
    );
    await saveRequests(change, link, cancelled);
    recordOnParts(change, link, 'request_cancelled', cancelled);
    await tellSupplier(change.context, link, {
      cancelled,
      standing: wholeMail ? [] : open.filter((one) => one.id !== id),
      // It was opened, or went out again in a reminder or a second mail.
      linkWasUsed: open.some(({ timeline }) => timeline.length > 1),
    });
  });
  sendSoon(context);
}
