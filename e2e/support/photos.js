import sharp from 'sharp';
import { button, openTab, see } from './device.js';
import { JAR } from './documents.js';

const jpeg = await sharp({ create: { width: 3000, height: 2000, channels: 3, background: 'teal' } })
  .jpeg()
  .toBuffer();

export const LABEL = { name: 'label.jpg', mimeType: 'image/jpeg', buffer: jpeg };

/** A new SKU's Photos tab, with ways to see what the server has of it. */
export async function openPhotos({ server, open }, options) {
  const user = await server.workspace([JAR]);
  const [{ id }] = await user.all('/skus');
  const page = await open(user, { path: `sku/${id}`, ...options });
  await openTab(page, 'Photos');
  await see(page, 'No photos yet');
  const stored = async () => (await user.get(`/skus/${id}`)).body.photos;
  const imageOf = async ({ fileKey }) => sharp((await user.get(`/files/${fileKey}`)).body);
  return { page, user, stored, imageOf };
}

export async function pickFromLibrary(page, file) {
  await button(page, 'Add photo').click();
  const choosing = page.waitForEvent('filechooser');
  await button(page, 'Choose from library').click();
  await (await choosing).setFiles(file);
}

export async function addFromLibrary(page, file) {
  await pickFromLibrary(page, file);
  await page.getByLabel('Caption (optional)').fill('Front label');
  await button(page, 'Save photo').click();
}
