// A backup is a ZIP of `tables/NAME.jsonl` (a row a line), `files/SHA256`, and a manifest that
// gives the migrations that the rows follow and the SHA-256 of every other entry.
export const FORMAT = 1;
export const MANIFEST = 'manifest.json';

export const tableEntry = (table) => `tables/${table}.jsonl`;
export const fileEntry = (fileKey) => `files/${fileKey}`;
export const isFileEntry = (name) => name.startsWith('files/');
