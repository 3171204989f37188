import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { it } from 'node:test';
import { pdfPages } from '../testing/pdf-text.js';
import { answersTo } from '../testing/quiz.js';
import { useServer } from '../testing/server.js';
import { describeOnBoth } from '../testing/storage.js';
import { findCourse } from './catalogue.js';
import { drawCertificate } from './certificate-pdf.js';

const FREE = 'fundamentals';

const sit = (user, right, { courseId = FREE, id } = {}) =>
  user.post('/quiz-attempts', { id, courseId, answers: answersTo(courseId, right) });

describeOnBoth('quiz attempts', (engine) => {
  const server = useServer({ engine });

  it('earn nothing before the first pass, its score on it, and a tenth after it', async () => {
    const user = await server.workspace();
    const outcomes = [];
    for (const right of [6, 7, 10, 3]) {
      const { status, body } = await sit(user, right);
      assert.equal(status, 201);
      outcomes.push([body.score, body.passed, body.xpGained, body.xp, body.certificate !== null]);
    }
    assert.deepEqual(outcomes, [
      [60, false, 0, 0, false],
      [70, true, 70, 70, true],
      [100, true, 10, 80, false],
      [30, false, 3, 83, false],
    ]);
    assert.deepEqual((await user.get('/progress')).body, {
      userId: user.user.id,
      xp: 83,
      level: 1,
    });
    const { bestScore, passed } = (await user.get(`/courses/${FREE}`)).body;
    assert.deepEqual({ bestScore, passed }, { bestScore: 100, passed: true });
  });

  it('are limited to 20 an hour, which one that is sent again does not count against', async () => {
    const user = await server.workspace();
    const id = randomUUID();
    await sit(user, 1, { id });
    for (let count = 2; count <= 20; count += 1) assert.equal((await sit(user, 1)).status, 201);

    const { status, body } = await sit(user, 10);
    assert.deepEqual([status, body.message], [429, 'Too many attempts. Try again in 60 minutes.']);
    assert.deepEqual(await user.all('/certificates'), []);
    assert.equal((await sit(user, 1, { id })).status, 200);

    await server.setClock(server.context.clock.instant(3_600_000));
    assert.equal((await sit(user, 10)).status, 201);
  });

  it('reach level 2 at 500 XP', async () => {
    const user = await server.workspace();
    const levels = [];
    for (const { id, productId } of (await user.all('/courses')).slice(1, 6)) {
      await user.post('/purchases/verify', { productId, receipt: `sandbox:levels-${id}` });
      levels.push((await sit(user, 10, { courseId: id })).body.level);
    }
    assert.deepEqual(levels, [1, 1, 1, 1, 2]);
  });

  it('say which answers were wrong and where to read up, but not what is right', async () => {
    const user = await server.workspace();
    const { review } = (await sit(user, 8)).body;
    assert.deepEqual(
      review.filter(({ correct }) => !correct),
      ['q9', 'q10'].map((question) => ({
        questionId: `${FREE}-${question}`,
        lessonId: `${FREE}-timeline`,
        correct: false,
      })),
    );
  });

  it('make one first pass out of simultaneous submissions', async () => {
    const user = await server.workspace();
    const replies = await Promise.all(Array.from({ length: 6 }, () => sit(user, 8)));
    const gains = replies.map(({ body }) => body.xpGained).sort((a, b) => a - b);
    assert.deepEqual(gains, [8, 8, 8, 8, 8, 80]);
    const issued = replies.map(({ body }) => body.certificate).filter(Boolean);
    assert.equal(issued.length, 1);
    assert.deepEqual(await user.all('/certificates'), issued);
  });

  it('count once when the same id is sent again', async () => {
    const user = await server.workspace();
    const replies = await Promise.all([1, 2, 3].map(() => sit(user, 8, { id: 'again' })));
    assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 200, 201]);
    for (const { body } of replies) assert.deepEqual(body, replies[0].body);
    assert.equal(replies[0].body.xp, 80);

    const other = await server.workspace();
    assert.equal((await sit(other, 2, { id: 'again' })).body.score, 20);
    assert.equal((await sit(other, 10, { id: 'again' })).body.score, 20);
    assert.deepEqual(await other.all('/certificates'), []);
  });

  it('are refused for a locked or unknown course, or with stray answers', async () => {
    const user = await server.workspace();
    const status = async (body) => (await user.post('/quiz-attempts', body)).status;
    assert.equal((await sit(user, 10, { courseId: 'substances' })).status, 403);
    assert.equal(await status({ courseId: 'juggling', answers: {} }), 404);
    assert.equal(await status({ courseId: FREE }), 400);
    assert.equal(await status({ courseId: FREE, answers: answersTo('epr', 10) }), 400);
    assert.equal(await status({ courseId: FREE, answers: { [`${FREE}-q1`]: 'e' } }), 400);
    assert.equal(await status({ courseId: FREE, answers: { [`${FREE}-q1`]: ['a', 'c'] } }), 400);
    assert.equal((await user.get(`/courses/${FREE}`)).body.bestScore, null);
  });

  it('give a certificate that only its holder can download', async () => {
    const user = await server.workspace();
    const colleague = await server.member(user.workspaceId);
    const { certificate } = (await sit(user, 9)).body;
    const download = await user.get(`/files/${certificate.fileKey}`);
    assert.equal(download.headers.get('content-type'), 'application/pdf');
    const [page] = await pdfPages(download.body);
    const printed = [
      user.user.displayName,
      certificate.title,
      certificate.id,
      '15 June 2027',
      '90%',
    ];
    for (const words of printed) assert.ok(page.includes(words), words);
    assert.equal((await colleague.get(`/files/${certificate.fileKey}`)).status, 404);
  });

  it("give the one certificate in each reader's language", async () => {
    const user = await server.workspace();
    const colleague = await server.member(user.workspaceId);
    const { certificate } = (await sit(user, 9)).body;
    const inGerman = async () =>
      (await user.get('/certificates', { 'accept-language': 'de' })).body.items;
    const [[german], again] = await Promise.all([inGerman(), inGerman()]);
    assert.deepEqual(again, [german]);
    assert.deepEqual([german.id, german.issuedAt], [certificate.id, certificate.issuedAt]);
    assert.equal(german.fileName, 'Zertifikat - Grundlagen der PPWR.pdf');

    const [page] = await pdfPages((await user.get(`/files/${german.fileKey}`)).body);
    for (const words of [user.user.displayName, certificate.id, '15. Juni 2027']) {
      assert.ok(page.includes(words), words);
    }
    assert.equal((await colleague.get(`/files/${german.fileKey}`)).status, 404);
    assert.deepEqual(await user.all('/certificates'), [certificate]);
  });
});

it('prints an East Asian name on a certificate, as on other PDFs', async () => {
  const course = findCourse('epr', 'en');
  const issuedAt = '2027-06-15T12:00:00.000Z';
  const facts = { id: 'one', holder: '山田太郎', course, score: 70, issuedAt, language: 'en' };
  assert.match((await pdfPages(await drawCertificate(facts)))[0], /山田太郎/);
});

it('keeps a certificate to one page, however long the name', async () => {
  const holder = 'Łucja Żółć-Παπαδοπούλου '.repeat(20).trim();
  const pages = await pdfPages(
    await drawCertificate({
      id: 'one',
      holder,
      course: findCourse('conformity', 'de'),
      score: 70,
      issuedAt: '2027-06-15T22:30:00.000Z',
      language: 'de',
    }),
  );
  assert.equal(pages.length, 1);
  assert.equal(pages[0].match(/Łucja/g).length, 20);
  assert.match(pages[0], /16\. Juni 2027/);
});
