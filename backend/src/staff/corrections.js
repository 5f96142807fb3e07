import { MODERATOR_FIELDS } from '@drug-directory/core/edits';
import { addEditRoutes } from '../agency/editRoutes.js';
import { editedProducts } from '../agency/products.js';
import { agencySchema, manufacturerSchema } from '../catalogue/schemas.js';
import { readRecord } from '../catalogue/tables.js';
import { Refusal } from '../http/refusals.js';

const nameRequired = () =>
  new Refusal(422, 'name_required', {
    en: 'Give a name in Arabic or in English.',
    ar: 'أدخل الاسم بالعربية أو بالإنجليزية.',
  });

const nameTaken = () =>
  new Refusal(422, 'name_taken', { en: 'Another company has this name.', ar: 'هذا الاسم تحمله شركة أخرى.' });

const unknownCompany = () =>
  new Refusal(422, 'unknown_company', {
    en: 'This agency or manufacturer is not in the directory.',
    ar: 'هذا الوكيل أو المصنّع غير موجود في الدليل.',
  });

export async function requireCompany(db, table, id) {
  if (typeof id === 'string' && !(await readRecord(db, table, id))) throw unknownCompany();
}

async function saveProduct(draft, product, fields) {
  const { tradeNameEn, tradeNameAr } = { ...product, ...fields };
  if (!tradeNameEn && !tradeNameAr) throw nameRequired();
  await requireCompany(draft.db, 'agencies', fields.agencyId);
  await requireCompany(draft.db, 'manufacturers', fields.manufacturerId);
  // Left in place, the old substance's Arabic name could become the new one's.
  const renamed = product.scientificName && fields.scientificName && fields.scientificName !== product.scientificName;
  return editedProducts.save(draft, product, renamed ? { scientificNameAr: null, ...fields } : fields);
}

/** Imports find a company by either of its names, so two must never share one. */
const saveCompany = (table) => (draft, company, fields) => {
  const { nameEn, nameAr } = { ...company, ...fields };
  if (!nameEn && !nameAr) throw nameRequired();
  const holders = [{ nameEn: fields.nameEn }, { nameAr: fields.nameAr }].map(draft[table].find);
  if (holders.some((holder) => holder && holder.id !== company.id)) throw nameTaken();
  // Lists go on using the old name.
  const names = new Set([company.nameEn, company.nameAr, ...(company.formerNames ?? [])]);
  const formerNames = [...names].filter((name) => name && name !== nameEn && name !== nameAr);
  return draft[table].save(company, { ...fields, formerNames: formerNames.length > 0 ? formerNames : null });
};

const KINDS = {
  products: { noun: 'any product', shown: editedProducts.shown, save: saveProduct },
  agencies: { noun: 'an agency', shown: agencySchema, save: saveCompany('agencies') },
  manufacturers: { noun: 'a manufacturer', shown: manufacturerSchema, save: saveCompany('manufacturers') },
};

export function addCorrectionRoutes(app) {
  for (const [table, kind] of Object.entries(KINDS)) {
    addEditRoutes(app, `/staff/${table}/:id`, { ...kind, table, access: 'moderator', fields: MODERATOR_FIELDS[table] });
  }
}
