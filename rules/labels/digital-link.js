// Hermes has no complete URL class, and a scanned address is only ever read as text.
const WEB_ADDRESS = /^https?:\/\/([^/?#]*)([^?#]*)(?:\?([^#]*))?/i;
const GTIN_KEYS = ['01', 'gtin'];

export function splitWebAddress(text) {
  const match = WEB_ADDRESS.exec(text);
  return match && { host: match[1], path: match[2], query: match[3] ?? '' };
}

/** The values that a GS1 Digital Link offers as its GTIN, the likeliest first. */
export function gtinsInDigitalLink({ path, query }) {
  const segments = path.split('/');
  // A link is read from its end, since any stem may come before the key.
  const inPath = segments.map((key, index) => [key, segments[index + 1]]).reverse();
  const inQuery = query.split(/[&;]/).map((parameter) => parameter.split('='));
  return [...inPath, ...inQuery]
    .filter(([key, value]) => value && GTIN_KEYS.includes(key.toLowerCase()))
    .map(([, value]) => value);
}
