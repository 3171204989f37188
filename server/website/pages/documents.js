import { DOCUMENT_KINDS } from '@packaging-tracker/rules/documents/kinds';
import { MAX_PDF_BYTES } from '@packaging-tracker/rules/documents/limits';
import { SUBSTANCE_FIELDS } from '@packaging-tracker/rules/evidence/coverage';
import { Refusal } from '../../platform/errors.js';
import { MEGABYTE } from '../../platform/tables/limits.js';
import { declareUploadPages } from '../uploads/pages.js';
import { receiveFiles } from '../uploads/receive.js';
import { createUpload, listUploads } from '../uploads/rows.js';

const KINDS = ['documents'];
const LIMITS = { mostFiles: 200, mostBytes: MAX_PDF_BYTES, allBytes: 1000 * MEGABYTE };

const FOR_ALL = ['kind', 'issued_at', 'valid_until'];
const COLUMNS = [
  ...FOR_ALL,
  'sku_code',
  'supplier',
  'part_code',
  'component',
  'title',
  'language',
  'covers',
];

const asText = (cell) => [cell ?? []].flat().join('; ');

const matching = ({ t, format }, { data }) => ({
  template: 'documents-match',
  rows: (data.rows ?? []).map((row) => ({
    ...Object.fromEntries(COLUMNS.map((column) => [column, asText(row[column])])),
    file: row.file,
    isUnclear: data.unclear?.includes(row.file),
  })),
  kindOptions: [['', '—'], ...DOCUMENT_KINDS.map((kind) => [kind, t(`documents:kinds.${kind}`)])],
  coverOptions: [
    ['', format.fields(SUBSTANCE_FIELDS)],
    ...SUBSTANCE_FIELDS.map((field) => [field, format.field(field)]),
  ],
});

function readMatch({ form }, { data }) {
  const rows = (data.rows ?? []).flatMap((row, index) => {
    if (form.list('skip').includes(String(index))) return [];
    const cells = COLUMNS.map((column) => {
      const typed =
        form.text(`${column}-${index}`) || (FOR_ALL.includes(column) && form.text(column));
      // A proposed list stays a list, since a code may itself hold a comma.
      return [column, typed === asText(row[column]) ? row[column] : typed || null];
    });
    return { file: row.file, ...Object.fromEntries(cells) };
  });
  if (rows.length === 0) throw new Refusal(400, 'website:errors.no_file');
  return ['checking', { rows, unclear: null }];
}

export default function declare({ workspace: site }, context) {
  const page = async ({ t, workspaceId }) => ({
    template: 'documents',
    title: t('documents.title'),
    limits: { most: LIMITS.mostFiles, megabytes: LIMITS.mostBytes / MEGABYTE },
    uploads: await listUploads(context, workspaceId, KINDS),
  });
  site.page('/documents', page);

  site.form(
    '/documents',
    async (visit) => {
      const { workspaceId, user, path } = visit;
      const files = await receiveFiles(visit, LIMITS, context.files.put);
      const upload = { workspaceId, authorId: user.id, kind: 'documents', state: 'reading', files };
      return { to: path('documents', await createUpload(context, upload)) };
    },
    { page },
  );

  declareUploadPages(site, context, { section: 'documents', kinds: KINDS, matching, readMatch });
}
