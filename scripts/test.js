// `npm test` runs every stage; `npm test -- server app` runs those two.
import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { availableParallelism, tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { getReady, node, npm, root } from './run.js';

const SHARE_MINUTES = 30;

const testsIn = (folder) =>
  readdirSync(path.join(root, folder), { recursive: true })
    .filter((file) => file.endsWith('.test.js'))
    .sort()
    .map((file) => pathToFileURL(path.join(root, folder, file)));

// Loading the server takes longer than many files' tests, so each process runs a share of them.
function nodeTests(folders, concurrency) {
  const scratch = mkdtempSync(path.join(tmpdir(), 'tracker-tests-'));
  const imports = folders.flatMap(testsIn).map((url) => `import ${JSON.stringify(url)};\n`);
  const shares = Array.from({ length: concurrency * 2 }, (_, share) => {
    const file = path.join(scratch, `share-${share}.mjs`);
    writeFileSync(file, imports.filter((_, n) => n % (concurrency * 2) === share).join(''));
    return file;
  });
  const passed = node([
    '--test',
    '--test-reporter=spec',
    // Neither a server that a failed test left open nor a test that hangs may hold up the run.
    '--test-force-exit',
    `--test-timeout=${SHARE_MINUTES * 60_000}`,
    `--test-concurrency=${concurrency}`,
    ...shares,
  ]);
  rmSync(scratch, { recursive: true });
  return passed;
}

const cores = availableParallelism();
const STAGES = {
  lint: () => npm('run', 'lint'),
  server: () => nodeTests(['rules', 'scripts', 'server'], cores),
  app: () => npm('test', '--workspace', 'mobile'),
  // A browser and its server keep two cores busy.
  browser: () => nodeTests(['e2e'], Math.ceil(cores / 2)),
};

const wanted = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(STAGES);
if (wanted.some((stage) => !STAGES[stage])) {
  console.error(`The stages are: ${Object.keys(STAGES).join(', ')}`);
  process.exit(1);
}

getReady();
const failed = wanted.filter((stage) => {
  console.log(`\n== ${stage}`);
  return !STAGES[stage]();
});
console.log(
  failed.length > 0 ? `\nFailed: ${failed.join(', ')}` : `\nPassed: ${wanted.join(', ')}`,
);
process.exitCode = failed.length > 0 ? 1 : 0;
