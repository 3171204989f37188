import { DOC_STATES } from '@packaging-tracker/rules/doc-state';
import { GRADES } from '@packaging-tracker/rules/grades';
import { localeOf } from '@packaging-tracker/rules/languages';
import {
  CHART_TICKS,
  describeLevelChart,
  levelChart,
} from '@packaging-tracker/rules/level-history';
import { marketsInShort } from '@packaging-tracker/rules/markets';
import { Mutex } from 'async-mutex';
import { levelOf } from '../core/workspaces.js';
import { translator, wordingIn } from '../platform/i18n.js';
import { renderPdfInWorker } from '../platform/pdf/worker.js';

const BAR_LENGTH = 40;
const DAYS_CHARTED = 365;

// One of the two PDF threads stays free for packs, for which someone is waiting.
const rendering = new Mutex();

const heading = (text) => ({ type: 'heading', text });

/** `columns` are `[title, width, align]`. */
const table = (columns, rows) => ({
  type: 'table',
  columns: columns.map(([title, width, align]) => ({ title, width, align })),
  rows,
});

function wordingFor(language) {
  const t = translator(language);
  const say = (key, values) => t(`reports:${key}`, values);
  const locale = localeOf(language);
  return {
    t,
    say,
    rules: wordingIn(language),
    number: new Intl.NumberFormat(locale).format,
    percent: new Intl.NumberFormat(locale, { style: 'percent' }).format,
    grade: (grade) => grade ?? say('notGraded'),
    docState: (state) => say(`doc.${state}`),
  };
}

function chart(skus, title, field, values, wording) {
  const bars = values.map((value) => {
    const count = skus.counts[field].get(value) ?? 0;
    const text = '█'.repeat(count && Math.ceil((BAR_LENGTH * count) / skus.total));
    return [wording[field](value), wording.number(count), { text, colour: 'accent' }];
  });
  const columns = [
    [title, 3.5],
    ['SKU', 1, 'right'],
    ['', 5.5],
  ];
  return table(columns, bars);
}

function historyBlocks({ workspace, history }, { rules: { t, format }, percent: ofOne }) {
  const drawn = levelChart(history, workspace.assessedOn, DAYS_CHARTED);
  // One day is no history.
  if (!drawn || drawn.from === drawn.to) return [];
  const percent = (level) => ofOne(level / 100);
  return [
    { type: 'paragraph', text: t('levelHistory.title'), bold: true },
    {
      type: 'stepChart',
      spans: drawn.spans.map((span) => ({ ...span, height: span.level / 100 })),
      ticks: CHART_TICKS.map((level) => ({ height: level / 100, text: percent(level) })),
      ends: [drawn.from, drawn.to].map(format.date),
    },
    { type: 'paragraph', text: describeLevelChart(drawn, { t, date: format.date, percent }) },
  ];
}

function summaryBlocks({ workspace, skus, card, history }, wording) {
  const { t, say, number, percent } = wording;
  const { skuCount: all, compliantCount: compliant, complianceLevel } = levelOf(workspace);
  const level = complianceLevel === null ? '—' : percent(complianceLevel / 100);
  return [
    { type: 'note', text: say('caveat') },
    heading(`${say('level')}: ${level}`),
    { type: 'paragraph', text: say('compliant', { compliant, all }) },
    ...historyBlocks({ workspace, history }, wording),
    chart(skus, say('grade'), 'grade', [...GRADES, null], wording),
    chart(skus, t('documents:kinds.doc'), 'docState', DOC_STATES, wording),
    heading(say('findings')),
    { type: 'rows', rows: card.trace.map(({ label, count }) => ({ label, value: number(count) })) },
    ...card.advisories.map(({ label }) => ({ type: 'paragraph', text: label })),
  ];
}

function planBlocks({ card, plan }, { say }) {
  const columns = [
    [say('step'), 2],
    [say('reason'), 3],
  ];
  // With no steps, the card is the one that says that nothing is due.
  const steps = plan.items.length > 0 ? plan.items : [card];
  return [
    heading(say('plan')),
    plan.nextCursor && { type: 'paragraph', text: say('firstSteps', { number: steps.length }) },
    table(
      columns,
      steps.map(({ title, reason }) => [title, reason]),
    ),
  ];
}

function skuBlocks({ skus }, { t, say, grade, docState }) {
  const { total, listed } = skus;
  const columns = [
    ['SKU', 14],
    [say('name'), 27],
    [t('packs:markets'), 16],
    [say('grade'), 11],
    [say('docColumn'), 13],
    [say('lacks'), 20],
  ];
  const docStates = Object.fromEntries(DOC_STATES.map((state) => [state, docState(state)]));
  const [declaration, componentData] = [say('lacking.declaration'), say('lacking.componentData')];
  const rows = listed.map((sku) => [
    sku.code,
    sku.name,
    marketsInShort(sku.markets).join(' '),
    grade(sku.grade),
    docStates[sku.docState],
    [sku.lacksDeclaration && declaration, sku.hasGaps && componentData].filter(Boolean).join('\n'),
  ]);
  if (total === 0) return [];
  if (listed.length === total) return [heading(say('portfolio')), table(columns, rows)];
  const text = say('mostUrgent.explanation', { listed: listed.length, all: total });
  return [heading(say('mostUrgent.title')), { type: 'paragraph', text }, table(columns, rows)];
}

/** The baseline report, with its file's `content`. */
export async function baselineReport(facts, language) {
  const { workspace, skus, generatedAt } = facts;
  const wording = wordingFor(language);
  const title = wording.say('baseline');
  const subtitle = `${workspace.name} · ${wordingIn(language).format.date(workspace.assessedOn)}`;
  const blocks = [
    { type: 'title', text: title, subtitle },
    ...summaryBlocks(facts, wording),
    ...planBlocks(facts, wording),
    ...skuBlocks(facts, wording),
  ].filter(Boolean);
  const footer = `${title} · ${subtitle}`;
  return {
    kind: 'baseline_pdf',
    market: null,
    title,
    mime: 'application/pdf',
    fileName: `Baseline_${workspace.assessedOn}.pdf`,
    ...(skus.listed.length < skus.total && {
      skuList: { mime: 'text/csv', fileName: `Baseline_${workspace.assessedOn}_SKUs.csv` },
    }),
    content: await rendering.runExclusive(() =>
      renderPdfInWorker({ title, language, createdAt: generatedAt, footer, blocks }),
    ),
  };
}
