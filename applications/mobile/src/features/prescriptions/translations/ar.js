import { arabicPlural } from '@shared/translations/arabicPlural';

export default {
  title: 'الوصفات الطبية',
  question: 'سؤال',
  ask: 'اطرح سؤالًا',
  answer: 'اكتب إجابة',
  answers: 'الإجابات',
  yourQuestion: 'سؤالك',
  yourAnswer: 'إجابتك',
  answerHint: 'إن لم تكن متأكدًا فاذكر ذلك.',
  photos: 'الصور (اختياري)',
  photosHint: 'حتى 3 صور، لا تزيد الواحدة على 5 ميغابايت. لا يراها إلا من سجّل الدخول.',
  noPatientName: 'لا تُظهر اسم المريض أو بياناته في النص أو الصور.',
  notAdvice: 'الإجابات من مستخدمين آخرين وليست استشارة طبية. عند الشك اسأل الطبيب الذي كتب الوصفة.',
  noQuestions: 'لا توجد أسئلة بعد',
  noQuestionsHint: 'اسأل زملاءك عن وصفة تصعب قراءتها.',
  noAnswers: 'لا توجد إجابات بعد',
  ...arabicPlural('answerCount', ['إجابة واحدة', 'إجابتان', '{{count}} إجابات', '{{count}} إجابة', '{{count}} إجابة']),
  ...arabicPlural('photoCount', ['صورة واحدة', 'صورتان', '{{count}} صور', '{{count}} صورة', '{{count}} صورة']),
};
