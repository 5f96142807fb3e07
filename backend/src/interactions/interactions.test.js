import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startTestApp } from '../testing/testApp.js';
import { addPairs } from './testing/pairs.js';

async function startChecking(t) {
  const server = await startTestApp(t);
  await addPairs(server.db, [
    ['Warfarin', 'Diclofenac', { severity: 'minor', qualifierB: 'topical' }],
    ['Diclofenac', 'Warfarin', { severity: 'major' }],
    ['Warfarin', 'Diclofenac', { severity: 'unrated', qualifierB: 'ophthalmic' }],
    ['Warfarin', 'Paracetamol', { severity: 'moderate' }],
  ]);
  return { ...server, check: (a, b) => server.call('GET', `/interactions?${new URLSearchParams({ a, b })}`) };
}

test('every record of a pair is answered, worst first, whichever way it is asked', async (t) => {
  const { check } = await startChecking(t);
  const { body } = await check('warfarin', 'Diclofenac');
  assert.deepEqual(
    body.interactions.map(({ severity }) => severity),
    ['major', 'unrated', 'minor'],
  );
  const { scientificA, scientificB } = body.interactions[0];
  assert.deepEqual((await check('Diclofenac', 'warfarin')).body, body);
  assert.deepEqual((await check(scientificA, scientificB)).body, body);
  assert.deepEqual((await check(scientificB, scientificA)).body, body);
  assert.deepEqual((await check('Paracetamol', 'Diclofenac')).body, { interactions: [] });
});

test('the same name twice, an unknown name and a shared one are refused', async (t) => {
  const { app, db, check } = await startChecking(t);
  await db.updateTable('scientificNames').set({ nameAr: 'مسكن' }).where('nameEn', '!=', 'Warfarin').execute();
  await db.updateTable('catalogueHead').set({ identity: 'renamed' }).execute();
  const warfarin = [...(await app.catalogue.current()).scientificNames.values()].find((n) => n.nameEn === 'Warfarin');

  for (const [a, b, code] of [
    [warfarin.id, 'WARFARIN', 'same_name'],
    ['Paracetamol', 'acetaminophen', 'same_name'],
    ['Warfarin', 'Diclofenak', 'unknown_name'],
    ['Warfarin', '9999', 'unknown_name'],
    ['Warfarin', 'مسكن', 'ambiguous_name'],
    ['Warfarin', '', 'invalid'],
  ]) {
    const { status, body } = await check(a, b);
    assert.deepEqual([status, body.code], [422, code]);
  }
});
