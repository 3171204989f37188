import { PassThrough } from 'node:stream';
import { stringify } from 'csv-stringify/sync';
import { exportSkus } from '../../imports/export-skus.js';
import { sendDownload } from '../../platform/download.js';
import { notFound } from '../../platform/errors.js';
import { MEGABYTE, TABLE_LIMITS } from '../../platform/tables/limits.js';
import { ENCODINGS } from '../../platform/tables/text.js';
import { TABLES } from '../uploads/kinds.js';
import { declareUploadPages } from '../uploads/pages.js';
import { receiveFiles } from '../uploads/receive.js';
import { createUpload, listUploads } from '../uploads/rows.js';

const action = 'editRecords';
const KINDS = Object.keys(TABLES);
const LIMITS = { mostFiles: 1, mostBytes: TABLE_LIMITS.fileBytes };
const CSV = 'text/csv; charset=utf-8';

function kindIn({ params: { kind } }) {
  if (!KINDS.includes(kind)) throw notFound();
  return kind;
}

const matching = (visit, { kind }) => ({
  template: 'import-match',
  columns: Object.entries(TABLES[kind].columns),
  encodings: ENCODINGS,
});

function readMatch({ form }, { kind, data }) {
  if (form.has('reread')) {
    const [sheet, encoding] = [form.raw('sheet') || undefined, form.raw('encoding') || undefined];
    return ['reading', { sheet, encoding, headings: null }];
  }
  const map = Object.keys(TABLES[kind].columns).map((name) => [name, form.raw(name) || null]);
  const weightsFrom = form.text('weightsFrom') ? Number(form.text('weightsFrom')) : undefined;
  return [data.headings ? 'checking' : 'reading', { map: Object.fromEntries(map), weightsFrom }];
}

export default function declare({ workspace: site }, context) {
  const page = async ({ t, workspaceId }) => ({
    template: 'import',
    title: t('import.title'),
    kinds: KINDS,
    megabytes: LIMITS.mostBytes / MEGABYTE,
    uploads: await listUploads(context, workspaceId, KINDS),
  });
  site.page('/import', page, { action });

  site.form(
    '/import/new/:kind',
    async (visit) => {
      const { workspaceId, user, path } = visit;
      const kind = kindIn(visit);
      const files = await receiveFiles(visit, LIMITS, context.files.put);
      const upload = { workspaceId, authorId: user.id, kind, state: 'reading', files };
      return { to: path('import', await createUpload(context, upload)) };
    },
    { action, page },
  );

  site.file(
    '/import/template/:kind',
    (visit) => {
      const kind = kindIn(visit);
      const csv = stringify([Object.keys(TABLES[kind].columns)], { bom: true });
      return sendDownload(visit.reply, csv, { mime: CSV, fileName: `${kind}-template.csv` });
    },
    { action },
  );

  site.file(
    '/import/export',
    ({ reply, workspaceId }) => {
      const csv = new PassThrough();
      exportSkus(context, workspaceId, csv).catch((error) => csv.destroy(error));
      return sendDownload(reply, csv, { mime: CSV, fileName: `skus-${context.clock.today()}.csv` });
    },
    { action },
  );

  declareUploadPages(site, context, {
    section: 'import',
    kinds: KINDS,
    action,
    matching,
    readMatch,
  });
}
