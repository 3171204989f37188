import { PHOTO_LIMITS } from '@packaging-tracker/rules/photos';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';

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

/** Encoding afresh gives a true JPEG whatever the label said, and drops the location. */
async function reencode(uri) {
  const { longEdge } = PHOTO_LIMITS;
  const context = ImageManipulator.manipulate(uri);
  let image;
  try {
    // The picker's width and height can be those from before rotation, so measure the decoded image.
    image = await context.renderAsync();
    const { width, height } = image;
    if (Math.max(width, height) > longEdge) {
      image.release();
      context.resize(width > height ? { width: longEdge } : { height: longEdge });
      image = await context.renderAsync();
    }
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 })).uri;
  } finally {
    // The garbage collector doesn't see these bitmaps, which can be 190 MB each.
    image?.release();
    context.release();
  }
}

/** Gives `{ uri, takenAt }`. `camera` is a CameraView that is ready. */
export async function takePhoto(camera) {
  const takenAt = new Date().toISOString();
  const { uri } = await camera.takePictureAsync();
  return { uri: await reencode(uri), takenAt };
}

/** The same from the library, or null if the user cancels. */
export async function pickPhoto() {
  const { canceled, assets } = await ImagePicker.launchImageLibraryAsync(LIBRARY);
  if (canceled) return null;
  const [{ uri, width, exif }] = assets;
  // Most browsers can't decode HEIC, and leave that to the server.
  const undecodable = Platform.OS === 'web' && !width;
  return { uri: undecodable ? uri : await reencode(uri), takenAt: exifInstant(exif ?? {}) };
}
