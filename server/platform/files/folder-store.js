import { existsSync, statSync } from 'node:fs';
import { mkdir, open, readdir, readFile, rename, rm } from 'node:fs/promises';
import path from 'node:path';

async function syncFolder(folder) {
  // Windows cannot open a folder, and makes a rename durable by itself.
  if (process.platform === 'win32') return;
  const handle = await open(folder);
  await handle.sync().finally(() => handle.close());
}

export function createFolderStore(root) {
  const pathOf = (fileKey) => path.join(root, fileKey.slice(0, 2), fileKey);
  return {
    async place(temporary, { fileKey }) {
      const folder = path.dirname(pathOf(fileKey));
      const created = await mkdir(folder, { recursive: true, mode: 0o700 });
      await rename(temporary, pathOf(fileKey));
      await syncFolder(folder);
      if (created) await syncFolder(root);
    },
    read: async (fileKey) =>
      (await open(pathOf(fileKey))).createReadStream({ highWaterMark: 262_144 }),
    readWhole: (fileKey) => readFile(pathOf(fileKey)),
    has: async (fileKey) => Boolean(statSync(pathOf(fileKey), { throwIfNoEntry: false })),
    remove: (fileKey) => rm(pathOf(fileKey), { force: true }),
    async *keys() {
      if (!existsSync(root)) return;
      for (const entry of await readdir(root, { withFileTypes: true }))
        if (entry.isDirectory()) yield* await readdir(path.join(root, entry.name));
    },
    check() {},
    close() {},
  };
}
