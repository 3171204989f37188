import { Directory, Paths } from 'expo-file-system';

const FOLDERS = ['Camera', 'ImagePicker', 'ImageManipulator'];

/** Removes the working copies of photos. Those of the picker still hold the location. */
export async function removePhotoScraps() {
  for (const name of FOLDERS) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) for (const entry of folder.list()) entry.delete();
  }
}
