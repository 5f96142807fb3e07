import { applyChanges } from '@drug-directory/core/catalogue';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { api, renewSession } from '@shared/api';
import { useSession } from '@shared/session';
import { useCatalogue, usePriceOf, useSyncStatus } from './hooks';
import { replica } from './replica';
import { syncNow } from './sync';

async function fetchDetails(id) {
  const { data } = await api.get(`/products/${encodeURIComponent(id)}`);
  if ('leafletText' in data) replica.keepLeaflet(data);
  // The token still says paid after a refund.
  else if (useSession.getState().paid) await renewSession();
  return data;
}

function withAnswer(catalogue, { scientificNames, agency, manufacturer, ...product }) {
  const [agencies, manufacturers] = [[agency].filter(Boolean), [manufacturer].filter(Boolean)];
  return applyChanges(catalogue, [
    { records: { products: [product], scientificNames, agencies, manufacturers }, removed: {} },
  ]);
}

/**
 * A product, at once from the device. The server is asked only for what the device may lack: paid details, or the
 * product itself. `catalogue` holds the product and its linked records either way.
 * `price` and `leafletText` are null when there is none, and undefined when they are not known here.
 * `leafletCurrent` is false for a stored leaflet that may have changed since. Nothing is fetched until `mayAsk`.
 */
export function useProductDetails(id, { mayAsk = true } = {}) {
  const paid = useSession((session) => session.paid);
  const { loaded, complete } = useSyncStatus();
  const onDevice = useCatalogue();
  const priceOf = usePriceOf();
  const stored = onDevice.products.get(id);

  const query = useQuery({
    queryKey: ['product', id, stored?.version],
    queryFn: () => fetchDetails(id),
    enabled: mayAsk && loaded && (paid || !stored || !complete),
  });
  const answer = query.data;
  const newer = Boolean(answer) && answer.version > (stored?.version ?? 0);
  const needsAnswer = newer || (Boolean(answer) && !complete);
  const catalogue = useMemo(
    () => (needsAnswer ? withAnswer(onDevice, answer) : onDevice),
    [needsAnswer, onDevice, answer],
  );
  const product = catalogue.products.get(id);

  useEffect(() => {
    if (newer && complete) syncNow();
  }, [newer, complete]);

  const { data: leaflet } = useQuery({
    queryKey: ['stored leaflet', id, product?.version],
    queryFn: () => replica.readLeaflet(product),
    enabled: mayAsk && paid && Boolean(product),
  });

  const fresh = paid && answer?.version === product?.version && answer && 'price' in answer ? answer : null;
  return {
    product,
    catalogue,
    query,
    price: fresh ? fresh.price : product && priceOf(product),
    leafletText: paid ? (fresh ?? leaflet)?.leafletText : undefined,
    leafletCurrent: Boolean(fresh ?? leaflet?.current),
    priceHistory: fresh?.priceHistory ?? [],
  };
}
