import assert from 'node:assert/strict';
import { it } from 'node:test';
import iconv from 'iconv-lite';
import { translator } from '../platform/i18n.js';
import { fillerPdf } from '../testing/backoffice.js';
import { addDocuments, skuByCode } from '../testing/documents.js';
import { skuWith, workspaceWithCap } from '../testing/requests.js';
import { useServer } from '../testing/server.js';
import { describeOnBoth, spooled } from '../testing/storage.js';
import { fileNamed, onWebsite, settled } from '../testing/website.js';
import { TABLES } from './uploads/kinds.js';

describeOnBoth("the website's uploads", (engine) => {
  const server = useServer({ engine });

  async function visit(user) {
    const site = await onWebsite(server, user);
    const next = async (page, ...form) => settled(server, site, await page.submit(...form));
    const upload = async (content, kind = 'skus') =>
      next(await site.at('import'), `/new/${kind}`, { file: fileNamed('sheet.csv', content) });
    return { site, next, upload };
  }
  const codesOf = async (user) => (await user.all('/skus')).map(({ code }) => code);

  it('match columns, show how the file was read, import, and remember the match', async () => {
    const admin = await server.workspace();
    const { site, next, upload } = await visit(admin);
    const csv = (row) =>
      iconv.encode(`Unser Kürzel;Wie es heißt;component;Masse\n${row}\n`, 'cp1252');
    const matching = await upload(csv('A1;Crème <b>fraîche;Becher;12,5'));
    const map = { sku_code: 'Unser Kürzel', sku_name: 'Wie es heißt', weight_g: 'Masse' };
    const preview = await next(matching, '/match', map);
    assert.match(preview.text, /New ?1.*Crème <b>fraîche.*“12,5” → 12\.5/);
    assert.deepEqual(await codesOf(admin), []);

    const [done] = await Promise.all([next(preview, '/confirm'), next(preview, '/confirm')]);
    assert.match(done.text, /File imported/);
    assert.equal((await skuByCode(admin, 'A1')).components[0].weightG, 12.5);
    assert.equal((await site.at('people', 'activity')).text.match(/File imported/g).length, 1);
    assert.equal((await matching.submit('/match', { ...map, weight_g: '' })).status, 409);

    const again = await upload(csv('A2;Quark;Becher;3'));
    assert.match(again.text, /choices from last time/);
    assert.deepEqual(again.form('/match').values.sku_name, ['Wie es heißt']);
    assert.deepEqual(spooled(server.env), []);
  });

  it('group problems by cause, and apply nothing', async () => {
    const admin = await server.workspace();
    const { next, upload } = await visit(admin);
    const rows = Array.from({ length: 30 }, (_, n) => `S${n},Jar,${n ? 'Z' : 'A'}`);
    const refused = await next(
      await upload(`sku_code,sku_name,grade\n${rows.join('\n')}`),
      '/match',
    );
    assert.match(refused.text, /Nothing was changed grade: “Z”.*Row 3.*Rows: 29/);
    assert.deepEqual(await codesOf(admin), []);
    assert.match((await next(refused, '/match', { grade: '' })).text, /New ?30/);
    assert.match((await upload('')).text, /The file is empty/);
  });

  it('show a preview again if a change since then alters it, and only then', async () => {
    const admin = await server.workspace([skuWith('S1', [])]);
    const { next, upload } = await visit(admin);
    const preview = await next(await upload('sku_code,grade\nS1,B'), '/match');
    assert.match(preview.text, /grade A → B/);
    await server.save(admin.workspaceId, [{ code: 'S1', grade: 'NR' }]);
    const again = await next(preview, '/confirm');
    assert.match(again.text, /Nothing was saved.*grade NR → B/);
    assert.equal((await skuByCode(admin, 'S1')).grade, 'NR');

    await server.save(admin.workspaceId, [skuWith('OTHER', [])]);
    assert.match((await next(again, '/confirm')).text, /File imported/);
    assert.equal((await skuByCode(admin, 'S1')).grade, 'B');
  });

  it('finish an import that a stopped server left', async () => {
    const admin = await server.workspace();
    const { site, next, upload } = await visit(admin);
    const preview = await next(await upload('sku_code,sku_name\nS1,Jar'), '/match');
    const { db } = server.context;
    const isThis = ['id', '=', preview.path.split('/').at(-1)];
    const { data } = await db
      .selectFrom('uploads')
      .selectAll()
      .where(...isThis)
      .executeTakeFirst();
    const left = {
      ...{ state: 'importing', attempts: 1, leasedUntil: '2020-01-01' },
      data: JSON.stringify({ ...JSON.parse(data), confirmedById: admin.user.id }),
    };
    await db
      .updateTable('uploads')
      .set(left)
      .where(...isThis)
      .execute();
    assert.match((await settled(server, site, await site.open(preview.path))).text, /imported/);
    assert.deepEqual(await codesOf(admin), ['S1']);
  });

  it('preview suppliers and volumes without saving them', async () => {
    const admin = await server.workspace([skuWith('S1', [])]);
    const { next, upload } = await visit(admin);
    const { db } = server.context;
    for (const [kind, csv] of [
      ['suppliers', 'supplier,supplier_email\nNordfilm,lab@nordfilm.example'],
      ['volumes', 'sku_code,market,year,units\nS1,DE,2026,1200'],
    ]) {
      const stored = () =>
        db.selectFrom(kind).selectAll().where('workspaceId', '=', admin.workspaceId).execute();
      const preview = await next(await upload(csv, kind), '/match');
      assert.match(preview.text, /New ?1/);
      assert.equal((await stored()).length, 0);
      await next(preview, '/confirm');
      assert.equal((await stored()).length, 1);
    }
  });

  it('give templates and an export that import again', async () => {
    const { admin } = await workspaceWithCap(server);
    const { site, next, upload } = await visit(admin);
    const preview = await next(await upload((await site.at('import', 'export')).body), '/match');
    assert.match(preview.text, /New ?0 ?Changed ?0 ?Unchanged ?1/);
    const template = String((await site.at('import', 'template', 'volumes')).body);
    assert.equal(template, '\ufeffsku_code,market,year,period,units\n');
  });

  it('propose what documents are, take corrections, and file all or none', async () => {
    const { admin } = await workspaceWithCap(server, { skus: 2 });
    const member = await server.member(admin.workspaceId, 'member');
    const { site, next } = await visit(member);
    const files = [
      fileNamed('S1 DoC 2027-01-05.pdf', fillerPdf()),
      fileNamed('scan.pdf', fillerPdf()),
      fileNamed('scan.pdf', '<script>alert(1)</script>'),
    ];
    const table = await next(await site.at('documents'), '/documents', { files });
    assert.deepEqual(table.form('/match').values['sku_code-0'], ['S1']);
    const corrections = {
      ...{ kind: 'substance', issued_at: '2027-02-01', 'sku_code-2': 'S2' },
      ...{ 'supplier-1': 'Capsula Srl', 'part_code-1': 'C-28', 'valid_until-1': '2028-01-31' },
    };
    const refused = await next(table, '/match', corrections);
    assert.match(refused.text, /Nothing was changed.*scan\.pdf.*Row 3/);
    assert.deepEqual((await skuByCode(admin, 'S1')).documents, []);

    const preview = await next(refused, '/match', { skip: '2' });
    assert.match(preview.text, /C-28 · heavy metals and PFAS/);
    await next(preview, '/confirm');
    const { documents, hasGaps } = await skuByCode(admin, 'S1');
    assert.deepEqual(
      documents.map(({ kind, issuedOn, validUntil }) => [kind, issuedOn, validUntil]),
      [
        ['doc', '2027-01-05', null],
        ['substance', '2027-02-01', '2028-01-31'],
      ],
    );
    assert.equal(hasGaps, false);
    assert.ok(documents[1].acceptedBy.includes(member.email));
  });

  it('file a new DoC for a whole family', async () => {
    const admin = await server.workspace(['S1', 'S2', 'S3'].map((code) => skuWith(code, [])));
    await addDocuments(server, admin, [
      { sku_code: 'S1;S2', kind: 'doc', issued_at: '2026-01-01' },
    ]);
    const { site, next } = await visit(admin);
    const page = await site.at('skus', (await skuByCode(admin, 'S1')).id);
    const form = {
      file: fileNamed('new.pdf', fillerPdf()),
      scope: 'family',
      issued_at: '2027-06-01',
    };
    await next(await next(page, '/doc', form), '/confirm');
    const standings = async (code) =>
      (await skuByCode(admin, code)).documents.map(({ standing }) => standing);
    assert.deepEqual(await standings('S2'), ['current', 'superseded']);
    assert.deepEqual(await standings('S3'), []);
  });

  it('have a name for every column', () => {
    const names = Object.values(TABLES).flatMap(({ columns }) => Object.keys(columns));
    const labels = translator('en')('website:columns', { returnObjects: true });
    assert.deepEqual(
      names.filter((name) => !labels[name]),
      [],
    );
  });

  it('refuse no file, and too many', async () => {
    const { site } = await visit(await server.workspace());
    assert.match(
      (await (await site.at('documents')).submit('/documents')).text,
      /at least one file/,
    );
    const file = [fileNamed('a.csv', 'a'), fileNamed('b.csv', 'b')];
    assert.equal((await (await site.at('import')).submit('/new/skus', { file })).status, 413);
  });
});
