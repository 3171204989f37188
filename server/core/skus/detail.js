import { inSnapshot } from '../../platform/db/helpers.js';
import { suppliedByPart, weightInForce } from '../parts/values.js';
import { componentsBySku, presentSku, requireSku } from './queries.js';

/** Stored SKUs in full: their components, and the section that each feature adds. */
export async function detailSkus(context, rows, caller) {
  const components = await componentsBySku(
    context.db,
    rows.map(({ id }) => id),
  );
  const partKeys = new Set([...components.values()].flat().map(({ partKey }) => partKey));
  const supplied = await suppliedByPart(context.db, partKeys);
  const skus = rows.map((row) => ({
    ...presentSku(row, caller.workspace.assessedOn),
    components: (components.get(row.id) ?? []).map((component) => ({
      ...component,
      weightG: weightInForce(component, supplied.get(component.partKey)),
      supplied: supplied.get(component.partKey) ?? [],
    })),
  }));
  for (const { name, load } of context.hooks.skuSection) {
    const lists = await load(context, skus, caller);
    for (const sku of skus) sku[name] = lists.get(sku.id) ?? [];
  }
  return skus;
}

export const skuDetail = (context, id, caller) =>
  inSnapshot(context.db, async (db) => {
    const row = await requireSku(db, caller.workspace.id, id);
    return (await detailSkus({ ...context, db }, [row], caller))[0];
  });
