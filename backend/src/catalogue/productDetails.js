import { equivalentsOf } from '@drug-directory/core/composition';
import { notFound } from '../http/refusals.js';
import { PRICED_FIELDS } from './productChanges.js';

const MAX_ENTRIES_READ = 200;

/** Earlier prices, oldest first. Those from before a change of unit, pack or size are another thing's prices. */
async function readEarlierPrices(db, id) {
  const entries = await db
    .selectFrom('auditEntries')
    .select('changes')
    .where('recordId', '=', id)
    .where('changes', 'is not', null)
    .orderBy('version', 'desc')
    .limit(MAX_ENTRIES_READ)
    .execute();
  const earlier = [];
  for (const entry of entries) {
    const { price, priceUpdatedAt, ...others } = JSON.parse(entry.changes);
    if (PRICED_FIELDS.some((field) => others[field]?.[0])) break;
    if (price?.[0]) earlier.unshift({ price: price[0], date: priceUpdatedAt[0] });
  }
  return earlier;
}

async function readPaidDetails(db, id) {
  const product = await db
    .selectFrom('products')
    .select(['version', 'price', 'leafletText'])
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  return { ...product, priceHistory: await readEarlierPrices(db, id) };
}

/** A product with its linked records, its equivalents and its paid fields. */
export async function readProductDetails({ db, catalogue: live }, id) {
  // A price must not stand beside an older pack, so an edit between the two reads makes them run again.
  for (;;) {
    const catalogue = await live.current();
    const product = catalogue.products.get(id);
    if (!product) throw notFound();
    const paidDetails = await readPaidDetails(db, id);
    if (paidDetails.version !== product.version) continue;
    return {
      ...product,
      ...paidDetails,
      scientificNames: product.scientificNameIds.map((nameId) => catalogue.scientificNames.get(nameId)),
      agency: catalogue.agencies.get(product.agencyId) ?? null,
      manufacturer: catalogue.manufacturers.get(product.manufacturerId) ?? null,
      equivalentIds: equivalentsOf(catalogue, product).map((equivalent) => equivalent.id),
    };
  }
}
