import { toast } from '@shared/components';
import { addLine } from './edits';
import { t } from './translations';

export const NEW_LINE = { qty: '1', priority: 'normal' };

/** A priority that was left as it was offered does not undo the one that the line already has. */
export async function addProduct(orderId, productId, { qty, priority }, requestId) {
  const chosen = priority === NEW_LINE.priority ? undefined : priority;
  const line = await addLine(orderId, { requestId, productId, qty, priority: chosen });
  toast(t('added', { qty: line.qty }));
}
