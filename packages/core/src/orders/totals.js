/** Minor units as a number, or as its digits where a number would round it. */
const exact = (amount) => (Number.isSafeInteger(Number(amount)) ? Number(amount) : String(amount));

const cost = ({ price, qty }) => BigInt(price) * BigInt(qty);

export const amountOf = (line) => exact(cost(line));

/** The sum of price × qty, with the numbers of lines that it leaves out and that rest on an old price. */
export function totalsOf(lines) {
  const priced = lines.filter((line) => typeof line.price === 'number');
  return {
    total: exact(priced.reduce((sum, line) => sum + cost(line), BigInt(0))),
    unpricedLines: lines.length - priced.length,
    staleLines: priced.filter((line) => line.stale).length,
  };
}
