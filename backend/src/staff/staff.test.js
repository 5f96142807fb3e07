import assert from 'node:assert/strict';
import { test } from 'node:test';
import { dayOf } from '@drug-directory/core/days';
import { daysFromNow } from '../testing/helpers.js';
import { startTestApp } from '../testing/testApp.js';

async function start(t) {
  const server = await startTestApp(t);
  const [product, other] = await server.addProducts([
    { tradeNameEn: 'Sabamol', scientificName: 'Paracetamol', agency: 'Saba', manufacturer: 'Aden Labs', price: 900 },
    { tradeNameEn: 'Tihamol', agency: 'Tihama Medical' },
  ]);
  const moderator = await server.addUser({ role: 'moderator', displayName: 'Editor' });
  const staff = (method, path, body) => server.call(method, `/staff${path}`, { as: moderator, body });
  return { ...server, product, other, moderator, staff };
}

test("a verified official can edit, and a revoked one's old token cannot", async (t) => {
  const { call, staff, addUser, product, moderator } = await start(t);
  const user = await addUser();
  const setAgency = (agencyId, { id } = user) => staff('PUT', `/users/${id}/agency`, { agencyId });
  const edit = async (as) => (await call('PATCH', `/agency/products/${product.id}`, { as, body: { price: 5 } })).status;

  assert.equal((await setAgency('none')).body.code, 'unknown_company');
  assert.equal((await setAgency(null, moderator)).body.code, 'is_moderator');
  assert.equal((await setAgency(product.agencyId)).body.role, 'official');
  const { body: asOfficial } = await call('POST', '/auth/renew', { as: user });
  assert.equal(await edit(asOfficial), 200);
  assert.equal((await setAgency(null)).body.role, 'reader');
  assert.equal(await edit(asOfficial), 403);
});

test('a reset password signs the user out, and the new one signs them in', async (t) => {
  const { call, staff, addUser } = await start(t);
  const user = await addUser();
  const { body } = await staff('PUT', `/users/${user.id}/password`, { password: 'a-new-password' });
  assert.equal(body.passwordHash, undefined);
  assert.equal((await call('POST', '/auth/renew', { as: user })).status, 401);
  const signIn = await call('POST', '/auth/sign-in', { body: { login: user.login, password: 'a-new-password' } });
  assert.equal(signIn.status, 200);
});

test('a granted period shows prices through its last day, until it is ended', async (t) => {
  const { call, staff, addUser, product } = await start(t);
  const user = await addUser();
  const grant = (lastDay) => staff('PUT', `/users/${user.id}/paid-period`, { lastDay });
  const price = async () => (await call('GET', `/products/${product.id}`, { as: user })).body.price;

  for (const day of [dayOf(daysFromNow(-1)), '9999-12-31', 'soon']) assert.equal((await grant(day)).status, 422);
  const tomorrow = dayOf(daysFromNow(1));
  assert.equal((await grant(tomorrow)).body.paidUntil, `${tomorrow}T20:59:59.999Z`);
  assert.equal(await price(), 900);
  await grant(null);
  assert.equal(await price(), undefined);
});

test('users are found by name, by login and by a phone number in any spelling', async (t) => {
  const { staff, addUser } = await start(t);
  await addUser({ login: '+967771234567', displayName: 'صيدلية الأمل' });
  await addUser({ login: 'night@example.com', displayName: '100% Pharmacy' });
  const found = async (query) =>
    (await staff('GET', `/users?${new URLSearchParams(query)}`)).body.items.map((user) => user.displayName);

  for (const q of ['0771 234 567', '٧٧١٢٣٤٥', 'الأمل']) assert.deepEqual(await found({ q }), ['صيدلية الأمل']);
  for (const q of ['NIGHT@', 'pharm', '%']) assert.deepEqual(await found({ q }), ['100% Pharmacy']);
  assert.deepEqual(await found({ role: 'moderator' }), ['Editor']);
});

test('a correction relinks the product and shows in its history', async (t) => {
  const { call, staff, product, other } = await start(t);
  const path = `/products/${product.id}`;
  assert.equal((await staff('PATCH', path, { tradeNameEn: null })).body.code, 'name_required');
  assert.equal((await staff('PATCH', path, { manufacturerId: other.agencyId })).body.code, 'unknown_company');
  await staff('PATCH', path, { scientificName: 'Ibuprofen', agencyId: other.agencyId });

  const { body } = await call('GET', path);
  assert.deepEqual([body.scientificNames[0].nameEn, body.agency.nameEn], ['Ibuprofen', 'Tihama Medical']);

  const { body: first } = await staff('GET', `${path}/history?limit=1`);
  const { body: second } = await staff('GET', `${path}/history?limit=1&cursor=${first.nextCursor}`);
  const changes = { scientificName: ['Paracetamol', 'Ibuprofen'], agencyId: [product.agencyId, other.agencyId] };
  assert.deepEqual(
    [...first.items, ...second.items].map((entry) => [entry.source, entry.actorName, entry.changes]),
    [
      ['moderator', 'Editor', changes],
      ['import', null, null],
    ],
  );
});

test("a company is corrected, but keeps a name and never takes another's", async (t) => {
  const { call, staff, product } = await start(t);
  const correct = (fields) => staff('PATCH', `/agencies/${product.agencyId}`, fields);
  assert.equal((await correct({ nameEn: 'TIHAMA medical.' })).body.code, 'name_taken');
  assert.equal((await correct({ nameEn: null })).body.code, 'name_required');
  await correct({ nameEn: 'SABA', nameAr: 'سبأ', phone: '01 234 567' });
  await staff('PATCH', `/manufacturers/${product.manufacturerId}`, { country: 'Yemen' });

  const { agency, manufacturer } = (await call('GET', `/products/${product.id}`)).body;
  assert.deepEqual(
    [agency.nameEn, agency.nameAr, agency.phone, manufacturer.country],
    ['SABA', 'سبأ', '01 234 567', 'Yemen'],
  );
});

test("a corrected scientific name does not take the old one's Arabic name", async (t) => {
  const { call, staff, addProducts } = await start(t);
  const [{ id }] = await addProducts([
    { tradeNameEn: 'Adenol', scientificName: 'Mervazine', scientificNameAr: 'ميرفازين' },
  ]);
  await staff('PATCH', `/products/${id}`, { scientificName: 'Zorbatidine' });
  const [{ nameEn, nameAr }] = (await call('GET', `/products/${id}`)).body.scientificNames;
  assert.deepEqual([nameEn, nameAr], ['Zorbatidine', null]);
});
