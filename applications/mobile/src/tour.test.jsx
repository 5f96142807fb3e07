import { api } from '@shared/api';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { openApp } from '../testing/openApp';

jest.mock('expo-crypto', () => require('node:crypto'));

const press = async (name, role = 'button') => fireEvent.press((await screen.findAllByRole(role, { name })).at(-1));
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

/** A browser draws text that stands outside a Text, and a phone refuses it. */
function strayText(node) {
  if (typeof node === 'string') return [node];
  return node.type === 'Text' ? [] : (node.children ?? []).flatMap(strayText);
}

async function sees(text) {
  await screen.findAllByText(text);
  expect([screen.toJSON()].flat().flatMap(strayText)).toEqual([]);
}

async function visit(address, text) {
  act(() => router.navigate(address));
  await sees(text);
}

test("a subscriber's screens draw on a phone", async () => {
  await openApp('/prescriptions', { account: 'paid' });
  await press('Ask a question');
  await press('I accept the terms');
  await press('Send');
  await sees('Check the marked fields above.');
  await type('Your question', 'Can anyone read the second line?');
  await press('Send');
  await press(/Can anyone read/);
  await sees('No answers yet');

  const job = {
    kind: 'vacancy',
    title: 'Night pharmacist',
    city: 'Taiz',
    body: 'Five nights a week.',
    contact: '771234567',
  };
  await visit(`/jobs/${(await api.post('/jobs', job)).data.id}`, 'No applications yet');
  await visit('/facilities/add', 'Use my location');
  await visit('/interactions', 'Scientific name A');
  await visit('/paywall', 'No ads');
  await visit('/settings/account', 'paid@example.com');

  const [product] = (await api.get('/search', { params: { q: 'parahil' } })).data.results;
  await visit(`/report?productId=${product.id}`, 'What is wrong?');
  await visit(`/orders/add?productId=${product.id}`, 'Quantity');
  await press('Add');
  await sees(/^Added/);
  await visit(`/orders/${(await api.get('/orders')).data.orders[0].id}`, 'Total');
  await press('Order options');
  await sees('Duplicate');
});

test("an official's screens draw on a phone", async () => {
  await openApp('/agency', { account: 'official' });
  await press(/YER/, 'link');
  await sees('Price is still correct');
});

test("a moderator's screens draw on a phone", async () => {
  await openApp('/staff', { account: 'moderator' });
  await press(/^Users/);
  await press(/Sample reader/);
  await sees('Add paid time');

  const [{ id }] = (await api.get('/search', { params: { q: 'parahil' } })).data.results;
  await api.post('/error-reports', {
    targetType: 'product',
    targetId: id,
    field: 'pack',
    comment: 'The box holds 30.',
  });
  await visit('/staff/reports', 'The box holds 30.');
  await visit(`/staff/products/${id}`, 'Trade name in Arabic');
  await visit(`/staff/products/${id}/history`, 'Added to the directory');
  await visit('/staff/posts', 'No posts here');
});
