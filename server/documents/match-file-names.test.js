import assert from 'node:assert/strict';
import { before, it } from 'node:test';
import { useServer } from '../testing/server.js';
import { describeOnBoth } from '../testing/storage.js';
import { matchFileNames } from './match-file-names.js';

const part = (name, supplier, partCode) => ({ name, partCode, supplier: { name: supplier } });
const SKUS = [
  {
    code: 'A-100',
    name: 'Honey jar',
    gtins: ['09521234010425'],
    components: [part('Jar', 'Verrerie Nord SA', 'J-7'), part('Cap', 'Müller GmbH', 'C-28')],
  },
  { code: 'A-100-XL', name: 'Large honey', components: [part('Cap', 'Verrerie Nord SA', 'C-28')] },
  { code: 'B/2', name: 'Tea' },
  { code: '7', name: 'Rice' },
];

describeOnBoth('telling documents by their names', (engine) => {
  const server = useServer({ engine });
  let workspaceId;
  before(async () => ({ workspaceId } = await server.workspace(SKUS)));
  const match = (...files) => matchFileNames(server.context.db, workspaceId, files);
  const filled = ({ file, ...row }) =>
    Object.fromEntries(
      Object.entries(row).flatMap(([name, value]) =>
        value?.length ? [[name, String(value)]] : [],
      ),
    );

  const clear = {
    'A-100_DoC_de_2026-09-01.pdf': {
      sku_code: 'A-100',
      kind: 'doc',
      language: 'de',
      issued_at: '2026-09-01',
    },
    'a-100-xl/Konformitätserklärung 31.08.2026.PDF': {
      sku_code: 'A-100-XL',
      kind: 'doc',
      issued_at: '2026-08-31',
    },
    'Dossiers/French/9521234010425.pdf': { sku_code: 'A-100', kind: 'dossier', language: 'fr' },
    'Déclaration de conformité de B_2 (1).pdf': { sku_code: 'B/2', kind: 'doc' },
    '7 DoC draft 20260901.pdf': { sku_code: '7', kind: 'doc' },
    'A-100, B-2.json': { sku_code: 'A-100,B/2', kind: 'dpp' },
    'A-100_Substance-Declaration_Cap_v2_en.pdf': {
      sku_code: 'A-100',
      component: 'Cap',
      kind: 'substance',
      language: 'en',
    },
    'A-100 Honey jar Article 5.pdf': { sku_code: 'A-100', kind: 'substance' },
    'Muller/C-28 PFAS.pdf': {
      supplier: 'Müller GmbH',
      part_code: 'C-28',
      kind: 'substance',
      covers: 'pfas',
    },
    'J-7 dossier drawing.pdf': {
      supplier: 'Verrerie Nord SA',
      part_code: 'J-7',
      kind: 'dossier',
      title: 'drawing',
    },
    'Verrerie Nord/Métaux lourds 2026-01-05 valid until 2028-01-04.pdf': {
      supplier: 'Verrerie Nord SA',
      kind: 'substance',
      covers: 'heavy_metals',
      issued_at: '2026-01-05',
      valid_until: '2028-01-04',
    },
  };

  it('reads the subject, kind, language and dates from a file and its folders', async () => {
    for (const [file, row] of Object.entries(clear)) {
      assert.deepEqual(filled((await match(file))[0]), row, file);
    }
  });

  const unclear = {
    'scan0001.pdf': 'subject,kind',
    'A-100.pdf': 'kind',
    'A-100 DoC and dossier.pdf': 'kind',
    'A-100-S DoC.pdf': 'subject',
    'A-1000 DoC.pdf': 'subject',
    'A-100/B-2 DoC.pdf': 'subject',
    'DoC copy 7.pdf': 'subject',
    'C-28 PFAS.pdf': 'subject',
    'Müller/J-7 PFAS.pdf': 'subject',
    'Müller/C-29 PFAS.pdf': 'subject',
    'Müller/PFAS caps.pdf': 'subject',
    'Müller/A-100 PFAS.pdf': 'subject',
    'Müller/DoC.pdf': 'subject',
    'A-100 DoC 01-02-2026.pdf': 'date',
    '2025/A-100 DoC.pdf': 'date',
    'A-100 DoC 2026-01-05 2028-01-04.pdf': 'date',
    'A-100_DoC_DE_FR.pdf': 'language',
  };

  it('lists what it cannot tell, and never guesses', async () => {
    for (const [file, what] of Object.entries(unclear)) {
      assert.equal(String((await match(file))[0].unclear), what, file);
    }
  });

  it('does not guess which of two files for one paper is the later', async () => {
    const rows = await match(
      'A-100 PFAS old.pdf',
      'A-100 PFAS 2026-01-05.pdf',
      'B-2 DoC v1.pdf',
      'B-2 DoC v2.pdf',
    );
    assert.deepEqual(
      rows.map((row) => String(row.unclear)),
      ['date', '', 'date', 'date'],
    );
  });
});
