/** The conventions that the cells read so far follow, such as day before month, by topic. */
export class Conventions {
  #seen = new Map();

  /** A column's conventions also count for `table`, which stands in where the column shows none. */
  constructor(table) {
    this.table = table;
  }

  note(topic, convention) {
    if (!this.#seen.has(topic)) this.#seen.set(topic, new Set());
    this.#seen.get(topic).add(convention);
    this.table?.note(topic, convention);
  }

  /** The one convention seen; null when several were, and undefined when none was. */
  on(topic) {
    const seen = this.#seen.get(topic);
    if (!seen) return this.table?.on(topic);
    return seen.size === 1 ? [...seen][0] : null;
  }
}
