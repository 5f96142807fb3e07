import { Refusal } from '../http/refusals.js';

export const notOwner = () =>
  new Refusal(403, 'not_owner', {
    en: 'Only its author may change or delete a post.',
    ar: 'لا يعدّل المنشور أو يحذفه إلا صاحبه.',
  });

export const idTaken = () =>
  new Refusal(422, 'id_taken', { en: 'This id is in use already.', ar: 'هذا المعرّف مستخدم من قبل.' });

export const postClosed = () => new Refusal(422, 'closed', { en: 'This post is closed.', ar: 'هذا المنشور مغلق.' });

export const notAVacancy = () =>
  new Refusal(422, 'not_a_vacancy', {
    en: "You can apply only to another user's vacancy.",
    ar: 'التقديم متاح على الوظائف الشاغرة التي نشرها غيرك فقط.',
  });

export const alreadyApplied = () =>
  new Refusal(422, 'already_applied', {
    en: 'You have applied to this vacancy already.',
    ar: 'سبق أن تقدّمت لهذه الوظيفة.',
  });

export const halfALocation = () =>
  new Refusal(422, 'half_a_location', {
    en: 'Give both lat and lng, or neither.',
    ar: 'أدخل خطي العرض والطول معًا أو اتركهما معًا.',
  });

export const notOnYourself = () =>
  new Refusal(422, 'not_on_yourself', {
    en: 'You cannot report or block yourself.',
    ar: 'لا يمكنك الإبلاغ عن نفسك أو حظرها.',
  });

export const editedMeanwhile = () =>
  new Refusal(409, 'edited_meanwhile', {
    en: 'Its author has just edited this. Read it again.',
    ar: 'عدّله صاحبه للتو. راجعه من جديد.',
  });

export const dailyLimit = (table, limit) =>
  new Refusal(429, 'daily_limit', {
    en: `The limit is ${limit} ${table} in 24 hours. Try again later.`,
    ar: `الحد الأقصى لعدد ${table === 'photos' ? 'الصور' : 'المنشورات'} هو ${limit} خلال 24 ساعة. حاول لاحقًا.`,
  });
