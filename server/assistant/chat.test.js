import assert from 'node:assert/strict';
import { it } from 'node:test';
import { coursesIn } from '../academy/catalogue.js';
import { useServer } from '../testing/server.js';
import { describeOnBoth } from '../testing/storage.js';

const SUBSTANCES = 'Which article covers substance restrictions?';
const ask = (user, question, headers) => user.post('/assistant', { question }, headers);

describeOnBoth('the assistant', (engine) => {
  const server = useServer({ engine });

  it('answers with a passage, and its citation opens', async () => {
    const user = await server.workspace();
    const { status, body } = await ask(user, SUBSTANCES);
    assert.equal(status, 200);
    assert.match(body.text, /^Article 5 restricts substances/);
    assert.deepEqual([body.citations[0].type, body.citations[0].ref], ['article', '5']);

    const article = (await user.get('/articles/5')).body;
    assert.equal(article.official, false);
    const { heading, text } = body;
    assert.deepEqual(article.summary.passages[body.citations[0].position], { heading, text });
    assert.ok(article.text.includes(body.text));
    assert.match(article.url, /^https:\/\/eur-lex\.europa\.eu\/.*32025R0040#art_5$/);
  });

  it('declines what the regulation does not answer', async () => {
    const { body } = await ask(await server.workspace(), 'How much does a PFAS test cost?');
    assert.deepEqual([body.text, body.citations], ["I couldn't find a sourced answer", []]);
  });

  it("reads a short follow-up by the asker's last answer, for half an hour", async () => {
    await server.setClock('2027-03-01T10:00:00Z');
    const user = await server.workspace();
    const colleague = await server.member(user.workspaceId, 'viewer');
    const headingFor = async (asker, question) => (await ask(asker, question)).body.heading;
    const EMPTY_SPACE = 'At most 50% empty space';

    assert.equal(await headingFor(user, 'What is the limit on empty space?'), EMPTY_SPACE);
    assert.equal(await headingFor(colleague, 'when does that start?'), null);
    assert.equal(await headingFor(user, 'when does that start?'), EMPTY_SPACE);
    assert.equal(await headingFor(user, 'Any exemptions?'), EMPTY_SPACE);
    assert.equal((await user.all('/assistant/messages'))[0].heading, EMPTY_SPACE);
    await server.setClock('2027-03-01T10:31:00Z');
    assert.equal(await headingFor(user, 'when does that start?'), null);
  });

  it('finds annexes and recitals by their ref, and nothing else', async () => {
    const user = await server.workspace();
    for (const ref of ['71', 'Annex VII', 'Recital 70']) {
      assert.equal((await user.get(`/articles/${encodeURIComponent(ref)}`)).body.ref, ref);
    }
    for (const ref of ['0', '72', 'Annex%20XIV', 'constructor']) {
      assert.equal((await user.get(`/articles/${ref}`)).status, 404, ref);
    }
    assert.equal((await server.anyone.get('/articles/5')).status, 401);
  });

  it('takes 500 characters, and refuses more or none without counting them', async () => {
    const user = await server.workspace();
    assert.equal((await ask(user, '📦'.repeat(500))).status, 200);
    assert.equal((await ask(user, 'a'.repeat(501))).body.code, 'question_too_long');
    assert.equal((await ask(user, ' \n ')).body.code, 'empty_question');
    assert.equal((await user.post('/assistant', {})).status, 400);
    assert.equal((await user.all('/assistant/messages')).length, 2);
  });

  it("keeps each user's chat, newest first, until they clear it", async () => {
    const user = await server.workspace();
    const colleague = await server.member(user.workspaceId, 'viewer');
    await ask(colleague, 'What are the fines?');
    await ask(user, SUBSTANCES);
    await ask(user, 'Who won the match?');

    const chat = await user.all('/assistant/messages?limit=3');
    assert.deepEqual(
      chat.map(({ role, citations }) => `${role} ${citations[0]?.ref ?? ''}`.trim()),
      ['assistant', 'user', 'assistant 5', 'user'],
    );
    assert.equal(chat[3].text, SUBSTANCES);

    assert.equal((await user.delete('/assistant/messages')).status, 204);
    assert.deepEqual(await user.all('/assistant/messages'), []);
    assert.equal((await colleague.all('/assistant/messages')).length, 2);
  });

  it('neither quotes nor cites a paid lesson until the course is owned', async () => {
    const user = await server.workspace();
    const course = coursesIn('en').find(({ id }) => id === 'substances');
    const lesson = course.lessons.find(({ id }) => id === 'substances-pfas');
    const question = lesson.bodyMarkdown.split('\n\n')[0].slice(0, 500);
    const lessonsCited = ({ citations }) =>
      citations.filter(({ type }) => type === 'lesson').map(({ ref }) => ref);

    const locked = (await ask(user, question)).body;
    assert.notEqual(locked.source, 'lesson');
    assert.deepEqual(lessonsCited(locked), []);

    await user.post('/purchases/verify', { productId: course.productId, receipt: 'sandbox:one' });
    const owned = (await ask(user, question)).body;
    assert.deepEqual(lessonsCited(owned), [lesson.id]);
    assert.ok(owned.citations.length <= 3);
  });

  it('allows 30 questions a day in Brussels, however they arrive', async () => {
    await server.setClock('2027-06-16T21:30:00Z');
    const user = await server.workspace();
    const replies = await Promise.all(Array.from({ length: 35 }, () => ask(user, SUBSTANCES)));
    assert.equal(replies.filter(({ status }) => status === 200).length, 30);
    assert.equal((await user.all('/assistant/messages')).length, 60);

    await user.delete('/assistant/messages');
    const refused = await ask(user, SUBSTANCES);
    assert.deepEqual([refused.status, refused.body.code], [429, 'daily_limit']);
    assert.ok(refused.headers.get('retry-after') <= 30 * 60);
    assert.equal((await ask(await server.workspace(), SUBSTANCES)).status, 200);

    await server.setClock('2027-06-16T22:00:01Z');
    assert.equal((await ask(user, SUBSTANCES)).status, 200);
  });
});
