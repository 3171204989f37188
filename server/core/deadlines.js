import { translator } from '../platform/i18n.js';

// Dates for businesses in Regulation (EU) 2025/40. Titles are in locales/*/deadlines.json.
// On a shared day, those that bind manufacturers, importers and producers come first.

const fixed = (date, id, article, binds) => ({ id, date, article, binds, conditional: false });

/** The date moves if an act of the Commission is late. */
const earliest = (...row) => ({ ...fixed(...row), conditional: true });

export const DEADLINES = [
  fixed('2025-02-11', 'in-force', '71', 'all'),
  fixed('2026-08-12', 'applies', '71', 'all'),
  fixed('2026-08-12', 'pfas-limits', '5(5)', 'manufacturersAndImporters'),
  fixed('2027-02-12', 'epr-symbol', '12(9)', 'producersWithSymbol'),
  fixed('2027-02-12', 'own-containers', '32(1)', 'takeAway'),
  fixed('2027-02-12', 'penalty-rules', '68(1)', 'memberStates'),
  fixed('2028-02-12', 'compostable-formats', '9(1)', 'manufacturersAndImporters'),
  fixed('2028-02-12', 'sales-empty-space', '24(4)', 'fillers'),
  fixed('2028-02-12', 'reusable-take-away', '33(1)', 'takeAwayNotMicro'),
  earliest('2028-08-12', 'material-label', '12(1)', 'manufacturersAndImporters'),
  earliest('2028-08-12', 'explain-labels', '55(1)(d)', 'producers'),
  fixed('2028-08-12', 'old-material-codes', '70(2)', 'all'),
  earliest('2028-08-12', 'recycled-content-label', '12(4)', 'labelUsers'),
  earliest('2029-01-01', 'recycled-content-method', '7(11)', 'manufacturersAndImporters'),
  earliest('2029-02-12', 'reusable-label', '12(2)', 'manufacturersAndImporters'),
  fixed('2029-02-12', 'plastic-bans', '67(5)', 'allByNationalLaw'),
  fixed('2029-12-31', 'old-minimisation-rule', '70(1)(b)', 'manufacturers'),
  earliest('2030-01-01', 'grade-required', '6(3)', 'manufacturersAndImporters'),
  earliest('2030-01-01', 'recycled-content-2030', '7(1)', 'manufacturersAndImporters'),
  fixed('2030-01-01', 'minimisation', '10(1)', 'manufacturersAndImporters'),
  fixed('2030-01-01', 'format-bans', '25(1)', 'all'),
  fixed('2030-01-01', 'innovative-packaging', '6(10)', 'all'),
  earliest('2030-01-01', 'empty-space-cap', '24(1)', 'fillers'),
  fixed('2030-01-01', 'reuse-targets-2030', '29', 'reuseOperators'),
  earliest('2030-01-01', 'reuse-proof', '30(4)', 'reuseOperators'),
  fixed('2030-01-01', 'refill-floor-space', '28(5)', 'largeShops'),
  fixed('2031-06-30', 'first-reuse-report', '31(2)', 'reuseOperators'),
  earliest('2031-08-12', 'unlabelled-stock', '12(12)', 'all'),
  earliest('2032-02-12', 'unlabelled-reusable-stock', '12(12)', 'all'),
  earliest('2035-01-01', 'recycled-at-scale', '6(2)(b)', 'manufacturersAndImporters'),
  fixed('2038-01-01', 'grade-c-barred', '6(3)', 'manufacturersAndImporters'),
  fixed('2040-01-01', 'recycled-content-2040', '7(2)', 'manufacturersAndImporters'),
  fixed('2040-01-01', 'reuse-targets-2040', '29', 'reuseOperators'),
];

const translated = new Map();

/** The regulation's dates for businesses, past ones too, in order. */
export function deadlinesIn(language) {
  if (!translated.has(language)) {
    const t = translator(language);
    const translate = (deadline) => ({
      ...deadline,
      title: t(`deadlines:titles.${deadline.id}`),
      binds: t(`deadlines:binds.${deadline.binds}`),
    });
    translated.set(language, DEADLINES.map(translate));
  }
  return translated.get(language);
}
