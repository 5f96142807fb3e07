import { InvalidArgumentError, Option } from 'commander';
import { withDatabase } from '../database/withDatabase.js';
import { InputError } from '../inputError.js';
import { formatReport } from '../sheets/formatReport.js';

function addColumn(text, columns = []) {
  const [, header, field] = /^(.+)=([^=]+)$/.exec(text) ?? [];
  if (!header) throw new InvalidArgumentError('Write it as "Header=field".');
  return [...columns, { header: header.trim(), field: field.trim() }];
}

/** A progress bar and a question, for a person at a terminal. A script gets neither, and so needs --yes. */
async function openTerminal() {
  if (!process.stderr.isTTY) return {};
  const { SingleBar } = await import('cli-progress');
  const bar = new SingleBar({ format: '{stage} {bar} {percentage}%', clearOnComplete: true, barsize: 30 });
  bar.start(1, 0, { stage: 'Reading  ' });
  return {
    onProgress(done, total) {
      bar.setTotal(total);
      bar.update(done, { stage: done < total ? 'Comparing' : 'Saving   ' });
      if (done === total) bar.render();
    },
    async confirm(question) {
      bar.stop();
      const { default: ask } = await import('@inquirer/confirm');
      return process.stdin.isTTY && ask({ message: `${question} Go on?`, default: false }, { output: process.stderr });
    },
    close: () => bar.stop(),
  };
}

async function runImport(file, { column: columns, json, yes, ...options }) {
  const { importFile } = await import('../sheets/importFile.js');
  const { onProgress, confirm, close } = await openTerminal();
  const settings = { ...options, columns, onProgress, confirm: yes ? () => true : confirm };
  const report = await withDatabase((db) => importFile(db, file, settings)).finally(close);
  console.log(json ? JSON.stringify(report) : formatReport(report));
  if (!report.taken) throw new InputError('Every row was rejected, so nothing was changed.');
}

export default (program) =>
  program
    .command('import')
    .description('import products, scientific names, agencies or interactions')
    .argument('<file>', 'a .csv, .tsv, .xlsx or .xls file')
    .option('--as-of <date>', "the list's date, where it has no price-date column (default: today)")
    .option('--agency <name>', 'the agency whose list and codes these are')
    .option('--complete', 'deactivate the products that the file lacks (within --agency, if given)')
    .option('--yes', 'do not ask before --complete deactivates over a fifth')
    .option('--clear-blanks', 'let a blank cell empty the stored value (default: leave it alone)')
    .option('--dry-run', 'show the report and the largest price changes, and change nothing')
    .option('--json', 'print the report as JSON')
    .option('--column <header=field>', 'say which field a column is, or "Header=ignore"; may be repeated', addColumn)
    .option('--encoding <name>', 'the encoding of a text file, such as windows-1256 (default: utf-8)')
    .addOption(new Option('--decimal-mark <sign>', 'for prices that do not show it').choices(['.', ',']))
    .addOption(new Option('--date-order <order>', 'for dates that do not show it').choices(['dmy', 'mdy']))
    .action(runImport);
