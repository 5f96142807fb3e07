export { JobFormScreen as default } from '@features/jobs';
