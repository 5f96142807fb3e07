import { randomBytes } from 'node:crypto';
import { createIndex, mentions, primary, required } from '../columns.js';

export async function up(db) {
  await db.schema
    .createTable('users')
    .addColumn('id', 'text', primary)
    .addColumn('login', 'text', (column) => column.notNull().unique())
    .addColumn('displayName', 'text', required)
    .addColumn('passwordHash', 'text', required)
    .addColumn('role', 'text', required)
    .addColumn('agencyId', 'text', mentions('agencies'))
    .addColumn('paidUntil', 'text')
    .addColumn('tokenGeneration', 'integer', (column) => column.notNull().defaultTo(0))
    .addColumn('createdAt', 'text', required)
    .execute();

  await db.schema
    .createTable('attempts')
    .addColumn('id', 'text', primary)
    .addColumn('count', 'integer', required)
    .addColumn('forgetAt', 'text', required)
    .execute();
  await createIndex(db, 'attempts', ['forgetAt']);

  await db.schema
    .createTable('secrets')
    .addColumn('name', 'text', primary)
    .addColumn('value', 'text', required)
    .execute();
  await db
    .insertInto('secrets')
    .values({ name: 'jwt', value: randomBytes(32).toString('base64url') })
    .execute();
}
