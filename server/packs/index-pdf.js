import { setImmediate as letOthersRun } from 'node:timers/promises';
import { isSound } from '@packaging-tracker/rules/documents/article5-table';
import { DOCUMENT_KINDS } from '@packaging-tracker/rules/documents/kinds';
import { describeFlaw } from '@packaging-tracker/rules/documents/pack';
import { localeOf } from '@packaging-tracker/rules/languages';
import { wordingIn } from '../platform/i18n.js';
import { article5Blocks } from './article5-pdf.js';

function packWording({ language, t }) {
  const say = (key, values) => t(`packs:${key}`, values);
  const { format, fieldNames, t: rules } = wordingIn(language);
  const number = new Intl.NumberFormat(localeOf(language), { maximumSignificantDigits: 15 }).format;
  const kindName = (kind) => t(`documents:kinds.${kind}`);
  const flawCells = (flaw) => [
    flaw.skuCode,
    kindName(flaw.kind),
    describeFlaw(flaw, { t: rules, list: format.list }),
  ];
  return { say, format, fieldNames, number, flawCells, kindName };
}

const warning = (text) => ({ text, colour: 'warning', bold: true });

const columnsOf = (widths, say) =>
  Object.entries(widths).map(([key, width]) => ({ title: say(`columns.${key}`), width }));

function entryCells(entry, { say, format, kindName }) {
  const kind = kindName(entry.kind);
  const scope = entry.partRetired ? 'retiredPart' : 'onePart';
  const inForce = entry.standing === 'current';
  // A supplier's paper about one part is filed with the dossier, but is not the dossier.
  const isOfKind = entry.kind !== 'dossier' || !entry.component;
  const description = [
    isOfKind && entry.title !== kind && kind,
    entry.title,
    entry.component && say(scope, { part: entry.component }),
    !inForce && say(`marks.${entry.standing}`),
  ]
    .filter(Boolean)
    .join('\n');
  return [
    inForce ? description : warning(description),
    [!entry.goesByLanguage && `v${entry.version}`, entry.language].filter(Boolean).join(' · '),
    format.date(entry.issuedOn),
    { text: entry.path.split('/').at(-1), colour: 'muted' },
  ];
}

function docStateCell({ docState, docValidUntil, flaws }, { say, format, flawCells }) {
  const hasEnd = docValidUntil && (docState === 'issued' || docState === 'expired');
  const state = say(`docState.${docState}`);
  const text = hasEnd ? say('validUntil', { state, date: format.date(docValidUntil) }) : state;
  const flaw = flaws.find(({ kind }) => kind === 'doc');
  if (!flaw) return text;
  return warning(docState === 'issued' ? flawCells(flaw).at(-1) : text);
}

function skuBlocks(sku, kinds, wording) {
  const { say, format } = wording;
  const facts = [
    { label: say('docOnRecord'), value: kinds.includes('doc') && docStateCell(sku, wording) },
    { label: say('markets'), value: format.countries(sku.markets) },
    { label: 'GTIN', value: sku.gtins.join(', ') },
  ];
  const columns = columnsOf({ document: 30, version: 12, issued: 21, file: 37 }, say);
  return [
    { type: 'heading', text: `${sku.code} · ${sku.name}` },
    { type: 'rows', rows: facts.filter(({ value }) => value) },
    sku.entries.length > 0
      ? { type: 'table', columns, rows: sku.entries.map((entry) => entryCells(entry, wording)) }
      : { type: 'paragraph', text: say('noDocuments') },
    ...(sku.article5 ? article5Blocks(sku, wording) : []),
  ];
}

const EXCEPTIONS = ['waiver', 'override', 'not_this_part'];

/** The codes of the SKUs whose Article 5 table has a row like this. */
const codesWith = (skus, test) =>
  skus.filter((sku) => sku.article5?.some(({ rows }) => rows.some(test))).map(({ code }) => code);

/** What the front page and `MISSING.txt` both say: `{ notes, flaws, allClear }`. */
function summaryOf(skus, { say, format, flawCells }) {
  const flaws = skus.flatMap((sku) => sku.flaws);
  const codesOf = (test) => [...new Set(flaws.filter(test).map(({ skuCode }) => skuCode))];
  const notes = Object.entries({
    beyondLimitFor: codesOf(({ reason }) => reason === 'beyond-limit'),
    expiredFor: codesOf(({ kind, reason }) => kind === 'doc' && reason.startsWith('expired')),
    exceptionsFor: codesWith(skus, ({ standing }) => EXCEPTIONS.includes(standing)),
    doubtsFor: codesWith(
      skus.filter((sku) => sku.flaws.length === 0),
      (row) => !isSound(row) && !EXCEPTIONS.includes(row.standing),
    ),
  })
    .filter(([, codes]) => codes.length > 0)
    .map(([key, codes]) => say(key, { codes: format.list(codes) }));
  const allClear = flaws.length === 0 && notes.length === 0 && say('nothingMissing');
  return { notes, flaws: flaws.map(flawCells), allClear };
}

/** The index, for `renderPdf`. What is missing or not in force comes first. */
export async function describeIndex({ skus, kinds, workspace, createdAt }, reader) {
  const wording = packWording(reader);
  const { say, format, kindName } = wording;
  const { notes, flaws, allClear } = summaryOf(skus, wording);
  const subtitle = `${workspace.name} · ${format.day(createdAt)}`;
  const facts = [
    { label: say('skus'), value: skus.length },
    { label: say('documents'), value: skus.flatMap((sku) => sku.entries).length },
    kinds.length < DOCUMENT_KINDS.length && {
      label: say('kinds'),
      value: format.list(kinds.map(kindName)),
    },
  ];
  const columns = columnsOf({ sku: 20, document: 35, reason: 45 }, say);
  const sections = [];
  for (const sku of skus) {
    sections.push(...skuBlocks(sku, kinds, wording));
    await letOthersRun();
  }
  return {
    title: say('title'),
    language: reader.language,
    createdAt,
    footer: `${say('title')} · ${subtitle}`,
    blocks: [
      { type: 'title', text: say('title'), subtitle },
      { type: 'paragraph', text: say('introduction') },
      { type: 'rows', rows: facts.filter(Boolean) },
      ...notes.map((text) => ({ type: 'note', warning: true, text })),
      allClear && { type: 'note', text: allClear },
      flaws.length > 0 && { type: 'heading', text: say('missing') },
      flaws.length > 0 && { type: 'table', columns, rows: flaws },
      ...sections,
    ].filter(Boolean),
  };
}

/** The index's front page, as plain text. */
export function missingList({ skus }, reader) {
  const wording = packWording(reader);
  const { notes, flaws, allClear } = summaryOf(skus, wording);
  // A name with a tab or a line break must not make a column or a line of its own.
  const lines = flaws.map((cells) =>
    cells.map((cell) => cell.replace(/[\t\r\n]+/g, ' ')).join('\t'),
  );
  const paragraphs = [
    flaws.length > 0 && wording.say('missing'),
    lines.join('\r\n'),
    ...notes,
    allClear,
  ];
  return `${paragraphs.filter(Boolean).join('\r\n\r\n')}\r\n`;
}
