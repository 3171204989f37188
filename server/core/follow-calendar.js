import { RULES_VERSION } from '@packaging-tracker/rules';
import { addDays, instantOn } from '@packaging-tracker/rules/calendar';
import { selectAll } from '../platform/db/helpers.js';
import { editDocuments, recordInHistory } from './evidence/edit-documents.js';
import { recordResult } from './evidence/results.js';

const skusOf = ({ trx, workspaceId }) =>
  trx.selectFrom('skus').select('id').where('workspaceId', '=', workspaceId);
const idsOf = async (query) => (await query.execute()).map(({ id }) => id);

/** New rules can read the same record otherwise, so all that was derived is derived again. */
async function rebuild(change, findings, day) {
  for (const column of ['skuId', 'partKey']) {
    const subjects = await change.trx
      .selectFrom('documents')
      .select(`${column} as id`)
      .distinct()
      .where('workspaceId', '=', change.workspaceId)
      .where(column, 'is not', null)
      .execute();
    await editDocuments(
      change,
      column,
      subjects.map(({ id }) => id),
    );
  }
  await findings.forgetAll();
  await findings.reassess(await idsOf(skusOf(change)), day);
  change.forgetTouched();
}

/** Writes to `history` what ended with `lastDay` in one SKU. `seen` keeps a part's evidence to once. */
function recordLapses(history, sku, lastDay, seen) {
  const isNewlyEnded = ({ id, validUntil, standing }) =>
    validUntil === lastDay && standing === 'expired' && !seen.has(id) && seen.add(id);
  for (const document of sku.documents.filter(({ kind }) => kind !== 'doc').filter(isNewlyEnded))
    recordInHistory(history, 'evidence_lapsed', document);
  for (const { name, results } of sku.components)
    for (const result of results.filter(isNewlyEnded))
      recordResult(history, 'evidence_lapsed', result, name);
  const docLapsed = sku.stored.docState === 'issued' && sku.docValidUntil === lastDay;
  if (docLapsed) history.record(sku.id, 'doc_lapsed', { validUntil: lastDay });
  return docLapsed || sku.stored.evidenceLastDay === lastDay;
}

/** A day passes twice if the clock was set back, and its lapses are then in history already. */
async function recordOnce(change, lapses, at) {
  const recorded = await selectAll(new Set(lapses.map(({ subject }) => subject)), (subjects) =>
    change.trx
      .selectFrom('events')
      .select(['subject', 'detail'])
      .where('subject', 'in', subjects)
      .where('at', '=', at),
  );
  const known = new Set(recorded.map(({ subject, detail }) => subject + detail));
  for (const { subject, kind, detail } of lapses)
    if (!known.has(subject + JSON.stringify(detail))) change.record(subject, kind, detail, at);
}

async function passDay(change, findings, day) {
  const lastDay = addDays(day, -1);
  const [seen, skus, lapses] = [new Set(), [], []];
  const history = { record: (subject, kind, detail) => lapses.push({ subject, kind, detail }) };
  function onAssessed(sku) {
    // Evidence that has been renewed ends with no loss, and is no news.
    if (recordLapses(history, sku, lastDay, seen) && !sku.archivedAt)
      skus.push({ id: sku.id, code: sku.code, name: sku.name });
  }
  const turning = await idsOf(skusOf(change).where('changesOn', '=', day));
  await findings.reassess(turning, day, { onAssessed });
  await recordOnce(change, lapses, instantOn(day));
  await findings.closeDay(day);
  if (skus.length === 0) return;
  for (const lapsed of change.context.hooks.evidenceLapsed) await lapsed(change, { lastDay, skus });
}

async function nextTurningDay(change) {
  const { day } = await skusOf(change)
    .clearSelect()
    .select(({ fn }) => fn.min('changesOn').as('day'))
    .where('changesOn', '<=', change.today)
    .executeTakeFirst();
  return day;
}

/**
 * Brings a workspace's findings from the day on which they were assessed to today. It goes day by
 * day, so that each lapse happens on its own day even if the server was off.
 */
export async function followCalendar(change, findings) {
  const { today, workspace } = change;
  const { assessedOn, rulesVersion } = workspace;
  if (rulesVersion === RULES_VERSION && assessedOn === today) return;
  change.touchWorkspace();
  if (rulesVersion !== RULES_VERSION)
    await rebuild(change, findings, [assessedOn, today].sort()[0]);
  else if (today < assessedOn)
    await findings.reassess(await idsOf(skusOf(change).where('changedOn', '>', today)), today);
  for (let day = await nextTurningDay(change); day; day = await nextTurningDay(change))
    await passDay(change, findings, day);
}
