import { FORMS } from '../composition/forms.js';
import { rounded, SPOONFUL_ML } from '../composition/measures.js';

const UNKNOWN = { amounts: null, units: null, per: null };
const STRENGTH_UNITS = ['mg', 'IU', 'mEq', 'mmol', '%'];
/** More than any liquid or cream can hold, in mg per ml or g. */
const MAX_CONCENTRATION = 2000;
/** Names round their totals: 125 mg with 31.25 mg is sold as "156". */
const TOTAL_TOLERANCE = 0.005;

const same = (a, b, tolerance = 0.001) => Math.abs(a - b) <= tolerance * Math.max(a, b);
const sum = (values) => values.reduce((total, value) => total + value, 0);
const hasUnits = ({ units }) => units.every((unit) => STRENGTH_UNITS.includes(unit));
const isConcentration = ({ per, units }) => per === 'ml' || per === 'g' || units[0] === '%';

/** In mg (or IU) for each ml or g if it is a concentration, else in all. */
function plainAmounts(quantity) {
  const basis = isConcentration(quantity) ? quantity.basis : 1;
  return quantity.amounts.map((amount, index) => (quantity.units[index] === '%' ? amount * 10 : amount / basis));
}

/** Whether `named` gives the same values in the same order, their total, or one of them alone. */
function valuesAgree(named, listed) {
  if (named.length === listed.length) return named.every((value, index) => same(value, listed[index]));
  if (named.length > 1) return false;
  return same(named[0], sum(listed), TOTAL_TOLERANCE) || listed.some((value) => same(value, named[0]));
}

/** The ml or g that a name's plain "250 mg" may be in: an injection's container, a syrup's spoonful, a drop's ml. */
function portionsOf({ basis, volume }, { size, form }) {
  if (form === 'injection' && size) return [size];
  return [SPOONFUL_ML, volume, size, ...(form === 'syrup' || form === 'suspension' ? [] : [1, basis])].filter(Boolean);
}

/** Whether a name's numbers, which may lack their unit, can be the listed strength. */
function agrees(named, listed, { size, form }) {
  const values = plainAmounts(listed);
  const times = (factor) => values.map((value) => value * factor);
  const wholes = isConcentration(listed) ? portionsOf(listed, { size, form }).map(times) : [values];
  if (!hasUnits(named)) {
    const scaled = (scale) => named.numbers.map((number) => number * scale);
    return (
      valuesAgree(named.numbers, listed.numbers) ||
      wholes.some((whole) => [1, 1000, 0.001].some((scale) => valuesAgree(scaled(scale), whole)))
    );
  }
  const kindOf = (unit) => (unit === '%' ? 'mg' : unit);
  if (!named.units.every((unit) => listed.units.map(kindOf).includes(kindOf(unit)))) return false;
  if (!isConcentration(named)) return wholes.some((whole) => valuesAgree(named.amounts, whole));
  if (isConcentration(listed)) return valuesAgree(plainAmounts(named), values);
  return valuesAgree(named.amounts, values) || (size > 0 && valuesAgree(plainAmounts(named), times(1 / size)));
}

/** A tablet has no strength "per ml", and a syrup's or cream's "250 mg" does not say in how much. */
function fitted(quantity, { form, state }) {
  const { units, basis } = quantity;
  const measure = FORMS[form]?.measure;
  if (!hasUnits(quantity) || !plainAmounts(quantity).every((amount) => amount > 0 && amount < Infinity)) return UNKNOWN;
  if (quantity.per === 'h') {
    return form === 'patch' && basis > 0
      ? { amounts: quantity.amounts, units, per: basis === 1 ? 'h' : `${basis} h` }
      : UNKNOWN;
  }
  const amounts = quantity.amounts.map((amount) => (basis === 1 ? amount : rounded(amount / basis)));
  const percent = units.includes('%');
  const per = percent ? (measure === 'g' ? 'g' : 'ml') : quantity.per === 'dose' ? null : quantity.per;
  const impossible = percent
    ? quantity.per || units.some((unit) => unit !== '%') || sum(amounts) > 100
    : !(amounts[0] < Infinity) || (per && units[0] === 'mg' && amounts[0] > MAX_CONCENTRATION);
  const misfit = per ? measure === 'piece' : measure === 'ml' || measure === 'g';
  // The per cent of a powder is not that of the liquid made from it.
  const undiluted = percent && state === 'powder' && form === 'solution';
  return impossible || misfit || undiluted ? UNKNOWN : { amounts, units, per };
}

function fromNameAlone(named, product) {
  const first = named.find(hasUnits);
  if (!first || first.amounts.length > 1) return UNKNOWN;
  // The grams of a sachet are as often its weight as its dose.
  if (product.form === 'sachet' && first.written[0] === 'g') return UNKNOWN;
  if (named.length === 1) return fitted(first, product);
  const chosen = named.find((each) => hasUnits(each) && isConcentration(each)) ?? first;
  const consistent = named.every((other) => (hasUnits(other) ? agrees(other, chosen, product) : !other.numbers[1]));
  return consistent ? fitted(chosen, product) : UNKNOWN;
}

/** A column often drops the unit or the "/5 ml" that the name keeps. */
function completes(named, listed) {
  if (!hasUnits(named) || named.amounts.length !== listed.amounts.length) return false;
  if (listed.units[0] === null) return valuesAgree(named.numbers, listed.numbers);
  if (!named.per || isConcentration(listed) || String(named.units) !== String(listed.units)) return false;
  return valuesAgree(named.amounts, listed.amounts) || valuesAgree(plainAmounts(named), listed.amounts);
}

/** "400 mg/5 ml + 57 mg/5 ml" is one list of amounts. */
export function asOneList(quantities) {
  const [first] = quantities;
  if (
    quantities.length < 2 ||
    !quantities.every(({ per, basis }) => per && per === first.per && basis === first.basis)
  ) {
    return quantities;
  }
  const joined = ['numbers', 'written', 'amounts', 'units'].map((field) => [
    field,
    quantities.flatMap((each) => each[field]),
  ]);
  return [{ ...first, ...Object.fromEntries(joined) }];
}

/** The amount of each of `count` substances, from the parallel strength column, checked against those `named`. */
export function readStrength(named, strength, count, product) {
  if (strength.length === 0) return count === 1 ? fromNameAlone(named, product) : UNKNOWN;

  const [listed] = strength;
  if (strength.length > 1 || listed.amounts.length !== count) return UNKNOWN;
  const stated = named.some(hasUnits) ? named.filter((each) => hasUnits(each) || each.numbers.length > 1) : named;
  const chosen = stated.find((each) => completes(each, listed)) ?? listed;
  return stated.every((each) => agrees(each, chosen, product)) ? fitted(chosen, product) : UNKNOWN;
}
