import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

import { FileError } from './fileError';
import { files, plainPath, writing } from './files';

// No folders, and none of the signs that expo-file-system leaves unescaped and Android then refuses.
const UNSAFE_IN_NAME = /^\.+|[/\\[\]^|]/g;

const copies = () => new Directory(Paths.cache, 'shared');

/**
 * The recipient sees the name on disk. A folder for each copy keeps a later share of the same name
 * from replacing a file that another app is still reading.
 */
async function copyAs(path, fileName) {
  const folder = new Directory(copies(), randomUUID());
  const copy = new File(folder, fileName.replace(UNSAFE_IN_NAME, '-'));
  const { uri } = await files.open(path);
  await writing(() => {
    folder.create({ intermediates: true });
    new File(uri).copy(copy);
  });
  return copy;
}

// These return once the other app is asked for. On iOS the sheet's own promise may never settle,
// and when it does, that doesn't prove that anything was sent.
const handingOverBy =
  (present) =>
  async (path, { fileName, mime }, onFailure) => {
    const copy = await copyAs(path, fileName);
    present(copy, mime).catch((cause) => onFailure(new FileError('cannot-share', { cause })));
  };

const showSheet = (copy, mimeType) => shareAsync(copy.uri, { mimeType, dialogTitle: copy.name });

// The share sheet of iOS lists the apps that open a file; Android's lists only those that send it.
const showApps = (copy, mime) =>
  Platform.OS === 'android'
    ? BlobUtil.android.actionViewIntent(plainPath(copy), mime)
    : showSheet(copy, mime);

/** Offers one of the app's files to other apps: `share(path, { fileName, mime }, onFailure)`. */
export const sharing = {
  share: handingOverBy(showSheet),
  openElsewhere: handingOverBy(showApps),

  async removeCopies() {
    if (copies().exists) copies().delete();
  },
};
