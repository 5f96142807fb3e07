import assert from 'node:assert/strict';
import { truncate } from 'node:fs/promises';
import { test } from 'node:test';
import { importFile } from './index.js';
import { MAX_CELLS, MAX_COLUMNS, MAX_FILE_BYTES, MAX_ROWS, MAX_UNPACKED_BYTES } from './limits.js';
import { emptyDirectory, workbook } from './testing/directory.js';

/** A workbook whose zip directory declares `size` for its first part. */
function declaring(size) {
  const bytes = workbook({ List: [['Trade name'], ['Sabamol']] });
  bytes.writeUInt32LE(size, bytes.indexOf('PK\x01\x02') + 24);
  return bytes;
}

test('a file past a limit is refused by that limit', async (t) => {
  const { db, file, load } = await emptyDirectory(t);
  const large = await file('');
  await truncate(large, MAX_FILE_BYTES + 1);
  await assert.rejects(importFile(db, large), /200 MB on disk/);
  await assert.rejects(load(`Trade name\n${'a\n'.repeat(MAX_ROWS * 2)}`), /500,000 rows/);
  await assert.rejects(load(`Trade name,Price\n${','.repeat(MAX_CELLS)}`), /20,000,000 cells/);
  await assert.rejects(load(`Trade name,Price${',x'.repeat(MAX_COLUMNS)}`), /256 columns/);
  await assert.rejects(load(workbook({ List: [new Array(MAX_COLUMNS + 1).fill('x')] })), /256 columns/);
  await assert.rejects(load(declaring(MAX_UNPACKED_BYTES + 1)), /400 MB unpacked/);
});

test('a workbook that unpacks to more than it declares is refused', async (t) => {
  const { load } = await emptyDirectory(t);
  await assert.rejects(load(declaring(10)), /damaged.*too many bytes/);
});
