import { DOCUMENT_STANDINGS } from '@packaging-tracker/rules/evidence/standing';
import { sendDownload } from '../platform/download.js';
import {
  arrayOf,
  date,
  idParams,
  integer,
  listOf,
  nullable,
  object,
  oneOf,
  pageQuery,
  text,
} from '../platform/schemas.js';
import { listSuppliers, overviewCsv, showSupplier } from './overview.js';

const parts = (description) => ({ ...integer, description });

const supplier = object({
  id: text,
  workspaceId: text,
  name: text,
  contactEmail: nullable(text),
  language: nullable(text),
  unaskedCount: parts(
    'Parts owed for with no request: never asked about, or rejected or lapsed since',
  ),
  overdueCount: parts('Parts owed for whose request expired unanswered'),
  waitingCount: parts('Parts owed for with a request open'),
  reviewCount: parts('Parts owed for with an answer to review'),
  askableCount: parts('The unasked and the overdue: what a campaign would ask about'),
});

const part = object({
  partKey: text,
  componentId: text,
  skuId: text,
  partName: text,
  partCode: nullable(text),
  owedFields: arrayOf(text),
  lastDay: nullable(date),
});

const paper = object({
  id: text,
  skuId: text,
  kind: text,
  title: text,
  standing: oneOf(DOCUMENT_STANDINGS),
  issuedOn: date,
  validUntil: nullable(date),
  covers: nullable(arrayOf(text)),
  partCount: integer,
  fileKey: text,
});

export default function routes(app, context) {
  const list = {
    summary: "The workspace's suppliers, by name, with what each owes",
    querystring: pageQuery(1000, 5000),
    response: { 200: listOf(supplier) },
  };
  app.get('/suppliers', { schema: list }, ({ caller, query: { cursor, limit } }) =>
    listSuppliers(context, caller.workspace.id, { cursor, limit }),
  );

  const overview = { summary: 'The same list as a CSV file' };
  app.get('/suppliers/overview', { schema: overview }, async ({ caller }, reply) =>
    sendDownload(reply, await overviewCsv(context, caller), {
      mime: 'text/csv',
      fileName: `Suppliers_${caller.workspace.assessedOn}.csv`,
    }),
  );

  const one = {
    summary: 'One supplier, with up to 500 of their parts and the papers about those',
    params: idParams,
    response: {
      200: object({
        ...supplier.properties,
        partCount: integer,
        parts: arrayOf(part),
        evidence: arrayOf(paper),
      }),
    },
  };
  app.get('/suppliers/:id', { schema: one }, ({ caller, params }) =>
    showSupplier(context, params.id, caller),
  );
}
