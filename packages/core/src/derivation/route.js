import { INJECTED_ROUTES } from '../composition/forms.js';
import { valuesOf } from './phrase.js';

/** A list that says "oral" for a sublingual tablet is vague, not wrong. */
const WIDER = {
  sublingual: ['oral', 'mouth'],
  mouth: ['oral'],
  transdermal: ['topical'],
  irrigation: ['topical'],
  ...Object.fromEntries(INJECTED_ROUTES.map((route) => [route, ['injected', 'infused']])),
  intraocular: ['eye', 'injected'],
  infused: ['injected'],
  injected: [],
};
const IMPLIED = {
  tablet: 'oral',
  capsule: 'oral',
  syrup: 'oral',
  lozenge: 'oral',
  gum: 'oral',
  film: 'oral',
  injection: 'injected',
  lotion: 'topical',
  shampoo: 'topical',
  soap: 'topical',
};
const SKIN_AND_OPENINGS = ['topical', 'transdermal', 'eye', 'ear', 'nose', 'rectal', 'vaginal', 'mouth', 'oral'];
const POSSIBLE = {
  tablet: ['oral', 'sublingual', 'mouth', 'vaginal'],
  capsule: ['oral', 'vaginal'],
  syrup: ['oral'],
  suppository: ['rectal', 'vaginal'],
  injection: [...INJECTED_ROUTES, 'mouth'],
  cream: SKIN_AND_OPENINGS.filter((route) => route !== 'oral'),
  ointment: SKIN_AND_OPENINGS.filter((route) => route !== 'oral'),
  drops: SKIN_AND_OPENINGS,
  lotion: ['topical'],
  shampoo: ['topical'],
};

/** The routes that the name and the columns agree on: none if they are silent, null if they disagree. */
export function statedRoutes(name, { form, route }) {
  const statements = [name, form, route].map((phrase) => [...valuesOf('route', phrase)]);
  if (route.facts.some(([, value]) => value === 'injection')) statements[2].push('injected');
  const vague = new Set(statements.flat().flatMap((stated) => WIDER[stated] ?? []));
  const [first = [], ...others] = statements
    .map((routes) => routes.filter((stated) => !vague.has(stated)))
    .map((routes) => routes.map((stated) => (stated === 'infused' ? 'intravenous' : stated)))
    .filter((routes) => routes.length > 0);
  // A vial labelled "IM/IV" is often filed under one of the two, so the name decides if one holds the other.
  const holds = (outer, inner) => inner.every((stated) => outer.includes(stated));
  return others.every((other) => holds(first, other) || holds(other, first)) ? first : null;
}

/** Several routes are joined by `+`. Undefined if nothing says, and null if what is said cannot be. */
export function routeOf(routes, form) {
  if (routes === null) return null;
  if (routes.length === 0) return IMPLIED[form];
  return routes.every((route) => POSSIBLE[form]?.includes(route) ?? true) ? [...routes].sort().join('+') : null;
}
