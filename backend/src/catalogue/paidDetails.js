const MAX_ENTRIES_READ = 200;

/** Earlier prices, oldest first. Those from before a change of pack or size are another thing's prices. */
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
    const { price, priceUpdatedAt, pack, size } = JSON.parse(entry.changes);
    if (pack?.[0] || size?.[0]) break;
    if (price?.[0]) earlier.unshift({ price: price[0], date: priceUpdatedAt[0] });
  }
  return earlier;
}

export async function readPaidDetails(db, id) {
  const product = await db
    .selectFrom('products')
    .select(['version', 'price', 'leafletText'])
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  return { ...product, priceHistory: await readEarlierPrices(db, id) };
}
