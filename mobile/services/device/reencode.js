import { PHOTO_LIMITS } from '@packaging-tracker/rules/photos';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

// JPEG would turn transparency black on Android, and the manipulator can paint behind a picture only
// in a browser. WebP keeps it, for the server to make white.
const MAY_BE_TRANSPARENT = /^image\/(png|webp|gif|avif)$/;

/** Encoding afresh gives a true JPEG or WebP whatever the label said, and drops the location. */
export async function reencode({ uri, mimeType }) {
  const format = MAY_BE_TRANSPARENT.test(mimeType) ? SaveFormat.WEBP : SaveFormat.JPEG;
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
    return (await image.saveAsync({ format, compress: 0.85 })).uri;
  } finally {
    // The garbage collector doesn't see these bitmaps, which can be 190 MB each.
    image?.release();
    context.release();
  }
}
