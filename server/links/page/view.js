import { goesByLanguage } from '@packaging-tracker/rules/documents/translations';
import { LANGUAGE_NAMES, LANGUAGES, localeOf } from '@packaging-tracker/rules/languages';
import { translator, wordingIn } from '../../platform/i18n.js';
import { createPages } from '../../platform/pages/pages.js';

const sendPage = createPages(new URL('.', import.meta.url), { style: 'style.css' });

const LANGUAGE_CHOICES = LANGUAGES.map((code) => ({ code, name: LANGUAGE_NAMES[code] }));

const sayIn = (language) => (key, values) => translator(language)(`links:page.${key}`, values);

/** A page that says one thing. `back` leads to the link's documents. */
export function showNotice(reply, language, name, back) {
  const say = sayIn(language);
  return sendPage(reply, './notice', {
    language,
    title: say(`${name}.title`),
    text: say(`${name}.text`),
    back: back && { href: back, label: say('back') },
  });
}

export function showStopQuestion(reply, { workspace, language }) {
  const say = sayIn(language);
  return sendPage(reply, './notice', {
    language,
    title: say('stop.title'),
    text: say('stop.text', { company: workspace.name }),
    button: say('stop.button'),
  });
}

/** Only what is listed here leaves: a SKU's code and name, and the facts of its offered files. */
export function showDocuments(reply, { link, workspace, language }, skus) {
  const [say, t, { format }] = [sayIn(language), translator(language), wordingIn(language)];
  const megabytes = new Intl.NumberFormat(localeOf(language), {
    style: 'unit',
    unit: 'megabyte',
    maximumFractionDigits: 1,
  });
  const sizeOf = (bytes) => megabytes.format(Math.max(bytes / 1e6, 0.1));

  const fileOf = (document, index, offers) => ({
    href: `${link.token}/files/${document.id}?language=${language}`,
    title: document.title,
    facts: [
      !goesByLanguage(document, offers) && say('version', { version: document.version }),
      document.language?.toUpperCase(),
      format.date(document.issuedOn),
      document.validUntil && say('validUntil', { date: format.date(document.validUntil) }),
      sizeOf(document.bytes),
    ]
      .filter(Boolean)
      .join(' · '),
  });
  const rows = skus.map(({ code, name, offers }) => ({
    code,
    name,
    files: offers.map(fileOf),
    lacking: link.kinds
      .filter((kind) => !offers.some((document) => document.kind === kind))
      .map((kind) => say('none', { kind: t(`documents:kinds.${kind}`) })),
  }));

  const offers = skus.flatMap((sku) => sku.offers);
  const size = sizeOf(offers.reduce((sum, { bytes }) => sum + bytes, 0));
  return sendPage(reply, './documents', {
    language,
    title: say('title', { company: workspace.name }),
    asOf: say('asOf', { date: format.date(workspace.assessedOn) }),
    all: offers.length > 0 && {
      href: `${link.token}/all.zip?language=${language}`,
      label: say('all', { number: offers.length, size }),
    },
    nothing: say('nothing'),
    skus: rows,
    until: say('until', { date: format.date(link.expiresOn) }),
    languagesLabel: say('languages'),
    languages: LANGUAGE_CHOICES.filter(({ code }) => code !== language),
  });
}
