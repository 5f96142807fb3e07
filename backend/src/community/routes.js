import { z } from 'zod';
import { pageOf, pageQuery } from '../http/paging.js';
import { idParams, NO_CONTENT } from '../http/schemas.js';
import { USER_WRITE } from './limits.js';
import { memberRoutes } from './memberRoutes.js';
import { moderationRoutes } from './moderationRoutes.js';
import { findPost, listPosts } from './readPosts.js';
import { SECTIONS, shownPost } from './sections.js';
import { createPost, deletePost, editPost } from './writePosts.js';

const deviceId = z.uuid().optional().describe('Made by the caller, so that a repeated call posts once.');

function readRoutes(app, section) {
  const { filters = {}, readAccess = 'anyone' } = SECTIONS[section];
  const config = { access: readAccess };
  const post = shownPost(section);

  app.get(
    `/${section}`,
    {
      config,
      schema: { summary: `List ${section}`, querystring: pageQuery.extend(filters), response: { 200: pageOf(post) } },
    },
    ({ user, query }) => listPosts(app.db, user, section, query),
  );

  app.get(
    `/${section}/:id`,
    { config, schema: { summary: `One of the ${section}`, params: idParams, response: { 200: post } } },
    ({ user, params }) => findPost(app.db, user, section, params.id),
  );
}

function writeRoutes(app, section) {
  const { fields, parent, ownStatus } = SECTIONS[section];
  const post = shownPost(section);

  app.post(
    `/${section}`,
    {
      config: USER_WRITE,
      schema: {
        summary: `Add to the ${section}; a repeat answers 200 with the first post`,
        body: fields.extend({ id: deviceId, ...(parent && { [parent.key]: idParams.shape.id }) }),
        response: { 200: post, 201: post },
      },
    },
    async ({ user, body }, reply) => {
      const { post: saved, created } = await createPost(app.db, user, section, body);
      return reply.code(created ? 201 : 200).send(saved);
    },
  );

  app.patch(
    `/${section}/:id`,
    {
      config: USER_WRITE,
      schema: {
        summary: `Edit one of your ${section}`,
        params: idParams,
        body: fields.extend(ownStatus ? { status: ownStatus } : {}).partial(),
        response: { 200: post },
      },
    },
    ({ user, params, body }) => editPost(app.db, user, section, params.id, body),
  );

  app.delete(
    `/${section}/:id`,
    {
      config: USER_WRITE,
      schema: { summary: `Delete one of your ${section}`, params: idParams, response: NO_CONTENT },
    },
    async ({ user, params }, reply) => {
      await deletePost(app.db, user, section, params.id);
      return reply.code(204).send();
    },
  );
}

export default async function communityRoutes(app) {
  for (const section of Object.keys(SECTIONS)) {
    readRoutes(app, section);
    writeRoutes(app, section);
  }
  memberRoutes(app);
  moderationRoutes(app);
}
