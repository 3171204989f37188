import { vendorUrl } from './vendorUrl.web';

const overrides = { locateFile: (name) => vendorUrl(name) };

/** Left alone, expo-camera would fetch its decoder from a public CDN. */
export async function prepareDecoder() {
  const { BarcodeDetector, prepareZXingModule } = await import('barcode-detector');
  await prepareZXingModule({ overrides, fireImmediately: true });
  // Some browsers have a detector of their own that reads few formats, or none.
  globalThis.BarcodeDetector = BarcodeDetector;
}
