import fc from 'fast-check';
import { createSubstanceReader, readProduct } from '../../derivation/index.js';

const readSubstance = createSubstanceReader();
const BLANK = { tradeNameEn: null, tradeNameAr: null, agencyId: null, manufacturerId: null, country: null };

/** Products as the server derives them from what is written. Each keeps its `price`, for `priceOf`. */
export const productsOf = (rows) =>
  rows.map((row, index) => {
    const { substances, composition } = readProduct(row, readSubstance);
    const scientificNameIds = substances.map(({ key }) => key);
    return { id: String(index + 1), ...BLANK, active: true, ...row, scientificNameIds, composition };
  });

export const priceOf = (product) => product.price;

const day = fc.constantFrom('2025-03-01T00:00:00.000Z', '2026-01-15T00:00:00.000Z', '2026-11-30T00:00:00.000Z');

export const anyProducts = fc
  .array(
    fc.record({
      tradeNameEn: fc.constantFrom('Feverol', 'FEVEROL Plus', 'Calmex', '3-Cal', 'Zedol'),
      tradeNameAr: fc.constantFrom(null, 'فيفرول', 'أدمول', 'إيزول'),
      scientificName: fc.constantFrom('Paracetamol', 'Ibuprofen', 'Paracetamol + Caffeine'),
      strength: fc.constantFrom(null, '500 mg', '500 mg', '0.5 g', '125 mg/5 ml', '500 mg + 65 mg'),
      form: fc.constantFrom(null, 'Tablet', 'Film-coated tablet', 'Capsule', 'Syrup', 'Thing'),
      pack: fc.constantFrom(null, '1', '24', '48'),
      size: fc.constantFrom(null, null, null, '100 ml'),
      agencyId: fc.constantFrom(null, '1', '2'),
      manufacturerId: fc.constantFrom(null, '1', '2'),
      country: fc.constantFrom(null, 'UK', 'United Kingdom', 'Yemen'),
      price: fc.option(fc.integer({ min: 1, max: 9000 })),
      modifiedAt: day,
      priceUpdatedAt: fc.option(day),
      active: fc.constantFrom(true, true, true, false),
    }),
    { maxLength: 80, size: 'max' },
  )
  .map(productsOf);

export const holds = (...property) => fc.assert(fc.property(...property), { seed: 7, numRuns: 150 });
