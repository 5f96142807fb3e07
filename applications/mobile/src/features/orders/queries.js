import { api, queryClient } from '@shared/api';
import { useSession } from '@shared/session';
import { useQuery } from '@tanstack/react-query';
import { readStored, writeStored } from './storedOrders';

export const LIST_PATH = '/orders';
export const orderPath = (id) => `${LIST_PATH}/${encodeURIComponent(id)}`;

// An order is held without prices, which the screen takes from the catalogue. So it may outlive the paid plan.
export const lineFrom = ({ price, ...line }) => line;
export const orderFrom = ({ id, title, status, createdAt, lines }) => ({
  id,
  title,
  status,
  createdAt,
  lines: lines.map(lineFrom),
});

export const queryKeyOf = (userId, path) => ['orders', userId, path];

/** Shows the device's copy while the server is asked. The data is null once the server says that it is gone. */
async function fetchAndStore(userId, path, readAnswer, signal) {
  const queryKey = queryKeyOf(userId, path);
  if (queryClient.getQueryData(queryKey) === undefined) {
    const stored = await readStored(userId, path);
    if (stored) queryClient.setQueryData(queryKey, (held) => held ?? stored);
  }
  const fetched = await api.get(path, { signal }).then(
    ({ data }) => readAnswer(data),
    (error) => (error.status === 404 ? null : Promise.reject(error)),
  );
  writeStored(userId, path, fetched);
  return fetched;
}

function useStoredQuery(path, readAnswer) {
  const userId = useSession((session) => session.user?.id);
  return useQuery({
    queryKey: queryKeyOf(userId, path),
    queryFn: ({ signal }) => fetchAndStore(userId, path, readAnswer, signal),
    enabled: Boolean(userId),
  });
}

export const useOrders = () => useStoredQuery(LIST_PATH, ({ orders }) => orders);

export const useOrder = (id) => useStoredQuery(orderPath(id), orderFrom);
