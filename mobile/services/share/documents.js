import { readableFileName } from '@packaging-tracker/rules/documents/file-names';
import {
  newerVersion,
  sharedFileName,
  shareWarnings,
} from '@packaging-tracker/rules/documents/sharing';

import { i18n } from '../../localization';
import { formatsFor } from '../../localization/formats';
import { shareDialog } from '../../stores/share';
import { documents, downloadRoutes } from '../api/documents';
import { ApiError } from '../api/errors';
import { activeCache } from '../offline/cache';
import { saveDetail } from '../offline/details';
import { checkWithServer, deliverFile, deliverFresh, runShare } from './deliver';

// On a weak signal, a share that says how old its knowledge is beats one that never starts.
export const CHECK_MS = 6000;
const READABLE = 'readable';

const t = (key, values) => i18n.t(`share:${key}`, values);

/** The SKU as the server has it now, or null if the server can't say. */
async function confirmSku(run, { skuId, fileName }) {
  const cache = activeCache();
  const askedAt = Date.now();
  const details = await checkWithServer(run, { title: t('checking'), fileName }, (signal) =>
    documents.skuDetails([skuId], { timeout: CHECK_MS, signal }),
  );
  if (!details) return null;
  if (details.length === 0) throw new ApiError({ message: t('skuGone') });
  // A full disk must not stop the share.
  await saveDetail(cache, details[0], askedAt).catch(() => {});
  return details[0];
}

const warningsAbout = (document, { sku, today }) =>
  shareWarnings(document, sku, today).map((name) => ({
    name,
    tone: name === 'confidential' ? 'info' : 'warning',
    message: t(`warnings.${name}`),
  }));

/** Which document goes: this one, its successor, or none. */
async function chooseVersion(document, facts, extraNotes) {
  const newer = newerVersion(document, facts.sku.documents);
  const withdrawn = document.status === 'withdrawn';
  const notes = [...warningsAbout(document, facts), ...extraNotes];
  if (notes.length === 0 && !newer) return document;

  const sameSeries = newer?.series === document.series;
  const options = [
    newer && {
      value: newer,
      title: t(sameSeries ? 'shareVersion' : 'shareCurrent', { version: newer.version }),
      hint: newer.fileName,
    },
    !withdrawn && {
      value: document,
      title: newer ? t('shareVersionAnyway', { version: document.version }) : t('shareAnyway'),
    },
  ].filter(Boolean);
  const offer =
    newer && t(sameSeries ? 'titles.newer' : 'titles.replaced', { version: newer.version });
  const chosen = await shareDialog.ask({
    icon: newer ? 'file-refresh-outline' : 'alert-outline',
    tone: 'warning',
    title: offer ?? t(`titles.${notes[0].name}`),
    fileName: newer ? null : document.fileName,
    notes,
    options,
  });
  if (!chosen || chosen === document) return chosen;
  // The successor may need a warning of its own that hasn't been shown.
  const unheard = warningsAbout(chosen, facts).some(
    ({ name }) => !notes.some((n) => n.name === name),
  );
  return unheard ? chooseVersion(chosen, facts, []) : chosen;
}

const chooseForm = (document, confirmed) =>
  shareDialog.ask({
    icon: 'passport',
    title: t('passport.title'),
    notes: confirmed ? [] : [{ name: 'offline', tone: 'info', message: t('passport.offline') }],
    options: [
      confirmed && { value: READABLE, title: t('passport.readable') },
      { value: 'original', title: t('passport.original') },
    ].filter(Boolean),
  });

/** What to say when the server can't be asked. The list may already show that the SKU has changed. */
export function unconfirmedNote({ confirmedAt, staleness }) {
  const [name, tone] = staleness === 'changed' ? ['changed', 'warning'] : ['unconfirmed', 'info'];
  return { name, tone, message: t(`warnings.${name}`, { when: formatsFor().moment(confirmedAt) }) };
}

/**
 * The one way out for a SKU's document: its version is checked with the server, and the sender is
 * asked about anything that they should know. `sku` is the device's copy, last confirmed at
 * `confirmedAt`, and `how` is share or openElsewhere.
 */
export async function sendDocument(run, asked, { sku: known, today, how = 'share', ...age }) {
  const confirmed = await confirmSku(run, asked);
  const sku = confirmed ?? known;
  if (!sku) throw new ApiError();
  const latest = sku.documents.find(({ id }) => id === asked.id) ?? {
    ...asked,
    status: 'withdrawn',
  };
  const chosen = await chooseVersion(
    latest,
    { sku, today },
    confirmed ? [] : [unconfirmedNote(age)],
  );
  if (!chosen) return;
  const document = { ...chosen, fileName: sharedFileName(chosen, sku, today) };

  const hasForms = document.mime === 'application/json' && how === 'share';
  const form = hasForms ? await chooseForm(document, Boolean(confirmed)) : 'original';
  if (form === READABLE) {
    const copy = { fileName: readableFileName(document), mime: 'application/pdf' };
    await deliverFresh(run, downloadRoutes.readablePassport(document.id), copy);
  } else if (form) {
    await deliverFile(run, document, how);
  }
}

export const shareDocument = (asked, facts) => runShare((run) => sendDocument(run, asked, facts));
