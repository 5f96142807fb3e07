import { instantOf } from '@drug-directory/core/days';
import { readRecords } from '../../../catalogue/tables.js';
import { companiesOf } from './companies.js';
import { listingOf } from './listing.js';
import { matchListings } from './match.js';
import { pricedOnOf } from './olderLists.js';
import { saveListing } from './save.js';

const ASK_OVER_SHARE = 1 / 5;

async function deactivateMissing(draft, products, mentioned, scope, { tally, asOf, today, approveDeactivation }) {
  const onSale = products.filter(
    ({ active, agencyId, codeScope }) => active && (!scope || [agencyId, codeScope].includes(scope)),
  );
  const missing = [];
  for (const product of onSale.filter(({ id }) => !mentioned.has(id))) {
    if (asOf && pricedOnOf(product) > asOf) tally.count('keptActive');
    else missing.push(product);
  }
  if (missing.length > onSale.length * ASK_OVER_SHARE) await approveDeactivation(missing.length, onSale.length);
  for (const product of missing) {
    draft.saveProduct(product, { active: false, unlisted: true }, { date: instantOf(asOf ?? today) });
    tally.count('deactivated');
  }
}

export async function plan(draft, rows, options) {
  const { tally, unread, agency, complete, threads } = options;
  const products = await readRecords(draft.db, 'products');
  const agencies = companiesOf(draft.agencies);
  const makers = companiesOf(draft.manufacturers);
  if (agency && !agencies.isStored(agency)) tally.note(`No agency was named "${agency}", so it is added.`);
  const agencyId = agencies.idOf(agency) ?? null;

  function listing(row) {
    const { codeScope, manufacturer, manufacturerAr } = row.values;
    return listingOf(row, agencies.keyOf(codeScope) ?? agencyId, makers.keyOf(manufacturer, manufacturerAr));
  }

  function save(listed) {
    const { text: fields, code, stored } = listed;
    const { agent, agentAr, manufacturer, manufacturerAr, codeScope } = listed.row.values;
    const agentId = agencies.idOf(agent, agentAr);
    const makerId = makers.idOf(manufacturer, manufacturerAr, fields.country);
    // A product under the agency's own code may have been given another agent, which a row without one does not undo.
    const keepsAgent = !agencyId || (stored?.codeScope === agencyId && stored.agencyId);
    const listedAgentId = keepsAgent ? agentId : (agentId ?? agencyId);
    if (listedAgentId !== undefined) fields.agencyId = listedAgentId;
    if (makerId !== undefined) fields.manufacturerId = makerId;
    if (code && !stored?.code) Object.assign(fields, { code, codeScope: agencies.idOf(codeScope) ?? agencyId });
    saveListing(draft, listed, fields, options);
  }

  const { listings, batches } = threads.read(rows, listing, draft.substances.readerStatements());
  const mentioned = matchListings(products, listings, unread.map(listing), tally);
  for await (const batch of batches) batch.filter(({ stored }) => stored !== undefined).forEach(save);
  if (complete && tally.taken > 0) await deactivateMissing(draft, products, mentioned, agencyId, options);
}
