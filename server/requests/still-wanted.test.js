import assert from 'node:assert/strict';
import { it } from 'node:test';
import { addDocuments } from '../testing/documents.js';
import { workspaceWithCap } from '../testing/requests.js';
import { useServer } from '../testing/server.js';
import { describeOnBoth } from '../testing/storage.js';

describeOnBoth('a request about a part with no gap', (engine) => {
  const server = useServer({ engine });
  const declare = (admin, more) =>
    addDocuments(server, admin, [
      { sku_code: 'S1', kind: 'substance', component: 'Cap', issued_at: '2027-01-04', ...more },
    ]);

  it('is wanted while the evidence is lapsing, and no longer once that is renewed', async () => {
    const { admin, ask, read } = await workspaceWithCap(server);
    await declare(admin, { valid_until: '2027-06-30' });
    const { body: request } = await ask();
    assert.equal(request.gapOpen, true);
    await declare(admin, { issued_at: '2027-06-14', says: 'Renewed' });
    assert.equal((await read(request)).gapOpen, false);
  });

  it('is wanted for a field that was never owed, until it is closed', async () => {
    const { admin, ask, read } = await workspaceWithCap(server);
    await declare(admin);
    const { body: request } = await ask({ fields: ['weight'] });
    assert.equal(request.gapOpen, true);
    await admin.post(`/supplier-requests/${request.id}/cancel`, {});
    assert.equal((await read(request)).gapOpen, false);
  });
});
