import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { addDocuments, skuByCode } from '../testing/documents.js';
import { useServer } from '../testing/server.js';
import { csvFile, fileWith, workbookWith } from '../testing/table-files.js';
import { importSkus } from './import-skus.js';

describe('rows that contradict each other', () => {
  const server = useServer();
  const load = async (path) =>
    importSkus(server.context, (await server.workspace()).workspaceId, { path });
  const parts = (...lines) =>
    load(csvFile('sku_code,sku_name,component,material,supplier,part_code', ...lines));

  it('are refused when one part code stands for unlike things', async () => {
    await assert.rejects(
      parts('A,a,Cap,PP,Acme,999', 'B,b,Lid,PP,Acme,C-2', 'C,c,Box,Board,ACME,999'),
      /Row 4, part_code: "999" stands for "Box \(Board\)" here, and for "Cap \(PP\)" in row 2/,
    );
  });

  it("pass for a part with several names or materials, or another supplier's code", async () => {
    const pouch = ['A,a,Pouch,PET,Acme,1', 'B,b,Bag,PE,Acme,1', 'A,a,Pouch,PE,Acme,1'];
    assert.equal((await parts(...pouch, 'C,c,Box,Board,Bolt,1')).created, 3);
  });

  it('no longer share evidence once a stored code turns out to be a placeholder', async () => {
    const pack = (code, name, material) => ({
      ...{ code, name: code, foodContact: false },
      components: [{ name, material, partCode: 'false', supplier: { name: 'Acme' } }],
    });
    const user = await server.workspace([
      pack('A', 'Cap', 'PP'),
      pack('B', 'Box', 'Board'),
      pack('C', 'Tin', 'Steel'),
    ]);
    await addDocuments(server, user, [
      { sku_code: 'A', component: 'Cap', kind: 'substance' },
      { sku_code: 'C', kind: 'substance' },
    ]);
    const gapsOf = async (code) => (await skuByCode(user, code)).components[0].missingFields;
    assert.deepEqual(await gapsOf('B'), []);
    const lines = ['A,Cap,PP,Acme,FALSE', 'B,Box,Board,Acme,FALSE', 'C,Tin,Steel,Acme,FALSE'];
    const path = csvFile('sku_code,component,material,supplier,part_code', ...lines);
    const { notices } = await importSkus(server.context, user.workspaceId, { path });
    assert.deepEqual([await gapsOf('B'), await gapsOf('C')], [['heavy_metals'], []]);
    assert.match(notices.join(), /Box in B/);
    assert.doesNotMatch(notices.join(), /EPR/);
  });

  it("are refused when a SKU's total stands among its components", async () => {
    await assert.rejects(parts('A,a,Jar,Glass', 'A,a,Summe'), /Row 3, component.*row of totals/);
  });

  it('are refused when one weight is merged over rows of a SKU that have no shares', async () => {
    const row = (cells) =>
      `<row>${cells
        .split(',')
        .map((text) => `<c t="str"><v>${text}</v></c>`)
        .join('')}</row>`;
    async function merged(...lines) {
      const rows = ['sku_code,sku_name,component,weight_g,weight_share', ...lines].map(row);
      return load(fileWith(await workbookWith(`${rows.join('')}<mergeCell ref="D2:D3"/>`)));
    }
    await assert.rejects(merged('A,a,Pouch,10', 'A,a,Pouch'), /Row 3, weight_g.*D2:D3/);
    await assert.rejects(merged('A,a,Pouch,10,100', ',,Pouch,,100'), /D2:D3/);
    assert.equal((await merged('A,a,Pouch,10,60', 'A,a,Pouch,,40')).created, 1);
    assert.equal((await merged('A,a,Cap,10', 'B,b,Cap')).created, 2);
  });
});
