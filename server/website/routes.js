import cookie from '@fastify/cookie';
import csrfProtection from '@fastify/csrf-protection';
import formBody from '@fastify/formbody';
import multipart from '@fastify/multipart';
import { notFound } from '../platform/errors.js';
import { cookieOptions, LANGUAGE_COOKIE } from './cookies.js';
import { foreignForm, installFailurePages } from './failures.js';
import account from './pages/account.js';
import documents from './pages/documents.js';
import files from './pages/files.js';
import imports from './pages/import.js';
import joining from './pages/joining.js';
import links from './pages/links.js';
import mailedAnswer from './pages/mailed-answer.js';
import overview from './pages/overview.js';
import people from './pages/people.js';
import review from './pages/review.js';
import signIn from './pages/sign-in.js';
import sku from './pages/sku.js';
import skus from './pages/skus.js';
import suppliers from './pages/suppliers.js';
import workspaces from './pages/workspaces.js';
import { createSite } from './site.js';

const PAGES = [
  signIn,
  joining,
  workspaces,
  account,
  overview,
  review,
  mailedAnswer,
  skus,
  sku,
  files,
  imports,
  documents,
  suppliers,
  links,
  people,
];

const YEAR_SECONDS = 365 * 86_400;

const tokenOf = ({ body, query }) => String(body?._csrf ?? query._csrf);

/** The website. Its pages call the same operations as the commands and the back office. */
export default async function websiteRoutes(app, context) {
  app.decorate('settings', context.config);
  app.removeAllContentTypeParsers();
  await app.register(cookie);
  await app.register(formBody);
  await app.register(multipart);
  await app.register(csrfProtection, { cookieKey: 'tracker_csrf', getToken: tokenOf });
  installFailurePages(app, context);

  app.addHook('preParsing', async ({ method, headers, query, caller }, reply) => {
    // A sibling host can plant a CSRF cookie, but cannot make the browser say this.
    const site = headers['sec-fetch-site'] ?? 'none';
    if (method === 'POST' && !['same-origin', 'none'].includes(site)) throw foreignForm();
    if (query.language !== caller.language) return;
    const options = { ...cookieOptions(context.config), maxAge: YEAR_SECONDS };
    reply.setCookie(LANGUAGE_COOKIE, caller.language, options);
  });

  const site = createSite(app, context);
  for (const declare of PAGES) declare(site, context);
  site.open.page('/*', () => Promise.reject(notFound()));
}
