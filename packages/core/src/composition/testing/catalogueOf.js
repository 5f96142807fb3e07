import { emptyCatalogue } from '../../catalogue/index.js';
import { createSubstanceReader, readProduct } from '../../derivation/index.js';
import { hasArabic } from '../../text/index.js';

const COLUMNS = ['strength', 'form', 'route', 'pack', 'size', 'unit'];

/** A product as written, from `name | ingredients | strength | form | route | pack | size | unit`. */
export function writtenOf(line) {
  const [name, ingredients, ...cells] = line.split('|').map((cell) => cell.trim() || null);
  const inArabic = hasArabic(name);
  return {
    tradeNameEn: inArabic ? null : name,
    tradeNameAr: inArabic ? name : null,
    scientificName: ingredients ?? null,
    scientificNameAr: null,
    ...Object.fromEntries(COLUMNS.map((column, index) => [column, cells[index] ?? null])),
  };
}

/** A catalogue and its products in order. Each row is a line for `writtenOf`, or that with other fields. */
export function catalogueOf(rows, statedNames = []) {
  const read = createSubstanceReader(statedNames);
  const scientificNames = new Map();
  const products = rows.map((row, index) => {
    const [line, fields] = [row].flat();
    const written = { ...writtenOf(line), ...fields };
    const { substances, composition } = readProduct(written, read);
    for (const substance of substances) scientificNames.set(substance.key, { ...substance, id: substance.key });
    const scientificNameIds = substances.map(({ key }) => key);
    return { id: String(index), active: true, manufacturerId: null, ...written, scientificNameIds, composition };
  });
  const catalogue = { ...emptyCatalogue, scientificNames, products: new Map(products.map((each) => [each.id, each])) };
  return { catalogue, products };
}

export const productOf = (row) => catalogueOf([row]).products[0];
