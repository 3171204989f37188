import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { truncate } from 'node:fs/promises';
import path from 'node:path';
import { describe, test } from 'node:test';
import { MAX_PDF_BYTES } from '@packaging-tracker/rules/documents/limits';
import { changePortfolio } from '../core/change.js';
import { addDocuments, pdfSaying, skuByCode, withDocumentsTable } from '../testing/documents.js';
import { needsSamples, samplesDir } from '../testing/needs.js';
import { useServer } from '../testing/server.js';
import { describeOnBoth } from '../testing/storage.js';
import { fileDocuments } from '../core/evidence/file-documents.js';
import { importDocuments } from './import-documents.js';
import { withdrawDocument, withdrawDocumentsFrom } from '../core/evidence/withdraw.js';

const supplier = { name: 'Caps Ltd' };
const SKUS = [
  {
    code: 'SKU-1',
    name: 'Bottle',
    components: [{ name: 'Bottle' }, { name: 'Cap', partCode: 'C-1', supplier }],
  },
  {
    code: 'SKU-2',
    name: 'Twin pack',
    components: ['C-1', 'C-2'].map((partCode) => ({ name: 'Cap', partCode, supplier })),
  },
];
const doc = (says, issuedAt, more) => ({
  sku_code: 'SKU-1',
  kind: 'doc',
  says,
  issued_at: issuedAt,
  ...more,
});
const documentsOf = async (user, code = 'SKU-1') => (await skuByCode(user, code)).documents;
const standing = async (user) =>
  (await documentsOf(user))
    .map(({ language, version, status }) =>
      [language, `v${version}`, status].filter(Boolean).join(' '),
    )
    .sort();
const counts = ({ created, unchanged }) => [created, unchanged];

