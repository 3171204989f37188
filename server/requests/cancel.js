import { isOpen } from '@packaging-tracker/rules/requests/states';
import { sendSoon } from '../mail/outbox.js';
import { notFound, Refusal } from '../platform/errors.js';
import { changePortfolio } from '../core/change.js';
import { cancellationLetter } from './letters.js';
import { findLink, mailSupplier } from './links.js';
import { advance, findRequest, recordOnParts, requestsOfLink, saveRequests } from './rows.js';
import { wordingFor } from './wording.js';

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
    const othersStand = open.length > cancelled.length;
    await mailSupplier(
      change.context,
      link,
      cancellationLetter(wordingFor(link), cancelled, { othersStand }),
    );
  });
  sendSoon(context);
}
