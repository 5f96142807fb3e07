import { createIndex, mentions, primary, required, withText } from '../columns.js';

export async function up(db) {
  // A row outlives its account, so that a receipt saved before a refund stays worthless.
  await db.schema
    .createTable('purchases')
    .addColumn('id', 'text', primary)
    .addColumn('store', 'text', required)
    .addColumn('reference', 'text', required)
    .addColumn('userId', 'text', mentions('users'))
    .addColumn('revision', 'text', required)
    .$call(withText(['endsAt', 'checkAt', 'holdUntil']))
    .execute();
  await createIndex(db, 'purchases', ['userId']);
  await createIndex(db, 'purchases', ['checkAt']);
}
