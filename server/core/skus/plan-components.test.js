import assert from 'node:assert/strict';
import { it } from 'node:test';
import { acceptAnswer } from '../../requests/review.js';
import { skuByCode } from '../../testing/documents.js';
import { cap, postAnswer, skuWith, workspaceWithCap } from '../../testing/requests.js';
import { useServer } from '../../testing/server.js';
import { describeOnBoth } from '../../testing/storage.js';

describeOnBoth("changing a component's supplier", (engine) => {
  const server = useServer({ engine });
  const other = { name: 'Other Caps' };

  async function withAcceptedAnswer(part) {
    const { admin, supplier, ask } = await workspaceWithCap(server, { part });
    const { body: request } = await ask();
    await postAnswer(request.answerUrl, { heavy_metals: '12' });
    await acceptAnswer(server.context, request.id);
    async function capAfter(component) {
      await server.save(admin.workspaceId, [skuWith('S1', [component])]);
      const { components } = await skuByCode(admin, 'S1');
      assert.deepEqual(
        components.map(({ id }) => id),
        [request.componentId],
      );
      return [components[0].missingFields, components[0].supplied.length];
    }
    return { admin, supplier, request, capAfter };
  }

  it('reopens the gap that the last supplier closed, and keeps the history', async () => {
    const part = { partCode: null };
    const { admin, supplier, request, capAfter } = await withAcceptedAnswer(part);
    assert.deepEqual(await capAfter(cap(supplier, part)), [[], 1]);
    assert.deepEqual(await capAfter(cap(other, part)), [['heavy_metals'], 0]);
    const again = await server.save(admin.workspaceId, [skuWith('S1', [cap(other, part)])]);
    assert.equal(again.unchanged, 1);
    const history = await admin.all(`/skus/${request.skuId}/history`);
    assert.ok(history.some(({ kind }) => kind === 'answer_accepted'));
  });

  it('does so too from a file with no columns for part codes and gaps', async () => {
    const { supplier, capAfter } = await withAcceptedAnswer();
    assert.deepEqual(await capAfter({ name: 'Cap', supplier: other }), [['heavy_metals'], 0]);
    assert.deepEqual(await capAfter({ name: 'Cap', supplier }), [[], 1]);
  });
});
