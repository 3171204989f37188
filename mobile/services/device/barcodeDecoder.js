/** Phones decode barcodes with the system's own library, which needs no preparing. */
export async function prepareDecoder() {}
