import { LANGUAGE_NAMES } from '@packaging-tracker/rules/languages';
import { ACCOUNT_PAGES, WEBSITE_ROOT } from '@packaging-tracker/rules/website';
import { createPages } from '../platform/pages/pages.js';
import { controlsFor } from './controls.js';
import { withQuery } from './visit.js';

const sendPage = createPages(new URL('views/', import.meta.url), {
  style: ['frame', 'arranging', 'pieces', 'controls'].map((name) => `styles/${name}.css`),
  script: 'enhance.js',
  policy: { 'img-src': "'self' data:", 'object-src': "'self'", 'frame-src': "'self'" },
});

/** Each part of a workspace's menu, with what a role must allow to see it. */
const SECTIONS = {
  overview: 'useWebsite',
  review: 'useWebsite',
  skus: 'useWebsite',
  documents: 'useWebsite',
  import: 'editRecords',
  suppliers: 'useWebsite',
  links: 'editRecords',
  people: 'managePeople',
};

function menuOf({ workspace, request, may, path, t }) {
  if (!workspace) return [];
  const current = request.routeOptions.url.split('/')[4] ?? 'overview';
  return Object.entries(SECTIONS)
    .filter(([, action]) => may(action))
    .map(([name]) => ({
      label: t(`${name}.title`),
      href: name === 'overview' ? path() : path(name),
      isCurrent: name === current,
    }));
}

/** Only our own sentences can be asked for, so a made-up address puts no words on the page. */
function noticeOf({ query, t }) {
  const done = t('done', { returnObjects: true });
  return Object.hasOwn(done, query.text('done')) ? done[query.text('done')] : null;
}

function languagesOf({ request }) {
  if (request.method !== 'GET') return [];
  const { done, ...query } = request.query;
  return Object.entries(LANGUAGE_NAMES).map(([language, name]) => ({
    language,
    name,
    href: withQuery('', { ...query, language }),
  }));
}

/** Sends `{ template, title, ...view }` inside the website's frame. */
export const render = (visit, { template, ...view }) =>
  sendPage(visit.reply, `./${template}`, {
    ...visit,
    root: WEBSITE_ROOT,
    accountPages: ACCOUNT_PAGES,
    menu: menuOf(visit),
    notice: noticeOf(visit),
    languages: languagesOf(visit),
    withQuery,
    ui: controlsFor(visit, sendPage.fragment),
    ...view,
  });
