// Installs the package in an empty folder, from `npm pack` and from a git URL, and uses it there.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { call, PASSWORD, signedIn } from '../server/testing/client.js';
import { runCommand, spawnServer } from '../server/testing/command.js';
import { root } from './run.js';

const scratch = mkdtempSync(path.join(tmpdir(), 'tracker-package-'));
const npmIn = (cwd, ...args) =>
  execFileSync(process.execPath, [process.env.npm_execpath, ...args], { cwd, encoding: 'utf8' });

const SOURCES = {
  pack: () =>
    path.join(
      scratch,
      npmIn(root, 'pack', '--silent', '--pack-destination', scratch).trim().split('\n').at(-1),
    ),
  git: () => `git+${pathToFileURL(root).href}`,
};

async function runMainJob(cwd) {
  const launcher = [path.join(cwd, 'node_modules/.bin/packaging-tracker')];
  const options = { cwd, launcher, env: { DATA_DIR: path.join(cwd, 'data') } };
  async function command(args, input) {
    const { code, stderr, json } = await runCommand([...args, '--json'], { ...options, input });
    assert.equal(code, 0, stderr);
    return json;
  }
  async function whileServing(args, check) {
    const server = await spawnServer({ ...options, args });
    await check(server.url).finally(server.stop);
  }

  const { id } = await command(['workspace', 'create', 'Installed']);
  const email = 'admin@example.com';
  await command(['user', 'add', email, '--workspace', id, '--role', 'admin'], PASSWORD);
  for (const table of ['skus', 'documents', 'volumes']) {
    const example = `node_modules/packaging-tracker/examples/${table}.csv`;
    await command(['import', table, example, '--workspace', id]);
  }
  await whileServing(['serve'], async (url) => {
    const admin = await signedIn(url, { email, workspaceId: id });
    assert.equal((await admin.get('/next-step')).body.ruleId, 'expired-doc');
    // Its index is drawn in a worker, with fonts from another package.
    const [sku] = await admin.all('/skus/lookup?payload=SKU-1001');
    const pack = await admin.get(`/evidence-pack?sku=${sku.id}`);
    assert.ok(pack.body.includes('index.pdf'));
  });
  await whileServing(['demo'], async (url) =>
    assert.match((await call(url, 'GET', '/app/')).body, /<script/),
  );
}

try {
  for (const name of process.argv.length > 2 ? process.argv.slice(2) : Object.keys(SOURCES)) {
    const folder = path.join(scratch, name);
    mkdirSync(folder);
    writeFileSync(path.join(folder, 'package.json'), '{}');
    npmIn(folder, 'install', '--no-audit', '--no-fund', SOURCES[name]());
    assert.ok(!existsSync(path.join(folder, 'node_modules/expo')), 'Expo came along');
    await runMainJob(folder);
    console.log(`Installed from ${name}: imports, serve, an evidence pack and demo work.`);
  }
} finally {
  rmSync(scratch, { recursive: true, force: true });
}
