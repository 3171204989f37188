import { randomUUID } from 'expo-crypto';
import { cacheDirectory, copyAsync, getInfoAsync } from 'expo-file-system/legacy';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

import { FileError } from './fileError';
import { files, makeFolder, plainPath, removeEntry, writing } from './files';
import { whenInSight } from './inSight';

const UNSAFE_IN_NAME = /^\.+|[/\\]/g;

const copies = () => `${cacheDirectory}shared`;

/**
 * The recipient sees the name on disk. A folder for each copy keeps a later share of the same name
 * from replacing a file that another app is still reading.
 */
async function copyAs(path, fileName) {
  const folder = `${copies()}/${randomUUID()}`;
  const name = fileName.replace(UNSAFE_IN_NAME, '-');
  const uri = `${folder}/${encodeURIComponent(name)}`;
  const source = await files.open(path);
  await writing(async () => {
    await makeFolder(folder);
    await copyAsync({ from: source.uri, to: uri });
  });
  return { uri, name };
}

// These return once the other app is asked for. On iOS the sheet's own promise may never settle,
// and when it does, that doesn't prove that anything was sent.
const handingOverBy =
  (present) =>
  async (path, { fileName, mime }, onFailure) => {
    const copy = await copyAs(path, fileName);
    await whenInSight();
    // Signing out from the lock screen lifts the lock too, after it has removed the copies.
    if (!(await getInfoAsync(copy.uri)).exists) return;
    present(copy, mime).catch((cause) => onFailure(new FileError('cannot-share', { cause })));
  };

const showSheet = (copy, mimeType) => shareAsync(copy.uri, { mimeType, dialogTitle: copy.name });

// The share sheet of iOS lists the apps that open a file; Android's lists only those that send it.
const showApps = (copy, mime) =>
  Platform.OS === 'android'
    ? BlobUtil.android.actionViewIntent(plainPath(copy.uri), mime)
    : showSheet(copy, mime);

/** Offers one of the app's files to other apps: `share(path, { fileName, mime }, onFailure)`. */
export const sharing = {
  share: handingOverBy(showSheet),
  openElsewhere: handingOverBy(showApps),
  removeCopies: () => removeEntry(copies()),
};
