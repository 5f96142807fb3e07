import { substanceKey } from './spelling.js';

/** Eye ointments and gels come in smaller tubes than this. */
const SMALLEST_SKIN_TUBE_G = 10;

const keysOf = (names) => new Set(names.split(',').map(substanceKey));

const PAINKILLERS = 'diclofenac, ibuprofen, indometacin, ketoprofen, meloxicam, naproxen, piroxicam, tenoxicam';
const ON_SKIN = keysOf(`${PAINKILLERS}, aceclofenac, aciclovir, adapalene, azelaic acid, benzoyl peroxide,
  betamethasone, calcipotriol, clobetasol, crotamiton, fluticasone, fusidic acid, gentamicin, hydroquinone,
  isotretinoin, ketoconazole, methyl salicylate, mometasone, mupirocin, permethrin, salicylic acid,
  silver sulfadiazine, terbinafine, tretinoin, urea`);
const IN_RECTUM = keysOf(`${PAINKILLERS}, aspirin, bisacodyl, cinchocaine, domperidone, glycerol,
  hyoscine butylbromide, mesalazine, metamizole, metoclopramide, paracetamol, tramadol`);
const BY_MOUTH = keysOf(`alfacalcidol, ambroxol, amoxicillin, colecalciferol, domperidone, ferrous sulfate,
  ferric hydroxide polymaltose, ibuprofen, lactulose, metoclopramide, nystatin, paracetamol, simeticone,
  sodium picosulfate`);
const IN_WATER = keysOf('acetylcysteine, diclofenac, fosfomycin, montelukast, oral rehydration salts, racecadotril');

const USUAL = {
  cream: ['topical', ON_SKIN],
  ointment: ['topical', ON_SKIN],
  gel: ['topical', ON_SKIN],
  suppository: ['rectal', IN_RECTUM],
  drops: ['oral', BY_MOUTH],
  sachet: ['oral', IN_WATER],
};

/**
 * The route of a row that states none, if a substance in it is made in that form for one route only. Else null:
 * clotrimazole cream may be vaginal, and metronidazole suppositories are of either kind.
 */
export function usualRoute({ form, size }, substances) {
  const [route, keys] = USUAL[form] ?? [];
  const mayBeForEye = (form === 'ointment' || form === 'gel') && !(size >= SMALLEST_SKIN_TUBE_G);
  return route && !mayBeForEye && substances.some(({ key }) => keys.has(key)) ? route : null;
}
