#!/usr/bin/env node
import { readdirSync } from 'node:fs';
import { program } from 'commander';
import manifest from '../manifest.js';
import { reportFailure } from './run.js';

// What the commands write is the company's data, and private to its owner.
process.umask(0o077);
// The S3 client is pinned, and its notice about later versions would break up the JSON log.
process.env.AWS_SDK_JS_NODE_VERSION_SUPPORT_WARNING_DISABLED = 'true';

const COMMANDS = new URL('./commands/', import.meta.url);

program.name('packaging-tracker').description(manifest.description).version(manifest.version);
for (const file of readdirSync(COMMANDS).filter((name) => !name.endsWith('.test.js'))) {
  (await import(new URL(file, COMMANDS))).default(program);
}
await program.parseAsync().catch(reportFailure);
