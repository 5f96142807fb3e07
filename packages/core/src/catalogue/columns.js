/**
 * Records travel and rest as columns, because like values side by side compress to a third of the same records as rows.
 * A column is one of:
 *   { steps }          whole numbers, or ids, as differences from the one before
 *   { values }         one value a record
 *   { values, picks }  each distinct value once, and an index for each record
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
  return distinct.length * 2 > values.length ? { values } : { values: distinct, picks };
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

function decodeColumn(name, { steps, values, picks, fields }, count) {
  if (fields) return decodeFields(fields, count);
  if (picks) return picks.map((pick) => values[pick]);
  if (values) return values;
  let value = 0;
  return steps.map((step) => (name === 'id' ? String((value += step)) : (value += step)));
}

function decodeFields(fields, count) {
  const names = Object.keys(fields);
  const columns = names.map((name) => decodeColumn(name, fields[name], count));
  // Copying a parsed template gives every record the same compact shape, which adding fields one by one does not.
  const template = JSON.parse(JSON.stringify(Object.fromEntries(names.map((name) => [name, null]))));
  const objects = new Array(count);
  for (let row = 0; row < count; row++) {
    const object = { ...template };
    for (let column = 0; column < names.length; column++) object[names[column]] = columns[column][row];
    objects[row] = object;
  }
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
