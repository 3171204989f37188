import assert from 'node:assert/strict';
import { it } from 'node:test';
import { cameraShowing } from '../support/camera.js';
import { GTIN, JAR, TRAY } from '../support/documents.js';
import { button, describeInBrowser, see } from '../support/index.js';

const LABELS = [
  ['QR code', 'qrcode', 'SKU-1042'],
  ['EAN-13', 'ean13', GTIN.slice(1)],
  ['GS1 DataBar', 'databaromni', `(01)${GTIN}`],
  ['GS1 DataMatrix', 'gs1datamatrix', `(01)${GTIN}(10)LOT7(21)A12`],
];

for (const [name, bcid, text] of LABELS) {
  describeInBrowser(
    `acceptance 2: scan a known SKU, by its ${name}`,
    ({ server, open }) => {
      it('opens the SKU once, so that Back leads to where the scan began', async () => {
        const page = await open(await server.workspace([JAR, TRAY]), { path: 'portfolio' });
        await see(page, TRAY.name);
        await button(page, 'Scan a label').first().click();
        await page.getByTestId('sku-summary').waitFor();
        await page.getByRole('heading', { name: JAR.name }).waitFor();
        assert.equal(await page.locator('video').count(), 0);

        await button(page, 'Back').click();
        await see(page, TRAY.name);
      });
    },
    { args: await cameraShowing(bcid, text) },
  );
}
