import { sql } from 'kysely';
import { Refusal } from '../platform/errors.js';
import { flag, object, text } from '../platform/schemas.js';

export function serveHealth(app, { db, config }) {
  const schema = {
    summary: 'Whether the server and its database answer',
    response: { 200: object({ status: text, sandbox: flag }) },
  };
  app.get('/health', { schema, config: { access: 'public' } }, async () => {
    await sql`select name from migrations limit 1`.execute(db).catch(() => {
      throw new Refusal(503, 'common:errors.unavailable');
    });
    return { status: 'ok', sandbox: config.sandbox };
  });
}
