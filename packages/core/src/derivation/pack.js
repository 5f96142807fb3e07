import { FORMS } from '../composition/forms.js';

const MAX_COUNT = 10000;
/** Above this, a lone number before "tablets" is a strength. */
const MAX_LONE_COUNT = 120;
const SMALLEST_INFUSION_ML = 50;
const LARGEST_SACHET = 50;
const NO_SIZE = { size: null, sizeUnit: null };
const CONTAINERS_OF_MANY = ['strip', 'box'];

const isSingle = ({ numbers, per }) => numbers.length === 1 && numbers[0] > 0 && per === null;
const isBare = (quantity) => isSingle(quantity) && quantity.units[0] === null && Number.isInteger(quantity.numbers[0]);
const holdsMany = ({ counts }) => CONTAINERS_OF_MANY.includes(counts?.[1]);
const isPoured = (form) => FORMS[form]?.measure === 'g' || FORMS[form]?.measure === 'ml';

/** Whether a quantity is how much a container holds. Grams are a tube's size but a tablet's strength. */
function isSize(quantity, form) {
  if (!isSingle(quantity)) return false;
  const unit = quantity.written[0];
  if (unit === 'g' || unit === 'kg') return !form || isPoured(form) || form === 'spray' || quantity.multiplied;
  return quantity.units[0] === 'ml' || unit === 'dose';
}

/** "3 x 10", "2 strips of 10" and "20 tablets" give a count. Undefined if there is none, null if it is unclear. */
function countOf(quantities) {
  const factors = quantities.filter(isBare);
  if (factors.length === 0) return undefined;
  if (factors.length === 1) return holdsMany(factors[0]) ? null : factors[0].numbers[0];
  const multiplies = factors.slice(1).every((factor, index) => factor.multiplied || holdsMany(factors[index]));
  return multiplies ? factors.reduce((product, { numbers }) => product * numbers[0], 1) : null;
}

/** The numbers that count something. `couldCount` judges one with no strength before it, as in "Brand 50 tablets". */
function countsIn({ quantities }, { form, containers }, couldCount) {
  let afterStrength = false;
  return quantities.filter((quantity, index) => {
    afterStrength ||= !isBare(quantity);
    if (!isBare(quantity)) return false;
    if (quantity.counts?.[1] === 'syringe' && containers.has('vial')) return false;
    if (quantity.multiplied || quantities[index + 1]?.multiplied) return true;
    if (!quantity.counts || (quantity.counts[0] === 'form' && FORMS[form]?.measure !== 'piece')) return false;
    return afterStrength || couldCount(quantity.numbers[0]);
  });
}

function sizeOf(quantities, form) {
  const sizes = [];
  const doses = [];
  for (const quantity of quantities) {
    const amount = quantity.amounts[0];
    const unit = quantity.units[0];
    if (form === 'injection' && quantity.volume) sizes.push({ size: quantity.volume, sizeUnit: 'ml' });
    else if (!isSize(quantity, form)) continue;
    else if (unit === 'mg') sizes.push({ size: amount / 1000, sizeUnit: 'g' });
    else (unit === 'dose' ? doses : sizes).push({ size: amount, sizeUnit: unit });
  }
  const chosen = doses.length > 0 && FORMS[form]?.measure === 'dose' ? doses : sizes;
  return chosen.length > 0 && chosen.every(({ size }) => size === chosen[0].size) ? chosen[0] : NO_SIZE;
}

/** Where nothing is counted, a size describes one bottle or tube. Ampoules never come alone. */
function isOneContainer({ form, containers }, size) {
  if (form !== 'injection') return size !== null && FORMS[form]?.measure !== 'piece';
  return (
    !containers.has('ampoule') && !containers.has('several') && (containers.has('vial') || size >= SMALLEST_INFUSION_ML)
  );
}

function isDoubtful(count, size, counts, { form, containers }) {
  if (count > MAX_COUNT) return true;
  // A pack of "100" beside "100 ml" is more likely the size again than a hundred bottles.
  if (count === size && (isPoured(form) || size >= SMALLEST_INFUSION_ML)) return true;
  if (!isPoured(form)) return false;
  // "Shampoo 2*1" is two in one, and "20 sachets 300 ml" gives their total.
  const inOne = counts.length === 2 && counts[1].numbers[0] === 1;
  return inOne || (containers.has('sachet') && size > LARGEST_SACHET);
}

/** How many tablets or containers the pack holds, how much each container holds, and the name's `others` quantities. */
export function readPack(name, listed, { form: formColumn, pack, size: sizeColumn }, presentation) {
  const { form } = presentation;
  const volumes = listed.filter(({ volume }) => volume);
  const { size, sizeUnit } = sizeOf(
    sizeColumn.quantities.concat(pack.quantities, formColumn.quantities, name.quantities, volumes),
    form,
  );

  let packed = countOf(pack.quantities);
  if (packed === undefined) packed = countOf(countsIn(formColumn, presentation, () => true));
  const couldCount = (number) =>
    packed ? number === packed : number <= MAX_LONE_COUNT && number !== listed[0]?.numbers[0];
  const counts = countsIn(name, presentation, couldCount);
  const named = countOf(counts);
  let count = packed && named && packed !== named ? null : (packed ?? named);
  if (packed === undefined && named === undefined) count = isOneContainer(presentation, size) ? 1 : null;
  if (count > 1 && isDoubtful(count, size, counts, presentation)) count = null;

  const others = name.quantities.filter((quantity) => !isSize(quantity, form) && !counts.includes(quantity));
  return { count: count ?? null, size, sizeUnit, others };
}