describeOnBoth('importing documents', (engine) => {
  const server = useServer({ engine });

  test('a document is listed with its checksum and name, and downloads byte for byte', async () => {
    const user = await server.workspace(SKUS);
    const row = doc('One', '2027-03-01', { sku_code: 'sku-1; SKU-2', language: 'DE' });
    assert.deepEqual(counts(await addDocuments(server, user, [row])), [2, 0]);
    const sku = await skuByCode(user, 'SKU-1');
    const [document] = sku.documents;
    assert.equal(sku.docState, 'issued');
    assert.equal(document.title, 'Declaration of Conformity');
    assert.equal(document.issuedAt, '2027-03-01T00:00:00.000Z');
    assert.equal(document.fileName, 'SKU-1_Declaration-of-Conformity_v1_de.pdf');
    const { body, headers } = await user.get(`/files/${document.fileKey}`);
    assert.deepEqual(body, await pdfSaying('One'));
    assert.equal(headers.get('content-length'), String(document.bytes));

    const stranger = await server.workspace(SKUS);
    assert.equal((await stranger.get(`/files/${document.fileKey}`)).status, 404);
  });

  test('the latest date is current, a draft supersedes nothing, and translations age', async () => {
    const user = await server.workspace(SKUS);
    const [en, de] = [{ language: 'en' }, { language: 'de' }];
    await addDocuments(server, user, [doc('A', '2027-03-01', en), doc('B', '2027-03-01', de)]);
    await addDocuments(server, user, [doc('Old', '2026-01-01', en), doc('Draft', '', en)]);
    assert.deepEqual(await standing(user), [
      'de v1 current',
      'en v1 current',
      'en v2 superseded',
      'en v3 draft',
    ]);
    await addDocuments(server, user, [doc('Draft', '2027-05-01', en)]);
    assert.deepEqual(
      (await standing(user)).filter((line) => /current/.test(line)),
      ['en v4 current'],
    );
  });

  test('known bytes change nothing, even on a later day, unless they bring a new date', async () => {
    const user = await server.workspace(SKUS);
    const rows = [doc('A', '2027-03-01'), { sku_code: 'SKU-1', kind: 'dossier' }];
    await addDocuments(server, user, rows);
    assert.equal((await documentsOf(user))[1].issuedOn, '2027-06-15');
    const { syncToken } = (await user.get('/skus')).body;
    const changed = async () =>
      (await user.get(`/skus?since=${syncToken}`)).body.items.map(({ code }) => code);
    await server.setClock('2027-06-16T10:00:00Z');
    assert.deepEqual(counts(await addDocuments(server, user, [...rows, doc('A', '')])), [0, 3]);
    assert.deepEqual(await changed(), []);
    assert.deepEqual(counts(await addDocuments(server, user, [doc('A', '2027-04-01')])), [1, 0]);
    assert.deepEqual(await changed(), ['SKU-1']);
  });

  test('a declaration for one part does not satisfy the rule for the whole pack', async () => {
    const user = await server.workspace(SKUS.slice(0, 1));
    const declare = (component) =>
      addDocuments(server, user, [{ sku_code: 'SKU-1', kind: 'substance', component }]);
    const rule = async () => (await user.get('/next-step')).body.ruleId;
    await declare('cap');
    assert.equal(await rule(), 'missing-substance-declaration');
    await declare('Bottle');
    assert.equal(await rule(), 'none');
    assert.deepEqual(await standing(user), ['v1 current', 'v1 current']);
  });

  test('every fault is named by row, and nothing is stored', async () => {
    const user = await server.workspace(SKUS);
    const good = await pdfSaying('Never stored');
    const revised = Buffer.concat([good, Buffer.from('99 0 obj\n<< /Length 9')]);
    const passport = (content) => ({ kind: 'dpp', file: `${content.length}.json`, content });
    const faults = [
      [{ content: null }, /does not exist/],
      [{ content: '' }, /is empty/],
      [{ content: '<html>%PDF-1.4 not found %%EOF</html>' }, /is not a PDF/],
      [{ content: Buffer.from('ffd8ffe000104a464946', 'hex') }, /holds JPG data/],
      [{ content: good.subarray(0, -300) }, /cut short/],
      [{ content: revised }, /cut short/],
      [{ file: 'doc.json', content: '{"a":1}' }, /is not a PDF/],
      [passport('{"name":'), /not valid JSON/],
      [passport('['.repeat(40) + ']'.repeat(40)), /nested more than 32/],
      [{ sku_code: 'SKU-1, SKU-9' }, /"SKU-9" is not a SKU/],
      [{ kind: 'invoice' }, /is not known/],
      [{ component: 'Cap' }, /only for a substance declaration/],
      [{ kind: 'substance', component: 'Lid' }, /not a component of SKU-1, which has Bottle, Cap/],
      [{ sku_code: 'SKU-2', kind: 'substance', component: 'Cap' }, /Write one of: C-1, C-2/],
    ];
    const keys = async () => {
      const found = [];
      for await (const key of server.context.files.keys()) found.push(key);
      return found.length;
    };
    const before = await keys();
    const rows = [{ content: good }, ...faults.map(([row]) => row)].map((row) => doc('A', '', row));
    const { message } = await addDocuments(server, user, rows).catch((error) => error);
    const lines = message.split('\n').slice(1);
    assert.equal(lines.length, faults.length, message);
    faults.forEach(([, cause], index) => {
      assert.match(lines[index], new RegExp(`Row ${index + 3},`));
      assert.match(lines[index], cause);
    });
    assert.equal(await keys(), before);
    assert.deepEqual(await documentsOf(user), []);
  });

  test('a PDF past the size limit is refused', async () => {
    const { workspaceId } = await server.workspace(SKUS);
    await withDocumentsTable([doc('Large', '')], async (table) => {
      await truncate(path.join(path.dirname(table), '0.pdf'), MAX_PDF_BYTES + 1);
      await assert.rejects(
        importDocuments(server.context, workspaceId, { path: table }),
        /larger than 100 MB/,
      );
    });
  });

  test('members hear once of an import that issues DoCs, and not of a draft', async () => {
    const user = await server.workspace(SKUS);
    const notices = async () => (await user.get('/notifications')).body.items;
    await addDocuments(server, user, [doc('Draft', '')]);
    assert.deepEqual(await notices(), []);
    await addDocuments(server, user, [doc('A', '2027-03-01', { sku_code: 'SKU-1|SKU-2' })]);
    await addDocuments(server, user, [doc('B', '2027-04-01')]);
    const [single, bulk, ...others] = await notices();
    assert.deepEqual(others, []);
    assert.match(bulk.body, /2 SKUs/);
    assert.equal(single.targetId, (await skuByCode(user, 'SKU-1')).id);
  });

  test('a withdrawn version keeps its record, loses its file, and is not imported again', async () => {
    const user = await server.workspace(SKUS);
    const rows = [doc('Right', '2027-03-01'), doc('Misfiled', '2027-04-01')];
    await addDocuments(server, user, rows);
    const [misfiled] = await documentsOf(user);
    await withdrawDocument(server.context, misfiled.id);
    await withdrawDocument(server.context, misfiled.id);
    assert.match((await addDocuments(server, user, rows)).notices.join(), /Withdrawn earlier/);
    assert.deepEqual(await standing(user), ['v1 current', 'v2 withdrawn']);
    assert.equal((await user.get(`/files/${misfiled.fileKey}`)).status, 404);
    const { items } = (await user.get(`/skus/${misfiled.skuId}/history`)).body;
    assert.deepEqual(
      items.slice(0, 3).map(({ kind, detail }) => `${kind} ${detail.version}`),
      ['document_withdrawn 2', 'document_filed 2', 'document_filed 1'],
    );
  });

  test('what one source filed is withdrawn together, and another may file the same bytes', async () => {
    const user = await server.workspace(SKUS);
    const change = (work) => changePortfolio(server.context, user.workspaceId, work);
    const file = await server.context.files.put(await pdfSaying('Evidence'));
    const { id: skuId } = await skuByCode(user, 'SKU-1');
    const filing = { ...file, skuId, kind: 'substance', mime: 'application/pdf' };
    await change((it) => fileDocuments(it, [{ ...filing, requestId: 'first' }]));
    await change((it) => withdrawDocumentsFrom(it, ['first']));
    await change((it) => fileDocuments(it, [{ ...filing, requestId: 'second' }]));
    assert.deepEqual(await standing(user), ['v1 withdrawn', 'v2 current']);
  });

  test('real PDFs and passports are accepted, with a password or not', needsSamples(), async () => {
    const user = await server.workspace(SKUS);
    const rows = ['pdf', 'dpp'].flatMap((folder) =>
      readdirSync(`${samplesDir}/${folder}`).map((file) => {
        const content = readFileSync(`${samplesDir}/${folder}/${file}`);
        return { sku_code: 'SKU-1', kind: 'dpp', file, content };
      }),
    );
    assert.equal((await addDocuments(server, user, rows)).created, rows.length);
    const halves = rows.map((row) => ({
      ...row,
      content: row.content.subarray(0, row.content.length / 2),
    }));
    const { details } = await addDocuments(server, user, halves).catch((error) => error);
    assert.equal(details.problems.length, rows.length);
  });
});

describe('the document commands', () => {
  const server = useServer({ now: null });

  test('import, list and withdraw while the server runs', async () => {
    const user = await server.workspace(SKUS);
    const run = (...args) => server.command([...args, '--json']);
    const inWorkspace = ['--workspace', user.workspaceId];
    const imported = await withDocumentsTable(
      [doc('A', '2026-03-01'), doc('B', '2026-04-01')],
      (table) => run('import', 'documents', table, ...inWorkspace),
    );
    assert.deepEqual(imported.json, { created: 2, updated: 0, unchanged: 0 });
    const [second, first] = (await run('document', 'list', 'sku-1', ...inWorkspace)).json.items;
    assert.deepEqual((await run('document', 'withdraw', second.id)).json.currentAgain, [first.id]);
    const refused = await run('document', 'withdraw', 'unknown');
    assert.deepEqual([refused.code, refused.stdout], [1, '']);
  });
});
