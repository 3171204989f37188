import assert from 'node:assert/strict';
import { before, describe, it } from 'node:test';
import { importLawContent, madeUpLaw, officialLawFile } from '../../testing/law.js';
import { needsSamples } from '../../testing/needs.js';
import { useServer } from '../../testing/server.js';
import { describeOnBoth } from '../../testing/storage.js';

const WHOLE = { articles: 71, annexes: 13, recitals: 188 };
const read = async (user, ref, headers) =>
  (await user.get(`/articles/${encodeURIComponent(ref)}`, headers)).body;

describeOnBoth('import law', (engine) => {
  const server = useServer({ engine, now: null });
  const OBSERVATORY = 'The observatory shall publish its almanac at every solstice.';
  const withArticle31 = (text) => madeUpLaw({ bodies: { art_31: `<p>${text}</p>` } });

  it('is picked up by a running server, and replaced by the next import', async () => {
    const user = await server.workspace();
    const ask = async () =>
      (await user.post('/assistant', { question: 'Is there an observatory almanac at solstice?' }))
        .body;
    assert.deepEqual((await ask()).citations, []);

    assert.deepEqual((await importLawContent(server, withArticle31(OBSERVATORY))).json, WHOLE);
    const { text, source, citations } = await ask();
    assert.deepEqual([text, source, citations[0].ref], [OBSERVATORY, 'official', '31']);
    assert.equal(citations[0].position, 0);
    const article = await read(user, '31');
    assert.deepEqual([article.official, article.title, article.text], [true, 'Title 31', text]);

    await importLawContent(server, withArticle31('Nothing of the kind.'));
    assert.deepEqual((await ask()).citations, []);
  });

  it("gives the reader's language where it was imported, and English otherwise", async () => {
    const user = await server.workspace();
    await importLawContent(server, madeUpLaw());
    await importLawContent(server, madeUpLaw({ language: 'DE' }), 'de');
    assert.equal((await read(user, '5', { 'accept-language': 'de' })).language, 'de');
    assert.equal((await read(user, '5', { 'accept-language': 'pl' })).language, 'en');
  });

  it('reads UTF-16, entities and no-break spaces as the same text', async () => {
    const markup = withArticle31('Caf&eacute;s keep 100&#160;m<span class="oj-super">2</span>.');
    await importLawContent(server, Buffer.from(`\ufeff${markup}`, 'utf16le'));
    assert.equal((await read(await server.workspace(), '31')).text, 'Cafés keep 100 m².');
  });

  it('refuses anything but the whole regulation, and keeps what it had', async () => {
    await importLawContent(server, withArticle31('Kept.'));
    const refusals = [
      ['', /not the Official Journal text/],
      [madeUpLaw({ number: '2024/1781' }), /not the Official Journal text/],
      [madeUpLaw({ language: 'FR' }), /language is "fr"/],
      [madeUpLaw({ articles: 70 }), /has 70 articles/],
      [madeUpLaw().slice(0, -30), /cut short/],
      ['<div>'.repeat(100_000), /nested more than 100 deep/],
      ['x'.repeat(11 * 1024 * 1024), /over 10 MB/],
    ];
    for (const [content, message] of refusals) {
      const { code, stderr } = await importLawContent(server, content);
      assert.equal(code, 1);
      assert.match(stderr, message);
    }
    assert.equal((await read(await server.workspace(), '31')).text, 'Kept.');
  });
});

describe('the text from EUR-Lex', needsSamples(), () => {
  const server = useServer({ now: null });
  let counts;
  let user;
  before(async () => {
    counts = (await server.command(['import', 'law', officialLawFile(), '--json'])).json;
    user = await server.workspace();
  });

  it('has every article, annex and recital', async () => {
    assert.deepEqual(counts, WHOLE);
    assert.match((await read(user, 'Annex X')).title, /^Minimum requirements for deposit/);
    assert.equal((await read(user, 'Recital 1')).title, 'Recital 1');
    assert.match((await read(user, 'Recital 109')).text, /^\(109\) CE marking/);
  });

  it('keeps the paragraphs that Article 67 quotes under Article 67', async () => {
    const quoted = /Where this Directive conflicts|shall review the data and information/g;
    assert.equal((await read(user, '67')).text.match(quoted).length, 2);
    assert.doesNotMatch((await read(user, '2')).text, quoted);
    assert.doesNotMatch((await read(user, '13')).text, quoted);
  });

  it('keeps points with their letters, and rows with the cells that span them', async () => {
    assert.match((await read(user, '5')).text, /^\t\(a\) 25 ppb for any PFAS/m);
    assert.match((await read(user, 'Annex II')).text, /^\| Metal \| Steel \| category 4 \|$/m);
    assert.match((await read(user, 'Annex V')).text, /^\| {2}\| Packaging format \|/);
  });
});
