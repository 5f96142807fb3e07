import { dayOf } from '@drug-directory/core/days';
import { tidy } from '@drug-directory/core/text';
import { changeCatalogue } from '../catalogue/changeCatalogue.js';
import { ReadingThreads } from '../catalogue/readingThreads.js';
import { countRecords } from '../catalogue/tables.js';
import { InputError } from '../inputError.js';
import { withoutBlanks } from './cells/cell.js';
import { readDayOption } from './cells/days.js';
import { KINDS } from './kinds/index.js';
import { productsSheet } from './kinds/products/index.js';
import { readTables } from './readTables.js';
import { summarize } from './summarize.js';
import { Tally } from './tally.js';

/** Planning runs again, under the lock, if someone wrote meanwhile. The operator is not asked twice, nor while it is held. */
function approvalOnce({ dryRun, confirm }) {
  let approved;
  return async (count, total) => {
    if (dryRun) return;
    const question = `The file lacks ${count} of ${total} active products, and --complete would deactivate them.`;
    approved ??= (await confirm?.(question)) ? count : 0;
    if (count > approved) throw new InputError(`${question} Nothing was changed. If that is right, add --yes.`);
  };
}

const rowCountOf = (tables) => tables.reduce((sum, { rows }) => sum + rows.length, 0);

/** Only new products use what the threads read, so they start only if most rows must be new. */
async function startForNewProducts(db, threads, tables) {
  const listed = rowCountOf(tables.filter(({ header }) => header.kind === productsSheet));
  if (listed > 2 * (await countRecords(db, 'products'))) threads.start(listed);
}

async function planTables(draft, tables, { onProgress, ...options }) {
  const total = rowCountOf(tables);
  const tallies = new Map();
  let done = 0;
  for (const kind of KINDS) {
    const all = tables.filter((table) => table.kind === kind).flatMap((table) => table.rows);
    if (all.length === 0) continue;
    const tally = new Tally(() => onProgress?.(++done, total));
    const unread = all.filter((row) => row.problem);
    for (const row of unread) tally.reject(row, row.problem);
    let rows = all.filter((row) => !row.problem);
    if (!options.clearBlanks && !kind.readsBlanks)
      rows = rows.map((row) => ({ ...row, values: withoutBlanks(row.values) }));
    await kind.plan(draft, rows, { ...options, tally, unread });
    tallies.set(kind.name, tally);
  }
  return tallies;
}

/** Undoes a plan in which every row was rejected, since it may have added the agency. */
class NothingTaken extends Error {}

/**
 * Imports a file in one transaction and returns the report; see summarize.js. A file that cannot be read for certain
 * is an InputError. The options are those of the command, with `columns` as a list of `{ header, field }`, and:
 * `confirm(question)`, which says whether to deactivate many products, and `onProgress(rowsDone, rows)`.
 */
export async function importFile(db, path, options = {}) {
  const { dryRun = false, complete, clearBlanks, onProgress } = options;
  const agency = options.agency === undefined ? undefined : tidy(options.agency);
  if (agency === '') throw new InputError('--agency needs a name.');
  const asOf = options.asOf === undefined ? undefined : readDayOption('--as-of', options.asOf, options);
  const dates = { asOf, today: dayOf(Date.now()) };
  const threads = new ReadingThreads();
  const approveDeactivation = approvalOnce(options);
  const planning = { ...dates, agency, complete, clearBlanks, onProgress, approveDeactivation, threads };

  let report;
  try {
    const file = await readTables(path, { ...options, onFound: (tables) => startForNewProducts(db, threads, tables) });
    await changeCatalogue(db, { source: 'import', optimistic: true, dryRun }, async (draft) => {
      report = summarize(file, await planTables(draft, file.tables, planning), { ...dates, dryRun });
      if (!report.taken) throw new NothingTaken();
    });
  } catch (error) {
    if (!(error instanceof NothingTaken)) throw error;
  } finally {
    threads.stop();
  }
  return report;
}
