import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { Unreadable } from './cell.js';
import { dayReader } from './days.js';

const REJECTED = 'rejected';

const read = (cells, options = {}) =>
  cells.map(dayReader({ header: 'Date', cells }, options)).map((day) => (day instanceof Unreadable ? REJECTED : day));

test('the usual spellings give the same day', () => {
  const spellings = [
    ...['2025-03-05', '2025/3/5', '2025.03.05', '20250305', '٢٠٢٥/٠٣/٠٥م', '2025-03-05 14:30:00', '2025-03-05T00:00'],
    ...['5 March 2025', '05-Mar-25', 'March 5th, 2025', 'Wed, 5 Mar 2025', '5 مارس 2025', '٥ آذار ٢٠٢٥', '45721'],
    ...['2025-03-04T22:00:00Z', { text: '2025-03-05', isDate: true }],
  ];
  for (const cell of spellings) assert.deepEqual(read([cell]), ['2025-03-05'], JSON.stringify(cell));
});

test('the column decides the order of day and month', () => {
  assert.deepEqual(read(['05/03/2025', '25/03/2025']), ['2025-03-05', '2025-03-25']);
  assert.deepEqual(read(['05/03/25', '3/25/25 1:05 PM']), ['2025-05-03', '2025-03-25']);
  assert.deepEqual(read(['25/3/2025', '26/3/2025', '3/27/2025']), ['2025-03-25', '2025-03-26', REJECTED]);
});

test('a column that could be read both ways stops the import, unless the order is given', () => {
  assert.throws(() => read(['05/03/2025', '2025-01-20']), /"Date".*"05\/03\/2025".*--date-order/);
  assert.deepEqual(read(['05/03/2025'], { dateOrder: 'dmy' }), ['2025-03-05']);
  assert.deepEqual(read(['05/05/2025', '']), ['2025-05-05', null]);
});

test('impossible, partial, Hijri and far-off dates are rejected', () => {
  const cells = ['2025-02-30', '2025-13-01', 'March 2025', '2025', '1446/09/05', '2925-03-05', 'soon', '5 Mar 2025 7'];
  assert.deepEqual(new Set(read(cells)), new Set([REJECTED]));
});

test('any days, as any of these places writes them, are read right', () => {
  const date = fc.date({ min: new Date('2000-01-01'), max: new Date('2025-12-31'), noInvalidDate: true });
  const locale = fc.constantFrom('en-US', 'en-GB', 'ar-YE', 'ar-JO', 'en-CA');
  const dateStyle = fc.constantFrom('short', 'medium', 'long', 'full');
  const readsBack = fc.property(fc.array(date), locale, dateStyle, (some, place, style) => {
    const dates = [...some, new Date('2025-03-25')];
    const format = new Intl.DateTimeFormat(place, { dateStyle: style, timeZone: 'UTC' });
    assert.deepEqual(
      read(dates.map(format.format)),
      dates.map((day) => day.toISOString().slice(0, 10)),
    );
  });
  fc.assert(readsBack, { seed: 1, numRuns: 300 });
});
