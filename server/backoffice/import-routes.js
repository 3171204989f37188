import multipart from '@fastify/multipart';
import { importSkus } from '../imports/import-skus.js';
import { importVolumes } from '../imports/import-volumes.js';
import { MEGABYTE } from '../platform/tables/limits.js';
import { anyObject, arrayOf, flag, integer, object, text } from '../platform/schemas.js';
import { importUpload, UPLOAD_LIMITS } from './document-upload.js';

const bodyLimit = 10 * MEGABYTE;
const rows = { ...arrayOf(anyObject), maxItems: 10_000 };
const weightsFrom = { ...integer, description: 'The year from which these weights hold' };

const outcome = (counts) => ({
  200: object({ ...counts, ignoredColumns: arrayOf(text), notices: arrayOf(text) }),
});

export default async function importRoutes(app, context, config) {
  const skus = {
    summary: "Adds and updates SKUs, all or none, from rows in the import's columns",
    body: object({ rows, dryRun: flag, weightsFrom }, ['rows']),
    response: outcome({ created: integer, updated: integer, unchanged: integer }),
  };
  app.put('/backoffice/skus', { schema: skus, config, bodyLimit }, ({ caller, body }) =>
    importSkus(
      context,
      caller.workspace.id,
      { rows: body.rows },
      { dryRun: body.dryRun, weightsFrom: body.weightsFrom },
    ),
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
      'A multipart form of file, with the other columns of the documents table as its fields.',
    consumes: ['multipart/form-data'],
    response: outcome({ created: integer, updated: integer, unchanged: integer }),
  };
  await app.register(multipart, { limits: UPLOAD_LIMITS });
  app.post('/backoffice/documents', { schema: documents, config }, (request) =>
    importUpload(context, request),
  );
}
