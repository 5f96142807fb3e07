import 'intl-pluralrules';
import { hasArabic } from '@drug-directory/core/text';
import { useSettings, useUiLanguage } from '@shared/settings';
import { createInstance } from 'i18next';

const KEEPS_ITS_ORDER = /^[\d,.]*$/;

/** Keeps a Latin name, a strength or a phone number in its own order inside Arabic text. For display only. */
export const isolate = (text) => (hasArabic(text) || KEEPS_ITS_ORDER.test(text) ? text : `\u2066${text}\u2069`);

/** Joins the parts that are known. In Arabic each Latin part keeps its own order. */
export const joined = (parts, language, separator = ' · ') =>
  parts
    .filter(Boolean)
    .map((part) => (language === 'ar' ? isolate(part) : part))
    .join(separator);

const i18n = createInstance();
i18n.init({ resources: {}, initAsync: false, fallbackLng: 'en', fallbackNS: 'common', showSupportNotice: false });

const INTERPOLATION = { en: { escapeValue: false }, ar: { escapeValue: true, escape: isolate } };

function translatorFor(lng, ns) {
  const translate = (key, values) => i18n.t(key, { ...values, lng, ns, interpolation: INTERPOLATION[lng] });
  // Looking a string up is slow enough to show in a list, and one without values never changes.
  const fixed = new Map();
  return (key, values) => {
    if (values) return translate(key, values);
    if (!fixed.has(key)) fixed.set(key, translate(key));
    return fixed.get(key);
  };
}

/** Adds a feature's strings, and returns its `useT` hook and a `t` for code outside components. */
export function registerStrings(namespace, strings) {
  const translators = {};
  for (const lng of Object.keys(INTERPOLATION)) {
    i18n.addResourceBundle(lng, namespace, strings[lng]);
    translators[lng] = translatorFor(lng, namespace);
  }
  return {
    useT: () => translators[useUiLanguage()],
    t: (key, values) => translators[useSettings.getState().uiLanguage](key, values),
  };
}
