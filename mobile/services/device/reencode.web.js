import { PHOTO_LIMITS } from '@packaging-tracker/rules/photos';

/** An upright JPEG on white. expo-image-manipulator would first encode it as a PNG at full size. */
export async function reencode({ uri }) {
  const image = await createImageBitmap(await (await fetch(uri)).blob());
  const scale = Math.min(1, PHOTO_LIMITS.longEdge / Math.max(image.width, image.height));
  const [width, height] = [image.width, image.height].map((edge) =>
    Math.max(1, Math.round(edge * scale)),
  );
  const canvas = new OffscreenCanvas(width, height);
  const drawing = canvas.getContext('2d');
  Object.assign(drawing, { fillStyle: 'white', imageSmoothingQuality: 'high' });
  drawing.fillRect(0, 0, width, height);
  drawing.drawImage(image, 0, 0, width, height);
  image.close();
  URL.revokeObjectURL(uri);
  return URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.85 }));
}
