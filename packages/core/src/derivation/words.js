import { wordTable } from './tables.js';

/**
 * What the words of a trade name or a column say, as `topic:value`. Neighbouring words are also looked up joined, so
 * `iv` covers "I.V." and `softgel` covers "soft gel". A `state` is what a product is made as, which names its form only
 * where no word does: a solution may be an injection or drops.
 */
const FACTS = wordTable({
  'form:tablet': `tab tabs tablet tablets tables tabl tb tbl caplet caplets cablet fct fctab fctabs lactab lactabs sctab sctabs sctablets
    filmtab filmtabs dragee dragees pill pills قرص أقراص حبوب مضغوطات`,
  'form:capsule': `cap caps capsule capsules capsul softgel softgels softgelcaps softgelcapsules gelcap gelcaps softcap
    softcaps كبسول كبسولة كبسولات كبسوله محافظ`,
  'form:capsule release:sustained': 'spansule spansules depocaps',
  'form:tablet release:sustained': 'repetabs durules',
  'form:tablet release:delayed': 'entab entabs entablets',
  'form:tablet trait:orodispersible': 'odt',
  'form:lozenge': 'lozenge lozenges loz pastille pastilles استحلاب مص',
  'form:film': 'films odf oralfilm orodispersiblefilm dissolvingfilm disintegratingfilm sublingualfilm',
  'form:gum': 'gummy gummies chewinggum chews علكة',
  'form:syrup': 'syrup syrups syp syrp syurp sypup elixir linctus شراب',
  'form:syrup state:powder': 'drysyrup drysyp شرابجاف',
  'form:drops': 'drop drops dps قطرة قطرات نقط قطارة',
  'form:spray': 'spray sprays بخاخ رذاذ سبراي',
  'form:inhaler route:inhaled': 'inhaler inhalers منشقة',
  'form:inhaler route:inhaled device:aerosol': 'mdi metereddoseinhaler pressurisedinhalation',
  'form:injection': 'injection injections inj injectable حقن حقنة إبر إبرة',
  'form:injection route:infused': 'infusion infusions inf infu drip تسريب',
  'form:cream': 'cream creams crm كريم',
  'form:cream trait:fatty': 'lipocream fattycream',
  'form:ointment': 'ointment ointments ointement oint مرهم',
  'form:gel': 'gel jelly جل جيل هلام',
  'form:gel trait:emulsion': 'emulgel cremogel creamagel ايمولجل',
  'form:lotion': 'lotion لوشن',
  'form:paste': 'paste toothpaste orabase معجون',
  'form:foam': 'foam رغوة',
  'form:shampoo': 'shampoo شامبو',
  'form:soap': 'soap صابون',
  'form:wash': 'wash cleanser douche douch scrub غسول',
  'form:mouthwash route:mouth': 'mouthwash gargle oralrinse غسولفم غسولللفم مضمضة غرغرة',
  'form:suppository': 'supp supps suppos suppository suppositories suppositores تحاميل تحميلة لبوس أقماع',
  'form:suppository route:vaginal': 'pessary pessaries ovule ovules بويضات',
  'form:enema route:rectal': 'enema enemas حقنةشرجية',
  'form:patch': 'patch patches plaster plasters tts لصقة لصقات لاصقة',
  'form:implant': 'implant implants غرسة',
  'form:insert': 'ring iud deliverysystem intrauterinedevice لولب',

  'state:solution': 'solution solutions sol soln solu solutn solutin محلول',
  'state:solution route:irrigation': 'irrigation irrigant irrig',
  'state:liquid': 'liquid سائل',
  'state:suspension': 'suspension susp suspention معلق',
  'state:emulsion': 'emulsion مستحلب',
  'state:oil': 'oil زيت',
  'state:powder': `powder pd pwd pow pdr lyophilisate lyophilized lyophilised lyoph lyop granules granule gran granul
    بودرة باودر مسحوق حبيبات`,

  'container:vial': 'vial flacon فيال',
  'container:vial container:several': 'vials فيالات',
  'container:ampoule': 'amp amps ampoule ampoules ampule ampules أمبول أمبولة أمبولات',
  'container:syringe trait:syringe': 'syringe syringes syring pfs سرنجة محقنة',
  'container:pen trait:pen': 'pen pens pfp flexpen flextouch solostar kwikpen autoinjector قلم أقلام',
  'container:cartridge trait:cartridge': 'cartridge cartridges penfill penfills carpule carpules خرطوشة',
  'container:sachet': 'sachet sachets sach sticks أكياس كيس ظرف أظرف مغلفات',
  'container:strip': 'strip strips blister blisters شريط أشرطة شرائط باكت',
  'container:bottle': 'bottle bottles زجاجة قارورة قنينة',
  'container:tube': 'tube tubes أنبوب أنبوبة تيوب',
  'container:bag': 'bag bags',
  'container:box': 'box boxes pack packs packet علبة علب عبوة كرتون',
  'container:piece': 'piece pieces pcs sdu unidose unidoses monodose monodoses حبة قطعة',

  'with:solvent': 'solvent solvents diluent wfi مذيب',
  'with:otherStrengths': `starter initiation titration biphasic triphasic multiphasic sequential combipack combikit
    ثلاثيالمراحل ثلاثيةالمراحل ثلاثيةالأطوار`,

  'route:oral': 'oral orally drinkable فم فموي فموية شرب',
  'route:sublingual': 'sublingual sl تحتاللسان',
  'route:mouth': 'mouth buccal oromucosal dental gingival throat',
  'route:topical': 'topical top cutaneous epicutaneous skin scalp dermal موضعي موضعية جلد جلدي',
  'route:transdermal': 'transdermal عبرالجلد',
  'route:eye': 'eye eyes ophthalmic opthalmic ophthamic ophth opth oph ocular ophtiole عين عيون عيني عينية',
  'route:ear': 'ear otic auricular أذن أذنية',
  'route:nose': 'nasal nose intranasal أنف أنفي أنفية',
  'route:inhaled': `inhalation inh inhal inhaled nebuliser nebulizer nebules nebulisation nebulization respirator
    respules استنشاق تبخير`,
  'route:rectal': 'rectal شرجي شرجية شرج',
  'route:vaginal': 'vaginal vag gyno gyn مهبلي مهبلية مهبل',
  'route:injected': 'parenteral',
  'route:intravenous': 'iv intravenous وريد وريدي وريدية',
  'route:intramuscular': 'im intramuscular عضل عضلي عضلية',
  'route:subcutaneous': 'sc subcutaneous تحتالجلد',
  'route:intradermal': 'intradermal',
  'route:intrathecal': 'intrathecal spinal epidural',
  'route:intraarticular': 'intraarticular periarticular',
  'route:intraocular': 'intravitreal intraocular',
  'route:intratracheal': 'intratracheal intrapulmonary',
  'route:intravesical': 'intravesical',
  'route:intrauterine': 'intrauterine',
  'route:peritoneal': 'intraperitoneal peritoneal',
  'route:haemodialysis': 'hemodialysis haemodialysis',

  'release:sustained': 'sr retard slow sustained sustain sust ريتارد اسار',
  'release:extended': `xr xl er cr mr la pr cd tr lp xc ocas hbs mmx oros zok gits extended extrel prolonged prol modified controlled contrel chrono
    continus depo depot lar longacting timerelease timedrelease ممتد ممتدة مديد مديدة طويلالمفعول طويلةالمفعول اكسار اكسال`,
  'release:delayed':
    'ec dr mups enteric gast gastro gastroresistant delayed del dela معوي معوية معويا مقاوم مقاومة منالمعدة',

  'release:unnamed': 'od protect supra',
  'release:immediate': 'immediate',

  'trait:chewable': 'chewable chew chewing مضغ',
  'trait:effervescent': 'effervescent eff efferv فوار فوارة',
  'trait:soluble': 'soluble ذوابة ذوبان',
  'trait:dispersible': 'dispersible dispersable disp dis dt',
  'trait:orodispersible': `orodispersible orodispersable orodisp oro orodissolvable disintegrating disinteg disint melt
    melting velotab quicklet orallydispersible orallydis orallydisp
    سريعةالذوبان تذوببالفم`,
  // Lists write these for tablets that melt in the mouth and for those that go into water.
  'trait:dispersible release:unnamed': 'oraldis oraldisp oraldispersible',
  'trait:rapid': 'rapid fast actifast quick express instant instants',
  'trait:liposomal': 'liposomal liposome liposomes pegylated lipid ليبوزومال',
  'trait:micronised': 'micronized micronised micro nano lidose neoral microemulsion',
  'trait:fatty': 'fatty دهني',
  'trait:micellar': 'mm micellar micelles',
  'trait:hyperbaric': 'heavy hyperbaric',
  'trait:concentrate': 'concentrate conc مركز',
  'trait:lacquer': 'lacquer nail',
  'trait:viscous': 'viscous liquigel',
  'trait:sprinkle': 'sprinkle sprinkles',
  'device:aerosol': 'evohaler hfa cfc aerosol pressurised pressurized',
  'device:diskus': 'diskus accuhaler',
  'device:turbuhaler': 'turbuhaler turbohaler',

  // Phrases in which a word above means something else.
  'none:': 'ds rubbercap eurocap flipcap pharmaceuticalsolution oilfree',
});

