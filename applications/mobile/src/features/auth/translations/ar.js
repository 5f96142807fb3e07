export default {
  signUp: 'إنشاء حساب',
  login: 'رقم الهاتف أو البريد الإلكتروني',
  password: 'كلمة المرور',
  displayName: 'اسمك',
  displayNameHint: 'يظهر بجانب ما تنشره.',
  toSignUp: 'ليس لديك حساب؟ أنشئ حسابًا',
  toSignIn: 'لديّ حساب',
  forgotten: 'نسيت كلمة المرور؟ تواصل معنا من الإعدادات ليعيد المشرف تعيينها.',
  signedIn: 'تم تسجيل الدخول',
};
