export { QuestionScreen as default } from '@features/prescriptions';
