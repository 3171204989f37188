const SKUS_PER_PAGE = 50;

/**
 * Which SKUs are whole on the device, as `{ revision, files: { [sha256]: bytes } }`, and so which
 * files are kept. They are stored in pages, so that a change to one costs the same however many
 * there are. `onChange(pages, totals)` is given the pages to store, by number.
 */
export function createHoldings(onChange) {
  const pages = [];
  const pageOf = new Map();
  /** By SHA-256, how many SKUs hold a file. */
  const holders = new Map();
  /** Files that may no longer be needed. */
  const loose = new Set();
  let bytes = 0;

  function take(id) {
    const page = pages[pageOf.get(id)];
    for (const [sha256, size] of Object.entries(page[id].files)) {
      holders.set(sha256, holders.get(sha256) - 1);
      if (holders.get(sha256) > 0) continue;
      holders.delete(sha256);
      loose.add(sha256);
      bytes -= size;
    }
    delete page[id];
    pageOf.delete(id);
  }

  function place(id, record, number) {
    if (pageOf.has(id)) take(id);
    (pages[number] ??= {})[id] = record;
    pageOf.set(id, number);
    for (const [sha256, size] of Object.entries(record.files)) {
      if (!holders.has(sha256)) bytes += size;
      holders.set(sha256, (holders.get(sha256) ?? 0) + 1);
    }
  }

  let filling = 0;
  function pageWithRoom() {
    while (Object.keys(pages[filling] ?? {}).length >= SKUS_PER_PAGE) filling += 1;
    return filling;
  }

  const totals = () => ({ count: holders.size, bytes });
  const report = (numbers) =>
    onChange(
      [...new Set(numbers)].map((number) => [number, pages[number]]),
      totals(),
    );

  return {
    loose,
    totals,
    skuCount: () => pageOf.size,
    ids: () => [...pageOf.keys()],
    revisionOf: (id) => pages[pageOf.get(id)]?.[id].revision,
    hasFile: (sha256) => holders.has(sha256),

    restore(number, page) {
      for (const [id, record] of Object.entries(page)) place(id, record, number);
    },

    /** `records` are by SKU id. */
    hold: (records) =>
      report(
        Object.entries(records).map(([id, record]) => {
          const number = pageOf.get(id) ?? pageWithRoom();
          place(id, record, number);
          return number;
        }),
      ),

    release(ids) {
      const held = ids.filter((id) => pageOf.has(id));
      const numbers = held.map((id) => pageOf.get(id));
      held.forEach(take);
      filling = 0;
      return report(numbers);
    },
  };
}
