import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { useServer } from '../testing/server.js';
import { describeOnBoth } from '../testing/storage.js';
import { coursesIn, findCourse } from './catalogue.js';

const PRODUCT = 'course.substances';
const redeem = (user, receipt, productId = PRODUCT) =>
  user.post('/purchases/verify', { productId, receipt });
const ownedBy = async (user) =>
  (await user.all('/courses')).filter(({ owned }) => owned).map(({ id }) => id);

describeOnBoth('courses', (engine) => {
  const server = useServer({ engine });

  it('come with lessons and questions only when they are owned', async () => {
    const user = await server.workspace();
    const [free, ...paid] = await user.all('/courses');
    assert.deepEqual([free.free, free.lessons.length, free.questions.length], [true, 3, 10]);
    assert.equal(paid.length, 7);
    for (const course of paid) {
      assert.deepEqual(
        [course.owned, course.lessons, course.questions],
        [false, undefined, undefined],
      );
      assert.deepEqual((await user.get(`/courses/${course.id}`)).body, course);
    }
    assert.deepEqual(Object.keys(free.questions[0]), ['id', 'text', 'options']);
    assert.deepEqual(Object.keys(free.questions[0].options[0]), ['id', 'text']);
    assert.equal((await user.get('/courses/juggling')).status, 404);
    assert.equal((await server.anyone.get('/courses')).status, 401);
  });

  it("are given in the reader's language", async () => {
    const user = await server.workspace();
    const { body } = await user.get('/courses/fundamentals', { 'accept-language': 'de-AT' });
    assert.equal(body.language, 'de');
    assert.match(body.lessons[1].bodyMarkdown, /Erzeuger/);
  });

  it('link only to articles that open before the official text is imported', async () => {
    const user = await server.workspace();
    const lessons = coursesIn('en').flatMap((course) => course.lessons);
    for (const ref of new Set(lessons.flatMap(({ articles }) => articles))) {
      assert.equal((await user.get(`/articles/${encodeURIComponent(ref)}`)).status, 200, ref);
    }
  });

  it('remember which lessons each user has read', async () => {
    const user = await server.workspace();
    const viewer = await server.member(user.workspaceId, 'viewer');
    const marks = async (reader) =>
      (await reader.get('/courses/fundamentals')).body.lessons.map(({ read }) => read);
    assert.equal((await viewer.put('/lessons/fundamentals-roles/read')).status, 204);
    assert.equal((await viewer.put('/lessons/fundamentals-roles/read')).status, 204);
    assert.deepEqual(await marks(viewer), [false, true, false]);
    assert.deepEqual(await marks(user), [false, false, false]);
    assert.equal((await user.put('/lessons/substances-pfas/read')).status, 403);
    assert.equal((await user.put('/lessons/juggling/read')).status, 404);
  });

  it('unlock for the buyer alone, who may present the receipt again', async () => {
    const buyer = await server.workspace();
    const colleague = await server.member(buyer.workspaceId);
    const { status, body } = await redeem(buyer, 'sandbox:first');
    assert.equal(status, 200);
    assert.deepEqual([body.courseId, body.source], ['substances', 'purchase']);
    assert.deepEqual((await redeem(buyer, 'sandbox:first')).body, body);
    assert.deepEqual((await redeem(buyer, 'sandbox:second')).body, body);

    const { lessons } = (await buyer.get('/courses/substances')).body;
    assert.equal(lessons[1].bodyMarkdown, findCourse('substances', 'en').lessons[1].bodyMarkdown);
    assert.deepEqual(await ownedBy(buyer), ['fundamentals', 'substances']);
    assert.deepEqual(await ownedBy(colleague), ['fundamentals']);
  });

  it('go to one account when several present the same receipt at once', async () => {
    const users = await Promise.all([1, 2, 3].map(() => server.workspace()));
    const replies = await Promise.all(users.map((user) => redeem(user, 'sandbox:shared')));
    const outcomes = replies.map(({ status, body }) => body.code ?? status).sort();
    assert.deepEqual(outcomes, [200, 'receipt_in_use', 'receipt_in_use']);
    assert.equal((await Promise.all(users.map(ownedBy))).flat().length, users.length + 1);
  });

  it('stay locked after a bad receipt or an unknown product', async () => {
    const user = await server.workspace();
    assert.equal((await redeem(user, 'paid, honestly')).body.code, 'receipt_refused');
    assert.equal((await redeem(user, 'sandbox:x', 'course.juggling')).body.code, 'unknown_product');
    assert.equal((await redeem(user, '')).status, 400);
    assert.equal((await redeem(user, 'sandbox:x', null)).status, 400);
    assert.equal((await redeem(user, 'sandbox:'.padEnd(32_001, 'x'))).status, 400);
    assert.deepEqual(await ownedBy(user), ['fundamentals']);
  });
});

describe('outside the sandbox', () => {
  const server = useServer({ sandbox: false });

  it('a fake receipt is refused', async () => {
    const user = await server.workspace();
    const { status, body } = await redeem(user, 'sandbox:anything');
    assert.deepEqual([status, body.code], [400, 'receipt_refused']);
    assert.deepEqual(await ownedBy(user), ['fundamentals']);
  });
});
