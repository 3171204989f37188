import { isOpen } from '@packaging-tracker/rules/requests/states';
import { sendSoon } from '../mail/outbox.js';
import { notFound, Refusal } from '../platform/errors.js';
import { changePortfolio } from '../portfolio/change.js';
import { cancellationLetter } from './letters.js';
import { findLink, mailSupplier } from './links.js';
import { advance, findRequest, recordOnParts, requestsOfLink, saveRequests } from './rows.js';
import { wordingFor } from './wording.js';

export async function cancelRequest(context, { workspace, user }, id) {
  await changePortfolio(context, workspace.id, async (change) => {
    const request = await findRequest(change.trx, id);
    if (request?.workspaceId !== workspace.id) throw notFound();
    const cancelled = advance(request, 'cancel', change.now, { by: user.displayName });
    if (!cancelled) throw new Refusal(409, 'requests:errors.not_open');

    const link = await findLink(change.trx, 'id', request.linkId);
    await saveRequests(change, link, [cancelled]);
    recordOnParts(change, link, 'request_cancelled', [cancelled]);
    const othersStand = (await requestsOfLink(change.trx, link.id)).some(({ state }) =>
      isOpen(state),
    );
    await mailSupplier(
      change.context,
      link,
      cancellationLetter(wordingFor(link), request, { othersStand }),
    );
  });
  sendSoon(context);
}
