import { setImmediate as letOthersRun } from 'node:timers/promises';
import { docStateOn } from '@packaging-tracker/rules/doc-state';
import { standingOf } from '../accounts/workspaces.js';
import { actionPlanPage } from '../next-step/plan.js';
import { renderPdfInWorker } from '../platform/pdf/worker.js';

const BAR_LENGTH = 40;

export async function wholePlan(context, caller) {
  const steps = [];
  let cursor;
  do {
    const page = await actionPlanPage(context, caller, { cursor, limit: 25 });
    steps.push(...page.items.map(({ title, reason }) => [title, reason]));
    cursor = page.nextCursor;
    await letOthersRun();
  } while (cursor);
  return steps;
}

const table = (columns, rows) => ({
  type: 'table',
  columns: columns.map(([title, width]) => ({ title, width })),
  rows,
});

export async function baselineReport({ workspace, skus, steps, generatedAt }, translate, language) {
  const t = (key, values) => translate(`reports:${key}`, values);
  const heading = (key) => ({ type: 'heading', text: t(key) });
  const { skuCount, compliantCount, complianceLevel: level } = standingOf(workspace);
  const today = workspace.assessedOn;
  const title = t('baseline');
  const subtitle = `${workspace.name} · ${today}`;
  const bars = ['A', 'B', 'C', 'NR', null].map((grade) => {
    const count = skus.filter((sku) => sku.grade === grade).length;
    const text = '█'.repeat(count && Math.ceil((BAR_LENGTH * count) / skus.length));
    return [grade ?? t('notGraded'), String(count), { text, colour: 'accent' }];
  });
  const standing = level === null ? '–' : `${level} % (${compliantCount} / ${skuCount})`;
  const skuRows = skus.map((sku) => [
    sku.code,
    sku.name,
    sku.grade ?? t('notGraded'),
    t(`doc.${docStateOn(sku, today)}`),
  ]);
  const blocks = [
    { type: 'title', text: title, subtitle },
    heading('level'),
    { type: 'paragraph', text: standing, bold: true },
    { type: 'note', text: t('caveat') },
    heading('grade'),
    table(
      [
        [t('grade'), 2],
        ['SKU', 1],
        ['', 6],
      ],
      bars,
    ),
    heading('plan'),
    table(
      [
        [t('step'), 2],
        [t('reason'), 3],
      ],
      steps,
    ),
    { type: 'heading', text: 'SKU' },
    table(
      [
        ['SKU', 2],
        [t('name'), 4],
        [t('grade'), 2],
        ['DoC', 2],
      ],
      skuRows,
    ),
  ];
  const description = { title, language, createdAt: generatedAt, footer: subtitle, blocks };
  return {
    kind: 'baseline_pdf',
    market: null,
    title,
    mime: 'application/pdf',
    fileName: `Baseline_${today}.pdf`,
    content: await renderPdfInWorker(description),
  };
}
