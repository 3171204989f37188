import { i18n } from '../../localization';
import { isOnline } from '../../stores/connection';
import { shareDialog, useShareStore } from '../../stores/share';
import { toast } from '../../stores/toast';
import { messageOf } from '../api/errors';
import { sharing } from '../device/sharing';
import { activeCache } from '../offline/cache';
import { downloadTo, obtainFile, withTemporaryFile } from '../offline/content';

// The server makes a large pack's index before it sends anything. Android waits no longer than this.
const MAKING_MS = 60_000;
const QUIET_MS = 400;

const report = (error) => toast.error(messageOf(error));

let running = false;

/** Runs one share at a time, so a double tap shares once. Failures are shown, never thrown. */
export async function runShare(steps) {
  if (running) return;
  running = true;
  const cache = activeCache();
  const controller = new AbortController();
  const cancel = () => controller.abort();
  try {
    await steps({ cache, signal: controller.signal, cancel });
  } catch (error) {
    if (!controller.signal.aborted && !cache.signal.aborted) report(error);
  } finally {
    running = false;
    shareDialog.close();
  }
}

/** Runs `work(onProgress)`, behind a dialog with a cancel button unless it is quick. */
async function patiently({ cancel }, { title, fileName, bytes }, work) {
  let received = 0;
  let shown = false;
  let ended = false;
  const show = () => {
    shown = true;
    shareDialog.wait({ title, fileName, progress: { received, total: bytes }, cancel });
  };
  const timer = setTimeout(show, useShareStore.getState().visible ? 0 : QUIET_MS);
  try {
    return await work((count) => {
      received = count;
      if (shown && !ended) show();
    });
  } finally {
    ended = true;
    clearTimeout(timer);
  }
}

/** The answer to `ask(signal)`, or null if the server can't be reached. */
export async function checkWithServer(run, wording, ask) {
  if (!isOnline()) return null;
  return patiently(run, wording, () => ask(run.signal)).catch((error) => {
    if (run.signal.aborted || error.refused) throw error;
    return null;
  });
}

async function handOver({ cache, signal }, path, file, how) {
  await shareDialog.close();
  if (!signal.aborted && !cache.signal.aborted) await sharing[how](path, file, report);
}

const preparing = (file) => ({ ...file, title: i18n.t('share:preparing') });

/** A stored file's own bytes. `how` is share or openElsewhere. */
export async function deliverFile(run, file, how = 'share') {
  const path = await patiently(run, preparing(file), (onProgress) =>
    obtainFile(run.cache, file, { signal: run.signal, onProgress }),
  );
  await handOver(run, path, file, how);
}

/** A file that the server makes on request. It isn't cached, because it would go out of date. */
export const deliverFresh = (run, route, file, verify) =>
  withTemporaryFile(run.cache, async (path) => {
    await patiently(run, preparing(file), (onProgress) =>
      downloadTo(run.cache, path, route, {
        signal: run.signal,
        onProgress,
        firstByteMs: MAKING_MS,
      }),
    );
    await verify?.(path);
    await handOver(run, path, file, 'share');
  });

/** For a file that has no standing to check, such as a photo or a certificate. */
export const shareFile = (file, how) => runShare((run) => deliverFile(run, file, how));
