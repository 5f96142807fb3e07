import assert from 'node:assert/strict';
import { test } from 'node:test';
import { instantOf, dayOf } from '../days/index.js';
import { isStale } from './index.js';

const now = Date.parse('2027-01-01T12:00:00Z');
const ago = (days) => new Date(now - days * 86_400_000).toISOString();

test('a price is stale as soon as it is over 365 days old', () => {
  assert.equal(isStale({ modifiedAt: ago(365), priceUpdatedAt: null }, now), false);
  assert.equal(isStale({ modifiedAt: ago(365.01), priceUpdatedAt: null }, now), true);
});

test('a fresh edit does not hide an old price', () => {
  assert.equal(isStale({ modifiedAt: ago(1), priceUpdatedAt: ago(400) }, now), true);
});

test('days are those of Yemen', () => {
  assert.equal(dayOf('2026-03-05T22:00:00Z'), '2026-03-06');
  assert.equal(dayOf(instantOf('2026-03-05')), '2026-03-05');
});
