import {
  formKindOf,
  formLabel,
  ingredientsOf,
  packLabel,
  releaseLabel,
  strengthLabel,
  unitPriceOf,
} from '@drug-directory/core/composition';
import { joined } from '@shared/translations';

// "24 tablets" says the form too.
const formBesidePack = (product, language) =>
  unitPriceOf(product, 1)?.per === formKindOf(product) ? null : formLabel(product, language);

/** What tells a product from others of its name: "250 mg/5 ml · Syrup · 100 ml". */
export const factsOf = (product, language, labels = [strengthLabel, formBesidePack, releaseLabel, packLabel]) =>
  joined(
    labels.map((label) => label(product, language)),
    language,
  );

/** Keeps each number on the line of its unit. */
export const unbroken = (text) => text.replace(/(\d) (?=[a-z\u0621-\u064a])/gi, '$1\u00a0');

export const withSalt = ({ name, salt }) => (salt ? `${name} (${salt})` : name);

/** "Diclofenac (sodium) + Misoprostol". */
export const substancesOf = (catalogue, product, language) =>
  joined(ingredientsOf(catalogue, product, language).map(withSalt), language, ' + ');
