/**
 * `{ ...record, ...fields }` for hot paths. On Node 20, an object that starts as a spread gets a
 * shape of its own with each key that it gains, which makes it ten times as slow to make and use.
 */
export const extended = (record, fields) => ({ __proto__: Object.prototype, ...record, ...fields });
