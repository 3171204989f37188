import multipart from '@fastify/multipart';
import { MAX_PDF_BYTES } from '@packaging-tracker/rules/documents/limits';
import { importDocuments } from '../documents/import-documents.js';
import { importSkus } from '../imports/import-skus.js';
import { importVolumes } from '../imports/import-volumes.js';
import { MEGABYTE } from '../imports/tables/limits.js';
import { InputError } from '../platform/errors.js';
import { spool, spoolFolder } from '../platform/files/spool.js';
import { anyObject, arrayOf, flag, integer, object, text } from '../platform/schemas.js';

const bodyLimit = 10 * MEGABYTE;
const rows = { ...arrayOf(anyObject), maxItems: 10_000 };
const UPLOAD_LIMITS = { files: 1, fileSize: MAX_PDF_BYTES, fields: 20, fieldSize: MEGABYTE };

const outcome = (counts) => ({
  200: object({ ...counts, ignoredColumns: arrayOf(text), notices: arrayOf(text) }),
});

/** The form as a row of the documents table, and the bytes of its file. */
async function readUpload(request) {
  const cells = new Map();
  let content, file;
  for await (const part of request.parts()) {
    if (part.type === 'file') [content, file] = [await part.toBuffer(), part.filename || 'file'];
    else if (cells.has(part.fieldname)) throw new Error(`"${part.fieldname}" is there twice.`);
    else if (part.valueTruncated) throw new Error(`"${part.fieldname}" is longer than 1 MB.`);
    else cells.set(part.fieldname, part.value);
  }
  if (request.raw.readableAborted) throw new Error('the upload was cut short.');
  if (!content) throw new Error('attach the document as "file".');
  return { row: { ...Object.fromEntries(cells), file }, content };
}

async function importUpload(context, request) {
  const { row, content } = await readUpload(request).catch((error) => {
    if (error.statusCode === 413) throw error;
    throw new InputError(`The multipart form cannot be read: ${error.message}`);
  });
  let result;
  await spool(spoolFolder(context.config), content, async (location) => {
    // Whatever the row calls its file, only the upload is ever read.
    result = await importDocuments(
      context,
      request.caller.workspace.id,
      { rows: [row] },
      () => location,
    );
  });
  return result;
}

export default async function importRoutes(app, context, config) {
  const skus = {
    summary: "Adds and updates SKUs, all or none, from rows in the import's columns",
    body: object({ rows, dryRun: flag }, ['rows']),
    response: outcome({ created: integer, updated: integer, unchanged: integer }),
  };
  app.put('/backoffice/skus', { schema: skus, config, bodyLimit }, ({ caller, body }) =>
    importSkus(context, caller.workspace.id, { rows: body.rows }, { dryRun: body.dryRun }),
  );

  const volumes = {
    summary: "Stores units sold, all or none, from rows in the import's columns",
    body: object({ rows }, ['rows']),
    response: outcome({ rows: integer }),
  };
  app.put('/backoffice/volumes', { schema: volumes, config, bodyLimit }, ({ caller, body }) =>
    importVolumes(context, caller.workspace.id, { rows: body.rows }),
  );

  const documents = {
    summary: 'Files one document',
    description:
      'A multipart form of file, sku_code and kind, and optionally title, language, issued_at and component.',
    consumes: ['multipart/form-data'],
    response: outcome({ created: integer, unchanged: integer }),
  };
  await app.register(multipart, { limits: UPLOAD_LIMITS });
  app.post('/backoffice/documents', { schema: documents, config }, (request) =>
    importUpload(context, request),
  );
}
