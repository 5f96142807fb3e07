/**
 * A query on a hot path, built once: building it costs more than running it.
 * `build` writes it with placeholder values, and each call gives the real ones in the same order.
 */
export function prepared(db, build) {
  const compiled = build(db).compile();
  return async (...parameters) => (await db.executeQuery({ ...compiled, parameters })).rows;
}
