import { randomUUID } from 'node:crypto';
import { createIndex, createSparseIndex, primary, required, withText } from '../columns.js';
import { isPostgres } from '../index.js';

async function createRecordTable(db, name, addColumns) {
  const table = db.schema.createTable(name).addColumn('id', 'text', primary).addColumn('version', 'bigint', required);
  await addColumns(table).execute();
  await createIndex(db, name, ['version']);
}

export async function up(db) {
  await db.schema
    .createTable('catalogueHead')
    .addColumn('identity', 'text', primary)
    .addColumn('version', 'bigint', required)
    .addColumn('rulesVersion', 'integer')
    .execute();
  await db.insertInto('catalogueHead').values({ identity: randomUUID(), version: 0 }).execute();

  await createRecordTable(db, 'scientificNames', (table) =>
    table
      .addColumn('key', 'text', required)
      .$call(withText(['nameEn', 'nameAr', 'synonyms', 'stated']))
      .addColumn('interchangeable', 'integer', required),
  );
  await createRecordTable(db, 'agencies', withText(['nameEn', 'nameAr', 'phone', 'city', 'formerNames']));
  await createRecordTable(db, 'manufacturers', withText(['nameEn', 'nameAr', 'country', 'formerNames']));
  await createRecordTable(db, 'products', (table) =>
    table
      .$call(withText(['code', 'codeScope', 'tradeNameEn', 'tradeNameAr', 'scientificName', 'scientificNameAr']))
      .$call(withText(['strength', 'form', 'route', 'unit', 'pack', 'size', 'agencyId', 'manufacturerId', 'country']))
      .addColumn('price', 'bigint')
      .addColumn('priceUpdatedAt', 'text')
      .addColumn('modifiedAt', 'text', required)
      .addColumn('active', 'integer', required)
      .addColumn('unlisted', 'integer', required)
      .addColumn('scientificNameIds', 'text', required)
      .addColumn('composition', 'text', required)
      .addColumn('asListed', 'text')
      .addColumn('leafletVersion', 'bigint')
      .addColumn('leafletText', 'text'),
  );
  await createSparseIndex(db, 'products', 'leafletVersion');
  await createSparseIndex(db, 'products', 'agencyId');
  await createRecordTable(db, 'terms', withText(['kind', 'nameEn', 'nameAr']));
  await createRecordTable(db, 'clinicalLinks', withText(['termIds']));
  await createRecordTable(db, 'interactions', (table) =>
    table
      .$call(withText(['writtenA', 'writtenB', 'scientificA', 'scientificB', 'qualifierA', 'qualifierB']))
      .$call(withText(['severity', 'description'])),
  );
  await createIndex(db, 'interactions', ['scientificA', 'scientificB']);

  await db.schema
    .createTable('tombstones')
    .addColumn('version', 'bigint', primary)
    .addColumn('recordTable', 'text', required)
    .addColumn('recordId', 'text', required)
    .execute();

  await db.schema
    .createTable('auditEntries')
    // SQLite's integer is as wide, and as a key it needs no index.
    .addColumn('version', isPostgres(db) ? 'bigint' : 'integer', primary)
    .addColumn('recordId', 'text', required)
    .addColumn('source', 'text', required)
    .addColumn('createdAt', 'text', required)
    .$call(withText(['actorId', 'changes']))
    .execute();
  await createIndex(db, 'auditEntries', ['recordId']);
}
