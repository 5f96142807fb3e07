import { createIndex, ownedBy, primary, required, withText } from '../columns.js';
import { isPostgres } from '../index.js';
import { sql } from '../kysely.js';

const POST_INDEXES = [
  ['section', 'createdAt', 'id'],
  ['section', 'status', 'createdAt', 'id'],
  ['section', 'cityKey', 'createdAt', 'id'],
  ['section', 'type', 'createdAt', 'id'],
  ['section', 'cityKey', 'type', 'createdAt', 'id'],
  ['section', 'kind', 'createdAt', 'id'],
  ['parentId', 'section', 'createdAt', 'id'],
  ['userId', 'section', 'createdAt', 'id'],
];

// Questions, answers, facilities, jobs and applications share one table, so that one rule covers all five.
async function createPosts(db) {
  await db.schema
    .createTable('posts')
    .addColumn('id', 'text', primary)
    .addColumn('section', 'text', required)
    .addColumn('userId', 'text', ownedBy('users'))
    .addColumn('parentId', 'text')
    // Checked at commit, because a backup copies in the order of ids, and so some replies before their post.
    .addForeignKeyConstraint('posts_parent', ['parentId'], 'posts', ['id'], (key) =>
      key.onDelete('cascade').deferrable().initiallyDeferred(),
    )
    .$call(withText(['status', 'text', 'photoUrls', 'name', 'type', 'city', 'cityKey', 'phone']))
    .$call(withText(['kind', 'title', 'body', 'contact', 'message', 'cvPhotoUrl', 'hiddenAt']))
    .addColumn('lat', 'double precision')
    .addColumn('lng', 'double precision')
    .addColumn('createdAt', 'text', required)
    .addColumn('updatedAt', 'text', required)
    .execute();
  for (const columns of POST_INDEXES) await createIndex(db, 'posts', columns);
  await db.schema
    .createIndex('hidden_posts')
    .on('posts')
    .columns(['hiddenAt', 'id'])
    .where('hiddenAt', 'is not', null)
    .execute();
  await db.schema
    .createIndex('one_application_each')
    .unique()
    .on('posts')
    .columns(['parentId', 'userId'])
    .where(sql.ref('section'), '=', 'applications')
    .execute();
}

/** A table of pairs: a user, and a row of `owner` that the user marked. */
async function createMarks(db, table, column, owner) {
  await db.schema
    .createTable(table)
    .addColumn('userId', 'text', ownedBy('users'))
    .addColumn(column, 'text', ownedBy(owner))
    .addPrimaryKeyConstraint(`${table}_pkey`, ['userId', column])
    .execute();
  await createIndex(db, table, [column]);
}

export async function up(db) {
  await createPosts(db);
  await createMarks(db, 'postReports', 'postId', 'posts');
  await createMarks(db, 'blocks', 'blockedId', 'users');

  await db.schema
    .createTable('termsAcceptances')
    .addColumn('userId', 'text', (column) => ownedBy('users')(column).primaryKey())
    .addColumn('createdAt', 'text', required)
    .execute();

  await db.schema
    .createTable('photos')
    .addColumn('id', 'text', primary)
    .addColumn('userId', 'text', ownedBy('users'))
    .addColumn('postId', 'text', (column) => column.references('posts.id').onDelete('cascade'))
    .addColumn('createdAt', 'text', required)
    .addColumn('jpeg', isPostgres(db) ? 'bytea' : 'blob', required)
    .execute();
  await createIndex(db, 'photos', ['postId', 'createdAt']);
  await createIndex(db, 'photos', ['userId', 'createdAt']);
}
