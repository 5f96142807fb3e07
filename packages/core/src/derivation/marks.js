import { fold } from '../text/index.js';

const anyOf = (patterns) => new RegExp(patterns.trim().split(/\s+/).join('|'));

const BIOLOGICAL = String.raw`
  insulin انسولين
  vaccine toxoid antigen virus strain serotype serogroup polysaccharide attenuated inactivated coccal coccus conjugate\b
  reassortant haemagglutinin pertus diphtheria tetanus measles mumps rubella polio hepatitis influenza meningit
  mycobacterium lysate allergen \bbcg\b cov-?2 لقاح تطعيم
  albumin globulin \bfactor\b fibrinogen thrombin plasma\b protein cog\b antitoxin antiven antiserum \bserum\b
  البومين جلوبيولين غلوبولين مصل
  mab\b cept\b ماب$
  recombinant \bhuman\b bovine porcine equine poetin poietin grastim gramostim plostim interferon leukin kinra\b
  tropin\b trophin gonadotrop parin\b ase\b botulinum glutide enatide teriparatide glatiramer actant\b pancreatin trypsin
  calcitonin hirudin aprotinin \balfa$ \bpegol\b leucel\b parvovec\b بارين`;

/** Products of these differ in ways that lists leave out: a lipid or protein carrier, a slow capsule, a gel's weight. */
const FORMULATION_MATTERS = String.raw`
  doxorubicin amphotericin paclitaxel tacrolimus c[iy]closporin hyaluron دوكسوروبيسين امفوتريسين`;

/** Names that do not say which substance, or how much of it, an amount means. */
const UNDEFINED = String.raw`
  ^(?:iron|calcium|magnesium|zinc|potassium|sodium|selenium|chromium|ferrous|ferric|fluoride)$ ^vitamin(?:.(?:b12|b|d|k))?$
  extract \bextr?\b \bherb \boils?\b \bleaf\b \bleaves?\b \broot\b \bseeds?\b \bhusks?\b \bivy\b ginko ginkgo ginseng
  cranberry garlic echinacea palmetto spirulina jelly propolis colostrum omega collagen chelated
  vitamins multivitamin minerals \bb.complex electrolytes amino.acids trace.elements emulsion formula supplement solution
  ingredients sea.?water biotic bacillus bacterium مستخلص خلاصه زيت فيتامينات`;

const MARKED = anyOf(BIOLOGICAL + FORMULATION_MATTERS + UNDEFINED);

/** The marks that a catalogue starts with. The scientific-names sheet overrides them either way. */
export const isMarked = (name) => MARKED.test(fold(name));
