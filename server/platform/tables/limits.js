export const MEGABYTE = 1024 * 1024;

export const TABLE_LIMITS = {
  fileBytes: 100 * MEGABYTE,
  unpackedBytes: 400 * MEGABYTE,
  workbookParts: 5_000,
  sheets: 1_000,
  rows: 500_000,
  columns: 500,
  cells: 20_000_000,
  rowCharacters: 100_000,
  rowsAboveHeader: 50,
};
