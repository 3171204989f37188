import { randomUUID } from 'node:crypto';
import { existsSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import writeWorkbook from 'write-excel-file/node';
import yazl from 'yazl';
import { samplesDir, skipWithout } from './needs.js';

const folder = mkdtempSync(path.join(tmpdir(), 'tracker-tables-'));
process.on('exit', () => rmSync(folder, { recursive: true }));

/** Writes text or bytes to a temporary file, and gives its path. */
export function fileWith(content) {
  const file = path.join(folder, randomUUID());
  writeFileSync(file, content);
  return file;
}

export const csvFile = (...lines) => fileWith(`${lines.join('\n')}\n`);

const relation = (id, type, target = `${id}.xml`) =>
  `<Relationship Id="${id}" Type="x/${type}" Target="${target}"/>`;

/**
 * The bytes of a workbook with one sheet, from the XML inside its `<worksheet>`. In `moreParts`, a
 * null takes a part away.
 */
export function workbookWith(sheetXml, workbookProperties = '', moreParts = {}) {
  const parts = {
    '_rels/.rels': `<Relationships>${relation('book', 'officeDocument', 'xl/workbook.xml')}</Relationships>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${relation('sheet', 'worksheet')}${relation('styles', 'styles')}</Relationships>`,
    'xl/workbook.xml': `<workbook><workbookPr ${workbookProperties}/><sheets><sheet name="One" r:id="sheet"/></sheets></workbook>`,
    'xl/styles.xml':
      '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>',
    'xl/sheet.xml': `<worksheet>${sheetXml}</worksheet>`,
    ...moreParts,
  };
  const zip = new yazl.ZipFile();
  for (const [name, xml] of Object.entries(parts))
    if (xml !== null) zip.addBuffer(Buffer.from(xml), name);
  zip.end();
  return buffer(zip.outputStream);
}

const cell = (value) => (value?.constructor === Object ? value : { value });

/** Writes a workbook from `{ sheet name: rows }`, where a cell is a value or `{ value, format }`. */
export const workbookFile = async (sheets) =>
  fileWith(
    await writeWorkbook(
      Object.values(sheets).map((rows) => rows.map((row) => row.map(cell))),
      { sheets: Object.keys(sheets), buffer: true },
    ),
  );

/** The outside files that are modelled on other importers' faults, kept beside the samples. */
export const casesDir = samplesDir && path.join(samplesDir, '..', 'cases');
export const needsCases = () => ({
  skip: skipWithout(casesDir && existsSync(casesDir), 'the folder "cases" beside SAMPLES_DIR'),
});
