import { createRequire } from 'node:module';

// Node loads Kysely's 250 files a third faster as CommonJS. Everything takes it from here, so that it loads once.
export const { CompiledQuery, Kysely, Migrator, PostgresAdapter, PostgresDialect, sql, SqliteDialect } = createRequire(
  import.meta.url,
)('kysely');
