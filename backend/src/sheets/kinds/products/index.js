import { dayOf } from '@drug-directory/core/days';
import { memoised, READ_FIELDS } from '@drug-directory/core/derivation';
import { toRials } from '@drug-directory/core/money';
import { readRecords } from '../../../catalogue/tables.js';
import { joinScripts } from '../../cells/scripts.js';
import { fields } from './fields.js';
import { joinedByPlus } from './keys.js';
import { plan } from './plan.js';

const namesById = async (db, table) =>
  new Map((await readRecords(db, table)).map((record) => [record.id, joinScripts(record)]));

// Compositions are the larger part of a product, and no part of an export.
const EXPORTED_COLUMNS = [
  ...['id', 'code', 'codeScope', ...READ_FIELDS, 'agencyId', 'manufacturerId', 'country'],
  ...['price', 'priceUpdatedAt', 'leafletText', 'active', 'modifiedAt'],
];

async function records(db) {
  const agencies = await namesById(db, 'agencies');
  const makers = await namesById(db, 'manufacturers');
  const day = memoised(dayOf);
  const ingredients = memoised(joinedByPlus);
  const products = await db.selectFrom('products').select(EXPORTED_COLUMNS).execute();
  return products
    .sort((a, b) => a.id - b.id)
    .map((product) => ({
      code: product.code,
      tradeNameAr: product.tradeNameAr,
      strength: product.strength,
      form: product.form,
      route: product.route,
      unit: product.unit,
      pack: product.pack,
      size: product.size,
      country: product.country,
      tradeName: product.tradeNameEn,
      scientificName: ingredients(product.scientificName),
      scientificNameAr: ingredients(product.scientificNameAr),
      agent: agencies.get(product.agencyId),
      manufacturer: makers.get(product.manufacturerId),
      price: product.price && toRials(product.price),
      priceDate: product.priceUpdatedAt && day(product.priceUpdatedAt),
      leaflet: product.leafletText,
      active: product.active ? 'yes' : 'no',
      modified: day(product.modifiedAt),
      codeScope: agencies.get(product.codeScope),
    }));
}

export const productsSheet = {
  name: 'products',
  fields,
  needs: [['tradeName'], ['tradeNameAr'], ['description', 'price'], ['code', 'price']],
  sureBy: ['tradeName', 'tradeNameAr', 'price', 'strength'],
  readsBlanks: true,
  plan,
  records,
};
