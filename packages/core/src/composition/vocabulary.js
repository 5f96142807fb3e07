const named = (en, ar) => ({ en, ar });

export const ROUTES = {
  oral: named('oral', 'عن طريق الفم'),
  sublingual: named('sublingual', 'تحت اللسان'),
  mouth: named('mouth', 'للفم والحلق'),
  topical: named('topical', 'على الجلد'),
  transdermal: named('transdermal', 'عبر الجلد'),
  eye: named('eye', 'للعين'),
  ear: named('ear', 'للأذن'),
  nose: named('nasal', 'للأنف'),
  inhaled: named('inhalation', 'للاستنشاق'),
  rectal: named('rectal', 'عن طريق الشرج'),
  vaginal: named('vaginal', 'عن طريق المهبل'),
  injected: named('by injection', 'بالحقن'),
  intravenous: named('intravenous', 'في الوريد'),
  intramuscular: named('intramuscular', 'في العضل'),
  subcutaneous: named('subcutaneous', 'تحت الجلد'),
  intradermal: named('intradermal', 'داخل الأدمة'),
  intrathecal: named('spinal', 'في القناة الشوكية'),
  intraarticular: named('intra-articular', 'في المفصل'),
  intraocular: named('intraocular', 'داخل العين'),
  intratracheal: named('intratracheal', 'في القصبة الهوائية'),
  intravesical: named('intravesical', 'في المثانة'),
  intrauterine: named('intrauterine', 'داخل الرحم'),
  irrigation: named('irrigation', 'للغسل'),
  peritoneal: named('peritoneal', 'للغسيل البريتوني'),
  haemodialysis: named('haemodialysis', 'للغسيل الدموي'),
};

export const RELEASES = {
  sustained: named('sustained release', 'بطيء التحرر'),
  extended: named('extended release', 'ممتد المفعول'),
  delayed: named('gastro-resistant', 'مغلف معويًا'),
};

/** A qualifier that is missing here is an inhaler's own name. */
export const TRAITS = {
  chewable: named('chewable', 'للمضغ'),
  effervescent: named('effervescent', 'فوارة'),
  soluble: named('soluble', 'ذوابة'),
  dispersible: named('dispersible', 'قابلة للتفتت في الماء'),
  orodispersible: named('orodispersible', 'تذوب في الفم'),
  rapid: named('fast-acting', '(مفعول سريع)'),
  liposomal: named('lipid-based', '(تركيبة شحمية)'),
  micronised: named('micronised', '(جسيمات دقيقة)'),
  hyperbaric: named('hyperbaric', '(عالي الكثافة)'),
  concentrate: named('concentrated', 'مركز'),
  lacquer: named('nail', 'للأظافر'),
  viscous: named('viscous', '(لزج)'),
  sprinkle: named('sprinkle', '(تُنثر على الطعام)'),
  micellar: named('micellar', '(مذيلات مختلطة)'),
  fatty: named('fatty', 'دهني'),
  suspension: named('suspension', '(معلق)'),
  emulsion: named('emulsion', '(مستحلب)'),
  syringe: named('pre-filled syringe', 'في محقنة معبأة'),
  pen: named('pen', 'في قلم'),
  cartridge: named('cartridge', 'في خرطوشة'),
  aerosol: named('aerosol', 'مضغوطة'),
};

export const MEASURES = {
  mg: named('mg', 'ملجم'),
  mcg: named('mcg', 'مكجم'),
  g: named('g', 'جم'),
  IU: named('IU', 'وحدة'),
  mEq: named('mEq', 'ملي مكافئ'),
  mmol: named('mmol', 'ملي مول'),
  ml: named('ml', 'مل'),
  h: named('h', 'ساعة'),
  dose: named('dose', 'جرعة'),
  tablet: named('tablet', 'قرص'),
  capsule: named('capsule', 'كبسولة'),
  sachet: named('sachet', 'كيس'),
  suppository: named('suppository', 'تحميلة'),
  patch: named('patch', 'لصقة'),
  // Never "unit", which beside insulin or heparin would read as its dose.
  unit: named('piece', 'قطعة'),
};

/** The first pattern that a unit cell matches names it. */
export const CONTAINERS = [
  [/^(?:blisters?|strips?|شريط|اشرطه)$/, named('strip', 'شريط')],
  [/^(?:bottles?|زجاجه|قاروره)$/, named('bottle', 'زجاجة')],
  [/^(?:vials?|فيال)$/, named('vial', 'فيال')],
  [/^(?:amp|ampo?ules?|امبول|امبوله|امبولات)$/, named('ampoule', 'أمبولة')],
  [/^(?:tubes?|انبوب|انبوبه)$/, named('tube', 'أنبوب')],
  [/^bags?$/, named('bag', 'كيس محلول')],
  [/^(?:sachets?|كيس|اكياس)$/, named('sachet', 'كيس')],
  [/^(?:box|pack|packet|علبه|باكت)$/, named('box', 'علبة')],
  [/^(?:prefilledsyringe|pfs)$/, named('pre-filled syringe', 'محقنة معبأة')],
  [/^(?:prefilledpen|pfp|pen|قلم)$/, named('pre-filled pen', 'قلم معبأ')],
  [/^cartridges?$/, named('cartridge', 'خرطوشة')],
  [/^dropper(?:container|bottle)?$/, named('dropper bottle', 'قطارة')],
  [/^(?:tabletcontainer|jar)$/, named('jar', 'عبوة')],
  [/^(?:inhaler|pressurisedcontainer)$/, named('inhaler', 'منشقة')],
  [/^spray(?:container|pump)?$/, named('spray bottle', 'بخاخ')],
  [/^singledosecontainer$/, named('single-dose container', 'عبوة أحادية الجرعة')],
];

export const inLanguage = (names, language) => (language === 'ar' ? names.ar : names.en);
