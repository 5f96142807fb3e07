import { INJECTED_ROUTES } from '../composition/forms.js';
import { valuesOf } from './phrase.js';
import { routeOf, statedRoutes } from './route.js';

/** Forms whose descriptions may name another: "lozenge tablets", "inhalation capsules with inhaler". */
const ABSORBS = {
  lozenge: ['tablet'],
  gum: ['tablet'],
  inhaler: ['capsule', 'spray'],
  mouthwash: ['wash'],
  shampoo: ['wash'],
};
const NEEDLES = ['syringe', 'pen', 'cartridge'];
const INJECTION_CONTAINERS = ['vial', 'ampoule', ...NEEDLES];
const NEVER_LIQUID = ['tablet', 'capsule', 'lozenge', 'cream', 'ointment', 'gel', 'suppository', 'patch'];
const ONLY_FOR = {
  syringe: ['injection'],
  pen: ['injection'],
  cartridge: ['injection'],
  concentrate: ['solution'],
  soluble: ['tablet'],
  fatty: ['cream', 'ointment'],
  micellar: ['injection'],
};

const only = (values) => (values.size === 1 ? [...values][0] : null);

function formFromState(states, containers, routes, devices) {
  if (routes.length > 0 && routes.every((route) => INJECTED_ROUTES.includes(route))) return 'injection';
  if (routes.length === 0 && INJECTION_CONTAINERS.some((container) => containers.has(container))) return 'injection';
  if (routes.includes('mouth') && containers.has('cartridge')) return 'injection';
  if (routes.includes('inhaled') && (devices.size > 0 || states.has('powder'))) return 'inhaler';
  const liquids = new Set([...states].filter((state) => state !== 'powder' && state !== 'liquid'));
  if (containers.has('sachet') && (states.has('powder') || states.size === 0)) return 'sachet';
  if (liquids.size > 0) return only(liquids);
  return states.has('powder') ? 'powder' : states.has('liquid') ? 'liquid' : null;
}

function formOf(forms, states, containers, routes, devices) {
  if (forms.size === 0) return formFromState(states, containers, routes, devices);
  if (routes.includes('inhaled') && (forms.has('capsule') || forms.has('spray'))) forms.add('inhaler');
  for (const form of forms) ABSORBS[form]?.forEach((absorbed) => forms.delete(absorbed));
  const form = only(forms);
  if (form === 'syrup' && (states.has('suspension') || states.has('powder'))) return 'suspension';
  return form;
}

/** "Brand suspension" filed as a tablet is a disagreement, though "tablet for suspension" in one cell is none. */
function contradictsState(form, phrase) {
  if (!NEVER_LIQUID.includes(form) || valuesOf('form', phrase).size > 0) return false;
  return [...valuesOf('state', phrase)].some((state) => state !== 'oil' && state !== 'liquid');
}

function releaseOf(releases) {
  // Lists file every slow release under "extended", so the narrower word decides.
  if (releases.has('sustained')) releases.delete('extended');
  // "Release" after a word that is not known, or "OD", says that it is special but not how.
  if (releases.delete('unnamed') && releases.size === 0) return null;
  const release = releases.size === 0 ? 'immediate' : only(releases);
  return release === 'immediate' ? 'ordinary' : release;
}

function traitsOf(form, stated, states, devices) {
  const traits = [...stated].filter((trait) => ONLY_FOR[trait]?.includes(form) ?? true);
  if (form === 'injection' || form === 'drops') traits.push(...['suspension', 'emulsion'].filter((s) => states.has(s)));
  if (form === 'tablet' && (states.has('solution') || states.has('suspension'))) traits.push('soluble');
  // A maker's own device is narrower than "aerosol".
  if (form === 'inhaler') traits.push(...[...devices].filter((device) => device !== 'aerosol' || devices.size === 1));
  return traits.length > 0 ? [...new Set(traits)].sort() : null;
}

/** What comes with a solvent and is not called a liquid is a powder. */
function stateOf(states, stated, extras) {
  if (states.has('powder')) return 'powder';
  if (states.size > 0 || stated.has('concentrate')) return 'liquid';
  return extras.has('solvent') ? 'powder' : null;
}

/** The kind of form, route, release and further qualifiers. What the name and the columns disagree on is null. */
export function readPresentation(name, columns) {
  const { form: formColumn, unit, pack } = columns;
  const routes = statedRoutes(name, columns);
  const states = valuesOf('state', name, formColumn);
  const devices = valuesOf('device', name, formColumn, unit);
  const forms = valuesOf('form', name, formColumn);
  if (forms.size === 0 && states.size === 0) valuesOf('form', unit, pack).forEach((form) => forms.add(form));
  const containers = valuesOf('container', name, formColumn, unit, pack);
  const stated = valuesOf('trait', name, formColumn, unit);
  const extras = valuesOf('with', name, formColumn, pack);
  const found = formOf(forms, states, containers, routes ?? [], devices);
  const form = contradictsState(found, name) || contradictsState(found, formColumn) ? null : found;
  return {
    form,
    route: routeOf(routes, form),
    release: releaseOf(valuesOf('release', name, formColumn)),
    traits: traitsOf(form, stated, states, devices),
    state: stateOf(states, stated, extras),
    mixed: extras.has('otherStrengths'),
    containers,
  };
}
