import assert from 'node:assert/strict';
import { test } from 'node:test';
import { pdfPages, pdfText } from '../../testing/pdf-text.js';
import { renderPdf } from './render.js';
import { renderPdfInWorker } from './worker.js';

const described = (...blocks) => ({
  title: 'Test',
  language: 'en',
  createdAt: 0,
  footer: 'Foot',
  blocks,
});
const paragraph = (text) => described({ type: 'paragraph', text });

test('text can be copied in any EU alphabet, whatever was rendered before', async () => {
  await renderPdf(paragraph('É'));
  assert.match(
    await pdfText(await renderPdf(paragraph('EU file Łódź Ελλάδα'))),
    /EU file Łódź Ελλάδα/,
  );
});

test('East Asian names are printed, and scripts that would come out wrong are spelled out', async () => {
  const text = await pdfText(await renderPdf(paragraph('茉莉花茶 パッケージ 고추장 tea, שם ไ')));
  assert.match(text, /茉莉花茶 ?パッケージ ?고추장 ?tea, \[U\+05E9 U\+05DD\] \[U\+0E44\]/);
});

test('a table repeats its header on each page and loses nothing of a row taller than one', async () => {
  const rows = [['word '.repeat(3000)], ['Last row']];
  const table = { type: 'table', columns: [{ title: 'Header' }], rows };
  const pages = await pdfPages(await renderPdf(described(table)));
  assert.ok(pages.length > 1);
  pages.forEach((page, index) =>
    assert.match(page, new RegExp(`^Header .* Foot ${index + 1} / ${pages.length}$`)),
  );
  assert.equal(pages.join(' ').match(/word/g).length, 3000);
  assert.match(pages.at(-1), /Last row/);
});

test('the same content gives the same bytes, in a worker too', async () => {
  assert.deepEqual(await renderPdfInWorker(paragraph('Same')), await renderPdf(paragraph('Same')));
});
