import assert from 'node:assert/strict';
import { it } from 'node:test';
import { fillerPdf } from '../testing/backoffice.js';
import { addDocuments, skuByCode } from '../testing/documents.js';
import {
  askedAboutRange,
  cap,
  openPage,
  postAnswer,
  skuWith,
  workspaceWithCap,
} from '../testing/requests.js';
import { useServer } from '../testing/server.js';
import { describeOnBoth } from '../testing/storage.js';
import { fileNamed, onWebsite } from '../testing/website.js';

describeOnBoth("the website's pages", (engine) => {
  const server = useServer({ engine });

  async function answered(inputs, options) {
    const company = await workspaceWithCap(server, options);
    const { body: request } = await company.ask();
    await postAnswer(request.answerUrl, inputs, { 'report.pdf': fillerPdf() });
    return { ...company, request };
  }
  const skuPage = async (site, user, code = 'S1') =>
    site.at('skus', (await skuByCode(user, code)).id);

  it('find SKUs by words, whatever their accents, and follow changes', async () => {
    const fillers = Array.from({ length: 60 }, (_, n) => skuWith(`F${n}`, []));
    const admin = await server.workspace([
      ...fillers,
      skuWith('P1', [cap()], { name: 'Pâte brisée' }),
    ]);
    const site = await onWebsite(server, admin);
    const list = await site.at('skus');
    const found = async (query) =>
      (await site.open(`${list.path}?${query}`)).text.match(/(?<!Bottle )[FP]\d+/g);
    assert.deepEqual(await found('q=BRISEE+pate'), ['P1']);
    const first = await site.open(`${list.path}?q=bottle`);
    assert.equal((await found(first.links.at(-1).slice(1))).length, 10);

    await server.save(admin.workspaceId, [{ code: 'P1', name: 'Tarte', grade: 'NR' }]);
    assert.equal(await found('q=brisee'), null);
    assert.deepEqual(await found('filter=not-recyclable'), ['P1']);
    const archived = await (await skuPage(site, admin, 'P1')).submit('/archive');
    assert.deepEqual(await found('filter=archived'), ['P1']);
    await archived.submit('/restore');
    assert.equal((await admin.all('/skus')).length, 61);
  });

  it("change only what was changed on a SKU, with the import's checks", async () => {
    const admin = await server.workspace([skuWith('S1', [])]);
    const page = await skuPage(await onWebsite(server, admin), admin);
    const refused = await page.submit('/edit', { markets: 'DE, Atlantis', grade: 'C' });
    assert.equal(refused.status, 400);
    assert.deepEqual(refused.form('/edit').values.markets, ['DE, Atlantis']);

    await server.save(admin.workspaceId, [{ code: 'S1', grade: 'B' }]);
    await page.submit('/edit', { markets: 'fr; de', doc_state: 'expired' });
    const { grade, markets, docState } = await skuByCode(admin, 'S1');
    assert.deepEqual([grade, markets, docState], ['B', ['FR', 'DE'], 'expired']);
  });

  it('withdraw a document, which is then no longer served, and erase it from packs', async () => {
    const admin = await server.workspace([skuWith('S1', [])]);
    await addDocuments(server, admin, [{ sku_code: 'S1', kind: 'doc', issued_at: '2027-01-01' }]);
    const site = await onWebsite(server, admin);
    const [{ fileKey, skuId }] = (await skuByCode(admin, 'S1')).documents;
    assert.equal((await admin.get(`/evidence-pack?sku=${skuId}`)).status, 200);
    const { headers } = await site.at('files', fileKey, 'view');
    assert.equal(headers.get('content-type'), 'application/pdf');
    assert.equal(headers.get('x-content-type-options'), 'nosniff');
    assert.match(headers.get('content-security-policy'), /^default-src 'none'/);
    assert.match((await (await skuPage(site, admin)).submit('/withdraw')).text, /Withdrawn/);
    assert.equal((await site.at('files', fileKey)).status, 404);
    const erased = await (await skuPage(site, admin)).submit('/erase');
    assert.match(erased.text, /Document erased from packs/);
    assert.doesNotMatch(erased.text, /Erase from packs/);
  });

  it("show an answer beside its limit, and keep the reviewer's name and last day", async () => {
    const { admin, request, read } = await answered({ heavy_metals: '12,5', comment: '<i>Fine' });
    const member = await server.member(admin.workspaceId, 'member');
    const site = await onWebsite(server, member);
    const page = await site.open((await site.at('review')).links[0]);
    assert.match(page.text, /12\.5 mg\/kg ?Limit: 100 mg\/kg, Article 5\(4\).*<i>Fine/);
    assert.equal((await page.submit('/accept', { validUntil: '2028-02-30' })).status, 400);
    assert.match((await page.submit('/accept', { validUntil: '2028-02-28' })).text, /accepted/);
    const { answer } = await read(request);
    assert.ok(answer.review.by.includes(member.email));
    assert.equal(answer.validUntil, '2028-02-28');
    assert.equal((await admin.get('/workspaces')).body.items[0].complianceLevel, 100);
  });

  it('let only an admin override, and only with a reason', async () => {
    const { admin, request, read } = await answered({ heavy_metals: '140' });
    const member = await onWebsite(server, await server.member(admin.workspaceId, 'member'));
    const asMember = await member.at('review', request.id);
    assert.equal((await asMember.submit('/accept')).status, 409);
    assert.equal((await asMember.submit('/accept', { override: 'yes', reason: 'So' })).status, 403);
    const page = await (await onWebsite(server, admin)).at('review', request.id);
    assert.match((await page.submit('/accept', { override: 'yes' })).text, /Give the reason/);
    await page.submit('/accept', { override: 'yes', reason: 'Recycled glass' });
    const { overridden, reason } = (await read(request)).answer.review;
    assert.deepEqual([overridden, reason], [true, 'Recycled glass']);
  });

  it('reject one part of an answer, and accept the rest', async () => {
    const { admin, url, requests } = await askedAboutRange(server, 3, ['heavy_metals']);
    await postAnswer(url, { part: [1, 2, 3], heavy_metals: '5' });
    const site = await onWebsite(server, admin);
    const pageOf = async (code) => site.at('review', (await requests()).get(code).id);
    await (await pageOf('CAP-2')).submit('/reject', { scope: 'one', reason: 'Another resin' });
    await (await pageOf('CAP-1')).submit('/accept');
    const statuses = [...(await requests())].sort().map(([, { answer }]) => answer.review.status);
    assert.deepEqual(statuses, ['accepted', 'rejected', 'accepted']);
  });

  it('record a statement that came by mail, and let the reviewer say what it covers', async () => {
    const { admin, ask, read } = await workspaceWithCap(server);
    const { body: request } = await ask();
    const form = await (await onWebsite(server, admin)).at('review', request.id);
    const refused = await form.submit('/by-mail', { heavy_metals: 'plenty' });
    assert.equal(refused.status, 400);
    assert.deepEqual(refused.form('/by-mail').values.heavy_metals, ['plenty']);

    const answer = await form.submit('/by-mail', {
      files: fileNamed('statement.pdf', fillerPdf()),
    });
    assert.ok((await read(request)).answer.enteredBy.includes(admin.email));
    await answer.submit('/accept', { covers: 'heavy_metals' });
    assert.equal((await skuByCode(admin, 'S1')).hasGaps, false);
  });

  it('accept a statement as showing nothing only when the reviewer says so', async () => {
    const { admin, request, read } = await answered({});
    const page = await (await onWebsite(server, admin)).at('review', request.id);
    for (const ticks of [{}, { covers: 'heavy_metals', coversNothing: 'yes' }])
      assert.match((await page.submit('/accept', ticks)).text, /Tick what the files show/);
    assert.equal((await read(request)).answer.review.status, 'pending');
    await page.submit('/accept', { coversNothing: 'yes' });
    assert.equal((await read(request)).answer.review.status, 'accepted');
    assert.equal((await skuByCode(admin, 'S1')).hasGaps, true);
  });

  it('resolve a result beyond a limit', async () => {
    const { admin } = await answered({ heavy_metals: '140' });
    const site = await onWebsite(server, admin);
    assert.ok((await site.at('review')).links.some((href) => href.endsWith('filter=beyond-limit')));
    const [{ id }] = (await skuByCode(admin, 'S1')).components[0].results;
    await (
      await skuPage(site, admin)
    ).submit(id, { kind: 'not_this_part', reason: 'Wrong sample' });
    assert.equal((await skuByCode(admin, 'S1')).beyondLimit, false);
  });

  it('confirm evidence after a change of material', async () => {
    const { admin, request, supplier } = await answered(
      { heavy_metals: '5' },
      { part: { partCode: null } },
    );
    const site = await onWebsite(server, admin);
    await (await site.at('review', request.id)).submit('/accept');
    const components = [cap(supplier, { partCode: null, material: 'Polypropylene' })];
    await server.save(admin.workspaceId, [{ code: 'S1', components }]);
    assert.equal((await skuByCode(admin, 'S1')).hasGaps, true);
    await (await skuPage(site, admin)).submit('/confirm');
    assert.equal((await skuByCode(admin, 'S1')).hasGaps, false);
  });

  it('take a suggested contact, change one, and merge two suppliers', async () => {
    const { admin, ask, supplierId } = await workspaceWithCap(server);
    const contact = { intent: 'refer', contactName: 'Lab', contactEmail: 'lab@capsula.example' };
    await postAnswer((await ask()).body.answerUrl, contact);
    await server.save(admin.workspaceId, [skuWith('S2', [cap({ name: 'Capsula' })])]);
    const site = await onWebsite(server, admin);
    assert.match((await site.at('suppliers')).text, /No email address.*Another contact/);
    const contacts = async () =>
      (await admin.all('/suppliers')).map(({ contactEmail, language }) => [contactEmail, language]);

    const taken = await (await site.at('suppliers', supplierId)).submit('/take-suggestion');
    assert.doesNotMatch(taken.text, /Another contact/);
    assert.equal((await taken.submit('/contact', { contactEmail: 'no address' })).status, 400);
    await taken.submit('/contact', { language: 'it' });
    const [{ id: twin }] = await admin.all('/suppliers');
    await (await site.at('suppliers', twin)).submit('/merge', { into: 'Capsula Srl' });
    assert.deepEqual(await contacts(), [['lab@capsula.example', 'it']]);
  });

  it('make, change and revoke a customer link', async () => {
    const admin = await server.workspace([skuWith('S1', []), skuWith('S2', [])]);
    const list = await (await onWebsite(server, admin)).at('links');
    assert.match((await list.submit('/links', { name: 'Shop', skuCodes: 'S9' })).text, /S9/);
    const page = await list.submit('/links', { name: 'Shop', skuCodes: 'S1' });
    await page.submit('/change', { skuCodes: 'S1\r\nS2\r\n' });
    const [{ url, skuCount }] = await admin.all('/links');
    assert.equal(skuCount, 2);
    await page.submit('/revoke');
    assert.equal((await openPage(url)).status, 404);
  });

  it('warn of a link whose SKU is beyond a limit, or has nothing to show', async () => {
    const { admin } = await answered({ heavy_metals: '140' }, { skus: 2 });
    await addDocuments(server, admin, [{ sku_code: 'S1', kind: 'doc', issued_at: '2027-01-01' }]);
    const list = await (await onWebsite(server, admin)).at('links');
    const { text } = await list.submit('/links', { name: 'Shop', skuCodes: 'S1\nS2' });
    assert.match(text, /beyond a limit of Article 5 for: S1, S2\./);
    assert.match(text, /finds no document in force for: S2\./);
  });
});
