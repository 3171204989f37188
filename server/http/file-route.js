import { notFound } from '../platform/errors.js';
import { readStored } from '../platform/files/lost.js';
import { object, text } from '../platform/schemas.js';
import { sendDownload } from '../platform/download.js';

/** Knowing a key grants nothing: some feature must hold the file for this caller. */
export function serveFiles(app, context) {
  const forUser = context.hooks.findUserFile;
  const forMember = [...context.hooks.findFile, ...forUser];
  const options = {
    schema: { summary: 'The bytes of a file', params: object({ fileKey: text }, ['fileKey']) },
    config: { access: 'user-or-workspace' },
    compress: false,
  };
  app.get('/files/:fileKey', options, async ({ params: { fileKey }, caller }, reply) => {
    for (const find of caller.workspace ? forMember : forUser) {
      const file = await find(context, fileKey, caller);
      if (file) return sendDownload(reply, await readStored(context, fileKey, file.fileName), file);
    }
    throw notFound();
  });
}
