import { matchKey } from '@packaging-tracker/rules/codes';
import { entryFor, fitsMaterial, mayTouchFood } from '@packaging-tracker/rules/evidence/coverage';
import { flagsOfResult, RESOLUTIONS } from '@packaging-tracker/rules/evidence/results';
import { REQUEST_LIMITS } from '@packaging-tracker/rules/requests/limits';
import { InputError } from '../../platform/errors.js';
import { changePortfolio } from '../change.js';
import { namedParts } from '../parts/named.js';
import { coveredPart } from '../parts/queries.js';
import { describePerson } from '../people.js';
import { skusByCode } from '../skus/queries.js';
import { withStanding } from '../skus/standing.js';
import { editDocuments } from './edit-documents.js';
import { recordResult, saveResults } from './results.js';

const refuse = (code, message, status = 409) => new InputError(message, { status, code });

/** The SKU with its standing, and the `parts` that `component` names by id, name or part code. */
async function findParts({ trx, workspaceId, today }, { skuCode, component }) {
  const row = (await skusByCode(trx, workspaceId, [skuCode])).get(matchKey(skuCode));
  if (!row) throw refuse('not_found', `That workspace has no SKU ${skuCode}.`, 404);
  const [sku] = await withStanding(trx, [row], today);
  const byId = sku.components.filter(({ id }) => id === component);
  const { parts, problem } = byId.length > 0 ? { parts: byId } : namedParts(sku, component);
  if (problem) throw refuse('not_found', `"${component}" ${problem}`, 404);
  return { sku, parts };
}

/** An override also lets an accepted waiver count where its field applies. */
const takesResolution = (kind, sku) => (result) =>
  result.standing === 'beyond_limit' ||
  (kind === 'override' &&
    result.standing === 'unproven' &&
    result.value.status === 'not_applicable' &&
    flagsOfResult(result, mayTouchFood(sku)).length > 0);

/**
 * Ends a part's results beyond a limit, for every SKU that uses it: `kind` is `override` or
 * `not_this_part`. With `resultId`, only that one. Gives the results.
 */
export async function resolveResult(
  context,
  workspaceId,
  { kind, reason: typed, by, resultId, ...named },
) {
  const [reason, most] = [typed?.trim(), REQUEST_LIMITS.messageLength];
  if (!RESOLUTIONS.includes(kind))
    throw refuse(
      'bad_input',
      'Choose one: an override, or that the result was not about this part.',
      400,
    );
  if (!reason || reason.length > most)
    throw refuse('reason_needed', `Give a reason of 1 to ${most} characters.`, 400);
  return changePortfolio(context, workspaceId, async (change) => {
    const { sku, parts } = await findParts(change, named);
    const resolution = { kind, reason, by: describePerson(by), at: change.now };
    const resolved = parts.flatMap(({ name, results }) =>
      results
        .filter(takesResolution(kind, sku))
        .filter(({ id }) => !resultId || id === resultId)
        .map((result) => {
          recordResult(change, 'result_resolved', result, name, { resolution });
          return { ...result, resolution };
        }),
    );
    if (resolved.length === 0)
      throw refuse(
        'nothing_to_resolve',
        `${parts[0].name} in ${sku.code} has no result beyond a limit.`,
      );
    await saveResults(change.trx, resolved);
    change.touchParts(resolved.map(({ partKey }) => partKey));
    return resolved;
  });
}

async function confirmPart(change, sku, component) {
  const { partKey, material } = coveredPart(component);
  const results = component.results.filter(({ standing }) => standing === 'unconfirmed');
  await saveResults(
    change.trx,
    results.map((result) => ({ ...result, material })),
  );
  let count = results.length;
  function confirm(documents) {
    for (const document of documents.filter(
      ({ coveredParts, status }) => coveredParts && status === 'current',
    )) {
      const entry = entryFor(document, component);
      if (!entry || fitsMaterial(entry, component)) continue;
      entry.material = material;
      count += 1;
    }
  }
  await editDocuments(change, 'partKey', [partKey], confirm);
  await editDocuments(change, 'skuId', [sku.id], confirm);
  return count;
}

/**
 * A reviewer's word that a part's evidence holds for its material as it is now worded. Gives how
 * many results and documents count again.
 */
export const confirmEvidence = (context, workspaceId, { by, ...named }) =>
  changePortfolio(context, workspaceId, async (change) => {
    const { sku, parts } = await findParts(change, named);
    let total = 0;
    for (const component of parts) {
      const count = await confirmPart(change, sku, component);
      if (count === 0) continue;
      total += count;
      const { name: part, material, partKey } = component;
      change.record(partKey, 'evidence_confirmed', { part, material, by: describePerson(by) });
      change.touchParts([partKey]);
    }
    if (total === 0)
      throw refuse(
        'nothing_to_confirm',
        `No evidence about ${parts[0].name} in ${sku.code} awaits confirmation.`,
      );
    return total;
  });
