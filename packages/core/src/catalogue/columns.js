/**
 * Records travel and rest as columns, because like values side by side compress to a third of the same records as rows.
 * A column is one of:
 *   { steps }          whole numbers, or ids, as differences from the one before
 *   { values }         one value a record
 *   { values, picks }  each distinct value once, as first met, and an index for each record; last zeros are left out
 *   { fields }         an object's fields, each a column again
 */
const isPlainObject = (value) => value !== null && typeof value === 'object' && !Array.isArray(value);

function encodeSteps(values) {
  return values.map((value, index) => Number(value) - (index === 0 ? 0 : Number(values[index - 1])));
}

function encodeValues(values) {
  const indexes = new Map();
  const distinct = [];
  const picks = values.map((value) => {
    const key = JSON.stringify(value);
    if (!indexes.has(key)) indexes.set(key, distinct.push(value) - 1);
    return indexes.get(key);
  });
  if (distinct.length * 2 > values.length) return { values };
  while (picks[picks.length - 1] === 0) picks.pop();
  return { values: distinct, picks };
}

function encodeFields(objects) {
  const fields = {};
  for (const name of new Set(objects.flatMap(Object.keys))) {
    const values = objects.map((object) => object[name] ?? null);
    if (name === 'id' || name === 'version') fields[name] = { steps: encodeSteps(values) };
    else fields[name] = values.every(isPlainObject) ? { fields: encodeFields(values) } : encodeValues(values);
  }
  return fields;
}

/** A column as `{ values, picks }`, where a column without `picks` has a value for each record. */
function decodeColumn(name, column, count) {
  if (column.fields) return { values: decodeFields(column.fields, count) };
  if (!column.steps) return column;
  let value = 0;
  return { values: column.steps.map((step) => (name === 'id' ? String((value += step)) : (value += step))) };
}

/** Every object starts with the column's first value, which is often most records' too. */
function fillIn(objects, name, { values, picks }) {
  if (picks) {
    for (let row = 1; row < picks.length; row++) if (picks[row] > 0) objects[row][name] = values[picks[row]];
  } else {
    for (let row = 1; row < values.length; row++) objects[row][name] = values[row];
  }
}

function decodeFields(fields, count) {
  const columns = Object.entries(fields).map(([name, column]) => [name, decodeColumn(name, column, count)]);
  // Copying a parsed template gives every record the same compact shape, which adding fields one by one does not.
  const template = JSON.parse(JSON.stringify(Object.fromEntries(columns.map(([name]) => [name, null]))));
  for (const [name, { values }] of columns) template[name] = values[0];
  const objects = new Array(count);
  for (let row = 0; row < count; row++) objects[row] = { ...template };
  for (const [name, column] of columns) fillIn(objects, name, column);
  return objects;
}

const mapTables = (tables, convert) =>
  Object.fromEntries(Object.entries(tables).map(([table, content]) => [table, convert(content)]));

export const encodeChanges = ({ records, removed }) => ({
  records: mapTables(records, (rows) => ({ count: rows.length, fields: encodeFields(rows) })),
  removed,
});

export const decodeChanges = ({ records, removed }) => ({
  records: mapTables(records, ({ count, fields }) => decodeFields(fields, count)),
  removed,
});
