import { encodeCursor } from '../platform/paging.js';

export const ODD_TEXT = [
  ...['', ' ', '\0', '\ud800', '😀', "'%_\\", '__proto__', 'constructor', 'x'.repeat(300), '-1'],
  ...['2027-02-30', '2090-12-31T23:59:60Z', '9999-12-31T23:59:59-23:59', '2090-01-01T00:00:00+02'],
  ...[['a', 'b', 'c'], [1, 1, 1], ['a', 2 ** 40, 'c'], [null], {}].map(encodeCursor),
];
