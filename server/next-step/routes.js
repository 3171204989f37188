import { RULES } from '@packaging-tracker/rules/next-step/ruleset';
import { LRUCache } from 'lru-cache';
import { wholeList } from '../platform/paging.js';
import { flag, listOf, object, oneOf, pageQuery, text, textUpTo } from '../platform/schemas.js';
import { deadlinesIn } from '../core/deadlines.js';
import { levelHistory } from '../core/level-history.js';
import { actionPlanPage, groupedPlanPage, nextStep, stepSkus } from './plan.js';
import { deadlineSchema, levelDaySchema, nextStepSchema, planEntrySchema } from './schemas.js';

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
    summary: "Every step, or one rule's or item's, in order; or grouped, each piece of work",
    querystring: pageQuery(50, 500, {
      rule: oneOf(RULES.map(({ id }) => id)),
      grouped: flag,
      item: textUpTo(1000, 1),
    }),
    response: { 200: listOf(planEntrySchema) },
  };
  app.get('/action-plan', { schema: plan }, ({ caller, query }) =>
    (query.grouped && !query.item ? groupedPlanPage : actionPlanPage)(context, caller, query),
  );

  const history = {
    summary: 'The level on each day on which it changed, oldest first',
    response: { 200: listOf(levelDaySchema) },
  };
  app.get('/level-history', { schema: history }, async ({ caller }) =>
    wholeList(await levelHistory(context.db, caller.workspace)),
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
