import { PHOTO_LIMITS } from '@packaging-tracker/rules/photos';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';

const OPTIONS = { mediaTypes: ['images'], exif: true };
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
  // The picker's width and height can be those from before rotation, so measure the decoded image.
  let image = await ImageManipulator.manipulate(uri).renderAsync();
  if (Math.max(image.width, image.height) > longEdge) {
    const size = image.width > image.height ? { width: longEdge } : { height: longEdge };
    image = await ImageManipulator.manipulate(image).resize(size).renderAsync();
  }
  return (await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.9 })).uri;
}

/** From the `camera` or `library`: `{ uri, takenAt }`, `{ denied: true }`, or null if cancelled. */
export async function pickPhoto(source) {
  const fromCamera = source === 'camera';
  if (fromCamera && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
    return { denied: true };
  }
  const launch = fromCamera ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
  const { canceled, assets } = await launch(OPTIONS);
  if (canceled) return null;
  const [{ uri, width, exif }] = assets;
  // Most browsers can't decode HEIC, and leave that to the server.
  const undecodable = Platform.OS === 'web' && !width;
  return { uri: undecodable ? uri : await reencode(uri), takenAt: exifInstant(exif ?? {}) };
}
