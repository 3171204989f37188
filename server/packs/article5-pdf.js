import { isSound } from '@packaging-tracker/rules/documents/article5-table';

const COLUMNS = { part: 15, evidence: 28, people: 35, standing: 22 };

const lines = (...texts) => texts.flat().filter(Boolean).join('\n');

function resultLines({ fields: [field], value }, { say, fieldNames, number }) {
  const measures = (value.measures ?? []).map(
    ({ id, value: amount, unit, belowLimit }) =>
      `${fieldNames.measure(id)}: ${belowLimit ? '<\u00a0' : ''}${number(amount)}\u00a0${unit}`,
  );
  const stated = measures.length > 0 ? measures : fieldNames.title(field);
  return lines(
    stated,
    value.text,
    value.reason && say('article5.stated', { reason: value.reason }),
  );
}

function evidenceCell(row, wording) {
  const { say, format, kindName } = wording;
  if (row.evidence === 'result') return resultLines(row, wording);
  const what = say(`article5.evidence.${row.evidence}`, { fields: format.fields(row.fields) });
  const title = row.title === kindName('substance') ? null : row.title;
  return lines(what, [title, row.version && `v${row.version}`].filter(Boolean).join(' · '));
}

function standingCell(row, { say, format, number }) {
  const { standing, validUntil, breaches = [], resolution } = row;
  const counts = ['current', 'waiver', 'override'].includes(standing);
  const text = lines(
    say(`article5.standings.${standing}`),
    breaches.map(({ limit, unit, article }) =>
      say('article5.limit', { limit: `${number(limit)}\u00a0${unit}`, article }),
    ),
    validUntil && say('article5.until', { date: format.date(validUntil) }),
    !validUntil && counts && say('article5.noEnd'),
    resolution?.reason && say('article5.stated', { reason: resolution.reason }),
  );
  return isSound(row) ? text : { text, colour: 'warning' };
}

function peopleCell(row, { say, format }) {
  const { isOwn, givenBy, givenAt, acceptedBy, acceptedAt, resolution } = row;
  const signed = (key, who, at) =>
    at && lines(say(`article5.${key}`, { date: format.day(at) }), who);
  const isDecidedApart = resolution && resolution.at !== acceptedAt;
  return lines(
    isOwn
      ? signed('filed', acceptedBy ?? givenBy, acceptedAt)
      : [
          signed('given', givenBy, givenAt),
          signed('accepted', acceptedBy ?? say('article5.unnamed'), acceptedAt),
        ],
    isDecidedApart && signed('decided', resolution.by, resolution.at),
  );
}

const cellsOf = (row, wording) =>
  [evidenceCell, peopleCell, standingCell].map((cell) => cell(row, wording));

/** A SKU's Article 5 table, as blocks for `renderPdf`. */
export function article5Blocks({ code, article5: parts }, wording) {
  const { say } = wording;
  const rows = parts.flatMap(({ part, partCode, supplier, rows: evidence }) => {
    const name = lines(part ?? say('article5.wholePack'), partCode, supplier);
    // Named on every row, since a part's rows can run over two pages.
    const named = (index) => (index === 0 ? name : { text: part ?? '', colour: 'muted' });
    return evidence.map((row, index) => [named(index), ...cellsOf(row, wording)]);
  });
  const columns = Object.entries(COLUMNS).map(([key, width]) => ({
    title: say(`article5.columns.${key}`, { code }),
    width,
  }));
  return [{ type: 'table', columns, rows }];
}
