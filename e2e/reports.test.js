import assert from 'node:assert/strict';
import { it } from 'node:test';
import { importVolumes } from '../server/imports/import-volumes.js';
import { csvFile } from '../server/testing/table-files.js';
import { receive } from './support/documents.js';
import { button, describeInBrowser, screenshots, see } from './support/index.js';

const jar = { name: 'Jar', materialCategory: 1, weightG: 150 };

describeInBrowser('reports', ({ server, open }) => {
  it('shows an EPR table with what it omits, and shares the file', async () => {
    const user = await server.workspace(
      ['SOLD', 'UNCOUNTED'].map((code) => ({
        code,
        name: code,
        markets: ['DE'],
        components: [jar],
      })),
    );
    const volumes = await csvFile('sku_code,market,year,units\nSOLD,DE,2026,1000');
    await importVolumes(server.context, user.workspaceId, { path: volumes });
    const page = await open(user, { path: 'reports' });
    await button(page, 'Open: EPR DE 2026').click();
    await see(page, '150 kg');
    await see(page, 'UNCOUNTED');
    await screenshots(page, 'reports');
    const { name } = await receive(page, button(page, 'Share: EPR DE 2026'));
    assert.equal(name, 'EPR_DE_2026.csv');
  });
});
