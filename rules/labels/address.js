// Hermes has no complete URL class, and a scanned address is only ever read as text.
const WEB_ADDRESS =
  /^(?:(https?:\/\/)([^/?#]*)|([a-z\d.-]{1,253}\.[a-z]{2,63}(?::\d+)?)(?=[/?#]|$))([^?#]*)(?:\?([^#]*))?(#.*)?/i;

const SCHEMES = ['https://', 'http://', ''];

// What campaigns and social networks add to count visits. Any other parameter may name a product.
const TRACKING = /^(utm_\w+|mtm_\w+|pk_\w+|mc_[ce]id|[gd]clid|fbclid|msclkid|igshid|_gl?a?)(=|$)/i;

export function splitWebAddress(text) {
  const match = WEB_ADDRESS.exec(text);
  if (!match) return null;
  const [, scheme = '', host = match[3], , path, query = '', fragment = ''] = match;
  return { scheme: scheme.toLowerCase(), host, path, query, fragment };
}

export const withoutTracking = (address) => ({
  ...address,
  query: address.query
    .split('&')
    .filter((parameter) => parameter && !TRACKING.test(parameter))
    .join('&'),
});

/** Spellings that lead to the same page: the host's letter case and a last slash do not count. */
export function spellingsOf({ host, path, query, fragment }, schemes = SCHEMES) {
  const [bare, rest] = [path.replace(/\/$/, ''), (query && `?${query}`) + fragment];
  return schemes.flatMap((scheme) =>
    [...new Set([host, host.toLowerCase()])].flatMap((name) => [
      scheme + name + bare + rest,
      `${scheme}${name}${bare}/${rest}`,
    ]),
  );
}
