import { createSubstanceReader, readProduct } from '@drug-directory/core/derivation';
import { resolvePair } from './interactionPairs.js';
import { learntFields } from './substances.js';

const nameOf = ({ nameEn, nameAr }) => nameEn ?? nameAr;

/** What each substance that anything names should be stored as, by key. */
function wantedNames(read, statements, products, interactions) {
  const wanted = new Map();
  function want(substance) {
    const { key, nameEn, nameAr, synonyms, interchangeable } = substance;
    if (!wanted.has(key)) wanted.set(key, { key, nameEn, nameAr, synonyms, interchangeable, stated: null });
    const fields = wanted.get(key);
    return Object.assign(fields, learntFields(fields, substance, read));
  }
  for (const statement of statements) (want(read(nameOf(statement))).stated ??= []).push(statement);
  for (const product of products) readProduct(product, read).substances.forEach(want);
  for (const { writtenA, writtenB } of interactions) [writtenA, writtenB].map(read).forEach(want);
  return { wanted, want };
}

/**
 * Saves the names as they should be. A record keeps its id even if its key changes, unless another record already has
 * that key: then it is removed, and the Map that is returned leads from its id to the other record.
 */
function settleNames({ changes, substances }, read, statements, { wanted, want }) {
  const settled = new Map();
  const merged = new Map();
  const all = substances.records();
  const [kept, others] = [true, false].map((inUse) => all.filter(({ key }) => wanted.has(key) === inUse));
  for (const record of [...kept, ...others]) {
    const fields = wanted.get(record.key) ?? want(read(nameOf(record)));
    if (settled.has(fields.key)) {
      changes.remove('scientificNames', record.id);
      merged.set(record.id, settled.get(fields.key));
    } else settled.set(fields.key, changes.save('scientificNames', record, fields));
  }
  for (const [key, fields] of wanted) {
    if (!settled.has(key)) settled.set(key, changes.save('scientificNames', null, fields));
  }
  substances.adopt([...settled.values()], read, statements);
  return merged;
}

async function moveLinks({ changes, read }, merged) {
  const links = new Map((await read('clinicalLinks')).map((link) => [link.id, link]));
  for (const [from, { id }] of merged) {
    if (!links.has(from)) continue;
    const termIds = [...new Set([...(links.get(id)?.termIds ?? []), ...links.get(from).termIds])];
    changes.remove('clinicalLinks', from);
    links.set(id, changes.save('clinicalLinks', links.get(id) ?? null, { id, termIds }));
  }
}

/**
 * Derives all links and compositions again from the text as written, after the rules or the operator's `statements`
 * have changed. Only records that come out differently get a new version, and no date moves. Returns the names that
 * were merged, each as `{ from, into }`.
 */
export async function deriveAgain(draft, statements = draft.substances.statements()) {
  const read = createSubstanceReader(statements);
  const before = draft.substances.records();
  const products = (await draft.read('products')).sort((a, b) => a.id - b.id);
  const interactions = (await draft.read('interactions')).sort((a, b) => a.id - b.id);

  const merged = settleNames(draft, read, statements, wantedNames(read, statements, products, interactions));
  for (const product of products) draft.changes.save('products', product, draft.substances.derive(product));
  await moveLinks(draft, merged);
  // Records that become one pair, or one substance, all stay, so that undoing a synonym loses nothing.
  for (const record of interactions) draft.changes.save('interactions', record, resolvePair(draft.substances, record));
  return before.filter(({ id }) => merged.has(id)).map((from) => ({ from, into: merged.get(from.id) }));
}
