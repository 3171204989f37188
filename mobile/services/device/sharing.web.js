import { readBlob } from './files.web';

const copies = new Set();

const named = async (path, { fileName, mime }) =>
  new File([await readBlob(path)], fileName, { type: mime });

function saveToDownloads(file) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = file.name;
  link.click();
  copies.add(link.href);
}

/** The browser's share sheet where it takes the file, and otherwise a download. */
export const sharing = {
  async share(path, details) {
    const file = await named(path, details);
    if (!navigator.canShare?.({ files: [file] })) return saveToDownloads(file);
    // The sheet is refused when fetching the file outlasted the tap that asked for it.
    navigator.share({ files: [file] }).catch((error) => {
      if (error.name !== 'AbortError') saveToDownloads(file);
    });
  },

  openElsewhere: async (path, file) => saveToDownloads(await named(path, file)),

  async removeCopies() {
    copies.forEach((address) => URL.revokeObjectURL(address));
    copies.clear();
  },
};
