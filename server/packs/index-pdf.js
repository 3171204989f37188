import { wordingIn } from '../platform/i18n.js';

function packWording({ language, t }) {
  const say = (key, values) => t(`packs:${key}`, values);
  const { format } = wordingIn(language);
  const kindName = (kind) => t(`documents:kinds.${kind}`);
  const absenceCells = ({ skuCode, kind, reason, parts }) => [
    skuCode,
    kindName(kind),
    say(`absence.${reason}`, { parts: format.list(parts) }),
  ];
  return { say, format, absenceCells, kindName };
}

const warning = (text) => ({ text, colour: 'warning', bold: true });

function entryCells(entry, { say, format, kindName }) {
  const kind = kindName(entry.kind);
  const scope = entry.partRetired ? 'retiredPart' : 'onePart';
  // A supplier's paper about one part is filed with the dossier, but is not the dossier.
  const isOfKind = entry.kind !== 'dossier' || !entry.component;
  const description = [
    isOfKind && entry.title !== kind && kind,
    entry.title,
    entry.component && say(scope, { part: entry.component }),
    entry.expired && say('expired'),
  ]
    .filter(Boolean)
    .join('\n');
  return [
    entry.expired ? warning(description) : description,
    [`v${entry.version}`, entry.language].filter(Boolean).join(' · '),
    format.date(entry.issuedOn),
    { text: entry.path.split('/').at(-1), colour: 'muted' },
  ];
}

function docStateCell({ docState, docValidUntil }, { say, format }) {
  const hasEnd = docValidUntil && (docState === 'issued' || docState === 'expired');
  const state = say(`docState.${docState}`);
  const text = hasEnd ? say('validUntil', { state, date: format.date(docValidUntil) }) : state;
  return docState === 'issued' ? text : warning(text);
}

function skuBlocks(sku, wording) {
  const { say, format } = wording;
  const facts = [
    { label: say('docOnRecord'), value: docStateCell(sku, wording) },
    { label: say('markets'), value: format.countries(sku.markets) },
    { label: 'GTIN', value: sku.gtins.join(', ') },
  ];
  const columns = Object.entries({ document: 30, version: 12, issued: 21, file: 37 }).map(
    ([key, width]) => ({ title: say(`columns.${key}`), width }),
  );
  return [
    { type: 'heading', text: `${sku.code} · ${sku.name}` },
    { type: 'rows', rows: facts.filter(({ value }) => value) },
    sku.entries.length > 0
      ? { type: 'table', columns, rows: sku.entries.map((entry) => entryCells(entry, wording)) }
      : { type: 'paragraph', text: say('noDocuments') },
  ];
}

function missingBlocks(absences, { say, absenceCells }) {
  if (absences.length === 0) return [{ type: 'note', text: say('nothingMissing') }];
  const columns = Object.entries({ sku: 20, document: 35, reason: 45 }).map(([key, width]) => ({
    title: say(`columns.${key}`),
    width,
  }));
  return [
    { type: 'heading', text: say('missing') },
    { type: 'table', columns, rows: absences.map(absenceCells) },
  ];
}

/** The index, for `renderPdf`. What is expired or missing comes first. */
export function describeIndex({ skus, workspace, createdAt }, caller) {
  const wording = packWording(caller);
  const { say, format } = wording;
  const entries = skus.flatMap((sku) => sku.entries);
  const expired = [
    ...new Set(entries.filter((entry) => entry.expired).map((entry) => entry.skuCode)),
  ];
  const subtitle = `${workspace.name} · ${format.day(createdAt)}`;
  return {
    title: say('title'),
    language: caller.language,
    createdAt,
    footer: `${say('title')} · ${subtitle}`,
    blocks: [
      { type: 'title', text: say('title'), subtitle },
      { type: 'paragraph', text: say('introduction') },
      {
        type: 'rows',
        rows: [
          { label: say('skus'), value: skus.length },
          { label: say('documents'), value: entries.length },
        ],
      },
      expired.length > 0 && {
        type: 'note',
        warning: true,
        text: say('expiredFor', { codes: format.list(expired) }),
      },
      ...missingBlocks(
        skus.flatMap((sku) => sku.flaws),
        wording,
      ),
      ...skus.flatMap((sku) => skuBlocks(sku, wording)),
    ].filter(Boolean),
  };
}

/** The index's list of what is missing, as plain text. */
export function missingList({ skus }, caller) {
  const { say, absenceCells } = packWording(caller);
  const lines = skus.flatMap((sku) => sku.flaws).map((absence) => absenceCells(absence).join('\t'));
  const text = lines.length > 0 ? [say('missing'), '', ...lines] : [say('nothingMissing')];
  return `${text.join('\r\n')}\r\n`;
}
