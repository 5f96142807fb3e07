import { fold } from '../text/index.js';

const anyOf = (patterns) => new RegExp(patterns.trim().split(/\s+/).join('|'));

const BIOLOGICAL = anyOf(String.raw`
  insulin انسولين
  vaccin toxoid antigen virus viral strain serotype serogroup polysaccharide attenuated inactivated coccal coccus
  haemagglutinin pertussis \bbcg\b لقاح تطعيم
  albumin globulin \bfactor\b fibrinogen thrombin plasma\b cog\b antitoxin antivenom antiserum \bserum\b
  البومين جلوبيولين غلوبولين مصل
  mab\b cept\b ماب$
  recombinant \bhuman\b poetin poietin grastim gramostim plostim interferon interleukin leukin\b kinra\b somatropin
  tropin(?!e) trophin gonadotrop parin\b teplase kinase\b ase\b botulinum glutide teriparatide glatiramer actant\b
  pancreatin trypsin \balfa$ \bpegol\b هيبارين
  doxorubicin amphotericin دوكسوروبيسين امفوتريسين`);

/** Names that do not say which substance, or how much of it, an amount means. */
const UNDEFINED = anyOf(String.raw`
  ^(?:iron|calcium|magnesium|zinc|potassium|sodium|selenium|chromium|ferrous|ferric)$
  extract \bext\b \bherb \boils?\b \bleaf\b \bleaves\b \broot\b \bseeds?\b omega collagen
  vitamins multivitamin minerals \bb.complex electrolytes amino.acids formula probiotic bacillus`);

/** The marks that a catalogue starts with. The scientific-names sheet overrides them either way. */
export const isMarked = (name) => BIOLOGICAL.test(fold(name)) || UNDEFINED.test(fold(name));
