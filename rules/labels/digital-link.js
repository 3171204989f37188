const GTIN_KEYS = ['01', 'gtin'];

function valuesIn({ path, query }, keys) {
  const segments = path.split('/');
  // A link is read from its end, since any stem may come before the key.
  const inPath = segments.map((key, index) => [key, segments[index + 1]]).reverse();
  const inQuery = query.split(/[&;]/).map((parameter) => parameter.split('='));
  return [...inPath, ...inQuery]
    .filter(([key, value]) => value && keys.includes(key.toLowerCase()))
    .map(([, value]) => value);
}

/** The values that a GS1 Digital Link offers as its GTIN, the likeliest first. */
export const gtinsInDigitalLink = (address) => valuesIn(address, GTIN_KEYS);

/** The maker's own product code, which a Digital Link gives in its query. */
export function productCodeInDigitalLink({ query }) {
  const [code] = valuesIn({ path: '', query }, ['240']);
  // Only ASCII may stand there, and `decodeURIComponent` throws on a stray percent sign.
  return code?.replace(/%[0-7][\da-f]/gi, decodeURIComponent) ?? null;
}
