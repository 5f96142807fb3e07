import { agenciesSheet } from './agencies.js';
import { interactionsSheet } from './interactions.js';
import { productsSheet } from './products/index.js';
import { scientificNamesSheet } from './scientificNames/index.js';

/**
 * The kinds of sheet, in the order in which one file's sheets are imported. Each has:
 *
 *   name     what reports and `export --sheet` call it
 *   fields   by name: `header` (export writes the field under it), `type` (a key of CELL_READERS; text by default),
 *            `wordings` and the weaker `vague` (other headers, with commas between), `unless` (if given, a header that
 *            only contains a wording counts too, unless it has one of these words), `arabic` (the field that takes
 *            the column in Arabic), `many` (it takes every column that fits), `unique` (the column without repeats
 *            wins), and `beside` and `without` (it counts only with all, or none, of those fields)
 *   needs    lists of fields; a sheet must have all of one list
 *   sureBy   fields whose header alone says that a sheet is of this kind
 *   readsBlanks  its rows keep their blank cells, as nulls. Other kinds' rows do so only with --clear-blanks.
 *   plan     `(draft, rows, { tally, unread, ...options })` gathers the changes and counts each row once in `tally`.
 *            Rows are as readTable gives them; `unread` are those that it has already rejected.
 *   records  `(db)` gives what export writes: for each row, an object of fields
 */
export const KINDS = [agenciesSheet, scientificNamesSheet, productsSheet, interactionsSheet];
