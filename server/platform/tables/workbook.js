// Workbook libraries load every sheet whole, or stream bare values. An import needs a bounded memory,
// and to know that 0.25 is shown as "0.250 kg" or that a cell holds #REF!, so it reads the XML.
import { LRUCache } from 'lru-cache';
import { TABLE_LIMITS } from './limits.js';
import { numberReader } from './number-formats.js';
import { firstFew, holdTo, ImportError, quoted } from './problems.js';
import { openArchive } from './workbook-archive.js';
import { unescapeText, withoutNoise } from './workbook-cells.js';
import { isCellText, readAllRows, readTopRows } from './workbook-sheet.js';

const MAX_STYLES = 65_536;

async function readContents(archive) {
  if (archive.has('content.xml')) throw new Error('it is an OpenDocument file');
  const main = (await archive.relationsOf('')).find(({ type }) => type === 'officeDocument');
  if (!main) throw new Error('it holds no workbook');
  if (/\.bin$/i.test(main.path)) throw new Error('it is a binary XLSB workbook');
  const relations = await archive.relationsOf(main.path);
  const pathOf = (wanted) =>
    relations.find(({ type, path }) => type === wanted && archive.has(path))?.path;
  const sheetPaths = new Map(
    relations.filter(({ type }) => type === 'worksheet').map(({ id, path }) => [id, path]),
  );
  const contents = { sheets: [], stylesPath: pathOf('styles'), textsPath: pathOf('sharedStrings') };
  await archive.scan(main.path, {
    open(tag, attributes, parent) {
      // Excel's extensions have a workbookPr of their own, further down.
      if (tag === 'workbookPr' && parent === 'workbook') {
        contents.countsFrom1904 = /^(1|true|on)$/i.test(attributes.date1904);
      }
      if (tag !== 'sheet' || parent !== 'sheets') return;
      const path = sheetPaths.get(
        Object.entries(attributes).find(([key]) => /:id$/.test(key))?.[1],
      );
      const isHidden = /hidden/i.test(attributes.state);
      if (path) contents.sheets.push({ name: unescapeText(attributes.name), path, isHidden });
      holdTo(TABLE_LIMITS.sheets, contents.sheets.length, 'sheets in its workbook');
    },
  });
  return contents;
}

/** Gives `(number, style)`, which makes a cell of a stored number. */
async function readStyles(archive, { stylesPath, countsFrom1904 }) {
  const formatIds = [];
  const codes = new Map();
  if (!stylesPath) return withoutNoise;
  await archive.scan(stylesPath, {
    open(tag, { numFmtId, formatCode }, parent) {
      if (parent === 'numFmts') codes.set(numFmtId, formatCode);
      if (parent === 'cellXfs') formatIds.push(numFmtId);
      holdTo(MAX_STYLES, Math.max(formatIds.length, codes.size), 'cell styles');
    },
  });
  const readers = new Map();
  return (number, style = 0) => {
    const id = formatIds[style];
    if (!readers.has(id)) readers.set(id, numberReader(id, codes.get(id), countsFrom1904));
    return readers.get(id)(number);
  };
}

/** Gives `(index)`, which looks up one of the texts that all sheets share. */
async function readSharedTexts(archive, { textsPath }) {
  const texts = [];
  let pieces = '';
  function close(tag, text, parent) {
    if (isCellText(tag, parent)) pieces += text;
    if (tag !== 'si') return;
    holdTo(TABLE_LIMITS.cells, texts.push(unescapeText(pieces)), 'texts');
    pieces = '';
  }
  if (textsPath) await archive.scan(textsPath, { close });
  return (index) => {
    if (!(index in texts)) throw new Error('a cell points to a text that is not there');
    return texts[index];
  };
}

function refuseAsDamaged(error) {
  if (error instanceof ImportError) throw error;
  throw new ImportError(
    `The file is not a readable XLSX workbook (${error.message.slice(0, 200)}). Save it again as XLSX or CSV.`,
  );
}

function sheetsToTry(sheets, wanted) {
  if (!wanted) return sheets.filter(({ isHidden }) => !isHidden);
  const named = sheets.filter(({ name }) => name.toLowerCase() === wanted.toLowerCase());
  if (named.length > 0) return named;
  const names = firstFew(
    sheets.map(({ name }) => quoted(name)),
    ', ',
  );
  throw new ImportError(`The workbook has no sheet ${quoted(wanted)}. Its sheets are ${names}.`);
}

async function listSheets(bytes, wanted) {
  const archive = await openArchive(bytes);
  const contents = await readContents(archive);
  // Text cut from the XML would keep all of the XML in memory. Repeated texts share one copy.
  const ownCopies = new LRUCache({
    max: 10_000,
    memoMethod: (text) => structuredClone(unescapeText(text)),
  });
  const lookups = {
    numberOf: await readStyles(archive, contents),
    sharedText: await readSharedTexts(archive, contents),
    textOf: (text) => ownCopies.memo(text),
  };
  const sheets = [];
  for (const { name, path } of sheetsToTry(contents.sheets, wanted)) {
    sheets.push({
      name,
      top: await readTopRows(archive, path, lookups),
      readRows: (headerRow) =>
        readAllRows(archive, path, lookups, headerRow).catch(refuseAsDamaged),
    });
  }
  return { sheets, names: sheetsToTry(contents.sheets).map(({ name }) => name) };
}

/**
 * Gives the visible sheets' `names`, and as `sheets` those, or the `wanted` one, each with its `top`
 * rows and a way to read them all.
 */
export const workbookSheets = (bytes, wanted) => listSheets(bytes, wanted).catch(refuseAsDamaged);
