// A backup is a ZIP of `tables/NAME.jsonl` (a row a line), `files/SHA256`, and a manifest that
// gives the migrations that the rows follow and the SHA-256 of every other entry.
export const FORMAT = 1;
export const MANIFEST = 'manifest.json';

export const tableEntry = (table) => `tables/${table}.jsonl`;
export const fileEntry = (fileKey) => `files/${fileKey}`;

/** The keys of the files among a manifest's checksums. */
export const fileKeysIn = (sha256) =>
  Object.keys(sha256)
    .filter((name) => name.startsWith('files/'))
    .map((name) => sha256[name]);
