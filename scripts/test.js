// `npm test` runs every stage; `npm test -- server app` runs those two.
import { readdirSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { getReady, node, npm, root } from './run.js';

function nodeTests(folders, concurrency) {
  const files = folders.flatMap((folder) =>
    readdirSync(path.join(root, folder), { recursive: true })
      .filter((file) => file.endsWith('.test.js'))
      .map((file) => path.join(folder, file)),
  );
  return node(['--test', '--test-reporter=spec', `--test-concurrency=${concurrency}`, ...files]);
}

const cores = availableParallelism();
const STAGES = {
  lint: () => npm('run', 'lint'),
  server: () => nodeTests(['rules', 'server'], cores),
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
