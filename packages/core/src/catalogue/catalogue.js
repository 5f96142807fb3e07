/**
 * A catalogue is a frozen set of tables, each a Map from id to record. Changes make a new catalogue that shares
 * the untouched tables and records, so identity tells React and the indexes what changed.
 */
export const emptyCatalogue = Object.freeze({
  products: new Map(),
  scientificNames: new Map(),
  agencies: new Map(),
  manufacturers: new Map(),
  terms: new Map(),
  clinicalLinks: new Map(),
  interactions: new Map(),
  prices: new Map(),
});

/** Each of `pages` is `{ records: { table: [record] }, removed: { table: [id] } }`, oldest first. */
export function applyChanges(catalogue, pages) {
  const changed = {};
  const copyOf = (table) => (changed[table] ??= new Map(catalogue[table]));
  for (const { records, removed } of pages) {
    for (const table in removed) {
      for (const id of removed[table]) copyOf(table).delete(id);
    }
    for (const table in records) {
      const rows = copyOf(table);
      records[table].forEach((record) => rows.set(record.id, record));
    }
  }
  return Object.keys(changed).length === 0 ? catalogue : Object.freeze({ ...catalogue, ...changed });
}

/** Wraps `build` so that it runs once for each table, record or catalogue that it is given. */
export function oncePer(build) {
  const built = new WeakMap();
  return (source) => {
    if (!built.has(source)) built.set(source, build(source));
    return built.get(source);
  };
}

/** Minor units; null if the product has no price; undefined until the price of this very version has arrived. */
export function priceOf(catalogue, product) {
  const record = catalogue.prices.get(product.id);
  return record?.version === product.version ? record.price : undefined;
}
