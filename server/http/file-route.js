import { sendHeldFile } from '../platform/files/send-held.js';
import { object, text } from '../platform/schemas.js';

export function serveFiles(app, context) {
  const forUser = context.hooks.findUserFile;
  const forMember = [...context.hooks.findFile, ...forUser];
  const options = {
    schema: { summary: 'The bytes of a file', params: object({ fileKey: text }, ['fileKey']) },
    config: { access: 'user-or-workspace' },
    compress: false,
  };
  app.get('/files/:fileKey', options, (request, reply) =>
    sendHeldFile(context, request.caller.workspace ? forMember : forUser, request, reply),
  );
}
