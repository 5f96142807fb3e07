export { AnswerScreen, AskScreen } from './FormScreens';
export { QuestionScreen } from './QuestionScreen';
export { QuestionsScreen } from './QuestionsScreen';
