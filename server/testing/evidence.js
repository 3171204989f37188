import assert from 'node:assert/strict';
import { importSkus } from '../imports/import-skus.js';
import { fillerPdf } from './backoffice.js';
import { signedIn } from './client.js';
import { addDocuments, skuByCode } from './documents.js';
import { postAnswer } from './requests.js';
import { QUIET_DAY } from './server.js';

/** A row of the SKU file: a food pack with one cap. Any cell can be given otherwise. */
export const capRow = (sku_code, cells) => ({
  sku_code,
  sku_name: `Pack ${sku_code}`,
  grade: 'A',
  doc_state: 'issued',
  food_contact: 'yes',
  component: 'Cap',
  material: 'PP',
  supplier: 'Capsula',
  supplier_email: 'quality@capsula.example',
  part_code: 'C-1',
  ...cells,
});

export const PASSING_PFAS = { pfas_single: '<1', pfas_sum: '<10', pfas_total: '<5' };

/** A workspace with these rows, and what its people do with evidence. The day is `QUIET_DAY`. */
export async function companyWith(server, ...rows) {
  server.context.clock.set(QUIET_DAY);
  const admin = await server.workspace();
  const sku = (code) => skuByCode(admin, code);
  const part = async (code) => (await sku(code)).components[0];
  const company = {
    admin,
    workspaceId: admin.workspaceId,
    sku,
    part,
    /** Moves the clock, and signs in again, since a session ends after 90 idle days. */
    async goTo(instant) {
      server.context.clock.set(instant);
      Object.assign(admin, await signedIn(server.url, admin));
    },
    gaps: async (code) => (await part(code)).missingFields,
    load: (...sheet) => importSkus(server.context, admin.workspaceId, { rows: sheet }),
    /** Files rows of the documents table, each with a file of its own unless it has `content`. */
    file: (...table) =>
      addDocuments(
        server,
        admin,
        table.map((row) => ({ content: fillerPdf(), ...row })),
      ),
    level: async () => (await admin.all('/workspaces'))[0].complianceLevel,
    history: async (code) => admin.all(`/skus/${(await sku(code)).id}/history`),
    async advisories() {
      const { advisories } = (await admin.get('/next-step')).body;
      return Object.fromEntries(advisories.map(({ id, count }) => [id, count]));
    },
    /** Asks about a SKU's first part, has the supplier answer, and gives the request's id. */
    async answered(code, fields, inputs, files) {
      const { id: componentId, supplierId } = await part(code);
      const { body } = await admin.post('/supplier-requests', { componentId, supplierId, fields });
      assert.equal((await postAnswer(body.answerUrl, inputs, files)).status, 303);
      return body.id;
    },
  };
  if (rows.length > 0) await company.load(...rows);
  return company;
}
