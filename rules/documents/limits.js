export const MAX_PDF_BYTES = 100 * 1024 * 1024;
export const MAX_TITLE_LENGTH = 200;
export const MAX_PACK_SKUS = 200;
export const MAX_DETAIL_SKUS = 200;
export const MAX_DETAIL_COMPONENTS = 1500;
export const MAX_SIZED_SKUS = 5000;
