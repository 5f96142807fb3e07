export const AGENT_WORDINGS = `agency, agent name, agency name, main agent, first agent, local agent, الوكيل, الوكالة,
  اسم الوكيل, اسم الوكالة, الوكيل المحلي, الوكيل الرئيسي, الوكيل المعتمد, الشركة الوكيلة`;

export const SCIENTIFIC_NAME_WORDINGS = `generic name, active ingredient, active ingredients, active substance,
  active substances, ingredient, ingredients, sci name, inn, composition, molecule,
  substance, الاسم العلمي, المادة الفعالة, المواد الفعالة, التركيب, التركيبة, التركيب العلمي, المكونات`;

const NOT_THE_FIRST =
  '2, 3, 2nd, 3rd, second, secondary, third, other, old, previous, former, الثاني, الثالث, السابق, القديم';
const ABOUT_A_COMPANY =
  'code, id, no, number, phone, tel, address, city, country, price, كود, رقم, رمز, هاتف, عنوان, بلد, سعر';

/** In the order of export's columns. */
export const fields = {
  code: {
    header: 'Code',
    type: 'code',
    unique: true,
    wordings: `item code, product code, drug code, item no, item number, product no, product number, item id, product id,
      sku, الكود, الرمز, كود الصنف, رقم الصنف, رمز الصنف, كود المنتج, رقم المنتج, رمز المنتج, كود الدواء, رمز الدواء`,
    vague: `registration number, registration no, register number, register no, reg no, reg number, registration,
      registration code, barcode, gtin, رقم التسجيل, رقم الترخيص, الباركود`,
    unless: 'atc, agent, agency, supplier, manufacturer, company, batch, lot, group, وكيل, مورد, شركة, تشغيلة',
  },
  tradeName: {
    header: 'Trade name',
    arabic: 'tradeNameAr',
    wordings: `brand name, commercial name, product name, item name, drug name, medicine name, proprietary name,
      الاسم التجاري, اسم الصنف, اسم الدواء, اسم المنتج, اسم المستحضر, اسم العلاج, اسم الصنف التجاري`,
    vague: `name, brand, product, item, drug, medicine, medication, item description, product description,
      الاسم, الصنف, الدواء, المنتج, المستحضر, العلاج, البيان`,
    unless: `${NOT_THE_FIRST}, a, b, 1, scientific, generic, العلمي, code, list, قائمة`,
  },
  tradeNameAr: { header: 'Trade name Arabic' },
  // Accounting programs head the name so. Beside a name, it is something else.
  description: { vague: 'description, الوصف', without: ['tradeName'] },
  scientificName: {
    header: 'Scientific name',
    arabic: 'scientificNameAr',
    wordings: SCIENTIFIC_NAME_WORDINGS,
    vague: 'generic, scientific, العلمي',
    unless: 'a, b, 1, 2, code, id, strength, inactive, غير, تركيز',
  },
  scientificNameAr: { header: 'Scientific name Arabic' },
  strength: {
    header: 'Strength',
    wordings: 'concentration, conc, potency, التركيز, العيار, القوة',
    vague: 'dosage',
    unless: 'unit, وحدة',
  },
  strengthUnit: { wordings: 'strength unit, concentration unit, وحدة التركيز', beside: ['strength'] },
  form: {
    header: 'Form',
    wordings:
      'dosage form, dose form, pharmaceutical form, drug form, الشكل, الشكل الصيدلاني, الشكل الصيدلي, الشكل الدوائي',
    vague: 'formulation',
    unless: 'code, id',
  },
  route: { header: 'Route', wordings: 'administration route, طريقة الإعطاء, طريق الإعطاء', unless: 'code, id' },
  unit: {
    header: 'Unit',
    wordings: 'package type, pack type, packaging type, container, الوحدة, نوع العبوة',
    vague: 'package types, uom, sales unit, unit of measure, وحدة البيع, وحدة القياس',
  },
  pack: {
    header: 'Pack',
    wordings: 'pack size, package size, packing, packaging, package, units per pack, العبوة, التعبئة, حجم العبوة',
    vague: 'presentation, pack qty, pack quantity, عدد الوحدات',
  },
  size: { header: 'Size', wordings: 'volume, container size, الحجم, السعة' },
  sizeUnit: { wordings: 'size unit, volume unit, وحدة الحجم', beside: ['size'] },
  agent: {
    header: 'Agent',
    arabic: 'agentAr',
    wordings: AGENT_WORDINGS,
    vague: 'distributor, importer, supplier, الموزع, المستورد, المورد',
    unless: `${NOT_THE_FIRST}, ${ABOUT_A_COMPANY}, active`,
  },
  agentAr: {},
  manufacturer: {
    header: 'Manufacturer',
    arabic: 'manufacturerAr',
    wordings: `manufacturer name, manufacture name, manufacture, manufacturing company, manufactured by, made by,
      manufacturing co, maker, mfr, mfg,
      producer, الشركة المصنعة, الشركة المنتجة, الشركة الصانعة, اسم الشركة المصنعة, المصنع, اسم المصنع, الجهة المصنعة`,
    vague: 'company, company name, factory, الشركة, اسم الشركة',
    unless: `${NOT_THE_FIRST}, ${ABOUT_A_COMPANY}, package, date, تاريخ`,
  },
  manufacturerAr: {},
  country: {
    header: 'Country',
    wordings: `manufacture country, manufacturer country, manufacturing country, production country, origin country, origin,
      made in, بلد المنشأ, المنشأ, بلد الصنع, بلد التصنيع, بلد الإنتاج, الدولة المصنعة, البلد المصنع, دولة المنشأ, البلد, الدولة`,
    unless: `${NOT_THE_FIRST}, marketing, responsible, holder, agent, المسوقة, التسويق, الوكيل`,
  },
  price: {
    header: 'Price',
    type: 'price',
    wordings: `public price, retail price, selling price, sale price, sales price, consumer price, new price, current price,
      السعر, سعر الجمهور, السعر للجمهور, سعر البيع, سعر البيع للجمهور, سعر المستهلك, سعر التجزئة, السعر الجديد, السعر الحالي`,
    vague: 'unit price, pack price, list price, سعر الوحدة, سعر العبوة, الثمن',
    unless: `${NOT_THE_FIRST}, date, updated, change, difference, list, total, %, cost, purchase,
      تاريخ, فرق, نسبة, إجمالي, قائمة, التكلفة, الشراء`,
  },
  priceDate: {
    header: 'Price date',
    type: 'day',
    wordings: `price updated, price updated at, price update date, effective date, pricing date, list date,
      تاريخ السعر, تاريخ التسعير, تاريخ التسعيرة, تاريخ تحديث السعر, تاريخ السريان`,
    vague: `date, as of, updated, updated at, last updated, last update, update date, التاريخ, تاريخ التحديث, آخر تحديث,
      تاريخ آخر تحديث`,
  },
  leaflet: {
    header: 'Leaflet',
    type: 'longText',
    wordings: 'leaflet text, package insert, النشرة, نص النشرة, النشرة الداخلية, النشرة الدوائية, النشرة الطبية',
  },
  leafletSection: {
    type: 'longText',
    many: true,
    without: ['leaflet'],
    wordings: `uses, indications, contraindications, precautions, warnings, side effects, drug interactions, how to use,
      الاستخدامات, الاستعمالات, دواعي الاستعمال, دواعي الاستخدام, موانع الاستخدام, موانع الاستعمال, احتياطات الاستخدام,
      الاحتياطات, التحذيرات, الآثار الجانبية, الأعراض الجانبية, التداخلات الدوائية, التدخلات الدوائية, كيفية الاستخدام`,
  },
  // Registers list this alone, and it would pass for a whole leaflet.
  storage: {
    type: 'longText',
    many: true,
    wordings: 'storage conditions, ظروف التخزين',
    beside: ['leafletSection'],
    without: ['leaflet'],
  },
  active: {
    header: 'Active',
    type: 'status',
    many: true,
    wordings: `status, is active, authorization status, authorisation status, marketing status, registration status,
      product status, item status, الحالة, حالة التسجيل, حالة الصنف, حالة المنتج, حالة الدواء, الوضع, نشط, فعال`,
  },
  discontinued: { type: 'yesNo', wordings: 'discontinued, inactive, suspended, withdrawn, cancelled, موقوف, ملغي' },
  modified: { header: 'Product modified', type: 'day' },
  codeScope: { header: 'Code issued by' },
};
