import { seriesOf } from '@packaging-tracker/rules/documents/versions';
import { SUBSTANCE_FIELDS } from '@packaging-tracker/rules/evidence/coverage';
import {
  datedVersions,
  leadingTerms,
  termsOfFiled,
} from '@packaging-tracker/rules/evidence/doc-terms';
import { chunksOf, groupBy } from '../../platform/db/helpers.js';
import { newId } from '../../platform/ids.js';
import { coveredPart, coveredPartsOf, firstComponents } from '../parts/queries.js';
import { componentsBySku, skusById } from '../skus/queries.js';
import { saveDocTerms, termsInForce } from './doc-terms.js';
import { editDocuments, recordInHistory, restate } from './edit-documents.js';

/**
 * A withdrawn version counts for the source that filed it, so that importing the same table
 * again does not bring a misfiled document back.
 */
const isRepeatOf = (filing) => (document) =>
  document.fileKey === filing.fileKey &&
  (!filing.issuedOn || filing.issuedOn === document.issuedOn) &&
  (document.status !== 'withdrawn' || document.requestId === (filing.requestId ?? null)) &&
  (!filing.requestId || filing.requestId === document.requestId);

function newVersion(change, filing, earlier, coveredParts) {
  const { kind, partKey = null, fileKey, bytes, mime } = filing;
  const id = newId();
  const validUntil = filing.validUntil ?? null;
  return {
    id,
    workspaceId: change.workspaceId,
    skuId: partKey ? null : filing.skuId,
    partKey,
    filingId: partKey && (filing.filingId ?? id),
    kind,
    component: filing.component ?? null,
    title: filing.title ?? null,
    language: filing.language ?? null,
    series: seriesOf(filing),
    version: (earlier.at(-1)?.version ?? 0) + 1,
    issuedOn: filing.issuedOn ?? (kind === 'doc' ? null : change.today),
    status: null,
    validUntil,
    docState: null,
    filedUntil: kind === 'doc' ? validUntil : null,
    covers: kind === 'substance' ? (filing.covers ?? SUBSTANCE_FIELDS) : null,
    countsFor: null,
    coveredParts: partKey || kind === 'substance' ? (filing.coveredParts ?? coveredParts) : null,
    fileKey,
    bytes,
    mime,
    requestId: filing.requestId ?? null,
    givenBy: filing.givenBy ?? null,
    acceptedBy: filing.acceptedBy ?? null,
    createdAt: change.now,
    erasedAt: null,
  };
}

/** The same file can come again to say what it covers, or until when. Gives whether it did. */
function amend(document, { covers, validUntil }, documents) {
  if (document.status === 'withdrawn') return false;
  const before = JSON.stringify(document);
  if (covers && document.covers) document.covers = covers;
  if (validUntil && document.kind !== 'doc') document.validUntil = validUntil;
  if (validUntil && document.kind === 'doc' && validUntil !== document.filedUntil) {
    document.filedUntil = validUntil;
    const translations = datedVersions(documents).filter(
      ({ issuedOn }) => issuedOn === document.issuedOn,
    );
    for (const version of [document, ...translations]) version.validUntil = validUntil;
  }
  return JSON.stringify(document) !== before;
}

/** Adds the new versions to one subject's `documents`, and sorts its filings into `outcome`. */
function addVersions(change, documents, filings, coveredParts, outcome) {
  const created = [];
  for (const filing of filings) {
    const series = seriesOf(filing);
    const earlier = documents
      .filter((document) => document.series === series)
      .sort((a, b) => a.version - b.version);
    const repeated = earlier.findLast(isRepeatOf(filing));
    if (repeated)
      outcome[amend(repeated, filing, documents) ? 'updated' : 'unchanged'].push(repeated);
    else {
      created.push(newVersion(change, filing, earlier, coveredParts));
      documents.push(created.at(-1));
    }
  }
  outcome.created.push(...created);
  return created;
}

/** Gives new DoCs their terms, and gives the SKU's terms after that. */
function settleDocs(sku, documents, created) {
  const onFile = documents.filter((document) => !created.includes(document));
  const terms = termsOfFiled(created, onFile, termsInForce(sku));
  for (const document of created) Object.assign(document, terms.get(document.id));
  return datedVersions(documents).length > 0 ? leadingTerms(documents) : termsInForce(sku);
}

const isCurrentDeclaration = ({ kind, status }) => kind === 'substance' && status === 'current';

async function fileOnPacks(change, filings, outcome) {
  const bySku = groupBy(filings, ({ skuId }) => skuId);
  for (const skuIds of chunksOf(bySku.keys())) {
    const skus = await skusById(change.trx, skuIds);
    const declared = skuIds.filter((id) => bySku.get(id).some(({ kind }) => kind === 'substance'));
    const components = await componentsBySku(change.trx, declared);
    const updates = [];
    await editDocuments(change, 'skuId', skuIds, (documents, skuId) => {
      const [sku, parts] = [skus.get(skuId), coveredPartsOf(components.get(skuId))];
      const created = addVersions(change, documents, bySku.get(skuId), parts, outcome);
      updates.push({ sku, terms: settleDocs(sku, documents, created) });
      restate(documents);
      if (
        created.some(isCurrentDeclaration) &&
        new Set(documents.filter(isCurrentDeclaration).map(({ title }) => title?.toLowerCase()))
          .size > 1
      )
        outcome.severalDeclarations.push(sku.code);
    });
    await saveDocTerms(change, updates);
    await change.flush();
  }
}

async function fileOnParts(change, filings, outcome) {
  const byPart = groupBy(filings, ({ partKey }) => partKey);
  const components = await firstComponents(change.trx, byPart.keys());
  await editDocuments(change, 'partKey', byPart.keys(), (documents, partKey) => {
    const component = components.get(partKey);
    const named = byPart.get(partKey).map((filing) => ({ component: component.name, ...filing }));
    addVersions(change, documents, named, [coveredPart(component)], outcome);
  });
}

/**
 * Files documents, in order, inside a change. Each filing is `{ kind, fileKey, bytes, mime }` for a
 * file that is already stored, with a `skuId` or a `partKey` of the change's workspace, and any of
 * `title`, `language`, `issuedOn`, `validUntil`, `covers`, `requestId`, `givenBy` and `acceptedBy`.
 * Filings for parts that share a `filingId` are one paper.
 *
 * Gives the stored documents as `{ created, updated, unchanged }`, and in `severalDeclarations` the
 * codes of the packs whose new declaration leaves another current.
 */
export async function fileDocuments(change, filings) {
  const outcome = { created: [], updated: [], unchanged: [], severalDeclarations: [] };
  await fileOnPacks(
    change,
    filings.filter(({ partKey }) => !partKey),
    outcome,
  );
  await fileOnParts(
    change,
    filings.filter(({ partKey }) => partKey),
    outcome,
  );
  for (const document of outcome.created) recordInHistory(change, 'document_filed', document);
  for (const document of outcome.updated) recordInHistory(change, 'document_amended', document);
  for (const filed of change.context.hooks.documentsFiled) await filed(change, outcome.created);
  return outcome;
}