const MEANINGS = new Map(
  [...new Set(FACTS.values())].map((facts) => [facts, facts.split(' ').map((f) => f.split(':'))]),
);

/** Each known word's facts, as `[topic, value]` pairs. */
export const WORDS = new Map([...FACTS].map(([word, facts]) => [word, MEANINGS.get(facts)]));

/** How the words begin, so that joining stops early. */
export const OPENINGS = new Set([...WORDS.keys()].flatMap((word) => [...word].map((_, end) => word.slice(0, end))));

/** Qualifiers are often misspelt, and one that is missed makes a false equivalent, so these go by their stems. */
const STEMS = Object.entries({
  'trait:orodispersible': /^(?:orodi|orode|dis[ie]nt)/,
  'trait:dispersible': /^disper/,
  'trait:effervescent': /^eff?erv/,
  'trait:chewable': /^chew/,
  'release:delayed': /^(?:ente?ric|gastr?o?res|delay)/,
  'release:sustained': /^susta/,
  'release:extended': /^(?:prolon|extend|modif)/,
  'release:unnamed': /^(?:rel|released?)$/,
  'route:sublingual': /^subl/,
  'route:eye': /^o(?:ph?th?al|phth)/,
  'route:vaginal': /^vagin/,
  'route:inhaled': /^(?:nebul|inhalat|respirat)/,
  'form:ointment': /^oint/,
  'form:suppository': /^su+pp?osit/,
  'state:suspension': /^susp/,
}).map(([fact, stem]) => [stem, [fact.split(':')]]);

/** Makers name their own inhalers, and each name is another device. */
const DEVICE = /(?:haler|air)$|^(?:ellipta|respimate?|spiromax|forspiro|aerolizer|novolizer|rotacaps?|breathe?)$/;

const ANY_STEM = new RegExp([...STEMS.map(([stem]) => stem.source), DEVICE.source].join('|'));

/** The facts of a word that the table lacks, or null. */
export function factsByStem(word) {
  if (!ANY_STEM.test(word)) return null;
  return STEMS.find(([stem]) => stem.test(word))?.[1] ?? [['device', word]];
}
