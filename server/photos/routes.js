import multipart from '@fastify/multipart';
import {
  flag,
  idParams,
  instant,
  integer,
  noContent,
  nullable,
  object,
  oneOf,
  text,
} from '../platform/schemas.js';
import { addPhoto, deletePhoto } from './photos.js';
import { readUpload } from './read-upload.js';

export const photo = object({
  id: text,
  skuId: text,
  skuArchived: flag,
  authorId: text,
  author: text,
  caption: nullable(text),
  state: oneOf(['uploaded']),
  takenAt: nullable(instant),
  createdAt: instant,
  fileKey: text,
  bytes: integer,
  mime: text,
  fileName: text,
});

export default function routes(app, context) {
  app.register(async (uploads) => {
    await uploads.register(multipart);
    uploads.post(
      '/skus/:id/photos',
      {
        schema: {
          summary: 'Adds a JPEG or HEIC photo to a SKU',
          description:
            'Multipart: `file`, and optionally `id`, `caption` and `takenAt`. The same `id` again gives 200, or 410 if that photo was deleted.',
          consumes: ['multipart/form-data'],
          params: idParams,
          response: { 200: photo, 201: photo },
        },
        config: { action: 'uploadPhoto' },
      },
      async (request, reply) => {
        const { caller, params } = request;
        const added = await addPhoto(context, caller, params.id, await readUpload(request));
        return reply.code(added.created ? 201 : 200).send(added.photo);
      },
    );
  });

  app.delete(
    '/photos/:id',
    {
      schema: {
        summary: 'Deletes a photo',
        params: idParams,
        querystring: object({
          unsent: { ...flag, description: 'Its upload may not have arrived, and then never will' },
        }),
        response: noContent,
      },
    },
    async ({ caller, params, query }, reply) => {
      await deletePhoto(context, caller, params.id, query);
      return reply.code(204).send();
    },
  );
}
