import { it } from 'node:test';
import { cameraShowing } from '../support/camera.js';
import { JAR, TRAY } from '../support/documents.js';
import { button, describeInBrowser, screenshots, see } from '../support/index.js';

// The suite fails on any call to another host, so this also shows that the address isn't opened.
const ADDRESS = 'https://passports.example/p/4711';

describeInBrowser(
  'acceptance 3: scan an unknown code',
  ({ server, open }) => {
    it('says so with what was read, and a retry finds a SKU that was added since', async () => {
      const user = await server.workspace([JAR]);
      const page = await open(user, { path: 'scan' });
      await see(page, 'Not in this workspace');
      await see(page, ADDRESS);
      await screenshots(page, 'scan-missed');

      await server.save(user.workspaceId, [{ ...TRAY, qrPayload: ADDRESS }]);
      await button(page, 'Try again').click();
      await page.getByRole('heading', { name: TRAY.name }).waitFor();
    });
  },
  { args: await cameraShowing('qrcode', ADDRESS) },
);
