import { localeOf } from '@packaging-tracker/rules/languages';
import { may } from '@packaging-tracker/rules/roles';
import { workspacePath } from '@packaging-tracker/rules/website';
import { wordingIn } from '../platform/i18n.js';
import { onceEach } from '../platform/once-each.js';

/** Reads a form or a query, in which any name may be missing or repeated. */
function fieldsOf(read) {
  const list = (name) => [read()?.[name] ?? []].flat();
  const raw = (name) => list(name)[0] ?? '';
  return { list, raw, text: (name) => raw(name).trim(), has: (name) => list(name).length > 0 };
}

const formatsIn = onceEach((language) => {
  const locale = localeOf(language);
  const moments = new Intl.DateTimeFormat(locale, {
    ...{ year: 'numeric', month: 'short', day: 'numeric', hour: '2-digit', minute: '2-digit' },
    ...{ timeZone: 'Europe/Brussels', timeZoneName: 'short' },
  });
  // Never rounded: a number may be a measured trace.
  const numbers = new Intl.NumberFormat(locale, { maximumSignificantDigits: 15 });
  return {
    ...wordingIn(language).format,
    moment: (instant) => moments.format(new Date(instant)),
    /** With no thousands marks, which could be taken for a decimal mark. */
    plainNumber: (value) => String(value).replace('.', numbers.format(0.5)[1]),
    number: (value) => numbers.format(value),
  };
});

/** One request, as pages and forms see it. `t` looks in the website's wording first. */
export function visitOf(request, reply) {
  const { caller, params } = request;
  const { user, workspace, language } = caller;
  return {
    ...{ request, reply, caller, params, user, workspace, language },
    workspaceId: workspace?.id,
    /** The user, as the record keeps the name of someone who reviewed or changed it. */
    by: user && { name: user.displayName, email: user.email },
    query: fieldsOf(() => request.query),
    // A multipart form's fields are there only once its files have been read.
    form: fieldsOf(() => request.body),
    t: (key, values) => caller.t(key, { ns: 'website', ...values }),
    format: formatsIn(language),
    may: (action) => may(caller.role, action),
    path: (...segments) => workspacePath(workspace.id, ...segments),
  };
}

export const withQuery = (path, values) => {
  const query = new URLSearchParams(Object.entries(values).filter(([, value]) => value));
  return query.size > 0 ? `${path}${path.includes('?') ? '&' : '?'}${query}` : path;
};
