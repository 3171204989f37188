import { setImmediate as letOthersRun } from 'node:timers/promises';
import substanceRule from '@packaging-tracker/rules/next-step/rules/missing-substance-declaration';
import { requireWorkspace } from '../core/workspaces.js';
import { levelHistory } from '../core/level-history.js';
import { groupedPlanPage, nextStep } from '../next-step/plan.js';
import { inSnapshot } from '../platform/db/helpers.js';
import { isCountedIn } from '../core/findings/counted-in.js';
import { presentSku, skuPages } from '../core/skus/queries.js';
import { openSheets } from './epr-sheets.js';

const PAGE_SIZE = 50;
const STEPS_LISTED = 25;

/** All that the reports say, from one snapshot, read in small pages so that others get a turn. */
export const loadReportData = (context, caller, workings) =>
  inSnapshot(context.db, async (db) => {
    const workspace = await requireWorkspace(db, caller.workspace.id);
    const sheets = await openSheets(db, workspace);
    const skus = [];
    for await (const page of skuPages(db, workspace.id, PAGE_SIZE)) {
      await workings.add(await sheets.add(page));
      for (const row of page.filter(({ archivedAt }) => !archivedAt)) {
        const lacksDeclaration = isCountedIn(row, substanceRule.id);
        skus.push({ ...presentSku(row, workspace.assessedOn), lacksDeclaration });
      }
      await letOthersRun();
    }
    return {
      workspace,
      skus,
      sheets: sheets.byMarket,
      history: await levelHistory(db, workspace),
      card: await nextStep({ ...context, db }, caller),
      plan: await groupedPlanPage({ ...context, db }, caller, { limit: STEPS_LISTED }),
      generatedAt: context.clock.instant(),
    };
  });
