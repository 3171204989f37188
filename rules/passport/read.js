import { catenaX } from './catena-x.js';
import { isRecord, isText, outliner, summariseMeasure } from './outline.js';
import { splitMachinery } from './machinery.js';
import { isBranch, parsePassport } from './parse.js';
import { untp } from './untp.js';
import { passportWording } from './wording.js';

export { PassportError } from './parse.js';

const STANDARDS = [untp, catenaX];
const ANY_JSON = { name: 'outline', tidy: (record) => record, summarise: summariseMeasure };

function divideStandard(layout, data, wording) {
  const { title, sections } = layout.divide(data);
  return [title, Object.entries(sections).map(([key, part]) => [wording.section(key), part])];
}

/** Each group at the top becomes a section, after one for the plain values. */
function divideAnyJson(data, wording) {
  if (!isRecord(data)) return [null, [[wording.section('overview'), data]]];
  const isGroup = ([, value]) =>
    Array.isArray(value)
      ? value.some(isBranch)
      : isBranch(value) && !summariseMeasure(value, wording);
  const fields = Object.entries(data);
  const overview = Object.fromEntries(fields.filter((field) => !isGroup(field)));
  const groups = fields.filter(isGroup).map(([key, part]) => [wording.label(key), part]);
  return [data.name ?? data.title, [[wording.section('overview'), overview], ...groups]];
}

/**
 * A JSON passport as `{ layout, title, sections: [{ title, rows: [{ depth, label, value }] }] }`,
 * all plain text in the given language. A row with no value heads the deeper rows that follow,
 * and one with no label is an item of a list. `technical` is one more section, of what only a
 * program needs.
 */
export function readPassport(text, { language, t }) {
  const { content: data, machinery } = splitMachinery(parsePassport(text));
  const wording = passportWording({ language, t });
  const standard = STANDARDS.find((layout) => layout.fits(data));
  const layout = standard ?? ANY_JSON;
  const [title, parts] = standard
    ? divideStandard(standard, data, wording)
    : divideAnyJson(data, wording);
  const rowsOf = outliner(layout, wording);
  return {
    layout: layout.name,
    title: isText(title) ? wording.text(title) : null,
    sections: parts
      .map(([heading, content]) => ({ title: heading, rows: rowsOf(content) }))
      .filter(({ rows }) => rows.length > 0),
    technical: {
      title: wording.section('technical'),
      rows: outliner(ANY_JSON, wording)(machinery),
    },
  };
}
