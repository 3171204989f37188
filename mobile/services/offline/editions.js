import { hasFile, obtainFile } from './content';

const nameOf = ({ market }) => market ?? 'baseline';

/** Fetches a report's file, and notes it as the edition of that report which the device has. */
export async function keepEdition(cache, report) {
  await obtainFile(cache, report);
  const { editions } = cache.store.getState();
  if (editions[nameOf(report)]?.fileKey === report.fileKey) return;
  // A worksheet's tables are shown from the list, which is always the newest.
  const { rows, omitted, ...edition } = report;
  await cache.save({ editions: { ...editions, [nameOf(report)]: edition } });
}

/** The edition that the device has in place of this one, or null if it has this one or none. */
export async function earlierEdition(cache, report) {
  await cache.ready;
  const earlier = cache.store.getState().editions[nameOf(report)];
  if (!earlier || (await hasFile(cache, report))) return null;
  return (await hasFile(cache, earlier)) ? earlier : null;
}
