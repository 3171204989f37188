import { matchKey } from '@packaging-tracker/rules/codes';
import { chunksOf } from '../../platform/db/helpers.js';
import { InputError } from '../../platform/errors.js';
import { changePortfolio } from '../change.js';
import { skusByCode } from './queries.js';

/**
 * Takes SKUs out of the portfolio, or puts them back. Their documents, history and volumes stay.
 * Gives how many were not in that state already.
 */
export const setArchived = (context, workspaceId, codes, archived) =>
  changePortfolio(context, workspaceId, async (change) => {
    const skus = await skusByCode(change.trx, workspaceId, codes);
    const unknown = codes.filter((code) => !skus.has(matchKey(code)));
    if (unknown.length > 0) {
      throw new InputError(`This workspace has no SKU with the code ${unknown.join(', ')}.`);
    }
    const ids = [...skus.values()]
      .filter((sku) => Boolean(sku.archivedAt) !== archived)
      .map(({ id }) => id);
    for (const chunk of chunksOf(ids)) {
      await change.trx
        .updateTable('skus')
        .set({ archivedAt: archived ? change.now : null })
        .where('id', 'in', chunk)
        .execute();
    }
    for (const id of ids) change.record(id, archived ? 'sku_archived' : 'sku_restored');
    change.touch(ids);
    return ids.length;
  });
