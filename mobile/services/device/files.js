import { randomUUID } from 'expo-crypto';
import { File } from 'expo-file-system';
import {
  copyAsync,
  createDownloadResumable,
  deleteAsync,
  documentDirectory,
  FileSystemSessionType,
  getFreeDiskStorageAsync,
  getInfoAsync,
  makeDirectoryAsync,
  moveAsync,
  readAsStringAsync,
  readDirectoryAsync,
  writeAsStringAsync,
} from 'expo-file-system/legacy';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

import { FileError } from './fileError';

// The library's `File` and `Directory` work on the JavaScript thread, and parse a URL there for each
// entry, which takes milliseconds on Hermes. Its older calls take text, and work off that thread.

// iOS words its errors in the user's language, so a nearly full disk is also taken as the cause.
const NO_SPACE_MESSAGE = /ENOSPC|no space left/i;
const NEARLY_FULL_BYTES = 5 * 1024 * 1024;

// Callers hold relative paths only, because iOS moves the app's folder at every update.
const root = () => `${documentDirectory}files`;
const uriOf = (path) => [root(), ...path.split('/').map(encodeURIComponent)].join('/');
export const plainPath = (uri) => decodeURIComponent(uri.replace('file://', ''));

export const makeFolder = (uri) => makeDirectoryAsync(uri, { intermediates: true });
export const removeEntry = (uri) => deleteAsync(uri, { idempotent: true });

async function prepare(path) {
  if (Platform.OS === 'ios' && !(await BlobUtil.fs.exists(plainPath(root())))) {
    await makeFolder(root());
    await BlobUtil.ios.excludeFromBackupKey(plainPath(root()));
  }
  const uri = uriOf(path);
  await makeFolder(uri.slice(0, uri.lastIndexOf('/')));
  return uri;
}

/** Runs a write, and names a full disk as such. */
export async function writing(write) {
  try {
    return await write();
  } catch (cause) {
    const full =
      NO_SPACE_MESSAGE.test(cause.message) || (await files.freeBytes()) < NEARLY_FULL_BYTES;
    throw full ? new FileError('disk-full', { cause }) : cause;
  }
}

/** The app's private files, by relative path. Writing makes the folders on the way. */
export const files = {
  exists: async (path) => (await getInfoAsync(uriOf(path))).exists,

  size: async (path) => (await getInfoAsync(uriOf(path))).size ?? 0,

  /** The names directly inside a folder, and none for one that isn't there. */
  list: (path) => readDirectoryAsync(uriOf(path)).catch(() => []),

  /** The text, or null if there is no such file. */
  readText: async (path) => ((await files.exists(path)) ? readAsStringAsync(uriOf(path)) : null),

  async readTail(path, length) {
    const handle = new File(uriOf(path)).open();
    try {
      handle.offset = Math.max(0, handle.size - length);
      return handle.readBytes(length);
    } finally {
      handle.close();
    }
  },

  /** A write that fails leaves the earlier text in place. */
  async writeText(path, text) {
    const draft = `${path}.${randomUUID()}`;
    try {
      await writing(async () => writeAsStringAsync(await prepare(draft), text));
      await moveAsync({ from: uriOf(draft), to: uriOf(path) });
    } catch (error) {
      await files.remove(draft);
      throw error;
    }
  },

  /** Copies in a file that a picker or the camera gave. */
  copyFrom: (uri, path) => writing(async () => copyAsync({ from: uri, to: await prepare(path) })),

  move: async (from, to) => moveAsync({ from: uriOf(from), to: await prepare(to) }),

  /** Removes a file, or a folder with all that is in it. */
  remove: (path) => removeEntry(uriOf(path)),

  /** An address for image and PDF views and for uploads. Call `release` when done with it. */
  open: async (path) => ({ uri: uriOf(path), release() {} }),

  sha256: (path) => BlobUtil.fs.hash(plainPath(uriOf(path)), 'sha256'),

  /** A phone never clears the app's documents by itself. */
  async protect() {},

  /** Unlike `Paths.availableDiskSpace`, it counts what iOS would purge to make room. */
  freeBytes: () => getFreeDiskStorageAsync(),

  /** Saves the reply's body whatever its status, and gives the status. */
  download: (url, path, { headers, signal, onProgress }) =>
    writing(async () => {
      const target = await prepare(path);
      if (signal.aborted) throw new Error('The download was stopped');
      // Only this older call reports progress and can be stopped. Its default on iOS, a
      // background session, would wait for a connection without ever failing.
      const task = createDownloadResumable(
        url,
        target,
        { headers, sessionType: FileSystemSessionType.FOREGROUND },
        ({ totalBytesWritten }) => onProgress(totalBytesWritten),
      );
      const stop = () => task.cancelAsync();
      signal.addEventListener('abort', stop);
      try {
        const reply = await task.downloadAsync();
        if (!reply) throw new Error('The download was stopped');
        return reply.status;
      } finally {
        signal.removeEventListener('abort', stop);
        // The task's progress listener is removed only by cancelling, even after it has ended.
        if (!signal.aborted) await stop();
      }
    }),
};
