import { memoised } from '@drug-directory/core/derivation';
import { MAX_PRICE, toMinorUnits } from '@drug-directory/core/money';
import { fold, tidy } from '@drug-directory/core/text';
import { InputError } from '../../inputError.js';
import { RANK } from '../headers/wordings.js';
import { NO_VALUE, quoted, textOf, Unreadable } from './cell.js';
import { foreignCurrencyOf, isQuotedInYemen, splitCurrency } from './currencies.js';

const PLAIN = /^\d+(?:\.\d{1,2})?$/;
const GROUPED_BY_SPACES = /(?<=^\d{1,3}(?:[ '’]\d{3})*)[ '’](?=\d{3}(?!\d))/g;
// A spreadsheet's 1.23E+06 has lost digits. 4.50E+02 has not.
const SCIENTIFIC = /^\d\.(\d+)e\+(\d+)$/i;
const MAX_LENGTH = 60;
const WRITTEN_WITH = {
  '.': /^(?:\d*|[1-9]\d{0,2}(?:,\d{3})+|[1-9]\d?(?:,\d\d)+,\d{3})(?:\.\d*)?$/,
  ',': /^(?:\d*|[1-9]\d{0,2}(?:\.\d{3})+)(?:,\d+)?$/,
};

const otherMark = (mark) => (mark === '.' ? ',' : '.');

const numberWith = (mark, digits) =>
  /\d/.test(digits) && WRITTEN_WITH[mark].test(digits)
    ? Number(digits.replaceAll(otherMark(mark), '').replace(',', '.'))
    : undefined;

/** A text's amount under each decimal mark, undefined where it has none. A blank's amount is 0. */
function readingsOfText(text) {
  if (PLAIN.test(text)) return { '.': Number(text), ',': text.includes('.') ? undefined : Number(text) };
  if (text.length > MAX_LENGTH) return {};
  const [, decimals, exponent] = SCIENTIFIC.exec(text) ?? [];
  if (decimals?.length >= Number(exponent)) return { '.': Number(text), ',': Number(text) };
  const folded = fold(tidy(text));
  const { rest, foreign } = splitCurrency(folded);
  if (NO_VALUE.test(rest)) return { '.': 0, ',': 0 };
  const digits = rest.replace(GROUPED_BY_SPACES, '');
  // Arabic has a sign for decimals and another for thousands, so these leave no doubt.
  const marks = /[\u066b\u066c]/.test(text) ? ['.', '.'] : ['.', ','];
  return { '.': numberWith(marks[0], digits), ',': numberWith(marks[1], digits), foreign };
}

/**
 * Cells that can be read only one way vote. Rials have no third decimal, so `1,250` is thousands unless enough
 * decimal commas say otherwise. `1.250` with nothing to go by could be either, and so stops the import.
 */
function survey(cells, readingsOf) {
  const votes = { '.': 0, ',': 0 };
  const doubts = { '.': [], ',': [] };
  const currencies = new Map();
  for (const cell of cells) {
    const { '.': point, ',': comma, foreign = null } = readingsOf(cell);
    if (point || comma) currencies.set(foreign, (currencies.get(foreign) ?? 0) + 1);
    if (point === comma) continue;
    if (comma === undefined) votes['.']++;
    else if (point === undefined) votes[',']++;
    else doubts[point < comma ? '.' : ','].push(cell);
  }
  const mark = votes[','] > votes['.'] ? ',' : '.';
  const other = otherMark(mark);
  const tied = votes[mark] === votes[other] && votes[mark] > 0;
  const doubtful = doubts[mark].length > votes[mark] ? doubts[mark][0] : tied ? doubts[other][0] : undefined;
  const [currency] = [...currencies].reduce((a, b) => (b[1] > a[1] ? b : a), [null, 0]);
  return { mark, doubtful, currency };
}

/** Makes the reader of one column's prices, in minor units. A blank, a dash and 0 are null. */
export function priceReader({ header, cells, rank }, { decimalMark, note }) {
  const readOnce = memoised(readingsOfText);
  const readingsOf = (cell) =>
    cell?.number === undefined ? readOnce(textOf(cell)) : { '.': cell.number, ',': cell.number };
  const { mark: likelyMark, doubtful, currency } = survey(cells, readingsOf);
  if (doubtful && !decimalMark) {
    throw new InputError(
      `In the column "${header}", ${quoted(doubtful)} could hold decimals or thousands. ` +
        'Say which sign marks decimals: --decimal-mark "." or --decimal-mark ",".',
    );
  }
  const mark = decimalMark ?? likelyMark;
  const named = currency ?? foreignCurrencyOf(header);
  if (named && isQuotedInYemen(named) && rank !== RANK.chosen) {
    throw new InputError(
      `The column "${header}" is in ${named.toUpperCase()}, and prices are kept in Yemeni rials. Convert it, leave it out ` +
        `with --column "${header}=ignore", or take its amounts as rials with --column "${header}=price".`,
    );
  }
  if (named) note(`The column "${header}" names the currency ${named.toUpperCase()}. Its amounts are taken as rials.`);

  return (cell) => {
    const { [mark]: rials, foreign } = readingsOf(cell);
    if (rials === 0) return null;
    if (rials === undefined) {
      const fault = readingsOf(cell)[otherMark(mark)] ? 'has another decimal mark than the rest' : 'is not a price';
      return new Unreadable(`${quoted(cell)} ${fault}`);
    }
    if (foreign && foreign !== named) return new Unreadable(`${quoted(cell)} is in another currency than the rest`);
    const price = toMinorUnits(rials);
    return price > 0 && price <= MAX_PRICE ? price : new Unreadable(`${quoted(cell)} is out of a price's range`);
  };
}
