import { readPage } from '../http/paging.js';
import { notFound } from '../http/refusals.js';
import { notBlockedBy, visibleTo } from './policy.js';
import { SECTIONS } from './sections.js';

const FILTER_COLUMNS = { city: 'cityKey', questionId: 'parentId', jobId: 'parentId' };

/** Every post, whoever may see it, with what `present` needs. */
export const selectPosts = (db, user) =>
  db
    .selectFrom('posts')
    .selectAll('posts')
    .select((eb) => [
      eb.selectFrom('users').select('displayName').whereRef('users.id', '=', 'posts.userId').as('authorName'),
      eb.selectFrom('posts as job').select('job.title').whereRef('job.id', '=', 'posts.parentId').as('jobTitle'),
      eb
        .selectFrom('posts as answer')
        .select((answers) => answers.fn.countAll().as('count'))
        .whereRef('answer.parentId', '=', 'posts.id')
        .where('answer.section', '=', 'answers')
        .where('answer.hiddenAt', 'is', null)
        .where(notBlockedBy(user, 'answer'))
        .as('answerCount'),
    ]);

/** A row with the fields of every section. The route's schema keeps those of its own. */
export const present = (row) => ({
  ...row,
  questionId: row.parentId,
  jobId: row.parentId,
  photoUrls: JSON.parse(row.photoUrls ?? '[]'),
  hidden: row.hiddenAt !== null,
  status: row.status === 'open' && row.answerCount > 0 ? 'answered' : row.status,
});

export async function readPostPage(select, query, order) {
  const page = await readPage(select, query, { table: 'posts', ...order });
  return { ...page, items: page.items.map(present) };
}

const selectVisible = (db, user, section) =>
  selectPosts(db, user).where('posts.section', '=', section).where(visibleTo(user, section));

/** A post that the user may see. Any other is not found, so that its existence is not given away. */
export async function findPost(db, user, section, id) {
  const row = await selectVisible(db, user, section).where('posts.id', '=', id).executeTakeFirst();
  if (!row) throw notFound();
  return present(row);
}

export async function findInAnySection(db, user, id) {
  const row = await db.selectFrom('posts').select('section').where('id', '=', id).executeTakeFirst();
  if (!row) throw notFound();
  return findPost(db, user, row.section, id);
}

export function listPosts(db, user, section, { cursor, limit, ...filters }) {
  const { parent, direction } = SECTIONS[section];
  let select = selectVisible(db, user, section).where(notBlockedBy(user, 'posts'));
  for (const [name, value] of Object.entries(filters)) {
    select = select.where(`posts.${FILTER_COLUMNS[name] ?? name}`, '=', value);
  }
  if (parent && !(parent.key in filters)) select = select.where('posts.userId', '=', user.id);
  return readPostPage(select, { cursor, limit }, { direction });
}
