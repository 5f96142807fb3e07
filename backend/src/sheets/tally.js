import { differs } from '../catalogue/changeSet.js';

const COUNTS = [
  'added',
  'changed',
  'priceChanged',
  'confirmed',
  'unchanged',
  'deactivated',
  'olderPrices',
  'olderRows',
  'keptActive',
  'keptInactive',
  'keptCorrections',
  'emptied',
];
const OUTCOMES = ['added', 'changed', 'confirmed', 'unchanged'];
const LARGEST_SHOWN = 10;

const placeOf = ({ sheet, row }, from) => (sheet === from.sheet ? `row ${row}` : `row ${row} of the sheet "${sheet}"`);
const sizeOf = ({ from, to }) => Math.abs(Math.log(to / from));

/** Accounts for the rows of one kind of sheet. Each is added, changed, confirmed, unchanged or rejected. */
export class Tally {
  counts = Object.fromEntries(COUNTS.map((name) => [name, 0]));
  rejected = [];
  notes = [];
  #priceChanges = [];
  #onRow;

  constructor(onRow) {
    this.#onRow = onRow;
  }

  count(name) {
    this.counts[name]++;
    if (OUTCOMES.includes(name)) this.#onRow();
  }

  /** Counts a row by what `fields` do to the `stored` record, and gives what `save(stored, fields)` does. */
  save(stored, fields, save) {
    this.count(stored ? (differs(stored, fields) ? 'changed' : 'unchanged') : 'added');
    return save(stored, fields);
  }

  reject({ sheet, row }, reason) {
    this.rejected.push({ row, reason, ...(sheet !== undefined && { sheet }) });
    this.#onRow();
  }

  rejectRepeat(row, earlier, what) {
    this.reject(row, `It has the same ${what} as ${placeOf(earlier, row)}.`);
  }

  note(text) {
    this.notes.push(text);
  }

  priceChange({ row }, { tradeNameEn, tradeNameAr, price }, to) {
    this.count('priceChanged');
    if (price) this.#priceChanges.push({ row, name: tradeNameEn ?? tradeNameAr, from: price, to });
  }

  /** By ratio, so that a slipped decimal point stands first whichever way it slipped. */
  get largestPriceChanges() {
    return this.#priceChanges.sort((a, b) => sizeOf(b) - sizeOf(a)).slice(0, LARGEST_SHOWN);
  }

  get taken() {
    return OUTCOMES.reduce((sum, name) => sum + this.counts[name], 0);
  }
}
