import { evidencePackFileName } from '@packaging-tracker/rules/documents/file-names';

import { downloadRoutes } from '../api/documents';
import { FileError } from '../device/fileError';
import { files } from '../device/files';
import { makeRoom } from '../offline/space';
import { deliverFresh, runShare } from './deliver';

const ZIP_END_LENGTH = 22;
const ZIP_END_MARK = [0x50, 0x4b, 0x05, 0x06];

/** A pack is streamed, so it has no length or hash to check: its closing record shows it is whole. */
async function verifyZip(path) {
  const tail = await files.readTail(path, ZIP_END_LENGTH);
  if (!ZIP_END_MARK.every((byte, index) => tail[index] === byte)) throw new FileError('damaged');
}

export const shareEvidencePack = ({ skus, bytes }, today, language) =>
  runShare(async (run) => {
    const codes = skus.map(({ code }) => code);
    const fileName = evidencePackFileName(codes, today);
    const route = downloadRoutes.evidencePack(
      skus.map(({ id }) => id),
      language,
    );
    await makeRoom(run.cache, bytes);
    await deliverFresh(run, route, { fileName, mime: 'application/zip', bytes }, verifyZip);
  });
