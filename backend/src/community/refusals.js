import { Refusal } from '../http/refusals.js';

const refusal = (status, code, en, ar) => () => new Refusal(status, code, { en, ar });

export const notOwner = refusal(
  403,
  'not_owner',
  'Only its author may change or delete a post.',
  'لا يعدّل المنشور أو يحذفه إلا صاحبه.',
);

export const idTaken = refusal(422, 'id_taken', 'This id is in use already.', 'هذا المعرّف مستخدم من قبل.');

export const postClosed = refusal(422, 'closed', 'This post is closed.', 'هذا المنشور مغلق.');

export const notAVacancy = refusal(
  422,
  'not_a_vacancy',
  "You can apply only to another user's vacancy.",
  'التقديم متاح على الوظائف الشاغرة التي نشرها غيرك فقط.',
);

export const alreadyApplied = refusal(
  422,
  'already_applied',
  'You have applied to this vacancy already.',
  'سبق أن تقدّمت لهذه الوظيفة.',
);

export const halfALocation = refusal(
  422,
  'half_a_location',
  'Give both lat and lng, or neither.',
  'أدخل خطي العرض والطول معًا أو اتركهما معًا.',
);

export const notOnYourself = refusal(
  422,
  'not_on_yourself',
  'You cannot report or block yourself.',
  'لا يمكنك الإبلاغ عن نفسك أو حظرها.',
);

export const editedMeanwhile = refusal(
  409,
  'edited_meanwhile',
  'Its author has just edited this. Read it again.',
  'عدّله صاحبه للتو. راجعه من جديد.',
);

export const dailyLimit = (table, limit) =>
  new Refusal(429, 'daily_limit', {
    en: `The limit is ${limit} ${table} in 24 hours. Try again later.`,
    ar: `الحد الأقصى لعدد ${table === 'photos' ? 'الصور' : 'المنشورات'} هو ${limit} خلال 24 ساعة. حاول لاحقًا.`,
  });
