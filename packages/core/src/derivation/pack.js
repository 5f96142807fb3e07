import { FORMS } from '../composition/index.js';

const MAX_COUNT = 10000;
const CONTAINERS_OF_MANY = ['strip', 'box'];

const isSingle = ({ numbers, per }) => numbers.length === 1 && numbers[0] > 0 && per === null;
const isBare = (quantity) => isSingle(quantity) && quantity.units[0] === null && Number.isInteger(quantity.numbers[0]);
const isWeighed = (form) => !FORMS[form] || FORMS[form].measure === 'g' || FORMS[form].measure === 'ml';

/** Whether a quantity is how much a container holds. Grams are a tube's size but a tablet's strength. */
export function isSize(quantity, form) {
  const [unit] = quantity.written;
  if (!isSingle(quantity)) return false;
  if (unit === 'g' || unit === 'kg') return isWeighed(form) || form === 'spray' || quantity.multiplied;
  return quantity.units[0] === 'ml' || unit === 'dose';
}

/** The one value that all statements give: undefined if there is none, null if they disagree. */
const agreed = (values) => (values.every((value) => value === values[0]) ? values[0] : null);

/** "3 x 10", "2 strips of 10" and "20 tablets" give a count; "2 strips" does not say how many tablets. */
function countInPack({ quantities }) {
  const factors = quantities.filter(isBare);
  if (factors.length === 0) return undefined;
  const holdsMany = ({ counts }) => CONTAINERS_OF_MANY.includes(counts?.[1]);
  if (factors.length === 1) return holdsMany(factors[0]) ? undefined : factors[0].numbers[0];
  const multiplies = factors.slice(1).every((factor, index) => factor.multiplied || holdsMany(factors[index]));
  return multiplies ? factors.reduce((product, { numbers }) => product * numbers[0], 1) : null;
}

/** A lone number before "tablets" may be the strength ("Metfor 500 tablets"), unless the strength stands before it. */
export function countsInName({ quantities }, form) {
  const first = quantities.findIndex((quantity) => quantity.units[0] !== null || quantity.numbers.length > 1);
  return quantities.filter((quantity, index) => {
    if (!isBare(quantity)) return false;
    const next = quantities[index + 1];
    if (next?.multiplied || quantity.multiplied) return true;
    if (!quantity.counts || (quantity.counts[0] === 'form' && FORMS[form]?.measure !== 'piece')) return false;
    return (first >= 0 && first < index) || quantity.numbers[0] <= 120;
  });
}

function sizeOf(quantities, form) {
  const sizes = quantities.filter((quantity) => isSize(quantity, form));
  const unitOf = ({ units }) => (units[0] === 'mg' ? 'g' : units[0]);
  const wanted = FORMS[form]?.measure === 'dose' && sizes.some((size) => unitOf(size) === 'dose') ? 'dose' : null;
  const chosen = sizes.filter((size) => (unitOf(size) === 'dose') === (wanted === 'dose'));
  const size = agreed(chosen.map((each) => each.amounts[0] / (unitOf(each) === 'g' ? 1000 : 1)));
  return { size, sizeUnit: size ? unitOf(chosen[0]) : null };
}

/** How many tablets or containers the pack holds, and how much each container holds. */
export function readPack({ name, form: formColumn, pack, size: sizeColumn }, form) {
  const { size, sizeUnit } = sizeOf(
    [sizeColumn, pack, formColumn, name].flatMap((p) => p.quantities),
    form,
  );
  let count = countInPack(pack);
  if (count === undefined) count = countInPack({ quantities: countsInName(formColumn, form) });
  if (count === undefined) count = countInPack({ quantities: countsInName(name, form) });
  // A name that counts nothing describes one bottle, tube or vial.
  if (count === undefined && (FORMS[form]?.measure === 'piece' ? false : size)) count = 1;
  return { count: count > 0 && count <= MAX_COUNT ? count : null, size, sizeUnit };
}
