import { ASSISTANT_LIMITS } from '@packaging-tracker/rules/assistant';
import {
  arrayOf,
  flag,
  instant,
  integer,
  listOf,
  noContent,
  nullable,
  object,
  oneOf,
  pageQuery,
  text,
  textUpTo,
} from '../platform/schemas.js';
import { readArticle } from './articles.js';
import { askQuestion, chatPage, clearChat } from './chat.js';

const config = { access: 'user' };

const citation = object({
  type: oneOf(['article', 'lesson']),
  ref: text,
  title: text,
  position: {
    ...integer,
    description: "Where the answer stands, from 0: a summary's passage or an official text's line",
  },
});

const message = {
  id: text,
  userId: text,
  role: oneOf(['user', 'assistant']),
  heading: { ...nullable(text), description: "The topic that the answer's passage speaks to" },
  text,
  citations: arrayOf(citation),
  source: nullable(oneOf(['summary', 'official', 'lesson'])),
  at: instant,
};

export default function routes(app, context) {
  const question = {
    ...text,
    description: `Up to ${ASSISTANT_LIMITS.questionLength} characters`,
  };
  const ask = {
    summary: 'Answer a question with a cited passage, or decline',
    body: object({ question }, ['question']),
    response: { 200: object({ ...message, question: object(message) }) },
  };
  app.post('/assistant', { schema: ask, config }, ({ caller, body }) =>
    askQuestion(context, caller, body.question),
  );

  const chat = {
    summary: "The caller's chat, newest first",
    querystring: pageQuery(40, 200),
    response: { 200: listOf(object(message)) },
  };
  app.get('/assistant/messages', { schema: chat, config }, ({ caller, query }) =>
    chatPage(context, caller.user.id, query),
  );

  const clear = { summary: "Delete the caller's chat", response: noContent };
  app.delete('/assistant/messages', { schema: clear, config }, async ({ caller }, reply) => {
    await clearChat(context, caller.user.id);
    return reply.code(204).send();
  });

  const summary = object({
    title: text,
    language: text,
    passages: arrayOf(object({ heading: text, text })),
  });
  const article = {
    summary: 'An article, annex or recital: the official words once imported, else our summary',
    params: object({ ref: textUpTo(40) }),
    response: {
      200: object({
        ref: text,
        title: text,
        text,
        official: flag,
        language: text,
        url: text,
        summary: nullable(summary),
      }),
    },
  };
  app.get('/articles/:ref', { schema: article, config }, ({ caller, params }) =>
    readArticle(context, caller, params.ref),
  );
}
