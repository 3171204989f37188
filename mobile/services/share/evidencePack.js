import { changesSince } from '@packaging-tracker/rules/documents/changes';
import { evidencePackFileName } from '@packaging-tracker/rules/documents/file-names';
import { confidentialIn, packedDocuments, packedOn } from '@packaging-tracker/rules/documents/pack';

import { i18n } from '../../localization';
import { shareDialog } from '../../stores/share';
import { documents, downloadRoutes } from '../api/documents';
import { ApiError } from '../api/errors';
import { packs } from '../api/sharing';
import { FileError } from '../device/fileError';
import { files } from '../device/files';
import { keys } from '../keys';
import { makeRoom } from '../offline/space';
import { queryClient } from '../queries';
import { workspaceKey } from '../scope';
import { checkWithServer, deliverFresh, runShare } from './deliver';
import { describeChange } from './packWording';

const ZIP_END_LENGTH = 22;
const ZIP_END_MARK = [0x50, 0x4b, 0x05, 0x06];
const LISTED_CHANGES = 4;

const t = (key, values) => i18n.t(`pack:${key}`, values);

/** A pack is streamed, so it has no length or hash to check: its closing record shows it is whole. */
async function verifyZip(path) {
  const tail = await files.readTail(path, ZIP_END_LENGTH);
  if (!ZIP_END_MARK.every((byte, index) => tail[index] === byte)) throw new FileError('damaged');
}

async function deliverZip(run, route, { fileName, bytes }) {
  await makeRoom(run.cache, bytes);
  await deliverFresh(run, route, { fileName, mime: 'application/zip', bytes }, verifyZip);
}

/** A pack comes from the server, so there is no going on without its answer. */
async function askServer(run, ask) {
  const answer = await checkWithServer(run, { title: t('checking') }, ask);
  if (!answer) throw new ApiError();
  return answer;
}

/** `skus` each have a `code` and `changes`. */
function changeNotes(skus) {
  const lines = skus.flatMap(({ code, changes }) =>
    changes.map((change) => `${code}: ${describeChange(change)}`),
  );
  const more = lines.length - LISTED_CHANGES;
  const shown = [
    ...lines.slice(0, LISTED_CHANGES),
    ...(more > 0 ? [t('more', { number: more })] : []),
  ];
  return lines.length > 0 ? [{ name: 'changes', tone: 'warning', message: shown.join('\n') }] : [];
}

export const confidentialNotes = (names) =>
  names.map((name) => ({ name, icon: 'lock-outline', message: t(`confidential.${name}`) }));

/** What a single share would ask about: a file that is not in force, or a DoC that a result contradicts. */
function doubtNotes(skus, kinds, today) {
  const holdsUnsound = (sku) =>
    packedOn(sku, kinds, today).documents.some(({ standing }) => standing !== 'current');
  return Object.entries({ notInForce: holdsUnsound, beyondLimit: (sku) => sku.beyondLimit })
    .map(([name, test]) => [name, skus.filter(test).map(({ code }) => code)])
    .filter(([, codes]) => codes.length > 0)
    .map(([name, codes]) => {
      const named = [
        ...codes.slice(0, LISTED_CHANGES),
        ...(codes.length > LISTED_CHANGES ? ['…'] : []),
      ];
      return { name, tone: 'warning', message: t(`doubts.${name}`, { codes: named.join(', ') }) };
    });
}

const ask = (title, notes, action) =>
  shareDialog.ask({
    icon: 'alert-outline',
    tone: 'warning',
    title,
    notes,
    options: [{ value: true, title: action }],
  });

/**
 * The SKUs as they will go, or null if the sender backs out. It ends on a check that found nothing
 * new, however long a question stood open.
 */
async function agreeOnPack(run, { ids, skus: previewed, kinds, today }) {
  const heard = new Set();
  for (let shown = previewed; ;) {
    const skus = await askServer(run, (signal) => documents.skuDetails(ids, { signal }));
    queryClient.setQueryData(workspaceKey(...keys.evidencePack(ids)), skus);
    const byId = new Map(skus.map((sku) => [sku.id, sku]));
    // A SKU that has come back from the archive meanwhile was never shown, so it stays out.
    const going = shown.map(({ id }) => byId.get(id)).filter(Boolean);
    if (going.length === 0) throw new ApiError({ message: t('nothingLeft') });
    const changed = changeNotes(
      shown.map((sku) => ({
        code: sku.code,
        changes: changesSince(packedOn(sku, kinds, today), byId.get(sku.id), kinds, today),
      })),
    );
    const doubts = doubtNotes(going, kinds, today);
    const cautions = [...doubts, ...confidentialNotes(confidentialIn(going, kinds))];
    const isHeard = cautions.every(({ message }) => heard.has(message));
    if (changed.length === 0 && isHeard) return going;

    const reason = doubts.length > 0 ? 'doubts.title' : 'confidential.title';
    const title = t(changed.length > 0 ? 'changedTitle' : reason);
    const action = changed.length > 0 ? t('shareChanged') : i18n.t('share:shareAnyway');
    if (!(await ask(title, [...changed, ...cautions], action))) return null;
    shown = going;
    for (const { message } of cautions) heard.add(message);
  }
}

/** Shares a new pack of the `skus` that the preview of `ids` showed. */
export const shareEvidencePack = ({ language, ...preview }) =>
  runShare(async (run) => {
    const skus = await agreeOnPack(run, preview);
    if (!skus) return;
    const { kinds, today } = preview;
    const ids = skus.map(({ id }) => id);
    const codes = skus.map(({ code }) => code);
    await deliverZip(run, downloadRoutes.evidencePack(ids, kinds, language), {
      fileName: evidencePackFileName(codes, today),
      bytes: sizeOfPack(skus, kinds),
    });
    for (const key of [keys.packs(), ...ids.map(keys.skuHistory)])
      queryClient.invalidateQueries({ queryKey: workspaceKey(...key) });
  });

export const sizeOfPack = (skus, kinds) =>
  skus.flatMap((sku) => packedDocuments(sku, kinds)).reduce((total, { bytes }) => total + bytes, 0);

/** Shares a recorded pack as it was, after saying what has changed since. */
export const shareRecordedPack = (id) =>
  runShare(async (run) => {
    const pack = await askServer(run, (signal) => packs.detail(id, { signal }));
    queryClient.setQueryData(workspaceKey(...keys.packs(id)), pack);
    const changed = changeNotes(pack.skus);
    const notes = [...changed, ...confidentialNotes(pack.confidential)];
    const title = t(changed.length > 0 ? 'records.outdatedTitle' : 'confidential.title');
    if (notes.length === 0 || (await ask(title, notes, i18n.t('share:shareAnyway'))))
      await deliverZip(run, packs.fileRoute(id), pack);
  });
