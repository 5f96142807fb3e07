import { linkedCandidates, namedCandidates } from './candidates.js';
import { LINKS } from './links.js';
import { NameIndex } from './nameIndex.js';
import { asSubstance } from './query.js';
import { answer, isMatch } from './readings.js';

export const SEARCH_MODES = ['trade', ...Object.keys(LINKS)];
export const MOST_RESULTS = 200;
const DEFAULT_MODES = ['trade', 'scientific'];
const DEFAULT_LIMIT = 30;
const NAMES_BESIDE_PRODUCTS = 3;

const bothNames = (record) => [record.nameEn, record.nameAr];

/**
 * A search over a catalogue that may change. Each call names the catalogue to answer from, and first brings the index up
 * to it; `prepare` does that ahead, in slices.
 */
export function createSearch() {
  const indexes = {
    scientificNames: new NameIndex((name) => bothNames(name).concat(name.synonyms ?? [])),
    products: new NameIndex(
      (product) => [product.tradeNameEn, product.tradeNameAr],
      (product) => [product.strength, product.size, product.pack, product.form, product.composition?.salts?.join(' ')],
    ),
    agencies: new NameIndex(bothNames),
    manufacturers: new NameIndex(bothNames),
    terms: new NameIndex((term) => (term.kind === 'indication' ? bothNames(term) : [])),
  };
  const tables = Object.keys(indexes);
  let work = null;

  const staleTable = (catalogue) => tables.find((table) => indexes[table].rows !== catalogue[table]);
  const isReady = (catalogue) => work === null && !staleTable(catalogue);

  /** Works for about `milliseconds`, and says whether the index is ready. */
  function prepare(catalogue, milliseconds = Infinity) {
    const deadline = Date.now() + milliseconds;
    while (!isReady(catalogue)) {
      const table = staleTable(catalogue);
      work ??= indexes[table].follow(catalogue[table]);
      if (work.next().done) work = null;
      if (Date.now() >= deadline) break;
    }
    return isReady(catalogue);
  }

  function productCandidates(catalogue, mode, ...request) {
    if (mode === 'trade') return namedCandidates(indexes.products, ...request);
    const { table, productsOf, idsOf, othersOf } = LINKS[mode];
    const link = {
      index: indexes[table],
      entriesOf: (id) => indexes.products.entriesOf(productsOf(catalogue, id)),
      idsOf: (product) => idsOf(catalogue, product),
      othersOf,
    };
    return linkedCandidates(indexes.products, link, ...request);
  }

  /** The scientific names themselves, including those that no product has, as `[{ record, match }]`, best first. */
  function scientificNames(catalogue, text, limit) {
    prepare(catalogue);
    return answer(
      text,
      limit,
      (query, reach) => namedCandidates(indexes.scientificNames, query, reach, limit),
      asSubstance,
    );
  }

  /** `{ products, scientificNames }`. Without a mode, trade and scientific names are searched together. */
  function find(catalogue, text, { mode, limit = DEFAULT_LIMIT } = {}) {
    prepare(catalogue);
    const modes = mode ? [mode] : DEFAULT_MODES;
    const products = answer(text, limit, (query, reach) =>
      modes.flatMap((each) => productCandidates(catalogue, each, query, reach, limit)),
    );
    const names = modes.includes('scientific') ? scientificNames(catalogue, text, NAMES_BESIDE_PRODUCTS) : [];
    // A guess at a name is worth offering only if it explains the first product, or there is none.
    const explains = ({ record }) => products[0]?.record.scientificNameIds.includes(record.id) ?? true;
    return { products, scientificNames: names.filter((name) => isMatch(name) || explains(name)) };
  }

  return { prepare, find, scientificNames };
}
