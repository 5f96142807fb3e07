export { ApplyScreen as default } from '@features/jobs';
