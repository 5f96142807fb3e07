const form = (family, measure, en, ar) => ({ family, measure, en, ar });

/** The kinds of form. `measure` is what one is priced by: the piece, the container, the dose, the ml or the g. */
export const FORMS = {
  tablet: form('tablet', 'piece', 'tablet', 'أقراص'),
  lozenge: form('tablet', 'piece', 'lozenge', 'أقراص استحلاب'),
  film: form('tablet', 'piece', 'oral film', 'شرائح فموية'),
  gum: form('tablet', 'piece', 'gum', 'قطع للمضغ'),
  capsule: form('capsule', 'piece', 'capsule', 'كبسولات'),
  sachet: form('other', 'piece', 'sachet', 'أكياس'),
  powder: form('other', 'g', 'powder', 'مسحوق'),
  syrup: form('liquid', 'ml', 'syrup', 'شراب'),
  suspension: form('liquid', 'ml', 'suspension', 'معلق'),
  solution: form('liquid', 'ml', 'solution', 'محلول'),
  emulsion: form('liquid', 'ml', 'emulsion', 'مستحلب'),
  liquid: form('liquid', 'ml', 'liquid', 'سائل'),
  mouthwash: form('liquid', 'ml', 'mouthwash', 'غسول فم'),
  drops: form('drops', 'ml', 'drops', 'قطرة'),
  spray: form('inhaled', 'dose', 'spray', 'بخاخ'),
  inhaler: form('inhaled', 'dose', 'inhaler', 'منشقة'),
  injection: form('injection', 'container', 'injection', 'حقن'),
  cream: form('topical', 'g', 'cream', 'كريم'),
  ointment: form('topical', 'g', 'ointment', 'مرهم'),
  gel: form('topical', 'g', 'gel', 'جل'),
  paste: form('topical', 'g', 'paste', 'معجون'),
  soap: form('topical', 'g', 'soap', 'صابون'),
  lotion: form('topical', 'ml', 'lotion', 'لوشن'),
  oil: form('topical', 'ml', 'oil', 'زيت'),
  foam: form('topical', 'ml', 'foam', 'رغوة'),
  shampoo: form('topical', 'ml', 'shampoo', 'شامبو'),
  wash: form('topical', 'ml', 'wash', 'غسول'),
  patch: form('topical', 'piece', 'patch', 'لصقات'),
  suppository: form('other', 'piece', 'suppository', 'تحاميل'),
  enema: form('other', 'container', 'enema', 'حقنة شرجية'),
  implant: form('other', 'piece', 'implant', 'غرسة'),
  insert: form('other', 'piece', 'insert', 'جهاز موضعي'),
};

/** `injected` is an injection whose list does not say where. */
export const INJECTED_ROUTES = [
  'injected',
  'intravenous',
  'intramuscular',
  'subcutaneous',
  'intradermal',
  'intrathecal',
  'intraarticular',
  'intraocular',
];

/** One of tablet, capsule, liquid, drops, inhaled, injection, topical and other. */
export const formFamilyOf = (product) => FORMS[product.composition?.form]?.family ?? 'other';

/** What one of a countable form is called. */
export const pieceOf = (form) =>
  ['tablet', 'capsule', 'sachet', 'suppository', 'patch'].includes(form) ? form : 'unit';
