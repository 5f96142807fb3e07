import { nameOf } from '../catalogue/index.js';
import { FORMS } from './forms.js';
import { perLabel } from './labels.js';
import { rounded, SPOONFUL_ML } from './measures.js';
import { SALT_NAMES } from './saltNames.js';

const APPLIED_ROUTES = ['topical', 'eye', 'ear', 'ear+eye', 'nose', 'mouth'];
const SMALLEST_IN_MG = 0.25;

const figure = (number) => String(rounded(number, 6)).replace(/^\d{5,}/, (d) => d.replace(/\B(?=(\d{3})+$)/g, ','));

const isSpooned = ({ form, route, per }) => per === 'ml' && route === 'oral' && form !== 'drops';

/** Creams, eye drops and the like are quoted in per cent, and so is an injection whose list does so. */
function isInPerCent(composition) {
  const { units, per, form, route } = composition;
  if ((per !== 'ml' && per !== 'g') || isSpooned(composition)) return false;
  const applied = per === 'g' || (form !== 'injection' && APPLIED_ROUTES.includes(route));
  return units.every((unit) => unit === '%' || (unit === 'mg' && applied));
}

/** How many ml pharmacists quote the amount in: a spoonful of syrup, a whole ampoule. */
function basisOf(composition) {
  const { form, per, units, size, sizeUnit } = composition;
  // Insulin is known by its units per ml, never by those in the vial.
  if (form === 'injection' && per === sizeUnit && units[0] !== 'IU') return size ?? 1;
  return isSpooned(composition) ? SPOONFUL_ML : 1;
}

function massUnitOf(milligrams, form) {
  if (milligrams.every((amount) => amount >= 1000)) return ['g', 0.001];
  const smallest = FORMS[form]?.measure === 'dose' ? 1 : SMALLEST_IN_MG;
  return milligrams.every((amount) => amount < smallest) ? ['mcg', 1000] : ['mg', 1];
}

/** Each amount with its unit, and the "/5 ml" that they share. Equal strengths get equal words. */
function wordsOf(composition, language) {
  const { per, form } = composition;
  const amounts = composition.amounts.map((amount, index) => (composition.units[index] === '%' ? amount * 10 : amount));
  if (isInPerCent(composition)) return { terms: amounts.map((amount) => `${figure(amount / 10)}%`), basis: '' };
  const units = composition.units.map((unit) => (unit === '%' ? 'mg' : unit));
  const basis = per ? basisOf(composition) : 1;
  const values = amounts.map((amount) => rounded(amount * basis, 6));
  const masses = values.filter((_, index) => units[index] === 'mg');
  const [massUnit, scale] = massUnitOf(masses, form);
  const terms = values.map((value, index) =>
    units[index] === 'mg'
      ? `${figure(value * scale)} ${perLabel(massUnit, language)}`
      : `${figure(value)} ${perLabel(units[index], language)}`,
  );
  return {
    terms,
    basis: per ? `/${basis === 1 ? '' : `${basis} `}${per.replace(/[a-z]+/, (unit) => perLabel(unit, language))}` : '',
  };
}

/** "500 mg", "250 mg/5 ml" or "875 mg + 125 mg"; the text as written where the strength is not certain. */
export function strengthLabel({ composition, strength }, language) {
  if (!composition?.amounts) return strength ?? null;
  const { terms, basis } = wordsOf(composition, language);
  return basis && terms.length > 1 ? `(${terms.join(' + ')})${basis}` : terms.join(' + ') + basis;
}

const saltLabel = (salt, language) =>
  language === 'ar' ? salt.replace('free acid', 'حمض حر').replace(/[a-z]+/g, (word) => SALT_NAMES[word] ?? word) : salt;

/** Each substance's `{ id, name, salt, amount }`. Salt and amount are null where they are not known. */
export function ingredientsOf(catalogue, { composition, scientificNameIds }, language) {
  const words = composition?.amounts ? wordsOf(composition, language) : null;
  return scientificNameIds.flatMap((id, index) => {
    const record = catalogue.scientificNames.get(id);
    if (!record) return [];
    const salt = composition?.salts?.[index];
    const qualifier = composition?.qualifiers?.[index];
    return {
      id,
      name: nameOf(record, language),
      salt: [salt && saltLabel(salt, language), qualifier && `(${qualifier})`].filter(Boolean).join(' ') || null,
      amount: words && words.terms[index] + words.basis,
    };
  });
}
