import { setImmediate as letOthersRun } from 'node:timers/promises';
import { requireWorkspace } from '../core/workspaces.js';
import { levelHistory } from '../core/level-history.js';
import { groupedPlanPage, nextStep } from '../next-step/plan.js';
import { inSnapshot } from '../platform/db/helpers.js';
import { skuPages } from '../core/skus/queries.js';
import { openSheets } from './epr-sheets.js';
import { createSkuList } from './sku-list.js';

const PAGE_SIZE = 50;
const STEPS_LISTED = 25;

/** All that the reports say, from one snapshot, read in small pages so that others get a turn. */
export const loadReportData = (context, caller, workings) =>
  inSnapshot(context.db, async (db) => {
    const workspace = await requireWorkspace(db, caller.workspace.id);
    const sheets = await openSheets(db, workspace);
    const skus = createSkuList(workspace.assessedOn);
    const reader = { ...caller, workspace };
    for await (const page of skuPages(db, workspace.id, PAGE_SIZE)) {
      await workings.add(await sheets.add(page));
      await workings.addSkus(skus.add(page));
      await letOthersRun();
    }
    return {
      workspace,
      skus: skus.finish(),
      sheets: sheets.byMarket,
      history: await levelHistory(db, workspace),
      card: await nextStep({ ...context, db }, reader),
      plan: await groupedPlanPage({ ...context, db }, reader, { limit: STEPS_LISTED }),
      generatedAt: context.clock.instant(),
    };
  });
