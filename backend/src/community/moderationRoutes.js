import { z } from 'zod';
import { pageOf, pageQuery } from '../http/paging.js';
import { notFound } from '../http/refusals.js';
import { idParams, NO_CONTENT } from '../http/schemas.js';
import { findPost, readPostPage, selectPosts } from './readPosts.js';
import { editedMeanwhile } from './refusals.js';
import { SECTIONS, shownPost } from './sections.js';
import { hold } from './writePosts.js';

const config = { access: 'moderator' };
const facility = shownPost('facilities');
const anyPost = z.discriminatedUnion(
  'section',
  Object.keys(SECTIONS).map((section) => shownPost(section).extend({ reportCount: z.number().int() })),
);

function listFlagged(db, { state, ...page }) {
  const posts = selectPosts(db).select((eb) =>
    eb
      .selectFrom('postReports')
      .select((reports) => reports.fn.countAll().as('count'))
      .whereRef('postId', '=', 'posts.id')
      .as('reportCount'),
  );
  if (state === 'hidden') return readPostPage(posts.where('posts.hiddenAt', 'is not', null), page, { by: 'hiddenAt' });
  const reported = posts.where('posts.id', 'in', db.selectFrom('postReports').select('postId'));
  return readPostPage(reported, page, { direction: 'asc' });
}

const setHidden = (db, id, hidden) =>
  db.transaction().execute(async (trx) => {
    const hiddenAt = hidden ? new Date().toISOString() : null;
    const post = await trx
      .updateTable('posts')
      .set({ hiddenAt })
      .where('id', '=', id)
      .returning('id')
      .executeTakeFirst();
    if (!post) throw notFound();
    await trx.deleteFrom('postReports').where('postId', '=', id).execute();
  });

const reviewFacility = (db, user, id, { status, updatedAt }) =>
  db.transaction().execute(async (trx) => {
    await hold(trx, 'posts', id);
    const post = await findPost(trx, user, 'facilities', id);
    if (updatedAt && updatedAt !== post.updatedAt) throw editedMeanwhile();
    await trx.updateTable('posts').set({ status }).where('id', '=', id).execute();
    return { ...post, status };
  });

/** The staff's queues ignore the moderator's own blocks. */
export function moderationRoutes(app) {
  app.get(
    '/staff/posts',
    {
      config,
      schema: {
        summary: 'Reported or hidden posts of every kind',
        querystring: pageQuery.extend({ state: z.enum(['reported', 'hidden']).default('reported') }),
        response: { 200: pageOf(anyPost) },
      },
    },
    ({ query }) => listFlagged(app.db, query),
  );

  app.patch(
    '/staff/posts/:id',
    {
      config,
      schema: {
        summary: 'Hide or show a post, which settles its reports',
        params: idParams,
        body: z.object({ hidden: z.boolean() }),
        response: NO_CONTENT,
      },
    },
    async ({ params, body }, reply) => {
      await setHidden(app.db, params.id, body.hidden);
      return reply.code(204).send();
    },
  );

  app.get(
    '/staff/facilities',
    {
      config,
      schema: { summary: 'Facilities that await review', querystring: pageQuery, response: { 200: pageOf(facility) } },
    },
    ({ query }) => {
      const pending = selectPosts(app.db)
        .where('posts.section', '=', 'facilities')
        .where('posts.status', '=', 'pending');
      return readPostPage(pending, query, { direction: 'asc' });
    },
  );

  app.patch(
    '/staff/facilities/:id',
    {
      config,
      schema: {
        summary: 'Approve or reject a facility',
        params: idParams,
        body: z.object({
          status: z.enum(['approved', 'rejected']),
          updatedAt: z.iso
            .datetime()
            .optional()
            .describe('That of the entry as it was read, so that no later edit passes unseen.'),
        }),
        response: { 200: facility },
      },
    },
    ({ user, params, body }) => reviewFacility(app.db, user, params.id, body),
  );
}
