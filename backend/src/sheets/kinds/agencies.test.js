import assert from 'node:assert/strict';
import { test } from 'node:test';
import { emptyDirectory } from '../testing/directory.js';

test("an agencies sheet completes the products' agents and adds new ones", async (t) => {
  const { load, exported, shown } = await emptyDirectory(t);
  await load(['Trade name,Agent', 'Sabamol,SABA MEDICAL']);
  const sheet = ['اسم الوكيل,رقم الهاتف,المدينة', 'Saba Medical | شركة سبأ,٠١ ٢٣٤ ٥٦٧,صنعاء', 'مؤسسة بلقيس,,عدن'];
  assert.deepEqual(await load(sheet), { added: 1, changed: 1 });
  assert.deepEqual(await load(sheet), { unchanged: 2 });
  assert.deepEqual(await exported('agencies'), [
    { Agent: 'Saba Medical', 'Agent Arabic': 'شركة سبأ', Phone: '01 234 567', City: 'صنعاء' },
    { Agent: '', 'Agent Arabic': 'مؤسسة بلقيس', Phone: '', City: 'عدن' },
  ]);
  assert.deepEqual(await shown('Agent'), ['Saba Medical | شركة سبأ']);
});

test('a row without a name, a repeat, and the names of two different agents are rejected', async (t) => {
  const { load } = await emptyDirectory(t);
  await load(['Name,Phone', 'Saba,1', 'بلقيس,2']);
  const rows = [',,3', 'Awsan,,4', 'AWSAN.,,5', 'Saba,بلقيس,6'];
  assert.deepEqual(await load(['Agent,Agent Arabic,Phone', ...rows]), { added: 1, rejected: [2, 4, 5] });
});
