import assert from 'node:assert/strict';
import fs from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { node, root } from './run.js';

export const MOST_BUNDLE_MB = 8;

export const mobile = path.join(root, 'mobile');

const cli = createRequire(path.join(mobile, 'package.json')).resolve('expo/bin/cli');
const env = {
  ...process.env,
  CI: '1',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_GIT_STATUS: '1',
  BUILD_NUMBER: '42',
  EXPO_PUBLIC_SERVER_URL: 'https://tracker.example',
};

/** Runs Expo's command in `cwd`, with all that it prints on stderr. */
export const expo = (cwd, ...args) =>
  assert.ok(node([cli, ...args], { cwd, env, stdio: ['ignore', 2, 2] }), `expo ${args[0]} failed`);

/** Exports both Hermes bundles at their largest, with debug tables, and gives `{ ios, android }` in MB. */
export function bundleSizes() {
  // Expo exports only to a folder inside the project.
  const output = path.join(mobile, '.expo/native-bundles');
  const platforms = ['--platform', 'ios', '--platform', 'android'];
  try {
    expo(mobile, 'export', ...platforms, '--output-dir', output);
    const { fileMetadata } = JSON.parse(fs.readFileSync(path.join(output, 'metadata.json')));
    const megabytes = ({ bundle }) => fs.statSync(path.join(output, bundle)).size / 1e6;
    return { ios: megabytes(fileMetadata.ios), android: megabytes(fileMetadata.android) };
  } finally {
    fs.rmSync(output, { recursive: true, force: true });
  }
}
