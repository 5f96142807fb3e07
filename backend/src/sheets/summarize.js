/** The first and last day that the prices are dated, and where the dates come from. */
function listDate(tables, { asOf, today }) {
  const stated = new Set();
  for (const { rows } of tables) for (const { values } of rows) if (values.priceDate) stated.add(values.priceDate);
  if (stated.size === 0) return { from: asOf ?? today, to: asOf ?? today, source: asOf ? 'option' : 'today' };
  const days = [...stated].sort();
  return { from: days[0], to: days.at(-1), source: 'column' };
}

/**
 * The report of an import. Its own counts are the products' (in a file without any, the first kind's), and `kinds` has
 * the counts of each kind of sheet. `taken` says whether any row was; if none was, nothing is written.
 */
export function summarize({ tables, notes }, tallies, { dryRun, ...dates }) {
  const all = [...tallies.values()];
  const main = tallies.get('products') ?? all[0];
  const position = ({ sheet }) => tables.findIndex((table) => table.sheet === sheet);
  return {
    ...main.counts,
    rejected: all.flatMap(({ rejected }) => rejected).sort((a, b) => position(a) - position(b) || a.row - b.row),
    taken: all.some(({ taken }) => taken > 0),
    dryRun,
    date: listDate(tables, dates),
    sheets: tables.map(({ sheet, headerRow, kind, columns, ignored }) => ({
      sheet,
      headerRow,
      kind: kind.name,
      columns,
      ignored,
    })),
    kinds: Object.fromEntries(
      [...tallies].map(([name, { counts, rejected }]) => [name, { ...counts, rejected: rejected.length }]),
    ),
    largestPriceChanges: main.largestPriceChanges,
    notes: [...notes, ...all.flatMap((tally) => tally.notes)],
  };
}
