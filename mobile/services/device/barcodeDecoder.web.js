import { vendorUrl } from './vendorUrl.web';

// The decoder reads these, but expo-camera has no names by which to ask for them.
const DATABAR_FORMATS = ['databar', 'databar_expanded', 'databar_limited'];

const overrides = { locateFile: (name) => vendorUrl(name) };

/** Left alone, expo-camera would fetch its decoder from a public CDN. */
export async function prepareDecoder() {
  const { BarcodeDetector, prepareZXingModule } = await import('barcode-detector');
  await prepareZXingModule({ overrides, fireImmediately: true });
  // Some browsers have a detector of their own that reads few formats, or none.
  globalThis.BarcodeDetector = class extends BarcodeDetector {
    constructor({ formats }) {
      super({ formats: [...formats, ...DATABAR_FORMATS] });
    }
  };
}
