import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { FileError } from './fileError';
import { files, writing } from './files';

const copies = () => new Directory(Paths.cache, 'shared');

export const sharing = {
  /**
   * Offers one of the app's files to other apps under `fileName`. It returns once the sheet is
   * asked for: on iOS the sheet's own promise may never settle, and it proves nothing was sent.
   */
  async share(path, { fileName, mime }, onFailure) {
    // The recipient sees the name on disk. A folder for each copy keeps a later share of the same
    // name from replacing a file that another app is still reading.
    const folder = new Directory(copies(), randomUUID());
    const copy = new File(folder, fileName);
    const { uri } = await files.open(path);
    await writing(() => {
      folder.create({ intermediates: true });
      new File(uri).copy(copy);
    });
    shareAsync(copy.uri, { mimeType: mime, dialogTitle: fileName }).catch((cause) =>
      onFailure(new FileError('cannot-share', { cause })),
    );
  },

  async removeCopies() {
    if (copies().exists) copies().delete();
  },
};
