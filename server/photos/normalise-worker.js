import { PHOTO_LIMITS } from '@packaging-tracker/rules/photos';
import decodeHeic from 'heic-decode';
import sharp from 'sharp';

const { longEdge, megapixels } = PHOTO_LIMITS;
const tooLarge = ({ width, height }) => width * height > megapixels * 1e6;

async function openJpeg(bytes) {
  const image = sharp(bytes, { failOn: 'truncated', limitInputPixels: false });
  return tooLarge(await image.metadata()) ? null : image.autoOrient();
}

// The decoder applies a HEIC file's rotation itself.
async function openHeic(buffer) {
  const images = await decodeHeic.all({ buffer });
  try {
    if (tooLarge(images[0])) return null;
    const { data, width, height } = await images[0].decode();
    return sharp(data, { raw: { width, height, channels: 4 } });
  } finally {
    images.dispose();
  }
}

/** Gives `{ jpeg }` or `{ problem }`. Sharp writes no metadata, so the location is left behind. */
export default async function normalise({ bytes, isJpeg }) {
  try {
    const image = await (isJpeg ? openJpeg : openHeic)(bytes);
    if (!image) return { problem: 'too_many_pixels' };
    image.resize(longEdge, longEdge, { fit: 'inside', withoutEnlargement: true });
    return { jpeg: await image.jpeg({ quality: 85 }).toBuffer() };
  } catch {
    return { problem: 'not_a_photo' };
  }
}
