import { setTimeout as sleep } from 'node:timers/promises';
import Database from 'better-sqlite3';
import { LRUCache } from 'lru-cache';
import { CompiledQuery, SqliteDialect } from './kysely.js';

const PRAGMAS = [
  // Each page costs a large import four system calls. A new file takes the size only before it has a journal.
  'page_size = 16384',
  'journal_mode = WAL',
  'synchronous = FULL',
  'foreign_keys = ON',
  'busy_timeout = 0',
  // At most 64 MB. With less, a large import writes the same index pages to the log again and again.
  'cache_size = -65536',
];
const BUSY_RETRY_MS = 5;
const BUSY_LIMIT_MS = 120_000;

/** One SQLite connection. It waits for a lock on a timer: SQLite's own wait would stop the server during an import. */
class Handle {
  #database;
  #statements;
  #queue = Promise.resolve();

  constructor(file) {
    this.#database = new Database(file);
    for (const pragma of PRAGMAS) this.#database.pragma(pragma);
    this.#statements = new LRUCache({ max: 300, memoMethod: (sql) => this.#database.prepare(sql) });
  }

  async execute({ sql, parameters }) {
    for (let waited = 0; ; waited += BUSY_RETRY_MS) {
      try {
        const statement = this.#statements.memo(sql);
        if (statement.reader) return { rows: statement.all(parameters) };
        return { rows: [], numAffectedRows: BigInt(statement.run(...parameters).changes) };
      } catch (error) {
        if (!error.code?.startsWith('SQLITE_BUSY') || waited >= BUSY_LIMIT_MS) throw error;
        await sleep(BUSY_RETRY_MS);
      }
    }
  }

  /** Resolves, when it is the caller's turn, to the function that ends the turn. */
  takeTurn() {
    return new Promise((grant) => {
      this.#queue = this.#queue.then(() => new Promise(grant));
    });
  }

  /** SQLite has already rolled back after some errors, such as a full disk. */
  rollBack() {
    if (this.#database.inTransaction) this.#database.exec('rollback');
  }

  close() {
    this.#database.close();
  }
}

/** Plain statements, writing transactions and read-only ones have a handle each, so that a waiting write holds up no read. */
class FileDriver {
  #file;
  #handles;

  constructor(file) {
    this.#file = file;
  }

  async init() {
    this.#handles = { plain: new Handle(this.#file), write: new Handle(this.#file), read: new Handle(this.#file) };
  }

  async acquireConnection() {
    return {
      handle: this.#handles.plain,
      executeQuery(query) {
        return this.handle.execute(query);
      },
    };
  }

  async beginTransaction(connection, { accessMode }) {
    const readOnly = accessMode === 'read only';
    connection.handle = readOnly ? this.#handles.read : this.#handles.write;
    connection.endTurn = await connection.handle.takeTurn();
    await connection.executeQuery(CompiledQuery.raw(readOnly ? 'begin' : 'begin immediate'));
  }

  async commitTransaction(connection) {
    await connection.executeQuery(CompiledQuery.raw('commit'));
  }

  async rollbackTransaction(connection) {
    connection.handle.rollBack();
  }

  async releaseConnection(connection) {
    connection.endTurn?.();
  }

  async destroy() {
    for (const handle of Object.values(this.#handles)) handle.close();
  }
}

export function sqliteFileDialect(file) {
  const dialect = new SqliteDialect({});
  dialect.createDriver = () => new FileDriver(file);
  // SQLite can undo schema changes too, so a power cut leaves no half migration.
  const adapter = Object.create(dialect.createAdapter(), { supportsTransactionalDdl: { value: true } });
  dialect.createAdapter = () => adapter;
  return dialect;
}

export const sqliteMemoryDialect = () => new SqliteDialect({ database: new Database(':memory:') });
