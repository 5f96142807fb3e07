import { hasArabic } from '../text/index.js';

/** The same keys under the English and the Arabic layout. The key `b` types two letters, لا. */
const ENGLISH = "`qwertyuiop[]asdfghjkl;'zxcvnm,./";
const ARABIC = 'ذضصثقفغعهخحجدشسيبلاتنمكطئءؤرىةوزظ';

const retype = (text, from, to) => Array.from(text, (key) => to[from.indexOf(key)] ?? key).join('');

/** What the same keys would have typed under the other layout. */
export function inOtherLayout(text) {
  if (hasArabic(text)) return retype(text.replace(/لا/g, 'b'), ARABIC, ENGLISH);
  const keys = text.replace(/H(?=[^A-Z])/g, 'أ').toLowerCase();
  return retype(keys, ENGLISH, ARABIC)
    .replace(/b/g, 'لا')
    .replace(/(\d)ز(?=\d)/g, '$1.');
}
