// A SKU's `countedIn` column holds the ids of the workspace's counters that include it.

export const joinCounters = (ids) => ids.join();

export const countersOf = ({ countedIn }) => (countedIn ? countedIn.split(',') : []);

export const isCountedIn = (row, counterId) => countersOf(row).includes(counterId);
