import { nameKey } from '../text/index.js';
import { arabic, english } from './countryNames.cjs';

/** What price lists write and the library lacks. */
const OTHER_NAMES = {
  AE: ['Emirates', 'الإمارات'],
  CH: ['Swiss'],
  GB: ['England', 'Britain', 'بريطانيا', 'إنجلترا'],
  KR: ['Korea', 'كوريا'],
  NL: ['Holland'],
  SA: ['KSA', 'Saudi', 'السعودية', 'المملكة العربية السعودية'],
  SY: ['Syria', 'سوريا', 'سورية'],
  US: ['America', 'أمريكا', 'الولايات المتحدة الأمريكية'],
  YE: ['الجمهورية اليمنية'],
};
/** Where the library's first name is not the one that people say. */
const SHORT_ENGLISH = { CN: 'China', IR: 'Iran', RU: 'Russia', SY: 'Syria', TW: 'Taiwan', US: 'United States' };

const keyOf = (name) => nameKey(name).replace(/^(?:ال|the)/, '');
const codeByText = new Map();
let codeByKey;

function codeOf(text) {
  codeByKey ??= new Map(
    [english, arabic, OTHER_NAMES].flatMap((table) =>
      Object.entries(table).flatMap(([code, names]) => [code, names].flat().map((name) => [keyOf(name), code])),
    ),
  );
  // In a list, "NA" is a missing country far more often than Namibia.
  codeByKey.delete('na');
  if (!codeByText.has(text)) codeByText.set(text, codeByKey.get(keyOf(text)));
  return codeByText.get(text);
}

/** Equal for all names of one country: its ISO code, or the folded text if it is no known country. */
export const countryKey = (text) => (text ? (codeOf(text) ?? nameKey(text)) : null);

/** Takes a country as written, or its key. */
export function countryLabel(text, language) {
  const code = text && codeOf(text);
  if (!code) return text ?? null;
  return [language === 'ar' ? arabic[code] : (SHORT_ENGLISH[code] ?? english[code])].flat()[0];
}
