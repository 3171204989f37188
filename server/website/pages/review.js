import { REQUEST_LIMITS } from '@packaging-tracker/rules/requests/limits';
import { groupBy } from '../../platform/db/helpers.js';
import { badInput, forbidden, Refusal } from '../../platform/errors.js';
import { listRequests, showRequest, showRequestsOfLink } from '../../requests/present.js';
import { acceptAnswer, rejectAnswer } from '../../requests/review.js';
import { findRequest } from '../../requests/rows.js';
import { wordingFor } from '../../requests/wording.js';
import { flagText, valueRows } from '../values.js';
import { REVIEW_COUNTERS, skuLists } from '../waiting.js';

const partLabel = (request, language) => wordingFor({ language }).partLabel(request);

function lastDayIn(form) {
  const day = form.text('validUntil');
  if (day && !(/^\d{4}-\d\d-\d\d$/.test(day) && new Date(day).toJSON()?.startsWith(day)))
    throw badInput(day);
  return day || null;
}

const tickNeeded = () => new Refusal(409, 'website:errors.covers_needed');

/** No tick is no decision: what a statement covers cannot be changed once it is accepted. */
function coversIn(form) {
  const covers = form.list('covers');
  if (!form.has('coversNothing')) return covers.length > 0 ? covers : undefined;
  if (covers.length > 0) throw tickNeeded();
  return [];
}

/** The parts of an answer, gathered by what was said of them: most share one statement. */
const statementsOf = (visit, parts) =>
  Array.from(
    groupBy(parts, ({ answer }) =>
      JSON.stringify([answer.entries, answer.flags, answer.unanswered]),
    ).values(),
    (alike) => {
      const { entries, flags, unanswered } = alike[0].answer;
      return {
        parts: alike.map((part) => ({ ...part, label: partLabel(part, visit.language) })),
        rows: entries.flatMap((entry) => valueRows(visit, entry, flags)),
        flags: flags.map((flag) => flagText(visit, flag)),
        unanswered,
      };
    },
  );

export default function declare({ workspace: site }, context) {
  site.page('/review', async (visit) => {
    const { t, workspaceId, query, language } = visit;
    const search = query.text('q').slice(0, 200);
    const wanted = { state: search ? undefined : 'review', search, cursor: query.text('cursor') };
    const { items, nextCursor } = await listRequests(context, workspaceId, {
      ...wanted,
      limit: 100,
    });
    const answers = groupBy(items, ({ id, answer }) => answer?.id ?? id);
    return {
      ...{ template: 'review', title: t('review.title'), search, nextCursor },
      items: Array.from(answers.values(), (parts) => ({
        ...parts[0],
        labels: parts.map((part) => partLabel(part, language)),
        isFlagged: parts.some(({ answer }) => answer?.flags.length > 0),
      })),
      lists: skuLists(visit).filter(({ id }) => REVIEW_COUNTERS.includes(id)),
    };
  });

  async function page(visit) {
    const { params, workspaceId, language, path } = visit;
    const request = await showRequest(context, workspaceId, params.id);
    if (!request.answer) return { to: path('review', request.id, 'by-mail') };
    const { linkId } = await findRequest(context.db, request.id);
    const parts = (await showRequestsOfLink(context, linkId)).filter(
      ({ answer }) => answer?.id === request.answer.id,
    );
    const withStatus = (...statuses) =>
      parts.filter(({ answer }) => statuses.includes(answer.review.status));
    return {
      ...{ template: 'answer', title: request.supplierName, asked: request },
      subtitle: partLabel(request, language),
      statements: statementsOf(visit, parts),
      pending: withStatus('pending'),
      rejectable: withStatus('pending', 'accepted'),
      coverable: [...new Set(withStatus('pending').flatMap(({ answer }) => answer.coverable))],
      reasonLength: REQUEST_LIMITS.messageLength,
    };
  }
  site.page('/review/:id', page);

  function verdict(name, done, give) {
    async function act(visit) {
      const { form, params, workspaceId, by, path, language } = visit;
      const scope = { workspaceId, by, wholeAnswer: form.text('scope') === 'whole' };
      const request = await give(visit, params.id, { ...scope, reason: form.text('reason') });
      if (request.reviewedCount === 0) throw new Refusal(409, 'website:errors.moved_on');
      const more = request.reviewedCount > 1 ? ` (+${request.reviewedCount - 1})` : '';
      const subject = `${request.supplierName}: ${partLabel(request, language)}${more}`;
      return { to: path('review'), done, subject };
    }
    site.form(`/review/:id/${name}`, act, { page });
  }

  verdict('accept', 'accepted', ({ form, may }, id, terms) => {
    const override = form.has('override');
    if (override && !may('override')) throw forbidden();
    if (override && !terms.reason) throw new Refusal(400, 'website:errors.override_reason');
    const decision = { ...terms, override, covers: coversIn(form), validUntil: lastDayIn(form) };
    return acceptAnswer(context, id, decision).catch((error) => {
      throw error.code === 'covers_needed' ? tickNeeded() : error;
    });
  });
  verdict('reject', 'rejected', (visit, id, terms) => rejectAnswer(context, id, terms));
}
