import { randomUUID } from 'node:crypto';
import { holderOf, keyFor } from '../backoffice.js';
import { call } from '../client.js';
import { onWebsite } from '../website.js';

export const uniqueName = () => randomUUID().slice(0, 8);

/** Gives `send(url)`, which posts a form of this browser's page to any server. */
export function sending(browser, page, ending, changes) {
  const { action, enctype, values } = page.form(ending);
  const cookie = [...browser.cookies].map((pair) => pair.join('=')).join('; ');
  return (url, more) => {
    const body = enctype ? new FormData() : new URLSearchParams();
    for (const [field, value] of Object.entries({ ...values, ...changes, ...more }))
      body.append(field, [value].flat()[0]);
    return call(url, 'POST', action, { headers: { cookie }, body });
  };
}

/** A new workspace, with its admin in the API and on the website, and what edits need to use it. */
export async function stageOn(bystander) {
  const admin = await bystander.workspace();
  const [site, key] = [await onWebsite(bystander, admin), await keyFor(bystander, admin)];
  const row = (table, values) =>
    bystander.context.db
      .selectFrom(table)
      .selectAll()
      .where((is) => is.and(values))
      .executeTakeFirst();
  return {
    bystander,
    admin,
    site,
    row,
    has: (table, values) => () => row(table, values),
    lacks: (table, values) => async () => !(await row(table, values)),
    office: (url = bystander.url) => holderOf({ url }, key),
    api: (method, path) => (url) => call(url, method, path, { headers: admin.headers() }),
    form: async (segments, ...form) => sending(site, await site.at(...segments), ...form),
  };
}
