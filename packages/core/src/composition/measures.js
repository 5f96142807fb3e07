import { oncePer } from '../catalogue/index.js';
import { FORMS, pieceOf } from './forms.js';
import { formKindOf } from './labels.js';

export const SPOONFUL_ML = 5;

/** Drops the noise of binary fractions, so that 0.1 g is 100 mg exactly. */
export const rounded = (number, digits = 9) => (Number.isInteger(number) ? number : Number(number.toPrecision(digits)));

/**
 * Each substance's amount in a form that is equal for equal strengths: 1% is 10 mg per ml or g. Where a whole container
 * is the dose, as with an injection, it is the amount in it and its volume. Null if that is not known.
 */
export const doseKeysOf = oncePer(({ amounts, units, per, form, route, size, sizeUnit }) => {
  if (!amounts) return null;
  const whole = form === 'injection' || form === 'enema' || route === 'peritoneal';
  if (whole && ((per && sizeUnit !== per) || (sizeUnit && !size))) return null;
  return amounts.map((amount, index) => {
    const percent = units[index] === '%';
    const value = rounded(amount * (percent ? 10 : 1) * (whole && per ? size : 1), 5);
    return `${value}${percent ? 'mg' : units[index]}/${(whole ? size : per) ?? ''}`;
  });
});

/** Equal for products whose prices per unit can be ranked: the same substances, strength, kind of form and release. */
export const likeKey = oncePer((product) => {
  const { composition, scientificNameIds } = product;
  const doses = composition?.form && doseKeysOf(composition);
  if (!doses || scientificNameIds.length === 0) return null;
  const substances = scientificNameIds
    .map((id, index) => `${id}:${doses[index]}:${composition.qualifiers?.[index] ?? ''}`)
    .sort();
  return `${substances.join('+')} ${formKindOf(product)} ${composition.release}`;
});

/** The price of one `per`: a tablet, capsule, sachet, suppository, patch, unit, dose, ml or g. Not rounded. */
export function unitPriceOf({ composition }, price) {
  if (!price || !composition?.form || !composition.count) return null;
  const { form, count, size, sizeUnit } = composition;
  const { measure } = FORMS[form];
  if (measure === 'piece' || measure === 'container') return { price: price / count, per: pieceOf(form) };
  // Sprays of one strength are ranked together, so each is priced by what that strength is given in.
  if (form === 'spray' && composition.amounts && (sizeUnit === 'dose') === Boolean(composition.per)) return null;
  return size ? { price: price / (count * size), per: sizeUnit } : null;
}
