import assert from 'node:assert/strict';
import { it } from 'node:test';
import { capRow, companyWith } from '../testing/evidence.js';
import { useServer } from '../testing/server.js';
import { describeOnBoth } from '../testing/storage.js';
import { mergeSuppliers } from './merge-suppliers.js';

const OLD = { supplier: 'Nordpack', supplier_email: 'old@nordpack.example' };
const NEW = { supplier: 'Nordpack GmbH & Co. KG', supplier_email: 'new@nordpack.example' };
const sheet = (supplier) => [
  capRow('CODED', supplier),
  capRow('UNCODED', { ...supplier, part_code: '' }),
];

describeOnBoth('two names of one supplier', (engine) => {
  const server = useServer({ engine });
  const merge = ({ workspaceId }, from, into) =>
    mergeSuppliers(server.context, workspaceId, { from: from.supplier, into: into.supplier });

  it('are pointed out by the import, and a merge either way keeps the evidence', async () => {
    for (const [from, into] of [
      [OLD, NEW],
      [NEW, OLD],
    ]) {
      const company = await companyWith(
        server,
        ...sheet(OLD),
        capRow('PACK', { ...OLD, part_code: 'C-2' }),
      );
      await company.file(
        { sku_code: 'CODED, UNCODED', component: 'Cap', kind: 'substance' },
        { sku_code: 'PACK', kind: 'substance' },
      );
      const { notices } = await company.load(
        ...sheet(NEW),
        capRow('PACK', { ...NEW, part_code: 'C-2' }),
      );
      assert.match(notices.join(), /"Nordpack GmbH & Co. KG" beside "Nordpack"/);
      assert.equal(await company.level(), 0);
      await merge(company, from, into);
      assert.equal(await company.level(), 100);

      assert.equal((await company.load(...sheet(from))).unchanged, 2);
      const suppliers = await company.admin.all('/suppliers');
      assert.deepEqual(
        suppliers.map(({ name, contactEmail }) => [name, contactEmail]),
        [[into.supplier, into.supplier_email]],
      );
      await assert.rejects(merge(company, from, into), { code: 'same_supplier' });
    }
  });

  it('keep the requests of both, and a failing result of either', async () => {
    const company = await companyWith(
      server,
      capRow('A', { ...OLD, heavy_metals: '140' }),
      capRow('B', NEW),
    );
    await company.admin.post('/supplier-requests/campaign', {});
    await assert.rejects(merge(company, OLD, { supplier: 'Nobody' }), { code: 'not_found' });
    await merge(company, OLD, NEW);
    const { requests, beyondLimit } = await company.sku('B');
    assert.deepEqual(
      [beyondLimit, ...requests.map(({ contactEmail }) => contactEmail)],
      [true, NEW.supplier_email, NEW.supplier_email],
    );
    assert.equal((await company.admin.all('/suppliers'))[0].waitingCount, 1);
  });
});
