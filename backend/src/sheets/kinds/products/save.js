import { cleanLongText, cleanText } from '@drug-directory/core/text';
import { dayOf, instantOf } from '@drug-directory/core/dates';
import { differs } from '../../../catalogue/changeSet.js';
import { hasEndMark } from '../../cells/statuses.js';
import { joinedByPlus, textKey } from './keys.js';

const AFTER_EXPORT = { leafletText: cleanLongText, scientificName: joinedByPlus, scientificNameAr: joinedByPlus };

const isMarked = ({ tradeNameEn, tradeNameAr }) => hasEndMark(tradeNameEn) || hasEndMark(tradeNameAr);
const dayOfInstant = (instant) => (instant.endsWith('T00:00:00.000Z') ? instant.slice(0, 10) : dayOf(instant));

/** Export joins ingredients its own way, and no sheet carries the stray spacing of text typed in the app. Neither is a change. */
function dropEchoes(stored, fields) {
  for (const field in fields) {
    const text = stored[field];
    if (
      typeof text === 'string' &&
      text !== fields[field] &&
      (AFTER_EXPORT[field] ?? cleanText)(text) === fields[field]
    )
      delete fields[field];
  }
}

function reviseText(stored, fields) {
  dropEchoes(stored, fields);
  // An Arabic scientific name must not outlive the English one that it translates.
  const replaced =
    stored.scientificName && 'scientificName' in fields && stored.scientificName !== fields.scientificName;
  if (replaced && textKey(stored.scientificName) !== textKey(fields.scientificName)) fields.scientificNameAr ??= null;
}

/** Being listed undoes only what an earlier list's silence, or its mark in the name, did. */
function activeOf({ stored, active, text }) {
  if (active !== undefined || !stored || stored.active) return active;
  return stored.unlisted || (isMarked(stored) && !isMarked({ ...stored, ...text })) ? true : undefined;
}

/** Adds or updates a listing's product, and counts it. `fields` holds its text, code, agent and maker. */
export function saveListing(draft, listing, fields, { tally, asOf, today }) {
  const { stored, row } = listing;
  const { price, priceDate, modified } = row.values;
  const statedDay = priceDate ?? asOf;
  const day = statedDay ?? today;
  const active = activeOf(listing);
  if (active !== undefined) fields.active = active;

  if (!stored) {
    if (price) fields.price = price;
    draft.saveProduct(null, fields, { date: instantOf(day), addedAt: modified && instantOf(modified) });
    return tally.count('added');
  }

  reviseText(stored, fields);
  const pricedOn = stored.priceUpdatedAt ? dayOfInstant(stored.priceUpdatedAt) : '';
  if (price && day >= pricedOn) fields.price = price;
  else if (price) {
    // The newer price is that of the newer pack.
    for (const field of ['pack', 'size']) if (stored[field]) delete fields[field];
    if (price !== stored.price) tally.count('olderPrices');
  }
  const confirmsPrice = price === stored.price && Boolean(price && statedDay) && day > pricedOn;
  const changed = differs(stored, fields);
  if (fields.price && fields.price !== stored.price) tally.priceChange(row, stored, price);
  if (changed && Object.keys(fields).some((field) => fields[field] === null && stored[field] !== null))
    tally.count('emptied');
  tally.count(changed ? 'changed' : confirmsPrice ? 'confirmed' : 'unchanged');
  if (active === false && stored.unlisted && changed) fields.unlisted = false;
  if (!changed && !confirmsPrice) return;
  const date = day === pricedOn ? stored.priceUpdatedAt : instantOf(day);
  draft.saveProduct(stored, fields, { date, confirmsPrice });
}
