import { withdrawDocument } from '../../core/evidence/withdraw.js';
import { setArchived } from '../../core/skus/archive.js';
import { fillerPdf } from '../backoffice.js';
import { call } from '../client.js';
import { addDocuments, skuByCode } from '../documents.js';
import { packPath } from '../packs.js';
import { cap, newSupplier, postAnswer, skuWith } from '../requests.js';
import { fileNamed } from '../website.js';
import { uniqueName } from './stage.js';

/** A new SKU with one part, from a supplier of its own. `read()` gives its detail as it is then. */
async function newSku({ bystander, admin }, part) {
  const code = uniqueName();
  const supplier = newSupplier({ name: code });
  const save = (more) =>
    bystander.save(admin.workspaceId, [skuWith(code, [cap(supplier, { ...part, ...more })])]);
  await save();
  const read = () => skuByCode(admin, code);
  const sku = await read();
  return { ...sku, supplierId: sku.components[0].supplierId, read, save };
}

async function asked(stage, part) {
  const sku = await newSku(stage, part);
  const gap = { componentId: sku.components[0].id, supplierId: sku.supplierId };
  return { sku, ...(await stage.admin.post('/supplier-requests', gap)).body };
}

async function answered(stage, answer, part) {
  const request = await asked(stage, part);
  await postAnswer(request.answerUrl, { heavy_metals: '12', ...answer });
  return request;
}

async function filed(stage) {
  const sku = await newSku(stage);
  const row = { sku_code: sku.code, kind: 'dossier', content: fillerPdf() };
  await addDocuments(stage.bystander, stage.admin, [row]);
  return { sku, id: (await sku.read()).documents[0].id };
}

/** `send({ sku, id })` erases a document that went out in a pack, and was withdrawn. */
const erasing = (send) => async (stage) => {
  const { sku, id } = await filed(stage);
  await stage.admin.get(packPath([sku]));
  await withdrawDocument(stage.bystander.context, id);
  const isKept = async () =>
    (await stage.row('packFiles', { documentId: id })).erasedAt &&
    (await stage.row('documents', { id })).erasedAt;
  return [await send(stage, { sku, id }), isKept];
};

/** `send(stage, link)` must change this `column` of a new customer link. */
const onLink = (column, send) => async (stage) => {
  const fields = { name: 'Shop', skuCodes: [(await newSku(stage)).code] };
  const { id } = (await stage.office().post('/links', fields)).body;
  const link = await stage.row('customerLinks', { id });
  const isKept = async () => (await stage.row('customerLinks', { id }))[column] !== link[column];
  return [await send(stage, link), isKept];
};

const linkForm = (column, ...form) =>
  onLink(column, (stage, { id }) => stage.form(['links', id], ...form));

const linkCall = (column, send) =>
  onLink(
    column,
    ({ office }, { id }) =>
      (url) =>
        send(office(url), `/links/${id}`),
  );

const reviewing = (ending, review) => async (stage) => {
  const { id } = await answered(stage);
  const send = await stage.form(['review', id], ending, { reason: 'As discussed' });
  return [send, stage.has('requests', { id, review })];
};

export const RECORD_EDITS = {
  async 'editing a SKU'(stage) {
    const { id } = await newSku(stage);
    const send = await stage.form(['skus', id], '/edit', { grade: 'C' });
    return [send, stage.has('skus', { id, grade: 'C' })];
  },
  async 'archiving a SKU'(stage) {
    const { id } = await newSku(stage);
    const isKept = async () => (await stage.row('skus', { id })).archivedAt;
    return [await stage.form(['skus', id], '/archive'), isKept];
  },
  async 'restoring a SKU'(stage) {
    const { id, code } = await newSku(stage);
    await setArchived(stage.bystander.context, stage.admin.workspaceId, [code], true);
    const isKept = async () => !(await stage.row('skus', { id })).archivedAt;
    return [await stage.form(['skus', id], '/restore'), isKept];
  },
  async 'withdrawing a document'(stage) {
    const { sku, id } = await filed(stage);
    const send = await stage.form(['skus', sku.id], '/withdraw');
    return [send, stage.has('documents', { id, status: 'withdrawn' })];
  },
  'erasing a document': erasing((stage, { sku }) => stage.form(['skus', sku.id], '/erase')),
  'erasing a document by key': erasing(
    ({ office }, { id }) =>
      (url) =>
        office(url).post(`/documents/${id}/erase-from-packs`),
  ),
  async 'resolving a result'(stage) {
    const { sku } = await answered(stage, { heavy_metals: '140' });
    const { id } = (await sku.read()).components[0].results[0];
    const terms = { kind: 'not_this_part', reason: 'Wrong sample' };
    const send = await stage.form(['skus', sku.id], `/resolve/${id}`, terms);
    return [send, async () => !(await sku.read()).beyondLimit];
  },
  async 'confirming evidence'(stage) {
    const { sku, id } = await answered(stage, {}, { partCode: null });
    await stage.office().post(`/supplier-requests/${id}/accept`);
    await sku.save({ material: 'Polypropylene' });
    const send = await stage.form(['skus', sku.id], '/confirm');
    return [send, async () => !(await sku.read()).hasGaps];
  },

  'accepting an answer': reviewing('/accept', 'accepted'),
  'rejecting an answer': reviewing('/reject', 'rejected'),
  async 'recording a mailed answer'(stage) {
    const { id } = await asked(stage);
    const answer = { name: 'Desk', heavy_metals: '5', files: fileNamed('report.pdf', fillerPdf()) };
    const send = await stage.form(['review', id, 'by-mail'], '/by-mail', answer);
    return [send, stage.has('requests', { id, state: 'answered' })];
  },
  async 'sending a request again'(stage) {
    const { id } = await asked(stage);
    const isKept = async () => (await stage.row('requests', { id })).timeline.includes('resent');
    return [stage.api('POST', `/supplier-requests/${id}/resend`), isKept];
  },
  async "changing a supplier's contact"(stage) {
    const [{ supplierId: id }, contactEmail] = [await asked(stage), 'new@capsula.example'];
    const send = await stage.form(['suppliers', id], '/contact', { contactEmail });
    return [send, stage.has('suppliers', { id, contactEmail })];
  },
  async 'merging suppliers'(stage) {
    const [from, into] = [await newSku(stage), await newSku(stage)];
    const send = await stage.form(['suppliers', from.supplierId], '/merge', { into: into.code });
    return [send, async () => (await from.read()).components[0].supplierId === into.supplierId];
  },

  async 'making a link'(stage) {
    const { code } = await newSku(stage);
    const send = await stage.form(['links'], '/links', { name: code, skuCodes: code });
    return [send, stage.has('customerLinks', { name: code })];
  },
  'changing a link': linkForm('name', '/change', { name: 'Other shop' }),
  'renewing a link': linkForm('token', '/renew'),
  'revoking a link': linkForm('revokedAt', '/revoke'),
  'changing a link by key': linkCall('name', (office, path) => office.patch(path, { name: 'B' })),
  'renewing a link by key': linkCall('token', (office, path) => office.post(`${path}/address`)),
  'revoking a link by key': linkCall('revokedAt', (office, path) => office.delete(path)),
  "stopping a link's mails": onLink(
    'mailStoppedAt',
    (stage, { stopToken }) =>
      (url) =>
        call(url, 'POST', `/shared/stop/${stopToken}`),
  ),
};
