export default {
  title: 'الإعدادات',
  uiLanguage: 'لغة التطبيق',
  nameLanguage: 'لغة أسماء الأدوية',
  signOut: 'تسجيل الخروج',
};
