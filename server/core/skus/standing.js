import { deriveStanding } from '@packaging-tracker/rules/evidence/standing';
import { extended } from '@packaging-tracker/rules/extended';
import { ASSESSED_KINDS } from '@packaging-tracker/rules/next-step/ruleset';
import { documentsBy } from '../evidence/documents.js';
import { resultsBy } from '../evidence/results.js';
import { componentsBySku, readSku } from './queries.js';

/** All that can bear on a standing or a rule: the kinds that they read, and whatever can lapse. */
const forAssessing = (query) =>
  query
    .where('status', '=', 'current')
    .where((is) => is('kind', 'in', ASSESSED_KINDS).or('validUntil', 'is not', null));

/** What was on file about a part while this SKU used it. It no longer speaks for the pack. */
function documentsOfRetired(retired, shown, partDocuments) {
  const filings = new Set(shown.map(({ filingId }) => filingId));
  return retired
    .flatMap(({ partKey, retiredAt }) =>
      (partDocuments.get(partKey) ?? []).filter(({ createdAt }) => createdAt <= retiredAt),
    )
    .filter(({ filingId }) => !filings.has(filingId) && filings.add(filingId))
    .map((document) =>
      document.status === 'current' ? { ...document, status: 'superseded' } : document,
    );
}

/**
 * Stored SKUs with their components, results and documents, and their standing on `today`, in the
 * order of `rows`. Only with `everyDocument` do they have those that no rule reads. What is stored
 * of an earlier assessment is in each SKU's and component's `stored`.
 */
export async function withStanding(db, rows, today, { everyDocument = false } = {}) {
  const ids = rows.map(({ id }) => id);
  const refine = everyDocument ? undefined : forAssessing;
  const components = await componentsBySku(db, ids, { withRetired: everyDocument });
  const partKeys = [...components.values()].flat().map(({ partKey }) => partKey);
  const results = await resultsBy(db, 'partKey', partKeys);
  const partDocuments = await documentsBy(db, 'partKey', partKeys, refine);
  const packDocuments = await documentsBy(db, 'skuId', ids, refine);

  return rows.map((row) => {
    const all = components.get(row.id) ?? [];
    const inUse = all.filter(({ retiredAt }) => !retiredAt);
    const documents = [
      ...(packDocuments.get(row.id) ?? []),
      ...[...new Set(inUse.map(({ partKey }) => partKey))].flatMap(
        (key) => partDocuments.get(key) ?? [],
      ),
    ];
    if (all.length > inUse.length)
      documents.push(
        ...documentsOfRetired(
          all.filter(({ retiredAt }) => retiredAt),
          documents,
          partDocuments,
        ),
      );
    for (const component of inUse) {
      component.stored = {
        missingFields: component.missingFields,
        owedFields: component.owedFields,
      };
      component.results = results.get(component.partKey) ?? [];
    }
    return deriveStanding(
      extended(readSku(row), { stored: row, components: inUse, documents }),
      today,
    );
  });
}
