import assert from 'node:assert/strict';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { describe, it } from 'node:test';
import { pdfSaying, skuByCode } from '../testing/documents.js';
import { useServer } from '../testing/server.js';
import { fileWith } from '../testing/table-files.js';

const cap = { name: 'Cap', partCode: 'C-28', supplier: { name: 'Acme' } };
const SKUS = ['A-1', 'A-2'].map((code) => ({ code, name: code, components: [cap] }));

async function folderWith(...names) {
  const folder = `${fileWith('')}-folder`;
  for (const name of names) {
    mkdirSync(path.dirname(path.join(folder, name)), { recursive: true });
    writeFileSync(path.join(folder, name), await pdfSaying(name));
  }
  return folder;
}

describe('importing a folder of documents', () => {
  const server = useServer({ now: null });
  const run = ({ workspaceId }, place, ...options) =>
    server.command(['import', 'documents', place, '--workspace', workspaceId, ...options]);
  const papersOf = async (user, code) =>
    (await skuByCode(user, code)).documents
      .map(({ kind, language, issuedOn, covers }) =>
        [kind, language, issuedOn, covers].join(' ').trim(),
      )
      .sort();

  it('files each by its name, once, and names the files that it leaves out', async () => {
    const user = await server.workspace(SKUS);
    const names = ['A-1/DoC_de_2026-09-01.pdf', 'Acme/C-28 PFAS 2026-03-01.pdf'];
    const folder = await folderWith(...names, 'A-1/DoC.docx', '.DS_Store', 'A-1/._DoC.pdf');
    assert.equal((await run(user, folder, '--dry-run', '--json')).json.created, 2);
    assert.deepEqual(await papersOf(user, 'A-1'), []);

    const { stderr } = await run(user, folder);
    assert.match(stderr, /neither PDF nor JSON: "A-1\/DoC.docx"\./);
    const declaration = 'substance  2026-03-01 pfas';
    assert.deepEqual(await papersOf(user, 'A-1'), ['doc de 2026-09-01', declaration]);
    assert.deepEqual(await papersOf(user, 'A-2'), [declaration]);
    assert.equal((await run(user, folder, '--json')).json.created, 0);
  });

  it('takes 20,000 files in folders 12 deep, and refuses one more of either', async () => {
    const user = await server.workspace(SKUS);
    const deepest = 'deeper/'.repeat(12);
    const folder = await folderWith(`${deepest}A-1 dossier 2026-01-05.pdf`);
    const addFile = (name) => writeFileSync(path.join(folder, name), '');
    for (let n = 1; n < 20_000; n += 1) addFile(`${n}.txt`);
    addFile('.DS_Store');
    assert.equal((await run(user, folder, '--dry-run', '--json')).json.created, 1);

    addFile('one more.txt');
    assert.match((await run(user, folder)).stderr, /more than the limit of 20,000 files/);
    const tooDeep = await folderWith(`${deepest}deeper/A-1 dossier 2026-01-05.pdf`);
    assert.match((await run(user, tooDeep)).stderr, /deeper than the limit of 12 folders/);
    assert.deepEqual(await papersOf(user, 'A-1'), []);
  });

  it('files nothing while a name is unclear, and takes the corrected table of a dry run', async () => {
    const user = await server.workspace(SKUS);
    const folder = await folderWith('A-1 dossier 2026-01-05.pdf', 'A-2 DoC 01-02-2026.pdf');
    const refused = await run(user, folder);
    assert.equal(refused.code, 1);
    assert.match(refused.stderr, /"A-2 DoC 01-02-2026.pdf" does not say by its name on which day/);

    const { stdout: table } = await run(user, folder, '--dry-run');
    assert.match((await run(user, fileWith(table))).stderr, /Row 3, issued_at: "FILL IN"/);
    const corrected = fileWith(table.replace('FILL IN', '2026-02-01'));
    assert.match((await run(user, corrected, '--dry-run')).stdout, /2 would be created/);
    assert.deepEqual(await papersOf(user, 'A-1'), []);
    await run(user, corrected);
    assert.deepEqual(await papersOf(user, 'A-2'), ['doc  2026-02-01']);
  });

  it('refuses a folder with no documents, or one that lies too deep', async () => {
    const user = await server.workspace(SKUS);
    assert.match((await run(user, await folderWith('notes.txt'))).stderr, /no PDF or JSON files/);
    const deep = await folderWith(`${'a/'.repeat(13)}A-1 DoC.pdf`);
    assert.match((await run(user, deep)).stderr, /limit of 12 folders/);
  });
});
