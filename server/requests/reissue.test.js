import assert from 'node:assert/strict';
import { it } from 'node:test';
import { removeMember } from '../accounts/users.js';
import { importSuppliers } from '../suppliers/import-suppliers.js';
import { addDocuments } from '../testing/documents.js';
import {
  cap,
  openPage,
  postAnswer,
  skuWith,
  useMailingServer,
  workspaceWithCap,
} from '../testing/requests.js';
import { QUIET_DAY } from '../testing/server.js';
import { describeOnBoth } from '../testing/storage.js';
import { fileWith } from '../testing/table-files.js';

describeOnBoth('an open request', (engine) => {
  const server = useMailingServer({ engine });

  async function asked(role) {
    await server.setClock(QUIET_DAY);
    const company = await workspaceWithCap(server);
    const author = role ? await server.member(company.admin.workspaceId, role) : company.admin;
    const { body: request } = await company.ask({}, author);
    await server.mailsTo(company.address);
    return { ...company, author, request, workspaceId: company.admin.workspaceId };
  }

  it('can be sent again, a few times a day', async () => {
    const { admin, address, request } = await asked();
    async function resend() {
      await server.mailsTo(address);
      return (await admin.post(`/supplier-requests/${request.id}/resend`)).status;
    }
    assert.deepEqual(
      [await resend(), await resend(), await resend(), await resend()],
      [200, 200, 200, 429],
    );
    const mails = await server.mailsTo(address);
    assert.deepEqual(
      mails.map(({ text }) => text.includes(request.answerUrl)),
      Array(4).fill(true),
    );
    await admin.post(`/supplier-requests/${request.id}/cancel`);
    assert.equal(await resend(), 409);
  });

  it('goes to a corrected address under a new link, with its reminders', async () => {
    const { address, request, read, workspaceId } = await asked();
    const corrected = `new-${address}`;
    const rows = [{ supplier: 'capsula srl', supplier_email: corrected }];
    await importSuppliers(server.context, workspaceId, { rows }, { dryRun: true });
    assert.equal((await openPage(request.answerUrl)).status, 200);
    assert.equal((await importSuppliers(server.context, workspaceId, { rows })).updated, 1);
    await server.mailsTo(corrected);
    await server.setClock('2027-06-23T10:00:00Z');
    const { answerUrl, contactEmail } = await read(request);
    assert.deepEqual([(await openPage(request.answerUrl)).status, contactEmail], [404, corrected]);
    assert.deepEqual(
      (await server.mailsTo(corrected)).map(({ text }) => text.includes(answerUrl)),
      [true, true],
    );
    assert.equal((await server.mailsTo(address)).length, 1);
  });

  it('goes to an admin when its author leaves, under a new link', async () => {
    const { admin, author, address, request, read, workspaceId } = await asked('member');
    await removeMember(server.context, { workspaceId, email: author.email });
    assert.equal((await postAnswer(request.answerUrl, { heavy_metals: '1' })).status, 404);
    const [, mail] = await server.mailsTo(address);
    const { answerUrl, authorId } = await read(request);
    assert.deepEqual([mail.replyTo.value[0].address, authorId], [admin.email, admin.user.id]);
    assert.ok(mail.text.includes(answerUrl) && mail.text.includes('no longer works'));
    await postAnswer(answerUrl, { heavy_metals: '500' });
    assert.match((await admin.all('/notifications'))[0].body, /does not show conformity/);
  });

  it('gets a new link when an admin leaves, who could see it, but not when a member does', async () => {
    const { request, workspaceId } = await asked();
    const statuses = [];
    for (const role of ['member', 'admin']) {
      await removeMember(server.context, {
        workspaceId,
        email: (await server.member(workspaceId, role)).email,
      });
      statuses.push((await openPage(request.answerUrl)).status);
    }
    assert.deepEqual(statuses, [200, 404]);
  });

  it('is answered by evidence that comes another way, and says how', async () => {
    const results = { measures: { heavy_metals: { value: 3, belowLimit: false } } };
    const ways = {
      document: ({ admin }) =>
        addDocuments(server, admin, [{ supplier: 'Capsula Srl', kind: 'substance' }]),
      result: ({ workspaceId, supplier }) =>
        server.save(workspaceId, [skuWith('S1', [cap(supplier, { results })])]),
    };
    for (const [how, supply] of Object.entries(ways)) {
      const company = await asked();
      await supply(company);
      const { state, suppliedBy, answer } = await company.read(company.request);
      assert.deepEqual([state, suppliedBy, answer], ['answered', how, null]);
    }
  });

  it('still takes a failing value from a form that was open when it was settled', async () => {
    const { admin, request, read } = await asked();
    await addDocuments(server, admin, [{ supplier: 'Capsula Srl', kind: 'substance' }]);
    assert.equal((await postAnswer(request.answerUrl, { heavy_metals: '180' })).status, 303);
    assert.equal((await read(request)).answer.flags[0].value, 180);
    assert.equal((await admin.all('/skus'))[0].beyondLimit, true);
  });
});

describeOnBoth('an address that a command corrects', (engine) => {
  const server = useMailingServer({ engine, now: null });

  it("gets the request from the server, with the server's address in it", async () => {
    const { admin, address, ask } = await workspaceWithCap(server);
    await ask();
    const file = fileWith(`Supplier;Supplier Email\nCapsula Srl;new-${address}\n`);
    const { json } = await server.command([
      'import',
      'suppliers',
      file,
      '--workspace',
      admin.workspaceId,
      '--json',
    ]);
    assert.deepEqual(json, { created: 0, updated: 1, unchanged: 0 });
    assert.ok((await server.mailsTo(`new-${address}`))[0].text.includes(`${server.url}/answer/`));
  });
});
