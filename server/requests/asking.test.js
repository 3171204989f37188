import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isUniqueViolation } from '../platform/db/helpers.js';
import { addDocuments, skuByCode } from '../testing/documents.js';
import { linkIn } from '../testing/mail-server.js';
import {
  askedAboutRange,
  cap,
  newSupplier,
  openPage,
  postAnswer,
  skuWith,
  useMailingServer,
  workspaceWithCap,
} from '../testing/requests.js';
import { describeOnBoth } from '../testing/storage.js';

describeOnBoth('asking a supplier', (engine) => {
  const server = useMailingServer({ engine });

  test('the mail names buyer, part, need, date and law, and replies go to the author', async () => {
    const { admin, address, ask, read } = await workspaceWithCap(server, { skus: 3 });
    const { status, body } = await ask({ message: 'For our audit.' });
    assert.equal(status, 201);
    assert.deepEqual(
      [body.state, body.fields, body.affectedCount, body.answer],
      ['sent', ['heavy_metals'], 3, null],
    );
    assert.equal(Date.parse(body.dueAt) - Date.parse(body.sentAt), 14 * 86_400_000);

    const [mail] = await server.mailsTo(address);
    for (const words of [
      'Larkfield Foods',
      'Cap',
      'C-28',
      'heavy metals',
      '29 June 2027',
      'Article 16',
      'For our audit.',
    ]) {
      assert.ok(mail.text.includes(words) && mail.html.includes(words), words);
    }
    assert.equal(mail.replyTo.value[0].address, admin.email);
    assert.equal(linkIn(mail), body.answerUrl);
    assert.equal((await read(body)).delivery, 'sent');
  });

  test('a shared part is asked about once, for all that any of its SKUs lacks', async () => {
    const { admin, supplier, ask } = await workspaceWithCap(server);
    await server.save(admin.workspaceId, [
      skuWith('S2', [cap(supplier, { missingFields: ['pfas'] })]),
    ]);
    const { body: first } = await ask();
    assert.deepEqual(first.fields, ['heavy_metals', 'pfas']);

    const other = await skuByCode(admin, 'S2');
    assert.deepEqual(
      other.requests.map(({ id }) => id),
      [first.id],
    );
    const { status, body } = await ask({ componentId: other.components[0].id });
    assert.deepEqual(
      [status, body.message, body.requestId],
      [409, 'A request is already open', first.id],
    );
  });

  test('fifty simultaneous sends make one request and one mail', async () => {
    const { admin, address, ask } = await workspaceWithCap(server);
    const statuses = (await Promise.all(Array.from({ length: 50 }, () => ask()))).map(
      ({ status }) => status,
    );
    assert.deepEqual(statuses.sort(), [201, ...Array(49).fill(409)]);
    assert.equal((await admin.all('/supplier-requests')).length, 1);
    assert.equal((await server.mailsTo(address)).length, 1);
  });

  test('the database itself refuses a second open request', async () => {
    const { body } = await (await workspaceWithCap(server)).ask();
    const { db } = server.context;
    const row = await db
      .selectFrom('requests')
      .selectAll()
      .where('id', '=', body.id)
      .executeTakeFirst();
    await assert.rejects(
      db
        .insertInto('requests')
        .values({ ...row, id: 'twin' })
        .execute(),
      isUniqueViolation,
    );
  });

  test('a retry with the same id sends nothing more, and shows no stranger the request', async () => {
    const { address, ask } = await workspaceWithCap(server);
    const replies = await Promise.all([1, 2, 3].map(() => ask({ id: 'lost-reply' })));
    assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 200, 201]);
    assert.ok(replies.every(({ body }) => body.id === 'lost-reply'));
    assert.equal((await server.mailsTo(address)).length, 1);

    const stranger = await workspaceWithCap(server);
    assert.equal((await stranger.ask({ id: 'lost-reply' })).body.code, 'id_in_use');
    assert.equal((await stranger.admin.get('/supplier-requests/lost-reply')).status, 404);
    assert.equal((await stranger.admin.post('/supplier-requests/lost-reply/cancel')).status, 404);
  });

  test('what cannot be asked is refused, with the cause', async () => {
    const { ask } = await workspaceWithCap(server);
    const stranger = await workspaceWithCap(server, { supplier: { name: 'Silent Ltd' } });
    const complete = await workspaceWithCap(server, { part: { missingFields: [] } });
    await addDocuments(server, complete.admin, [{ sku_code: 'S1', kind: 'substance' }]);
    const refusals = [
      [await stranger.ask(), 400, 'no_address'],
      [await complete.ask(), 400, 'no_gap'],
      [await ask({ fields: ['colour'] }), 400, 'not_missing'],
      [await ask({ message: 'x'.repeat(1001) }), 400, 'bad_input'],
      [await ask({ supplierId: complete.supplierId }), 404, 'not_found'],
    ];
    for (const [{ status, body }, ...expected] of refusals)
      assert.deepEqual([status, body.code], expected);
    assert.equal((await ask({ message: 'é'.repeat(1000) })).status, 201);
  });

  test('viewers only read, and only the author and admins see the link', async () => {
    const { admin, supplierId, ask } = await workspaceWithCap(server);
    const [viewer, author, colleague] = await Promise.all(
      ['viewer', 'member', 'member'].map((role) => server.member(admin.workspaceId, role)),
    );
    assert.equal((await ask({}, viewer)).status, 403);
    assert.equal((await viewer.post('/supplier-requests/batch', { supplierId })).status, 403);
    const { body } = await ask({}, author);
    assert.equal((await viewer.post(`/supplier-requests/${body.id}/cancel`)).status, 403);
    for (const [user, sees] of [
      [author, true],
      [admin, true],
      [colleague, false],
      [viewer, false],
    ]) {
      for (const path of [
        '/supplier-requests',
        `/supplier-requests/${body.id}`,
        `/skus/${body.skuId}`,
      ]) {
        assert.equal(
          JSON.stringify((await user.get(path)).body).includes(body.answerUrl),
          sees,
          path,
        );
      }
    }
  });

  test('a batch asks for each part not yet asked about, in one mail with one link', async () => {
    const { admin, supplier, supplierId, address, ask } = await workspaceWithCap(server);
    const parts = ['L-1', 'L-2', 'L-2'].map((partCode) => cap(supplier, { name: 'Lid', partCode }));
    const foreign = cap(newSupplier({ name: 'Other' }));
    await server.save(admin.workspaceId, [
      skuWith('S2', [...parts, foreign]),
      skuWith('S3', parts),
    ]);
    await ask();
    assert.equal((await admin.get(`/suppliers/${supplierId}/owed`)).body.partCount, 2);

    const batch = (id) => admin.post('/supplier-requests/batch', { supplierId, id });
    const { status, body } = await batch('round-1');
    assert.deepEqual([status, body.items.map(({ partCode }) => partCode)], [201, ['L-1', 'L-2']]);
    assert.equal(new Set(body.items.map(({ answerUrl }) => answerUrl)).size, 1);
    assert.deepEqual([(await batch('round-1')).status, (await batch()).status], [200, 409]);
    assert.equal((await server.mailsTo(address)).length, 2);
  });

  test('cancelling tells the supplier, closes the page and allows asking again', async () => {
    const { admin, address, ask } = await workspaceWithCap(server);
    const { body } = await ask();
    await server.mailsTo(address);
    const cancel = () => admin.post(`/supplier-requests/${body.id}/cancel`);
    assert.equal((await cancel()).body.state, 'cancelled');
    assert.equal((await cancel()).status, 409);
    assert.match((await server.mailsTo(address))[1].subject, /^Cancelled/);
    assert.match((await openPage(body.answerUrl)).body, /was cancelled/);
    assert.equal((await postAnswer(body.answerUrl, { heavy_metals: '1' })).status, 409);
    assert.equal((await ask()).status, 201);
  });

  test("a range's mail has its link above the list of parts, and one act cancels it all", async () => {
    const { admin, address, requests } = await askedAboutRange(server, 12, ['pfas']);
    assert.match((await server.mailsTo(address))[0].text, /PFAS: 12 parts[^]*\/answer\/[^]*CAP-12/);
    const { id } = (await requests()).get('CAP-1');
    assert.equal((await admin.get(`/supplier-requests/${id}`)).body.othersOpenInMail, 11);
    await admin.post(`/supplier-requests/${id}/cancel?wholeMail=true`);
    assert.deepEqual(await admin.all('/supplier-requests?state=open'), []);
    assert.equal((await server.mailsTo(address)).length, 2);
  });

  test('a cancel racing an answer ends in one state', async () => {
    const { admin, ask, read } = await workspaceWithCap(server);
    for (let round = 0; round < 10; round += 1) {
      const { body } = await ask();
      const answering = postAnswer(body.answerUrl, { heavy_metals: '1' });
      // A few reads give the answer a growing head start, so that each side wins some rounds.
      for (let reads = 0; reads < round; reads += 1) await read(body);
      const [cancel, answer] = await Promise.all([
        admin.post(`/supplier-requests/${body.id}/cancel`),
        answering,
      ]);
      const after = await read(body);
      assert.deepEqual(
        [cancel.status, answer.status, Boolean(after.answer)],
        { cancelled: [200, 409, false], answered: [409, 303, true] }[after.state],
      );
    }
  });

  test('the list pages, filters by state and searches without accents', async () => {
    const supplier = newSupplier({ name: 'Müller Verpackung' });
    const parts = ['A_1', 'AB1', 'C-3'].map((partCode) => cap(supplier, { partCode }));
    const admin = await server.workspace([skuWith('S1', parts)]);
    const [{ id: supplierId }] = await admin.all('/suppliers');
    const { body } = await admin.post('/supplier-requests/batch', { supplierId });
    await admin.post(`/supplier-requests/${body.items[2].id}/cancel`);
    const codes = async (query) =>
      (await admin.all(`/supplier-requests?limit=1&${query}`))
        .map(({ partCode }) => partCode)
        .sort();
    assert.deepEqual(await codes('search=MULLER cap'), ['AB1', 'A_1', 'C-3']);
    assert.deepEqual(await codes('search=a_1'), ['A_1']);
    assert.deepEqual(await codes('state=open'), ['AB1', 'A_1']);
    assert.deepEqual(await codes('state=cancelled'), ['C-3']);
  });

  test('markup and line breaks stay text in headers, mail and page', async () => {
    const hostile =
      '<img src=x>\r\nBcc: spy@example.com\r\n\r\n{{buyer}} $t(common:errors.internal)';
    const supplier = newSupplier({ name: hostile });
    const { ask } = await workspaceWithCap(server, {
      supplier,
      part: { name: hostile, missingFields: [hostile] },
    });
    const { body } = await ask({ message: hostile });
    await server.mailsTo(supplier.contactEmail);
    const draft = {
      other_7: `</textarea>${hostile}`,
      name: `"${hostile}`,
      email: supplier.contactEmail,
      comment: hostile,
    };
    await postAnswer(body.answerUrl, { ...draft, intent: 'save' });
    const page = (await openPage(body.answerUrl)).body;
    assert.equal((await postAnswer(body.answerUrl, draft)).status, 303);

    const mails = await server.mailsTo(supplier.contactEmail);
    assert.equal(mails.length, 2);
    for (const mail of mails) {
      assert.deepEqual(
        [mail.recipients, mail.headers.has('bcc')],
        [[supplier.contactEmail], false],
      );
      assert.ok(mail.text.includes('{{buyer}} $t(common:errors.internal)'));
    }
    for (const html of [page, ...mails.map((mail) => mail.html)]) {
      assert.ok(html.includes('&lt;img src=x&gt;') && !html.includes('<img'));
    }
  });
});
