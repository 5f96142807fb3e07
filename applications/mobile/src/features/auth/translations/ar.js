export default {
  signUp: 'إنشاء حساب',
  login: 'رقم الهاتف أو البريد الإلكتروني',
  password: 'كلمة المرور',
  passwordHint: '8 أحرف على الأقل.',
  displayName: 'اسمك',
  displayNameHint: 'يظهر بجانب ما تنشره.',
  toSignUp: 'ليس لديك حساب؟ أنشئ حسابًا',
  toSignIn: 'لديّ حساب',
  forgotten: 'نسيت كلمة المرور؟ تواصل معنا',
  signedIn: 'تم تسجيل الدخول',
};
