import { Directory, File, Paths } from 'expo-file-system';
import { createDownloadResumable, FileSystemSessionType } from 'expo-file-system/legacy';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

import { FileError } from './fileError';

// iOS words its errors in the user's language, so a nearly full disk is also taken as the cause.
const NO_SPACE_MESSAGE = /ENOSPC|no space left/i;
const NEARLY_FULL_BYTES = 5 * 1024 * 1024;

// Callers hold relative paths only, because iOS moves the app's folder at every update.
const root = () => new Directory(Paths.document, 'files');
const fileAt = (path) => new File(root(), path);
export const plainPath = (entry) => decodeURIComponent(entry.uri.replace('file://', ''));

async function prepare(path) {
  if (!root().exists) {
    root().create();
    if (Platform.OS === 'ios') await BlobUtil.ios.excludeFromBackupKey(plainPath(root()));
  }
  const file = fileAt(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

/** Runs a write, and names a full disk as such. */
export async function writing(write) {
  try {
    return await write();
  } catch (cause) {
    const full =
      NO_SPACE_MESSAGE.test(cause.message) || Paths.availableDiskSpace < NEARLY_FULL_BYTES;
    throw full ? new FileError('disk-full', { cause }) : cause;
  }
}

function replace(source, target) {
  if (target.exists) target.delete();
  source.move(target);
}

/** The app's private files, by relative path. Writing makes the folders on the way. */
export const files = {
  exists: async (path) => fileAt(path).exists,

  size: async (path) => fileAt(path).size,

  /** The names directly inside a folder. */
  async list(path) {
    const folder = new Directory(root(), path);
    return folder.exists ? folder.list().map((entry) => entry.name) : [];
  },

  /** The text, or null if there is no such file. */
  async readText(path) {
    const file = fileAt(path);
    return file.exists ? file.text() : null;
  },

  async readTail(path, length) {
    const handle = fileAt(path).open();
    try {
      handle.offset = Math.max(0, handle.size - length);
      return handle.readBytes(length);
    } finally {
      handle.close();
    }
  },

  /** A write that fails leaves the earlier text in place. */
  writeText: (path, text) =>
    writing(async () => {
      const draft = await prepare(`${path}.draft`);
      draft.write(text);
      replace(draft, fileAt(path));
    }),

  /** Copies in a file that a picker or the camera gave. */
  copyFrom: (uri, path) =>
    writing(async () => {
      const target = await prepare(path);
      if (target.exists) target.delete();
      new File(uri).copy(target);
    }),

  move: async (from, to) => replace(fileAt(from), await prepare(to)),

  /** Removes a file, or a folder with all that is in it. */
  async remove(path) {
    const file = fileAt(path);
    const entry = file.exists ? file : new Directory(root(), path);
    if (entry.exists) entry.delete();
  },

  /** An address for image and PDF views and for uploads. Call `release` when done with it. */
  open: async (path) => ({ uri: fileAt(path).uri, release() {} }),

  sha256: (path) => BlobUtil.fs.hash(plainPath(fileAt(path)), 'sha256'),

  /** A phone never clears the app's documents by itself. */
  async protect() {},

  freeBytes: async () => Paths.availableDiskSpace,

  /** Saves the reply's body whatever its status, and gives the status. */
  download: (url, path, { headers, signal, onProgress }) =>
    writing(async () => {
      const target = await prepare(path);
      if (signal.aborted) throw new Error('The download was stopped');
      // Only this older call reports progress and can be stopped. Its default on iOS, a
      // background session, would wait for a connection without ever failing.
      const task = createDownloadResumable(
        url,
        target.uri,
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
