import { createHash, randomBytes, randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { fillerPdf, holderOf, uploadForm } from './backoffice.js';
import { call } from './client.js';
import { skuByCode } from './documents.js';
import { sending } from './edits/stage.js';
import { packPath } from './packs.js';
import { cap, newSupplier, postAnswer, skuWith } from './requests.js';
import { onWebsite } from './website.js';

export const sha256Of = (bytes) => createHash('sha256').update(bytes).digest('hex');

const noisyPhoto = () =>
  sharp(randomBytes(32 * 32 * 3), { raw: { width: 32, height: 32, channels: 3 } })
    .jpeg()
    .toBuffer();

/** One SKU: a cap to send evidence for, a label to declare, and parts to ask about and to review. */
export function skuToWriteTo(rounds) {
  const gaps = (name) =>
    Array.from({ length: rounds }, (_, n) =>
      cap(newSupplier({ name: `${name} ${n}` }), { name: `${name} ${n}` }),
    );
  const label = { name: 'Label', partCode: 'L-1', supplier: newSupplier({ name: 'Labelle' }) };
  return skuWith('S1', [cap(newSupplier()), label, ...gaps('Unasked'), ...gaps('Answered')]);
}

/** Each is `post(url, values)`, from one browser to any server. */
async function websiteForms(bystander, admin) {
  const site = await onWebsite(bystander, admin);
  return {
    invite: sending(site, await site.at('people'), '/invite'),
    upload: sending(site, await site.at('import'), '/new/skus'),
  };
}

/**
 * One function for each kind of write. Each takes a server's address, and gives the reply and what
 * `STORED` must then hold.
 */
export async function writesTo(bystander, admin, key) {
  const { id: skuId, components } = await skuByCode(admin, 'S1');
  const named = (start) => components.filter(({ name }) => name.startsWith(start));
  const ask = async ({ id: componentId, supplierId }) =>
    (await admin.post('/supplier-requests', { componentId, supplierId })).body;
  const request = await ask(components[0]);
  const [unasked, answered] = [named('Unasked').map(({ supplierId }) => supplierId), []];
  for (const part of named('Answered')) {
    const { id, answerUrl } = await ask(part);
    await postAnswer(answerUrl, { heavy_metals: '12' });
    answered.push(id);
  }
  const onSite = await websiteForms(bystander, admin);
  const send = (url, method, path, body) =>
    call(url, method, path, { headers: admin.headers(), body });
  const office = (url) => holderOf({ url }, key);

  /** A refused write leaves its subject for the next. */
  async function usingOne(subjects, write) {
    const id = subjects.pop();
    const reply = await write(id);
    if (reply.status >= 400) subjects.push(id);
    return [reply, id];
  }
  async function filing(url, cells, bytes) {
    const pdf = fillerPdf(bytes);
    return [await office(url).post('/documents', uploadForm(cells, pdf)), sha256Of(pdf)];
  }

  const writes = {
    async reminder(url) {
      const body = { title: 'Check the labels', fireAt: '2090-01-01T00:00:00.000Z' };
      const reply = await send(url, 'POST', '/reminders', body);
      return [reply, reply.body.id];
    },
    async sku(url) {
      const row = { sku_code: randomUUID(), sku_name: 'Jar' };
      return [await office(url).put('/skus', { rows: [row] }), row.sku_code];
    },
    async photo(url) {
      const form = uploadForm({}, await noisyPhoto());
      const reply = await send(url, 'POST', `/skus/${skuId}/photos`, form);
      return [reply, reply.body.fileKey];
    },
    document: (url, bytes = 100_000) => filing(url, { sku_code: 'S1', kind: 'dossier' }, bytes),
    declaration: (url) => filing(url, { supplier: 'Labelle', part_code: 'L-1', kind: 'substance' }),
    async evidence(url) {
      const pdf = fillerPdf(100_000);
      const page = url + new URL(request.answerUrl).pathname;
      return [await postAnswer(page, { intent: 'save' }, { 'report.pdf': pdf }), sha256Of(pdf)];
    },
    review: (url) =>
      usingOne(answered, (id) => office(url).post(`/supplier-requests/${id}/accept`)),
    campaign: (url) =>
      usingOne(unasked, (id) =>
        send(url, 'POST', '/supplier-requests/campaign', { supplierIds: [id] }),
      ),
    async pack(url) {
      const reply = await send(url, 'GET', packPath([{ id: skuId }]));
      return [reply, reply.status === 200 && sha256Of(reply.body)];
    },
    async link(url) {
      const reply = await office(url).post('/links', { name: 'Shop', skuCodes: ['S1'] });
      return [reply, reply.body.id];
    },
    async invitation(url) {
      const email = `${randomUUID()}@example.com`;
      return [await onSite.invite(url, { email, role: 'viewer' }), email];
    },
    async upload(url) {
      const csv = `sku_code,sku_name\n${randomUUID()},Jar\n`;
      return [await onSite.upload(url, { file: new File([csv], 'skus.csv') }), sha256Of(csv)];
    },
  };
  return { skuId, request, writes };
}

const column = async (query, name) => (await query.select(name).execute()).map((row) => row[name]);

/**
 * For each kind of write, what is there now. `get(path)` gives a body from a server, and
 * `own(table)` selects from the workspace's rows.
 */
export const STORED = {
  reminder: ({ db }) => column(db.selectFrom('reminders'), 'id'),
  sku: ({ db }) => column(db.selectFrom('skus'), 'code'),
  photo: ({ own }) => column(own('photos'), 'fileKey'),
  document: ({ own }) => column(own('documents').where('skuId', 'is not', null), 'fileKey'),
  declaration: ({ own }) => column(own('documents').where('partKey', 'is not', null), 'fileKey'),
  evidence: ({ own }) => column(own('answerFiles'), 'fileKey'),
  review: ({ own }) => column(own('requests').where('review', '=', 'accepted'), 'id'),
  campaign: ({ db }) =>
    column(db.selectFrom('answerLinks').where('campaignId', 'is not', null), 'supplierId'),
  async pack({ get }) {
    const { items } = await get('/packs?limit=200');
    return Promise.all(items.map(async ({ id }) => sha256Of(await get(`/packs/${id}/file`))));
  },
  link: ({ db }) => column(db.selectFrom('customerLinks'), 'id'),
  invitation: ({ db }) => column(db.selectFrom('accountLinks'), 'email'),
  upload: ({ db }) => column(db.selectFrom('uploadFiles'), 'fileKey'),
};
