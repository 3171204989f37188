// Builds the browser version of the app into dist/app. Does nothing when that build is current.
import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import fs from 'node:fs';
import { createRequire } from 'node:module';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import zlib from 'node:zlib';

const root = fileURLToPath(new URL('..', import.meta.url));
const mobile = path.join(root, 'mobile');
const output = path.join(root, 'dist/app');
const stamp = path.join(root, 'dist/app.sha256');
const { resolve } = createRequire(path.join(mobile, 'package.json'));

const BASE_URL = '/app';
const SOURCES = ['mobile', 'rules', 'package-lock.json', 'scripts/build-web.js'];
const NOT_SOURCE = /^(node_modules|testing|ios|android|\..*|.*\.test\.jsx?)$/;

// Only our own server is ever contacted, so what these libraries load at run time ships with it.
const PDFJS_FILES = [
  'legacy/build/pdf.min.mjs',
  'legacy/build/pdf.worker.min.mjs',
  'legacy/web/pdf_viewer.mjs',
  'legacy/web/pdf_viewer.css',
  'standard_fonts',
  'cmaps',
  'wasm',
  'iccs',
];

const filesIn = (entry) =>
  fs.statSync(entry).isFile()
    ? [entry]
    : fs
        .readdirSync(entry)
        .filter((name) => !NOT_SOURCE.test(name))
        .sort()
        .flatMap((name) => filesIn(path.join(entry, name)));

function hashSources() {
  const hash = createHash('sha256');
  for (const file of SOURCES.flatMap((source) => filesIn(path.join(root, source)))) {
    hash.update(path.relative(root, file)).update(fs.readFileSync(file));
  }
  return hash.digest('hex');
}

function exportApp(folder) {
  // Metro would leave one of two cores idle.
  const workers = ['--max-workers', String(availableParallelism())];
  const { status } = spawnSync(
    process.execPath,
    [resolve('expo/bin/cli'), 'export', '--platform', 'web', '--output-dir', folder, ...workers],
    {
      cwd: mobile,
      // Progress goes to standard error, which keeps `npm pack --json` readable.
      stdio: ['ignore', process.stderr, process.stderr],
      env: {
        ...process.env,
        NODE_ENV: 'production',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        // The browser version talks to the server that it came from, whatever phones are built for.
        EXPO_NO_DOTENV: '1',
        EXPO_PUBLIC_SERVER_URL: '',
        WEB_BASE_URL: BASE_URL,
      },
    },
  );
  if (status !== 0) process.exit(status ?? 1);
}

function copyRuntimeFiles(folder) {
  const copy = (source, target) =>
    fs.cpSync(source, path.join(folder, 'vendor', target, path.basename(source)), {
      recursive: true,
    });
  const pdfjs = path.dirname(resolve('pdfjs-dist/package.json'));
  copy(resolve('zxing-wasm/reader/zxing_reader.wasm'), '.');
  for (const file of PDFJS_FILES) copy(path.join(pdfjs, file), 'pdfjs');
  const images = path.join(pdfjs, 'web/images');
  for (const name of fs.readdirSync(images))
    if (/^(annotation|loading)-/.test(name)) copy(path.join(images, name), 'pdfjs/images');
}

async function writeServiceWorker(folder) {
  const { generateSW } = await import('workbox-build');
  await generateSW({
    swDest: path.join(folder, 'sw.js'),
    globDirectory: folder,
    globPatterns: ['**/*'],
    globIgnores: ['metadata.json', '**/LICENSE*', 'vendor/pdfjs/cmaps/*'],
    maximumFileSizeToCacheInBytes: 16 * 2 ** 20,
    navigateFallback: `${BASE_URL}/index.html`,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    skipWaiting: true,
    clientsClaim: true,
  });
}

// Done once here, so that the server does not compress megabytes for every new device.
function compressLargeFiles(folder) {
  const params = { [zlib.constants.BROTLI_PARAM_QUALITY]: 9 };
  for (const name of fs.readdirSync(folder, { recursive: true })) {
    const file = path.join(folder, name);
    if (!/\.(m?js|ttf|wasm)$/.test(name) || fs.statSync(file).size < 100_000) continue;
    fs.writeFileSync(`${file}.br`, zlib.brotliCompressSync(fs.readFileSync(file), { params }));
  }
}

const hash = hashSources();
const current = fs.existsSync(output) && fs.existsSync(stamp) && fs.readFileSync(stamp, 'utf8');
if (current !== hash) {
  console.error('Building the browser version of the app. The first build takes a minute or two.');
  // Built aside, so that a running server never serves half a build.
  const staging = path.join(mobile, '.expo/web-build');
  exportApp(staging);
  console.error('Adding the files for offline use.');
  copyRuntimeFiles(staging);
  await writeServiceWorker(staging);
  compressLargeFiles(staging);
  fs.rmSync(output, { recursive: true, force: true });
  fs.mkdirSync(path.dirname(output), { recursive: true });
  fs.renameSync(staging, output);
  fs.writeFileSync(stamp, hash);
}
