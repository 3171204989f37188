import { hasEnded, overlap } from '@packaging-tracker/rules/periods';
import { chunksOf, selectAll, upsertAll } from '../platform/db/helpers.js';

export const volumeKey = ({ skuId, market, year }) => `${skuId} ${market} ${year}`;

/** The row to store for a year, and whether it drops figures that were given in another way. */
function merged({ year, figures }, stored, today) {
  const entryOf = ({ period, units }) => ({ units, interim: !hasEnded(year, period, today) });
  if (!figures[0].period) {
    const { units, interim } = entryOf(figures[0]);
    return { values: { units, interim: Number(interim), periods: null }, drops: stored?.periods };
  }
  const given = figures.map(({ period }) => period);
  const earlier = Object.entries(JSON.parse(stored?.periods ?? '{}')).filter(
    ([period]) => !given.includes(period),
  );
  const kept = earlier.filter(([period]) => !given.some((one) => overlap(one, period)));
  const all = [...kept, ...figures.map((figure) => [figure.period, entryOf(figure)])];
  const values = {
    units: all.reduce((sum, [, { units }]) => sum + units, 0),
    interim: Number(all.some(([, { interim }]) => interim)),
    periods: JSON.stringify(Object.fromEntries(all.sort(([a], [b]) => a.localeCompare(b)))),
  };
  return { values, drops: stored && (!stored.periods || kept.length < earlier.length) };
}

/**
 * Stores `{ skuId, market, year, figures: [{ period, units }] }`, whose periods do not overlap. A
 * figure replaces all that it overlaps. Gives how many were `created`, `updated` and `unchanged`, and
 * as `replacing` those that lost a figure for a longer or shorter period.
 */
export async function saveVolumes(change, volumes) {
  const { trx, workspaceId, today } = change;
  const result = { created: 0, updated: 0, unchanged: 0, replacing: [] };
  for (const chunk of chunksOf(volumes)) {
    const before = await selectAll(new Set(chunk.map(({ skuId }) => skuId)), (ids) =>
      trx.selectFrom('volumes').selectAll().where('skuId', 'in', ids),
    );
    const storedByKey = new Map(before.map((row) => [volumeKey(row), row]));
    const rows = chunk.flatMap((volume) => {
      const { skuId, market, year } = volume;
      const stored = storedByKey.get(volumeKey(volume));
      const { values, drops } = merged(volume, stored, today);
      if (drops) result.replacing.push(volume);
      const isSame = Object.entries(values).every(([name, value]) => stored?.[name] === value);
      result[isSame ? 'unchanged' : stored ? 'updated' : 'created'] += 1;
      return isSame ? [] : { workspaceId, skuId, market, year, ...values };
    });
    await upsertAll(trx, 'volumes', rows, ['skuId', 'market', 'year']);
    if (rows.length > 0) change.touchWorkspace();
  }
  return result;
}
