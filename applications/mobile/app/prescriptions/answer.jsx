export { AnswerScreen as default } from '@features/prescriptions';
