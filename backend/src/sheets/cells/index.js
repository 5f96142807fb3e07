import { dayReader } from './days.js';
import { priceReader } from './prices.js';
import { readYesNo, statusReader } from './statuses.js';
import { readCode, readLongText, readText } from './text.js';

/**
 * The types that a field may have. Each looks at a whole column, `{ header, cells }`, and gives the function that
 * reads one of its cells as a value, as null for a blank, or as an Unreadable.
 */
export const CELL_READERS = {
  text: () => readText,
  longText: () => readLongText,
  code: () => readCode,
  yesNo: () => readYesNo,
  status: statusReader,
  price: priceReader,
  day: dayReader,
};
