import { MAX_PHOTO_BYTES, PHOTO_TOO_LARGE, photoUrlOf } from '@drug-directory/core/community';
import { z } from 'zod';
import { USER_WRITE } from '../community/limits.js';
import { sendError } from '../http/errors.js';
import { Refusal } from '../http/refusals.js';
import { idParams } from '../http/schemas.js';
import { readPhoto, savePhoto } from './photos.js';

const photoTooLarge = () => new Refusal(413, 'photo_too_large', PHOTO_TOO_LARGE);

export default async function photoRoutes(app) {
  // The bytes decide what a file is, whatever its type claims.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (request, bytes, done) => done(null, bytes));

  app.post(
    '/photos',
    {
      config: USER_WRITE,
      bodyLimit: MAX_PHOTO_BYTES,
      errorHandler: (error, ...call) => sendError(error.statusCode === 413 ? photoTooLarge() : error, ...call),
      schema: {
        summary: 'Upload a JPEG, PNG or WebP image as the body, to use its URL in a post',
        querystring: z.object({
          id: z.uuid().optional().describe('Made by the caller, so that a retry is stored once.'),
        }),
        response: { 201: z.object({ url: z.string() }) },
      },
    },
    async ({ user, body, query }, reply) =>
      reply.code(201).send({ url: photoUrlOf(await savePhoto(app.db, user, body, query.id)) }),
  );

  app.get(
    '/photos/:id',
    {
      config: { access: 'signedIn' },
      schema: {
        summary: "A post's photo",
        params: idParams,
        response: { 200: { description: 'The image', content: { 'image/jpeg': { schema: z.any() } } } },
      },
    },
    async ({ user, params }, reply) => {
      const jpeg = await readPhoto(app.db, user, params.id);
      return reply.type('image/jpeg').send(jpeg);
    },
  );
}
