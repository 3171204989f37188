import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** A real file system of this size, in memory. Mounting one takes root on Linux. */
export function mountSmallDisk(kilobytes) {
  const folder = mkdtempSync(path.join(tmpdir(), 'tracker-disk-'));
  const ballast = path.join(folder, 'ballast');
  try {
    execFileSync('mount', ['-t', 'tmpfs', '-o', `size=${kilobytes}k`, 'tmpfs', folder], {
      stdio: 'pipe',
    });
  } catch (error) {
    rmdirSync(folder);
    throw error;
  }
  return {
    folder,
    fill() {
      try {
        writeFileSync(ballast, Buffer.alloc(kilobytes * 1024 + 1));
      } catch (error) {
        if (error.code !== 'ENOSPC') throw error;
      }
    },
    free: () => rmSync(ballast),
    unmount() {
      execFileSync('umount', ['--lazy', folder]);
      rmdirSync(folder);
    },
  };
}

export function canMount() {
  try {
    mountSmallDisk(4).unmount();
    return true;
  } catch {
    return false;
  }
}
