import { instantOn } from '@packaging-tracker/rules/calendar';
import { matchKey } from '@packaging-tracker/rules/codes';
import { documentFileName } from '@packaging-tracker/rules/documents/file-names';
import { DOCUMENT_KINDS } from '@packaging-tracker/rules/documents/kinds';
import { InputError } from '../platform/errors.js';
import { translator } from '../platform/i18n.js';
import {
  date,
  instant,
  integer,
  nullable,
  object,
  oneOf,
  text,
  arrayOf,
} from '../platform/schemas.js';
import { componentsBySku, skusByCode } from '../core/skus/queries.js';
import { documentsBySku } from './queries.js';

const schema = object({
  id: text,
  skuId: text,
  kind: oneOf(DOCUMENT_KINDS),
  title: text,
  series: text,
  version: integer,
  language: nullable(text),
  status: oneOf(['current', 'superseded', 'draft', 'withdrawn']),
  issuedAt: nullable(instant),
  issuedOn: nullable(date),
  createdAt: instant,
  partKey: nullable(text),
  component: nullable(text),
  componentIds: arrayOf(text),
  fileKey: text,
  sha256: text,
  bytes: integer,
  mime: text,
  fileName: text,
});

const byKindThenNewest = (a, b) =>
  DOCUMENT_KINDS.indexOf(a.kind) - DOCUMENT_KINDS.indexOf(b.kind) ||
  b.version - a.version ||
  (a.id < b.id ? -1 : 1);

function present({ workspaceId, sourceId, ...row }, sku, t) {
  const covered = sku.components.filter((component) => component.partKey === row.partKey);
  return {
    ...row,
    title: row.title ?? t(`documents:kinds.${row.kind}`),
    issuedAt: row.issuedOn && instantOn(row.issuedOn),
    component: covered[0]?.name ?? row.component,
    componentIds: covered.map(({ id }) => id),
    sha256: row.fileKey,
    fileName: documentFileName(sku.code, row),
  };
}

async function load({ db }, skus, { t }) {
  const stored = await documentsBySku(
    db,
    skus.map(({ id }) => id),
  );
  const documentsOf = (sku) =>
    (stored.get(sku.id) ?? []).sort(byKindThenNewest).map((row) => present(row, sku, t));
  return new Map(skus.map((sku) => [sku.id, documentsOf(sku)]));
}

export const documentsSection = { name: 'documents', schema, load };

/** Every version of the documents of the SKU with this code. */
export async function listDocuments(context, workspaceId, code) {
  const sku = (await skusByCode(context.db, workspaceId, [code])).get(matchKey(code));
  if (!sku) throw new InputError(`That workspace has no SKU ${code}.`);
  sku.components = (await componentsBySku(context.db, [sku.id])).get(sku.id) ?? [];
  return (await load(context, [sku], { t: translator('en') })).get(sku.id);
}
