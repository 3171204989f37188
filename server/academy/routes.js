import { wholeList } from '../platform/paging.js';
import { idParams, listOf, noContent } from '../platform/schemas.js';
import { getProgress, submitAttempt } from './attempts.js';
import { listCertificates } from './certificates.js';
import { getCourse, listCourses, markLessonRead } from './courses.js';
import { redeemPurchase } from './purchases.js';
import * as schemas from './schemas.js';

// Courses, XP and certificates belong to the user, whichever workspace they work in.
const config = { access: 'user' };

export default function routes(app, context) {
  app.get(
    '/courses',
    { config, schema: { summary: 'The courses', response: { 200: listOf(schemas.course) } } },
    async ({ caller }) => wholeList(await listCourses(context, caller)),
  );

  app.get(
    '/courses/:id',
    {
      config,
      schema: { summary: 'One course', params: idParams, response: { 200: schemas.course } },
    },
    ({ caller, params }) => getCourse(context, caller, params.id),
  );

  app.put(
    '/lessons/:id/read',
    {
      config,
      schema: { summary: 'Marks a lesson as read', params: idParams, response: noContent },
    },
    async ({ caller, params }, reply) => {
      await markLessonRead(context, caller.user.id, params.id);
      return reply.code(204).send();
    },
  );

  app.post(
    '/quiz-attempts',
    {
      config,
      schema: {
        summary: 'Scores a quiz',
        body: schemas.submission,
        response: { 200: schemas.attempt, 201: schemas.attempt },
      },
    },
    async ({ caller, body }, reply) => {
      const { created, attempt } = await submitAttempt(context, caller, body);
      return reply.code(created ? 201 : 200).send(attempt);
    },
  );

  app.get(
    '/progress',
    { config, schema: { summary: "The user's XP and level", response: { 200: schemas.progress } } },
    ({ caller }) => getProgress(context, caller.user.id),
  );

  app.get(
    '/certificates',
    {
      config,
      schema: {
        summary: "The user's certificates, newest first",
        response: { 200: listOf(schemas.certificate) },
      },
    },
    async ({ caller }) => wholeList(await listCertificates(context, caller)),
  );

  app.post(
    '/purchases/verify',
    {
      config,
      schema: {
        summary: "Grants the course that a store's receipt paid for",
        body: schemas.purchase,
        response: { 200: schemas.entitlement },
      },
    },
    ({ caller, body }) => redeemPurchase(context, caller.user.id, body),
  );
}
