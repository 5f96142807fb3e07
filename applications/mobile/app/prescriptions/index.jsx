export { QuestionsScreen as default } from '@features/prescriptions';
