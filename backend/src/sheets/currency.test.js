import assert from 'node:assert/strict';
import { test } from 'node:test';
import { emptyDirectory } from './testing/directory.js';

test('dollars and Saudi riyals become rials only when the operator says so', async (t) => {
  const { load, shown } = await emptyDirectory(t);
  const list = ['Trade name,Price USD', 'Sabamol,2.5'];
  await assert.rejects(load(list), /"Price USD" is in USD/);
  await assert.rejects(load(['Trade name,Price', 'Sabamol,20 ريال سعودي']), /Yemeni rials/);

  await load(list, { columns: [{ header: 'Price USD', field: 'ignore' }] });
  assert.deepEqual(await shown('Price'), ['']);
  await load(list, { columns: [{ header: 'Price USD', field: 'price' }] });
  assert.deepEqual(await shown('Price'), ['2.5']);
});
