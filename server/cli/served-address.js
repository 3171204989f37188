import { existsSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

// With no PUBLIC_URL, only the server knows its address. It leaves it for commands that print links.
const fileOf = ({ dataDir }) => path.join(dataDir, 'address');

const DEFAULT_ADDRESS = 'http://127.0.0.1:8040';

// A full disk must not keep the server from starting.
export const noteServedAddress = (config) =>
  writeFile(fileOf(config), config.publicUrl, { mode: 0o600 }).catch(() => {});

export const lastServedAddress = async (config) =>
  (existsSync(fileOf(config)) && (await readFile(fileOf(config), 'utf8'))) || DEFAULT_ADDRESS;
