import { brusselsDate } from '@packaging-tracker/rules/calendar';
import { evidencePackFileName } from '@packaging-tracker/rules/documents/file-names';
import { DOCUMENT_KINDS } from '@packaging-tracker/rules/documents/kinds';
import { confidentialIn } from '@packaging-tracker/rules/documents/pack';
import { skuDetails } from '../core/skus/detail.js';
import { notFound } from '../platform/errors.js';
import { storedForZip } from '../platform/files/lost.js';
import { translator } from '../platform/i18n.js';
import { renderPdfInWorker } from '../platform/pdf/worker.js';
import { fileOf, streamZip } from '../platform/zip.js';
import { manifestOf, OWN_FILES, packContents } from './contents.js';
import { describeIndex, missingList } from './index-pdf.js';
import { recordPack } from './record.js';

/** The index, the list of what is missing, the manifest and the checksums, as `[path, content]`. */
async function ownFiles(pack, documents, reader) {
  const described = [
    [OWN_FILES.index, await renderPdfInWorker(await describeIndex(pack, reader))],
    [OWN_FILES.missing, Buffer.from(missingList(pack, reader))],
    [OWN_FILES.manifest, Buffer.from(`${JSON.stringify(manifestOf(pack), null, 2)}\n`)],
  ];
  const checksums = [...described.map((file) => fileOf(...file)), ...documents].map(
    ({ sha256, path }) => `${sha256}  ${path}\n`,
  );
  return [...described, [OWN_FILES.checksums, Buffer.from(checksums.join(''))]];
}

/**
 * Records the current documents of some SKUs as handed out, and gives them as a ZIP:
 * `{ id, fileName, stream, bytes }`. The records are read in one snapshot and files never change,
 * so an import during the download cannot mix versions. `language` is the index's, for a
 * recipient who reads another than the sender.
 */
export async function handOutPack(context, asked, sender) {
  const { sku: skuIds, kind: askedKinds = DOCUMENT_KINDS, language = sender.language } = asked;
  const { workspace } = sender;
  const reader = { ...sender, language, t: translator(language) };
  const details = await skuDetails(context, skuIds, reader);
  if (details.length < new Set(skuIds).size) throw notFound();

  const today = workspace.assessedOn;
  const kinds = DOCUMENT_KINDS.filter((kind) => askedKinds.includes(kind));
  const pack = {
    skus: packContents(details, kinds, today),
    kinds,
    confidential: confidentialIn(details, kinds),
    language,
    workspace,
    author: sender.user,
    createdAt: context.clock.instant(),
    fileName: evidencePackFileName(
      details.map(({ code }) => code),
      today,
    ),
  };
  const documents = await storedForZip(
    context,
    pack.skus.flatMap((sku) => sku.entries),
  );
  const own = await ownFiles(pack, documents, reader);
  await Promise.all(own.map(([, content]) => context.files.put(content)));

  const files = [...own.map((file) => fileOf(...file)), ...documents];
  const { stream, bytes } = await streamZip(files, brusselsDate(pack.createdAt));
  try {
    const id = await recordPack(context, { ...pack, files, bytes });
    return { id, fileName: pack.fileName, stream, bytes };
  } catch (error) {
    stream.destroy();
    throw error;
  }
}
