import { createIndex, mentions, ownedBy, primary, required } from '../columns.js';

export async function up(db) {
  await db.schema
    .createTable('orders')
    .addColumn('id', 'text', primary)
    .addColumn('userId', 'text', ownedBy('users'))
    .addColumn('title', 'text', required)
    .addColumn('status', 'text', required)
    .addColumn('createdAt', 'text', required)
    .execute();
  await createIndex(db, 'orders', ['userId']);

  await db.schema
    .createTable('orderLines')
    .addColumn('id', 'text', primary)
    .addColumn('orderId', 'text', ownedBy('orders'))
    .addColumn('productId', 'text', (column) => column.notNull().references('products.id'))
    .addColumn('agencyId', 'text', mentions('agencies'))
    .addColumn('qty', 'integer', required)
    .addColumn('priority', 'text', required)
    .addColumn('position', 'integer', required)
    .addColumn('ordered', 'integer', required)
    .addUniqueConstraint('orderLines_oneForEachProduct', ['orderId', 'productId'])
    .execute();

  await db.schema
    .createTable('orderAdds')
    .addColumn('requestId', 'text', primary)
    .addColumn('orderId', 'text', ownedBy('orders'))
    .addColumn('productId', 'text', required)
    .addColumn('qty', 'integer', required)
    .execute();
  await createIndex(db, 'orderAdds', ['orderId']);
}
