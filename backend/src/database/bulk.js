import { CompiledQuery, sql } from './kysely.js';

// Far below both databases' limits, and large enough that a statement's own cost does not show.
const PARAMETERS_PER_STATEMENT = 800;
const NULL = sql.lit(null);

/**
 * Inserts many rows with the same columns; with `replaceBy`, a row replaces the one with the same value in that column.
 * `encoders` has, by column, a function that its values pass through.
 * The query builder costs more than the insert, so it runs once for each size of chunk.
 */
export async function insertRows(db, table, rows, { replaceBy, encoders = {} } = {}) {
  if (rows.length === 0) return;
  const all = Object.keys(rows[0]);
  // A list leaves many columns empty, and a null costs less in the statement than as a parameter.
  const columns = all.filter((column) => rows.some((row) => row[column] !== null));
  const chunkSize = Math.floor(PARAMETERS_PER_STATEMENT / all.length);
  const blankRow = Object.fromEntries(all.map((column) => [column, columns.includes(column) ? null : NULL]));
  // Setting the key too would make PostgreSQL hold up, or deadlock with, whoever adds a row that refers to this one.
  const replaced = all.filter((column) => column !== replaceBy);
  const newValues = ({ ref }) => Object.fromEntries(replaced.map((column) => [column, ref(`excluded.${column}`)]));
  const compile = (count) =>
    db
      .insertInto(table)
      .values(new Array(count).fill(blankRow))
      .$if(Boolean(replaceBy), (insert) => insert.onConflict((on) => on.column(replaceBy).doUpdateSet(newValues)))
      .compile().sql;

  const encode = columns.map((column) => encoders[column]);
  const statements = {};
  for (let start = 0; start < rows.length; start += chunkSize) {
    const chunk = rows.slice(start, start + chunkSize);
    const parameters = [];
    for (const row of chunk) {
      for (let at = 0; at < columns.length; at++) {
        parameters.push(encode[at] ? encode[at](row[columns[at]]) : row[columns[at]]);
      }
    }
    await db.executeQuery(CompiledQuery.raw((statements[chunk.length] ??= compile(chunk.length)), parameters));
  }
}
