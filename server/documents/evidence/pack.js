import { evidencePackFileName } from '@packaging-tracker/rules/documents/file-names';
import { notFound } from '../../platform/errors.js';
import { translator } from '../../platform/i18n.js';
import { renderPdfInWorker } from '../../platform/pdf/worker.js';
import { skuDetails } from '../offline.js';
import { sha256Of, streamArchive } from './archive.js';
import { manifestOf, OWN_FILES, packContents } from './contents.js';
import { describeIndex, missingList } from './index-pdf.js';

/**
 * The current documents of some SKUs as a ZIP: `{ fileName, stream, bytes }`. The records are read
 * in one snapshot and files never change, so an import during the download cannot mix versions.
 * `language` is the index's, for a recipient who reads another than the sender.
 */
export async function evidencePack(context, { sku: skuIds, language }, sender) {
  const caller = language ? { ...sender, language, t: translator(language) } : sender;
  const { workspace } = caller;
  const details = await skuDetails(context, skuIds, caller);
  if (details.length < new Set(skuIds).size) throw notFound();
  const today = workspace.assessedOn;
  const pack = {
    skus: packContents(details, today),
    workspace,
    createdAt: context.clock.instant(),
  };

  const buffers = [
    [OWN_FILES.index, await renderPdfInWorker(describeIndex(pack, caller))],
    [OWN_FILES.missing, Buffer.from(missingList(pack, caller))],
    [OWN_FILES.manifest, Buffer.from(`${JSON.stringify(manifestOf(pack), null, 2)}\n`)],
  ].map(([path, content]) => ({ path, content, sha256: sha256Of(content) }));
  const files = pack.skus
    .flatMap((sku) => sku.entries)
    .map((entry) => ({ ...entry, open: () => context.files.read(entry.sha256) }));
  const checksums = [...buffers, ...files].map(({ sha256, path }) => `${sha256}  ${path}\n`);
  buffers.push({ path: OWN_FILES.checksums, content: Buffer.from(checksums.join('')) });

  const codes = details.map(({ code }) => code);
  const archive = await streamArchive({ buffers, files, createdAt: pack.createdAt });
  return { fileName: evidencePackFileName(codes, today), ...archive };
}
