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

const FILLERS = { en: String, ar: (value) => isolate(String(value)) };

/** i18next is slow enough to show in a list, so it only finds each wording, once, and the values are filled in here. */
function translatorFor(lng, ns) {
  const wordings = new Map();
  return (key, values) => {
    const count = values?.count;
    const id = count === undefined ? key : `${key} ${count}`;
    if (!wordings.has(id)) wordings.set(id, i18n.t(key, { lng, ns, count, skipInterpolation: true }));
    const wording = wordings.get(id);
    return values ? wording.replace(/{{(\w+)}}/g, (_, name) => FILLERS[lng](values[name] ?? '')) : wording;
  };
}

/** Adds a feature's strings, and returns its `useT` hook and a `t` for code outside components. */
export function registerStrings(namespace, strings) {
  const translators = {};
  for (const lng of Object.keys(FILLERS)) {
    i18n.addResourceBundle(lng, namespace, strings[lng]);
    translators[lng] = translatorFor(lng, namespace);
  }
  return {
    useT: () => translators[useUiLanguage()],
    t: (key, values) => translators[useSettings.getState().uiLanguage](key, values),
  };
}
