import { formatRials, groupThousands } from '@drug-directory/core/money';

const DATE_SOURCES = {
  column: 'from its price-date column',
  option: 'from --as-of',
  today: 'today, as it states none',
};

const indented = (lines) => lines.map((line) => `  ${line}`);

function sheetLines({ sheet, headerRow, kind, columns, ignored }) {
  const width = Math.max(...columns.map(({ field }) => field.length));
  // The field comes first: a header in Arabic would turn the rest of its line around.
  return [
    `Columns in row ${headerRow}${sheet === undefined ? '' : ` of the sheet "${sheet}"`}, read as ${kind}`,
    ...indented(columns.map(({ header, field }) => `${field.padEnd(width)}  from  ${header}`)),
    ...(ignored.length > 0 ? [`  Ignored: ${ignored.join(', ')}`] : []),
  ];
}

function countLines([kind, counts]) {
  const names =
    kind === 'products'
      ? ['added', 'changed', 'confirmed', 'unchanged', 'deactivated']
      : ['added', 'changed', 'unchanged'];
  const details = {
    priceChanged: 'Prices changed',
    olderPrices: 'Prices not taken, because the stored ones are newer',
    olderRows: 'Rows not taken, because they disagree with a newer list',
    keptActive: 'Products that the list lacks but stay active, because their prices are newer',
    keptInactive: 'Products that stay inactive, because the list is older than their last change',
    keptCorrections: 'Products that keep a correction which the list lacks',
    emptied: 'Products in which a stored value is emptied',
  };
  return [
    `${kind[0].toUpperCase()}${kind.slice(1)}: ${[...names, 'rejected'].map((name) => `${groupThousands(counts[name])} ${name}`).join(', ')}`,
    ...indented(
      Object.entries(details).flatMap(([name, label]) =>
        counts[name] ? [`${label}: ${groupThousands(counts[name])}`] : [],
      ),
    ),
  ];
}

function priceLine({ row, name, from, to }) {
  const percent = (to / from - 1).toLocaleString('en', { style: 'percent', signDisplay: 'always' });
  return `row ${row}: ${formatRials(from)} to ${formatRials(to)} (${percent})  ${name}`;
}

const section = (title, lines) => (lines.length > 0 ? [title, ...indented(lines)] : []);

/** The report for a person. The counts come last, where a long list of rejected rows leaves them in sight. */
export function formatReport({ date, sheets, kinds, rejected, largestPriceChanges, notes, dryRun }) {
  const days = date.from === date.to ? date.from : `${date.from} to ${date.to}`;
  const place = ({ sheet, row }) =>
    sheets.some((other) => other.sheet !== sheet) ? `sheet "${sheet}", row ${row}` : `row ${row}`;
  const sections = [
    kinds.products ? [`List date: ${days} (${DATE_SOURCES[date.source]})`] : [],
    ...sheets.map(sheetLines),
    section(
      'Rejected rows',
      rejected.map((rejection) => `${place(rejection)}: ${rejection.reason}`),
    ),
    section('Largest price changes, in rials', dryRun ? largestPriceChanges.map(priceLine) : []),
    section('Notes', notes),
    Object.entries(kinds).flatMap(countLines),
    dryRun ? ['This was a dry run. Nothing was changed.'] : [],
  ];
  return sections.flatMap((lines) => (lines.length > 0 ? [lines.join('\n')] : [])).join('\n\n');
}
