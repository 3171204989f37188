import { isBranch } from './parse.js';

// Linked-data plumbing, display templates and signatures, which tell a reader nothing.
const MACHINE_FIELDS = new Set([
  '@context',
  '$schema',
  'credentialSchema',
  'credentialStatus',
  'refreshService',
  'render',
  'renderMethod',
]);

// In a passport about spirits or packaging tests, "proof" may be a plain fact.
const isMachinery = (key, value) => MACHINE_FIELDS.has(key) || (key === 'proof' && isBranch(value));

/** A passport without its machinery, wherever that stood: `{ content, machinery }`. */
export function splitMachinery(data) {
  const machinery = new Map();
  function clean(value) {
    if (Array.isArray(value)) return value.map(clean);
    if (!isBranch(value)) return value;
    const kept = Object.entries(value).filter(([key, inner]) => {
      if (!isMachinery(key, inner)) return true;
      if (!machinery.has(key)) machinery.set(key, []);
      machinery.get(key).push(inner);
      return false;
    });
    return Object.fromEntries(kept.map(([key, inner]) => [key, clean(inner)]));
  }
  const content = clean(data);
  return {
    content,
    machinery: Object.fromEntries([...machinery].map(([key, values]) => [key, values.flat()])),
  };
}

const ENCODED = /^data:[\w.+/-]*[;,]|^(?=.*[a-z])(?=.*[A-Z])[\w+/=.\r\n-]{200,}$/;
const MARKUP = /^\s*<(!doctype|html|div|p|span|table|ul|ol|h[1-6]|svg|style)[\s>]/i;

/** A picture or another file, written into the passport as base64. */
export const isEncoded = (text) => ENCODED.test(text.slice(0, 400));

/** The words of a value that was written as HTML. Any other text stays as it is. */
export const withoutMarkup = (text) =>
  MARKUP.test(text.slice(0, 100))
    ? text
        .replace(/<(style|script)\b[^<>]*>[^<]*/gi, ' ')
        .replace(/<\/?[a-z!][^<>]*>/gi, ' ')
        .replace(/&(nbsp|amp|lt|gt);/g, (entity, name) => ENTITIES[name])
        .replace(/\s+/g, ' ')
        .trim()
    : text;

const ENTITIES = { nbsp: ' ', amp: '&', lt: '<', gt: '>' };
