import { setImmediate as letOthersRun } from 'node:timers/promises';
import { PACKAGING_LEVELS } from '@packaging-tracker/rules/packaging-levels';
import { guardFormula } from '../platform/tables/formula-guard.js';
import { translator, wordingIn } from '../platform/i18n.js';
import { csvFor } from './csv.js';

const COLUMNS = [
  ...['market', 'year', 'material_category', 'material', 'weight_kg'],
  ...['period', 'company', 'generated_on'],
];

// No row of totals: whoever adds up the weights would count it twice.
function csvOf({ market, year, partial, rows, omittedCount }, { workspace, language }) {
  const t = translator(language);
  const csv = csvFor(language);
  const lines = rows.map(({ category, material, weightKg }) => [
    category,
    material,
    csv.fixed(weightKg, 3),
  ]);
  if (omittedCount > 0) {
    lines.push(['omitted', t('reports:omitted.count', { number: omittedCount }), '']);
  }
  const period = partial ? 'partial_year' : 'full_year';
  const about = [period, guardFormula(workspace.name), workspace.assessedOn];
  const table = lines.map((line) => [market, year, ...line, ...about]);
  return Buffer.from(csv.header(COLUMNS) + csv.rows(table));
}

function eprReport(market, sheet, setting) {
  const t = translator(setting.language);
  const { year, partial, omitted, omittedCount } = sheet;
  const weights = [...sheet.grams]
    .sort(([a], [b]) => (a ?? Infinity) - (b ?? Infinity))
    .map(([number, grams]) => [String(number ?? 'unclassified'), Math.round(grams)]);
  // With nothing counted, a total of 0 would say that nothing was sold.
  const unknown = weights.length === 0 && omitted.length > 0;
  const country = wordingIn(setting.language).format.countries([market]);
  const marks = [partial && 'partial-year', omitted.length > 0 && 'incomplete'].filter(Boolean);
  const report = {
    kind: 'epr_csv',
    market,
    year,
    partial,
    title: t('reports:epr', { market: country, year }),
    mime: 'text/csv',
    fileName: `${['EPR', market, year, ...marks].join('_')}.csv`,
    workings: {
      mime: 'text/csv',
      fileName: `${['EPR', market, year, ...marks, 'workings'].join('_')}.csv`,
    },
    rows: weights.map(([category, grams]) => ({
      category,
      material: t(`reports:categories.${category}`),
      weightKg: grams / 1000,
    })),
    levels: PACKAGING_LEVELS.filter((level) => sheet.gramsByLevel.has(level)).map((level) => ({
      level,
      weightKg: Math.round(sheet.gramsByLevel.get(level)) / 1000,
    })),
    totalKg: unknown ? null : weights.reduce((sum, [, grams]) => sum + grams, 0) / 1000,
    omittedCount,
    omitted: omitted.map(({ lacks, ...sku }) => ({ ...sku, note: t(`reports:omitted.${lacks}`) })),
  };
  return { ...report, content: csvOf(report, setting) };
}

/** A report for each market's sheet, in the order of their titles, each with its file's `content`. */
export async function eprReports({ sheets, workspace }, language) {
  const reports = [];
  for (const [market, sheet] of sheets) {
    await letOthersRun();
    reports.push(eprReport(market, sheet, { workspace, language }));
  }
  return reports.sort((a, b) => a.title.localeCompare(b.title, language));
}
