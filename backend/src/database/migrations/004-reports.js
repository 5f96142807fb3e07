import { createIndex, mentions, primary, required, withText } from '../columns.js';

export async function up(db) {
  await db.schema
    .createTable('errorReports')
    .addColumn('id', 'text', primary)
    .addColumn('userId', 'text', mentions('users'))
    .addColumn('targetType', 'text', required)
    .$call(withText(['targetId', 'field', 'missingName']))
    .addColumn('comment', 'text', required)
    .addColumn('status', 'text', required)
    .addColumn('createdAt', 'text', required)
    .execute();
  await createIndex(db, 'errorReports', ['status', 'createdAt', 'id']);
  await createIndex(db, 'errorReports', ['userId']);
}
