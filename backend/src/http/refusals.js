/** An answer that the user is meant to read. `details` go into the answer beside `code` and `message`. */
export class Refusal extends Error {
  constructor(statusCode, code, messages, details = {}) {
    super(messages.en);
    Object.assign(this, { statusCode, code, messages, details });
  }
}

export const signInRequired = () =>
  new Refusal(401, 'sign_in_required', { en: 'Sign in to continue.', ar: 'سجّل الدخول للمتابعة.' });

export const forbidden = () =>
  new Refusal(403, 'forbidden', { en: 'Your account may not do this.', ar: 'حسابك لا يملك صلاحية هذا الإجراء.' });

export const paidOnly = () =>
  new Refusal(403, 'paid_only', { en: 'This needs a paid plan.', ar: 'هذه الخدمة تحتاج إلى اشتراك مدفوع.' });

export const notFound = () => new Refusal(404, 'not_found', { en: 'This was not found.', ar: 'لم يُعثر على المطلوب.' });

export const tooLarge = () =>
  new Refusal(413, 'too_large', { en: 'The request is too large.', ar: 'حجم الطلب أكبر من المسموح.' });

export const unreadable = () =>
  new Refusal(422, 'unreadable', {
    en: 'The request could not be read: its address or body is malformed, or of the wrong type.',
    ar: 'تعذّرت قراءة الطلب: عنوانه أو محتواه غير سليم أو من نوع غير مقبول.',
  });

export const tooManyRequests = () =>
  new Refusal(429, 'too_many_requests', {
    en: 'Too many requests. Try again in a minute.',
    ar: 'الطلبات كثيرة. حاول مجددًا بعد دقيقة.',
  });

export const serverFault = () =>
  new Refusal(500, 'server_fault', {
    en: 'The server failed. Try again later.',
    ar: 'حدث خلل في الخادم. حاول لاحقًا.',
  });
