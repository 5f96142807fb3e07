import { instantOf } from '@drug-directory/core/days';
import { asListedAfterImport } from '../../../catalogue/asListed.js';
import { differs } from '../../../catalogue/changeSet.js';
import { PRICED_FIELDS } from '../../../catalogue/productChanges.js';
import { withoutBlanks } from '../../cells/cell.js';
import { hasEndMark } from '../../cells/statuses.js';
import { readLongText, readText } from '../../cells/text.js';
import { withCorrections } from './corrections.js';
import { joinedByPlus, textKey } from './keys.js';
import { dayOfInstant, isSuperseded, predates, pricedOnOf } from './olderLists.js';

const AFTER_EXPORT = { leafletText: readLongText, scientificName: joinedByPlus, scientificNameAr: joinedByPlus };

const isMarked = ({ tradeNameEn, tradeNameAr }) => hasEndMark(tradeNameEn) || hasEndMark(tradeNameAr);

function reviseText(stored, fields) {
  // Stored text that comes back from an export, with its ingredients joined anew or a dash as a blank, is no change.
  for (const field in fields) {
    const text = stored[field];
    if (typeof text !== 'string' || text === fields[field]) continue;
    if ((AFTER_EXPORT[field] ?? readText)(text) === fields[field]) fields[field] = text;
  }
  // An Arabic scientific name must not outlive the English one that it translates.
  const { scientificName = stored.scientificName } = fields;
  if (!stored.scientificName || scientificName === stored.scientificName) return;
  if (textKey(scientificName) !== textKey(stored.scientificName)) fields.scientificNameAr ??= null;
}

/** Being listed undoes only what an earlier list's silence, or its mark in the name, did. */
function activeOf({ stored, active, text }) {
  if (active !== undefined) return active;
  return !stored || stored.active || stored.unlisted || (isMarked(stored) && !isMarked({ ...stored, ...text }));
}

function update(draft, { stored, row }, listed, { day, asOf, isStated, tally }) {
  // Without a date of its own, the price that an official has since corrected is no news.
  const repeatsPrice = !isStated && Boolean(row.values.price) && row.values.price === stored.asListed?.price;
  const price = repeatsPrice ? null : row.values.price;
  const pricedOn = pricedOnOf(stored);
  let fields = withCorrections(stored, listed);
  if (repeatsPrice || (fields !== listed && differs(fields, listed))) tally.count('keptCorrections');
  reviseText(stored, fields);
  if (isSuperseded(row, asOf, stored, fields)) {
    // A list of any age may take a product off the market.
    fields = { active: fields.active ?? stored.active };
    tally.count('olderRows');
  }
  // The product's last change may be what took it off the market.
  if (fields.active && !stored.active && predates(row, asOf, dayOfInstant(stored.modifiedAt))) {
    fields.active = false;
    tally.count('keptInactive');
  }
  if (price && day >= pricedOn) fields.price = price;
  else if (price) {
    // The newer price is that of the newer pack.
    for (const field of PRICED_FIELDS) if (stored[field]) delete fields[field];
    if (price !== stored.price) tally.count('olderPrices');
  }

  const confirmsPrice = isStated && Boolean(price) && price === stored.price && day > pricedOn;
  const changed = differs(stored, fields);
  tally.count(changed ? 'changed' : confirmsPrice ? 'confirmed' : 'unchanged');
  if (!changed && !confirmsPrice) return;
  if (fields.price && price !== stored.price) tally.priceChange(row, stored, price);
  if (Object.keys(fields).some((field) => fields[field] === null && stored[field] !== null)) tally.count('emptied');
  fields.asListed = asListedAfterImport(stored, fields);
  draft.saveProduct(stored, fields, { date: day === pricedOn ? stored.priceUpdatedAt : instantOf(day), confirmsPrice });
}

/** Adds or updates a listing's product, and counts it. `fields` holds its text, code, agent and maker. */
export function saveListing(draft, listing, fields, { tally, asOf, today, clearBlanks }) {
  const { price, priceDate, modified } = listing.row.values;
  const day = priceDate ?? asOf ?? today;
  fields.active = activeOf(listing);
  if (listing.stored) {
    const listed = clearBlanks ? fields : withoutBlanks(fields);
    return update(draft, listing, listed, { day, asOf, isStated: Boolean(priceDate ?? asOf), tally });
  }
  fields.price = price ?? null;
  draft.saveProduct(null, fields, {
    date: instantOf(day),
    addedAt: modified && instantOf(modified),
    reading: listing.reading,
  });
  tally.count('added');
}
