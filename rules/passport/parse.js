export const MAX_PASSPORT_BYTES = 5 * 1024 * 1024;
export const MAX_PASSPORT_DEPTH = 32;
export const MAX_PASSPORT_VALUES = 20000;

/** `code` is `not-json`, `too-large` or `too-deep`. */
export class PassportError extends Error {
  constructor(code, message) {
    super(message);
    this.name = 'PassportError';
    this.code = code;
  }
}

export const isBranch = (value) => typeof value === 'object' && value !== null;

function checkExtent(root) {
  let level = [root];
  let values = 0;
  for (let depth = 1; level.length > 0; depth += 1) {
    if (depth > MAX_PASSPORT_DEPTH) {
      throw new PassportError('too-deep', `is nested more than ${MAX_PASSPORT_DEPTH} levels deep`);
    }
    const children = level.flatMap((branch) => Object.values(branch));
    values += children.length;
    if (values > MAX_PASSPORT_VALUES) {
      throw new PassportError('too-large', `holds more than ${MAX_PASSPORT_VALUES} values`);
    }
    level = children.filter(isBranch);
  }
}

const STRING_OR_NUMBER = /"[^"\\]*(?:\\.[^"\\]*)*"|-?\d[\d.eE+-]*/g;

// JSON.parse would round a long identifier, such as an 18-digit pallet code, to another number.
const quoteLongIntegers = (text) =>
  text.replace(STRING_OR_NUMBER, (token) => (/^-?\d{16,}$/.test(token) ? `"${token}"` : token));

/** A passport's data, or a PassportError whose message completes "The file …". */
export function parsePassport(text) {
  if (text.length > MAX_PASSPORT_BYTES) {
    throw new PassportError('too-large', `is larger than ${MAX_PASSPORT_BYTES / 1024 / 1024} MB`);
  }
  const json = text.replace(/^\ufeff/, '');
  let data;
  try {
    data = JSON.parse(json);
  } catch {
    throw new PassportError('not-json', 'is not valid JSON');
  }
  if (!isBranch(data) || Object.keys(data).length === 0) {
    throw new PassportError('not-json', 'holds no passport data');
  }
  checkExtent(data);
  return /[:,[]\s*-?\d{16}/.test(json) ? JSON.parse(quoteLongIntegers(json)) : data;
}
