import { PHOTO_LIMITS } from '@packaging-tracker/rules/photos';
import libheif from 'libheif-js/wasm-bundle.js';
import sharp from 'sharp';

const { longEdge, megapixels } = PHOTO_LIMITS;
const tooLarge = ({ width, height }) => width * height > megapixels * 1e6;

async function openDirectly(bytes) {
  const image = sharp(bytes, { failOn: 'truncated', limitInputPixels: false });
  return tooLarge(await image.metadata()) ? null : image.autoOrient();
}

// The decoder applies a HEIC file's rotation itself.
async function openHeic(bytes) {
  const decoder = new libheif.HeifDecoder();
  const images = decoder.decode(bytes);
  try {
    // A burst or an edited photo holds several images, and names the one that the user sees.
    const primary = images.find((image) => image.is_primary());
    const size = { width: primary.get_width(), height: primary.get_height() };
    if (tooLarge(size)) return null;
    const canvas = { ...size, data: new Uint8ClampedArray(size.width * size.height * 4) };
    const { data } = await new Promise((resolve) => primary.display(canvas, resolve));
    return sharp(data, { raw: { ...size, channels: 4 } });
  } finally {
    for (const image of images) image.free();
    libheif.heif_context_free(decoder.decoder);
  }
}

/** Gives `{ jpeg }` or `{ problem }`. Sharp writes no metadata, so the location is left behind. */
export default async function normalise({ bytes, isHeic }) {
  try {
    const image = await (isHeic ? openHeic : openDirectly)(bytes);
    if (!image) return { problem: 'too_many_pixels' };
    image.resize(longEdge, longEdge, { fit: 'inside', withoutEnlargement: true });
    return { jpeg: await image.flatten({ background: 'white' }).jpeg({ quality: 85 }).toBuffer() };
  } catch {
    return { problem: 'not_a_photo' };
  }
}
