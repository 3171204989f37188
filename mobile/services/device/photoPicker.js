import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';

import { reencode } from './reencode';

const LIBRARY = {
  mediaTypes: ['images'],
  exif: true,
  // The manipulator fails on the 10-bit HEIC that iOS would otherwise hand over.
  preferredAssetRepresentationMode: 'compatible',
};
const EXIF_TIME = /^(\d{4}):(\d\d):(\d\d) (\d\d:\d\d:\d\d)$/;

/** With no offset in the file, the time is read as the device's own. */
function exifInstant({ DateTimeOriginal = '', OffsetTimeOriginal = '' }) {
  if (!EXIF_TIME.test(DateTimeOriginal)) return null;
  const written = DateTimeOriginal.replace(EXIF_TIME, '$1-$2-$3T$4');
  return new Date(`${written}${OffsetTimeOriginal}`).toJSON();
}

/** Gives `{ uri, takenAt }`. `camera` is a StillCamera that is ready. */
export async function takePhoto(camera) {
  const takenAt = new Date().toISOString();
  const { uri } = await camera.takePictureAsync();
  return { uri: await reencode({ uri }), takenAt };
}

/** The same from the library, or null if the user cancels. `onChosen` is told when the work begins. */
export async function pickPhoto(onChosen) {
  const { canceled, assets } = await ImagePicker.launchImageLibraryAsync(LIBRARY);
  if (canceled) return null;
  onChosen?.();
  const [{ uri, mimeType, width, exif }] = assets;
  // Most browsers can't decode HEIC, and leave that to the server.
  const undecodable = Platform.OS === 'web' && !width;
  return {
    uri: undecodable ? uri : await reencode({ uri, mimeType }),
    takenAt: exifInstant(exif ?? {}),
  };
}
