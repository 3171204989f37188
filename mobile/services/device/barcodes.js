export const BARCODE_TYPES = [
  'qr',
  'datamatrix',
  'ean13',
  'ean8',
  'upc_a',
  'upc_e',
  'itf14',
  'code128',
];

/**
 * What the camera read. On Android `data` is text for display, which can lack parts of the code,
 * and `raw` is the code itself; either is the text "null" when absent.
 */
export function toReading({ type, data, raw }) {
  const payload = [raw, data].find((text) => text && text !== 'null');
  return payload ? { payload, symbology: type } : null;
}
