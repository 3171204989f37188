import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { invite } from '../accounts/invitations.js';
import { importLaw } from '../assistant/law/import-law.js';
import { mergeSuppliers } from '../core/merge-suppliers.js';
import { claimDataForServing } from '../sandbox/claim-data.js';
import { holderOf, keyFor, uploadForm } from './backoffice.js';
import { addDocuments, pdfSaying, skuByCode } from './documents.js';
import { smallPhoto } from './every-route.js';
import { madeUpLaw } from './law.js';
import { answersTo } from './quiz.js';
import { postAnswer } from './requests.js';
import { fileWith } from './table-files.js';
import { fileNamed, onWebsite, settled } from './website.js';

const supplier = { supplier: 'Capsula Srl', supplier_email: 'quality@capsula.example' };
const part = (component, part_code, missing_fields) => ({
  ...{ component, part_code, missing_fields, ...supplier },
  ...{ material: 'PP', material_category: 12, weight_g: 2.5 },
});
const jar = { sku_code: 'JAR', sku_name: 'Crème fraîche', grade: 'A', markets: 'DE, FR' };
const tub = { sku_code: 'TUB', sku_name: 'Żurek', grade: 'NR', markets: 'PL' };
const lidFrom = (name, code) => ({ ...part('Lid', code, ''), supplier: name, supplier_email: '' });
const ROWS = [
  {
    ...jar,
    doc_state: 'issued',
    doc_valid_until: '2029-01-31',
    ...part('Cap', 'C-28', 'heavy_metals'),
  },
  { sku_code: 'JAR', ...part('Seal', 'S-1', 'heavy_metals') },
  { ...tub, gtin: '2000000000008', ...lidFrom('Lidwerk', '') },
  { sku_code: 'POT', sku_name: 'Pot', ...lidFrom('Lidwerk AG', 'L-1') },
];

async function done(sending) {
  const { status, body } = await sending;
  assert.ok(status < 400, JSON.stringify(body));
  return body;
}

async function askSupplier(admin, website, { components }) {
  const ask = ({ id, supplierId }) =>
    done(admin.post('/supplier-requests', { componentId: id, supplierId }));
  const [answered, drafted] = [await ask(components[0]), await ask(components[1])];
  const report = { 'report.pdf': await pdfSaying('Test report') };
  await done(postAnswer(answered.answerUrl, { heavy_metals: '12' }, report));
  await done(website.post(`/supplier-requests/${answered.id}/accept`));
  const draft = 'Still waiting for the laboratory';
  await done(postAnswer(drafted.answerUrl, { intent: 'save', comment: draft }));
  return { path: new URL(drafted.answerUrl).pathname, shows: draft };
}

async function useAcademy({ context }, admin) {
  await done(admin.put('/lessons/fundamentals-roles/read'));
  const attempt = { courseId: 'fundamentals', answers: answersTo('fundamentals', 9) };
  await done(admin.post('/quiz-attempts', attempt));
  const { productId } = (await done(admin.get('/courses'))).items.find(({ owned }) => !owned);
  await done(admin.get('/certificates', { 'accept-language': 'de' }));
  await done(admin.put(`/test-store/purchases/${productId}`));
  await done(admin.post('/purchases/verify', { productId, receipt: 'sandbox:kept' }));
  await importLaw(context, fileWith(madeUpLaw()), 'en');
  await done(admin.post('/assistant', { question: 'What is the limit for heavy metals?' }));
}

/** Two suppliers turn out to be one, then two parts, and a pack gains a part. */
async function correctRecords(server, admin, website) {
  await mergeSuppliers(server.context, admin.workspaceId, { from: 'Lidwerk', into: 'Lidwerk AG' });
  await addDocuments(server, admin, [{ supplier: 'Lidwerk AG', kind: 'substance', says: 'Range' }]);
  const rows = [{ ...tub, ...lidFrom('Lidwerk AG', 'L-1') }];
  await done(website.put('/skus', { rows }));
  rows.push({ sku_code: 'TUB', ...part('Tub', 'T-1', 'heavy_metals') });
  await done(website.put('/skus', { rows }));
}

/** One file is imported with columns of its own, and one is left at its preview. */
async function uploadSheets(server, admin) {
  const site = await onWebsite(server, admin);
  const next = async (page, ...form) => settled(server, site, await page.submit(...form));
  async function preview(row) {
    const file = fileNamed('sheet.csv', `Kürzel;Wie es heißt\n${row}\n`);
    const matching = await next(await site.at('import'), '/new/skus', { file });
    return next(matching, '/match', { sku_code: 'Kürzel', sku_name: 'Wie es heißt' });
  }
  await next(await preview('BOX;Karton'), '/confirm');
  await preview('BAG;Beutel');
}

async function keepPhotos(admin, sku) {
  const add = async (caption) =>
    done(
      admin.post(
        `/skus/${sku.id}/photos`,
        uploadForm({ caption, clientId: randomUUID() }, await smallPhoto()),
      ),
    );
  await done(admin.delete(`/photos/${(await add('Blurred')).id}`));
  await add('Line 2');
}

/** Uses every feature once, as a small fictional company would, so that each table has a row. */
export async function furnishRelease(server) {
  const admin = await server.workspace([], 'Larkfield Foods');
  const key = await keyFor(server, admin);
  const website = holderOf(server, key);
  await done(website.put('/skus', { rows: ROWS }));
  const volume = { sku_code: 'JAR', market: 'DE', year: 2026, units: 5_000_000_000 };
  await done(website.put('/volumes', { rows: [volume] }));
  await addDocuments(server, admin, [
    { sku_code: 'JAR', kind: 'doc', issued_at: '2026-08-12', says: 'First' },
    { sku_code: 'JAR', kind: 'doc', issued_at: '2027-02-01', says: 'Second' },
    { sku_code: 'TUB', kind: 'dpp', file: 'passport.json', content: '{"name": "Tub"}' },
  ]);
  const sku = await skuByCode(admin, 'JAR');
  const page = await askSupplier(admin, website, sku);
  await correctRecords(server, admin, website);
  await uploadSheets(server, admin);
  await keepPhotos(admin, sku);
  await done(admin.post('/supplier-requests/campaign', {}));
  await done(admin.get(`/evidence-pack?sku=${sku.id}`));
  await done(website.post('/links', { name: 'Nordmarkt', skuCodes: ['JAR'] }));
  const colleague = { workspaceId: admin.workspaceId, email: 'new@larkfield.example' };
  await invite(server.context, { ...colleague, role: 'viewer' });
  const reminder = { title: 'Renew the DoC', fireAt: '2028-12-01T08:00:00Z', skuId: sku.id };
  await done(admin.post('/reminders', reminder));
  await useAcademy(server, admin);
  await done(admin.get('/reports'));
  await admin.post('/auth/login', { email: admin.email, password: 'mistyped', deviceId: 'tablet' });
  await claimDataForServing({ ...server.context, config: { sandbox: false } });
  await server.context.jobs.runDue();
  return { admin, key, page };
}
