import { hasArabic } from '../text/index.js';

/** Worst first. A record without a rating may be of any severity, so it stands above those known to be minor. */
export const SEVERITIES = ['major', 'moderate', 'unrated', 'minor'];

export const SAME_NAME_TWICE = {
  en: 'Choose two different scientific names.',
  ar: 'اختر اسمين علميين مختلفين.',
};

const worstFirst = (a, b) => SEVERITIES.indexOf(a.severity) - SEVERITIES.indexOf(b.severity) || a.id - b.id;

/**
 * Every one of `records` (a list or a table) that joins two scientific names, whichever way round, worst first.
 * A visit checks few pairs, and a scan costs less than building an index would.
 */
export function interactionsBetween(records, a, b) {
  const found = [];
  records.forEach((record) => {
    const { scientificA, scientificB } = record;
    if ((scientificA === a && scientificB === b) || (scientificA === b && scientificB === a)) found.push(record);
  });
  return found.sort(worstFirst);
}

/** A description may hold both languages, as `English | Arabic`. Any other is shown whole. */
export function descriptionIn({ description }, language) {
  const parts = description?.split('|') ?? [];
  const inLanguage = parts.filter((part) => part.trim() !== '' && hasArabic(part) === (language === 'ar'));
  return parts.length === 2 && inLanguage.length === 1 ? inLanguage[0].trim() : description;
}
