import { Refusal } from '../http/refusals.js';

export const storeNotAccepted = () =>
  new Refusal(422, 'store_not_accepted', {
    en: 'This server does not take purchases from that store.',
    ar: 'هذا الخادم لا يقبل المشتريات من هذا المتجر.',
  });

export const invalidReceipt = () =>
  new Refusal(422, 'invalid_receipt', {
    en: "The receipt is not for a real purchase of one of this app's plans.",
    ar: 'هذا الإيصال لا يخص شراءً فعليًا لأحد اشتراكات هذا التطبيق.',
  });

export const otherAccountsPurchase = () =>
  new Refusal(422, 'other_account', {
    en: 'This purchase belongs to another account. Sign in with the account that bought it.',
    ar: 'هذا الاشتراك يخص حسابًا آخر. سجّل الدخول بالحساب الذي اشتراه.',
  });

export const inactivePurchase = () =>
  new Refusal(422, 'purchase_inactive', {
    en: 'This purchase has ended, was refunded or is not paid yet.',
    ar: 'هذا الاشتراك انتهى أو استُرد مبلغه أو لم يُدفع بعد.',
  });

export const storeUnavailable = () =>
  new Refusal(503, 'store_unavailable', {
    en: 'The store is not answering. Your purchase is safe: restore it in a few minutes.',
    ar: 'المتجر لا يستجيب. اشتراكك محفوظ: استعده بعد دقائق.',
  });
