import assert from 'node:assert/strict';
import { it } from 'node:test';
import { addDocuments, pdfSaying } from '../server/testing/documents.js';
import { cameraShowing } from './support/camera.js';
import {
  declaration,
  documentRow,
  filesOnDevice,
  GTIN,
  inDialog,
  openDocument,
  receive,
  stock,
  untilNoFiles,
  TRAY,
  viewerPath,
} from './support/documents.js';
import {
  appInstalled,
  button,
  describeInBrowser,
  openTab,
  screenshots,
  see,
  signOut,
} from './support/index.js';

const FIRST = declaration('First issue', '2027-01-10');
const SECOND = declaration('Second issue', '2027-05-02');
const TRAY_DOSSIER = { sku_code: TRAY.code, kind: 'dossier', says: 'Tray drawings' };
// In full, because its start is also part of "1 of 2 SKUs are ready offline".
const BOTH_READY = '2 SKUs are ready to use with no signal.';

const contents = async (page) =>
  (await filesOnDevice(page))
    .filter((path) => !/\/(details|histories)\//.test(path))
    .map((path) => path.split('/').at(-1));

/** Makes the server drop the connection in the middle of a file. */
function cutHalfway({ url, socket }, reply) {
  if (!url.startsWith('/files/')) return;
  const write = reply.write.bind(reply);
  const sendHalf = (bytes) => write(bytes.subarray(0, bytes.length / 2), () => socket.destroy());
  // A large file is streamed, and a small one sent with the end.
  Object.assign(reply, { write: sendHalf, end: sendHalf });
}

async function keepWorkspace(page) {
  await page.getByRole('switch', { name: 'Keep the whole workspace offline' }).click();
  await see(page, /That is 2 documents, \d+ kB in all/);
  await screenshots(page, 'keep-ask', ['phone']);
  await inDialog(page, 'Download').click();
}

describeInBrowser(
  'documents offline',
  ({ server, open }) => {
    it('scans, reads and shares a SKU that was never opened, with no network', async () => {
      const { user } = await stock(server, [FIRST, TRAY_DOSSIER]);
      const online = await open(user, { path: 'storage', serviceWorkers: 'allow' });
      await keepWorkspace(online);
      await see(online, BOTH_READY);
      await screenshots(online, 'storage');
      await appInstalled(online);

      const device = online.context();
      await device.setOffline(true);
      await online.close();
      const page = await device.newPage();
      await page.goto('./scan');
      await documentRow(page, /Current as of .*On this device/).waitFor();
      await button(page, 'Read the declaration').click();
      await see(page, FIRST.says);
      await see(page, /^Current as of \d+ \w+ \d{4}/);
      await button(page, 'Share').click();
      await see(page, /there may be a newer version\. Last confirmed: \d+ \w+ \d{4}/);
      await screenshots(page, 'share-offline', ['phone']);
      assert.deepEqual(await receive(page, inDialog(page, 'Share anyway')), {
        name: 'SKU-1042_Declaration-of-Conformity_v1_de.pdf',
        bytes: await pdfSaying(FIRST.says),
      });
      await button(page, 'Back').click();
      await openTab(page, 'History');
      await see(page, 'Document filed');
    });

    it('names the SKU whose file the server has lost, and keeps the others', async () => {
      const lost = { ...FIRST, says: 'Lost issue' };
      const { user, sku } = await stock(server, [lost, TRAY_DOSSIER]);
      await server.context.files.remove(sku.documents[0].fileKey);
      const page = await open(user, { path: 'storage' });
      await keepWorkspace(page);
      await see(page, 'SKU-1042: The server has lost the stored file');
      await see(page, '1 of 2 SKUs');
      await screenshots(page, 'storage-lost', ['phone']);
    });

    it('resumes after a restart, picks up a new version, and is wiped at sign-out', async () => {
      const { user, sku } = await stock(server, [FIRST, TRAY_DOSSIER]);
      const firstKey = sku.documents[0].fileKey;
      const page = await open(user, { path: 'storage' });
      await page.route(`**/files/${firstKey}`, (route) => route.abort());
      await keepWorkspace(page);
      await see(page, '1 of 2 SKUs are ready offline');
      await button(page, 'Try again').waitFor();
      await screenshots(page, 'storage-interrupted', ['phone']);

      // The app is closed for each change, since an open one may act on it before the restart.
      await page.goto('about:blank');
      await page.unrouteAll();
      const fetched = [];
      page.on('request', (request) =>
        fetched.push(...(request.url().match(/(?<=\/files\/).*/) ?? [])),
      );
      await page.goto('./storage');
      await see(page, BOTH_READY);
      assert.deepEqual(fetched, [firstKey]);

      await page.goto('about:blank');
      await addDocuments(server, user, [SECOND]);
      await Promise.all([page.waitForResponse('**/files/*'), page.goto('./storage')]);
      await see(page, BOTH_READY);
      assert.ok((await contents(page)).includes(fetched[1]));

      await button(page, 'Back').click();
      await signOut(page);
      const isDetail = (path) => path.includes('/details/');
      assert.deepEqual(
        (await filesOnDevice(page)).filter((path) => !isDetail(path)),
        [],
      );
    });

    it('keeps a filter, and gives the space back when told to', async () => {
      const { user } = await stock(server, [FIRST, TRAY_DOSSIER]);
      const page = await open(user, { path: 'portfolio?show=doc-not-issued' });
      await button(page, 'Keep this filter offline').click();
      await see(page, 'Keep 1 SKU offline?');
      await inDialog(page, 'Download').click();
      await openTab(page, 'More');
      await page.getByRole('button', { name: 'Offline storage' }).click();
      await see(page, '1 SKU is ready to use with no signal.');
      assert.equal((await contents(page)).length, 1);

      await page.getByRole('button', { name: /^Stop keeping offline: DoC missing/ }).click();
      await page.getByText(/^1 file/).waitFor({ state: 'detached' });
      await untilNoFiles(page);
    });

    it('leaves nothing that opens when a download is cut halfway', async () => {
      const { user, sku } = await stock(server, [FIRST]);
      const http = server.app.server.prependListener('request', cutHalfway);
      const page = await open(user, { path: viewerPath(sku, sku.documents[0]) });
      await see(page, 'The file didn’t download');
      http.off('request', cutHalfway);
      await screenshots(page, 'viewer-failed', ['phone']);
      const isDetail = (path) => path.includes('/details/');
      assert.deepEqual(
        (await filesOnDevice(page)).filter((path) => !isDetail(path)),
        [],
      );

      await page.context().setOffline(true);
      await button(page, 'Try again').click();
      await see(page, 'Not on this device');
      await page.context().setOffline(false);
      await see(page, FIRST.says);
    });

    it('refreshes a token that has expired by the time of the download', async () => {
      const { user, sku } = await stock(server, [FIRST]);
      const page = await open(user, { path: `sku/${sku.id}` });
      const statuses = [];
      page.on(
        'response',
        (reply) => reply.url().includes('/files/') && statuses.push(reply.status()),
      );
      await page.route(
        '**/files/*',
        async (route) => {
          await server.anyone.post('/sandbox/faults', { expireTokens: true });
          await route.continue();
        },
        { times: 1 },
      );
      await openDocument(page, 'Version 1');
      await see(page, FIRST.says);
      assert.deepEqual(statuses, [401, 200]);
    });
  },
  { args: await cameraShowing('ean13', GTIN.slice(1)) },
);
