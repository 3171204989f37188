import { sendDownload } from '../../platform/download.js';
import { notFound } from '../../platform/errors.js';

// A browser draws these itself, apart from the page's origin, and `nosniff` holds it to the type.
// Its PDF viewer does not start under the `sandbox` that every download gets.
const SHOWN_TYPES = ['application/pdf', 'image/jpeg', 'image/png'];
const SHOWN_HEADERS = {
  'content-security-policy':
    "default-src 'none'; object-src 'self'; style-src 'unsafe-inline'; frame-ancestors 'self'",
  'x-frame-options': 'SAMEORIGIN',
};

export default function declare({ workspace: site }, context) {
  async function findFile({ params: { fileKey }, caller }) {
    for (const find of context.hooks.findFile) {
      const file = await find(context, fileKey, caller);
      if (file) return file;
    }
    throw notFound();
  }

  site.file('/files/:fileKey', async (visit) => {
    const file = await findFile(visit);
    return sendDownload(visit.reply, await context.files.read(visit.params.fileKey), file);
  });

  site.file('/files/:fileKey/view', async (visit) => {
    const { mime } = await findFile(visit);
    if (!SHOWN_TYPES.includes(mime)) throw notFound();
    const content = await context.files.read(visit.params.fileKey);
    return visit.reply.headers(SHOWN_HEADERS).type(mime).send(content);
  });
}
