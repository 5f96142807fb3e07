import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { startTestApp } from '../testing/testApp.js';
import { pageQuery, readPage } from './paging.js';

test('pages give each row once and in order, also with ties and with rows removed on the way', async (t) => {
  const { db } = await startTestApp(t);
  await db.schema.createTable('notes').addColumn('id', 'text').addColumn('title', 'text').execute();
  const notes = db.selectFrom('notes').selectAll();
  const titles = fc.array(fc.constantFrom('', 'a', 'a b', ' ', 'دواء', 'two\nlines'), { minLength: 1, maxLength: 15 });

  const readsAll = async (written, limit, direction) => {
    await db.deleteFrom('notes').execute();
    const rows = written.map((title, index) => ({ id: String(index), title }));
    await db.insertInto('notes').values(rows).execute();
    const expected = await notes.orderBy('title', direction).orderBy('id', direction).execute();

    const read = [];
    for (let cursor; cursor !== null;) {
      const page = await readPage(notes, pageQuery.parse({ cursor, limit }), {
        table: 'notes',
        by: 'title',
        direction,
      });
      read.push(...page.items);
      await db.deleteFrom('notes').where('id', '=', page.items.at(-1).id).execute();
      cursor = page.nextCursor;
    }
    assert.deepEqual(read, expected);
  };
  const property = fc.asyncProperty(titles, fc.integer({ min: 1, max: 5 }), fc.constantFrom('asc', 'desc'), readsAll);
  await fc.assert(property, { seed: 7, numRuns: 25 });
});

test('a cursor that the server did not make is invalid', () => {
  for (const cursor of ['', '!', 'YWJj']) assert.equal(pageQuery.safeParse({ cursor }).success, false);
});
