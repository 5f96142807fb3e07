import { nameKey } from '../text/index.js';
import { FORMS, pieceOf } from './forms.js';
import { CONTAINERS, inLanguage, MEASURES, RELEASES, ROUTES, TRAITS } from './vocabulary.js';

/** Routes that pharmacists say as part of the form: eye drops, vaginal cream. */
const NAMING_ROUTES = ['eye', 'ear', 'ear+eye', 'nose', 'vaginal', 'sublingual', 'inhaled'];
const ENGLISH_PLURALS = { suppository: 'suppositories', patch: 'patches' };
const ARABIC_PLURALS = { dose: 'جرعات', unit: 'قطع' };

const capitalised = (text) => text[0].toUpperCase() + text.slice(1);
const routeNames = (route, language) => route.split('+').map((each) => inLanguage(ROUTES[each], language));
const namingRoute = ({ form, route }) => (form !== 'inhaler' && NAMING_ROUTES.includes(route) ? route : null);

/** A key for the kind of form with its qualifiers. Products with one key have one `formLabel`. */
export function formKindOf({ composition }) {
  if (!composition?.form) return null;
  return [...(composition.traits ?? []), namingRoute(composition), composition.form].filter(Boolean).join(' ');
}

export function formLabel({ composition, form: written }, language) {
  if (!composition?.form) return written ?? null;
  const route = namingRoute(composition);
  const form = inLanguage(FORMS[composition.form], language);
  const traits = (composition.traits ?? []).map((trait) =>
    TRAITS[trait] ? inLanguage(TRAITS[trait], language) : capitalised(trait),
  );
  const routes = route ? [routeNames(route, language).join('/')] : [];
  return language === 'ar'
    ? [form, ...routes, ...traits].join(' ')
    : capitalised([...traits, ...routes, form].join(' '));
}

export const routeLabel = ({ composition, route }, language) =>
  composition?.route ? capitalised(routeNames(composition.route, language).join(' / ')) : (route ?? null);

/** Null for ordinary release, which nobody says. */
export function releaseLabel({ composition }, language) {
  const names = RELEASES[composition?.release];
  return names ? capitalised(inLanguage(names, language)) : null;
}

export function unitLabel({ unit }, language) {
  const names = unit && CONTAINERS.find(([pattern]) => pattern.test(nameKey(unit)))?.[1];
  return names ? capitalised(inLanguage(names, language)) : (unit ?? null);
}

/** The name of a unit price's `per`. */
export const perLabel = (per, language) => inLanguage(MEASURES[per], language);

function counted(count, measure, language) {
  const one = perLabel(measure, language);
  if (measure === 'ml' || measure === 'g' || count === 1) return `${count} ${one}`;
  if (language !== 'ar') return `${count} ${ENGLISH_PLURALS[measure] ?? `${one}s`}`;
  // Arabic uses the plural from three to ten, and the singular above.
  return `${count} ${count % 100 >= 3 && count % 100 <= 10 ? (ARABIC_PLURALS[measure] ?? FORMS[measure].ar) : one}`;
}

/** "30 tablets", "100 ml" or "5 × 2 ml". */
export function packLabel({ composition, pack, size: writtenSize }, language) {
  const { form, count, size, sizeUnit } = composition ?? {};
  const measure = FORMS[form]?.measure;
  if (count && size && measure !== 'piece') return (count > 1 ? `${count} × ` : '') + counted(size, sizeUnit, language);
  if (count && (measure === 'piece' || measure === 'container')) return counted(count, pieceOf(form), language);
  const written = [pack ?? count, parseFloat(writtenSize) === 0 ? null : writtenSize].filter(Boolean).join(' × ');
  return written || (size ? counted(size, sizeUnit, language) : null);
}
