import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import yazl from 'yazl';

const folder = mkdtempSync(path.join(tmpdir(), 'tracker-tables-'));
process.on('exit', () => rmSync(folder, { recursive: true }));

/** Writes text or bytes to a temporary file, and gives its path. */
export function fileWith(content) {
  const file = path.join(folder, randomUUID());
  writeFileSync(file, content);
  return file;
}

export const csvFile = (...lines) => fileWith(`${lines.join('\n')}\n`);

/** The bytes of a workbook with one sheet, from the XML inside its `<worksheet>`. */
export function workbookWith(sheetXml, workbookProperties = '', moreParts = {}) {
  const relation = (id, type) => `<Relationship Id="${id}" Type="x/${type}" Target="${id}.xml"/>`;
  const parts = {
    'xl/_rels/workbook.xml.rels': `<Relationships>${relation('sheet', 'worksheet')}${relation('styles', 'styles')}</Relationships>`,
    'xl/workbook.xml': `<workbook><workbookPr ${workbookProperties}/><sheets><sheet name="One" r:id="sheet"/></sheets></workbook>`,
    'xl/styles.xml':
      '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>',
    'xl/sheet.xml': `<worksheet>${sheetXml}</worksheet>`,
    ...moreParts,
  };
  const zip = new yazl.ZipFile();
  for (const [name, xml] of Object.entries(parts)) zip.addBuffer(Buffer.from(xml), name);
  zip.end();
  return buffer(zip.outputStream);
}
