export { AskScreen as default } from '@features/prescriptions';
