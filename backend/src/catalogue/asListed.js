// A product's `asListed` holds what its list said in each field that an official or a moderator has since corrected.
// By it an import still recognises the product, and tells a list that repeats itself from one that has news.

const orNull = (asListed) => (Object.keys(asListed).length > 0 ? asListed : null);

/** `asListed` once a person has set `fields`. */
export function asListedAfterEdit(product, fields) {
  const asListed = { ...product.asListed };
  for (const [field, value] of Object.entries(fields)) {
    if (value === product[field]) continue;
    if (!(field in asListed)) asListed[field] = product[field];
    else if (asListed[field] === value) delete asListed[field];
  }
  // A list may always take a product off the market.
  if (asListed.active === false) delete asListed.active;
  return orNull(asListed);
}

/** `asListed` once a list has set `fields`. */
export function asListedAfterImport(product, fields) {
  const stillCorrected = ([field]) => fields[field] === undefined || fields[field] === product[field];
  return orNull(Object.fromEntries(Object.entries(product.asListed ?? {}).filter(stillCorrected)));
}
