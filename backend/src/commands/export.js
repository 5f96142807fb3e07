import { pipeline } from 'node:stream/promises';
import { withDatabase } from '../database/withDatabase.js';

async function print(text) {
  try {
    await pipeline([text], process.stdout);
  } catch (error) {
    // A reader such as `head` has all that it wants.
    if (error.code !== 'EPIPE') throw error;
  }
}

async function runExport(file, { sheet }) {
  const { exportCsv, exportFile } = await import('../sheets/index.js');
  if (file) await withDatabase((db) => exportFile(db, file, { sheet }));
  else await print(await withDatabase((db) => exportCsv(db, sheet)));
}

export default (program) =>
  program
    .command('export')
    .description('export the directory in the form that import reads')
    .argument('[file]', 'a .xlsx or .csv file (default: CSV on standard output)')
    .option(
      '--sheet <kind>',
      'products, scientific-names, agencies or interactions (default: all in .xlsx, products in CSV)',
    )
    .action(runExport);
