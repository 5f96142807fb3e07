import { MAX_QTY } from '@drug-directory/core/orders';
import { Refusal } from '../http/refusals.js';

export const orderClosed = () =>
  new Refusal(409, 'order_closed', {
    en: 'This order is closed. Duplicate it to go on.',
    ar: 'هذه الطلبية مغلقة. كرّرها لتتابع العمل عليها.',
  });

export const idUsed = () =>
  new Refusal(409, 'id_used', {
    en: 'An earlier try of this request was saved, with other values. Check the order.',
    ar: 'حُفظت محاولة سابقة لهذا الطلب بقيم أخرى. راجع الطلبية.',
  });

export const unknownProduct = () =>
  new Refusal(422, 'unknown_product', { en: 'The directory has no such product.', ar: 'هذا الصنف ليس في الدليل.' });

export const qtyTooLarge = (held) =>
  new Refusal(422, 'qty_too_large', {
    en: `The order already has ${held} of this product, and a line holds at most ${MAX_QTY}.`,
    ar: `في الطلبية ${held} من هذا الصنف، وأكبر كمية للصنف ${MAX_QTY}.`,
  });

export const tooManyLines = (limit) =>
  new Refusal(422, 'too_many_lines', {
    en: `An order holds at most ${limit} products. Start another.`,
    ar: `أكبر عدد للأصناف في الطلبية ${limit}. ابدأ طلبية أخرى.`,
  });

export const tooManyOrders = (limit) =>
  new Refusal(422, 'too_many_orders', {
    en: `An account keeps at most ${limit} orders. Delete an old one.`,
    ar: `أكبر عدد للطلبيات في الحساب ${limit}. احذف طلبية قديمة.`,
  });
