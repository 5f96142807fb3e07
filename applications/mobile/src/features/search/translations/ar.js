import { isolate } from '@shared/translations';

export default {
  title: 'البحث',
  searchBy: 'البحث حسب',
  modes: {
    names: 'كل الأسماء',
    trade: 'الاسم التجاري',
    scientific: 'الاسم العلمي',
    agency: 'الوكيل',
    manufacturer: 'الشركة المصنّعة',
    indication: 'دواعي الاستعمال',
  },
  prompts: {
    names: 'اسم تجاري أو علمي',
    trade: 'الاسم التجاري',
    scientific: 'الاسم العلمي',
    agency: 'اسم الوكيل',
    manufacturer: 'اسم الشركة المصنّعة',
    indication: 'المرض أو العَرَض',
  },
  tooShort: 'اكتب حرفين على الأقل',
  tips: {
    sound: { title: 'اكتب الاسم كما تنطقه', text: 'تجد الاسم الإنجليزي بالحروف العربية، والعكس.' },
    narrow: { title: 'أضف التركيز أو الشكل الصيدلاني', text: 'مثال: أموكسيسيلين 250 شراب' },
    pattern: {
      title: 'حرف غير مقروء في الوصفة؟',
      text: `اكتب ؟ مكان حرف واحد، أو * مكان عدة أحرف: ${isolate('am*lin')}`,
    },
  },
  recent: 'عمليات البحث الأخيرة',
  forget: 'مسح الكل',
  similar: 'أسماء مشابهة',
  similarHint: 'لا تطابق ما كتبته. تحقّق من الاسم والتركيز والشكل.',
  noMatchesHint: 'جرّب حروفًا أقل، أو ابحث بالاسم العلمي.',
  reportMissing: 'أبلغ عن صنف غير مدرج',
  showMore: 'عرض المزيد',
};
