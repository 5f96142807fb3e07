import { formLabel, ingredientsOf, packLabel, releaseLabel, strengthLabel } from '@drug-directory/core/composition';
import { isolate } from '@shared/translations';

/** Joins the parts that are known. In Arabic each Latin part keeps its own order. */
export const joined = (parts, language, separator = ' · ') =>
  parts
    .filter(Boolean)
    .map((part) => (language === 'ar' ? isolate(part) : part))
    .join(separator);

/** What tells a product from others of its name: "500 mg · Tablet · 24 tablets". */
export const factsOf = (product, language, labels = [strengthLabel, formLabel, releaseLabel, packLabel]) =>
  joined(
    labels.map((label) => label(product, language)),
    language,
  );

export const withSalt = ({ name, salt }) => (salt ? `${name} (${salt})` : name);

/** "Diclofenac (sodium) + Misoprostol". */
export const substancesOf = (catalogue, product, language) =>
  joined(ingredientsOf(catalogue, product, language).map(withSalt), language, ' + ');
