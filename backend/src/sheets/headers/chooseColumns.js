import { hasArabic, nameKey } from '@drug-directory/core/text';
import { InputError } from '../../inputError.js';
import { isBlank, textOf } from '../cells/cell.js';
import { foreignCurrencyOf } from '../cells/currencies.js';
import { RANK } from './wordings.js';

const filled = (column) => column.cells.filter((cell) => !isBlank(cell)).map(textOf);

function best(columns, scoreOf) {
  if (columns.length < 2) return columns;
  const scores = columns.map(scoreOf);
  return columns.filter((_, index) => scores[index] === Math.max(...scores));
}

function isMostlyArabic(column) {
  const texts = filled(column);
  return texts.filter((text) => hasArabic(text) && !/^\P{L}*[a-z]/iu.test(text)).length * 2 > texts.length;
}

/** `Trade name` beside `الاسم التجاري` is one name in two languages, which only the cells can show. */
function moveArabicColumn(candidates, { arabic: twin }, field) {
  const columns = candidates.filter((column) => column.field === field && column.rank > RANK.contains);
  if (!twin || columns.length < 2 || candidates.some((column) => column.field === twin)) return;
  const arabic = columns.filter((column) => column.rank < RANK.chosen && isMostlyArabic(column));
  if (arabic.length < columns.length) arabic.forEach((column) => (column.field = twin));
}

/** 0 for a column that tells all of its rows apart, and less for each repeat. A half-empty one tells nothing. */
function uniquenessOf(column) {
  const codes = filled(column);
  return codes.length * 2 < column.cells.length ? -Infinity : new Set(codes).size - codes.length;
}

const withoutRepeats = (columns, keyOf) =>
  columns.length < 2
    ? columns
    : columns.filter((a, index) => columns.findIndex((b) => keyOf(a) === keyOf(b)) === index);

function winnersOf(field, { many, unique }, candidates) {
  let columns = best(candidates, ({ rank }) => (rank === RANK.vague ? RANK.known : rank));
  if (many) return columns;
  columns = withoutRepeats(columns, ({ header }) => nameKey(header));
  // A header such as `Tax code` is the products' code only if its cells say so.
  if (unique)
    columns = best(columns, uniquenessOf).filter((column) => column.rank > RANK.contains || uniquenessOf(column) === 0);
  columns = best(columns, (column) => Math.sign(filled(column).length));
  columns = best(columns, ({ rank }) => rank);
  columns = best(columns, ({ header }) => (foreignCurrencyOf(header) ? 0 : 1));
  columns = withoutRepeats(columns, ({ cells }) => cells.map(textOf).join('\n'));
  if (columns.length < 2) return columns;
  throw new InputError(
    `The columns ${columns.map(({ header }) => `"${header}"`).join(' and ')} could each be the field ${field}. ` +
      `Choose one, such as --column "${columns[0].header}=${field}".`,
  );
}

/** The columns that become fields, each `{ index, header, field, cells }`, in the sheet's order. */
export function chooseColumns({ kind, headers, matches }, rows) {
  const candidates = matches.flatMap((match, index) =>
    match ? [{ ...match, index, header: headers[index], cells: rows.map((row) => row[index] ?? '') }] : [],
  );
  const fields = Object.entries(kind.fields);
  for (const [field, spec] of fields) moveArabicColumn(candidates, spec, field);
  const columnsOf = (field) => candidates.filter((column) => column.field === field);
  const has = (field) => columnsOf(field).length > 0;
  return fields
    .filter(([, { beside = [], without = [] }]) => beside.every(has) && !without.some(has))
    .flatMap(([field, spec]) => winnersOf(field, spec, columnsOf(field)))
    .sort((a, b) => a.index - b.index);
}
