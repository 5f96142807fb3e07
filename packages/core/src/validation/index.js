function letters(count) {
  if (count === 2) return 'حرفين';
  const rest = count % 100;
  return `${count} ${rest < 3 ? 'حرف' : rest <= 10 ? 'أحرف' : 'حرفًا'}`;
}

const TEXTS = {
  en: {
    required: 'This is required.',
    invalid: 'This is not valid.',
    unknownFields: (fields) => `Not accepted: ${fields}.`,
    string: { atLeast: (n) => `Enter at least ${n} characters.`, atMost: (n) => `Enter at most ${n} characters.` },
    number: {
      atLeast: (n) => `Enter ${n} or more.`,
      atMost: (n) => `Enter ${n} or less.`,
      above: (n) => `Enter more than ${n}.`,
    },
    array: { atLeast: (n) => `Add at least ${n}.`, atMost: (n) => `Add at most ${n}.` },
  },
  ar: {
    required: 'هذا الحقل مطلوب.',
    invalid: 'القيمة غير صحيحة.',
    unknownFields: (fields) => `حقول غير مقبولة: ${fields}.`,
    string: { atLeast: (n) => `اكتب ${letters(n)} على الأقل.`, atMost: (n) => `اكتب ${letters(n)} على الأكثر.` },
    number: {
      atLeast: (n) => `أدخل ${n} أو أكثر.`,
      atMost: (n) => `أدخل ${n} أو أقل.`,
      above: (n) => `أدخل قيمة أكبر من ${n}.`,
    },
    array: { atLeast: (n) => `أقل عدد مسموح ${n}.`, atMost: (n) => `أكبر عدد مسموح ${n}.` },
  },
};

/** Options for zod's `refine` that word its failure in both languages. */
export const worded = (messages) => ({ params: { messages } });

/** A zod issue in plain words, for a form and for the server's answer alike. */
export function describeIssue(issue, language) {
  const texts = TEXTS[language];
  const limits = texts[issue.origin] ?? texts.number;
  if (issue.params?.messages) return issue.params.messages[language];
  if (issue.code === 'unrecognized_keys') return texts.unknownFields(issue.keys.join(', '));
  if (issue.code === 'too_big') return limits.atMost(issue.maximum);
  if (issue.code !== 'too_small')
    return / received (undefined|null)$/.test(issue.message) ? texts.required : texts.invalid;
  if (issue.origin === 'string' && issue.minimum === 1) return texts.required;
  return issue.inclusive === false ? texts.number.above(issue.minimum) : limits.atLeast(issue.minimum);
}
