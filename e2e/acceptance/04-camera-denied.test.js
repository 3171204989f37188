import { it } from 'node:test';
import { CAMERA_DENIED } from '../support/camera.js';
import { GTIN, JAR, TRAY } from '../support/documents.js';
import { button, describeInBrowser, screenshots, see } from '../support/index.js';

const field = (page) => page.getByLabel('SKU code or barcode');

describeInBrowser(
  'acceptance 4: camera permission denied',
  ({ server, open }) => {
    it('explains, leads to settings, and takes a typed code', async () => {
      const page = await open(await server.workspace([JAR]), { path: 'scan' });
      await see(page, 'The camera is needed to read the barcode');
      await screenshots(page, 'scan-denied', ['small', 'phone', 'tablet']);
      await button(page, 'Open settings').click();
      await see(page, 'open the site’s settings and allow the camera');

      await field(page).fill(' sku-1042 ');
      await button(page, 'Find the SKU').click();
      await page.getByRole('heading', { name: JAR.name }).waitFor();
    });

    it('takes one label after another from a keyboard scanner, and offers a choice', async () => {
      const user = await server.workspace([JAR, { ...TRAY, gtins: [GTIN] }]);
      const page = await open(user, { path: 'scan' });
      await field(page).focus();
      await page.keyboard.type('4006381333931\n');
      await see(page, 'Not in this workspace');
      await screenshots(page, 'scan-typed-miss', ['phone']);

      await page.keyboard.type(`]C101${GTIN}10LOT7\n`);
      await see(page, '2 SKUs have this label');
      await screenshots(page, 'scan-choice', ['phone']);
      await page.getByText(TRAY.name).click();
      await page.getByRole('heading', { name: TRAY.name }).waitFor();

      await button(page, 'Scan next').click();
      await field(page).and(page.locator(':focus')).waitFor();
      await page.keyboard.type(`${JAR.code}\n`);
      await page.getByRole('heading', { name: JAR.name }).waitFor();
    });
  },
  { args: CAMERA_DENIED },
);
