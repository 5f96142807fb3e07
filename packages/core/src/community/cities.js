import { nameKey } from '../text/index.js';

/** The governorates' capitals and the larger towns, the main cities first. */
export const CITIES = Object.entries({
  "Sana'a": 'صنعاء',
  Aden: 'عدن',
  Taiz: 'تعز',
  'Al Hudaydah': 'الحديدة',
  Ibb: 'إب',
  Mukalla: 'المكلا',
  Marib: 'مأرب',
  Dhamar: 'ذمار',
  Amran: 'عمران',
  Seiyun: 'سيئون',
  "Sa'dah": 'صعدة',
  Hajjah: 'حجة',
  'Al Bayda': 'البيضاء',
  Ataq: 'عتق',
  Dhale: 'الضالع',
  'Al Hawtah': 'الحوطة',
  Zinjibar: 'زنجبار',
  'Al Mahwit': 'المحويت',
  'Al Ghaydah': 'الغيضة',
  'Al Hazm': 'الحزم',
  'Al Jabin': 'الجبين',
  Hadibu: 'حديبو',
  'Ash Shihr': 'الشحر',
  Tarim: 'تريم',
  Bajil: 'باجل',
  Zabid: 'زبيد',
  'Bayt al-Faqih': 'بيت الفقيه',
  Yarim: 'يريم',
  "Rada'a": 'رداع',
  Mocha: 'المخا',
}).map(([en, ar]) => ({ en, ar }));

const BY_NAME = new Map(CITIES.flatMap((city) => [city.en, city.ar].map((name) => [nameKey(name), city])));

/** A listed city's name in `language`, and any other as written. */
export const cityLabel = (written, language) => BY_NAME.get(nameKey(written))?.[language] ?? written;

/** Equal for one city in either language. */
export const cityKey = (written) => nameKey(cityLabel(written, 'en'));
