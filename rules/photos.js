export const PHOTO_LIMITS = {
  megabytes: 10,
  megapixels: 64,
  longEdge: 2048,
  captionLength: 200,
  perSku: 50,
};
