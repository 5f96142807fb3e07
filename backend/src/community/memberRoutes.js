import { z } from 'zod';
import { pageOf, pageQuery, readPage } from '../http/paging.js';
import { notFound } from '../http/refusals.js';
import { idParams, NO_CONTENT } from '../http/schemas.js';
import { USER_WRITE } from './limits.js';
import { findInAnySection } from './readPosts.js';
import { notOnYourself } from './refusals.js';

/** What a member does about others: report, block, and accept the terms that all of them keep. */
export function memberRoutes(app) {
  const { db } = app;

  const addOnce = (table, row) =>
    db
      .insertInto(table)
      .values(row)
      .onConflict((on) => on.doNothing())
      .execute();

  const action = (method, url, schema, act) =>
    app.route({
      method,
      url,
      config: USER_WRITE,
      schema: { ...schema, response: NO_CONTENT },
      async handler({ user, params }, reply) {
        await act(user, params.id);
        return reply.code(204).send();
      },
    });

  action('PUT', '/terms-acceptance', { summary: 'Record that you accept the terms' }, (user) =>
    addOnce('termsAcceptances', { userId: user.id, createdAt: new Date().toISOString() }),
  );

  action('PUT', '/post-reports/:id', { summary: 'Report a post of any kind', params: idParams }, async (user, id) => {
    const post = await findInAnySection(db, user, id);
    if (post.userId === user.id) throw notOnYourself();
    await addOnce('postReports', { userId: user.id, postId: id });
  });

  action(
    'PUT',
    '/blocks/:id',
    { summary: "Leave a user's posts out of your lists", params: idParams },
    async (user, id) => {
      if (id === user.id) throw notOnYourself();
      if (!(await db.selectFrom('users').select('id').where('id', '=', id).executeTakeFirst())) throw notFound();
      await addOnce('blocks', { userId: user.id, blockedId: id });
    },
  );

  action('DELETE', '/blocks/:id', { summary: 'Unblock a user', params: idParams }, (user, id) =>
    db.deleteFrom('blocks').where('userId', '=', user.id).where('blockedId', '=', id).execute(),
  );

  app.get(
    '/blocks',
    {
      config: { access: 'signedIn' },
      schema: {
        summary: 'The users whom you have blocked',
        querystring: pageQuery,
        response: { 200: pageOf(z.object({ id: z.string(), displayName: z.string() })) },
      },
    },
    ({ user, query }) => {
      const blocked = db
        .selectFrom('blocks')
        .innerJoin('users', 'users.id', 'blocks.blockedId')
        .select(['users.id', 'users.displayName'])
        .where('blocks.userId', '=', user.id);
      return readPage(blocked, query, { table: 'users', by: 'displayName', direction: 'asc' });
    },
  );
}
