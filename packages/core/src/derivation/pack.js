import { FORMS } from '../composition/index.js';

const MAX_COUNT = 10000;
const NO_SIZE = { size: null, sizeUnit: null };
const MOST_IN_A_NAME = 120;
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

/** "3 x 10", "2 strips of 10" and "20 tablets" give a count; "2 strips" does not say how many tablets. */
function countOf(quantities) {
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
    return (first >= 0 && first < index) || quantity.numbers[0] <= MOST_IN_A_NAME;
  });
}

function sizeOf(quantities, form) {
  const sizes = [];
  for (const quantity of quantities) {
    const { amounts, units, volume } = quantity;
    if (form === 'injection' && volume) sizes.push({ size: volume, sizeUnit: 'ml' });
    else if (isSize(quantity, form)) {
      sizes.push(
        units[0] === 'mg' ? { size: amounts[0] / 1000, sizeUnit: 'g' } : { size: amounts[0], sizeUnit: units[0] },
      );
    }
  }
  const doses = sizes.filter(({ sizeUnit }) => sizeUnit === 'dose');
  const chosen =
    doses.length > 0 && FORMS[form]?.measure === 'dose' ? doses : sizes.filter((each) => !doses.includes(each));
  return chosen.length > 0 && chosen.every(({ size }) => size === chosen[0].size) ? chosen[0] : NO_SIZE;
}

/** How many tablets or containers the pack holds, and how much each container holds. */
export function readPack(name, listed, { form: formColumn, pack, size: sizeColumn }, form) {
  const volumes = listed.filter(({ volume }) => volume);
  const quantities = sizeColumn.quantities.concat(pack.quantities, formColumn.quantities, name.quantities, volumes);
  const { size, sizeUnit } = sizeOf(quantities, form);
  let count = countOf(pack.quantities);
  if (count === undefined) count = countOf(countsInName(formColumn, form));
  if (count === undefined) count = countOf(countsInName(name, form));
  // Where nothing is counted, a size describes one bottle, tube or vial.
  if (count === undefined && size && FORMS[form]?.measure !== 'piece' && !pack.quantities.some(isBare)) count = 1;
  return { count: count > 0 && count <= MAX_COUNT ? count : null, size, sizeUnit };
}
