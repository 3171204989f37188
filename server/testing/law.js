import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { samplesDir } from './needs.js';

const ANNEXES = 'I II III IV V VI VII VIII IX X XI XII XIII'.split(' ');
const upTo = (last) => Array.from({ length: last }, (unused, index) => index + 1);

export const officialLawFile = () => path.join(samplesDir, 'law/32025R0040.EN.xhtml');

/** A made-up act in EUR-Lex's markup. `bodies` gives the markup of chosen parts, by their id. */
export function madeUpLaw({
  number = '2025/40',
  language = 'EN',
  articles = 71,
  bodies = {},
} = {}) {
  const part = (id, heading) =>
    `<div id="${id}">\n${heading}\n${bodies[id] ?? `<p>Words of ${id}.</p>`}</div>`;
  const parts = [
    ...upTo(188).map((n) => part(`rct_${n}`, '')),
    ...upTo(articles).map((n) =>
      part(`art_${n}`, `<p>Article ${n}</p><div id="art_${n}.tit_1"><p>Title ${n}</p></div>`),
    ),
    ...ANNEXES.map((n) => part(`anx_${n}`, `<p>ANNEX ${n}</p><p>Title ${n}</p>`)),
  ];
  const header = `<p class="oj-hd-lg">${language}</p><p class="oj-hd-uniq">${number}</p>`;
  return `<html><body>${header}\n${parts.join('\n')}</body></html>`;
}

/** Runs `import law` on a file with this content. */
export async function importLawContent(server, content, language = 'en') {
  const folder = await mkdtemp(path.join(tmpdir(), 'law-'));
  try {
    const file = path.join(folder, 'law.xhtml');
    await writeFile(file, content);
    return await server.command(['import', 'law', file, '--lang', language, '--json']);
  } finally {
    await rm(folder, { recursive: true });
  }
}
