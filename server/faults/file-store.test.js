import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer, request } from 'node:http';
import path from 'node:path';
import { pipeline } from 'node:stream';
import { after, before, describe, it } from 'node:test';
import { fillerPdf, holderOf, uploadForm } from '../testing/backoffice.js';
import { createBucket, needsS3 } from '../testing/bucket.js';
import { runCommand, spawnServer } from '../testing/command.js';
import { sha256Of, startBystander, workspaceUnderLoad } from '../testing/load.js';
import { storageFor } from '../testing/storage.js';

// More than the sockets between the store and a reader can buffer.
const LARGE_BYTES = 40_000_000;
// A smaller file is read whole before its reply begins.
const STREAMED_BYTES = 300_000;
const OPEN_DOWNLOADS = 60;

/** Stands before the store. It refuses every other upload, and can hold or drop downloads. */
async function startMoodyStore(target) {
  const store = { refusals: 0, ranges: 0, holdsDownloads: false };
  let refusesNext = true;
  const server = createServer((incoming, outgoing) => {
    const { method, url, headers } = incoming;
    if (headers.range) store.ranges += 1;
    if (method === 'PUT' && !(refusesNext = !refusesNext)) {
      store.refusals += 1;
      const refuse = () => outgoing.writeHead(503).end('<Error><Code>SlowDown</Code></Error>');
      return incoming.resume().on('end', refuse);
    }
    const onward = request(target + url, { method, headers }, (reply) => {
      outgoing.writeHead(reply.statusCode, reply.headers);
      if (!store.holdsDownloads) return pipeline(reply, outgoing, () => {});
      reply.once('data', (chunk) => outgoing.write(chunk.subarray(0, 100)) && reply.destroy());
    });
    pipeline(incoming, onward, () => {});
  });
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');
  const url = `http://127.0.0.1:${server.address().port}`;
  return Object.assign(store, { url, dropConnections: () => server.closeAllConnections() });
}

describe('an S3 store', needsS3(), () => {
  let bystander, store, env, server, workspace;

  async function upload(bytes) {
    const pdf = fillerPdf(bytes);
    const form = uploadForm({ sku_code: 'S1', kind: 'dossier' }, pdf);
    const { status } = await holderOf(server, workspace.key).post('/documents', form);
    assert.ok(status < 400, server.output());
    return sha256Of(pdf);
  }
  const download = (fileKey) =>
    fetch(`${server.url}/files/${fileKey}`, { headers: workspace.admin.headers() });
  const hashOf = async (response) => sha256Of(Buffer.from(await response.arrayBuffer()));

  before(async () => {
    const bucket = await createBucket();
    bystander = await startBystander();
    workspace = await workspaceUnderLoad(bystander);
    store = await startMoodyStore(bucket.AWS_ENDPOINT_URL);
    env = { ...bystander.env, ...bucket, AWS_ENDPOINT_URL: store.url };
    server = await spawnServer({ env });
  });
  after(async () => {
    await server.stop('SIGKILL');
    await bystander.close();
    store.dropConnections();
  });

  it('that says SlowDown fails no upload and no restore', async (test) => {
    const fileKey = await upload();
    assert.equal(await hashOf(await download(fileKey)), fileKey);
    const empty = await storageFor(test);
    const file = path.join(empty.DATA_DIR, 'backup.zip');
    assert.equal((await runCommand(['backup', file], { env })).code, 0);
    const copy = { ...env, ...empty, FILES_URL: `${env.FILES_URL}-copy` };
    const { code, stderr } = await runCommand(['restore', file], { env: copy });
    assert.deepEqual([code, stderr, store.refusals], [0, '', 2]);
  });

  it('serves more than 50 open downloads, and goes on with each that it drops', async () => {
    const fileKey = await upload(STREAMED_BYTES);
    store.holdsDownloads = true;
    const open = await Promise.all(Array.from({ length: OPEN_DOWNLOADS }, () => download(fileKey)));
    store.holdsDownloads = false;
    store.dropConnections();
    for (const response of open) assert.equal(await hashOf(response), fileKey);
  });

  it('may hang up on a reader who pauses', async () => {
    const fileKey = await upload(LARGE_BYTES);
    const [paused, earlier] = [await download(fileKey), store.ranges];
    store.dropConnections();
    assert.equal(await hashOf(paused), fileKey);
    assert.equal(store.ranges, earlier + 1);
  });
});
