import { oncePer } from '@drug-directory/core/catalogue';
import { isStale } from '@drug-directory/core/dates';
import { groupLines, totalsOf } from '@drug-directory/core/orders';
import { syncNow, useCatalogue, usePriceOf } from '@shared/catalogue';
import { useUiLanguage } from '@shared/settings';
import { useEffect, useMemo } from 'react';

function pricedLine(line, product, priceOf) {
  const behind = !(product?.version >= line.productVersion);
  return { ...line, product, behind, price: behind ? undefined : priceOf(product), stale: !behind && isStale(product) };
}

/** One row for each agent and each line. A line moves only among those of its own priority. */
function rowsOf(group) {
  const { lines } = group;
  const neighbour = (index, step) =>
    lines[index + step]?.priority === lines[index].priority ? lines[index + step].position : null;
  return [
    { type: 'agent', key: `agent ${group.agencyId}`, group },
    ...lines.map((line, index) => ({
      type: 'line',
      key: line.id,
      line,
      above: neighbour(index, -1),
      below: neighbour(index, 1),
    })),
  ];
}

/**
 * An order's rows and totals, from the device's catalogue. A line's `price` is undefined, and the order is
 * `incomplete`, while the device knows less of a product than the server did.
 */
export function usePricedOrder(order) {
  const { products, agencies } = useCatalogue();
  const priceOf = usePriceOf();
  const language = useUiLanguage();

  // An unchanged line keeps its identity, so that an edit draws only its own row again.
  const withPrice = useMemo(
    () => oncePer((line) => pricedLine(line, products.get(line.productId), priceOf)),
    [products, priceOf],
  );

  const priced = useMemo(() => {
    const lines = order.lines.map((line) => withPrice(line));
    return {
      rows: groupLines(lines, agencies, language).flatMap(rowsOf),
      totals: totalsOf(lines),
      behind: lines.some((line) => line.behind),
      incomplete: lines.some((line) => line.price === undefined),
    };
  }, [order.lines, withPrice, agencies, language]);

  useEffect(() => {
    if (priced.behind) syncNow();
  }, [priced.behind]);

  return priced;
}
