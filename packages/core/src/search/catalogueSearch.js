import { linkedCandidates, namedCandidates } from './candidates.js';
import { LINKS } from './links.js';
import { NameIndex } from './nameIndex.js';
import { asSubstance } from './query.js';
import { answer, isMatch } from './readings.js';

export const SEARCH_MODES = ['trade', ...Object.keys(LINKS)];
export const MOST_RESULTS = 200;
const OPENING = { letters: 3, brands: 25 };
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
  function scientificNames(catalogue, text, limit, guessing = true) {
    prepare(catalogue);
    const candidatesFor = (query, reach) => namedCandidates(indexes.scientificNames, query, reach, limit);
    return answer(text, limit, candidatesFor, { adapt: asSubstance, guessing });
  }

  /** A few letters that start many brands start thousands of substances' products too, which would only be noise. */
  function tradeAndScientific(catalogue, query, ...request) {
    const brands = productCandidates(catalogue, 'trade', query, ...request);
    const [{ text, bit }, ...others] = query.terms;
    const opening = others.length === 0 && text.length <= OPENING.letters && !indexes.scientificNames.hasName(text);
    if (opening && brands.filter(({ spelt }) => spelt === bit).length >= OPENING.brands) return brands;
    return brands.concat(productCandidates(catalogue, 'scientific', query, ...request));
  }

  /** `{ products, scientificNames }`. Without a mode, trade and scientific names are searched together. */
  function find(catalogue, text, { mode, limit = DEFAULT_LIMIT } = {}) {
    prepare(catalogue);
    const products = answer(text, limit, (query, reach) =>
      mode
        ? productCandidates(catalogue, mode, query, reach, limit)
        : tradeAndScientific(catalogue, query, reach, limit),
    );
    if (mode && mode !== 'scientific') return { products, scientificNames: [] };
    const names = scientificNames(catalogue, text, NAMES_BESIDE_PRODUCTS, !products.some(isMatch));
    // A guess at a name is worth offering only if it explains the first product, or there is none.
    const explains = ({ record }) => products[0]?.record.scientificNameIds.includes(record.id) ?? true;
    return { products, scientificNames: names.filter((name) => isMatch(name) || explains(name)) };
  }

  return { prepare, find, scientificNames };
}
