import { withLine } from '@drug-directory/core/orders';
import { api, queryClient } from '@shared/api';
import { useSession } from '@shared/session';
import { lineFrom, LIST_PATH, orderFrom, orderPath, queryKeyOf } from './queries';
import { writeStored } from './storedOrders';
import { t } from './translations';

/** Sends an edit. `apply(order, answer)` gives the order after it, which spares a slow line from fetching it again. */
async function edit(orderId, request, apply, { changesList = true } = {}) {
  const userId = useSession.getState().user?.id;
  const path = orderPath(orderId);
  const queryKey = queryKeyOf(userId, path);
  const fetchAgain = (key) => void queryClient.invalidateQueries({ queryKey: key });

  const { data } = await api.request(request).catch((error) => {
    // The edit may have arrived though its answer did not, or another device may have changed the order.
    fetchAgain(queryKey);
    throw error.unreachable ? new Error(t('needsConnection')) : error;
  });

  const order = queryClient.setQueryData(queryKey, (held) => apply(held, data));
  if (order !== undefined) writeStored(userId, path, order);
  // An answer that is on its way may be from before the edit.
  if (queryClient.isFetching({ queryKey })) fetchAgain(queryKey);
  if (changesList) fetchAgain(queryKeyOf(userId, LIST_PATH));
  return data;
}

const replaceOrder = (held, answer) => orderFrom(answer);
const onLines = (change) => (held, answer) => held && { ...held, lines: change(held.lines, answer) };
const replaceLine = onLines((lines, answer) => withLine(lines, lineFrom(answer)));
const linePath = (line) => `${orderPath(line.orderId)}/lines/${line.id}`;

export const createOrder = (data) => edit(data.id, { method: 'post', url: LIST_PATH, data }, replaceOrder);

export const duplicateOrder = (id, data) =>
  edit(data.id, { method: 'post', url: `${orderPath(id)}/duplicate`, data }, replaceOrder);

export const changeOrder = (id, data) => edit(id, { method: 'patch', url: orderPath(id), data }, replaceOrder);

export const deleteOrder = (id) => edit(id, { method: 'delete', url: orderPath(id) }, () => null);

export const addLine = (id, data) => edit(id, { method: 'post', url: `${orderPath(id)}/lines`, data }, replaceLine);

export const changeLine = (line, data) =>
  edit(line.orderId, { method: 'patch', url: linePath(line), data }, replaceLine, { changesList: false });

export const removeLine = (line) =>
  edit(
    line.orderId,
    { method: 'delete', url: linePath(line) },
    onLines((lines) => lines.filter(({ id }) => id !== line.id)),
  );
