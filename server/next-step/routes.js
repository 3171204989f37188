import { RULES } from '@packaging-tracker/rules/next-step/ruleset';
import { LRUCache } from 'lru-cache';
import { wholeList } from '../platform/paging.js';
import { listOf, object, oneOf, pageQuery, text, textUpTo } from '../platform/schemas.js';
import { deadlinesIn } from '../core/deadlines.js';
import { actionPlanPage, nextStep, stepSkus } from './plan.js';
import { deadlineSchema, nextStepSchema, stepSchema } from './schemas.js';

export default function routes(app, context) {
  // Anything that could alter the card raises the revision, which each request has just read.
  const cards = new LRUCache({ max: 5000 });
  const card = { summary: 'The one thing to do next, and why', response: { 200: nextStepSchema } };
  app.get('/next-step', { schema: card, compress: false }, async ({ caller }, reply) => {
    const key = `${caller.workspace.syncEpoch} ${caller.workspace.revision} ${caller.language}`;
    if (!cards.has(key)) cards.set(key, reply.serialize(await nextStep(context, caller)));
    reply.type('application/json');
    return cards.get(key);
  });

  const plan = {
    summary: "Every step, or one rule's, in order",
    querystring: pageQuery(50, 500, { rule: oneOf(RULES.map(({ id }) => id)) }),
    response: { 200: listOf(stepSchema) },
  };
  app.get('/action-plan', { schema: plan }, ({ caller, query }) =>
    actionPlanPage(context, caller, query),
  );

  const skus = {
    summary: 'The SKUs that one step affects',
    querystring: { ...pageQuery(100, 1000, { step: textUpTo(1000, 1) }), required: ['step'] },
    response: { 200: listOf(object({ id: text, code: text, name: text })) },
  };
  app.get('/action-plan/skus', { schema: skus }, ({ caller, query }) =>
    stepSkus(context, caller.workspace.id, query),
  );

  const deadlines = {
    summary: "The regulation's dates for businesses",
    response: { 200: listOf(deadlineSchema) },
  };
  app.get(
    '/deadlines',
    { schema: deadlines, config: { access: 'user-or-workspace' } },
    async ({ caller }) => wholeList(deadlinesIn(caller.language)),
  );
}
