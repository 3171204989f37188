import { setImmediate as letOthersRun } from 'node:timers/promises';
import substanceRule from '@packaging-tracker/rules/next-step/rules/missing-substance-declaration';
import { requireWorkspace } from '../accounts/workspaces.js';
import { actionPlanPage, nextStep } from '../next-step/plan.js';
import { inSnapshot } from '../platform/db/helpers.js';
import { presentSku } from '../portfolio/sku-rows.js';
import { openSheets } from './epr-sheets.js';

const PAGE_SIZE = 50;
const STEPS_LISTED = 25;

/** All that the reports say, from one snapshot, read in small pages so that others get a turn. */
export const reportFacts = (context, caller) =>
  inSnapshot(context.db, async (db) => {
    const workspace = await requireWorkspace(db, caller.workspace.id);
    const sheets = await openSheets(db, workspace);
    const pageAfter = (codeKey) =>
      db
        .selectFrom('skus')
        .selectAll()
        .where('workspaceId', '=', workspace.id)
        .where('codeKey', '>', codeKey)
        .orderBy('codeKey')
        .limit(PAGE_SIZE)
        .execute();
    const skus = [];
    for (let page = await pageAfter(''); page.length; page = await pageAfter(page.at(-1).codeKey)) {
      await sheets.add(page);
      for (const row of page.filter(({ archivedAt }) => !archivedAt)) {
        const lacksDeclaration = row.tallies.includes(substanceRule.id);
        skus.push({ ...presentSku(row, workspace.assessedOn), lacksDeclaration });
      }
      await letOthersRun();
    }
    return {
      workspace,
      skus,
      sheets: sheets.byMarket,
      card: await nextStep({ ...context, db }, caller),
      plan: await actionPlanPage({ ...context, db }, caller, { limit: STEPS_LISTED }),
      generatedAt: context.clock.instant(),
    };
  });
