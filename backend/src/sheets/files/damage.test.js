import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CFB } from '@e965/xlsx';
import { countsOf, emptyDirectory, workbook } from '../testing/directory.js';

test('a formula without its result rejects its row, and is not taken for a blank', async (t) => {
  const { report, shown } = await emptyDirectory(t);
  const rows = [
    ['Trade name', 'Price'],
    ['Sabamol', { t: 'n', f: '2*50', v: 100 }],
    ['Gastrel', { t: 'n', f: '2*100', v: 200 }],
  ];
  const zip = CFB.read(workbook({ List: rows }), { type: 'buffer' });
  const sheet = CFB.find(zip, '/xl/worksheets/sheet1.xml');
  const formattedOnly = '<c r="XFD3" s="0"/>';
  sheet.content = Buffer.from(
    Buffer.from(sheet.content).toString().replace('<v>200</v></c>', `<v/></c>${formattedOnly}`),
  );
  const { rejected } = await report(CFB.write(zip, { type: 'buffer', fileType: 'zip' }));
  assert.match(rejected[0].reason, /^Price: .*without its result/);
  assert.deepEqual(await shown('Trade name', 'Price'), ['Sabamol|100']);
});

test('a stray quotation mark costs only its own row, whose product stays on sale', async (t) => {
  const { load, report, shown } = await emptyDirectory(t);
  await load(['Trade name,Price', 'Gastrel,1', 'Oncolev 400,2']);
  const lines = ['Trade name,Price,Leaflet', 'Sabamol,5,"One\nTwo"', '"Gastrel,7,'];
  const result = await report([...lines, 'Tussiqat,8,"a, b"', '"Oncolev" 400,9,', 'Gauze 4",3,'], {
    complete: true,
  });
  assert.deepEqual(countsOf(result), { added: 3, rejected: [3, 5] });
  assert.match(result.rejected[0].reason, /quotation mark/);
  assert.deepEqual(await shown('Price', 'Active'), ['1|yes', '2|yes', '5|yes', '8|yes', '3|yes']);
});
