import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { it } from 'node:test';
import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import { openDemo } from '../open-demo.js';
import { atEnd } from '../../testing/at-end.js';
import { pdfText } from '../../testing/pdf-text.js';
import { lookUpLabel } from '../../core/skus/lookup.js';
import { labelSheetPath } from './add-samples.js';

const PRINTER_DPI = 200;

/** What the browser version's own decoder reads on the printed pages. */
async function scanPages(bytes) {
  const wasm = createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm');
  prepareZXingModule({ overrides: { wasmBinary: await readFile(wasm) } });
  const pdf = await getDocument({ data: new Uint8Array(bytes), verbosity: 0 }).promise;
  const readings = [];
  for (let number = 1; number <= pdf.numPages; number += 1) {
    const page = await pdf.getPage(number);
    const viewport = page.getViewport({ scale: PRINTER_DPI / 72 });
    const { canvas, context } = pdf.canvasFactory.create(viewport.width, viewport.height);
    await page.render({ canvas, viewport }).promise;
    readings.push(...(await readBarcodes(context.getImageData(0, 0, canvas.width, canvas.height))));
  }
  await pdf.destroy();
  return readings;
}

it("every code on the demo's label sheet opens the SKU that it stands under", async (t) => {
  const { context, close } = await openDemo({ memory: true, onStep() {} });
  atEnd(t, close);
  const sheet = await readFile(labelSheetPath(context.config));
  const { workspaceId: id } = await context.db.selectFrom('skus').selectAll().executeTakeFirst();

  const opened = [];
  for (const { text: payload, format: symbology } of await scanPages(sheet)) {
    const { skus } = await lookUpLabel(context, { id }, { payload, symbology });
    opened.push(skus.map(({ code }) => code).join() || `nothing: ${payload}`);
  }

  const printed = (await pdfText(sheet)).split(/(?=SKU-\d+)/).slice(1);
  const expected = printed.flatMap((row) => {
    const [code] = row.split(' ');
    const outcome = row.includes('Not in any workspace') ? `nothing: ${code}` : code;
    return row.match(/QR code|EAN-13|GS1 DataMatrix/g).map(() => outcome);
  });
  assert.ok(expected.length > 10);
  assert.deepEqual(opened.sort(), expected.sort());
});
